import { useEffect, useState } from 'react';

import { getServerTime } from '@/lib/serverClock';
import { subscribeToTicks, TICK_INTERVAL_MS } from '@/lib/timers';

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
