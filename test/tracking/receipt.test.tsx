import { screen, waitFor } from '@testing-library/react-native';

import type { Order } from '@/apis/orders';
import { buildOrder, buildOrderLine } from '@test/factories/order';
import { pressButton } from '@test/support/forms';

import { renderTracking } from './renderTracking';

const SHORT_LINES = [
  buildOrderLine({ nameSnapshot: 'Croissant', unitPriceCents: 120, qty: 3, acceptedQty: 2 }),
  buildOrderLine({ id: 'line-2', qty: 1, acceptedQty: 0 }),
];

test('shows the note of a line', async () => {
  await renderTracking(buildOrder({ lines: [buildOrderLine({ note: 'Sliced' })] }));

  expect(screen.getByText('“Sliced”')).toBeOnTheScreen();
});

test('says which items are missing and what the customer now pays', async () => {
  await renderTracking(buildOrder({ status: 'accepted', lines: SHORT_LINES }));

  expect(
    screen.getByText(
      'The shop is short of 1 × Croissant, 1 × Pain de campagne. You pay €2.40 instead of €8.10.',
    ),
  ).toBeOnTheScreen();
});

test('marks the lines that staff lowered', async () => {
  await renderTracking(buildOrder({ status: 'handed_over', lines: SHORT_LINES }));

  expect(screen.getByText('Only 2 of 3 available')).toBeOnTheScreen();
  expect(screen.getByText('Not available')).toBeOnTheScreen();
});

test.each<[Partial<Order>, string]>([
  [{ paymentStatus: 'authorised' }, 'Held on card'],
  [{ status: 'accepted', paymentStatus: 'captured' }, 'Paid by card'],
  [{ status: 'expired', paymentStatus: 'authorised', isReleasePending: true }, 'Releasing hold'],
  [{ status: 'refused', paymentStatus: 'released' }, 'Not charged'],
  [{ status: 'ready', paymentStatus: 'captured', isReleasePending: true }, 'Refund in progress'],
  [{ status: 'ready', paymentStatus: 'released' }, 'Refunded'],
  [{ status: 'ready' }, 'Pay at the car'],
  [{ status: 'handed_over', paymentStatus: 'collected_at_car' }, 'Paid at the car'],
  [
    { terminationReason: 'collected_inside', paymentStatus: 'collected_at_car' },
    'Paid in the shop',
  ],
  [{ status: 'cancelled' }, 'Nothing to pay'],
])('words the payment of %j as "%s"', async (overrides, label) => {
  await renderTracking(buildOrder(overrides));

  expect(screen.getByText(label)).toBeOnTheScreen();
});

test('says what change staff will bring', async () => {
  await renderTracking(
    buildOrder({ carPaymentMethod: 'cash', tenderedCents: 2000, changeCents: 1100 }),
  );

  expect(
    screen.getByText('You pay with €20.00. Staff will bring €11.00 in change.'),
  ).toBeOnTheScreen();
});

test('mentions the proof of age for an 18+ item', async () => {
  await renderTracking(buildOrder({ lines: [buildOrderLine({ ageRestricted: true })] }));

  expect(screen.getByText('18+: staff may ask for your ID')).toBeOnTheScreen();
});

test('shares the summary of a past order with the accepted quantities', async () => {
  const { adapters } = await renderTracking(
    buildOrder({
      status: 'handed_over',
      paymentStatus: 'collected_at_car',
      submittedAt: '2027-01-10T16:02:00Z',
      lines: SHORT_LINES,
    }),
  );

  await pressButton('Share the summary');

  await waitFor(() => expect(adapters.fileSharing.shareText).toHaveBeenCalled());
  expect(adapters.fileSharing.shareText.mock.lastCall[0].split('\n')).toEqual([
    'Maison Garnier',
    '12 rue de la Roquette, 75011 Paris',
    'Order K7M2P9',
    '10 January 2027 · Collected',
    '',
    '2 × Croissant · €2.40',
    '',
    'Total €2.40 · Paid at the car',
    'Ordered with Auvolant',
  ]);
});

test('offers "Order again" on a past order', async () => {
  await renderTracking(buildOrder({ status: 'handed_over' }));

  expect(screen.getByRole('button', { name: 'Order again' })).toBeEnabled();
});
