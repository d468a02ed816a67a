import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { Text } from '@/components/core';
import { useIsOnline } from '@/hooks/useIsOnline';
import { renderApp } from '@test/support/render';

function NetworkState() {
  return <Text>{useIsOnline() ? 'Online' : 'Offline'}</Text>;
}

test.each([
  [false, 'Offline'],
  [null, 'Online'],
])('a network with isConnected %s is %s', async (isConnected, expectedText) => {
  await renderApp(<NetworkState />);
  const [reportNetwork] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

  act(() => reportNetwork({ isConnected } as NetInfoState));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['background', false],
  ['inactive', true],
] as const)('the app state %s gives isFocused %s', async (appState, expectedFocus) => {
  await renderApp(<NetworkState />);

  act(() => {
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(appState));
  });

  expect(focusManager.isFocused()).toBe(expectedFocus);
});
