import type { Order } from '@/apis/orders';

import { mockApi } from './mockApi';

/** Answers `GET /orders` with the active or the past ones among `orders`, in one page. */
export function mockOrderList(orders: Order[] = []) {
  return mockApi('GET /orders', ({ params }) => ({
    items: orders.filter((order) => order.isActive === params.active),
    nextCursor: null,
  }));
}
