import type { Sales } from '@/apis/sales';

import { clickButton } from '../support/accountForms';
import { signInSeededAccount } from '../support/api';
import { closeSheet, findControl, scrollBy, waitForText } from './controls';
import { test } from './fixtures';
import { createEmptyShop, suspendShop } from './merchant';
import { editResponses, failRequests, goOffline, holdRequests } from './network';

const SALES_PATH = /\/sales(\/orders)?$/;

/** Keeps the dates of `sales`, with a total of six digits. */
function enlargeSales(sales: Sales): Sales {
  return {
    ...sales,
    totalCents: 24_868_040,
    orderCount: 1864,
    cardInApp: { totalCents: 14_448_020, orderCount: 1040 },
    payAtCar: { totalCents: 10_420_020, orderCount: 824 },
    medianWaitSeconds: 750,
    days: sales.days.map((day, index) => ({ ...day, totalCents: 2_652_577 + index * 300_000 })),
    bestSellers: [{ itemId: 'largest', name: 'Pièce montée', qty: 1204, totalCents: 10_836_000 }],
  };
}

test('sales', async ({ openApp, capture, t }) => {
  const page = await openApp({ account: await signInSeededAccount('merchant'), path: '/sales' });
  await findControl(page, 'tab', t('sales:periods.week')).click();
  // The current week may have only just begun.
  await clickButton(page, t('sales:previous.week'));
  await waitForText(page, t('sales:takings'));
  await page.locator('[aria-busy="true"]').waitFor({ state: 'hidden' });
  await capture(page, 'sales');
  await scrollBy(page, 2000);
  await capture(page, 'sales-end');

  await findControl(page, 'tab', t('sales:periods.month')).click();
  await clickButton(page, t('sales:previous.month'));
  await page.locator('[aria-busy="true"]').waitFor({ state: 'hidden' });
  await scrollBy(page, 300);
  await capture(page, 'sales-month');

  await clickButton(page, t('sales:history.title'));
  await waitForText(page, '€');
  await capture(page, 'order-history');
  await page.getByRole('button', { name: '€' }).first().click();
  await capture(page, 'order-history-detail');
  await closeSheet(page);

  await page.getByRole('searchbox').fill('ZZ-999-ZZ');
  await waitForText(page, t('sales:history.noMatchTitle'));
  await capture(page, 'order-history-no-match');

  await clickButton(page, t('core:back'));
  await goOffline(page);
  await scrollBy(page, -2000);
  await waitForText(page, t('core:offline'));
  await capture(page, 'sales-offline');
});

test('largest sales', async ({ openApp, capture, t }) => {
  const merchant = await signInSeededAccount('merchant');
  const page = await openApp({ account: merchant, path: 'about:blank' });
  await editResponses(page, SALES_PATH, enlargeSales);
  await page.goto('/sales');
  await waitForText(page, t('sales:takings'));
  await capture(page, 'sales-largest');
  await scrollBy(page, 560);
  await capture(page, 'sales-largest-middle');
  await page.unrouteAll({ behavior: 'wait' });
});

test('first sales', async ({ openApp, capture, t }) => {
  const merchant = await createEmptyShop();
  await suspendShop(merchant);
  const page = await openApp({ account: merchant, path: 'about:blank' });
  const releaseSales = await holdRequests(page, SALES_PATH);
  await page.goto('/sales');
  await waitForText(page, t('sales:subtitle'));
  await capture(page, 'sales-loading');

  await clickButton(page, t('sales:history.title'));
  await capture(page, 'order-history-loading');

  const restoreSales = await failRequests(page, SALES_PATH);
  await page.reload();
  await waitForText(page, t('core:loadFailed'));
  await capture(page, 'order-history-error');
  await page.goto('/sales');
  await waitForText(page, t('core:loadFailed'));
  await capture(page, 'sales-error');

  await releaseSales();
  await restoreSales();
  await clickButton(page, t('core:retry'));
  await waitForText(page, t('sales:empty.title'));
  await capture(page, 'sales-empty');

  await clickButton(page, t('sales:history.title'));
  await waitForText(page, t('sales:history.emptyTitle'));
  await capture(page, 'order-history-empty');
});
