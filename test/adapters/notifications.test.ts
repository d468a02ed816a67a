import * as Notifications from 'expo-notifications';

import { notifications } from '@/adapters/native/notifications';

jest.mock('expo-notifications', () => ({
  __esModule: true,
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);

function buildPermission(status: string, canAskAgain: boolean) {
  return { status, canAskAgain } as Notifications.NotificationPermissionsStatus;
}

function buildPress(data: object) {
  return { notification: { request: { content: { data } } } } as Notifications.NotificationResponse;
}

/** The adapter remembers a prompt for the life of the process. */
function restartAdapter(): typeof notifications {
  let adapter!: typeof notifications;
  jest.doMock('expo-notifications', () => library);
  jest.isolateModules(() => {
    adapter = require('@/adapters/native/notifications').notifications;
  });
  return adapter;
}

beforeEach(() => {
  library.getLastNotificationResponse.mockReturnValue(null);
});

test('notifications go to a channel of high importance', async () => {
  await notifications.configure('Commandes');
  await notifications.showNotification({
    id: 'id-1',
    orderId: 'order-1',
    title: 'Ready',
    body: 'Come',
  });

  expect(library.setNotificationChannelAsync).toHaveBeenCalledWith('orders', {
    name: 'Commandes',
    importance: Notifications.AndroidImportance.HIGH,
  });
  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id-1',
    content: { title: 'Ready', body: 'Come', sound: true, data: { orderId: 'order-1' } },
    trigger: { channelId: 'orders' },
  });
});

test('a notification is also shown in the foreground', async () => {
  await notifications.configure('Orders');

  const handler = library.setNotificationHandler.mock.lastCall?.[0];
  const behaviour = await handler?.handleNotification(buildPress({}).notification);

  expect(behaviour).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'undetermined'],
  ['denied', false, 'denied'],
])('status %s with canAskAgain %s is %s at start', async (status, canAskAgain, expectedStatus) => {
  library.getPermissionsAsync.mockResolvedValue(buildPermission(status, canAskAgain));

  expect(await restartAdapter().getPermission()).toBe(expectedStatus);
});

test('a refused prompt stays denied although Android would ask again', async () => {
  const adapter = restartAdapter();
  library.getPermissionsAsync.mockResolvedValue(buildPermission('denied', true));
  library.requestPermissionsAsync.mockResolvedValue(buildPermission('denied', true));

  await adapter.requestPermission();

  expect(await adapter.getPermission()).toBe('denied');
});

test("the push token is the device's own", async () => {
  library.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'device-token' });

  expect(await notifications.getPushToken()).toBe('device-token');
});

test('a build with no push service has no token', async () => {
  library.getDevicePushTokenAsync.mockRejectedValue(new Error('No push service'));

  expect(await notifications.getPushToken()).toBeNull();
});

test('the press that launched the app is reported and cleared', () => {
  library.getLastNotificationResponse.mockReturnValue(buildPress({ orderId: 'order-1' }));
  const listener = jest.fn();

  notifications.subscribeToPresses(listener);

  expect(listener.mock.calls).toEqual([['order-1']]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('only a press that names an order is reported', () => {
  const listener = jest.fn();
  notifications.subscribeToPresses(listener);
  const [reportPress] = library.addNotificationResponseReceivedListener.mock.lastCall!;

  reportPress(buildPress({ orderId: null }));
  reportPress(buildPress({ orderId: 'order-2' }));

  expect(listener.mock.calls).toEqual([['order-2']]);
});
