import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { StaffAccountScreen } from '@/components/profile/AccountScreen';
import { ProfileScreen } from '@/components/profile/ProfileScreen';
import { useSessionStore } from '@/store/session';
import { buildUser, buildVehicle } from '@test/factories/user';
import { createFakeAdapters } from '@test/support/fakeAdapters';
import { pressButton } from '@test/support/forms';
import { mockApi, NO_CONNECTION } from '@test/support/mockApi';
import { mockOrderList } from '@test/support/mockOrders';
import { getCurrentLocation, renderApp } from '@test/support/render';

async function renderProfile(user = buildUser()) {
  const adapters = createFakeAdapters();
  mockApi('GET /me', user);
  mockOrderList();
  await renderApp(<ProfileScreen />, { role: 'customer', adapters });
  await screen.findByText('Camille Martin');
  return adapters;
}

async function selectFrench() {
  await pressButton('Language, English');
  fireEvent.press(await screen.findByRole('radio', { name: 'Français' }));
}

test.each([
  ['+33612345678', '06 12 34 56 78'],
  ['+262692000000', '+262 692 00 00 00'],
])('shows the phone %s as %s', async (phone, expectedText) => {
  await renderProfile(buildUser({ phone }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('opens a vehicle from its row', async () => {
  await renderProfile(buildUser({ vehicles: [buildVehicle()] }));

  await pressButton('AB-123-CD');

  expect(getCurrentLocation()).toMatchObject({
    pathname: '/account/vehicle',
    params: { id: 'vehicle-1' },
  });
});

test('states the limit in place of "Add a vehicle" when the list is full', async () => {
  const vehicles = Array.from({ length: 10 }, (_, index) => buildVehicle({ id: `id-${index}` }));

  await renderProfile(buildUser({ vehicles }));

  expect(screen.getByText(/^You can keep 10 vehicles/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add a vehicle' })).toBeNull();
});

test('changes the language of the account and of the app', async () => {
  const request = mockApi('PATCH /me', buildUser({ language: 'fr' }));
  await renderProfile();

  await selectFrench();

  expect(await screen.findByRole('heading', { name: 'Profil' })).toBeOnTheScreen();
  expect(request.mock.calls[0]?.[0].body).toEqual({ language: 'fr' });
});

test('keeps the language when there is no connection', async () => {
  mockApi('PATCH /me', NO_CONNECTION);
  await renderProfile();

  await selectFrench();

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Same as my phone' })).toBeChecked();
});

test('shares the data export as a JSON file', async () => {
  mockApi('GET /me/export', { orders: [] });
  const adapters = await renderProfile();

  await pressButton('Export my data');

  await waitFor(() =>
    expect(adapters.fileSharing.shareFile).toHaveBeenCalledWith({
      name: 'auvolant.json',
      mimeType: 'application/json',
      content: '{\n  "orders": []\n}',
    }),
  );
});

test('signs out after a confirmation', async () => {
  mockApi('POST /auth/signout');
  await renderProfile();
  await pressButton('Sign out');
  await screen.findByText('Sign out of this device?');

  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);

  await waitFor(() => expect(useSessionStore.getState().session).toBeNull());
});

test('offers a retry and sign-out when the details do not load', async () => {
  mockApi('GET /me', NO_CONNECTION);

  await renderApp(<StaffAccountScreen />, { role: 'merchant' });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeEnabled();
});

test('shows no vehicles to staff', async () => {
  mockApi('GET /me', buildUser({ role: 'merchant' }));

  await renderApp(<StaffAccountScreen />, { role: 'merchant' });

  expect(await screen.findByText('Shop staff')).toBeOnTheScreen();
  expect(screen.queryByText('Vehicles')).toBeNull();
});
