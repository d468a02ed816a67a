import { screen, userEvent } from '@testing-library/react-native';

import type { ShopOverview } from '@/apis/operations';
import { OverviewScreen } from '@/components/operations/OverviewScreen';
import { getTimeFromNow } from '@test/factories/order';
import { layOutLists } from '@test/support/layOutLists';
import { mockApi, NO_CONNECTION } from '@test/support/mockApi';
import { getCurrentLocation, renderApp } from '@test/support/render';

function buildShopOverview(overrides: Partial<ShopOverview> = {}): ShopOverview {
  return {
    id: 'shop-1',
    name: 'Maison Garnier',
    category: 'bakery',
    address: '12 rue de la Roquette, 75011 Paris',
    phone: '+33199001234',
    status: 'active',
    orderCount: 40,
    expiredCount: 1,
    expiryRate: 0.025,
    medianWaitSeconds: 90,
    boardSeenAt: getTimeFromNow(0),
    stuckOrderNumber: null,
    attentionReasons: [],
    ...overrides,
  };
}

async function renderOverview(shops: ShopOverview[]) {
  const request = mockApi('GET /admin/overview', { orderCount: 120, expiryRate: 0.01, shops });
  await renderApp(<OverviewScreen />, { role: 'operator' });
  await screen.findByText('120');
  await layOutLists();
  return request;
}

test('shows a shop’s orders, expiry rate and median wait', async () => {
  await renderOverview([buildShopOverview()]);

  expect(await screen.findByText('40')).toBeOnTheScreen();
  expect(screen.getByText('2.5%')).toBeOnTheScreen();
  expect(screen.getByText('1.5 min')).toBeOnTheScreen();
});

test.each([
  [getTimeFromNow(0), 'Board online'],
  [getTimeFromNow(-190), 'Board last online 3 h ago'],
  [null, 'Board never opened'],
])('says when the board was last online (%#)', async (boardSeenAt, text) => {
  await renderOverview([buildShopOverview({ boardSeenAt })]);

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('says why a shop needs attention', async () => {
  await renderOverview([buildShopOverview({ attentionReasons: ['self_paused'] })]);

  expect(await screen.findByRole('heading', { name: 'Needs attention' })).toBeOnTheScreen();
  expect(screen.getByText('Paused automatically')).toBeOnTheScreen();
});

test('opens a stuck order', async () => {
  await renderOverview([buildShopOverview({ stuckOrderNumber: 'K7M2P9' })]);

  await userEvent.press(await screen.findByRole('button', { name: 'Review order K7M2P9' }));

  expect(getCurrentLocation().pathname).toBe('/order-lookup/K7M2P9');
});

test('asks for the chosen period', async () => {
  const request = await renderOverview([buildShopOverview()]);

  await userEvent.press(await screen.findByText('30 days'));

  await screen.findByText('120');
  expect(request.mock.lastCall?.[0].params).toEqual({ days: 30 });
});

test('finds a shop whatever the accents', async () => {
  await renderOverview([
    buildShopOverview(),
    buildShopOverview({ id: 'shop-2', name: 'Épicerie du Trône' }),
  ]);

  await userEvent.type(await screen.findByLabelText('Search by name or address'), 'trone');

  expect(screen.getByText('Épicerie du Trône')).toBeOnTheScreen();
  expect(screen.queryByText('Maison Garnier')).not.toBeOnTheScreen();
});

test('mounts only the visible shops among 2,000', async () => {
  await renderOverview(
    Array.from({ length: 2000 }, (_, index) => buildShopOverview({ id: `shop-${index}` })),
  );

  expect((await screen.findAllByText('Maison Garnier')).length).toBeLessThan(20);
});

test('leads to Partner Admin when there is no shop', async () => {
  mockApi('GET /admin/overview', { orderCount: 0, expiryRate: null, shops: [] });
  await renderApp(<OverviewScreen />, { role: 'operator' });

  await userEvent.press(await screen.findByRole('button', { name: 'See partners' }));

  expect(getCurrentLocation().pathname).toBe('/partners');
});

test('offers a retry when loading fails', async () => {
  mockApi('GET /admin/overview', NO_CONNECTION);

  await renderApp(<OverviewScreen />, { role: 'operator' });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
