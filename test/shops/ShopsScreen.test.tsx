import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Order } from '@/apis/orders';
import type { Shop } from '@/apis/shops';
import { ShopsScreen } from '@/components/shops/ShopsScreen';
import { replaceCart, useCartStore } from '@/store/cart';
import { buildLine } from '@test/factories/cart';
import { buildCatalogue, buildItem } from '@test/factories/catalogue';
import { buildOrder } from '@test/factories/order';
import { buildShop } from '@test/factories/shop';
import { createFakeAdapters, FAKE_POSITION } from '@test/support/fakeAdapters';
import { layOutLists } from '@test/support/layOutLists';
import { mockApi, NO_CONNECTION } from '@test/support/mockApi';
import { mockOrderList } from '@test/support/mockOrders';
import { getCurrentLocation, renderApp } from '@test/support/render';

const bakery = buildShop({ lat: FAKE_POSITION.lat + 0.004, lng: FAKE_POSITION.lng });
const closedGrocery = buildShop({
  id: 'shop-2',
  name: 'Épicerie du Canal',
  category: 'grocery',
  lat: FAKE_POSITION.lat + 0.02,
  lng: FAKE_POSITION.lng,
  isOpen: false,
  closedReason: 'not_accepting',
});

async function renderShops({
  shops = [closedGrocery, bakery] as Shop[],
  favouriteShopIds = [] as string[],
  orders = [] as Order[],
  adapters = createFakeAdapters(),
} = {}) {
  mockApi('GET /shops', { items: shops });
  mockApi('GET /me/favourite-shops', { shopIds: favouriteShopIds });
  mockOrderList(orders);
  const view = await renderApp(<ShopsScreen />, { role: 'customer', adapters });
  await waitFor(() => expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen());
  await layOutLists();
  return view;
}

async function findShopNames() {
  const names = await screen.findAllByText(/^(Maison Garnier|Épicerie du Canal)$/);
  return names.map((name) => name.props.children);
}

function createAdaptersWithoutLocation() {
  const adapters = createFakeAdapters();
  adapters.location.getPermission.mockResolvedValue('denied');
  return adapters;
}

test('says that there are no partner shops yet', async () => {
  await renderShops({ shops: [] });

  expect(await screen.findByText('No partner shops yet')).toBeOnTheScreen();
});

test('lists the nearest shop first', async () => {
  await renderShops();

  expect(await findShopNames()).toEqual(['Maison Garnier', 'Épicerie du Canal']);
});

test('shows the trade, the distance and the status of a shop', async () => {
  await renderShops();

  expect(
    await screen.findByRole('button', {
      name: 'Maison Garnier, Bakery · 440 m, Open, Ready in 10 min',
    }),
  ).toBeOnTheScreen();
});

test('sorts by name and says why when location is denied', async () => {
  await renderShops({ adapters: createAdaptersWithoutLocation() });

  expect(await screen.findByText('Location is off')).toBeOnTheScreen();
  expect(await findShopNames()).toEqual(['Épicerie du Canal', 'Maison Garnier']);
});

test('asks for the location permission when it is undetermined', async () => {
  const adapters = createFakeAdapters();
  adapters.location.getPermission.mockResolvedValue('undetermined');

  await renderShops({ adapters });

  expect(await screen.findByText('Nearest first')).toBeOnTheScreen();
  expect(adapters.location.requestPermission).toHaveBeenCalledTimes(1);
});

test('still lists shops when the position cannot be read', async () => {
  const adapters = createFakeAdapters();
  adapters.location.getPosition.mockRejectedValue(new Error('Location services are off'));

  await renderShops({ adapters });

  expect(await screen.findByText('Your position was not found')).toBeOnTheScreen();
  expect(await findShopNames()).toHaveLength(2);
});

test('finds a shop by a name typed without accents', async () => {
  await renderShops();

  fireEvent.changeText(screen.getByLabelText('Search shops'), 'epicerie');

  expect(await findShopNames()).toEqual(['Épicerie du Canal']);
});

test.each([
  ['Open now', 'Maison Garnier'],
  ['Grocery', 'Épicerie du Canal'],
  ['Favourites', 'Épicerie du Canal'],
])('the "%s" filter keeps only %s', async (filterLabel, expectedName) => {
  await renderShops({ favouriteShopIds: [closedGrocery.id] });

  fireEvent.press(screen.getByLabelText(filterLabel));

  expect(await findShopNames()).toEqual([expectedName]);
});

test('offers every shop again after a search with no result', async () => {
  await renderShops();
  fireEvent.changeText(screen.getByLabelText('Search shops'), 'garage');

  fireEvent.press(await screen.findByRole('button', { name: 'Show all shops' }));

  expect(await findShopNames()).toHaveLength(2);
});

test('opens a shop from its pin on the map', async () => {
  await renderShops();
  fireEvent.press(screen.getByRole('tab', { name: 'Map' }));

  fireEvent.press(screen.getByRole('button', { name: 'Maison Garnier' }));
  fireEvent.press(screen.getByRole('button', { name: /^Maison Garnier, Bakery/ }));

  expect(getCurrentLocation().pathname).toBe('/shop/shop-1');
});

test('offers no map on a build that has none', async () => {
  const adapters = createFakeAdapters();
  adapters.map.isAvailable = false;

  await renderShops({ adapters });

  expect(screen.queryByRole('tab', { name: 'Map' })).toBeNull();
});

test('shows the cached shops, marked offline, after a restart with no connection', async () => {
  const firstRun = await renderShops();
  await findShopNames();
  firstRun.unmount();
  mockApi('GET /shops', NO_CONNECTION);

  await renderApp(<ShopsScreen />, { role: 'customer' });

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  await layOutLists();
  expect(await findShopNames()).toHaveLength(2);
});

test('loads the shops on retry after a failure', async () => {
  mockApi('GET /shops', NO_CONNECTION);
  mockApi('GET /me/favourite-shops', { shopIds: [] });
  mockOrderList();
  await renderApp(<ShopsScreen />, { role: 'customer' });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockApi('GET /shops', { items: [bakery] });

  fireEvent.press(retryButton);

  expect(await screen.findByLabelText('Search shops')).toBeOnTheScreen();
});

describe('Order again', () => {
  const orders = [buildOrder({ status: 'handed_over' })];

  test("opens the cart with the last order at today's prices", async () => {
    mockApi('GET /shops/shop-1/catalogue', buildCatalogue([buildItem({ priceCents: 500 })]));
    await renderShops({ orders });

    fireEvent.press(await screen.findByRole('button', { name: 'Order again' }));

    await waitFor(() => expect(getCurrentLocation().pathname).toBe('/cart'));
    expect(useCartStore.getState().lines).toEqual([buildLine({ unitPriceCents: 500 })]);
  });

  test('asks before it discards another cart', async () => {
    await renderShops({ orders });
    const lines = [buildLine({ itemId: 'item-9' })];
    act(() => replaceCart(closedGrocery, { lines, changes: [] }));

    fireEvent.press(await screen.findByRole('button', { name: 'Order again' }));

    expect(await screen.findByText('Start a new cart?')).toBeOnTheScreen();
    expect(useCartStore.getState().lines).toEqual(lines);
  });

  test('is not offered for a shop that is no longer listed', async () => {
    await renderShops({ orders, shops: [closedGrocery] });

    await findShopNames();

    expect(screen.queryByRole('button', { name: 'Order again' })).toBeNull();
  });
});
