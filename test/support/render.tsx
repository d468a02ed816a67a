import { act, render } from '@testing-library/react-native';
import { ExpoRoot, Stack, useGlobalSearchParams, usePathname } from 'expo-router';
import { inMemoryContext, requireContext } from 'expo-router/internal/testing';
import path from 'node:path';
import { type ComponentProps, type ReactElement, useEffect } from 'react';

import { AdaptersContext } from '@/adapters/context';
import type { Adapters } from '@/adapters/types';
import { AppProviders } from '@/components/app/AppProviders';
import type { Language } from '@/locales/i18n';
import { setLanguageOverride } from '@/store/language';
import { type Role, type Session, SESSION_STORAGE_KEY } from '@/store/session';

import { buildSession } from '../factories/session';
import { createFakeAdapters } from './fakeAdapters';

type RouteContext = ComponentProps<typeof ExpoRoot>['context'];

interface RenderOptions {
  /** Signs in as `buildSession(role)`. With neither `role` nor `session`, nobody is signed in. */
  role?: Role;
  session?: Session;
  language?: Language;
  adapters?: Adapters;
  /** What `useLocalSearchParams` returns. */
  params?: Record<string, string>;
  /** Replaces the route files of src/app when a path is opened. */
  routes?: RouteContext;
}

let currentLocation = { pathname: '/', params: {} };

/** Returns where the router is, such as `{ pathname: '/order/order-1', params: {...} }`. */
export function getCurrentLocation() {
  return currentLocation;
}

function LocationRecorder() {
  const pathname = usePathname();
  const params = useGlobalSearchParams();
  useEffect(() => {
    currentLocation = { pathname, params };
  }, [pathname, params]);
  return null;
}

function createElementRoutes(element: ReactElement) {
  return inMemoryContext({
    _layout: () => (
      <AppProviders>
        <Stack screenOptions={{ headerShown: false }} />
      </AppProviders>
    ),
    index: () => element,
    '[...segments]': () => null,
  });
}

/**
 * Starts the app on fake adapters. A path opens that route among the app's real routes. An element
 * is rendered alone inside the app's providers, and every navigation from it leads to an empty screen.
 */
export async function renderApp(target: string | ReactElement, options: RenderOptions = {}) {
  const { role, language, params, adapters = createFakeAdapters() } = options;
  const session = options.session ?? (role && buildSession(role));
  if (session) {
    await adapters.tokenStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
  }
  if (language) {
    setLanguageOverride(language);
  }

  const isPath = typeof target === 'string';
  const routes = isPath
    ? (options.routes ?? requireContext(path.resolve(__dirname, '../../src/app')))
    : createElementRoutes(target);
  const query = params ? `?${new URLSearchParams(params)}` : '';

  const view = render(
    <AdaptersContext value={adapters}>
      <ExpoRoot context={routes} location={`${isPath ? target : '/'}${query}`} />
      <LocationRecorder />
    </AdaptersContext>,
  );
  // Lets the app restore its session and mount its first screen.
  await act(async () => {});
  return view;
}
