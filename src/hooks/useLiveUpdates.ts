import {
  focusManager,
  type QueryClient,
  type QueryKey,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { LiveEvent } from '@/apis/events';
import { subscribeToEvents } from '@/apis/eventSubscription';
import { expireSession } from '@/store/session';

import { catalogueKeys } from './useCatalogue';
import { useIsOnline } from './useIsOnline';
import { setLiveStatus } from './useLiveStatus';
import { orderKeys } from './useOrders';
import { shopKeys } from './useShops';
import { useSystemNotifications } from './useSystemNotifications';

function getStaleQueryKeys({ type, id }: LiveEvent): QueryKey[] {
  switch (type) {
    // The server does not replay the events that were missed while disconnected.
    case 'connected':
      return [orderKeys.all, shopKeys.all, catalogueKeys.all];
    case 'order_changed':
      return [orderKeys.detail(id), orderKeys.lists];
    case 'shop_changed':
      return [shopKeys.all, catalogueKeys.detail(id)];
    default:
      return [];
  }
}

/**
 * `invalidateQueries` restarts a refetch, but only waits for a first fetch, whose response can
 * predate the event. Such a query shows that response, and is then fetched again.
 */
async function refetchStaleQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching' })
    .filter((query) => query.state.data === undefined);
  await queryClient.invalidateQueries({ queryKey });
  await queryClient.invalidateQueries({ predicate: (query) => loadingQueries.includes(query) });
}

/** Refetches what the server's events name, and raises the notifications that they announce. */
export function useLiveUpdates(token: string): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const showPendingNotifications = useSystemNotifications();

  useEffect(() => {
    if (!isOnline) {
      setLiveStatus('disconnected');
      return undefined;
    }

    function handleEvent(event: LiveEvent): void {
      for (const queryKey of getStaleQueryKeys(event)) {
        void refetchStaleQueries(queryClient, queryKey);
      }
      if (event.type === 'connected' || event.type === 'notification_sent') {
        void showPendingNotifications();
      }
    }

    function openStream(): () => void {
      return subscribeToEvents({
        token,
        onEvent: handleEvent,
        onStatusChange: setLiveStatus,
        onUnauthorized: expireSession,
      });
    }

    // The stream stays open in the background, where it raises notifications until the system
    // suspends the app. Its socket is then dead with no error, so the foreground opens a new one.
    let closeStream = openStream();
    const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
      if (isFocused) {
        closeStream();
        closeStream = openStream();
      }
    });

    return () => {
      unsubscribeFromFocus();
      closeStream();
    };
  }, [isOnline, queryClient, showPendingNotifications, token]);
}
