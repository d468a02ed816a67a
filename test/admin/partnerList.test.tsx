import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PartnersScreen } from '@/components/admin/PartnersScreen';
import { buildPartner, buildPartnerPage } from '@test/factories/partner';
import { pressControl } from '@test/support/controls';
import { pressButton } from '@test/support/forms';
import { layOutLists } from '@test/support/layOutLists';
import { mockApi, NO_CONNECTION } from '@test/support/mockApi';
import { getCurrentLocation, renderApp } from '@test/support/render';

async function renderPartners(response: object) {
  const listRequest = mockApi('GET /admin/shops', response);
  await renderApp(<PartnersScreen />, { role: 'operator' });
  return listRequest;
}

test('offers to add the first shop', async () => {
  await renderPartners(buildPartnerPage([]));

  await pressButton('Add the first shop');

  expect(getCurrentLocation().pathname).toBe('/partner/new');
});

test('shows each shop’s status and what it lacks', async () => {
  const partner = buildPartner({ status: 'suspended', hours: [], hasItems: false });
  await renderPartners(buildPartnerPage([partner]));

  await screen.findByRole('tab', { name: /^All.*1/ });
  await layOutLists();

  const name = /^Maison Garnier, Suspended, .*Missing: hours, items$/;
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('asks the server for the chosen status', async () => {
  const listRequest = await renderPartners(buildPartnerPage([buildPartner()]));

  await pressControl(/^Suspended/, 'tab');

  await waitFor(() => expect(listRequest.mock.lastCall?.[0].params.status).toBe('suspended'));
});

test('says when a search matches no shop', async () => {
  await renderPartners(({ params }: { params: { query: string } }) =>
    buildPartnerPage(params.query ? [] : [buildPartner()]),
  );

  fireEvent.changeText(screen.getByLabelText('Search by name or address'), 'lyon');

  expect(await screen.findByText('No shop matches')).toBeOnTheScreen();
});

test('loads the list on retry', async () => {
  await renderPartners(NO_CONNECTION);
  await screen.findByText('No connection');
  mockApi('GET /admin/shops', buildPartnerPage([]));

  await pressButton('Retry');

  expect(await screen.findByText('No partner shops yet')).toBeOnTheScreen();
});
