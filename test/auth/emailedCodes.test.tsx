import { screen, waitFor } from '@testing-library/react-native';

import { AcceptInvitationScreen } from '@/components/auth/AcceptInvitationScreen';
import { ForgotPasswordScreen } from '@/components/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '@/components/auth/ResetPasswordScreen';
import { useSessionStore } from '@/store/session';
import { buildUser } from '@test/factories/user';
import { fillFields, pressButton } from '@test/support/forms';
import { buildErrorResponse, mockApi, NO_CONNECTION } from '@test/support/mockApi';
import { getCurrentLocation, renderApp } from '@test/support/render';

const email = 'client@example.com';
const code = '12345678';
const password = 'another2horse';
const INVALID_CODE = buildErrorResponse(422, 'validation_error', {
  fields: [{ field: 'code', code: 'invalid_code' }],
});

describe('Forgot password', () => {
  test('opens Reset password once the code is requested', async () => {
    mockApi('POST /auth/forgot');
    await renderApp(<ForgotPasswordScreen />);
    fillFields({ Email: email });

    await pressButton('Send code');

    await waitFor(() =>
      expect(getCurrentLocation()).toMatchObject({
        pathname: '/reset-password',
        params: { email },
      }),
    );
  });

  test('stays open when there is no connection', async () => {
    mockApi('POST /auth/forgot', NO_CONNECTION);
    await renderApp(<ForgotPasswordScreen />);
    fillFields({ Email: email });

    await pressButton('Send code');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
    expect(getCurrentLocation().pathname).toBe('/');
  });

  test('requests no new code for a user who already has one', async () => {
    await renderApp(<ForgotPasswordScreen />);
    fillFields({ Email: email });

    await pressButton('I already have a code');

    await waitFor(() => expect(getCurrentLocation().pathname).toBe('/reset-password'));
  });
});

describe('Reset password', () => {
  async function submitReset() {
    await renderApp(<ResetPasswordScreen />, { params: { email } });
    fillFields({ Code: code, 'New password': password, 'Confirm password': password });
    await pressButton('Reset password');
  }

  test('signs in with the new password', async () => {
    const request = mockApi('POST /auth/reset', { token: 'new-token', user: buildUser() });

    await submitReset();

    await waitFor(() => expect(useSessionStore.getState().session?.token).toBe('new-token'));
    expect(request.mock.calls[0]?.[0].body).toEqual({ email, code, password });
  });

  test('shows a wrong code inline', async () => {
    mockApi('POST /auth/reset', INVALID_CODE);

    await submitReset();

    expect(await screen.findByRole('alert')).toHaveTextContent(/^This code is incorrect/);
  });

  test('sends a new code on request', async () => {
    const request = mockApi('POST /auth/forgot');
    await renderApp(<ResetPasswordScreen />, { params: { email } });

    await pressButton('Send a new code');

    expect(await screen.findByText('A new code is on its way')).toBeOnTheScreen();
    expect(request.mock.calls[0]?.[0].body).toEqual({ email });
  });

  test('asks for the email first when a link has none', async () => {
    await renderApp('/reset-password');

    expect(getCurrentLocation().pathname).toBe('/forgot-password');
  });
});

describe('Accept invitation', () => {
  async function submitInvitationFromLink() {
    await renderApp(<AcceptInvitationScreen />, { params: { email, code } });
    fillFields({
      'Last name': 'Roux',
      'First name': 'Hélène',
      Phone: '0612345678',
      Password: password,
      'Confirm password': password,
    });
    await pressButton('Join the shop');
  }

  test('joins the shop with the email and code of the link', async () => {
    const user = buildUser({ role: 'merchant' });
    const request = mockApi('POST /auth/accept-invitation', { token: 'new-token', user });

    await submitInvitationFromLink();

    await waitFor(() => expect(useSessionStore.getState().session?.role).toBe('merchant'));
    expect(request.mock.calls[0]?.[0].body).toMatchObject({ email, code, firstName: 'Hélène' });
  });

  test('shows an expired code inline', async () => {
    mockApi('POST /auth/accept-invitation', INVALID_CODE);

    await submitInvitationFromLink();

    expect(await screen.findByRole('alert')).toHaveTextContent(/^This code is incorrect/);
  });
});
