import { screen, waitFor } from '@testing-library/react-native';

import { EditItemScreen, NewItemScreen } from '@/components/catalogue/item/ItemScreen';
import { pressControl } from '@test/support/controls';
import { buildPickedFile, createFakeAdapters } from '@test/support/fakeAdapters';
import { fillFields, pressButton } from '@test/support/forms';
import { buildErrorResponse, mockApi, NO_CONNECTION } from '@test/support/mockApi';
import { renderApp } from '@test/support/render';

import { CATALOGUE, LOAF, mockCatalogue } from './support';

async function renderFilledNewItem(catalogue = CATALOGUE) {
  const adapters = createFakeAdapters();
  adapters.filePicker.pickImage.mockResolvedValue(buildPickedFile('brioche.jpg'));
  mockCatalogue(catalogue);
  const request = mockApi('POST /shops/shop-1/items', LOAF);
  await renderApp(<NewItemScreen />, { role: 'merchant', adapters });
  await screen.findByLabelText('Name');
  fillFields({ Name: 'Brioche', Price: '3,8' });
  return request;
}

async function renderExistingItem(id: string) {
  mockCatalogue();
  await renderApp(<EditItemScreen />, { role: 'merchant', params: { id } });
}

async function saveNewItem() {
  await pressButton('Add to the catalogue');
  await screen.findAllByText('Item saved');
}

async function choosePhoto() {
  await pressButton('Add a photo');
  await pressButton('Take a photo');
  await waitFor(() => expect(screen.queryByText('Take a photo')).not.toBeOnTheScreen());
}

test('creates an item from a name and a typed price', async () => {
  const request = await renderFilledNewItem();

  await saveNewItem();

  expect(request.mock.lastCall?.[0].body).toEqual({
    name: 'Brioche',
    priceCents: 380,
    categoryId: 'category-1',
    description: '',
    netQuantity: null,
    netQuantityUnit: null,
    allergens: null,
    ageRestricted: false,
    reference: null,
    barcode: null,
  });
});

test.each([
  ['1,234', /Enter a price such as/],
  ['-2', /Enter a price such as/],
  ['0', /between €0.01 and €10,000.00/],
  ['', 'This field is required.'],
])('shows a field error for the price %p', async (price, message) => {
  const request = await renderFilledNewItem();
  fillFields({ Price: price });

  await pressButton('Add to the catalogue');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(request).not.toHaveBeenCalled();
});

test('shows the price per litre while the quantity is typed', async () => {
  await renderFilledNewItem();

  fillFields({ 'Net quantity': '50' });
  await pressControl('cl', 'radio');

  expect(screen.getByText(/€7.60\/L/)).toBeOnTheScreen();
});

test('sends an empty list when the item has no allergens', async () => {
  const request = await renderFilledNewItem();
  await pressControl('None', 'tab');

  await saveNewItem();

  expect(request.mock.lastCall?.[0].body).toMatchObject({ allergens: [] });
});

test('sends the selected allergens', async () => {
  const request = await renderFilledNewItem();
  await pressControl('Contains', 'tab');
  await pressControl('Milk', 'checkbox');
  await pressControl('Gluten', 'checkbox');

  await saveNewItem();

  expect(request.mock.lastCall?.[0].body).toMatchObject({ allergens: ['gluten', 'milk'] });
});

test('refuses "Contains" with no allergen selected', async () => {
  await renderFilledNewItem();
  await pressControl('Contains', 'tab');

  await pressButton('Add to the catalogue');

  expect(await screen.findByText(/Select at least one allergen/)).toBeOnTheScreen();
});

test('sends the 18+ flag', async () => {
  const request = await renderFilledNewItem();
  await pressControl('Adults only (18+)', 'switch');

  await saveNewItem();

  expect(request.mock.lastCall?.[0].body).toMatchObject({ ageRestricted: true });
});

test('puts the item in a category created from the form', async () => {
  const request = await renderFilledNewItem({ categories: [] });
  const category = { id: 'category-9', name: 'Brioches', sort: 0, items: [] };
  mockApi('POST /shops/shop-1/categories', category);
  mockCatalogue({ categories: [category] });
  await pressButton('New category');
  await screen.findByLabelText('Category name');
  fillFields({ 'Category name': 'Brioches' });
  await pressButton('Create the category');
  await screen.findByRole('radio', { name: 'Brioches', checked: true });

  await saveNewItem();

  expect(request.mock.lastCall?.[0].body).toMatchObject({ categoryId: 'category-9' });
});

test('keeps the typed values when there is no connection', async () => {
  await renderFilledNewItem();
  mockApi('POST /shops/shop-1/items', NO_CONNECTION);

  await pressButton('Add to the catalogue');

  await screen.findAllByText('No connection');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Brioche');
});

test('creates the item once when its photo needs a second attempt', async () => {
  const request = await renderFilledNewItem();
  await choosePhoto();
  mockApi('PUT /items/item-1/photo', NO_CONNECTION);
  await pressButton('Add to the catalogue');
  await screen.findAllByText('No connection');
  mockApi('PATCH /items/item-1', LOAF);
  mockApi('PUT /items/item-1/photo', LOAF);

  await saveNewItem();

  expect(request).toHaveBeenCalledTimes(1);
});

test('explains why a photo is refused', async () => {
  await renderFilledNewItem();
  await choosePhoto();
  const fields = [{ field: 'file', code: 'invalid_image' }];
  mockApi('PUT /items/item-1/photo', buildErrorResponse(422, 'validation_error', { fields }));

  await pressButton('Add to the catalogue');

  expect(await screen.findAllByText('Item saved without its new photo')).not.toHaveLength(0);
});

test('sends only the edited fields of an existing item', async () => {
  const request = mockApi('PATCH /items/item-1', LOAF);
  await renderExistingItem('item-1');
  await screen.findByLabelText('Price');
  fillFields({ Price: '5' });

  await pressButton('Save');

  await screen.findAllByText('Item saved');
  expect(request.mock.lastCall?.[0].body).toEqual({ priceCents: 500 });
});

test('says so when the item has been deleted', async () => {
  await renderExistingItem('item-9');

  expect(await screen.findByText('No longer in the catalogue')).toBeOnTheScreen();
});
