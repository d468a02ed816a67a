import { useRef, useState } from 'react';

interface PendingAction {
  isPending: boolean;
  runAction: () => void;
}

/** Tracks the promise that `action` returns, if any, and ignores calls until it settles. */
export function usePendingAction(action: () => unknown): PendingAction {
  const [isPending, setIsPending] = useState(false);
  // State alone would let through a second tap that arrives before the next render.
  const isRunning = useRef(false);

  function runAction(): void {
    if (isRunning.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    isRunning.current = true;
    setIsPending(true);
    void result.finally(() => {
      isRunning.current = false;
      setIsPending(false);
    });
  }

  return { isPending, runAction };
}
