import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Item } from '@/apis/catalogue';
import { ShopScreen } from '@/components/shops/ShopScreen';
import { replaceCart, useCartStore } from '@/store/cart';
import { buildLine } from '@test/factories/cart';
import { buildCatalogue, buildItem } from '@test/factories/catalogue';
import { buildShop } from '@test/factories/shop';
import { layOutLists } from '@test/support/layOutLists';
import { buildErrorResponse, mockApi, NO_CONNECTION } from '@test/support/mockApi';
import { renderApp } from '@test/support/render';

function openShop() {
  return renderApp(<ShopScreen />, { role: 'customer', params: { id: 'shop-1' } });
}

async function renderShop({ shop = buildShop(), items = [buildItem()] as Item[] } = {}) {
  mockApi('GET /shops/shop-1', shop);
  mockApi('GET /shops/shop-1/catalogue', buildCatalogue(items));
  mockApi('GET /me/favourite-shops', { shopIds: [] });
  const view = await openShop();
  await screen.findByRole('button', { name: 'Search this shop' });
  await layOutLists();
  await screen.findByText(items[0]!.name);
  return view;
}

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('shows the price per kilogram of a weighed item', async () => {
  await renderShop({ items: [buildItem({ netQuantity: 500, netQuantityUnit: 'g' })] });

  expect(screen.getByText('500 g · €9.00/kg')).toBeOnTheScreen();
});

test('shows when the prices were last updated', async () => {
  await renderShop({ shop: buildShop({ pricesUpdatedAt: '2027-01-08T09:00:00Z' }) });

  expect(screen.getByText('Prices updated on 8 Jan')).toBeOnTheScreen();
});

test('shows both intervals of a day in the opening hours', async () => {
  const hours = [
    { day: 2, open: '15:30', close: '19:30' },
    { day: 2, open: '07:00', close: '13:00' },
  ];
  await renderShop({ shop: buildShop({ hours }) });

  pressButton(/See hours/);

  expect(await screen.findByText('07:00 – 13:00 15:30 – 19:30')).toBeOnTheScreen();
});

test('shows the items of a closed shop and says that it takes no orders', async () => {
  await renderShop({ shop: buildShop({ isOpen: false, closedReason: 'not_accepting' }) });

  expect(screen.getByText('This shop is not taking orders')).toBeOnTheScreen();
  expect(screen.getByText('Pain de campagne')).toBeOnTheScreen();
});

test('says that a suspended shop is no longer available', async () => {
  mockApi('GET /shops/shop-1', buildErrorResponse(404, 'not_found'));

  await openShop();

  expect(await screen.findByText('This shop is no longer available')).toBeOnTheScreen();
});

test('shows the cached catalogue, marked offline, after a restart with no connection', async () => {
  const firstRun = await renderShop();
  firstRun.unmount();
  mockApi('GET /shops/shop-1', NO_CONNECTION);
  mockApi('GET /shops/shop-1/catalogue', NO_CONNECTION);

  await openShop();

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  await layOutLists();
  expect(await screen.findByText('Pain de campagne')).toBeOnTheScreen();
});

test('shows an upcoming closure with the opening hours', async () => {
  await renderShop({
    shop: buildShop({ closures: [{ startDate: '2099-08-01', endDate: '2099-08-15' }] }),
  });

  pressButton(/See hours/);

  expect(await screen.findByText(/1 Aug.*15 Aug/)).toBeOnTheScreen();
});

test('reprices the cart and says so when the catalogue has a new price', async () => {
  await renderShop();
  pressButton('Add Pain de campagne');
  mockApi('GET /shops/shop-1/catalogue', buildCatalogue([buildItem({ priceCents: 500 })]));

  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });

  expect(await screen.findByText('Pain de campagne: now €5.00 instead of €4.50')).toBeOnTheScreen();
});

test('finds an item by a name typed without accents', async () => {
  await renderShop({ items: [buildItem(), buildItem({ id: 'item-2', name: 'Éclair au café' })] });
  pressButton('Search this shop');

  fireEvent.changeText(screen.getByLabelText('Search this shop'), 'eclair');
  await layOutLists();

  expect(await screen.findByText('Éclair au café')).toBeOnTheScreen();
  expect(screen.queryByText('Pain de campagne')).toBeNull();
});

test('marks the shop as a favourite once the server has saved it', async () => {
  await renderShop();
  mockApi('PUT /me/favourite-shops/shop-1');
  mockApi('GET /me/favourite-shops', { shopIds: ['shop-1'] });

  pressButton('Add to favourites');

  expect(await screen.findByRole('button', { name: 'Remove from favourites' })).toBeOnTheScreen();
});

