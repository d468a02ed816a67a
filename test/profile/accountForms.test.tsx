import { screen, waitFor } from '@testing-library/react-native';

import { DeleteAccountScreen } from '@/components/profile/DeleteAccountScreen';
import { DetailsScreen } from '@/components/profile/DetailsScreen';
import { PasswordScreen } from '@/components/profile/PasswordScreen';
import { useSessionStore } from '@/store/session';
import { buildUser } from '@test/factories/user';
import { fillFields, pressButton } from '@test/support/forms';
import { buildErrorResponse, mockApi, NO_CONNECTION } from '@test/support/mockApi';
import { mockOrderList } from '@test/support/mockOrders';
import { renderApp } from '@test/support/render';

function buildFieldError(field: string, code: string) {
  return buildErrorResponse(422, 'validation_error', { fields: [{ field, code }] });
}

describe('Name and phone', () => {
  async function saveFirstName(firstName: string, user = buildUser()) {
    mockApi('GET /me', user);
    await renderApp(<DetailsScreen />, { role: user.role });
    await screen.findByLabelText('First name');
    fillFields({ 'First name': firstName });
    await pressButton('Save');
  }

  test('sends only the edited field', async () => {
    const request = mockApi('PATCH /me', buildUser({ firstName: 'Zoé' }));

    await saveFirstName('Zoé');

    expect(await screen.findByText('Details saved')).toBeOnTheScreen();
    expect(request.mock.calls[0]?.[0].body).toEqual({ firstName: 'Zoé' });
  });

  test('requires no phone from an operator who has none', async () => {
    mockApi('PATCH /me', buildUser());

    await saveFirstName('Zoé', buildUser({ role: 'operator', phone: null }));

    expect(await screen.findByText('Details saved')).toBeOnTheScreen();
  });

  test('keeps the edit when there is no connection', async () => {
    mockApi('PATCH /me', NO_CONNECTION);

    await saveFirstName('Zoé');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
    expect(screen.getByLabelText('First name')).toHaveDisplayValue('Zoé');
  });

  test('shows the form after a retry of a failed load', async () => {
    mockApi('GET /me', NO_CONNECTION);
    await renderApp(<DetailsScreen />, { role: 'customer' });
    await screen.findByText('No connection');
    mockApi('GET /me', buildUser());

    await pressButton('Retry');

    expect(await screen.findByLabelText('Last name')).toHaveDisplayValue('Martin');
  });
});

describe('Change password', () => {
  async function submitPasswords() {
    await renderApp(<PasswordScreen />, { role: 'customer' });
    fillFields({
      'Current password': 'correct1horse',
      'New password': 'another2horse',
      'Confirm password': 'another2horse',
    });
    await pressButton('Save password');
  }

  test('sends the current and the new password', async () => {
    const request = mockApi('POST /me/password');

    await submitPasswords();

    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
    expect(request.mock.calls[0]?.[0].body).toEqual({
      currentPassword: 'correct1horse',
      newPassword: 'another2horse',
    });
  });

  test('shows a wrong current password inline', async () => {
    mockApi('POST /me/password', buildFieldError('currentPassword', 'wrong_password'));

    await submitPasswords();

    expect(await screen.findByRole('alert')).toHaveTextContent('This password is incorrect.');
  });
});

describe('Delete account', () => {
  async function submitDeletion() {
    mockOrderList();
    await renderApp(<DeleteAccountScreen />, { role: 'customer' });
    fillFields({ 'Enter your password to confirm': 'correct1horse' });
    await pressButton('Delete my account');
  }

  test('ends the session once the account is deleted', async () => {
    const request = mockApi('DELETE /me');

    await submitDeletion();

    await waitFor(() => expect(useSessionStore.getState().session).toBeNull());
    expect(request.mock.calls[0]?.[0].body).toEqual({ password: 'correct1horse' });
  });

  test('explains that an active order blocks the deletion', async () => {
    mockApi('DELETE /me', buildErrorResponse(409, 'active_orders'));

    await submitDeletion();

    expect(await screen.findByText('An order is in progress')).toBeOnTheScreen();
    expect(useSessionStore.getState().session).not.toBeNull();
  });

  test('shows a wrong password inline', async () => {
    mockApi('DELETE /me', buildFieldError('password', 'wrong_password'));

    await submitDeletion();

    expect(await screen.findByRole('alert')).toHaveTextContent('This password is incorrect.');
  });
});
