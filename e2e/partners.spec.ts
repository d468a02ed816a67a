import { writeFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { clickButton, fillFields, submitSignIn } from './support/accountForms';
import {
  type Account,
  callApi,
  createCustomer,
  getEmailedCode,
  signInSeededAccount,
} from './support/api';
import { type EmptyServer, test } from './support/emptyServer';

const SHOP_NAME = 'Fournil de Lappe';
const DOOR = { lat: 48.8537, lng: 2.3714 };
const ADDRESS_FILE = `numero;rep;nom_voie;code_postal;code_insee;nom_commune;lat;lon
8;;Rue de Lappe;75011;75111;Paris 11e Arrondissement;${DOOR.lat};${DOOR.lng}
`;
const MERCHANT_EMAIL = 'helene@example.com';

// Each test drives several devices through their first screens.
test.slow();

async function signIn(server: EmptyServer, { user, password }: Account): Promise<Page> {
  const page = await server.openApp();
  await submitSignIn(page, user.email, password);
  return page;
}

async function fillShopForm(page: Page): Promise<void> {
  await clickButton(page, 'Add a shop');
  await page.getByLabel('Shop name').fill(SHOP_NAME);
  await page.getByLabel('Address', { exact: true }).fill('8 rue de lappe 75011');
  await page.getByRole('button', { name: '8 rue de Lappe, 75011 Paris' }).click();
  await page.getByRole('radio', { name: 'Bakery' }).click();
}

async function joinShop(page: Page, code: string): Promise<void> {
  await clickButton(page, 'I have an invitation');
  await fillFields(page, {
    Email: MERCHANT_EMAIL,
    'Invitation code': code,
    'Last name': 'Roux',
    'First name': 'Hélène',
    Phone: '01 99 00 12 34',
    Password: 'motdepasse1',
    'Confirm password': 'motdepasse1',
  });
  await clickButton(page, 'Join the shop');
}

test('acceptance check 3: a new shop is on the customer map at its geocoded position', async ({
  emptyServer,
}, testInfo) => {
  const { apiUrl } = emptyServer;
  const addressPath = testInfo.outputPath('adresses-75.csv');
  await writeFile(addressPath, ADDRESS_FILE);
  await emptyServer.runCommand('auvolant', 'import-addresses', addressPath);
  const operator = await signInSeededAccount('operator', apiUrl);
  // The pins of these two shops mark the expected row and column on the map.
  for (const reference of [
    { name: 'Same latitude', ...DOOR, lng: DOOR.lng + 0.004 },
    { name: 'Same longitude', ...DOOR, lat: DOOR.lat + 0.004 },
  ]) {
    const body = { ...reference, category: 'other', address: '75011 Paris' };
    await callApi('POST /admin/shops', { account: operator, body, apiUrl });
  }

  const operatorPage = await signIn(emptyServer, operator);
  await fillShopForm(operatorPage);
  await expect(operatorPage.getByText('Exact address')).toBeVisible();
  await clickButton(operatorPage, 'Create shop');
  await expect(operatorPage.getByRole('heading', { name: SHOP_NAME })).toBeVisible();

  const customerPage = await signIn(emptyServer, await createCustomer('Camille', apiUrl));
  await customerPage.getByRole('tab', { name: 'Map' }).click();
  const map = customerPage.getByRole('group', { name: 'Map of partner shops' });
  const getPinBox = (name: string) => map.getByRole('button', { name }).boundingBox();
  await expect(async () => {
    const [pin, row, column] = await Promise.all(
      [SHOP_NAME, 'Same latitude', 'Same longitude'].map(getPinBox),
    );
    expect(row!.x - pin!.x).toBeGreaterThan(100);
    expect(pin!.y).toBeCloseTo(row!.y, 0);
    expect(pin!.x).toBeCloseTo(column!.x, 0);
  }).toPass({ timeout: 20_000 });
});

test('from a database with only an operator, an invited merchant’s first item reaches a customer', async ({
  emptyServer,
}) => {
  const { apiUrl } = emptyServer;

  await test.step('the operator creates the shop and invites its merchant', async () => {
    const page = await signIn(emptyServer, await signInSeededAccount('operator', apiUrl));
    await expect(page.getByText('No partner shops yet')).toBeVisible();
    await fillShopForm(page);
    await clickButton(page, 'The pin is correct');
    await clickButton(page, 'Create shop');
    await clickButton(page, 'Invite staff');
    await page.getByLabel('Email').fill(MERCHANT_EMAIL);
    await clickButton(page, 'Send invitation');
    await expect(page.getByRole('button', { name: MERCHANT_EMAIL })).toBeVisible();
  });

  await test.step('the merchant joins, sets the hours and adds an item', async () => {
    const page = await emptyServer.openApp();
    await joinShop(page, (await getEmailedCode(MERCHANT_EMAIL, apiUrl))!);
    await clickButton(page, 'Set your opening hours');
    await clickButton(page, 'Monday, Closed');
    await page.getByRole('switch', { name: 'Open on this day' }).click();
    await page.getByRole('checkbox', { name: 'Open 24 hours' }).click();
    await page.getByRole('checkbox', { name: 'Every day' }).click();
    await clickButton(page, 'Done');
    await clickButton(page, 'Save');
    await clickButton(page, 'Add your first item');
    await clickButton(page, 'Add my first item');
    await page.getByLabel('Name', { exact: true }).fill('Baguette tradition');
    await page.getByLabel('Price', { exact: true }).fill('1,30');
    await clickButton(page, 'New category');
    await page.getByLabel('Category name').fill('Pains');
    await clickButton(page, 'Create the category');
    await clickButton(page, 'Add to the catalogue');
    await expect(page.getByRole('switch', { name: 'Available: Baguette tradition' })).toBeVisible();
  });

  await test.step('a customer sees the item in the open shop', async () => {
    const page = await signIn(emptyServer, await createCustomer('Camille', apiUrl));
    await page.getByRole('button', { name: new RegExp(`^${SHOP_NAME}.*, Open,`) }).click();
    await expect(page.getByRole('button', { name: 'Add Baguette tradition' })).toBeVisible();
    await expect(page.getByText('€1.30')).toBeVisible();
  });
});
