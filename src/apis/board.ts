import { apiClient } from './client';
import type { Order, OrderLine } from './orders';
import type { Schemas } from './types';

/** Returns the shop's active orders. The request also tells the server that the board is online. */
export async function listBoardOrders(shopId: string): Promise<Order[]> {
  return (await apiClient.get<Schemas['BoardResponse']>(`/shops/${shopId}/board`)).data.items;
}

export async function setLinePacked(line: OrderLine, packed: boolean): Promise<Order> {
  const body: Schemas['PackLineRequest'] = { packed };
  return (await apiClient.patch<Order>(`/orders/${line.orderId}/lines/${line.id}`, body)).data;
}
