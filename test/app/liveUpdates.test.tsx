import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { LiveConnection } from '@/components/app/LiveConnection';
import { Text } from '@/components/core';
import { useLiveStatus } from '@/hooks/useLiveStatus';
import { useOrder } from '@/hooks/useOrders';
import { endSession, useSessionStore } from '@/store/session';
import { buildOrder } from '@test/factories/order';
import {
  acceptStream,
  endStream,
  failStream,
  refuseStream,
  sendStreamEvent,
  sendStreamText,
  streamConnections,
} from '@test/support/fakeEventStream';
import { mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/render';
import { advanceTime } from '@test/support/timers';

import { renderLayouts } from './renderLayouts';

function LiveOrder() {
  return (
    <>
      <LiveConnection token="customer-token" />
      <Text>{useLiveStatus()}</Text>
      <Text>{useOrder('order-1').data?.status}</Text>
    </>
  );
}

function mockOrderStatus(status: 'submitted' | 'ready') {
  return mockApi('GET /orders/order-1', buildOrder({ id: 'order-1', status }));
}

async function renderLiveOrder() {
  await renderApp(<LiveOrder />, { role: 'customer' });
  await screen.findByText('submitted');
}

beforeEach(() => {
  jest.useFakeTimers();
  mockOrderStatus('submitted');
  mockApi('GET /notifications', { items: [] });
});

test('the stream is opened with the token of the session', async () => {
  await renderLayouts('/', { role: 'customer' });

  expect(streamConnections.map(({ headers }) => headers.Authorization)).toEqual([
    'Bearer customer-token',
  ]);
});

test('signing out closes the stream', async () => {
  await renderLayouts('/', { role: 'customer' });

  await act(async () => endSession());

  expect(streamConnections.map(({ signal }) => signal.aborted)).toEqual([true]);
});

test('the status is live only once the server has confirmed the subscription', async () => {
  await renderLiveOrder();
  expect(screen.getByText('connecting')).toBeOnTheScreen();

  await acceptStream();

  expect(screen.getByText('live')).toBeOnTheScreen();
});

test('an order event refetches that order', async () => {
  await renderLiveOrder();
  await acceptStream();
  mockOrderStatus('ready');

  await sendStreamEvent({ type: 'order_changed', id: 'order-1' });

  expect(await screen.findByText('ready')).toBeOnTheScreen();
});

test("an event that arrives during an order's first fetch refetches that order", async () => {
  let sendFirstResponse: (order: object) => void = () => {};
  mockApi('GET /orders/order-1', () => new Promise((resolve) => (sendFirstResponse = resolve)));
  await renderApp(<LiveOrder />, { role: 'customer' });
  await acceptStream();
  mockOrderStatus('ready');

  await sendStreamEvent({ type: 'order_changed', id: 'order-1' });
  sendFirstResponse(buildOrder({ id: 'order-1', status: 'submitted' }));
  await advanceTime(100);

  expect(screen.getByText('ready')).toBeOnTheScreen();
});

test('an event split across two chunks is read whole', async () => {
  await renderLiveOrder();
  await acceptStream();
  mockOrderStatus('ready');

  await sendStreamText('data: {"type":"order_ch');
  await sendStreamText('anged","id":"order-1"}\n\n');

  expect(await screen.findByText('ready')).toBeOnTheScreen();
});

test('a change missed while disconnected is fetched after the reconnection', async () => {
  await renderLiveOrder();
  await acceptStream();
  await endStream();
  mockOrderStatus('ready');
  await advanceTime(1000);

  await acceptStream();
  await advanceTime(100);

  expect(screen.getByText('ready')).toBeOnTheScreen();
});

test('a failed attempt makes the status disconnected', async () => {
  await renderLiveOrder();

  await failStream();

  expect(screen.getByText('disconnected')).toBeOnTheScreen();
});

test('the delay between attempts doubles up to 15 seconds', async () => {
  const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(1);
  await renderLiveOrder();

  for (const delayMs of [2000, 4000, 8000, 15_000, 15_000]) {
    const attemptCount = streamConnections.length;
    await failStream();
    await advanceTime(delayMs - 1);
    expect(streamConnections).toHaveLength(attemptCount);
    await advanceTime(1);
    expect(streamConnections).toHaveLength(attemptCount + 1);
  }
  randomSpy.mockRestore();
});

test('a stream that stays silent is replaced', async () => {
  await renderLiveOrder();
  await acceptStream();

  await advanceTime(36_000);

  expect(streamConnections.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

test('a ping keeps the stream open', async () => {
  await renderLiveOrder();
  await acceptStream();
  await advanceTime(30_000);

  await sendStreamText(': ping\r\n\r\n');
  await advanceTime(30_000);

  expect(streamConnections).toHaveLength(1);
});

test('losing the network makes the status disconnected at once', async () => {
  await renderLiveOrder();
  await acceptStream();

  await act(async () => onlineManager.setOnline(false));

  expect(screen.getByText('disconnected')).toBeOnTheScreen();
});

test('the return of the network opens a stream with no delay', async () => {
  await renderLiveOrder();
  await act(async () => onlineManager.setOnline(false));

  await act(async () => onlineManager.setOnline(true));

  expect(streamConnections.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

test('the stream stays open in the background and is replaced in the foreground', async () => {
  await renderLiveOrder();
  await acceptStream();

  await act(async () => focusManager.setFocused(false));
  expect(streamConnections.map(({ signal }) => signal.aborted)).toEqual([false]);
  await act(async () => focusManager.setFocused(true));

  expect(streamConnections.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

test('a revoked token ends the session', async () => {
  await renderLayouts('/', { role: 'customer' });

  await refuseStream(401, 'unauthorized');

  await waitFor(() =>
    expect(useSessionStore.getState()).toMatchObject({ session: null, hasExpired: true }),
  );
});
