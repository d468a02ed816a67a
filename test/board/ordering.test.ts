import type { Order } from '@/apis/orders';
import {
  type BoardStatus,
  groupOrdersByStatus,
  needsAgeCheck,
} from '@/components/board/boardRules';
import { buildOrder, buildOrderLine, getTimeFromNow } from '@test/factories/order';

function sortIds(status: BoardStatus, orders: Partial<Order>[]) {
  const groups = groupOrdersByStatus(orders.map((order) => buildOrder({ status, ...order })));
  return groups[status].map(({ id }) => id);
}

test('the new order that expires first comes first', () => {
  const ids = sortIds('submitted', [
    { id: 'later', expiresAt: getTimeFromNow(14), pickupAt: getTimeFromNow(20) },
    { id: 'sooner', expiresAt: getTimeFromNow(3), pickupAt: getTimeFromNow(90) },
  ]);

  expect(ids).toEqual(['sooner', 'later']);
});

test('drivers on their way come first, in order of arrival', () => {
  const ids = sortIds('ready', [
    { id: 'unannounced', expectedReadyAt: getTimeFromNow(-30) },
    { id: 'in 10 minutes', etaAt: getTimeFromNow(10) },
    { id: 'in 5 minutes', etaAt: getTimeFromNow(5) },
  ]);

  expect(ids).toEqual(['in 5 minutes', 'in 10 minutes', 'unannounced']);
});

test('a pickup later today comes after an order for now', () => {
  const ids = sortIds('accepted', [
    { id: 'later today', pickupAt: getTimeFromNow(120) },
    { id: 'now', expectedReadyAt: getTimeFromNow(10) },
  ]);

  expect(ids).toEqual(['now', 'later today']);
});

test('the car that has waited longest comes first, whatever it announced', () => {
  const ids = sortIds('arrived', [
    { id: 'short wait', arrivedAt: getTimeFromNow(-1), etaAt: getTimeFromNow(-9) },
    { id: 'long wait', arrivedAt: getTimeFromNow(-4) },
  ]);

  expect(ids).toEqual(['long wait', 'short wait']);
});

test('an 18+ item that was not accepted needs no age check', () => {
  const lines = [buildOrderLine({ ageRestricted: true, acceptedQty: 0 }), buildOrderLine()];

  expect(needsAgeCheck(buildOrder({ lines }))).toBe(false);
});
