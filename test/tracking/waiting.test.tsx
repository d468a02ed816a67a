import { screen, userEvent } from '@testing-library/react-native';

import type { Order } from '@/apis/orders';
import { buildOrder, getTimeFromNow } from '@test/factories/order';
import { pressButton } from '@test/support/forms';
import { mockApi } from '@test/support/mockApi';
import { waitForSheetToClose } from '@test/support/sheets';

import { advanceSeconds, pollOrder, renderTracking } from './renderTracking';

function buildWaitingOrder(overrides: Partial<Order> = {}) {
  return buildOrder({ status: 'arrived', ...overrides });
}

function queryCallButton() {
  return screen.queryByRole('button', { name: 'Call the shop' });
}

test('spells the order number out for screen readers', async () => {
  await renderTracking(buildWaitingOrder());

  expect(screen.getByLabelText('Your order number is K 7 M 2 P 9')).toHaveTextContent(/K7M2P9/);
});

test('keeps the screen awake until the handover', async () => {
  jest.useFakeTimers();
  const { adapters } = await renderTracking(buildWaitingOrder());
  expect(adapters.keepAwake.activate).toHaveBeenCalledTimes(1);
  expect(adapters.keepAwake.deactivate).not.toHaveBeenCalled();

  await pollOrder(buildOrder({ status: 'handed_over' }));

  expect(adapters.keepAwake.deactivate).toHaveBeenCalledTimes(1);
});

test.each([
  [0, 'Coming now'],
  [2, 'With you in 2 minutes'],
  [5, 'With you in 5 minutes'],
])('shows staff’s answer of %i minutes', async (waitMinutes, title) => {
  await renderTracking(buildWaitingOrder({ waitMinutes, arrivalRespondedAt: getTimeFromNow(0) }));

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

test('offers the call after two minutes with no answer', async () => {
  jest.useFakeTimers();
  await renderTracking(buildWaitingOrder({ arrivedAt: getTimeFromNow(-110 / 60) }));
  expect(queryCallButton()).not.toBeOnTheScreen();

  await advanceSeconds(12);

  expect(queryCallButton()).toBeOnTheScreen();
});

test('does not offer the call within the time that staff asked for', async () => {
  await renderTracking(
    buildWaitingOrder({
      arrivedAt: getTimeFromNow(-4),
      arrivalRespondedAt: getTimeFromNow(-3),
      waitMinutes: 5,
    }),
  );

  expect(queryCallButton()).not.toBeOnTheScreen();
});

test('offers the call when staff are two minutes later than they said', async () => {
  const { adapters } = await renderTracking(
    buildWaitingOrder({
      arrivedAt: getTimeFromNow(-6),
      arrivalRespondedAt: getTimeFromNow(-5),
      waitMinutes: 2,
    }),
  );

  await pressButton('Call the shop');

  expect(adapters.links.callPhone).toHaveBeenCalledWith('+33199001234');
});

test('says when staff were alerted again', async () => {
  await renderTracking(
    buildWaitingOrder({ arrivedAt: getTimeFromNow(-3), arrivalRemindedAt: getTimeFromNow(-1) }),
  );

  expect(screen.getByText('No answer yet. We have alerted the shop again.')).toBeOnTheScreen();
});

test('corrects the parking note', async () => {
  const correctedOrder = buildWaitingOrder({ parkingNote: 'spot 42' });
  const request = mockApi('PUT /orders/order-1/parking-note', correctedOrder);
  await renderTracking(buildWaitingOrder({ parkingNote: 'spot 4' }));

  await pressButton('Edit the parking note');
  await userEvent.type(await screen.findByLabelText('Parking note (optional)'), '2');
  await pressButton('Send to the shop');
  await waitForSheetToClose('Where are you parked?');

  expect(await screen.findByText('spot 42')).toBeOnTheScreen();
  expect(request.mock.lastCall?.[0].body).toEqual({ parkingNote: 'spot 42' });
});
