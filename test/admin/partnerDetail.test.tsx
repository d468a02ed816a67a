import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { PartnerDetail } from '@/apis/partners';
import { EditShopScreen } from '@/components/admin/EditShopScreen';
import { PartnerScreen } from '@/components/admin/PartnerScreen';
import { buildInvitation, buildPartner } from '@test/factories/partner';
import { waitForRequestBody } from '@test/support/controls';
import { pressButton } from '@test/support/forms';
import { buildErrorResponse, mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/render';

function mockPartner(overrides: Partial<PartnerDetail> = {}) {
  mockApi('GET /admin/shops/shop-1', buildPartner(overrides));
}

async function renderPartner(
  overrides: Partial<PartnerDetail> = {},
  element = <PartnerScreen shopId="shop-1" />,
) {
  mockPartner(overrides);
  await renderApp(element, { role: 'operator' });
  await screen.findByText('Maison Garnier');
}

async function inviteStaff(email: string) {
  await pressButton('Invite staff');
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  await pressButton('Send invitation');
}

test('lists an invitation once it is sent', async () => {
  await renderPartner();
  const inviteRequest = mockApi('POST /admin/shops/shop-1/invitations');
  mockPartner({ invitations: [buildInvitation()] });

  await inviteStaff(' nadia@example.com ');

  await waitForRequestBody(inviteRequest, { email: 'nadia@example.com' });
  expect(await screen.findByRole('button', { name: 'nadia@example.com' })).toBeOnTheScreen();
});

test('shows under the field that the email has an account', async () => {
  await renderPartner();
  const fields = [{ field: 'email', code: 'email_taken' }];
  mockApi(
    'POST /admin/shops/shop-1/invitations',
    buildErrorResponse(409, 'email_taken', { fields }),
  );

  await inviteStaff('louis@example.com');

  expect(await screen.findByRole('alert')).toHaveTextContent(/already/);
});

test('resends an expired invitation', async () => {
  await renderPartner({ invitations: [buildInvitation({ expiresAt: '2020-01-01T00:00:00Z' })] });
  const resendRequest = mockApi('POST /admin/invitations/invitation-1/resend');

  fireEvent.press(screen.getByText('Expired. Tap to resend.'));
  await pressButton('Resend invitation');

  await waitFor(() => expect(resendRequest).toHaveBeenCalledTimes(1));
});

test('revokes an invitation', async () => {
  await renderPartner({ invitations: [buildInvitation()] });
  mockApi('DELETE /admin/invitations/invitation-1');
  mockPartner({ invitations: [] });

  await pressButton('nadia@example.com');
  await pressButton('Revoke invitation');

  await waitFor(() => expect(screen.queryByText('Invitations')).not.toBeOnTheScreen());
});

test('removes a staff member after a confirmation', async () => {
  await renderPartner();
  mockApi('DELETE /admin/shops/shop-1/staff/merchant-1');
  mockPartner({ staff: [], staffCount: 0 });

  await pressButton('Remove Louis Garnier');
  await pressButton('Remove from the shop');

  expect(await screen.findByText('Missing: staff')).toBeOnTheScreen();
});

test('does not suspend a shop without a reason', async () => {
  await renderPartner();

  await pressButton('Suspend shop');
  await pressButton('Suspend');

  expect(await screen.findByText('This field is required.')).toBeOnTheScreen();
});

test('suspends a shop with its reason', async () => {
  await renderPartner();
  const suspendRequest = mockApi('POST /admin/shops/shop-1/suspend');

  await pressButton('Suspend shop');
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Roadworks');
  await pressButton('Suspend');

  await waitForRequestBody(suspendRequest, { reason: 'Roadworks' });
});

test('reactivates a suspended shop', async () => {
  await renderPartner({ status: 'suspended' });
  mockApi('POST /admin/shops/shop-1/reactivate');
  mockPartner({ status: 'active' });

  await pressButton('Reactivate shop');

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('renaming a shop keeps its position and its own category', async () => {
  await renderPartner(
    { category: 'Torréfacteur', phone: null },
    <EditShopScreen shopId="shop-1" />,
  );
  const updateRequest = mockApi('PATCH /shops/shop-1', buildPartner());

  fireEvent.changeText(screen.getByLabelText('Shop name'), 'Chez Louis');
  await pressButton('Save');

  const { address, lat, lng } = buildPartner();
  const body = { name: 'Chez Louis', category: 'Torréfacteur', phone: null, address, lat, lng };
  await waitForRequestBody(updateRequest, body);
});
