import { expect, type Page } from '@playwright/test';

import type { Catalogue } from '@/apis/catalogue';
import type { Order } from '@/apis/orders';
import type { Shop } from '@/apis/shops';
import type { Schemas } from '@/apis/types';

import { callApi, createCustomer } from '../support/api';
import { closeSheet, findControl, pressButton, scrollBy, waitForText } from './controls';
import {
  BAKERY_NAME,
  loadSeededBakery,
  LONG_ITEM_NAME,
  LONG_SHOP_NAME,
  servePhoto,
} from './customer';
import { test } from './fixtures';
import { editResponses, failRequests, goOffline, holdRequests } from './network';
import {
  closeShop,
  enlargeCatalogue,
  enlargeShopList,
  removeCreatedShops,
  setItemPhotos,
} from './shoppingData';

const SHOPS_PATH = /^\/shops$/;
const SHOP_PATH = /^\/shops\/[^/]+$/;
const CATALOGUE_PATH = /\/catalogue$/;

async function openShop(page: Page, name: string): Promise<void> {
  await page.getByRole('searchbox').first().fill(name);
  await pressButton(page, `${name},`);
}

/** The server places the next order, and the app gets no answer. Resolves with that order. */
function dropPlacementResponse(page: Page): Promise<Order> {
  return new Promise((resolve) => {
    void page.route(
      (url) => url.pathname === '/orders' && url.search === '',
      async (route) => {
        const response = await route.fetch();
        await route.abort();
        resolve(await response.json());
      },
      { times: 1 },
    );
  });
}

test('shops', async ({ openApp, capture, t }) => {
  const { customer, placeOrder, postAction } = await loadSeededBakery();
  const page = await openApp({ account: customer, path: '/profile' });
  await editResponses(page, SHOPS_PATH, removeCreatedShops);
  await findControl(page, 'tab', t('common:tabs.shops')).click();
  await waitForText(page, t('cart:orderAgain'));
  await capture(page, 'shops');

  await findControl(page, 'tab', t('shops:map')).click();
  await page.getByRole('button', { name: BAKERY_NAME, exact: true }).click();
  await capture(page, 'shops-map');

  await findControl(page, 'tab', t('shops:list')).click();
  await findControl(page, 'checkbox', t('shops:filters.favourites')).click();
  await capture(page, 'shops-no-favourites');

  await pressButton(page, t('shops:showAll'));
  await page.getByRole('searchbox').fill('Quincaillerie');
  await capture(page, 'shops-no-match');

  await pressButton(page, t('shops:showAll'));
  const order = await placeOrder();
  await postAction(order, 'accept');
  await postAction(order, 'ready');
  await waitForText(page, t('orders:banner.ready'));
  await capture(page, 'shops-active-order');

  await postAction(order, 'terminate', { reason: 'collected_inside' });
  await expect(page.getByText(t('orders:banner.ready'))).toHaveCount(0);
  await goOffline(page);
  await waitForText(page, t('core:offline'));
  await capture(page, 'shops-offline');
});

test('shops before they load', async ({ openApp, capture, t }) => {
  const account = await createCustomer();
  const page = await openApp({ account, path: '/orders', permissions: ['notifications'] });
  await holdRequests(page, SHOPS_PATH);
  await findControl(page, 'tab', t('common:tabs.shops')).click();
  await capture(page, 'shops-loading');

  await failRequests(page, SHOPS_PATH);
  await page.reload();
  await waitForText(page, t('core:retry'));
  await capture(page, 'shops-error');

  await editResponses(page, SHOPS_PATH, () => ({ items: [] }));
  await pressButton(page, t('core:retry'));
  await waitForText(page, t('shops:noShops.title'));
  await capture(page, 'shops-empty');

  await editResponses(page, SHOPS_PATH, enlargeShopList);
  await pressButton(page, t('shops:noShops.action'));
  await waitForText(page, t('shops:location.denied'));
  await capture(page, 'shops-thousand-rows-location-denied');

  await editResponses<Shop>(page, SHOP_PATH, (shop) => ({ ...shop, name: LONG_SHOP_NAME }));
  await holdRequests(page, CATALOGUE_PATH);
  await openShop(page, LONG_SHOP_NAME);
  await capture(page, 'shop-detail-loading');

  await failRequests(page, CATALOGUE_PATH);
  await page.reload();
  await waitForText(page, t('core:retry'));
  await capture(page, 'shop-detail-error');

  await editResponses(page, CATALOGUE_PATH, enlargeCatalogue);
  await pressButton(page, t('core:retry'));
  await pressButton(page, t('shops:item.add', { name: LONG_ITEM_NAME }));
  await capture(page, 'shop-detail-thousand-rows');

  await pressButton(page, t('cart:viewCart', { count: 1 }));
  await waitForText(page, t('cart:vehicle.add'));
  await capture(page, 'cart-longest-names');
});

