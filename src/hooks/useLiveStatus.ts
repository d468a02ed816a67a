import { create } from 'zustand';

import type { LiveStatus } from '@/apis/eventSubscription';

const useLiveStatusStore = create<{ status: LiveStatus }>(() => ({ status: 'connecting' }));

export function setLiveStatus(status: LiveStatus): void {
  useLiveStatusStore.setState({ status });
}

/** Returns the state of the event stream, which `useLiveUpdates` keeps open. */
export function useLiveStatus(): LiveStatus {
  return useLiveStatusStore((state) => state.status);
}
