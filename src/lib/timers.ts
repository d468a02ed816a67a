export const TICK_INTERVAL_MS = 1000;

const tickListeners = new Set<() => void>();
let tickTimer: ReturnType<typeof setInterval> | undefined;

/** All callers share one timer, so that their updates render together. */
export function subscribeToTicks(listener: () => void): () => void {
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

/** Calls `callback` after `delayMs`. Returns a function that cancels it, as an effect's cleanup. */
export function scheduleCallback(callback: () => void, delayMs: number): () => void {
  const timer = setTimeout(callback, delayMs);
  return () => clearTimeout(timer);
}
