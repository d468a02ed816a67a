import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Order } from '@/apis/orders';
import { ActiveOrderBanner } from '@/components/orders/ActiveOrderBanner';
import { buildOrder } from '@test/factories/order';
import { mockOrderList } from '@test/support/mockOrders';
import { getCurrentLocation, renderApp } from '@test/support/render';

async function renderBanner(orders: Order[]) {
  const request = mockOrderList(orders);
  await renderApp(<ActiveOrderBanner />, { role: 'customer' });
  await waitFor(() => expect(request).toHaveBeenCalled());
}

test('shows nothing without an active order', async () => {
  await renderBanner([buildOrder({ status: 'handed_over' })]);

  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});

test('opens the active order', async () => {
  await renderBanner([buildOrder({ status: 'ready' })]);

  await userEvent.press(await screen.findByText('Maison Garnier · K7M2P9'));

  expect(getCurrentLocation().pathname).toBe('/order/order-1');
});

test('shows a ready order before a newer submitted one', async () => {
  await renderBanner([buildOrder({ id: 'order-2' }), buildOrder({ status: 'ready' })]);

  expect(await screen.findByText('Your order is ready')).toBeOnTheScreen();
  expect(screen.getByText('Maison Garnier · and 1 other order')).toBeOnTheScreen();
});
