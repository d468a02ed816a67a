import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';

import { getApiUrl, REQUEST_TIMEOUT_MS } from './client';
import { ApiError } from './errors';
import type { Schemas } from './types';

export type LiveEvent = Schemas['LiveEvent'];

/** The server sends a comment every 15 seconds, so a longer silence means a dead connection. */
const IDLE_TIMEOUT_MS = 35_000;

interface EventStreamOptions {
  token: string;
  /** Closes the stream when aborted. A timeout aborts it too. */
  abortController: AbortController;
  onEvent: (event: LiveEvent) => void;
}

/** Reads GET /events over one connection. Resolves when the server ends the stream. */
export async function readEventStream({
  token,
  abortController,
  onEvent,
}: EventStreamOptions): Promise<void> {
  const parser = createParser({ onEvent: ({ data }) => onEvent(JSON.parse(data)) });
  const decoder = new TextDecoder();
  let timeout = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);

  try {
    // axios cannot stream a response on React Native.
    const response = await fetch(getApiUrl('/events'), {
      headers: { Accept: 'text/event-stream', Authorization: `Bearer ${token}` },
      signal: abortController.signal,
    });
    if (!response.ok || !response.body) {
      throw new ApiError(response.status, await response.json());
    }

    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      clearTimeout(timeout);
      timeout = setTimeout(() => abortController.abort(), IDLE_TIMEOUT_MS);
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } finally {
    clearTimeout(timeout);
  }
}
