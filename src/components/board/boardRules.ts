import type { Order } from '@/apis/orders';

export const BOARD_STATUSES = ['submitted', 'accepted', 'ready', 'arrived'] as const;

export type BoardStatus = (typeof BOARD_STATUSES)[number];
export type OrdersByStatus = Record<BoardStatus, Order[]>;

function getDueTime(order: Order): number {
  const expectedTime = order.etaAt ?? order.pickupAt ?? order.expectedReadyAt;
  const dueTime =
    order.status === 'submitted' ? order.expiresAt : (order.arrivedAt ?? expectedTime);
  return Date.parse(dueTime ?? order.submittedAt);
}

function isOnTheWay(order: Order): boolean {
  return order.etaAt !== null && order.arrivedAt === null;
}

/** A driver who has set off comes before one who may come at any time. */
function compareUrgency(first: Order, second: Order): number {
  return (
    Number(isOnTheWay(second)) - Number(isOnTheWay(first)) || getDueTime(first) - getDueTime(second)
  );
}

/** Each list starts with its most urgent order. */
export function groupOrdersByStatus(orders: Order[]): OrdersByStatus {
  const listOrders = (status: BoardStatus): Order[] =>
    orders.filter((order) => order.status === status).sort(compareUrgency);
  return {
    submitted: listOrders('submitted'),
    accepted: listOrders('accepted'),
    ready: listOrders('ready'),
    arrived: listOrders('arrived'),
  };
}

export function needsAnswer(order: Order): boolean {
  return order.status === 'submitted' && !order.isAcceptancePending;
}

export function needsAgeCheck(order: Order): boolean {
  return order.lines.some((line) => line.ageRestricted && line.acceptedQty > 0);
}

/** Rounds up, so that a countdown shows 1 until its time has come. */
export function getMinutesUntil(time: string, currentTime: number): number {
  return Math.ceil((Date.parse(time) - currentTime) / 60_000);
}

/** The address that opens the board on the tab of an order. */
export function getBoardHref(orderId: string): string {
  return `/board?orderId=${orderId}`;
}
