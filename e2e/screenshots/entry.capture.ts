import { expect } from '@playwright/test';

import { clickButton, fillFields } from '../support/accountForms';
import { createCustomer } from '../support/api';
import { test } from './fixtures';
import { answerRequests, goOffline, holdRequests } from './network';

test('entry: sign-up and invitation', async ({ openApp, capture, t }) => {
  const { user, password } = await createCustomer();
  const page = await openApp();
  await expect(page.getByRole('button', { name: t('auth:signIn.action') })).toBeVisible();
  await capture(page, 'welcome');

  await clickButton(page, t('auth:signUp.action'));
  await expect(page.getByText(t('auth:signUp.title'))).toBeVisible();
  await capture(page, 'sign-up');

  await fillFields(page, {
    [t('auth:fields.phone')]: '06 12',
    [t('auth:fields.email')]: 'camille@',
    [t('auth:fields.password')]: 'court',
  });
  await clickButton(page, t('auth:signUp.action'));
  await expect(page.getByText(t('errors:fields.invalid_phone'))).toBeVisible();
  await capture(page, 'sign-up-invalid');

  await fillFields(page, {
    [t('auth:fields.lastName')]: user.lastName,
    [t('auth:fields.firstName')]: user.firstName,
    [t('auth:fields.phone')]: '01 99 00 12 34',
    [t('auth:fields.email')]: user.email,
    [t('auth:fields.password')]: password,
    [t('auth:fields.passwordConfirmation')]: password,
  });
  const releaseSignUp = await holdRequests(page, /^\/auth\/signup$/);
  await clickButton(page, t('auth:signUp.action'));
  await capture(page, 'sign-up-sending');

  await releaseSignUp();
  await expect(page.getByText(t('errors:fields.email_taken'))).toBeVisible();
  await capture(page, 'sign-up-email-taken');

  await clickButton(page, t('core:back'));
  await expect(page.getByText(t('core:discard.title'))).toBeVisible();
  await capture(page, 'discard-changes-sheet');

  await clickButton(page, t('core:discard.confirm'));
  await clickButton(page, t('auth:invitation.open'));
  await expect(page.getByText(t('auth:invitation.title'))).toBeVisible();
  await capture(page, 'invitation');

  await fillFields(page, {
    [t('auth:fields.email')]: 'helene.roux@example.com',
    [t('auth:invitation.code')]: '12345678',
    [t('auth:fields.lastName')]: 'Roux',
    [t('auth:fields.firstName')]: 'Hélène',
    [t('auth:fields.phone')]: '01 99 00 12 34',
    [t('auth:fields.password')]: password,
    [t('auth:fields.passwordConfirmation')]: password,
  });
  await clickButton(page, t('auth:invitation.action'));
  await page.getByText(t('errors:fields.invalid_code')).scrollIntoViewIfNeeded();
  await capture(page, 'invitation-wrong-code');
});

test('entry: sign-in and password reset', async ({ openApp, capture, t }) => {
  const customer = await createCustomer();
  const page = await openApp({ account: { ...customer, token: 'expired' } });
  await expect(page.getByText(t('auth:signIn.expiredTitle'))).toBeVisible();
  await capture(page, 'sign-in-session-ended');

  await page.reload();
  await expect(page.getByText(t('auth:signIn.title'))).toBeVisible();
  await capture(page, 'sign-in');

  await fillFields(page, {
    [t('auth:fields.email')]: customer.user.email,
    [t('auth:fields.password')]: 'incorrect1',
  });
  await clickButton(page, t('auth:signIn.action'));
  await expect(page.getByText(t('errors:codes.invalid_credentials'))).toBeVisible();
  await capture(page, 'sign-in-refused');

  await clickButton(page, t('auth:forgot.title'));
  await expect(page.getByText(t('auth:forgot.subtitle'))).toBeVisible();
  await capture(page, 'forgot-password');

  const reconnect = await goOffline(page);
  await clickButton(page, t('auth:forgot.action'));
  await expect(page.getByText(t('errors:codes.no_connection'))).toBeVisible();
  await capture(page, 'forgot-password-offline');

  await reconnect();
  await expect(page.getByRole('alert')).toBeHidden();
  await clickButton(page, t('auth:forgot.action'));
  await expect(page.getByText(t('auth:reset.title'))).toBeVisible();
  await capture(page, 'reset-password');

  await fillFields(page, {
    [t('auth:reset.code')]: '12345678',
    [t('auth:fields.newPassword')]: customer.password,
    [t('auth:fields.passwordConfirmation')]: customer.password,
  });
  await clickButton(page, t('auth:reset.action'));
  await expect(page.getByText(t('errors:fields.invalid_code'))).toBeVisible();
  await capture(page, 'reset-password-wrong-code');
});

test('entry: not found and crash', async ({ openApp, capture, t }) => {
  const page = await openApp({ account: await createCustomer(), path: '/no-such-page' });
  await expect(page.getByText(t('common:notFound.title'))).toBeVisible();
  await capture(page, 'not-found');

  // The crash is deliberate: its log is expected, and a release build has no error overlay.
  page.removeAllListeners('console').removeAllListeners('pageerror');
  const restoreProfile = await answerRequests(page, /^\/me$/, {});
  await page.goto('/profile');
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none; }' });
  await expect(page.getByText(t('common:crash.message'))).toBeVisible();
  await capture(page, 'crash');

  await restoreProfile();
  await clickButton(page, t('core:retry'));
  await expect(page.getByRole('tab', { name: t('common:tabs.profile') })).toBeVisible();
});
