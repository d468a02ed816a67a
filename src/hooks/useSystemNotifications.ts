import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/context';
import type { NotificationsAdapter } from '@/adapters/types';
import { isApiError } from '@/apis/errors';
import { acknowledgeNotification, listPendingNotifications } from '@/apis/notifications';
import { showToast } from '@/lib/toast';
import { useSessionStore } from '@/store/session';

import { useLiveStatus } from './useLiveStatus';
import { POLL_INTERVAL_MS } from './useOrders';

async function showNewNotifications(
  notifications: NotificationsAdapter,
  shownIds: Set<string>,
): Promise<void> {
  const isGranted = (await notifications.getPermission()) === 'granted';
  // Nothing can be shown, so the notifications stay pending and the server emails them.
  if (!isGranted && !focusManager.isFocused()) {
    return;
  }

  const pendingNotifications = await listPendingNotifications();
  for (const { id, userId, orderId, title, body } of pendingNotifications.reverse()) {
    // The account may have changed during a request.
    if (userId !== useSessionStore.getState().session?.userId) {
      return;
    }
    if (!shownIds.has(id)) {
      shownIds.add(id);
      if (isGranted) {
        await notifications.showNotification({ id, orderId, title, body });
      } else {
        showToast({ type: 'info', title, message: body });
      }
    }
    await acknowledgeNotification(id);
  }
}

/**
 * Returns a function that shows each pending notification once and acknowledges it. It is not a
 * query, because Android stops the timers that queries need while the app is in the background.
 */
export function useSystemNotifications(): () => Promise<void> {
  const { t } = useTranslation();
  const { notifications } = useAdapters();
  const isDisconnected = useLiveStatus() === 'disconnected';
  const shownIds = useRef(new Set<string>());
  const channelName = t('notifications.channelName');

  const showPendingNotifications = useCallback(async () => {
    try {
      await showNewNotifications(notifications, shownIds.current);
    } catch (error) {
      // After a failed request they are still pending, for the next event or poll.
      if (!isApiError(error)) {
        throw error;
      }
    }
  }, [notifications]);

  useEffect(() => {
    void notifications.configure(channelName);
  }, [channelName, notifications]);

  useEffect(() => {
    if (!isDisconnected) {
      return undefined;
    }
    const timer = setInterval(() => void showPendingNotifications(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isDisconnected, showPendingNotifications]);

  return showPendingNotifications;
}
