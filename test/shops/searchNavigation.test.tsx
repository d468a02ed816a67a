import { act, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { inMemoryContext } from 'expo-router/internal/testing';

import { AppProviders } from '@/components/app/AppProviders';
import { ShopScreen } from '@/components/shops/ShopScreen';
import { buildCatalogue, buildItem } from '@test/factories/catalogue';
import { buildShop } from '@test/factories/shop';
import { pressButton } from '@test/support/forms';
import { mockApi } from '@test/support/mockApi';
import { getCurrentLocation, renderApp } from '@test/support/render';

const routes = inMemoryContext({
  _layout: () => (
    <AppProviders>
      <Stack />
    </AppProviders>
  ),
  shops: () => null,
  'shop/[id]': ShopScreen,
  cart: () => null,
});

async function openCatalogueSearch() {
  mockApi('GET /shops/shop-1', buildShop());
  mockApi('GET /shops/shop-1/catalogue', buildCatalogue([buildItem()]));
  mockApi('GET /me/favourite-shops', { shopIds: [] });
  await renderApp('/shops', { role: 'customer', routes });
  await act(async () => router.push('/shop/shop-1'));
  await pressButton('Search this shop');
}

test('the back action closes the search and stays in the shop', async () => {
  await openCatalogueSearch();

  await act(async () => router.back());

  expect(screen.getByRole('button', { name: 'Search this shop' })).toBeOnTheScreen();
  expect(getCurrentLocation().pathname).toBe('/shop/shop-1');
});

test('a second back action leaves the shop', async () => {
  await openCatalogueSearch();
  await act(async () => router.back());

  await act(async () => router.back());

  expect(getCurrentLocation().pathname).toBe('/shops');
});

test('an open search under the cart does not prevent a return to the tabs', async () => {
  await openCatalogueSearch();
  await act(async () => router.push('/cart'));

  await act(async () => router.dismissAll());

  expect(getCurrentLocation().pathname).toBe('/shops');
});
