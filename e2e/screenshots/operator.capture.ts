import { expect, type Page } from '@playwright/test';

import type { Overview } from '@/apis/operations';
import type { PartnerPage } from '@/apis/partners';

import { clickButton, fillFields } from '../support/accountForms';
import {
  callApi,
  createCustomer,
  createEmailAddress,
  createShop,
  placeOrder,
  signInSeededAccount,
} from '../support/api';
import { closeSheet, scrollBy } from './controls';
import { test } from './fixtures';
import { answerRequests, editResponses, failRequests, goOffline, holdRequests } from './network';
import {
  addExpiredInvitation,
  buildLargeOverview,
  buildLargePartnerPage,
  LONG_SHOP_NAME,
  suspendShop,
} from './operatorData';

const PARTNERS_PATH = /^\/admin\/shops$/;
const PARTNER_PATH = /^\/admin\/shops\/[^/]+$/;
const ADDRESSES_PATH = /^\/addresses/;
const OVERVIEW_PATH = /^\/admin\/overview$/;
const LOOKUP_PATH = /^\/admin\/orders\//;
const EMPTY_PARTNER_PAGE = { items: [], nextCursor: null, activeCount: 0, suspendedCount: 0 };
const EMPTY_OVERVIEW = { shops: [], orderCount: 0, expiryRate: null };

async function clickTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

test('operator: partners', async ({ openApp, capture, t }) => {
  const account = await signInSeededAccount('operator');
  const partnerPage = await callApi<PartnerPage>('GET /admin/shops', { account });
  const page = await openApp({ account, path: '/lookup' });
  const releasePartners = await holdRequests(page, PARTNERS_PATH);
  await clickTab(page, t('common:tabs.partners'));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'partners-loading');

  await releasePartners();
  await expect(page.getByText('Boucherie Morel')).toBeVisible();
  await capture(page, 'partners');

  const reconnect = await goOffline(page);
  await expect(page.getByText(t('core:offline'), { exact: true })).toBeVisible();
  await capture(page, 'partners-offline');

  await reconnect();
  await page.getByRole('searchbox').fill('Bijouterie');
  await expect(page.getByText(t('admin:noMatch.title'))).toBeVisible();
  await capture(page, 'partners-no-match');

  await failRequests(page, PARTNERS_PATH);
  await page.reload();
  await expect(page.getByText(t('core:loadFailed'), { exact: true })).toBeVisible();
  await capture(page, 'partners-error');

  await answerRequests(page, PARTNERS_PATH, EMPTY_PARTNER_PAGE);
  await clickButton(page, t('core:retry'));
  await expect(page.getByText(t('admin:empty.title'))).toBeVisible();
  await capture(page, 'partners-empty');

  await answerRequests(page, PARTNERS_PATH, buildLargePartnerPage(partnerPage));
  await page.reload();
  await expect(page.getByText(LONG_SHOP_NAME).first()).toBeVisible();
  await capture(page, 'partners-extremes');
});

