import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Order } from '@/apis/orders';
import { TerminationSheet } from '@/components/orders/TerminationSheet';
import { buildOrder } from '@test/factories/order';
import { mockApi, NO_CONNECTION } from '@test/support/mockApi';
import { renderApp } from '@test/support/render';

const CARD_ORDER = { paymentMethod: 'card_in_app', paymentStatus: 'captured' } as const;

async function renderSheet(overrides: Partial<Order> = {}) {
  const order = buildOrder({ status: 'ready', ...overrides });
  const request = mockApi('POST /orders/order-1/terminate', { ...order, isActive: false });
  const onClose = jest.fn();
  await renderApp(<TerminationSheet order={order} visible onClose={onClose} />, {
    role: 'merchant',
  });
  return { request, onClose };
}

async function chooseReason(name: string) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

test('disables closing until a reason is chosen', async () => {
  await renderSheet();

  expect(await screen.findByRole('button', { name: 'Close order' })).toBeDisabled();
});

test('forgets the reason when the sheet is closed', async () => {
  await renderSheet();
  await chooseReason('The customer did not come');

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByRole('radio', { name: 'The customer did not come' })).not.toBeChecked();
});

test('keeps the card payment of a no-show by default', async () => {
  const { request } = await renderSheet(CARD_ORDER);

  await chooseReason('The customer did not come');
  await userEvent.press(screen.getByRole('button', { name: 'Close order' }));

  await screen.findAllByText('Order K7M2P9 closed');
  expect(request.mock.lastCall?.[0].body).toMatchObject({ reason: 'no_show', refund: false });
});

test('refunds a no-show when the refund is ticked', async () => {
  const { request, onClose } = await renderSheet(CARD_ORDER);

  await chooseReason('The customer did not come');
  await userEvent.press(screen.getByRole('checkbox', { name: 'Refund €9.00 to the customer' }));
  await userEvent.press(screen.getByRole('button', { name: 'Close and refund €9.00' }));

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(request.mock.lastCall?.[0].body).toMatchObject({ reason: 'no_show', refund: true });
});

test('drops a ticked refund when the reason changes to collected inside', async () => {
  const { request, onClose } = await renderSheet(CARD_ORDER);

  await chooseReason('The customer did not come');
  await userEvent.press(screen.getByRole('checkbox'));
  await chooseReason('Collected inside the shop');
  await userEvent.press(screen.getByRole('button', { name: 'Close order' }));

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(request.mock.lastCall?.[0].body).toMatchObject({ refund: false });
});

test('requires the payment of a pay-at-car order that was collected inside', async () => {
  await renderSheet();

  await chooseReason('Collected inside the shop');

  expect(screen.getByRole('button', { name: 'Close order' })).toBeDisabled();
});

test('stays open when there is no connection', async () => {
  const { onClose } = await renderSheet();
  mockApi('POST /orders/order-1/terminate', NO_CONNECTION);

  await chooseReason('The shop cannot fulfil it');
  await userEvent.press(screen.getByRole('button', { name: 'Close order' }));

  await screen.findAllByText('No connection');
  expect(onClose).not.toHaveBeenCalled();
});
