import type { Order } from '@/apis/orders';

const CALL_OFFER_DELAY_MS = 2 * 60_000;

/** When staff said that they would be at the car, or null before they have answered. */
export function getPromisedTime({ arrivalRespondedAt, waitMinutes }: Order): number | null {
  if (arrivalRespondedAt === null || waitMinutes === null) return null;
  return Date.parse(arrivalRespondedAt) + waitMinutes * 60_000;
}

/** True two minutes after the arrival with no answer, or two minutes after the promised time. */
export function isWaitOverdue(order: Order, currentTime: number): boolean {
  if (order.arrivedAt === null) return false;
  const dueTime = getPromisedTime(order) ?? Date.parse(order.arrivedAt);
  return currentTime - dueTime >= CALL_OFFER_DELAY_MS;
}
