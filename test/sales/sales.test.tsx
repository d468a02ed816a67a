import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { SalesScreen } from '@/components/sales/SalesScreen';
import { XLSX_MIME_TYPE } from '@/lib/spreadsheets';
import { buildSales } from '@test/factories/sales';
import { buildShop } from '@test/factories/shop';
import { createFakeAdapters } from '@test/support/fakeAdapters';
import { pressButton } from '@test/support/forms';
import { mockApi, NO_CONNECTION } from '@test/support/mockApi';
import { getCurrentLocation, renderApp } from '@test/support/render';

const SALES_ROUTE = 'GET /shops/shop-1/sales';
const EXPORT_ROUTE = 'GET /shops/shop-1/sales/export';

async function renderSales(response: object = buildSales()) {
  const adapters = createFakeAdapters();
  const request = mockApi(SALES_ROUTE, response);
  mockApi('GET /shops/shop-1', buildShop());
  await renderApp(<SalesScreen />, { role: 'merchant', adapters });
  return { adapters, request };
}

test('shows the total, split by card and at the car', async () => {
  await renderSales();

  expect(await screen.findByText('€27.00')).toBeOnTheScreen();
  expect(screen.getByText('€4.50')).toBeOnTheScreen();
  expect(screen.getByText('€22.50')).toBeOnTheScreen();
});

test('shows the average order', async () => {
  await renderSales();

  expect(await screen.findByText('€9.00')).toBeOnTheScreen();
});

test('shows the median wait outside', async () => {
  await renderSales();

  expect(await screen.findByText('1.3 min')).toBeOnTheScreen();
});

test('describes each bar of the chart to screen readers', async () => {
  await renderSales();

  expect(await screen.findByRole('img', { name: '13 Jan: €27.00, 3 orders' })).toBeOnTheScreen();
});

test('lists the best sellers with their quantity', async () => {
  await renderSales();

  expect(await screen.findByText('Croissant')).toBeOnTheScreen();
  expect(screen.getByText('10 sold')).toBeOnTheScreen();
});

test('goes back to the previous month', async () => {
  const { request } = await renderSales();

  await userEvent.press(screen.getByRole('tab', { name: 'Month' }));
  await pressButton('Previous month');

  await waitFor(() =>
    expect(request.mock.lastCall?.[0].params).toEqual({ period: 'month', periodsAgo: 1 }),
  );
});

test('names a month instead of giving its dates', async () => {
  await renderSales(buildSales({ startDate: '2027-01-01', endDate: '2027-01-31' }));

  await userEvent.press(screen.getByRole('tab', { name: 'Month' }));

  expect(await screen.findByText('January 2027')).toBeOnTheScreen();
});

test('names the current period when its sales failed to load', async () => {
  await renderSales(NO_CONNECTION);
  await screen.findByText('No connection');

  expect(screen.getByText('Today')).toBeOnTheScreen();
});

test('cannot go past the current period', async () => {
  await renderSales();

  expect(await screen.findByRole('button', { name: 'Next day' })).toBeDisabled();
});

test('a period with no sales leads to the order history', async () => {
  await renderSales(buildSales({ orderCount: 0, totalCents: 0, bestSellers: [] }));

  await pressButton('See the order history');

  expect(getCurrentLocation().pathname).toBe('/order-history');
});

test('sales that failed to load can be retried', async () => {
  await renderSales(NO_CONNECTION);
  await screen.findByText('No connection');
  mockApi(SALES_ROUTE, buildSales());

  await pressButton('Retry');

  expect(await screen.findByText('€27.00')).toBeOnTheScreen();
});

test('the export shares the spreadsheet of the period', async () => {
  const content = new Uint8Array([0x50, 0x4b]);
  mockApi(EXPORT_ROUTE, content.buffer);
  const { adapters } = await renderSales();

  await pressButton('Export to a spreadsheet');

  await waitFor(() =>
    expect(adapters.fileSharing.shareFile).toHaveBeenCalledWith({
      name: 'sales-2027-01-13-2027-01-13.xlsx',
      mimeType: XLSX_MIME_TYPE,
      content,
    }),
  );
});

test('a failed export says why and shares nothing', async () => {
  mockApi(EXPORT_ROUTE, NO_CONNECTION);
  const { adapters } = await renderSales();

  await pressButton('Export to a spreadsheet');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(adapters.fileSharing.shareFile).not.toHaveBeenCalled();
});

test('says that it is offline as soon as the network is lost', async () => {
  await renderSales();
  await screen.findByText('€27.00');

  await act(async () => onlineManager.setOnline(false));

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});
