import { apiClient } from './client';
import type { Schemas } from './types';

export type Shop = Schemas['ShopResponse'];
export type ShopChanges = Schemas['UpdateShopRequest'];

export async function listShops(): Promise<Shop[]> {
  const response = await apiClient.get<Schemas['ShopListResponse']>('/shops');
  return response.data.items;
}

export async function getShop(shopId: string): Promise<Shop> {
  const response = await apiClient.get<Shop>(`/shops/${encodeURIComponent(shopId)}`);
  return response.data;
}

export async function updateShop(shopId: string, changes: ShopChanges): Promise<Shop> {
  const response = await apiClient.patch<Shop>(`/shops/${encodeURIComponent(shopId)}`, changes);
  return response.data;
}
