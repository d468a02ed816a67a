import { fireEvent, screen } from '@testing-library/react-native';

import { ShopAddressScreen } from '@/components/settings/ShopAddressScreen';
import { StoppingPointScreen } from '@/components/settings/StoppingPointScreen';
import { buildAddressMatch } from '@test/factories/partner';
import { waitForRequestBody } from '@test/support/controls';
import { pressButton } from '@test/support/forms';
import { buildErrorResponse, mockApi } from '@test/support/mockApi';
import { mockEditableShop } from '@test/support/mockShop';
import { renderApp } from '@test/support/render';

async function placeStoppingPoint() {
  const map = await screen.findByLabelText('Map of the stopping point');
  fireEvent(map, 'pressPoint', { lat: 48.8545, lng: 2.371 });
}

test('saves a new address with its position', async () => {
  const updateRequest = mockEditableShop();
  const { label, lat, lng } = buildAddressMatch();
  mockApi('GET /addresses', { items: [buildAddressMatch()] });
  await renderApp(<ShopAddressScreen />, { role: 'merchant' });

  fireEvent.changeText(await screen.findByLabelText('Address'), '8 rue de lappe');
  await pressButton(label);
  await pressButton('Save');

  await waitForRequestBody(updateRequest, { address: label, lat, lng });
});

test('saves the stopping point with its instructions', async () => {
  const updateRequest = mockEditableShop();
  await renderApp(<StoppingPointScreen />, { role: 'merchant' });

  await placeStoppingPoint();
  fireEvent.changeText(screen.getByLabelText('Pickup instructions'), 'Side door');
  await pressButton('Save');

  const body = { pickupInstructions: 'Side door', pickupLat: 48.8545, pickupLng: 2.371 };
  await waitForRequestBody(updateRequest, body);
});

test('returns the stopping point to the door', async () => {
  const updateRequest = mockEditableShop({ pickupLat: 48.8545, pickupLng: 2.371 });
  await renderApp(<StoppingPointScreen />, { role: 'merchant' });

  await pressButton('Use the shop’s door');
  await pressButton('Save');

  const body = { pickupInstructions: '', pickupLat: null, pickupLng: null };
  await waitForRequestBody(updateRequest, body);
});

test('shows that a stopping point is too far', async () => {
  mockEditableShop();
  const fields = [{ field: 'pickupLat', code: 'pickup_too_far' }];
  mockApi('PATCH /shops/shop-1', buildErrorResponse(422, 'validation_error', { fields }));
  await renderApp(<StoppingPointScreen />, { role: 'merchant' });

  await placeStoppingPoint();
  await pressButton('Save');

  expect(await screen.findByText(/within 500 m of the shop/)).toBeOnTheScreen();
});
