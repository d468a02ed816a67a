import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { clickButton, fillFields, submitSignIn, submitSignUp } from './support/accountForms';
import {
  callApi,
  createCustomer,
  createEmailAddress,
  createShop,
  getEmailedCode,
  signInSeededAccount,
} from './support/api';
import { test } from './support/emptyServer';

const NEW_PASSWORD = 'another2horse';

test('a new customer sees no partner shops until the operator adds one', async ({
  emptyServer,
}) => {
  const { apiUrl } = emptyServer;
  const page = await emptyServer.openApp();

  await submitSignUp(page, createEmailAddress(), NEW_PASSWORD);
  await expect(page.getByText('No partner shops yet')).toBeVisible();

  await callApi('POST /admin/shops', {
    apiUrl,
    account: await signInSeededAccount('operator', apiUrl),
    body: {
      name: 'Fournil de Lappe',
      category: 'bakery',
      address: '75011 Paris',
      lat: 48.854,
      lng: 2.372,
    },
  });
  await page.reload();
  await expect(page.getByText('Fournil de Lappe')).toBeVisible();
});

test('signing up with a used email shows an inline error', async ({ openApp }) => {
  const { email } = (await createCustomer()).user;
  const page = await openApp();

  await submitSignUp(page, ` ${email.toUpperCase()} `, NEW_PASSWORD);

  await expect(page.getByRole('alert')).toHaveText('An account already uses this email.');
  const body = { email, password: NEW_PASSWORD };
  await expect(callApi('POST /auth/signin', { body })).rejects.toThrow('status=401');
});

for (const [role, expectedPath] of [
  ['customer', '/shops'],
  ['merchant', '/board'],
  ['operator', '/partners'],
] as const) {
  test(`signing in with role=${role} opens ${expectedPath}`, async ({ openApp }) => {
    const { user, password } = await signInSeededAccount(role);
    const page = await openApp();

    await submitSignIn(page, user.email, password);

    await expect(page).toHaveURL(expectedPath);
  });
}

test('a forgotten password is reset with the emailed code', async ({ openApp }) => {
  const { email } = (await createCustomer()).user;
  const page = await openApp({ path: '/sign-in' });
  await fillFields(page, { Email: email });
  await clickButton(page, 'Forgot password');
  await clickButton(page, 'Send code');
  await expect.poll(() => getEmailedCode(email)).toBeDefined();

  await fillFields(page, {
    Code: (await getEmailedCode(email))!,
    'New password': NEW_PASSWORD,
    'Confirm password': NEW_PASSWORD,
  });
  await clickButton(page, 'Reset password');

  await expect(page).toHaveURL('/shops');
  await expect(page.getByText('Password changed')).toBeVisible();
});

test('a password change signs the other device out', async ({ openApp }) => {
  const account = await createCustomer();
  const otherDevice = await openApp();
  await submitSignIn(otherDevice, account.user.email, account.password);
  await expect(otherDevice).toHaveURL('/shops');
  const page = await openApp({ account, path: '/profile' });

  await clickButton(page, 'Change password');
  await fillFields(page, {
    'Current password': account.password,
    'New password': NEW_PASSWORD,
    'Confirm password': NEW_PASSWORD,
  });
  await clickButton(page, 'Save password');

  await expect(page).toHaveURL('/profile');
  await expect(otherDevice.getByText('You were signed out')).toBeVisible();
});

test('an added vehicle appears in Profile with its plate formatted', async ({ openApp }) => {
  const page = await openApp({ account: await createCustomer(), path: '/profile' });

  await clickButton(page, 'Add a vehicle');
  await fillFields(page, { Plate: 'ab123cd', 'Model (optional)': 'Clio' });
  await page.getByLabel('Colour').selectOption('blue');
  await clickButton(page, 'Save vehicle');

  await expect(page.getByRole('button', { name: 'AB-123-CD' })).toContainText('Clio · Blue');
});

test('the data export is a JSON file of the account', async ({ openApp }) => {
  const account = await createCustomer();
  const page = await openApp({ account, path: '/profile' });
  const downloadPromise = page.waitForEvent('download');

  await clickButton(page, 'Export my data');

  const content = await readFile(await (await downloadPromise).path(), 'utf8');
  expect(JSON.parse(content).user.email).toBe(account.user.email);
});

test('deleting the account returns to Welcome and revokes the token', async ({ openApp }) => {
  const account = await createCustomer();
  const page = await openApp({ account, path: '/profile' });

  await clickButton(page, 'Delete account');
  await fillFields(page, { 'Enter your password to confirm': account.password });
  await clickButton(page, 'Delete my account');

  await expect(page).toHaveURL('/welcome');
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(callApi('GET /me', { account })).rejects.toThrow('status=401');
});

test('a device that moves to another shop shows nothing of the first', async ({ openApp }) => {
  const [firstShop, secondShop] = [await createShop(), await createShop()];
  const page = await openApp({ account: firstShop.merchant, path: '/settings' });
  await expect(page.getByText(firstShop.name).first()).toBeVisible();

  await clickButton(page, 'My account');
  await clickButton(page, 'Sign out');
  await expect(page.getByText('Sign out of this device?')).toBeVisible();
  await clickButton(page, 'Sign out');
  await submitSignIn(page, secondShop.merchant.user.email, secondShop.merchant.password);

  await expect(page.getByText(secondShop.name).first()).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(firstShop.id);
});
