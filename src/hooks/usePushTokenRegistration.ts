import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useAdapters } from '@/adapters/context';
import { registerPushToken } from '@/apis/notifications';

import { useLiveStatus } from './useLiveStatus';
import { useNotificationPermission } from './useNotificationPermission';

/**
 * Sends the device's push token at each connection, which repeats a failed attempt and follows a
 * token that the system has replaced. The server removes it when the session ends.
 */
export function usePushTokenRegistration(): void {
  const { notifications } = useAdapters();
  const { permission } = useNotificationPermission();
  const isLive = useLiveStatus() === 'live';

  const { mutate: sendPushToken } = useMutation({
    async mutationFn() {
      const token = await notifications.getPushToken();
      if (token) {
        await registerPushToken({ token, platform: Platform.OS === 'ios' ? 'ios' : 'android' });
      }
    },
    meta: { handledErrorCodes: 'all' },
  });

  useEffect(() => {
    if (isLive && permission === 'granted') {
      sendPushToken();
    }
  }, [isLive, permission, sendPushToken]);
}
