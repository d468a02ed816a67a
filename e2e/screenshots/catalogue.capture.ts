import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { clickButton, fillFields } from '../support/accountForms';
import { signInSeededAccount } from '../support/api';
import { closeSheet, findControl, pressButton, scrollBy, waitForText } from './controls';
import { test } from './fixtures';
import { choosePhoto, createEmptyShop, suspendShop } from './merchant';
import { failRequests, goOffline, holdRequests } from './network';

const CATALOGUE_PATH = /\/catalogue$/;
const LONGEST_ITEM_NAME =
  'Coffret dégustation de confitures artisanales aux fruits du verger, douze pots';

/** Has new, changed, unchanged and rejected rows for the seeded bakery. */
const PRICE_UPDATE_CSV = `Réf;Désignation;Rayon;Prix HT;Prix TTC
;Baguette tradition;Pains;1,33;1,40
;Pain complet;Pains;3,22;3,40
;Chouquettes;Viennoiseries;2,84;3,00
;Croissant;Viennoiseries;1,23;1,30
G1;Galette des rois;Gâteaux;23,22;24,50
G2;Brioche des rois;Gâteaux;15,17;16,00
G3;Tarte aux poires;Gâteaux;17,06;18,00
;Pièce montée;Gâteaux;;sur devis
;;Gâteaux;2,84;3,00
;Bûche;Gâteaux;1;1,234`;

function buildLargeCsv(itemCount: number): string {
  const products = ['Confiture', 'Miel', 'Huile d’olive', 'Café', 'Chocolat'];
  const rows = Array.from({ length: itemCount - 1 }, (_, index) => {
    const product = products[index % products.length];
    return `${product} n° ${index + 1};${product};${4 + (index % 9)},90`;
  });
  return ['Nom;Rayon;Prix TTC', `${LONGEST_ITEM_NAME};Coffrets;1249,90`, ...rows].join('\n');
}

async function uploadCsv(page: Page, buttonName: string, text: string): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  const file = { name: 'export-caisse.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
  await (await chooser).setFiles(file);
}

test('catalogue', async ({ openApp, capture, t }) => {
  const page = await openApp({
    account: await signInSeededAccount('merchant'),
    path: '/catalogue',
  });
  await waitForText(page, 'Pain aux noix');
  await capture(page, 'catalogue');

  await clickButton(page, t('catalogue:actions.open', { name: 'Pain aux noix' }));
  await capture(page, 'catalogue-item-actions');
  await closeSheet(page);

  await pressButton(page, 'Pain de campagne,');
  await capture(page, 'item');
  await scrollBy(page, 600);
  await capture(page, 'item-middle');
  await clickButton(page, t('catalogue:actions.delete'));
  await capture(page, 'item-deletion');
  await closeSheet(page);
  await scrollBy(page, 2000);
  await capture(page, 'item-end');
  await clickButton(page, t('catalogue:form.addPhoto'));
  await choosePhoto(page, t('core:choosePhoto'));
  await capture(page, 'item-photo');
  await clickButton(page, t('core:back'));
  await clickButton(page, t('core:discard.confirm'));

  await page.getByText(t('catalogue:filters.unavailable', { count: 1 })).click();
  await capture(page, 'catalogue-unavailable');

  await page.getByRole('searchbox').fill('Kouign-amann');
  await capture(page, 'catalogue-no-match');
  await clickButton(page, t('catalogue:noMatch.showAll'));

  const restoreConnection = await goOffline(page);
  await waitForText(page, t('core:offline'));
  await capture(page, 'catalogue-offline');
  await restoreConnection();

  await clickButton(page, t('catalogue:tools.title'));
  await capture(page, 'catalogue-tools');

  await pressButton(page, t('catalogue:categories.title'));
  await capture(page, 'categories');
  await clickButton(page, t('catalogue:reorder.open'));
  await clickButton(page, t('catalogue:reorder.moveUp', { name: 'Viennoiseries' }));
  await capture(page, 'category-order');
  await clickButton(page, t('core:back'));
  await clickButton(page, t('core:discard.confirm'));

  await clickButton(page, t('catalogue:categories.new'));
  await capture(page, 'category-name');
  await closeSheet(page);

  await pressButton(page, 'Viennoiseries');
  await capture(page, 'category-actions');
  await clickButton(page, t('catalogue:delete'));
  await waitForText(page, t('catalogue:deleteCategory.move', { count: 2 }));
  await capture(page, 'category-deletion');
  await closeSheet(page);

  await pressButton(page, 'Viennoiseries');
  await clickButton(page, t('catalogue:reorder.items'));
  await capture(page, 'item-order');
  await clickButton(page, t('core:back'));
  await clickButton(page, t('core:back'));

  await clickButton(page, t('catalogue:tools.title'));
  await pressButton(page, t('catalogue:tools.import'));
  await capture(page, 'import-file');

  const chooseFile = t('catalogueImport:file.choose');
  await uploadCsv(page, chooseFile, 'Nom;Prix\n"Pain;1\n');
  await waitForText(page, t('catalogueImport:file.failed'));
  await capture(page, 'import-file-error');

  await uploadCsv(page, chooseFile, 'Désignation;Prix HT\nBaguette;1,33\n');
  await waitForText(page, t('catalogueImport:mapping.taxTitle'));
  await capture(page, 'import-without-tax');
  await clickButton(page, t('core:back'));

  await uploadCsv(page, chooseFile, PRICE_UPDATE_CSV);
  await waitForText(page, t('catalogueImport:mapping.title'));
  await capture(page, 'import-mapping');
  await pressButton(page, t('catalogue:fields.price'));
  await capture(page, 'import-column');
  await closeSheet(page);

  await clickButton(page, t('catalogueImport:mapping.continue'));
  await findControl(page, 'tab', t('catalogueImport:outcomes.changed')).click();
  await capture(page, 'import-preview');
  await findControl(page, 'tab', t('catalogueImport:outcomes.rejected')).click();
  await capture(page, 'import-rejected');
});

