import { act, screen, userEvent } from '@testing-library/react-native';

import type { Order } from '@/apis/orders';
import { buildOrder, buildOrderLine, getTimeFromNow } from '@test/factories/order';
import { waitForRequestBody } from '@test/support/controls';
import { pressButton } from '@test/support/forms';
import { mockApi, NO_CONNECTION } from '@test/support/mockApi';

import { mockOrderChange, pollBoard, renderBoard, renderOrderCard } from './renderBoard';

const HANDOVER_ROUTE = 'POST /orders/order-1/handover';

function buildArrivedOrder(overrides: Partial<Order> = {}) {
  return buildOrder({ status: 'arrived', ...overrides });
}

test('shows the plate, the colour and the parking note', async () => {
  await renderOrderCard(buildArrivedOrder({ parkingNote: 'spot 4' }));

  expect(screen.getByLabelText('Plate AB-123-CD')).toBeOnTheScreen();
  expect(screen.getByText('Clio · Blue')).toBeOnTheScreen();
  expect(screen.getByText('spot 4')).toBeOnTheScreen();
});

test.each<[string, Partial<Order>]>([
  ['Take the terminal', { carPaymentMethod: 'card' }],
  ['Bring €11.00 change', { carPaymentMethod: 'cash', tenderedCents: 2000, changeCents: 1100 }],
  ['Exact amount', { carPaymentMethod: 'cash', tenderedCents: 900, changeCents: 0 }],
  ['Bring change', { carPaymentMethod: 'cash' }],
  ['Cash or card', { carPaymentMethod: null }],
  ['Paid by card', { paymentMethod: 'card_in_app', paymentStatus: 'captured' }],
])('says "%s" before the trip to the car', async (expectedText, payment) => {
  await renderOrderCard(buildArrivedOrder(payment));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('reminds staff to check the age for an 18+ item', async () => {
  await renderOrderCard(buildArrivedOrder({ lines: [buildOrderLine({ ageRestricted: true })] }));

  expect(screen.getByText('18+: check the customer’s age')).toBeOnTheScreen();
});

test.each([
  ['Coming now', 0],
  ['2 minutes', 2],
  ['5 minutes', 5],
])('"%s" answers the driver in one tap', async (label, waitMinutes) => {
  const request = mockOrderChange(
    'POST /orders/order-1/arrival-response',
    buildArrivedOrder({ waitMinutes, arrivalRespondedAt: '2027-01-12T16:30:00Z' }),
  );
  await renderOrderCard(buildArrivedOrder());

  await pressButton(label);

  expect(await screen.findByText('Driver told at 17:30')).toBeOnTheScreen();
  await waitForRequestBody(request, { waitMinutes });
});

test('says that an answer is overdue after the reminder', async () => {
  await renderOrderCard(buildArrivedOrder({ arrivalRemindedAt: getTimeFromNow(0) }));

  expect(screen.getByText('The driver is still waiting for an answer')).toBeOnTheScreen();
});

describe('handover', () => {
  test('a card order is handed over in one tap', async () => {
    mockOrderChange(HANDOVER_ROUTE, buildOrder({ status: 'handed_over' }));
    await renderOrderCard(buildArrivedOrder({ paymentMethod: 'card_in_app' }));

    await pressButton('Handed over');

    expect(await screen.findByText('Handed over to Camille')).toBeOnTheScreen();
  });

  test('is confirmed even if the card leaves the board before the response', async () => {
    let sendResponse = (_order: Order) => {};
    mockApi(HANDOVER_ROUTE, () => new Promise((resolve) => (sendResponse = resolve)));
    await renderOrderCard(buildArrivedOrder({ paymentMethod: 'card_in_app' }));
    await pressButton('Handed over');
    await pollBoard([]);

    await act(async () => sendResponse(buildOrder({ status: 'handed_over' })));

    expect(await screen.findByText('Handed over to Camille')).toBeOnTheScreen();
  });

  test('a pay-at-car order first asks whether the payment was collected', async () => {
    const request = mockApi(HANDOVER_ROUTE);
    await renderOrderCard(buildArrivedOrder());

    await pressButton('Handed over');

    expect(await screen.findByText('Has the payment been collected?')).toBeOnTheScreen();
    expect(request).not.toHaveBeenCalled();
  });

  test('confirming the payment hands a pay-at-car order over', async () => {
    const request = mockOrderChange(HANDOVER_ROUTE, buildOrder({ status: 'handed_over' }));
    await renderOrderCard(buildArrivedOrder());

    await pressButton('Handed over');
    await pressButton('Payment collected');

    expect(await screen.findByText('Handed over to Camille')).toBeOnTheScreen();
    await waitForRequestBody(request, { paymentCollected: true });
  });

  test('a failed handover reports no success', async () => {
    mockApi(HANDOVER_ROUTE, NO_CONNECTION);
    await renderOrderCard(buildArrivedOrder({ paymentMethod: 'card_in_app' }));

    await pressButton('Handed over');

    await screen.findByText('No connection');
    expect(screen.queryByText('Handed over to Camille')).not.toBeOnTheScreen();
  });
});

describe('a waiting car', () => {
  test.each(['New', 'In preparation', 'Ready'])('is shown on the %s tab', async (name) => {
    await renderBoard([buildArrivedOrder()]);

    await userEvent.press(screen.getByRole('tab', { name }));

    expect(screen.getByRole('button', { name: 'Camille is outside' })).toBeOnTheScreen();
  });

  test('is announced without a first name that is too long for the banner', async () => {
    const customer = { ...buildArrivedOrder().customer, firstName: 'Marie-Bénédicte Anne' };

    await renderBoard([buildArrivedOrder({ customer })]);

    expect(screen.getByRole('button', { name: 'A customer is outside' })).toBeOnTheScreen();
  });

  test('leads to the Outside tab', async () => {
    await renderBoard([buildArrivedOrder()]);

    await pressButton('Camille is outside');

    expect(screen.getByRole('tab', { name: 'Outside, 1' })).toBeSelected();
  });

  test('is counted when there are several', async () => {
    await renderBoard([buildArrivedOrder(), buildArrivedOrder({ id: 'order-2' })]);

    expect(screen.getByRole('button', { name: '2 cars are outside' })).toBeOnTheScreen();
  });
});
