import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { isNoConnectionError } from '@/apis/errors';
import { Button, Text } from '@/components/core';
import { useShops } from '@/hooks/useShops';
import { useSignOut } from '@/hooks/useSignOut';
import { endSession, SESSION_STORAGE_KEY, startSession, useSessionStore } from '@/store/session';
import { buildSession } from '@test/factories/session';
import { buildShop } from '@test/factories/shop';
import { createFakeAdapters } from '@test/support/fakeAdapters';
import { buildErrorResponse, mockApi, NO_CONNECTION } from '@test/support/mockApi';
import { getCurrentLocation, renderApp } from '@test/support/render';

import { renderLayouts } from './renderLayouts';

const SHOP_A = { items: [buildShop({ name: 'Shop A' })] };
const SHOP_B = { items: [buildShop({ name: 'Shop B' })] };
const CREDENTIALS_B = { token: 'token-b', user: { id: 'merchant-b', role: 'merchant' } } as const;
const NO_ANSWER = () => new Promise(() => {});

function ShopNames() {
  const { data: shops, error } = useShops();
  return (
    <>
      <Text>{shops?.map((shop) => shop.name).join() ?? 'Loading'}</Text>
      {isNoConnectionError(error) && <Text>Offline</Text>}
    </>
  );
}

function SignOutButton() {
  const signOut = useSignOut();
  return <Button label="Sign out" onPress={() => signOut.mutate()} />;
}

async function getStoredText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function renderCachedShopA(role: 'customer' | 'merchant') {
  mockApi('GET /shops', SHOP_A);
  await renderApp(<ShopNames />, { role });
  await waitFor(async () => expect(await getStoredText()).toContain('Shop A'));
}

/** Keeps only what is in storage, like a new process. */
function stopApp() {
  screen.unmount();
  useSessionStore.setState({ isRestored: false });
}

describe('cached shops', () => {
  test('are shown on a warm start before the network answers', async () => {
    await renderCachedShopA('customer');
    stopApp();
    mockApi('GET /shops', NO_ANSWER);

    await renderApp(<ShopNames />, { role: 'customer' });

    expect(await screen.findByText('Shop A')).toBeOnTheScreen();
  });

  test('are replaced when the network answers', async () => {
    await renderCachedShopA('customer');
    stopApp();
    mockApi('GET /shops', SHOP_B);

    await renderApp(<ShopNames />, { role: 'customer' });

    expect(await screen.findByText('Shop B')).toBeOnTheScreen();
  });

  test('stay beside the connection error after an offline restart', async () => {
    await renderCachedShopA('customer');
    stopApp();
    mockApi('GET /shops', NO_CONNECTION);

    await renderApp(<ShopNames />, { role: 'customer' });

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('Shop A')).toBeOnTheScreen();
  });
});

describe('a device that signs out of shop A and into shop B', () => {
  async function switchToShopB() {
    await act(async () => endSession());
    await act(async () => startSession(CREDENTIALS_B));
  }

  test("shows none of A's cached data", async () => {
    await renderCachedShopA('merchant');
    mockApi('GET /shops', NO_CONNECTION);

    await switchToShopB();

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
    expect(screen.queryByText('Shop A')).not.toBeOnTheScreen();
  });

  test("stores none of A's data", async () => {
    await renderCachedShopA('merchant');
    mockApi('GET /shops', NO_ANSWER);

    await switchToShopB();

    expect(await getStoredText()).not.toContain('Shop A');
  });

  test('ignores a late answer to a request of A', async () => {
    let answerRequest!: (body: object) => void;
    const request = mockApi(
      'GET /shops',
      () => new Promise((resolve) => (answerRequest = resolve)),
    );
    await renderApp(<ShopNames />, { role: 'merchant' });
    await waitFor(() => expect(request).toHaveBeenCalled());
    mockApi('GET /shops', SHOP_B);
    await switchToShopB();

    await act(async () => answerRequest(SHOP_A));

    expect(await screen.findByText('Shop B')).toBeOnTheScreen();
    expect(screen.queryByText('Shop A')).not.toBeOnTheScreen();
  });

  test("dismisses A's system notifications", async () => {
    const adapters = createFakeAdapters();
    await renderApp(<Text>Board</Text>, { role: 'merchant', adapters });

    await switchToShopB();

    expect(adapters.notifications.dismissAllNotifications).toHaveBeenCalledTimes(1);
  });
});

test('a session survives a restart', async () => {
  const adapters = createFakeAdapters();
  await renderLayouts('/', { adapters });
  await act(async () => startSession({ token: 'token', user: { id: 'user-1', role: 'customer' } }));
  stopApp();

  await renderLayouts('/', { adapters });

  expect(getCurrentLocation().pathname).toBe('/shops');
});

test('an unreadable token storage opens Welcome', async () => {
  const adapters = createFakeAdapters();
  adapters.tokenStorage.getItem.mockRejectedValue(new Error('Could not decrypt'));

  await renderLayouts('/', { adapters });

  expect(getCurrentLocation().pathname).toBe('/welcome');
});

test('a 401 returns to Sign in', async () => {
  mockApi('GET /shops', buildErrorResponse(401, 'unauthorized'));

  await renderLayouts('/', { role: 'customer', home: <ShopNames /> });

  await waitFor(() => expect(getCurrentLocation().pathname).toBe('/sign-in'));
});

test('signing out revokes the token on the server', async () => {
  const request = mockApi('POST /auth/signout');
  await renderApp(<SignOutButton />, { session: buildSession('customer', { token: 'token-1' }) });

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  await waitFor(() => expect(useSessionStore.getState().session).toBeNull());
  expect(request.mock.lastCall?.[0].headers.Authorization).toBe('Bearer token-1');
});

test('signing out with no connection still removes the stored token', async () => {
  mockApi('POST /auth/signout', NO_CONNECTION);
  const adapters = createFakeAdapters();
  await renderApp(<SignOutButton />, { role: 'customer', adapters });

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  await waitFor(() =>
    expect(adapters.tokenStorage.removeItem).toHaveBeenCalledWith(SESSION_STORAGE_KEY),
  );
});
