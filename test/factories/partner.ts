import type { AddressMatch } from '@/apis/addresses';
import type { Invitation, PartnerDetail, PartnerPage, StaffMember } from '@/apis/partners';

import { buildShop } from './shop';

function buildStaffMember(): StaffMember {
  return {
    id: 'merchant-1',
    firstName: 'Louis',
    lastName: 'Garnier',
    email: 'louis@example.com',
    phone: null,
  };
}

export function buildInvitation(overrides: Partial<Invitation> = {}): Invitation {
  return {
    id: 'invitation-1',
    email: 'nadia@example.com',
    sentAt: '2027-01-10T09:00:00Z',
    expiresAt: '2099-01-17T09:00:00Z',
    ...overrides,
  };
}

export function buildPartner(overrides: Partial<PartnerDetail> = {}): PartnerDetail {
  return {
    ...buildShop(),
    staffCount: 1,
    hasItems: true,
    staff: [buildStaffMember()],
    invitations: [],
    ...overrides,
  };
}

export function buildPartnerPage(items: PartnerDetail[]): PartnerPage {
  const activeCount = items.filter(({ status }) => status === 'active').length;
  return { items, nextCursor: null, activeCount, suspendedCount: items.length - activeCount };
}

export function buildAddressMatch(overrides: Partial<AddressMatch> = {}): AddressMatch {
  return {
    label: '8 Rue de Lappe, 75011 Paris',
    lat: 48.8537,
    lng: 2.3714,
    matchPrecision: 'houseNumber',
    ...overrides,
  };
}
