import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { PermissionStatus } from '@/adapters/types';
import { LiveConnection } from '@/components/app/LiveConnection';
import { NotificationsDeniedBanner } from '@/components/app/NotificationsDeniedBanner';
import { Button } from '@/components/core';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { buildNotification } from '@test/factories/notification';
import { createFakeAdapters } from '@test/support/fakeAdapters';
import { acceptStream, failStream, sendStreamEvent } from '@test/support/fakeEventStream';
import { mockApi, NO_CONNECTION } from '@test/support/mockApi';
import { renderApp } from '@test/support/render';
import { advanceTime } from '@test/support/timers';

const ACKNOWLEDGE_ROUTE = 'POST /notifications/notification-1/acknowledge';

function NotifiedScreen() {
  const { requestPermission } = useNotificationPermission();
  return (
    <>
      <LiveConnection token="customer-token" />
      <NotificationsDeniedBanner />
      <Button label="Ask" onPress={requestPermission} />
    </>
  );
}

async function renderWithPermission(permission: PermissionStatus) {
  const adapters = createFakeAdapters();
  adapters.notifications.getPermission.mockResolvedValue(permission);
  mockApi('GET /notifications', { items: [] });
  await renderApp(<NotifiedScreen />, { role: 'customer', adapters });
  return adapters;
}

function mockPendingNotification(notification = buildNotification()) {
  mockApi('GET /notifications', { items: [notification] });
}

function announceNotification() {
  return sendStreamEvent({ type: 'notification_sent', id: 'notification-1' });
}

function pressAsk() {
  return act(async () => fireEvent.press(screen.getByRole('button', { name: 'Ask' })));
}

describe('a pending notification', () => {
  test('is raised as a system notification and acknowledged', async () => {
    const { notifications } = await renderWithPermission('granted');
    await acceptStream();
    mockPendingNotification();
    const acknowledgement = mockApi(ACKNOWLEDGE_ROUTE);

    await announceNotification();

    expect(notifications.showNotification).toHaveBeenCalledWith({
      id: 'notification-1',
      orderId: 'order-1',
      title: 'Your order is ready',
      body: 'Maison Garnier is waiting for you.',
    });
    expect(acknowledgement).toHaveBeenCalledTimes(1);
  });

  test('is raised once when its acknowledgement has to be repeated', async () => {
    const { notifications } = await renderWithPermission('granted');
    mockPendingNotification();
    mockApi(ACKNOWLEDGE_ROUTE, NO_CONNECTION);
    await acceptStream();
    const acknowledgement = mockApi(ACKNOWLEDGE_ROUTE);

    await announceNotification();

    expect(notifications.showNotification).toHaveBeenCalledTimes(1);
    expect(acknowledgement).toHaveBeenCalledTimes(1);
  });

  test('is found by polling while the stream is down', async () => {
    jest.useFakeTimers();
    const { notifications } = await renderWithPermission('granted');
    mockPendingNotification();
    mockApi(ACKNOWLEDGE_ROUTE);
    await failStream();

    await advanceTime(15_000);

    expect(notifications.showNotification).toHaveBeenCalledTimes(1);
  });

  test('of the previous account is not raised', async () => {
    const { notifications } = await renderWithPermission('granted');
    mockPendingNotification(buildNotification({ userId: 'merchant-a' }));

    await acceptStream();

    expect(notifications.showNotification).not.toHaveBeenCalled();
  });

  test('is a toast when the permission is denied', async () => {
    await renderWithPermission('denied');
    mockPendingNotification();
    mockApi(ACKNOWLEDGE_ROUTE);

    await acceptStream();

    expect(await screen.findByText('Your order is ready')).toBeOnTheScreen();
  });

  test('is left for the email fallback when a background app cannot show it', async () => {
    await renderWithPermission('denied');
    await acceptStream();
    await act(async () => focusManager.setFocused(false));
    mockPendingNotification();
    const acknowledgement = mockApi(ACKNOWLEDGE_ROUTE);

    await announceNotification();

    expect(acknowledgement).not.toHaveBeenCalled();
  });
});

describe('the permission', () => {
  test('is not requested at start', async () => {
    const { notifications } = await renderWithPermission('undetermined');

    await acceptStream();

    expect(notifications.requestPermission).not.toHaveBeenCalled();
  });

  test('is not requested again once refused', async () => {
    const { notifications } = await renderWithPermission('denied');

    await pressAsk();

    expect(notifications.requestPermission).not.toHaveBeenCalled();
  });

  test('shows the banner when the user refuses it', async () => {
    const { notifications } = await renderWithPermission('undetermined');
    notifications.requestPermission.mockResolvedValue('denied');

    await pressAsk();

    expect(await screen.findByText('Turn on notifications')).toBeOnTheScreen();
  });

  test('banner opens the settings', async () => {
    const { links } = await renderWithPermission('denied');

    fireEvent.press(await screen.findByText('Turn on notifications'));

    expect(links.openAppSettings).toHaveBeenCalledTimes(1);
  });

  test('banner goes when the user returns from granting it in the settings', async () => {
    const { notifications } = await renderWithPermission('denied');
    await screen.findByText('Turn on notifications');
    await act(async () => focusManager.setFocused(false));
    notifications.getPermission.mockResolvedValue('granted');

    await act(async () => focusManager.setFocused(true));

    await waitFor(() => expect(screen.queryByText('Turn on notifications')).not.toBeOnTheScreen());
  });
});

test('the push token is registered once the permission is granted', async () => {
  const { notifications } = await renderWithPermission('undetermined');
  notifications.getPushToken.mockResolvedValue('device-token');
  const registration = mockApi('PUT /me/push-token');
  await acceptStream();
  expect(registration).not.toHaveBeenCalled();

  await pressAsk();

  await waitFor(() => expect(registration).toHaveBeenCalledTimes(1));
  expect(registration.mock.lastCall?.[0].body).toEqual({
    token: 'device-token',
    platform: Platform.OS,
  });
});
