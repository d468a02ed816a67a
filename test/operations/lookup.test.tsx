import { screen, userEvent } from '@testing-library/react-native';

import type { OrderEvent } from '@/apis/operations';
import { LookupScreen } from '@/components/operations/LookupScreen';
import { buildOrder } from '@test/factories/order';
import { buildErrorResponse, mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/render';
import { waitForSheetToClose } from '@test/support/sheets';

function buildEvent(overrides: Partial<OrderEvent>): OrderEvent {
  return {
    id: 1,
    kind: 'submitted',
    createdAt: '2027-01-10T16:02:00Z',
    actorRole: 'merchant',
    actorFirstName: 'Louis',
    ...overrides,
  };
}

async function searchNumber(text: string) {
  await renderApp(<LookupScreen />, { role: 'operator' });
  await userEvent.paste(await screen.findByLabelText('Order number'), text);
}

test('finds an order from a number in lower case with a space', async () => {
  mockApi('GET /admin/orders/K7M2P9', { order: buildOrder(), events: [] });

  await searchNumber('k7m 2p9');

  expect(await screen.findByRole('heading', { name: 'K7M2P9' })).toBeOnTheScreen();
});

test('shows who did what, when and why', async () => {
  const order = buildOrder({ status: 'refused', refuseReason: 'Out of stock' });
  mockApi('GET /admin/orders/K7M2P9', { order, events: [buildEvent({ kind: 'refused' })] });

  await searchNumber('K7M2P9');

  expect(await screen.findByRole('listitem')).toHaveTextContent(
    /Refused“Out of stock”Louis · Shop17:02/,
  );
});

test('says when no order has the number', async () => {
  mockApi('GET /admin/orders/K7M2P9', buildErrorResponse(404, 'not_found'));

  await searchNumber('K7M2P9');

  expect(await screen.findByText('No order K7M2P9')).toBeOnTheScreen();
});

test('offers to clear a number that no order has', async () => {
  mockApi('GET /admin/orders/K7M2P9', buildErrorResponse(404, 'not_found'));
  await searchNumber('K7M2P9');

  await userEvent.press(await screen.findByRole('button', { name: 'Try another number' }));

  expect(screen.getByLabelText('Order number')).toHaveDisplayValue('');
});

test('says when the number is too long', async () => {
  await searchNumber('K7M2P99');

  expect(screen.getByText('An order number has 6 characters.')).toBeOnTheScreen();
});

test('does not offer to close a finished order', async () => {
  mockApi('GET /admin/orders/K7M2P9', { order: buildOrder({ status: 'handed_over' }), events: [] });

  await searchNumber('K7M2P9');

  await screen.findByText('History');
  expect(screen.queryByRole('button', { name: /^Close/ })).not.toBeOnTheScreen();
});

test('shows the refund after a termination', async () => {
  const paidOrder = {
    status: 'ready',
    paymentMethod: 'card_in_app',
    paymentStatus: 'captured',
  } as const;
  const refundedOrder = buildOrder({
    ...paidOrder,
    paymentStatus: 'released',
    terminationReason: 'cannot_fulfil',
  });
  mockApi('GET /admin/orders/K7M2P9', { order: buildOrder(paidOrder), events: [] });
  mockApi('POST /orders/order-1/terminate', refundedOrder);
  await searchNumber('K7M2P9');

  await userEvent.press(await screen.findByRole('button', { name: 'Close or refund this order' }));
  await userEvent.press(await screen.findByRole('radio', { name: 'The shop cannot fulfil it' }));
  mockApi('GET /admin/orders/K7M2P9', {
    order: refundedOrder,
    events: [buildEvent({ kind: 'payment_released' })],
  });
  await userEvent.press(screen.getByRole('button', { name: 'Close and refund €9.00' }));
  await waitForSheetToClose('Close order K7M2P9');

  expect(await screen.findByText('Money returned to the card')).toBeOnTheScreen();
});
