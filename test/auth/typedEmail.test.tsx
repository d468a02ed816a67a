import { act, screen } from '@testing-library/react-native';

import { expireSession, startSession } from '@/store/session';
import { buildUser } from '@test/factories/user';
import { fillFields, pressButton } from '@test/support/forms';
import { mockApi } from '@test/support/mockApi';
import { getCurrentLocation, renderApp } from '@test/support/render';

async function typeEmailOnSignIn() {
  await renderApp('/welcome');
  await pressButton('Sign in');
  fillFields({ Email: 'client@example.com ' });
}

test.each([
  ['Forgot password', '/forgot-password'],
  ['Create account', '/sign-up'],
])('"%s" starts with the email typed on Sign in', async (buttonName, pathname) => {
  await typeEmailOnSignIn();

  await pressButton(buttonName);

  expect(getCurrentLocation().pathname).toBe(pathname);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('client@example.com');
});

test('Sign in keeps the email after going back to Welcome', async () => {
  await typeEmailOnSignIn();
  await pressButton('Back');

  await pressButton('Sign in');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('client@example.com');
});

test('the email is forgotten once a session has started', async () => {
  mockApi('GET /admin/shops', { items: [], nextCursor: null, activeCount: 0, suspendedCount: 0 });
  await typeEmailOnSignIn();
  act(() => startSession({ token: 'new-token', user: buildUser({ role: 'operator' }) }));
  await screen.findByText('No partner shops yet');

  act(expireSession);

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('');
});
