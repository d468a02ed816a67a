import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { ErrorState } from '@/components/core';
import { renderApp } from '@test/support/render';

test('shows the cause while the device has a network', async () => {
  await renderApp(<ErrorState message="The service is busy." onRetry={jest.fn()} />);

  expect(screen.getByText('The service is busy.')).toBeOnTheScreen();
});

test('says how to reconnect while the device has no network', async () => {
  await renderApp(<ErrorState message="The service is busy." onRetry={jest.fn()} />);

  act(() => onlineManager.setOnline(false));

  expect(screen.getByText(/^Check your Wi-Fi or mobile data/)).toBeOnTheScreen();
});