test('shop detail', async ({ openApp, capture, t }) => {
  const { customer } = await loadSeededBakery();
  const page = await openApp({ account: customer });
  await openShop(page, BAKERY_NAME);
  await pressButton(page, t('shops:item.add', { name: 'Baguette tradition' }));
  await pressButton(page, t('core:increase', { name: 'Baguette tradition' }));
  await pressButton(page, t('shops:item.add', { name: 'Pain de campagne' }));
  await capture(page, 'shop-detail');

  await findControl(page, 'radio', 'Déjeuner').click();
  await expect(page.getByRole('heading', { name: BAKERY_NAME })).toHaveCount(2);
  await capture(page, 'shop-detail-scrolled');

  await pressButton(page, 'Quiche lorraine,');
  await capture(page, 'item-sheet');

  await closeSheet(page);
  await pressButton(page, t('shops:searchItems'));
  await findControl(page, 'searchbox', t('shops:searchItems')).fill('chocolat');
  await capture(page, 'shop-detail-search');

  await findControl(page, 'searchbox', t('shops:searchItems')).fill('Bretzel');
  await capture(page, 'shop-detail-no-match');

  await pressButton(page, t('shops:noItemMatch.action'));
  await pressButton(page, t('core:back'));
  await editResponses(page, SHOP_PATH, closeShop);
  await openShop(page, 'Fromagerie des Lilas');
  await waitForText(page, t('shops:closed.outside_hours'));
  await capture(page, 'shop-detail-closed');

  await page.getByText(t('shops:seeHours')).click();
  await capture(page, 'shop-hours-sheet');

  await closeSheet(page);
  await pressButton(page, t('shops:item.add', { name: 'Comté 18 mois' }));
  await waitForText(page, t('cart:replace.title'));
  await capture(page, 'replace-cart-sheet');

  await pressButton(page, t('cart:replace.confirm'));
  await pressButton(page, t('cart:viewCart', { count: 1 }));
  await capture(page, 'cart-closed-shop');

  await pressButton(page, t('core:back'));
  await pressButton(page, t('core:back'));
  await page.unrouteAll({ behavior: 'wait' });
  await openShop(page, 'La Cave de Saint-Ambroise');
  await pressButton(page, 'Morgon 2024,');
  await capture(page, 'item-sheet-adults-only');

  await closeSheet(page);
  const goOnline = await goOffline(page);
  await waitForText(page, t('core:offline'));
  await capture(page, 'shop-detail-offline');

  await goOnline();
  await pressButton(page, t('core:back'));
  await editResponses<Catalogue>(page, CATALOGUE_PATH, (catalogue) => ({
    ...catalogue,
    categories: [],
  }));
  await openShop(page, 'Fleurs de Faidherbe');
  await waitForText(page, t('shops:noItems.title'));
  await capture(page, 'shop-detail-empty');
});

