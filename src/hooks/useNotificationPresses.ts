import { type Href, router } from 'expo-router';
import { useEffect } from 'react';

import { useAdapters } from '@/adapters/context';

/**
 * Opens the order of a pressed notification, also the one that launched the app. Call it in a tabs
 * layout: it mounts after the redirect to the role's home, which would replace the order's screen.
 */
export function useNotificationPresses(getOrderHref: (orderId: string) => Href): void {
  const { notifications } = useAdapters();

  useEffect(
    () =>
      notifications.subscribeToPresses((orderId) => {
        if (router.canDismiss()) {
          router.dismissAll();
        }
        router.navigate(getOrderHref(orderId));
      }),
    [getOrderHref, notifications],
  );
}
