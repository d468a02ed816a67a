import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '@/adapters/context';
import { configureApiClient } from '@/apis/client';
import { bindCartToSession } from '@/store/cart';
import { useLanguageStore } from '@/store/language';
import {
  expireSession,
  getSessionToken,
  persistSession,
  restoreSession,
  useSessionStore,
} from '@/store/session';

import { removePersistedQueries } from './queryClient';

function connectQueriesToDevice(): void {
  // The reachability check would call a third party, and a failed request tells as much.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    // iOS is `inactive` while it shows a permission prompt or the control centre over the app.
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  });
}

/** Restores the language and the session with no request. Returns true once screens can render. */
export function useAppStartup(): boolean {
  const { apiUrl, tokenStorage, notifications } = useAdapters();

  useEffect(() => bindCartToSession(), []);

  useEffect(() => {
    configureApiClient({
      baseUrl: apiUrl,
      getToken: getSessionToken,
      onUnauthorized: expireSession,
    });
    connectQueriesToDevice();
    void Promise.resolve(useLanguageStore.persist.rehydrate()).then(() =>
      restoreSession(tokenStorage),
    );
    return persistSession(tokenStorage);
  }, [apiUrl, tokenStorage]);

  // The next user of the device must find nothing of an account that has signed out.
  useEffect(
    () =>
      useSessionStore.subscribe(({ session }, previousState) => {
        if (previousState.session && !session) {
          void removePersistedQueries();
          void notifications.dismissAllNotifications();
        }
      }),
    [notifications],
  );

  return useSessionStore((state) => state.isRestored);
}