test('new catalogue', async ({ openApp, capture, t }) => {
  const merchant = await createEmptyShop();
  await suspendShop(merchant);
  const page = await openApp({ account: merchant, path: 'about:blank' });
  const releaseCatalogue = await holdRequests(page, CATALOGUE_PATH);
  await page.goto('/catalogue');
  await waitForText(page, t('catalogue:title'));
  await capture(page, 'catalogue-loading');

  const restoreCatalogue = await failRequests(page, CATALOGUE_PATH);
  await page.reload();
  await waitForText(page, t('core:loadFailed'));
  await capture(page, 'catalogue-error');

  await releaseCatalogue();
  await restoreCatalogue();
  await clickButton(page, t('core:retry'));
  await waitForText(page, t('catalogue:empty.title'));
  await capture(page, 'catalogue-empty');

  await clickButton(page, t('catalogue:tools.title'));
  await pressButton(page, t('catalogue:categories.title'));
  await waitForText(page, t('catalogue:categories.emptyTitle'));
  await capture(page, 'categories-empty');
  await clickButton(page, t('core:back'));

  await clickButton(page, t('catalogue:empty.action'));
  await fillFields(page, { [t('catalogue:fields.price')]: '3,805' });
  await clickButton(page, t('catalogue:form.create'));
  await capture(page, 'item-errors');
  await clickButton(page, t('core:back'));
  await clickButton(page, t('core:discard.confirm'));

  await pressButton(page, t('catalogue:tools.import'));
  await uploadCsv(page, t('catalogueImport:file.choose'), buildLargeCsv(2300));
  await clickButton(page, t('catalogueImport:mapping.continue'));
  await waitForText(page, LONGEST_ITEM_NAME);
  await capture(page, 'import-preview-largest');

  await clickButton(page, t('catalogueImport:preview.apply', { count: 2300 }));
  await waitForText(page, t('catalogueImport:result.title'));
  await capture(page, 'import-result');

  await clickButton(page, t('catalogue:backToCatalogue'));
  await waitForText(page, LONGEST_ITEM_NAME);
  await capture(page, 'catalogue-largest');

  await page.goto(`/item/${randomUUID()}`);
  await waitForText(page, t('catalogue:missing.title'));
  await capture(page, 'item-missing');
});
