import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { Text } from '@/components/core';
import { endSession, startSession } from '@/store/session';
import { createFakeAdapters } from '@test/support/fakeAdapters';
import { getCurrentLocation } from '@test/support/render';

import { renderLayouts } from './renderLayouts';

test.each([
  [undefined, '/welcome'],
  ['customer', '/shops'],
  ['merchant', '/board'],
  ['operator', '/partners'],
] as const)('role %s starts on %s', async (role, expectedPath) => {
  await renderLayouts('/', { role });

  expect(getCurrentLocation().pathname).toBe(expectedPath);
});

test.each([
  [undefined, '/cart', '/welcome'],
  [undefined, '/account', '/welcome'],
  ['customer', '/board', '/shops'],
  ['customer', '/sign-in', '/shops'],
  ['merchant', '/partners', '/board'],
  ['operator', '/cart', '/partners'],
] as const)('role %s is redirected from %s to %s', async (role, link, expectedPath) => {
  await renderLayouts(link, { role });

  expect(getCurrentLocation().pathname).toBe(expectedPath);
});

test('signing in opens the home of the role', async () => {
  await renderLayouts('/sign-in');

  await act(async () => startSession({ token: 'token', user: { id: 'user-1', role: 'operator' } }));

  expect(getCurrentLocation().pathname).toBe('/partners');
});

test('signing out leaves no screen of the account to go back to', async () => {
  await renderLayouts('/', { role: 'customer' });
  await act(async () => router.push('/account'));

  await act(async () => endSession());

  expect(getCurrentLocation().pathname).toBe('/welcome');
  expect(router.canGoBack()).toBe(false);
});

test('Back from a linked order opens Shops', async () => {
  await renderLayouts('/order/order-1', { role: 'customer' });

  await act(async () => router.back());

  expect(getCurrentLocation().pathname).toBe('/shops');
});

test('pressing a tab selects it and opens its screen', async () => {
  await renderLayouts('/', { role: 'customer' });

  fireEvent.press(screen.getByRole('tab', { name: 'My Orders' }));

  expect(await screen.findByRole('tab', { name: 'My Orders', selected: true })).toBeOnTheScreen();
  expect(getCurrentLocation().pathname).toBe('/orders');
});

test('the not-found screen leads back to the home of the role', async () => {
  await renderLayouts('/no-such-page', { role: 'customer' });

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Back to home' })));

  expect(getCurrentLocation().pathname).toBe('/shops');
});

test('a screen that crashed is shown again after a retry', async () => {
  jest.mocked(console.error).mockImplementation(() => {});
  let isBroken = true;
  function UnreliableScreen() {
    if (isBroken) {
      throw new Error('Render failed');
    }
    return <Text>Recovered</Text>;
  }
  await renderLayouts('/', { role: 'customer', home: <UnreliableScreen /> });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  isBroken = false;
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Retry' })));

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});

describe('a pressed notification', () => {
  async function renderAndPress(role: 'customer' | 'merchant', openPath: string) {
    const adapters = createFakeAdapters();
    await renderLayouts('/', { role, adapters });
    await act(async () => router.navigate(openPath));
    const [listener] = adapters.notifications.subscribeToPresses.mock.lastCall!;
    await act(async () => listener('order-7'));
  }

  test.each(['/shops', '/cart', '/order/order-1', '/account'])(
    "opens the customer's order from %s",
    async (openPath) => {
      await renderAndPress('customer', openPath);

      expect(getCurrentLocation().pathname).toBe('/order/order-7');
    },
  );

  test.each(['/board', '/sales', '/account'])('opens the board from %s', async (openPath) => {
    await renderAndPress('merchant', openPath);

    expect(getCurrentLocation()).toMatchObject({
      pathname: '/board',
      params: { orderId: 'order-7' },
    });
    expect(router.canDismiss()).toBe(false);
  });

  test('opens the order when it launched the app', async () => {
    const adapters = createFakeAdapters();
    adapters.notifications.subscribeToPresses.mockImplementationOnce((listener) => {
      listener('order-7');
      return () => {};
    });

    await renderLayouts('/', { role: 'customer', adapters });

    expect(getCurrentLocation().pathname).toBe('/order/order-7');
  });
});