test('cart', async ({ openApp, capture, t }) => {
  const { customer, merchant, shopId, getItem } = await loadSeededBakery();
  const page = await openApp({ account: customer, path: `/shop/${shopId}` });
  await pressButton(page, t('shops:item.add', { name: 'Baguette tradition' }));
  await pressButton(page, t('core:increase', { name: 'Baguette tradition' }));
  await pressButton(page, t('shops:item.add', { name: 'Pain de campagne' }));
  await pressButton(page, t('cart:viewCart', { count: 3 }));
  await page.getByText(t('cart:note.add')).first().click();
  await page.getByLabel(t('cart:note.label')).fill('Bien cuites');
  await capture(page, 'cart-note-sheet');

  await pressButton(page, t('cart:note.save'));
  await findControl(page, 'radio', t('cart:payment.cardInApp')).click();
  await scrollBy(page, -2000);
  await capture(page, 'cart');

  await pressButton(page, t('cart:placeOrder'));
  await waitForText(page, '0002');
  await capture(page, 'cart-test-cards');

  await page.getByText('0002').click();
  await waitForText(page, t('cart:notPlaced'));
  await capture(page, 'cart-declined');

  await findControl(page, 'radio', t('cart:payment.payAtCar')).click();
  await findControl(page, 'radio', t('cart:payment.cash')).click();
  await findControl(page, 'radio', t('cart:payment.banknote', { euros: 20 })).click();
  await scrollBy(page, 2000);
  await capture(page, 'cart-pay-at-car');

  await pressButton(page, t('cart:pickup.asSoonAsPossible'));
  await capture(page, 'cart-pickup-time-sheet');

  await closeSheet(page);
  await pressButton(page, t('cart:vehicle.changeLabel', { plate: 'AB-123-CD' }));
  await capture(page, 'cart-vehicle-sheet');

  await closeSheet(page);
  const { id, priceCents } = getItem('Baguette tradition');
  await callApi(`PATCH /items/${id}`, { account: merchant, body: { priceCents: priceCents + 10 } });
  await pressButton(page, t('cart:placeOrder'));
  await waitForText(page, t('cart:changes.review'));
  await callApi(`PATCH /items/${id}`, { account: merchant, body: { priceCents } });
  await capture(page, 'cart-changed-sheet');

  await pressButton(page, t('cart:changes.review'));
  const goOnline = await goOffline(page);
  await pressButton(page, t('cart:placeOrder'));
  await scrollBy(page, -2000);
  await capture(page, 'cart-offline');

  await goOnline();
  await pressButton(page, t('cart:clear.action'));
  await capture(page, 'cart-clear-sheet');

  await pressButton(page, t('cart:clear.confirm'));
  await waitForText(page, t('cart:empty.title'));
  await capture(page, 'cart-empty');
});

test('shop with photos', async ({ openApp, capture, t }) => {
  const customer = await createCustomer();
  const { postAction } = await loadSeededBakery(customer);
  const page = await openApp({ account: customer, path: '/orders' });
  const coverPhotoUrl = await servePhoto(page, 'shopFront');
  const itemPhotoUrl = await servePhoto(page, 'loaf');
  await editResponses<Schemas['ShopListResponse']>(page, SHOPS_PATH, ({ items }) => ({
    items: items.map((shop) => (shop.name === BAKERY_NAME ? { ...shop, coverPhotoUrl } : shop)),
  }));
  await editResponses<Shop>(page, SHOP_PATH, (shop) => ({ ...shop, coverPhotoUrl }));
  await editResponses<Catalogue>(page, CATALOGUE_PATH, (catalogue) =>
    setItemPhotos(catalogue, itemPhotoUrl),
  );
  await findControl(page, 'tab', t('common:tabs.shops')).click();
  await pressButton(page, `${BAKERY_NAME},`);
  await waitForText(page, 'Pain de campagne');
  await capture(page, 'shop-detail-photos');

  await pressButton(page, 'Ficelle au sésame,');
  await capture(page, 'item-sheet-sold-out');

  await closeSheet(page);
  await pressButton(page, 'Pain de campagne,');
  await capture(page, 'item-sheet-photo');

  await pressButton(page, `${t('shops:item.addToCart')},`);
  await pressButton(page, t('core:back'));
  await waitForText(page, t('cart:viewCart', { count: 1 }));
  await capture(page, 'shops-photo-unfinished-cart');

  await pressButton(page, t('cart:viewCart', { count: 1 }));
  const placedOrder = dropPlacementResponse(page);
  await pressButton(page, t('cart:placeOrder'));
  const earlierOrder = await placedOrder;
  await waitForText(page, t('errors:codes.no_connection'));
  await expect(page.getByRole('alert')).toBeHidden();
  await pressButton(page, t('core:increase', { name: 'Pain de campagne' }));
  await pressButton(page, t('cart:placeOrder'));
  await waitForText(page, t('tracking:earlierOrder.title'));
  await capture(page, 'tracking-earlier-order-sheet');

  await pressButton(page, t('tracking:earlierOrder.viewCart'));
  await waitForText(page, t('cart:vehicle.add'));
  await capture(page, 'cart-photo');

  await postAction(earlierOrder, 'cancel', undefined, customer);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.goto('/shop/unknown');
  await waitForText(page, t('shops:notFound.title'));
  await capture(page, 'shop-not-found');
});
