import { expect } from '@playwright/test';

import { clickButton, fillFields } from '../support/accountForms';
import {
  callApi,
  createCustomer,
  createShop,
  placeOrder,
  signInSeededAccount,
} from '../support/api';
import { closeSheet } from './controls';
import { test } from './fixtures';
import { failRequests, goOffline, holdRequests } from './network';
import { suspendShop } from './operatorData';

const LONG_NAME = {
  firstName: 'Marie-Charlotte Éléonore Anne-Sophie Bérengère',
  lastName: 'de La Rochefoucauld-Montmorency de Saint-Exupéry',
};

const VEHICLES = [
  { plate: 'AB-123-CD', colour: 'blue', model: 'Clio' },
  { plate: 'WW-888-WW', colour: 'black', model: 'Citroën Grand C4 SpaceTourer' },
  { plate: '1234 XY 75', colour: 'white' },
  { plate: 'GH-456-JK', colour: 'red', model: 'Twingo' },
  { plate: 'LM-789-NP', colour: 'silver', model: '208' },
  ...['AA', 'BB', 'CC', 'DD', 'EE'].map((letters) => ({
    plate: `${letters}-100-ZZ`,
    colour: 'grey',
  })),
];

test('account: profile', async ({ openApp, capture, t }) => {
  const page = await openApp({ account: await signInSeededAccount('customer'), path: '/profile' });
  await expect(page.getByText(t('account:groups.vehicles'), { exact: true })).toBeVisible();
  await capture(page, 'profile');

  await page.getByText(/^Auvolant \d/).scrollIntoViewIfNeeded();
  await capture(page, 'profile-end');

  await clickButton(page, t('account:signOut.action'));
  await expect(page.getByText(t('account:signOut.title'))).toBeVisible();
  await capture(page, 'sign-out-sheet');

  await closeSheet(page);
  await page.getByRole('button', { name: t('account:language.title') }).click();
  await expect(page.getByText(t('account:language.subtitle'))).toBeVisible();
  await capture(page, 'language-sheet');

  await closeSheet(page);
  await clickButton(page, t('account:details.title'));
  await expect(page.getByText(t('account:details.email'))).toBeVisible();
  await capture(page, 'account-details');

  await clickButton(page, t('core:back'));
  await clickButton(page, t('account:password.title'));
  await expect(page.getByText(t('account:password.consequence'))).toBeVisible();
  await capture(page, 'account-password');

  await fillFields(page, {
    [t('account:password.current')]: 'incorrect1',
    [t('auth:fields.newPassword')]: 'another2horse',
    [t('auth:fields.passwordConfirmation')]: 'another2horse',
  });
  await clickButton(page, t('account:password.save'));
  await expect(page.getByText(t('errors:fields.wrong_password'))).toBeVisible();
  await capture(page, 'account-password-refused');

  await clickButton(page, t('core:back'));
  await clickButton(page, t('core:discard.confirm'));
  await clickButton(page, t('account:vehicle.add'));
  await expect(page.getByText(t('account:vehicle.plate'), { exact: true })).toBeVisible();
  await capture(page, 'vehicle-new');

  await clickButton(page, t('account:vehicle.save'));
  await expect(page.getByText(t('account:vehicle.colourRequired'))).toBeVisible();
  await capture(page, 'vehicle-invalid');

  await clickButton(page, t('core:back'));
  await page
    .getByRole('button', { name: /^\w\w-\d{3}-\w\w/ })
    .first()
    .click();
  await expect(page.getByText(t('account:vehicle.edit'))).toBeVisible();
  await capture(page, 'vehicle-edit');

  await clickButton(page, t('account:vehicle.delete'));
  await expect(page.getByText(t('account:vehicle.deleteMessage'))).toBeVisible();
  await capture(page, 'vehicle-delete-sheet');
});

test('account: states', async ({ openApp, capture, t }) => {
  const [customer, shop] = await Promise.all([createCustomer(), createShop('Fournil de Lappe')]);
  const page = await openApp({ account: customer, path: '/no-such-page' });
  const releaseProfile = await holdRequests(page, /^\/me$/);
  await page.goto('/profile');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'profile-loading');

  await clickButton(page, t('account:details.title'));
  await expect(page.getByRole('button', { name: t('core:back') })).toBeVisible();
  await capture(page, 'account-details-loading');

  await clickButton(page, t('core:back'));
  const restoreProfile = await failRequests(page, /^\/me$/);
  await releaseProfile();
  await page.reload();
  await expect(page.getByText(t('account:loadFailed'))).toBeVisible();
  await capture(page, 'profile-error');

  await clickButton(page, t('account:details.title'));
  await expect(page.getByText(t('core:loadFailed'), { exact: true })).toBeVisible();
  await capture(page, 'account-details-error');

  const restoreConnection = await goOffline(page);
  await expect(page.getByText(t('core:checkConnection'))).toBeVisible();
  await capture(page, 'account-details-offline');

  await restoreProfile();
  await restoreConnection();
  await expect(page.getByText(t('account:details.email'))).toBeVisible();
  await clickButton(page, t('core:back'));
  await expect(page.getByText(t('account:vehicle.purpose'))).toBeVisible();
  await capture(page, 'profile-no-vehicle');

  const reconnect = await goOffline(page);
  await expect(page.getByText(t('core:offline'), { exact: true })).toBeVisible();
  await capture(page, 'profile-offline');

  await callApi('PATCH /me', { account: customer, body: LONG_NAME });
  for (const body of VEHICLES) await callApi('POST /me/vehicles', { account: customer, body });
  const order = await placeOrder(customer, shop);
  await suspendShop(shop.id);
  await reconnect();
  await expect(page.getByText(LONG_NAME.lastName)).toBeVisible();
  await capture(page, 'profile-extremes');

  await page
    .getByText(t('account:vehicle.limitInProfile', { limit: VEHICLES.length }))
    .scrollIntoViewIfNeeded();
  await capture(page, 'profile-vehicle-limit');

  await clickButton(page, t('account:deletion.title'));
  await expect(page.getByText(t('account:deletion.warning'))).toBeVisible();
  await capture(page, 'account-delete');

  await fillFields(page, { [t('account:deletion.password')]: customer.password });
  await clickButton(page, t('account:deletion.action'));
  await expect(page.getByText(t('account:deletion.blockedTitle'))).toBeVisible();
  await capture(page, 'account-delete-blocked');
  await callApi(`POST /orders/${order.id}/cancel`, { account: customer });
});

test('account: staff and operator', async ({ openApp, capture, t }) => {
  const account = await signInSeededAccount('merchant');
  const page = await openApp({ account, path: '/account' });
  await expect(page.getByText(t('account:roles.merchant'))).toBeVisible();
  await capture(page, 'staff-account');

  await clickButton(page, t('account:deletion.title'));
  await expect(page.getByText(t('account:deletion.staff.kept'))).toBeVisible();
  await capture(page, 'staff-account-delete');

  const boardPage = await openApp({ account, permissions: ['geolocation'] });
  await expect(boardPage.getByText(t('common:notifications.deniedTitle'))).toBeVisible();
  await capture(boardPage, 'notifications-denied');

  const operatorPage = await openApp({
    account: await signInSeededAccount('operator'),
    path: '/operator-account',
  });
  await expect(operatorPage.getByText(t('account:roles.operator'), { exact: true })).toBeVisible();
  await capture(operatorPage, 'operator-account');
});
