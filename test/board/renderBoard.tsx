import { screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import type { Order } from '@/apis/orders';
import type { Shop } from '@/apis/shops';
import { BoardAlerts } from '@/components/board/BoardAlerts';
import { BoardScreen } from '@/components/board/BoardScreen';
import { POLL_INTERVAL_MS } from '@/hooks/useOrders';
import { createFakeAdapters } from '@test/support/fakeAdapters';
import { mockApi } from '@test/support/mockApi';
import { mockShop } from '@test/support/mockShop';
import { renderApp } from '@test/support/render';
import { advanceTime } from '@test/support/timers';

// Countdowns and lists update on timers, which would otherwise fire between a test's steps.
beforeEach(() => {
  jest.useFakeTimers();
});

export function mockBoard(orders: Order[]) {
  return mockApi('GET /shops/shop-1/board', { items: orders });
}

/** Answers a change with `order`, and serves it as the whole board from then on. */
export function mockOrderChange(route: Parameters<typeof mockApi>[0], order: Order) {
  return mockApi(route, () => {
    mockBoard(order.isActive ? [order] : []);
    return order;
  });
}

interface WindowSize {
  width: number;
  height: number;
  fontScale?: number;
}

const PHONE_SIZE: WindowSize = { width: 390, height: 844 };

/** Jest's default window is as wide as a tablet. */
export function setWindowSize(size = PHONE_SIZE) {
  Dimensions.set({ window: { scale: 2, fontScale: 1, ...size } });
}

interface BoardOptions {
  windowSize?: WindowSize;
  shop?: Partial<Shop>;
  params?: Record<string, string>;
  adapters?: ReturnType<typeof createFakeAdapters>;
}

/** Opens the board with its alerts on `orders`, and returns the adapters. */
export async function renderBoard(orders: Order[], options: BoardOptions = {}) {
  const { shop, params, adapters = createFakeAdapters(), windowSize } = options;
  setWindowSize(windowSize);
  mockBoard(orders);
  mockShop(shop);
  const board = (
    <>
      <BoardAlerts />
      <BoardScreen />
    </>
  );
  await renderApp(board, { role: 'merchant', adapters, params });
  await screen.findByText('New');
  await screen.findByHintText('Pause or resume orders');
  return adapters;
}

/** Opens the board on the tab of `order`, as its notification does. */
export function renderOrderCard(order: Order) {
  return renderBoard([order], { params: { orderId: order.id } });
}

export function getCard(number = 'K7M2P9') {
  return within(screen.getByLabelText(new RegExp(`^Order ${number},`)));
}

export function listCardLabels() {
  return screen.queryAllByLabelText(/^Order \w+,/).map((card) => card.props['aria-label']);
}

/** The next poll brings `orders`. */
export async function pollBoard(orders: Order[]) {
  mockBoard(orders);
  await advanceTime(POLL_INTERVAL_MS + 1);
}
