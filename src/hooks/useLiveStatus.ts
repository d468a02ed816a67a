import { create } from 'zustand';

/** `connecting` lasts until an attempt succeeds or fails, so it calls for no warning. */
export type LiveStatus = 'connecting' | 'live' | 'disconnected';

const useLiveStatusStore = create<{ status: LiveStatus }>(() => ({ status: 'connecting' }));

export function setLiveStatus(status: LiveStatus): void {
  useLiveStatusStore.setState({ status });
}

/** Returns the state of the event stream, which `useLiveUpdates` keeps open. */
export function useLiveStatus(): LiveStatus {
  return useLiveStatusStore((state) => state.status);
}
