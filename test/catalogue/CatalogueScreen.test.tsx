import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { CatalogueScreen } from '@/components/catalogue/CatalogueScreen';
import { buildCatalogue, buildItem } from '@test/factories/catalogue';
import { pressControl } from '@test/support/controls';
import { createFakeAdapters } from '@test/support/fakeAdapters';
import { fillFields, pressButton } from '@test/support/forms';
import { layOutLists } from '@test/support/layOutLists';
import { buildErrorResponse, mockApi, NO_CONNECTION } from '@test/support/mockApi';
import { getCurrentLocation, renderApp } from '@test/support/render';

import { CATALOGUE, LOAF, mockCatalogue } from './support';

const LOAF_SWITCH = 'Available: Pain de campagne';

async function renderCatalogue(catalogue = CATALOGUE) {
  const adapters = createFakeAdapters();
  mockCatalogue(catalogue);
  await renderApp(<CatalogueScreen />, { role: 'merchant', adapters });
  await screen.findByLabelText('Search items');
  await layOutLists();
  return adapters;
}

function listItemNames() {
  return screen
    .queryAllByRole('switch')
    .map(({ props }) => props.accessibilityLabel.split(': ')[1]);
}

test('offers the first item when the catalogue is empty', async () => {
  mockCatalogue({ categories: [] });
  await renderApp(<CatalogueScreen />, { role: 'merchant' });

  await pressButton('Add my first item');

  expect(getCurrentLocation().pathname).toBe('/item/new');
});

test('loads the catalogue on retry after a failure', async () => {
  mockCatalogue(buildErrorResponse(404, 'not_found'));
  await renderApp(<CatalogueScreen />, { role: 'merchant' });
  await screen.findByText('This did not load');
  mockCatalogue();

  await pressButton('Retry');

  expect(await screen.findByLabelText('Search items')).toBeOnTheScreen();
});

test.each(['eclair', '325039'])('finds "Éclair" by searching for %p', async (query) => {
  await renderCatalogue();

  fillFields({ 'Search items': query });
  await layOutLists();

  expect(listItemNames()).toEqual(['Éclair']);
});

test.each(['Gâteaux', 'Unavailable (1)'])('shows only the items of the %p filter', async (name) => {
  await renderCatalogue();

  await pressControl(name, 'radio');
  await layOutLists();

  expect(listItemNames()).toEqual(['Éclair']);
});

test('starts a new item in the category that is shown', async () => {
  await renderCatalogue();
  await pressControl('Gâteaux', 'radio');
  await layOutLists();

  await pressButton('Add an item');

  expect(getCurrentLocation().params).toMatchObject({ categoryId: 'category-2' });
});

test('mounts only the visible rows of 2,300 items', async () => {
  const items = Array.from({ length: 2300 }, (_, index) => buildItem({ id: `item-${index}` }));

  await renderCatalogue(buildCatalogue(items));

  expect(screen.getAllByRole('switch').length).toBeLessThan(30);
});

test('switches an item off in one tap', async () => {
  await renderCatalogue();
  const unavailableLoaf = { ...LOAF, available: false };
  const request = mockApi('PATCH /items/item-1', unavailableLoaf);
  mockCatalogue(buildCatalogue([unavailableLoaf]));

  await pressControl(LOAF_SWITCH, 'switch');

  await waitFor(() => expect(screen.getByRole('switch', { name: LOAF_SWITCH })).not.toBeChecked());
  expect(request.mock.lastCall?.[0].body).toEqual({ available: false });
});

test('keeps the switch on when there is no connection', async () => {
  await renderCatalogue();
  mockApi('PATCH /items/item-1', NO_CONNECTION);

  await pressControl(LOAF_SWITCH, 'switch');

  await screen.findAllByText('No connection');
  expect(screen.getByRole('switch', { name: LOAF_SWITCH })).toBeChecked();
});

test('marks an item as sold out today', async () => {
  await renderCatalogue();
  const soldOutLoaf = { ...LOAF, available: false, soldOutUntil: '2027-01-12T23:00:00Z' };
  mockApi('POST /items/item-1/sold-out-today', soldOutLoaf);
  mockCatalogue(buildCatalogue([soldOutLoaf]));

  await pressButton('More actions: Pain de campagne');
  await pressButton('Sold out today');

  expect(await screen.findByLabelText('Pain de campagne, €4.50, Sold out today')).toBeOnTheScreen();
});

test('deletes an item once the deletion is confirmed', async () => {
  await renderCatalogue();
  const request = mockApi('DELETE /items/item-1');

  await pressButton('More actions: Pain de campagne');
  await pressButton('Delete the item');
  await pressButton('Delete');

  await screen.findAllByText('Item deleted');
  expect(request).toHaveBeenCalledTimes(1);
});

test('shares the exported spreadsheet', async () => {
  const { fileSharing } = await renderCatalogue();
  const content = Uint8Array.of(80, 75);
  mockApi('GET /shops/shop-1/catalogue/export', content.buffer);

  await pressButton('Manage the catalogue');
  await pressButton('Export to Excel');

  await waitFor(() =>
    expect(fileSharing.shareFile.mock.lastCall?.[0]).toMatchObject({
      name: 'catalogue.xlsx',
      content,
    }),
  );
});

test('keeps the items on screen and says so when offline', async () => {
  await renderCatalogue();

  await act(async () => onlineManager.setOnline(false));

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(listItemNames()).toHaveLength(3);
});
