import { apiClient } from './client';
import type { Order } from './orders';
import type { Schemas } from './types';

export type PlaceOrderRequest = Schemas['PlaceOrderRequest'];

export async function placeOrder(
  request: PlaceOrderRequest,
  idempotencyKey: string,
): Promise<Order> {
  const response = await apiClient.post<Order>('/orders', request, {
    headers: { 'Idempotency-Key': idempotencyKey },
  });
  return response.data;
}
