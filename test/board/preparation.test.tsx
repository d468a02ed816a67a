import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildOrder, buildOrderLine, getTimeFromNow } from '@test/factories/order';
import { waitForRequestBody } from '@test/support/controls';
import { pressButton } from '@test/support/forms';
import { mockApi, NO_CONNECTION } from '@test/support/mockApi';

import { listCardLabels, mockOrderChange, renderOrderCard } from './renderBoard';

const LINE_ROUTE = 'PATCH /orders/order-1/lines/line-1';

function getLine() {
  return screen.getByRole('checkbox', { name: '2 × Pain de campagne' });
}

test('a ticked line is saved for the other devices', async () => {
  const packedOrder = buildOrder({ status: 'accepted', lines: [buildOrderLine({ packed: true })] });
  const request = mockOrderChange(LINE_ROUTE, packedOrder);
  await renderOrderCard(buildOrder({ status: 'accepted' }));

  await userEvent.press(getLine());

  await waitForRequestBody(request, { packed: true });
  await waitFor(() => expect(getLine()).toBeChecked());
});

test('a tick that could not be saved is removed', async () => {
  mockApi(LINE_ROUTE, NO_CONNECTION);
  await renderOrderCard(buildOrder({ status: 'accepted' }));

  await userEvent.press(getLine());

  await screen.findByText('No connection');
  await waitFor(() => expect(getLine()).not.toBeChecked());
});

test('"Ready" moves the order to the Ready tab', async () => {
  mockOrderChange('POST /orders/order-1/ready', buildOrder({ status: 'ready' }));
  await renderOrderCard(buildOrder({ status: 'accepted' }));

  await pressButton('Ready');

  expect(await screen.findByRole('tab', { name: 'Ready, 1' })).toBeOnTheScreen();
});

test('an order past its expected ready time shows how late it is', async () => {
  await renderOrderCard(buildOrder({ status: 'accepted', expectedReadyAt: getTimeFromNow(-4.5) }));

  expect(screen.getByText('4 min late')).toBeOnTheScreen();
});

test('a driver on the way is shown with a countdown', async () => {
  await renderOrderCard(buildOrder({ status: 'ready', etaAt: getTimeFromNow(4.9) }));

  expect(screen.getByText(/^On the way · 4:\d\d$/)).toBeOnTheScreen();
});

test('a countdown that has ended says that the driver is due', async () => {
  await renderOrderCard(buildOrder({ status: 'ready', etaAt: getTimeFromNow(-1) }));

  expect(screen.getByText('Arriving any moment')).toBeOnTheScreen();
});

test.each(['accepted', 'ready', 'arrived'] as const)(
  'an order with status %s can be terminated from its card',
  async (status) => {
    const terminatedOrder = buildOrder({ status, terminationReason: 'no_show' });
    mockOrderChange('POST /orders/order-1/terminate', terminatedOrder);
    await renderOrderCard(buildOrder({ status }));

    await pressButton('Close order');
    await userEvent.press(await screen.findByRole('radio', { name: 'The customer did not come' }));
    await userEvent.press(screen.getAllByRole('button', { name: 'Close order' }).at(-1)!);

    await waitFor(() => expect(listCardLabels()).toEqual([]));
  },
);
