import { act, screen, waitFor } from '@testing-library/react-native';

import { SignInScreen } from '@/components/auth/SignInScreen';
import { expireSession, useSessionStore } from '@/store/session';
import { buildUser } from '@test/factories/user';
import { fillFields, pressButton } from '@test/support/forms';
import { buildErrorResponse, mockApi } from '@test/support/mockApi';
import { getCurrentLocation, renderApp } from '@test/support/render';

async function submitSignIn() {
  await renderApp(<SignInScreen />);
  fillFields({ Email: 'client@example.com', Password: 'correct1horse' });
  await pressButton('Sign in');
}

test('starts a session with the role and shop of the account', async () => {
  mockApi('POST /auth/signin', { token: 'new-token', user: buildUser({ role: 'merchant' }) });

  await submitSignIn();

  await waitFor(() =>
    expect(useSessionStore.getState().session).toEqual({
      token: 'new-token',
      userId: 'merchant-1',
      role: 'merchant',
      shopId: 'shop-1',
    }),
  );
});

test('sends the language of the app with the credentials', async () => {
  const request = mockApi('POST /auth/signin', { token: 'new-token', user: buildUser() });
  await renderApp(<SignInScreen />, { language: 'fr' });

  fillFields({ 'E-mail': 'client@example.com', 'Mot de passe': 'correct1horse' });
  await pressButton('Se connecter');

  await waitFor(() => expect(useSessionStore.getState().session).not.toBeNull());
  expect(request.mock.calls[0]?.[0].body).toMatchObject({ language: 'fr' });
});

test('shows wrong credentials inline', async () => {
  mockApi('POST /auth/signin', buildErrorResponse(401, 'invalid_credentials'));

  await submitSignIn();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'The email or the password is incorrect.',
  );
});

test('asks to wait after too many attempts', async () => {
  mockApi('POST /auth/signin', buildErrorResponse(429, 'too_many_requests'));

  await submitSignIn();

  expect(await screen.findByText(/^Too many attempts/)).toBeOnTheScreen();
});

test('explains an expired session', async () => {
  await renderApp(<SignInScreen />);

  act(expireSession);

  expect(screen.getByText('You were signed out')).toBeOnTheScreen();
});

test('goes back to Welcome when it is the first screen', async () => {
  await renderApp('/sign-in');
  act(expireSession);

  await pressButton('Back');

  expect(getCurrentLocation().pathname).toBe('/welcome');
});
