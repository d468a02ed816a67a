import { act } from '@testing-library/react-native';

import type { LiveEvent } from '@/apis/events';

interface Connection {
  headers: Record<string, string>;
  signal: AbortSignal;
  respond: (response: object) => void;
  fail: (error: Error) => void;
  body: ReadableStream<Uint8Array>;
  bodyController: ReadableStreamDefaultController<Uint8Array>;
}

/** Every request for GET /events, oldest first. One stays unanswered until the test answers it. */
export const streamConnections: Connection[] = [];

/** Replaces `fetch` of expo/fetch. */
export function fetchEventStream(_url: string, request: Pick<Connection, 'headers' | 'signal'>) {
  return new Promise((respond, fail) => {
    let bodyController!: Connection['bodyController'];
    const body = new ReadableStream({ start: (controller) => (bodyController = controller) });
    request.signal.addEventListener('abort', () => bodyController.error(new Error('Aborted')));
    streamConnections.push({ ...request, respond, fail, body, bodyController });
  });
}

function actOnLastConnection(action: (connection: Connection) => void) {
  return act(async () => action(streamConnections.at(-1)!));
}

export function sendStreamText(text: string) {
  return actOnLastConnection(({ bodyController }) =>
    bodyController.enqueue(new TextEncoder().encode(text)),
  );
}

export function sendStreamEvent(event: LiveEvent) {
  return sendStreamText(`data: ${JSON.stringify(event)}\r\n\r\n`);
}

export async function acceptStream() {
  await actOnLastConnection(({ respond, body }) => respond({ ok: true, status: 200, body }));
  await sendStreamEvent({ type: 'connected', id: 'user-1' });
}

export function refuseStream(status: number, code: string) {
  const json = async () => ({ code, message: code });
  return actOnLastConnection(({ respond }) => respond({ ok: false, status, json }));
}

export function failStream() {
  return actOnLastConnection(({ fail }) => fail(new Error('Network request failed')));
}

export function endStream() {
  return actOnLastConnection(({ bodyController }) => bodyController.close());
}
