import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, notifyManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { act, cleanup, configure } from '@testing-library/react-native';
import { format } from 'node:util';
import { Dimensions } from 'react-native';

import { apiClient } from '@/apis/client';
import { durations } from '@/constants';
import { setLiveStatus } from '@/hooks/useLiveStatus';
import { synchroniseServerClock } from '@/lib/serverClock';
import { useLanguageStore } from '@/store/language';
import { useSessionStore } from '@/store/session';

import { buildUser } from '../factories/user';
import { streamConnections } from './fakeEventStream';
import { handleRequest, mockApi, resetMockApi, unexpectedRequests } from './mockApi';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
// An animated sheet unmounts on a timer, which moves its toast at an arbitrary point of a test.
jest.mock('react-native-actions-sheet', () => {
  const { createElement } = jest.requireActual('react');
  const library = jest.requireActual('react-native-actions-sheet');
  return {
    ...library,
    __esModule: true,
    default: (props: object) => createElement(library.default, { ...props, animated: false }),
  };
});
// The app's timers fire between two steps of a test, outside its own act() calls.
jest.mock('@/lib/timers', () => {
  const timers = jest.requireActual('@/lib/timers');
  const testingLibrary = jest.requireActual('@testing-library/react-native');
  return {
    ...timers,
    subscribeToTicks: (listener: () => void) =>
      timers.subscribeToTicks(() => testingLibrary.act(listener)),
    scheduleCallback: (callback: () => void, delayMs: number) =>
      timers.scheduleCallback(() => testingLibrary.act(callback), delayMs),
  };
});
jest.mock('expo/fetch', () => ({ fetch: require('./fakeEventStream').fetchEventStream }));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }));

configure({ asyncUtilTimeout: 10_000 });

// Query results arrive on a timer, outside the test's own act() calls.
notifyManager.setNotifyFunction((notify) => act(notify));

// A cache's garbage collection timer would keep the Jest worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(Number(timer)),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(Number(timer)),
});

apiClient.defaults.adapter = handleRequest;

// React Native's mock has the system text at 200%, which selects the large-text layouts.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

let consoleMessages: string[] = [];

// These library components end their animations on timers that no test can wrap in act().
const ANIMATION_ACT_WARNING =
  /^An update to (ForwardRef\(ActionSheet\)|Animated\(View\)|BottomTabView) inside a test/;

function recordConsoleMessage(...values: unknown[]) {
  const message = format(...values);
  if (!ANIMATION_ACT_WARNING.test(message)) consoleMessages.push(message);
}

beforeEach(async () => {
  consoleMessages = [];
  jest.spyOn(console, 'error').mockImplementation(recordConsoleMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordConsoleMessage);
  resetMockApi();
  // Every staff screen listens for new orders.
  mockApi('GET /shops/shop-1/board', { items: [] });
  // Every live connection checks the account's language.
  mockApi('GET /me', buildUser());
  streamConnections.length = 0;
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  setLiveStatus('connecting');
  synchroniseServerClock(new Date().toISOString());
  useSessionStore.setState(useSessionStore.getInitialState());
  useLanguageStore.setState(useLanguageStore.getInitialState());
  await AsyncStorage.clear();
});

afterEach(() => {
  cleanup();
  streamConnections.forEach(({ fail }) => fail(new Error('The test has ended')));
  jest.useRealTimers();
  expect({ consoleMessages, unexpectedRequests }).toEqual({
    consoleMessages: [],
    unexpectedRequests: [],
  });
});

// An animation's timer crashes Jest if it fires after teardown.
afterAll(() => new Promise((resolve) => setTimeout(resolve, durations.normal)));
