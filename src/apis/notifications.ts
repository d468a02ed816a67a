import { apiClient } from './client';
import type { Schemas } from './types';

export type UserNotification = Schemas['NotificationResponse'];

/** Returns those that no device has acknowledged and that are still current, newest first. */
export async function listPendingNotifications(): Promise<UserNotification[]> {
  const response = await apiClient.get<Schemas['NotificationListResponse']>('/notifications', {
    params: { pending: true },
  });
  return response.data.items;
}

/** Stops the server from sending the notification by email. */
export async function acknowledgeNotification(notificationId: string): Promise<void> {
  await apiClient.post(`/notifications/${notificationId}/acknowledge`);
}

export async function registerPushToken(request: Schemas['PushTokenRequest']): Promise<void> {
  await apiClient.put('/me/push-token', request);
}
