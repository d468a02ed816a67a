import { apiClient } from './client';
import type { Schemas } from './types';

export type Order = Schemas['OrderResponse'];
export type OrderLine = Schemas['OrderLineResponse'];
export type OrderStatus = Schemas['OrderStatus'];
export type OrderPage = Schemas['OrderListResponse'];
export type TerminationReason = Schemas['TerminationReason'];

interface OrderListParams {
  active: boolean;
  cursor?: string;
}

export async function getOrder(orderId: string): Promise<Order> {
  return (await apiClient.get<Order>(`/orders/${orderId}`)).data;
}

/** Newest first. */
export async function listOrders(params: OrderListParams): Promise<OrderPage> {
  return (await apiClient.get<OrderPage>('/orders', { params })).data;
}

/** The request body of each `POST /orders/{id}/{action}`. */
export interface OrderActionBodies {
  accept: Schemas['AcceptOrderRequest'];
  arrive: Schemas['ArriveRequest'];
  'arrival-response': Schemas['ArrivalResponseRequest'];
  cancel: void;
  eta: Schemas['EtaRequest'];
  handover: Schemas['HandoverRequest'];
  ready: void;
  refuse: Schemas['RefuseOrderRequest'];
  terminate: Schemas['TerminateOrderRequest'];
}

export type OrderAction = keyof OrderActionBodies;

export async function postOrderAction<Action extends OrderAction>(
  orderId: string,
  action: Action,
  body: OrderActionBodies[Action],
): Promise<Order> {
  return (await apiClient.post<Order>(`/orders/${orderId}/${action}`, body)).data;
}

export async function updateParkingNote(
  orderId: string,
  body: Schemas['ParkingNoteRequest'],
): Promise<Order> {
  return (await apiClient.put<Order>(`/orders/${orderId}/parking-note`, body)).data;
}
