import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { BoardScreen } from '@/components/board/BoardScreen';
import { setLiveStatus } from '@/hooks/useLiveStatus';
import { buildOrder } from '@test/factories/order';
import { buildShop } from '@test/factories/shop';
import { waitForRequestBody } from '@test/support/controls';
import { pressButton } from '@test/support/forms';
import { mockApi, NO_CONNECTION } from '@test/support/mockApi';
import { mockShop } from '@test/support/mockShop';
import { renderApp } from '@test/support/render';
import { advanceTime } from '@test/support/timers';

import { listCardLabels, mockBoard, pollBoard, renderBoard } from './renderBoard';

const ORDER_IN_EACH_STATUS = [
  buildOrder({ id: 'order-1', number: 'AAAAAA', status: 'submitted' }),
  buildOrder({ id: 'order-2', number: 'BBBBBB', status: 'accepted' }),
  buildOrder({ id: 'order-3', number: 'CCCCCC', status: 'ready' }),
  buildOrder({ id: 'order-4', number: 'DDDDDD', status: 'arrived' }),
];

describe('layout', () => {
  test('a phone has four tabs with counts', async () => {
    await renderBoard(ORDER_IN_EACH_STATUS);

    const labels = screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
    expect(labels).toEqual(['New, 1', 'In preparation, 1', 'Ready, 1', 'Outside, 1']);
  });

  test('a tablet shows the cards of all four columns at once', async () => {
    await renderBoard(ORDER_IN_EACH_STATUS, { windowSize: { width: 1180, height: 820 } });

    expect(listCardLabels()).toHaveLength(4);
  });

  test('a tablet with large text has tabs instead of columns', async () => {
    await renderBoard([], { windowSize: { width: 1180, height: 820, fontScale: 2 } });

    expect(screen.getAllByRole('tab')).toHaveLength(4);
  });

  test('a narrow phone shows a count of zero on each empty tab', async () => {
    await renderBoard([buildOrder()], { windowSize: { width: 320, height: 640 } });

    expect(screen.getAllByText('0')).toHaveLength(3);
  });

  test('a notification opens the tab of its order', async () => {
    await renderBoard(ORDER_IN_EACH_STATUS, { params: { orderId: 'order-3' } });

    expect(screen.getByRole('tab', { name: 'Ready, 1' })).toBeSelected();
  });

  test('an empty tab leads to one that has orders', async () => {
    await renderBoard([buildOrder({ status: 'accepted' })]);

    await pressButton('Go to In preparation');

    expect(listCardLabels()).toEqual(['Order K7M2P9, Camille']);
  });

  test('a sheet closes when another device answers its order', async () => {
    await renderBoard([buildOrder()]);
    await pressButton('Refuse');
    await screen.findByText('Refuse order K7M2P9');

    await pollBoard([buildOrder({ status: 'accepted' })]);

    await waitFor(() => expect(screen.queryByText('Refuse order K7M2P9')).not.toBeOnTheScreen());
  });
});

describe('connection', () => {
  test('the indicator says "Live" only once the stream is open', async () => {
    setLiveStatus('connecting');
    await renderBoard([]);
    expect(screen.queryByText('Live')).not.toBeOnTheScreen();

    act(() => setLiveStatus('live'));

    expect(screen.getByText('Live')).toBeOnTheScreen();
  });

  test('a lost stream warns that orders may be late', async () => {
    await renderBoard([]);

    act(() => setLiveStatus('disconnected'));

    expect(screen.getByText('Unstable connection')).toBeOnTheScreen();
  });

  test('a device with no network warns that orders cannot arrive', async () => {
    await renderBoard([]);

    act(() => onlineManager.setOnline(false));

    expect(screen.getByText('Offline: no orders can reach you')).toBeOnTheScreen();
  });

  test('the offline warning keeps its retry with large text', async () => {
    await renderBoard([], { windowSize: { width: 390, height: 844, fontScale: 2 } });

    act(() => onlineManager.setOnline(false));

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('a failed poll warns and keeps the cards', async () => {
    await renderBoard([buildOrder()]);
    mockApi('GET /shops/shop-1/board', NO_CONNECTION);

    await advanceTime(16_000);

    expect(screen.getByText('Offline: no orders can reach you')).toBeOnTheScreen();
    expect(listCardLabels()).toHaveLength(1);
  });

  test('a board that failed to load can be retried', async () => {
    mockShop();
    mockApi('GET /shops/shop-1/board', NO_CONNECTION);
    await renderApp(<BoardScreen />, { role: 'merchant' });
    await screen.findByText('No connection');
    mockBoard([]);

    await pressButton('Retry');

    expect(await screen.findByText('No new orders')).toBeOnTheScreen();
  });
});

describe('shop state', () => {
  test('the header pauses the shop', async () => {
    const pausedShop = buildShop({
      isOpen: false,
      closedReason: 'paused',
      pausedUntil: '2027-01-12T11:30:00Z',
    });
    mockApi('PATCH /shops/shop-1', pausedShop);
    await renderBoard([]);

    await pressButton('Taking orders');
    await pressButton('Pause for 30 min');

    expect(await screen.findByText('Paused until 12:30')).toBeOnTheScreen();
  });

  test('a shop that paused itself resumes from its notice', async () => {
    const request = mockApi('PATCH /shops/shop-1', buildShop());
    await renderBoard([], {
      shop: {
        acceptingOrders: false,
        closedReason: 'not_accepting',
        pauseReason: 'expired_orders',
      },
    });
    expect(screen.getByText('Your shop paused itself')).toBeOnTheScreen();

    await pressButton('Resume');

    await waitForRequestBody(request, { acceptingOrders: true });
  });

  test('a suspended shop is told so and keeps its open orders', async () => {
    await renderBoard([buildOrder()], { shop: { status: 'suspended', closedReason: 'suspended' } });

    expect(screen.getByText('This shop is suspended')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Accept' })).toBeEnabled();
  });

  test('the empty board of a closed shop says that customers cannot order', async () => {
    await renderBoard([], { shop: { isOpen: false, closedReason: 'outside_hours' } });

    expect(screen.getByText('Customers cannot order right now.')).toBeOnTheScreen();
  });

  test('a new shop is told what it lacks', async () => {
    await renderBoard([], { shop: { hours: [] } });

    expect(await screen.findByRole('button', { name: 'Set your opening hours' })).toBeOnTheScreen();
  });
});
