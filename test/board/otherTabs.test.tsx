import { screen, waitFor } from '@testing-library/react-native';

import type { Order } from '@/apis/orders';
import { buildOrder } from '@test/factories/order';
import { buildSales } from '@test/factories/sales';
import { createFakeAdapters } from '@test/support/fakeAdapters';
import { pressButton } from '@test/support/forms';
import { mockApi } from '@test/support/mockApi';
import { mockShop } from '@test/support/mockShop';
import { renderApp } from '@test/support/render';

import { mockBoard, setWindowSize } from './renderBoard';

async function renderSalesTab(orders: Order[]) {
  const adapters = createFakeAdapters();
  setWindowSize();
  mockBoard(orders);
  mockShop();
  mockApi('GET /shops/shop-1/sales', buildSales());
  await renderApp('/sales', { role: 'merchant', adapters });
  await screen.findByText('Takings');
  return adapters;
}

test('a new order sounds while staff are on another tab of the app', async () => {
  const { sounds } = await renderSalesTab([buildOrder()]);

  await waitFor(() => expect(sounds.playSound).toHaveBeenCalledWith('newOrder'));
});

test('a waiting car leads from another tab of the app to its card', async () => {
  await renderSalesTab([buildOrder({ status: 'arrived' })]);

  await pressButton('Camille is outside');

  expect(await screen.findByRole('button', { name: 'Handed over' })).toBeOnTheScreen();
});
