import { apiClient } from './client';
import type { Schemas } from './types';

export async function listFavouriteShopIds(): Promise<string[]> {
  const response = await apiClient.get<Schemas['FavouriteShopsResponse']>('/me/favourite-shops');
  return response.data.shopIds;
}

export async function addFavouriteShop(shopId: string): Promise<void> {
  await apiClient.put(`/me/favourite-shops/${shopId}`);
}

export async function removeFavouriteShop(shopId: string): Promise<void> {
  await apiClient.delete(`/me/favourite-shops/${shopId}`);
}
