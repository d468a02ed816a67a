import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { AddressMatch } from '@/apis/addresses';
import { NewShopScreen } from '@/components/admin/NewShopScreen';
import { buildAddressMatch } from '@test/factories/partner';
import { buildShop } from '@test/factories/shop';
import { pressControl, waitForRequestBody } from '@test/support/controls';
import { createFakeAdapters } from '@test/support/fakeAdapters';
import { pressButton } from '@test/support/forms';
import { mockApi, NO_CONNECTION } from '@test/support/mockApi';
import { getCurrentLocation, renderApp } from '@test/support/render';

const EXACT_MATCH = buildAddressMatch();
const TOWN_MATCH = buildAddressMatch({ matchPrecision: 'town' });

function buildExpectedBody({ lat, lng }: { lat: number; lng: number }) {
  return {
    name: 'Chez Louis',
    category: 'cheese',
    phone: null,
    address: EXACT_MATCH.label,
    lat,
    lng,
  };
}

/** Fills the form, and chooses `match` if there is one. Returns the mock of the creation. */
async function fillForm(match: AddressMatch | null, adapters = createFakeAdapters()) {
  mockApi('GET /addresses', { items: match ? [match] : [] });
  const createRequest = mockApi('POST /admin/shops', buildShop());
  await renderApp(<NewShopScreen />, { role: 'operator', adapters });
  fireEvent.changeText(screen.getByLabelText('Shop name'), 'Chez Louis');
  fireEvent.changeText(screen.getByLabelText('Address'), '8 rue de lappe 75011');
  await pressControl('Cheese', 'radio');
  if (match) await pressButton(match.label);
  return createRequest;
}

test('creates a shop at an exact match and opens it', async () => {
  const createRequest = await fillForm(EXACT_MATCH);

  await pressButton('Create shop');

  await waitForRequestBody(createRequest, buildExpectedBody(EXACT_MATCH));
  await waitFor(() => expect(getCurrentLocation().pathname).toBe('/partner/shop-1'));
});

test('does not save a town-level match before the pin is confirmed', async () => {
  const createRequest = await fillForm(TOWN_MATCH);

  await pressButton('Create shop');

  expect(await screen.findByText('Place or confirm the pin before saving.')).toBeOnTheScreen();
  expect(createRequest).not.toHaveBeenCalled();
});

test('saves a town-level match at the placed pin', async () => {
  const createRequest = await fillForm(TOWN_MATCH);
  const pin = { lat: 48.86, lng: 2.38 };

  fireEvent(screen.getByLabelText('Map of the shop’s position'), 'pressPoint', pin);
  await pressButton('Create shop');

  await waitForRequestBody(createRequest, buildExpectedBody(pin));
});

test('saves a confirmed town-level match on a device without a map', async () => {
  const adapters = createFakeAdapters();
  adapters.map.isAvailable = false;
  const createRequest = await fillForm(TOWN_MATCH, adapters);

  await pressButton('The pin is correct');
  await pressButton('Create shop');

  await waitForRequestBody(createRequest, buildExpectedBody(TOWN_MATCH));
});

test('drops the pin when the address is edited', async () => {
  const createRequest = await fillForm(EXACT_MATCH);

  fireEvent.changeText(screen.getByLabelText('Address'), '9 Rue de Lappe, 75011 Paris');
  await pressButton('Create shop');

  expect(await screen.findByText('Choose an address from the suggestions.')).toBeOnTheScreen();
  expect(createRequest).not.toHaveBeenCalled();
});

test('reports an address with no match', async () => {
  const createRequest = await fillForm(null);

  await pressButton('Create shop');

  expect(await screen.findByText(/^Address not found/)).toBeOnTheScreen();
  expect(createRequest).not.toHaveBeenCalled();
});

test('tells a failed search apart from no match', async () => {
  mockApi('GET /addresses', NO_CONNECTION);
  await renderApp(<NewShopScreen />, { role: 'operator' });

  fireEvent.changeText(screen.getByLabelText('Address'), '8 rue de lappe');

  expect(await screen.findByText('The address search failed')).toBeOnTheScreen();
});
