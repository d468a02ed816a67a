import { expect } from '@playwright/test';

import { clickButton } from '../support/accountForms';
import { signInSeededAccount } from '../support/api';
import { closeSheet, findControl, pressButton, scrollBy, waitForText } from './controls';
import { test } from './fixtures';
import { choosePhoto, createEmptyShop, suspendShop } from './merchant';
import { failRequests, goOffline, holdRequests } from './network';

const SHOP_PATH = /^\/shops\/[^/]+$/;

test('settings', async ({ openApp, capture, t }) => {
  const merchant = await signInSeededAccount('merchant');
  const page = await openApp({ account: merchant, path: '/settings' });
  await waitForText(page, t('settings:orderTaking.switch'));
  await capture(page, 'settings');

  await clickButton(page, t('settings:orderTaking.pauseFor', { count: 15 }));
  await waitForText(page, t('settings:orderTaking.resume'));
  await capture(page, 'settings-paused');
  await clickButton(page, t('settings:orderTaking.resume'));
  await waitForText(page, t('settings:orderTaking.pausePrompt'));

  await pressButton(page, t('settings:preparation.title'));
  await capture(page, 'settings-preparation');
  await closeSheet(page);

  await pressButton(page, t('settings:orderCap.title'));
  await capture(page, 'settings-order-limit');
  await closeSheet(page);

  await pressButton(page, t('settings:phone.title'));
  await capture(page, 'settings-phone');
  await closeSheet(page);

  await pressButton(page, t('settings:cover.title'));
  await capture(page, 'settings-cover');
  await closeSheet(page);
  await scrollBy(page, 2000);
  await capture(page, 'settings-end');

  await pressButton(page, t('settings:stoppingPoint.title'));
  await capture(page, 'stopping-point');
  await page
    .getByLabel(t('settings:stoppingPoint.mapLabel'))
    .click({ position: { x: 240, y: 70 } });
  await waitForText(page, t('settings:stoppingPoint.useDoor'));
  await capture(page, 'stopping-point-moved');
  await clickButton(page, t('core:back'));
  await clickButton(page, t('core:discard.confirm'));

  await pressButton(page, t('settings:address.title'));
  await capture(page, 'shop-address');
  await clickButton(page, t('core:back'));

  await goOffline(page);
  await scrollBy(page, -2000);
  await capture(page, 'settings-offline');
});

test('first settings', async ({ openApp, capture, t }) => {
  const merchant = await createEmptyShop();
  const page = await openApp({ account: merchant, path: 'about:blank' });
  const releaseShop = await holdRequests(page, SHOP_PATH);
  await page.goto('/settings');
  await waitForText(page, t('settings:title'));
  await capture(page, 'settings-loading');

  const restoreShop = await failRequests(page, SHOP_PATH);
  await page.reload();
  await waitForText(page, t('core:loadFailed'));
  await capture(page, 'settings-error');

  await releaseShop();
  await restoreShop();
  await suspendShop(merchant);
  await waitForText(page, t('settings:suspension.title'));
  await capture(page, 'settings-suspended');

  await pressButton(page, t('settings:setup.hours.pending'));
  await capture(page, 'shop-hours-empty');
  await pressButton(page, t('settings:hours.presets.middayBreak'));
  await capture(page, 'shop-hours');
  await pressButton(page, t('shops:weekdays.tuesday'));
  await findControl(page, 'checkbox', t('shops:weekdays.sunday').slice(0, 3)).click();
  await capture(page, 'shop-hours-day');
  const opensField = page.getByLabel(t('settings:hours.opens'), { exact: true });
  await opensField.fill('25');
  await clickButton(page, t('settings:hours.done'));
  await waitForText(page, t('settings:hours.invalidTime'));
  await capture(page, 'shop-hours-day-error');
  await opensField.fill('8');
  await clickButton(page, t('settings:hours.done'));
  await clickButton(page, t('settings:save'));

  await pressButton(page, t('settings:closures.title'));
  await expect(page.getByText(t('settings:saved'), { exact: true })).not.toBeInViewport();
  await capture(page, 'shop-closures-empty');
  await clickButton(page, t('settings:closures.add'));
  await clickButton(page, t('settings:closures.nextMonth'));
  await findControl(page, 'checkbox', '9 ').click();
  await findControl(page, 'checkbox', '23 ').click();
  await capture(page, 'shop-closures-calendar');
  await pressButton(page, t('settings:closures.confirm', { dates: '' }));
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await capture(page, 'shop-closures');
  await pressButton(page, t('settings:closures.remove', { dates: '' }));
  await capture(page, 'shop-closures-removal');
  await closeSheet(page);
  await clickButton(page, t('core:back'));

  await pressButton(page, t('settings:cover.title'));
  await choosePhoto(page, t('core:choosePhoto'));
  await expect(findControl(page, 'button', t('settings:cover.title'))).toBeEnabled();
  await scrollBy(page, 2000);
  await capture(page, 'settings-photo');
});