test('operator: new shop', async ({ openApp, capture, t }) => {
  const page = await openApp({ account: await signInSeededAccount('operator') });
  await clickButton(page, t('admin:add'));
  await expect(page.getByText(t('admin:form.newTitle'))).toBeVisible();
  await capture(page, 'shop-form');

  await clickButton(page, t('admin:form.create'));
  await expect(page.getByText(t('admin:form.categoryMissing'))).toBeVisible();
  await capture(page, 'shop-form-invalid');

  await clickButton(page, t('core:back'));
  await clickButton(page, t('admin:add'));
  await fillFields(page, {
    [t('admin:form.name')]: LONG_SHOP_NAME,
    [t('address:label')]: '8 rue de Lappe, 75011 Paris',
  });
  const suggestion = page.getByRole('button', { name: /75011/ }).first();
  await expect(suggestion).toBeVisible();
  await capture(page, 'shop-form-suggestions');

  await suggestion.click();
  await page.getByRole('button', { name: t('address:confirmPin') }).scrollIntoViewIfNeeded();
  await capture(page, 'shop-form-pin');

  await clickButton(page, t('address:confirmPin'));
  await page.getByRole('radio', { name: t('core:trades.bakery') }).click();
  await page.getByRole('textbox').last().scrollIntoViewIfNeeded();
  await capture(page, 'shop-form-end');

  await clickButton(page, t('admin:form.create'));
  await expect(page.getByText(t('admin:detail.inviteFirst'))).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await capture(page, 'partner-new');

  await clickButton(page, t('admin:staff.invite'));
  const email = `marie-charlotte.delarochefoucauld.${createEmailAddress()}`;
  await fillFields(page, { [t('admin:staff.email')]: email });
  await capture(page, 'invite-sheet');

  await clickButton(page, t('admin:staff.send'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('alert')).toBeHidden();
  await clickButton(page, email);
  await expect(page.getByText(t('admin:invitations.help'))).toBeVisible();
  await capture(page, 'invitation-sheet');

  await closeSheet(page);
  await clickButton(page, t('admin:suspension.suspend'));
  await fillFields(page, { [t('admin:suspension.reason')]: 'Fermeture pour travaux' });
  await capture(page, 'suspension-sheet');

  await clickButton(page, t('admin:suspension.confirm'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('alert')).toBeHidden();
  await capture(page, 'partner-suspended');
});

test('operator: refusals', async ({ openApp, capture, t }) => {
  const account = await signInSeededAccount('operator');
  const page = await openApp({ account, path: '/partner/new' });
  await fillFields(page, { [t('address:label')]: 'Chemin introuvable' });
  await expect(page.getByText(t('address:noMatchYet'))).toBeVisible();
  await capture(page, 'shop-form-no-address');

  await failRequests(page, ADDRESSES_PATH);
  await fillFields(page, { [t('address:label')]: '8 rue Royale, Lille' });
  await expect(page.getByText(t('address:searchFailed'))).toBeVisible();
  await capture(page, 'shop-form-search-failed');

  const partnerPage = await openApp({ account });
  await editResponses(partnerPage, PARTNER_PATH, addExpiredInvitation);
  await partnerPage.getByRole('button', { name: /^Boucherie Morel/ }).click();
  await partnerPage.getByText(t('admin:invitations.expired')).scrollIntoViewIfNeeded();
  await capture(partnerPage, 'partner-expired-invitation');

  await clickButton(partnerPage, t('admin:staff.invite'));
  await fillFields(partnerPage, { [t('admin:staff.email')]: account.user.email });
  await clickButton(partnerPage, t('admin:staff.send'));
  await expect(partnerPage.getByText(t('errors:fields.email_taken'))).toBeVisible();
  await capture(partnerPage, 'invite-sheet-refused');
});

test('operator: partner', async ({ openApp, capture, t }) => {
  const page = await openApp({ account: await signInSeededAccount('operator') });
  await page.getByRole('searchbox').fill('Garnier');
  const releasePartner = await holdRequests(page, PARTNER_PATH);
  await page.getByRole('button', { name: /^Maison Garnier/ }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'partner-loading');

  await releasePartner();
  await expect(page.getByRole('button', { name: t('admin:staff.invite') })).toBeVisible();
  await capture(page, 'partner');

  await page.getByRole('button', { name: t('admin:staff.removeNamed', { name: '' }) }).click();
  await expect(page.getByText(t('admin:staff.removeHelp'))).toBeVisible();
  await capture(page, 'staff-removal-sheet');

  await closeSheet(page);
  await clickButton(page, t('admin:form.editTitle'));
  await expect(page.getByText(t('admin:form.name'))).toBeVisible();
  await capture(page, 'shop-form-edit');

  await clickButton(page, t('core:back'));
  const reconnect = await goOffline(page);
  await expect(page.getByText(t('core:offline')).filter({ visible: true })).toBeVisible();
  await capture(page, 'partner-offline');

  await reconnect();
  await failRequests(page, PARTNER_PATH);
  await clickButton(page, t('core:back'));
  await clickButton(page, t('core:clearSearch'));
  await page.getByRole('button', { name: /^Boucherie Morel/ }).click();
  await expect(page.getByText(t('core:loadFailed'), { exact: true })).toBeVisible();
  await capture(page, 'partner-error');
});

test('operator: overview', async ({ openApp, capture, t }) => {
  const account = await signInSeededAccount('operator');
  const overview = await callApi<Overview>('GET /admin/overview?days=7', { account });
  const page = await openApp({ account, path: '/operator-account' });
  const releaseOverview = await holdRequests(page, OVERVIEW_PATH);
  await clickTab(page, t('common:tabs.overview'));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'overview-loading');

  await releaseOverview();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await capture(page, 'overview');

  const reconnect = await goOffline(page);
  await expect(page.getByRole('button', { name: t('core:retry') })).toBeVisible();
  await capture(page, 'overview-offline');

  await reconnect();
  await page.getByRole('searchbox').fill('Bijouterie');
  await expect(page.getByText(t('operations:overview.noMatch'))).toBeVisible();
  await capture(page, 'overview-no-match');

  await clickButton(page, t('operations:overview.showAll'));
  await failRequests(page, OVERVIEW_PATH);
  await clickTab(page, t('operations:periods.day'));
  await expect(page.getByText(t('core:loadFailed'), { exact: true })).toBeVisible();
  await capture(page, 'overview-error');

  await answerRequests(page, OVERVIEW_PATH, EMPTY_OVERVIEW);
  await clickButton(page, t('core:retry'));
  await expect(page.getByText(t('operations:overview.emptyTitle'))).toBeVisible();
  await capture(page, 'overview-empty');

  await answerRequests(page, OVERVIEW_PATH, buildLargeOverview(overview));
  await clickTab(page, t('operations:periods.month'));
  await expect(page.getByText(LONG_SHOP_NAME).first()).toBeVisible();
  await capture(page, 'overview-extremes');

  await scrollBy(page, 560);
  await capture(page, 'overview-extremes-scrolled');
});

test('operator: look-up', async ({ openApp, capture, t }) => {
  const [customer, shop] = await Promise.all([createCustomer(), createShop('Fournil Bastille')]);
  const payment = { paymentMethod: 'card_in_app', paymentToken: 'test_approve' };
  const order = await placeOrder(customer, shop, payment);
  await callApi(`POST /orders/${order.id}/accept`, { account: shop.merchant });
  await callApi(`POST /orders/${order.id}/ready`, { account: shop.merchant });
  await suspendShop(shop.id);
  const page = await openApp({ account: await signInSeededAccount('operator'), path: '/lookup' });
  await expect(page.getByText(t('operations:lookup.promptTitle'))).toBeVisible();
  await capture(page, 'lookup');

  await page.getByRole('searchbox').fill('K7M2P99');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'lookup-too-long');

  await page.getByRole('searchbox').fill('ZZZZZZ');
  await expect(page.getByText(t('operations:lookup.notFoundMessage'))).toBeVisible();
  await capture(page, 'lookup-not-found');

  const restoreLookup = await failRequests(page, LOOKUP_PATH);
  await page.getByRole('searchbox').fill('K7M2P9');
  await expect(page.getByText(t('core:loadFailed'), { exact: true })).toBeVisible();
  await capture(page, 'lookup-error');

  await restoreLookup();
  const releaseLookup = await holdRequests(page, LOOKUP_PATH);
  await page.getByRole('searchbox').fill(order.number);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'lookup-loading');

  await releaseLookup();
  await expect(page.getByRole('heading', { name: order.number })).toBeVisible();
  await capture(page, 'lookup-order');

  await clickButton(page, t('operations:lookup.closeOrRefund'));
  await page.getByRole('radio', { name: t('orders:termination.reasons.no_show') }).click();
  await capture(page, 'lookup-termination-sheet');

  await clickButton(page, t('orders:termination.confirm'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('alert')).toBeHidden();
  await page.getByText('Baguette tradition').scrollIntoViewIfNeeded();
  await capture(page, 'lookup-order-closed');

  await page.goto(`/order-lookup/${order.number}`);
  await expect(page.getByText('Fournil Bastille')).toBeVisible();
  await goOffline(page);
  await expect(page.getByText(t('core:offline'), { exact: true })).toBeVisible();
  await capture(page, 'order-from-overview-offline');
});
