import type { PickedFile } from '@/adapters/types';

import { apiClient } from './client';
import { uploadFile } from './files';
import type { Schemas } from './types';

export type Shop = Schemas['ShopResponse'];
export type ShopChanges = Schemas['UpdateShopRequest'];
export type ShopPhotoKind = Schemas['ShopPhotoKind'];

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

/** Replaces the photo with `file`, or removes it if `file` is null. */
export async function setShopPhoto(
  shopId: string,
  kind: ShopPhotoKind,
  file: PickedFile | null,
): Promise<Shop> {
  const url = `/shops/${encodeURIComponent(shopId)}/photos/${kind}`;
  return file ? uploadFile({ method: 'PUT', url }, file) : (await apiClient.delete<Shop>(url)).data;
}
