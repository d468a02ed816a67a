import { fireEvent, screen } from '@testing-library/react-native';

import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { buildCatalogue } from '@test/factories/catalogue';
import { buildShop } from '@test/factories/shop';
import { pressControl, waitForRequestBody } from '@test/support/controls';
import { buildPickedFile, createFakeAdapters } from '@test/support/fakeAdapters';
import { pressButton } from '@test/support/forms';
import { mockApi, NO_CONNECTION } from '@test/support/mockApi';
import { mockEditableShop } from '@test/support/mockShop';
import { getCurrentLocation, renderApp } from '@test/support/render';

function renderSettings(adapters = createFakeAdapters()) {
  return renderApp(<SettingsScreen />, { role: 'merchant', adapters });
}

test('switches orders off', async () => {
  const updateRequest = mockEditableShop();
  await renderSettings();

  await pressControl('Open for orders', 'switch');

  await waitForRequestBody(updateRequest, { acceptingOrders: false });
  expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
});

test('keeps the switch on when the server does not answer', async () => {
  mockEditableShop();
  mockApi('PATCH /shops/shop-1', NO_CONNECTION);
  await renderSettings();

  await pressControl('Open for orders', 'switch');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.getByRole('switch')).toBeChecked();
});

test('pauses orders in one tap', async () => {
  const updateRequest = mockEditableShop();
  await renderSettings();

  await pressButton('Pause for 30 min');

  await waitForRequestBody(updateRequest, { pauseMinutes: 30 });
});

test('resumes a paused shop', async () => {
  const pausedUntil = '2027-01-10T11:30:00Z';
  const updateRequest = mockEditableShop({ isOpen: false, closedReason: 'paused', pausedUntil });
  await renderSettings();

  expect(await screen.findByText('Paused until 12:30')).toBeOnTheScreen();
  await pressButton('Resume');

  await waitForRequestBody(updateRequest, { pauseMinutes: null });
});

test('says why the shop switched itself off', async () => {
  mockEditableShop({ acceptingOrders: false, isOpen: false, pauseReason: 'expired_orders' });
  await renderSettings();

  expect(await screen.findByText(/three unanswered orders/)).toBeOnTheScreen();
});

test('shows the reason of a suspension', async () => {
  mockEditableShop({ status: 'suspended', suspensionReason: 'Roadworks', isOpen: false });
  await renderSettings();

  expect(await screen.findByText(/Reason: Roadworks/)).toBeOnTheScreen();
});

test('leads a new shop to its missing hours', async () => {
  mockEditableShop({ hours: [] });
  mockApi('GET /shops/shop-1/catalogue', buildCatalogue([]));
  await renderSettings();

  expect(await screen.findByText('2 steps before your first order')).toBeOnTheScreen();
  await pressButton('Set your opening hours');

  expect(getCurrentLocation().pathname).toBe('/shop-hours');
});

test('saves the preparation time', async () => {
  const updateRequest = mockEditableShop();
  await renderSettings();

  await pressButton('Preparation time');
  await pressControl('20 min', 'radio');

  await waitForRequestBody(updateRequest, { preparationMinutes: 20 });
});

test('removes the open order limit', async () => {
  const updateRequest = mockEditableShop({ maxOpenOrders: 5 });
  await renderSettings();

  await pressButton('Open order limit');
  await pressControl('No limit', 'radio');

  await waitForRequestBody(updateRequest, { maxOpenOrders: null });
});

test('clears the phone when its field is emptied', async () => {
  const updateRequest = mockEditableShop();
  await renderSettings();

  await pressButton(/^Phone/);
  fireEvent.changeText(await screen.findByLabelText('Shop phone (optional)'), '');
  await pressButton('Save');

  await waitForRequestBody(updateRequest, { phone: null });
});

test('does not send an invalid phone', async () => {
  const updateRequest = mockEditableShop();
  await renderSettings();

  await pressButton(/^Phone/);
  fireEvent.changeText(await screen.findByLabelText('Shop phone (optional)'), '0123');
  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter a valid number/);
  expect(updateRequest).not.toHaveBeenCalled();
});

test('uploads the chosen cover photo', async () => {
  mockEditableShop();
  const photo = buildPickedFile('front.jpg');
  const uploadRequest = mockApi('PUT /shops/shop-1/photos/cover', buildShop());
  const adapters = createFakeAdapters();
  adapters.filePicker.pickImage.mockResolvedValue(photo);
  await renderSettings(adapters);

  await pressButton('Cover photo');
  await pressButton('Take a photo');

  await waitForRequestBody(uploadRequest, photo.formData);
});

test('still offers the account when the shop does not load', async () => {
  mockApi('GET /shops/shop-1', NO_CONNECTION);
  await renderSettings();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  await pressButton('My account');

  expect(getCurrentLocation().pathname).toBe('/account');
});
