import { apiClient } from './client';
import type { Schemas } from './types';

export type AddressMatch = Schemas['AddressMatch'];

export async function listAddresses(query: string): Promise<AddressMatch[]> {
  const response = await apiClient.get<Schemas['AddressListResponse']>('/addresses', {
    params: { query },
  });
  return response.data.items;
}
