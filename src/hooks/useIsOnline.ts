import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function subscribeToNetwork(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

/** Tells whether the device has a network. The server may still be unreachable. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToNetwork, () => onlineManager.isOnline());
}
