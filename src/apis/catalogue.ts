import { apiClient } from './client';
import type { Schemas } from './types';

export type Catalogue = Schemas['CatalogueResponse'];
export type Category = Schemas['CategoryResponse'];
export type Item = Schemas['ItemResponse'];

export async function getCatalogue(shopId: string): Promise<Catalogue> {
  const response = await apiClient.get<Catalogue>(`/shops/${encodeURIComponent(shopId)}/catalogue`);
  return response.data;
}
