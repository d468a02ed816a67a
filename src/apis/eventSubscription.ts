import { isApiError } from './errors';
import { type LiveEvent, readEventStream } from './events';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

/** `connecting` lasts until an attempt succeeds or fails, so it calls for no warning. */
export type LiveStatus = 'connecting' | 'live' | 'disconnected';

interface SubscriptionOptions {
  token: string;
  onEvent: (event: LiveEvent) => void;
  onStatusChange: (status: LiveStatus) => void;
  onUnauthorized: () => void;
}

/** The random part spreads the reconnections of all devices after a server restart. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Keeps the event stream open, with exponential backoff. Returns the unsubscribe function. */
export function subscribeToEvents(options: SubscriptionOptions): () => void {
  const { token, onEvent, onStatusChange, onUnauthorized } = options;
  let abortController: AbortController;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isSubscribed = true;

  async function connect(previousFailureCount: number): Promise<void> {
    let failureCount = previousFailureCount + 1;

    function handleEvent(event: LiveEvent): void {
      if (event.type === 'connected') {
        failureCount = 0;
        onStatusChange('live');
      }
      onEvent(event);
    }

    abortController = new AbortController();
    const error = await readEventStream({ token, abortController, onEvent: handleEvent }).catch(
      (streamError: unknown) => streamError,
    );

    if (!isSubscribed) {
      return;
    }
    if (isApiError(error) && error.status === 401) {
      onUnauthorized();
      return;
    }
    onStatusChange(failureCount === 0 ? 'connecting' : 'disconnected');
    retryTimer = setTimeout(() => void connect(failureCount), getRetryDelayMs(failureCount));
  }

  onStatusChange('connecting');
  void connect(0);

  return () => {
    isSubscribed = false;
    clearTimeout(retryTimer);
    abortController.abort();
  };
}
