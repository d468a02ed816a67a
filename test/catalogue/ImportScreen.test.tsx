import { screen } from '@testing-library/react-native';

import type { ImportColumn, ImportReport } from '@/apis/catalogueFiles';
import { ImportScreen } from '@/components/catalogue/import/ImportScreen';
import { pressControl } from '@test/support/controls';
import { buildPickedFile, createFakeAdapters } from '@test/support/fakeAdapters';
import { pressButton } from '@test/support/forms';
import { layOutLists } from '@test/support/layOutLists';
import { buildErrorResponse, mockApi, NO_CONNECTION } from '@test/support/mockApi';
import { renderApp } from '@test/support/render';

const IMPORT_ROUTE = 'POST /shops/shop-1/catalogue/import';

function buildColumn(index: number, title: string, field: ImportColumn['field']): ImportColumn {
  return { index, title, field, samples: [], excludesTax: title === 'Prix HT' };
}

function buildColumns(...columns: ImportColumn[]) {
  return { sheetName: null, rowCount: 3, columns: [buildColumn(0, 'Nom', 'name'), ...columns] };
}

const COLUMNS = buildColumns(buildColumn(1, 'Prix', 'price'), buildColumn(2, 'Sur place', null));

const REPORT: ImportReport = {
  applied: false,
  new: [{ rowNumber: 2, name: 'Miche', priceCents: 400, categoryName: 'Pains' }],
  changed: [
    {
      rowNumber: 3,
      name: 'Baguette',
      priceCents: 140,
      previousPriceCents: 130,
      categoryName: 'Pains',
      changedFields: ['price'],
    },
  ],
  unchanged: [],
  rejected: [
    {
      rowNumber: 4,
      name: 'Flan',
      cause: 'invalid_value',
      field: 'price',
      value: 'variable',
      duplicateRowNumber: null,
    },
  ],
};

async function chooseFile(columnsResponse: object = COLUMNS) {
  const adapters = createFakeAdapters();
  adapters.filePicker.pickDocument.mockResolvedValue(buildPickedFile('caisse.csv'));
  mockApi('POST /shops/shop-1/catalogue/import/columns', columnsResponse);
  await renderApp(<ImportScreen />, { role: 'merchant', adapters });
  await pressButton('Choose a file');
}

async function openPreview() {
  const request = mockApi(IMPORT_ROUTE, REPORT);
  await pressButton('Preview the changes');
  await screen.findByRole('tab', { name: 'New, 1' });
  await layOutLists();
  return request;
}

async function openOutcome(name: string) {
  await pressControl(name, 'tab');
  await layOutLists();
}

test('explains why a file is refused', async () => {
  await chooseFile(buildErrorResponse(422, 'too_many_rows'));

  expect(await screen.findByText('This file has more than 20,000 rows.')).toBeOnTheScreen();
});

test('does not go on with prices that exclude tax', async () => {
  await chooseFile(buildColumns(buildColumn(1, 'Prix HT', null)));

  expect(await screen.findByText('These prices exclude tax')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Preview the changes' })).toBeDisabled();
});

test('previews with the corrected mapping', async () => {
  await chooseFile();
  await pressButton('Price, Prix');
  await pressControl('Sur place', 'radio');

  const request = await openPreview();

  expect(request.mock.lastCall?.[0].params).toEqual({
    mapping: '{"name":0,"price":2}',
    dryRun: true,
  });
});

test('shows the previous price of a changed item', async () => {
  await chooseFile();
  await openPreview();

  await openOutcome('Changed, 1');

  expect(screen.getByText('was €1.30')).toBeOnTheScreen();
});

test('shows the number and the cause of a rejected row', async () => {
  await chooseFile();
  await openPreview();

  await openOutcome('Rejected, 1');

  expect(screen.getByText('Row 4 · Price: “variable” is not understood')).toBeOnTheScreen();
});

test('applies the import once it is confirmed', async () => {
  await chooseFile();
  const request = await openPreview();

  await pressButton('Import 2 items');

  await screen.findByText('Your catalogue is up to date');
  expect(request.mock.lastCall?.[0].params).toMatchObject({ dryRun: false });
});

test('stays on the preview when the import has no connection', async () => {
  await chooseFile();
  await openPreview();
  mockApi(IMPORT_ROUTE, NO_CONNECTION);

  await pressButton('Import 2 items');

  await screen.findAllByText('No connection');
  expect(await screen.findByRole('button', { name: 'Import 2 items' })).toBeOnTheScreen();
});