describe('adding to the cart', () => {
  test('shows the count and the total in the cart bar', async () => {
    await renderShop();

    pressButton('Add Pain de campagne');
    pressButton('Increase Pain de campagne');

    expect(screen.getByRole('button', { name: 'View cart · 2 items, €9.00' })).toBeOnTheScreen();
  });

  test('is not offered for a sold-out item', async () => {
    await renderShop({ items: [buildItem({ available: false })] });

    expect(screen.getByText('Sold out')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add Pain de campagne' })).toBeNull();
  });

  test('stops at a quantity of 20', async () => {
    await renderShop();

    act(() => replaceCart(buildShop(), { lines: [buildLine({ qty: 20 })], changes: [] }));

    expect(screen.getByRole('button', { name: 'Increase Pain de campagne' })).toBeDisabled();
  });

  test('refuses a 31st line with a message', async () => {
    await renderShop();
    const lines = Array.from({ length: 30 }, (_, index) => buildLine({ itemId: `other-${index}` }));
    act(() => replaceCart(buildShop(), { lines, changes: [] }));

    pressButton('Add Pain de campagne');

    expect(await screen.findByText('Your cart is full')).toBeOnTheScreen();
    expect(useCartStore.getState().lines).toEqual(lines);
  });

  test.each([
    ['Clear cart and continue', 'item-1'],
    ['Keep my cart', 'item-9'],
  ])('with a cart from another shop, "%s" leaves only %s', async (answer, expectedItemId) => {
    await renderShop();
    act(() =>
      replaceCart(buildShop({ id: 'shop-2' }), {
        lines: [buildLine({ itemId: 'item-9' })],
        changes: [],
      }),
    );
    pressButton('Add Pain de campagne');

    fireEvent.press(await screen.findByRole('button', { name: answer }));

    expect(useCartStore.getState().lines.map((line) => line.itemId)).toEqual([expectedItemId]);
  });
});

describe('the item sheet', () => {
  async function openItemSheet(item: Item) {
    await renderShop({ items: [item] });
    pressButton('Pain de campagne, €4.50');
    await screen.findByText('Allergens');
  }

  test('adds the item with a quantity and a note', async () => {
    await openItemSheet(buildItem());

    pressButton('Increase quantity');
    fireEvent.changeText(screen.getByLabelText('Note for the shop'), ' Sliced ');
    pressButton('Add to cart, €9.00');

    expect(useCartStore.getState().lines).toEqual([buildLine({ qty: 2, note: 'Sliced' })]);
  });

  test('keeps a typed note when it is closed and opened again', async () => {
    await openItemSheet(buildItem());
    fireEvent.changeText(screen.getByLabelText('Note for the shop'), 'Sliced');
    pressButton('Close');
    await waitFor(() => expect(screen.queryByText('Allergens')).not.toBeOnTheScreen());

    pressButton('Pain de campagne, €4.50');

    expect(await screen.findByLabelText('Note for the shop')).toHaveDisplayValue('Sliced');
  });

  test.each<[Item['allergens'], string]>([
    [['gluten'], 'Gluten'],
    [[], 'None of the 14 regulated allergens.'],
    [null, 'Not provided. Ask the shop if you have an allergy.'],
  ])('describes allergens=%j as "%s"', async (allergens, expectedText) => {
    await openItemSheet(buildItem({ allergens }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('warns about an item for adults', async () => {
    await openItemSheet(buildItem({ ageRestricted: true }));

    expect(screen.getByText('For adults only (18+)')).toBeOnTheScreen();
  });
});

describe('with 2,300 items', () => {
  const items = Array.from({ length: 2300 }, (_, index) =>
    buildItem({ id: `item-${index}`, name: `Product ${index}` }),
  );

  test('mounts only the rows near the screen', async () => {
    await renderShop({ items });

    expect(screen.getAllByText(/^Product \d+$/).length).toBeLessThan(25);
  });

  test('adding an item renders only its row and the cart bar', async () => {
    await renderShop({ items });
    // A text gets a new props object whenever the component around it renders.
    const previousProps = new Set(screen.getAllByText(/./).map((text) => text.props));

    pressButton('Add Product 2');

    const renderedTexts = screen.getAllByText(/./).filter((text) => !previousProps.has(text.props));
    expect(renderedTexts.map((text) => String(text.props.children))).toEqual([
      'Product 2',
      '€4.50',
      '1',
      'View cart · 1 item',
      '€4.50',
    ]);
  });
});
