import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Order } from '@/apis/orders';
import { OrderHistoryScreen } from '@/components/sales/OrderHistoryScreen';
import { buildOrder } from '@test/factories/order';
import { layOutLists } from '@test/support/layOutLists';
import { mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/render';

const HISTORY_ROUTE = 'GET /shops/shop-1/sales/orders';

async function renderList() {
  await renderApp(<OrderHistoryScreen />, { role: 'merchant' });
  await waitFor(() => expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen());
  await layOutLists();
}

async function renderHistory(orders: Order[]) {
  mockApi(HISTORY_ROUTE, ({ params }) => ({
    items: orders.filter((order) => order.number.includes(String(params.query))),
    nextCursor: null,
  }));
  await renderList();
}

test('a row shows the customer, the total and the outcome', async () => {
  await renderHistory([buildOrder({ status: 'handed_over' })]);

  expect(screen.getByRole('button', { name: /Camille/ })).toHaveTextContent(/€9\.00.*Collected/);
});

test('an order of a deleted account says so', async () => {
  await renderHistory([buildOrder({ customer: { firstName: '', phone: null, language: 'en' } })]);

  expect(screen.getByText('Deleted account')).toBeOnTheScreen();
});

test('a row opens the lines of its order', async () => {
  await renderHistory([buildOrder({ status: 'handed_over' })]);

  await userEvent.press(screen.getByRole('button', { name: /Camille/ }));

  expect(await screen.findByText('2 × Pain de campagne')).toBeOnTheScreen();
});

test('the detail of a refused order gives the reason', async () => {
  await renderHistory([buildOrder({ status: 'refused', refuseReason: 'Out of stock' })]);

  await userEvent.press(screen.getByRole('button', { name: /Camille/ }));

  expect(await screen.findByText('Out of stock')).toBeOnTheScreen();
});

test('a search with no match says so', async () => {
  await renderHistory([buildOrder()]);

  await userEvent.paste(screen.getByLabelText('Number, first name or plate'), 'ZZZ');

  expect(await screen.findByText('Nothing matches “ZZZ”.')).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  const request = mockApi(HISTORY_ROUTE, ({ params }) =>
    params.cursor
      ? { items: [buildOrder({ id: 'order-2' })], nextCursor: null }
      : { items: [buildOrder()], nextCursor: 'order-1' },
  );

  await renderList();

  await waitFor(() => expect(request.mock.lastCall?.[0].params.cursor).toBe('order-1'));
});

test('a shop with no orders gets an empty state', async () => {
  await renderHistory([]);

  expect(screen.getByText('No orders yet')).toBeOnTheScreen();
});
