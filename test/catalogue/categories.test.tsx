import { screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { CategoriesScreen } from '@/components/catalogue/categories/CategoriesScreen';
import {
  CategoryOrderScreen,
  ItemOrderScreen,
} from '@/components/catalogue/categories/ReorderScreens';
import { buildCatalogue } from '@test/factories/catalogue';
import { pressControl } from '@test/support/controls';
import { fillFields, pressButton } from '@test/support/forms';
import { layOutLists } from '@test/support/layOutLists';
import { mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/render';

import { CATALOGUE, mockCatalogue } from './support';

async function renderScreen(element: ReactElement, catalogue = CATALOGUE) {
  mockCatalogue(catalogue);
  await renderApp(element, { role: 'merchant', params: { categoryId: 'category-1' } });
  await waitFor(() => expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen());
  await layOutLists();
}

async function openDeletionSheet(catalogue = CATALOGUE) {
  await renderScreen(<CategoriesScreen />, catalogue);
  await pressButton('Pains');
  await pressButton('Delete');
  return mockApi('DELETE /categories/category-1');
}

async function confirmDeletion() {
  await pressButton('Delete the category');
  await screen.findAllByText('Category deleted');
}

test('renames a category', async () => {
  await renderScreen(<CategoriesScreen />);
  const request = mockApi('PATCH /categories/category-1', { id: 'category-1' });
  await pressButton('Pains');
  await pressButton('Rename');
  await screen.findByLabelText('Category name');
  fillFields({ 'Category name': ' Au levain ' });

  await pressButton('Save');

  await waitFor(() => expect(request.mock.lastCall?.[0].body).toEqual({ name: 'Au levain' }));
});

test('refuses the name of another category', async () => {
  await renderScreen(<CategoriesScreen />);
  await pressButton('New category');
  await screen.findByLabelText('Category name');
  fillFields({ 'Category name': 'pains' });

  await pressButton('Create the category');

  expect(await screen.findByText(/already have a category/)).toBeOnTheScreen();
});

test('moves the items of a deleted category by default', async () => {
  const request = await openDeletionSheet();

  await confirmDeletion();

  expect(request.mock.lastCall?.[0].params).toEqual({ moveItemsTo: 'category-2' });
});

test('deletes the items with their category when asked to', async () => {
  const request = await openDeletionSheet();
  await pressControl('Delete them too', 'radio');

  await confirmDeletion();

  expect(request.mock.lastCall?.[0].params).toEqual({ deleteItems: true });
});

test('needs a choice before deleting the only category with its items', async () => {
  await openDeletionSheet(buildCatalogue());

  expect(await screen.findByRole('button', { name: 'Delete the category' })).toBeDisabled();
});

test('saves a new order of categories', async () => {
  await renderScreen(<CategoryOrderScreen />);
  const request = mockApi('PUT /shops/shop-1/category-order');
  await pressButton('Move to the top: Gâteaux');

  await pressButton('Save');

  await screen.findAllByText('New order saved');
  expect(request.mock.lastCall?.[0].body).toEqual({ categoryIds: ['category-2', 'category-1'] });
});

test('saves a new order of items', async () => {
  await renderScreen(<ItemOrderScreen />);
  const request = mockApi('PUT /categories/category-1/item-order');
  await pressButton('Move down: Pain de campagne');

  await pressButton('Save');

  await screen.findAllByText('New order saved');
  expect(request.mock.lastCall?.[0].body).toEqual({ itemIds: ['item-2', 'item-1'] });
});
