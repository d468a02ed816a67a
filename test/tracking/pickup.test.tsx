import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildOrder, buildOrderShop, getTimeFromNow } from '@test/factories/order';
import { createFakeAdapters } from '@test/support/fakeAdapters';
import { pressButton } from '@test/support/forms';
import { mockApi } from '@test/support/mockApi';

import { renderTracking } from './renderTracking';

test.each(['accepted', 'ready'] as const)(
  'sends "On my way" while the order is %s',
  async (status) => {
    const updatedOrder = buildOrder({ status, etaMinutes: 10, etaAt: getTimeFromNow(10) });
    const request = mockApi('POST /orders/order-1/eta', updatedOrder);
    await renderTracking(buildOrder({ status }));

    await pressButton('On my way, 10 min');

    expect(await screen.findByText(/The shop expects you at/)).toBeOnTheScreen();
    expect(request.mock.lastCall?.[0].body).toEqual({ etaMinutes: 10 });
  },
);

test('does not offer "On my way" before the shop accepts', async () => {
  await renderTracking(buildOrder());

  expect(screen.queryByText('On my way')).not.toBeOnTheScreen();
});

test('asks again once the announced time has passed', async () => {
  await renderTracking(buildOrder({ status: 'ready', etaMinutes: 5, etaAt: getTimeFromNow(-1) }));

  expect(screen.getByText('Tell the shop how far away you are.')).toBeOnTheScreen();
});

test('shows the chosen pickup time', async () => {
  await renderTracking(buildOrder({ pickupAt: '2027-01-10T17:30:00Z' }));

  expect(screen.getByText('Pickup at 18:30')).toBeOnTheScreen();
});

test('leads directions to the stopping point', async () => {
  const shop = buildOrderShop({ pickupLat: 48.85, pickupLng: 2.38 });
  const { adapters } = await renderTracking(buildOrder({ shop }));

  await pressButton('Directions');

  expect(adapters.links.openDirections).toHaveBeenCalledWith({ lat: 48.85, lng: 2.38 });
});

test('offers directions in the header once the order is ready', async () => {
  const { adapters } = await renderTracking(buildOrder({ status: 'ready' }));

  await pressButton('Drive to Maison Garnier');

  expect(adapters.links.openDirections).toHaveBeenCalledWith({ lat: 48.8541, lng: 2.3709 });
});

test('leads directions to the door on a build with no map', async () => {
  const adapters = createFakeAdapters();
  adapters.map.isAvailable = false;
  await renderTracking(buildOrder(), { adapters });

  await pressButton('Directions');

  expect(screen.queryByLabelText(/^Map/)).not.toBeOnTheScreen();
  expect(adapters.links.openDirections).toHaveBeenCalledWith({ lat: 48.8541, lng: 2.3709 });
});

test('shows the instructions and the photo of the stopping point', async () => {
  const shop = buildOrderShop({ pickupInstructions: 'Use the bay.', pickupPhotoUrl: '/images/1' });

  await renderTracking(buildOrder({ shop }));

  expect(screen.getByText('Use the bay.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photo of where to stop')).toBeOnTheScreen();
});

test('calls the shop in one tap', async () => {
  const { adapters } = await renderTracking(buildOrder());

  await pressButton('Call Maison Garnier');

  expect(adapters.links.callPhone).toHaveBeenCalledWith('+33199001234');
});

test('says so when the device cannot call', async () => {
  const { adapters } = await renderTracking(buildOrder());
  adapters.links.callPhone.mockRejectedValue(new Error('No app handles tel: links'));

  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Call Maison Garnier' })),
  );

  expect(await screen.findByText('This device cannot make calls')).toBeOnTheScreen();
});
