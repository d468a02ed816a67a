import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { isNoConnectionError } from '@/apis/errors';

function subscribeToNetwork(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

/** Tells whether the device has a network. The server may still be unreachable. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToNetwork, () => onlineManager.isOnline());
}

/** True without a network, or when `queryError` says that the server could not be reached. */
export function useIsOffline(queryError: unknown): boolean {
  return !useIsOnline() || isNoConnectionError(queryError);
}
