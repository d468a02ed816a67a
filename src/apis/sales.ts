import { apiClient } from './client';
import { downloadFile } from './files';
import type { OrderPage } from './orders';
import type { Schemas } from './types';

export type Sales = Schemas['SalesResponse'];
export type SalesPeriod = Schemas['SalesPeriod'];

export interface SalesParams {
  period: SalesPeriod;
  /** 0 is the current period. */
  periodsAgo: number;
}

export async function getSales(shopId: string, params: SalesParams): Promise<Sales> {
  return (await apiClient.get<Sales>(`/shops/${shopId}/sales`, { params })).data;
}

/** Newest first. An empty `query` matches every order. */
export async function searchOrderHistory(
  shopId: string,
  params: { query: string; cursor?: string },
): Promise<OrderPage> {
  return (await apiClient.get<OrderPage>(`/shops/${shopId}/sales/orders`, { params })).data;
}

export function downloadSales(
  shopId: string,
  params: SalesParams,
): Promise<Uint8Array<ArrayBuffer>> {
  return downloadFile({ url: `/shops/${shopId}/sales/export`, params });
}
