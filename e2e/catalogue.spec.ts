import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { createCustomer, createShop } from './support/api';
import { test } from './support/fixtures';

async function chooseFile(page: Page, buttonName: string, name: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

async function previewImport(page: Page, name: string, content: Buffer) {
  await page.getByRole('button', { name: 'Manage the catalogue' }).click();
  await page.getByRole('button', { name: 'Import from my till' }).click();
  await chooseFile(page, 'Choose a file', name, content);
  await page.getByRole('button', { name: 'Preview the changes' }).click();
}

test('an item added with a photo and a weight reaches the customer', async ({ openApp }) => {
  const shop = await createShop();
  const page = await openApp({ account: shop.merchant, path: '/catalogue' });
  const photo = sharp({ create: { width: 90, height: 90, channels: 3, background: 'tan' } });

  await page.getByRole('button', { name: 'Add an item' }).click();
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await chooseFile(page, 'Choose from my photos', 'brioche.jpg', await photo.jpeg().toBuffer());
  await page.getByLabel('Name', { exact: true }).fill('Brioche');
  await page.getByLabel('Price', { exact: true }).fill('3,8');
  await page.getByLabel('Net quantity').fill('200');
  await page.getByRole('button', { name: 'Add to the catalogue' }).click();
  await expect(page.getByRole('switch', { name: 'Available: Brioche' })).toBeChecked();

  const customerPage = await openApp({ account: await createCustomer(), path: `/shop/${shop.id}` });
  const row = customerPage.getByRole('button', { name: 'Brioche, €3.80' });
  await expect(row).toContainText('€19.00/kg');
  await expect(row.locator('img[src*="/images/"]')).toBeVisible();
});

test('an item sold out today cannot be added to a cart', async ({ openApp }) => {
  const shop = await createShop();
  const page = await openApp({ account: shop.merchant, path: '/catalogue' });

  await page.getByRole('button', { name: 'More actions: Baguette tradition' }).click();
  await page.getByRole('button', { name: 'Sold out today', exact: true }).click();
  await expect(page.getByRole('switch', { name: /Baguette tradition/ })).not.toBeChecked();

  const customerPage = await openApp({ account: await createCustomer(), path: `/shop/${shop.id}` });
  await expect(customerPage.getByText('Sold out')).toBeVisible();
  await expect(customerPage.getByRole('button', { name: 'Add Baguette tradition' })).toBeHidden();
});

test('a till file updates one price and adds one item', async ({ openApp }) => {
  const shop = await createShop();
  const page = await openApp({ account: shop.merchant, path: '/catalogue' });
  const csv = 'Désignation;Prix TTC\r\nPain de campagne;4,80\r\nÉclair;3,50\r\nFlan;\r\n';

  await previewImport(page, 'caisse.csv', Buffer.from(csv, 'latin1'));
  await page.getByRole('button', { name: 'Import 2 items' }).click();
  await page.getByRole('button', { name: 'Back to the catalogue' }).click();

  await expect(page.getByRole('button', { name: 'Pain de campagne, €4.80' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Éclair, €3.50' })).toBeVisible();
});

test('an exported catalogue imports back unchanged', async ({ openApp }) => {
  const shop = await createShop();
  const page = await openApp({ account: shop.merchant, path: '/catalogue' });

  await page.getByRole('button', { name: 'Manage the catalogue' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export to Excel' }).click();
  const content = await readFile(await (await download).path());
  await previewImport(page, 'catalogue.xlsx', content);

  await expect(page.getByRole('tab', { name: 'Unchanged, 2' })).toBeVisible();
});

test('only the visible rows of 2,300 items are mounted', async ({ openApp }) => {
  const shop = await createShop();
  const page = await openApp({ account: shop.merchant, path: '/catalogue' });
  const lines = Array.from({ length: 2300 }, (_, index) => `Article ${index};1,50`);

  await previewImport(page, 'caisse.csv', Buffer.from(['nom;prix', ...lines].join('\n')));
  await page.getByRole('button', { name: 'Import 2,300 items' }).click();
  await page.getByRole('button', { name: 'Back to the catalogue' }).click();

  await expect(page.getByRole('switch', { name: 'Available: Article 0' })).toBeVisible();
  expect(await page.getByRole('switch').count()).toBeLessThan(40);
});
