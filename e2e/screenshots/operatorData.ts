/** Content at the extremes for the account and operator screens. */
import type { Overview, ShopOverview } from '@/apis/operations';
import type { PartnerDetail, PartnerPage } from '@/apis/partners';

import { callApi, signInSeededAccount } from '../support/api';

export const LONG_SHOP_NAME =
  'Boulangerie-Pâtisserie artisanale des Trois Moulins et du Faubourg Saint-Antoine';

const ROW_COUNT = 1000;

const ATTENTION_FIGURES: Partial<ShopOverview>[] = [
  {
    name: LONG_SHOP_NAME,
    attentionReasons: ['self_paused', 'stuck_order', 'high_expiry_rate', 'long_wait'],
    stuckOrderNumber: 'K7M2P9',
    orderCount: 12_480,
    expiryRate: 0.31,
    medianWaitSeconds: 754,
  },
  { attentionReasons: ['board_offline'], boardSeenAt: null },
];

function repeatShops<Shop extends { id: string }>(shops: Shop[]): Shop[] {
  return Array.from({ length: ROW_COUNT }, (_, index) => ({
    ...shops[index % shops.length]!,
    id: `shop-${index}`,
  }));
}

export function buildLargePartnerPage({ items }: PartnerPage): PartnerPage {
  const [first, ...others] = repeatShops(items);
  return {
    items: [
      { ...first!, name: LONG_SHOP_NAME, hours: [], staffCount: 0, hasItems: false },
      ...others,
    ],
    nextCursor: null,
    activeCount: ROW_COUNT - 120,
    suspendedCount: 120,
  };
}

export function buildLargeOverview({ shops }: Overview): Overview {
  return {
    orderCount: 128_450,
    expiryRate: 0.124,
    shops: repeatShops(shops).map((shop, index) => ({
      ...shop,
      attentionReasons: [],
      ...ATTENTION_FIGURES[index],
    })),
  };
}

export function addExpiredInvitation(partner: PartnerDetail): PartnerDetail {
  const invitation = {
    id: 'invitation-1',
    email: 'margaux.morel@example.com',
    sentAt: '2020-01-01T09:00:00Z',
    expiresAt: '2020-01-08T09:00:00Z',
  };
  return { ...partner, invitations: [invitation] };
}

/** Keeps a shop that a capture created out of the customer's screenshots. */
export async function suspendShop(shopId: string): Promise<void> {
  await callApi(`POST /admin/shops/${shopId}/suspend`, {
    account: await signInSeededAccount('operator'),
    body: { reason: 'Fermeture pour travaux' },
  });
}
