import { apiClient } from './client';
import type { Shop } from './shops';
import type { Schemas } from './types';

export type Partner = Schemas['PartnerResponse'];
export type PartnerDetail = Schemas['PartnerDetailResponse'];
export type PartnerPage = Schemas['PartnerListResponse'];
export type StaffMember = Schemas['StaffMemberResponse'];
export type Invitation = Schemas['InvitationResponse'];
export type NewShop = Schemas['CreateShopRequest'];

export interface PartnerFilters {
  query: string;
  status?: Shop['status'];
}

function getPartnerPath(shopId: string): string {
  return `/admin/shops/${encodeURIComponent(shopId)}`;
}

export async function listPartners(
  filters: PartnerFilters,
  cursor: string | undefined,
): Promise<PartnerPage> {
  return (await apiClient.get<PartnerPage>('/admin/shops', { params: { ...filters, cursor } }))
    .data;
}

export async function getPartner(shopId: string): Promise<PartnerDetail> {
  return (await apiClient.get<PartnerDetail>(getPartnerPath(shopId))).data;
}

export async function createShop(shop: NewShop): Promise<Shop> {
  return (await apiClient.post<Shop>('/admin/shops', shop)).data;
}

export async function suspendShop(shopId: string, reason: string): Promise<void> {
  await apiClient.post(`${getPartnerPath(shopId)}/suspend`, { reason });
}

export async function reactivateShop(shopId: string): Promise<void> {
  await apiClient.post(`${getPartnerPath(shopId)}/reactivate`);
}

export async function removeStaffMember(shopId: string, userId: string): Promise<void> {
  await apiClient.delete(`${getPartnerPath(shopId)}/staff/${userId}`);
}

export async function createInvitation(shopId: string, email: string): Promise<void> {
  await apiClient.post(`${getPartnerPath(shopId)}/invitations`, { email });
}

export async function resendInvitation(invitationId: string): Promise<void> {
  await apiClient.post(`/admin/invitations/${invitationId}/resend`);
}

export async function revokeInvitation(invitationId: string): Promise<void> {
  await apiClient.delete(`/admin/invitations/${invitationId}`);
}
