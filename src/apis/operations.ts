import { apiClient } from './client';
import type { Schemas } from './types';

export type Overview = Schemas['OverviewResponse'];
export type ShopOverview = Schemas['ShopOverviewResponse'];
export type OrderLookup = Schemas['OrderLookupResponse'];
export type OrderEvent = Schemas['OrderEventResponse'];

export const ORDER_NUMBER_LENGTH = 6;

export async function getOverview(days: number): Promise<Overview> {
  return (await apiClient.get<Overview>('/admin/overview', { params: { days } })).data;
}

export async function lookUpOrder(orderNumber: string): Promise<OrderLookup> {
  return (await apiClient.get<OrderLookup>(`/admin/orders/${encodeURIComponent(orderNumber)}`))
    .data;
}
