import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import type { Order } from '@/apis/orders';
import { OrderTrackingScreen } from '@/components/tracking/OrderTrackingScreen';
import { buildOrder, getTimeFromNow } from '@test/factories/order';
import { buildUser } from '@test/factories/user';
import { createFakeAdapters } from '@test/support/fakeAdapters';
import { pressButton } from '@test/support/forms';
import { buildErrorResponse, mockApi, NO_CONNECTION } from '@test/support/mockApi';
import { renderApp } from '@test/support/render';
import { waitForSheetToClose } from '@test/support/sheets';

import { advanceSeconds, pollOrder, renderTracking } from './renderTracking';

function listTimelineSteps() {
  const steps = within(screen.getByLabelText('Progress of the order')).getAllByRole('listitem');
  return steps.map((step) => step.props['aria-label']);
}

test.each<[Partial<Order>, string]>([
  [{ status: 'submitted' }, 'Order sent'],
  [{ status: 'accepted' }, 'Being prepared'],
  [{ status: 'ready' }, 'Ready for pickup'],
  [{ status: 'arrived' }, 'The shop knows you’re here'],
  [{ status: 'handed_over' }, 'Enjoy!'],
  [{ status: 'cancelled' }, 'Order cancelled'],
  [{ status: 'expired' }, 'Order expired'],
  [{ status: 'ready', terminationReason: 'no_show' }, 'Order not collected'],
  [{ status: 'arrived', terminationReason: 'collected_inside' }, 'Collected inside'],
  [{ status: 'accepted', terminationReason: 'cannot_fulfil' }, 'Order not fulfilled'],
])('heads an order with %j "%s"', async (overrides, title) => {
  await renderTracking(buildOrder(overrides));

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

test('shows the reason for a refusal', async () => {
  await renderTracking(buildOrder({ status: 'refused', refuseReason: 'Out of stock' }));

  expect(screen.getByText('The shop’s reason: “Out of stock”')).toBeOnTheScreen();
});

test('shows the time that the shop has left to answer', async () => {
  await renderTracking(
    buildOrder({ submittedAt: getTimeFromNow(-2.5), expiresAt: getTimeFromNow(12.5) }),
  );

  expect(screen.getByText('The shop has 13 min left to answer')).toBeOnTheScreen();
});

test('shows the expected ready time in the shop’s time zone', async () => {
  await renderTracking(buildOrder({ status: 'accepted', expectedReadyAt: '2020-01-10T16:20:00Z' }));

  expect(screen.getByText('Expected to be ready at 17:20.')).toBeOnTheScreen();
});

test('says when the preparation is late', async () => {
  await renderTracking(
    buildOrder({
      status: 'accepted',
      acceptedAt: getTimeFromNow(-16),
      expectedReadyAt: getTimeFromNow(-1),
    }),
  );

  expect(screen.getByText('Taking a little longer than planned')).toBeOnTheScreen();
});

test('gives the time of each step that the order has reached', async () => {
  await renderTracking(
    buildOrder({
      status: 'accepted',
      submittedAt: '2027-01-10T16:02:00Z',
      acceptedAt: '2027-01-10T16:03:00Z',
    }),
  );

  expect(listTimelineSteps()).toEqual([
    'Sent, 17:02',
    'Accepted, 17:03',
    'Ready, not yet',
    'Outside, not yet',
    'Collected, not yet',
  ]);
});

test('ends the timeline of an expired order at its expiry', async () => {
  await renderTracking(
    buildOrder({
      status: 'expired',
      submittedAt: '2027-01-10T16:02:00Z',
      closedAt: '2027-01-10T16:17:00Z',
    }),
  );

  expect(listTimelineSteps()).toEqual(['Sent, 17:02', 'Expired, 17:17']);
});

test('announces a new status to screen readers', async () => {
  jest.useFakeTimers();
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  await renderTracking(buildOrder({ status: 'accepted' }));

  await pollOrder(buildOrder({ status: 'ready' }));

  expect(announce.mock.calls).toEqual([
    ['Ready for pickup. Drive to the shop and stay in your seat.'],
  ]);
});

test('stops polling an order that can no longer change', async () => {
  jest.useFakeTimers();
  const { orderRequest } = await renderTracking(buildOrder({ status: 'handed_over' }));

  await advanceSeconds(30);

  expect(orderRequest).toHaveBeenCalledTimes(1);
});

test('keeps the order on screen when a poll has no connection', async () => {
  jest.useFakeTimers();
  await renderTracking(buildOrder({ status: 'ready' }));

  mockApi('GET /orders/order-1', NO_CONNECTION);
  await advanceSeconds(15);

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('Ready for pickup')).toBeOnTheScreen();
});

test('recommends notifications when they are denied', async () => {
  const adapters = createFakeAdapters();
  adapters.notifications.getPermission.mockResolvedValue('denied');

  await renderTracking(buildOrder(), { adapters });

  expect(await screen.findByRole('button', { name: /notifications/i })).toBeOnTheScreen();
});

test('says that an unknown order is not found', async () => {
  mockApi('GET /orders/order-1', buildErrorResponse(404, 'not_found'));

  await renderApp(<OrderTrackingScreen orderId="order-1" />, { role: 'customer' });

  expect(await screen.findByText('Order not found')).toBeOnTheScreen();
});

test('loads the order on a retry', async () => {
  mockApi('GET /me', buildUser());
  mockApi('GET /orders/order-1', NO_CONNECTION);
  await renderApp(<OrderTrackingScreen orderId="order-1" />, { role: 'customer' });
  await screen.findByText('No connection');

  mockApi('GET /orders/order-1', buildOrder());
  await pressButton('Retry');

  expect(await screen.findByText('Order sent')).toBeOnTheScreen();
});

test('speaks French', async () => {
  await renderTracking(buildOrder({ status: 'ready' }), { language: 'fr' });

  expect(screen.getByRole('button', { name: 'Je suis devant' })).toBeEnabled();
});

describe('cancellation', () => {
  test('cancels a submitted order after a confirmation', async () => {
    mockApi('POST /orders/order-1/cancel', buildOrder({ status: 'cancelled' }));
    await renderTracking(buildOrder());

    await pressButton('Cancel order');
    await pressButton('Yes, cancel it');

    expect(await screen.findByText('Order cancelled')).toBeOnTheScreen();
  });

  test('is not offered once the order is accepted', async () => {
    await renderTracking(buildOrder({ status: 'accepted' }));

    expect(screen.queryByRole('button', { name: 'Cancel order' })).not.toBeOnTheScreen();
  });

  test('shows the acceptance when the shop was first', async () => {
    mockApi('POST /orders/order-1/cancel', buildErrorResponse(409, 'invalid_transition'));
    await renderTracking(buildOrder());
    mockApi('GET /orders/order-1', buildOrder({ status: 'accepted' }));

    await pressButton('Cancel order');
    await pressButton('Yes, cancel it');
    await waitForSheetToClose('Cancel this order?');

    expect(await screen.findByText('Being prepared')).toBeOnTheScreen();
    expect(screen.getAllByText('This order has changed in the meantime.')).not.toHaveLength(0);
  });
});
