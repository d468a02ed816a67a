import * as Notifications from 'expo-notifications';

import type { NotificationsAdapter } from '../types';

const ORDERS_CHANNEL_ID = 'orders';

// Android 13 lets the app ask a second time. It does so after a restart, not at every order.
let hasPrompted = false;

export const notifications: NotificationsAdapter = {
  async configure(channelName) {
    // Without a handler, a notification that arrives in the foreground is not shown.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    // Android 13 shows no permission prompt until a channel exists. iOS ignores the call.
    await Notifications.setNotificationChannelAsync(ORDERS_CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  async getPermission() {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') {
      return 'granted';
    }
    // Android 13 reports `denied` before the first prompt too.
    return canAskAgain && !hasPrompted ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    const { status } = await Notifications.requestPermissionsAsync();
    hasPrompted = true;
    return status === 'granted' ? 'granted' : 'denied';
  },

  async getPushToken() {
    try {
      return (await Notifications.getDevicePushTokenAsync()).data;
    } catch {
      // Expo Go on Android, a simulator and a build without push credentials have no token.
      return null;
    }
  },

  async showNotification({ id, orderId, title, body }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { orderId } },
      trigger: { channelId: ORDERS_CHANNEL_ID },
    });
  },

  dismissAllNotifications: () => Notifications.dismissAllNotificationsAsync(),

  subscribeToPresses(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const orderId = response?.notification.request.content.data?.orderId;
      if (typeof orderId === 'string') {
        // A response that is not cleared would be reported again to the next subscriber.
        Notifications.clearLastNotificationResponse();
        listener(orderId);
      }
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
