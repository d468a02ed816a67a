import { useEffect, useState } from 'react';

import { getServerTime } from '@/lib/serverClock';

const TICK_INTERVAL_MS = 1000;

const tickListeners = new Set<() => void>();
let tickTimer: ReturnType<typeof setInterval> | undefined;

/** All callers share one timer, so that their updates render together. */
function subscribeToTicks(listener: () => void): () => void {
  if (tickListeners.size === 0) {
    tickTimer = setInterval(() => tickListeners.forEach((notify) => notify()), TICK_INTERVAL_MS);
  }
  tickListeners.add(listener);
  return () => {
    tickListeners.delete(listener);
    if (tickListeners.size === 0) {
      clearInterval(tickTimer);
    }
  };
}

/**
 * Returns the server's time in milliseconds, and re-renders the caller every `intervalMs`.
 * Call it in the smallest component that shows the time.
 */
export function useCurrentTime(intervalMs = TICK_INTERVAL_MS): number {
  const [currentTime, setCurrentTime] = useState(getServerTime);

  useEffect(() => {
    let renderedTime = getServerTime();
    return subscribeToTicks(() => {
      const serverTime = getServerTime();
      // A tick may fire slightly early, and a clock correction may go backwards.
      if (Math.abs(serverTime - renderedTime) > intervalMs - TICK_INTERVAL_MS / 2) {
        renderedTime = serverTime;
        setCurrentTime(serverTime);
      }
    });
  }, [intervalMs]);

  return currentTime;
}
