import { clickButton } from '../support/accountForms';
import { signInSeededAccount } from '../support/api';
import { test } from './fixtures';
import {
  closeSheet,
  createEmptyShop,
  pressControl,
  scrollScreen,
  suspendShop,
  waitForText,
} from './merchant';
import { failRequests, goOffline, holdRequests } from './network';

const SHOP_PATH = /^\/shops\/[^/]+$/;

test('settings', async ({ openApp, capture, t }) => {
  const page = await openApp({ account: await signInSeededAccount('merchant'), path: '/settings' });
  await waitForText(page, t('settings:orderTaking.switch'));
  await capture(page, 'settings');

  await pressControl(page, 'button', t('settings:preparation.title'));
  await capture(page, 'settings-preparation');
  await closeSheet(page);

  await pressControl(page, 'button', t('settings:orderCap.title'));
  await capture(page, 'settings-order-limit');
  await closeSheet(page);

  await pressControl(page, 'button', t('settings:phone.title'));
  await capture(page, 'settings-phone');
  await closeSheet(page);

  await pressControl(page, 'button', t('settings:cover.title'));
  await capture(page, 'settings-cover');
  await closeSheet(page);
  await scrollScreen(page, 2000);
  await capture(page, 'settings-end');

  await pressControl(page, 'button', t('settings:stoppingPoint.title'));
  await capture(page, 'stopping-point');
  await clickButton(page, t('core:back'));

  await pressControl(page, 'button', t('settings:address.title'));
  await capture(page, 'shop-address');
  await clickButton(page, t('core:back'));

  await goOffline(page);
  await scrollScreen(page, -2000);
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
  await waitForText(page, t('core:loadFailed'));
  await capture(page, 'settings-error');

  await releaseShop();
  await restoreShop();
  await suspendShop(merchant);
  await waitForText(page, t('settings:suspension.title'));
  await capture(page, 'settings-suspended');

  await pressControl(page, 'button', t('settings:setup.hours.pending'));
  await capture(page, 'shop-hours-empty');
  await pressControl(page, 'button', t('settings:hours.presets.middayBreak'));
  await capture(page, 'shop-hours');
  await pressControl(page, 'button', t('shops:weekdays.tuesday'));
  await pressControl(page, 'checkbox', t('shops:weekdays.sunday').slice(0, 3));
  await capture(page, 'shop-hours-day');
  await clickButton(page, t('settings:hours.done'));
  await clickButton(page, t('settings:save'));

  await pressControl(page, 'button', t('settings:closures.title'));
  await page.getByText(t('settings:saved'), { exact: true }).waitFor({ state: 'hidden' });
  await capture(page, 'shop-closures-empty');
  await clickButton(page, t('settings:closures.add'));
  await clickButton(page, t('settings:closures.nextMonth'));
  await pressControl(page, 'checkbox', /^9 /);
  await pressControl(page, 'checkbox', /^23 /);
  await capture(page, 'shop-closures-calendar');
  await pressControl(page, 'button', t('settings:closures.confirm', { dates: '' }));
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await capture(page, 'shop-closures');
});
