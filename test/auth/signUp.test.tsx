import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { SignUpScreen } from '@/components/auth/SignUpScreen';
import { useSessionStore } from '@/store/session';
import { buildUser } from '@test/factories/user';
import { fillFields, pressButton } from '@test/support/forms';
import { buildErrorResponse, mockApi, NO_CONNECTION } from '@test/support/mockApi';
import { getCurrentLocation, renderApp } from '@test/support/render';

const VALID_FIELDS = {
  'Last name': 'Martin',
  'First name': 'Camille',
  Phone: '06 12 34 56 78',
  Email: 'client@example.com',
  Password: 'correct1horse',
  'Confirm password': 'correct1horse',
};
const AUTH_RESPONSE = { token: 'new-token', user: buildUser() };
const EMAIL_TAKEN = buildErrorResponse(409, 'email_taken', {
  fields: [{ field: 'email', code: 'email_taken' }],
});

async function submitSignUp(overrides: Record<string, string> = {}) {
  await renderApp(<SignUpScreen />);
  fillFields({ ...VALID_FIELDS, ...overrides });
  await pressButton('Create account');
}

async function waitForSession() {
  await waitFor(() => expect(useSessionStore.getState().session?.token).toBe('new-token'));
}

async function leaveSignUpAfterTyping(lastName: string) {
  await renderApp('/welcome');
  await pressButton('Create account');
  fillFields({ 'Last name': lastName });
  await pressButton('Back');
}

test('sends the fields and starts the session', async () => {
  const request = mockApi('POST /auth/signup', AUTH_RESPONSE);

  await submitSignUp();

  await waitForSession();
  expect(request.mock.calls[0]?.[0].body).toEqual({
    lastName: 'Martin',
    firstName: 'Camille',
    phone: '06 12 34 56 78',
    email: 'client@example.com',
    password: 'correct1horse',
  });
});

test.each(['0692 00 00 00', '+33 (0)1 99 00 12 34'])(
  'sends the phone %s as typed',
  async (phone) => {
    const request = mockApi('POST /auth/signup', AUTH_RESPONSE);

    await submitSignUp({ Phone: phone });

    await waitForSession();
    expect(request.mock.calls[0]?.[0].body).toMatchObject({ phone });
  },
);

test.each([
  ['Last name', '  ', /^This field is required/],
  ['Phone', '06 12', /^Enter a valid number/],
  ['Email', 'client@example', /^Enter an email such as/],
  ['Confirm password', 'other1horse', /^The two passwords do not match/],
])('shows an inline error when %s is "%s"', async (label, value, expectedMessage) => {
  await submitSignUp({ [label]: value });

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test.each(['short1', 'lettersonly', '123456789'])('refuses the password "%s"', async (password) => {
  await submitSignUp({ Password: password, 'Confirm password': password });

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Use at least 8 characters/);
});

test('ticks each password rule while the user types', async () => {
  await renderApp(<SignUpScreen />);

  fillFields({ Password: 'é1' });

  expect(await screen.findByLabelText('A letter: done')).toBeOnTheScreen();
  expect(screen.getByLabelText('A digit: done')).toBeOnTheScreen();
  expect(screen.getByLabelText('8 characters or more: missing')).toBeOnTheScreen();
});

test('shows a duplicate email inline and starts no session', async () => {
  mockApi('POST /auth/signup', EMAIL_TAKEN);

  await submitSignUp();

  expect(await screen.findByRole('alert')).toHaveTextContent('An account already uses this email.');
  expect(useSessionStore.getState().session).toBeNull();
});

test('offers to sign in with a duplicate email', async () => {
  mockApi('POST /auth/signup', EMAIL_TAKEN);
  await renderApp('/sign-up');
  fillFields(VALID_FIELDS);
  await pressButton('Create account');

  await pressButton('Sign in with this email');

  expect(getCurrentLocation().pathname).toBe('/sign-in');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('client@example.com');
});

test('keeps what was typed when there is no connection', async () => {
  mockApi('POST /auth/signup', NO_CONNECTION);

  await submitSignUp();

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct1horse');
});

test('ignores the return key while the request is running', async () => {
  const request = mockApi('POST /auth/signup', () => new Promise(() => {}));
  await submitSignUp();
  await waitFor(() => expect(request).toHaveBeenCalled());

  fireEvent(screen.getByLabelText('Confirm password'), 'submitEditing');

  expect(await screen.findByRole('button', { name: 'Create account' })).toBeBusy();
  expect(request).toHaveBeenCalledTimes(1);
});

test('leaves an untouched form without a question', async () => {
  await leaveSignUpAfterTyping('');

  expect(getCurrentLocation().pathname).toBe('/welcome');
});

test('keeps typed text when the user chooses to keep editing', async () => {
  await leaveSignUpAfterTyping('Martin');

  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Last name')).toHaveDisplayValue('Martin');
});

test('leaves the form once the user discards it', async () => {
  await leaveSignUpAfterTyping('Martin');

  await pressButton('Discard');

  expect(getCurrentLocation().pathname).toBe('/welcome');
});

test("asks before the system's back action discards typed text", async () => {
  await renderApp('/welcome');
  await pressButton('Create account');
  fillFields({ 'Last name': 'Martin' });

  await act(async () => router.back());

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  expect(getCurrentLocation().pathname).toBe('/sign-up');
});
