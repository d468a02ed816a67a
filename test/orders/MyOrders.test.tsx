import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { MyOrdersScreen } from '@/components/orders/MyOrdersScreen';
import { buildOrder } from '@test/factories/order';
import { layOutLists } from '@test/support/layOutLists';
import { mockApi, NO_CONNECTION } from '@test/support/mockApi';
import { mockOrderList } from '@test/support/mockOrders';
import { getCurrentLocation, renderApp } from '@test/support/render';
import { advanceTime } from '@test/support/timers';

const PAST_ORDER = buildOrder({ id: 'order-2', number: 'X3Y8C4', status: 'handed_over' });

function renderMyOrders() {
  return renderApp(<MyOrdersScreen />, { role: 'customer' });
}

async function renderOrderList() {
  await renderMyOrders();
  await waitFor(() => expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen());
  await layOutLists();
}

function findOrderCard(status: string) {
  return screen.findByRole('button', { name: new RegExp(`^Maison Garnier, ${status}`) });
}

test('lists active orders before past ones', async () => {
  mockOrderList([PAST_ORDER, buildOrder({ status: 'ready' })]);

  await renderOrderList();

  await findOrderCard('Ready');
  await findOrderCard('Collected');
  const [firstCard] = screen.getAllByRole('button', { name: /^Maison Garnier/ });
  expect(firstCard).toHaveAccessibleName(/Ready/);
});

test('opens Order Tracking', async () => {
  mockOrderList([PAST_ORDER]);
  await renderOrderList();

  await userEvent.press(await findOrderCard('Collected'));

  expect(getCurrentLocation().pathname).toBe('/order/order-2');
});

test('leads to Shops when there is no order', async () => {
  mockOrderList([]);
  await renderMyOrders();

  await userEvent.press(await screen.findByRole('button', { name: 'Find a shop' }));

  expect(getCurrentLocation().pathname).toBe('/shops');
});

test('loads the next page at the end of the list', async () => {
  mockApi('GET /orders', ({ params }) => {
    if (params.active) return { items: [], nextCursor: null };
    if (params.cursor !== 'order-2') return { items: [PAST_ORDER], nextCursor: 'order-2' };
    return { items: [buildOrder({ id: 'order-3', status: 'expired' })], nextCursor: null };
  });

  await renderOrderList();

  expect(await findOrderCard('Expired')).toBeOnTheScreen();
});

test('moves an order that a poll finds closed to the past orders', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  mockOrderList([buildOrder()]);
  await renderOrderList();
  await findOrderCard('Sent');

  mockOrderList([buildOrder({ status: 'expired' })]);
  await advanceTime(15_000);

  expect(await findOrderCard('Expired')).toBeOnTheScreen();
});

test('does not claim that there is no order when loading fails', async () => {
  mockApi('GET /orders', NO_CONNECTION);

  await renderMyOrders();

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.queryByText('No orders yet')).not.toBeOnTheScreen();
});
