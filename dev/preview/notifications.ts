import type { NotificationsAdapter, PermissionStatus } from '@/adapters/types';

const pressListeners = new Set<(orderId: string) => void>();
const shownNotifications: Notification[] = [];

// Headless Chromium always reports `denied` in Notification.permission.
async function getPermission(): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name: 'notifications' });
  return state === 'prompt' ? 'undetermined' : state;
}

/** Uses the browser's notifications. */
export const notifications: NotificationsAdapter = {
  configure: () => Promise.resolve(),
  getPermission,
  requestPermission: () => Notification.requestPermission().then(getPermission),
  getPushToken: async () => null,

  async showNotification({ id, orderId, title, body }) {
    const notification = new Notification(title, { body, tag: id });
    notification.onclick = () => {
      window.focus();
      if (orderId) {
        pressListeners.forEach((listener) => listener(orderId));
      }
    };
    shownNotifications.push(notification);
  },

  async dismissAllNotifications() {
    shownNotifications.splice(0).forEach((notification) => notification.close());
  },

  subscribeToPresses(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
