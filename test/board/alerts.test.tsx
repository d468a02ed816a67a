import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, FlatList } from 'react-native';

import type { SoundName } from '@/adapters/types';
import { buildOrder, getTimeFromNow } from '@test/factories/order';
import { createFakeAdapters } from '@test/support/fakeAdapters';
import { mockApi, NO_CONNECTION } from '@test/support/mockApi';
import { advanceTime } from '@test/support/timers';

import { listCardLabels, mockBoard, pollBoard, renderBoard } from './renderBoard';

function countSounds({ sounds }: ReturnType<typeof createFakeAdapters>, name: SoundName) {
  return sounds.playSound.mock.calls.filter(([playedName]) => playedName === name).length;
}

describe('the new order sound', () => {
  test('repeats while an order is unanswered', async () => {
    const adapters = await renderBoard([buildOrder()]);

    await advanceTime(12_000);

    expect(countSounds(adapters, 'newOrder')).toBe(3);
  });

  test('continues when another device accepts one of two orders', async () => {
    const waitingOrder = buildOrder({ id: 'order-2' });
    const adapters = await renderBoard([buildOrder(), waitingOrder]);
    await pollBoard([buildOrder({ status: 'accepted' }), waitingOrder]);
    adapters.sounds.playSound.mockClear();

    await advanceTime(6000);

    expect(countSounds(adapters, 'newOrder')).toBe(1);
  });

  test('stops when another device accepts the last order', async () => {
    const adapters = await renderBoard([buildOrder()]);
    await pollBoard([buildOrder({ status: 'accepted' })]);
    adapters.sounds.playSound.mockClear();

    await advanceTime(12_000);

    expect(countSounds(adapters, 'newOrder')).toBe(0);
  });

  test('stops at the deadline of an order when the board is offline', async () => {
    const adapters = await renderBoard([buildOrder({ expiresAt: getTimeFromNow(0.05) })]);
    mockApi('GET /shops/shop-1/board', NO_CONNECTION);

    await advanceTime(20_000);

    expect(countSounds(adapters, 'newOrder')).toBe(1);
  });

  test('plays on reconnection for an order that arrived during 90 seconds offline', async () => {
    const adapters = await renderBoard([]);
    mockApi('GET /shops/shop-1/board', NO_CONNECTION);
    act(() => onlineManager.setOnline(false));
    await advanceTime(90_000);

    mockBoard([buildOrder()]);
    act(() => onlineManager.setOnline(true));
    await advanceTime(100);

    expect(listCardLabels()).toEqual(['Order K7M2P9, Camille']);
    expect(countSounds(adapters, 'newOrder')).toBe(1);
  });
});

describe('the arrival sound', () => {
  test('plays once when a driver arrives', async () => {
    const adapters = await renderBoard([buildOrder({ status: 'ready' })]);

    await pollBoard([buildOrder({ status: 'arrived' })]);
    await pollBoard([buildOrder({ status: 'arrived', parkingNote: 'spot 4' })]);

    expect(adapters.sounds.playSound.mock.calls).toEqual([['arrival']]);
  });

  test('plays again when the driver has had no answer', async () => {
    const adapters = await renderBoard([buildOrder({ status: 'arrived' })]);

    await pollBoard([buildOrder({ status: 'arrived', arrivalRemindedAt: getTimeFromNow(0) })]);

    expect(countSounds(adapters, 'arrival')).toBe(2);
  });

  test('does not play for a driver who has been answered', async () => {
    const order = buildOrder({ status: 'arrived', arrivalRespondedAt: getTimeFromNow(0) });

    const adapters = await renderBoard([order]);

    expect(countSounds(adapters, 'arrival')).toBe(0);
  });
});

describe('screen readers', () => {
  test.each([
    ['New order from Camille', [], ['submitted']],
    ['Order K7M2P9 is in preparation', ['submitted'], ['accepted']],
    ['Camille is outside, plate AB-123-CD', ['ready'], ['arrived']],
    ['Order K7M2P9 has left the board', ['submitted'], []],
  ] as const)('hear "%s"', async (expectedMessage, previousStatuses, statuses) => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    await renderBoard(previousStatuses.map((status) => buildOrder({ status })));

    await pollBoard(statuses.map((status) => buildOrder({ status })));

    expect(announce.mock.calls).toEqual([[expectedMessage]]);
  });
});

test('the screen is kept awake', async () => {
  const { keepAwake } = await renderBoard([]);

  expect(keepAwake.activate).toHaveBeenCalledTimes(1);
});

test('opening the board asks for the notification permission', async () => {
  const adapters = createFakeAdapters();
  adapters.notifications.getPermission.mockResolvedValue('undetermined');

  await renderBoard([], { adapters });

  expect(adapters.notifications.requestPermission).toHaveBeenCalledTimes(1);
});

test('a timer tick renders neither the list nor the rest of the card', async () => {
  await renderBoard([buildOrder({ status: 'arrived' })], { params: { orderId: 'order-1' } });
  await advanceTime(1000);
  // An element gets a new props object whenever its parent renders.
  const listRenderedProps = () => [
    screen.UNSAFE_getByType(FlatList).props,
    screen.getByLabelText('Order K7M2P9, Camille').props,
    screen.getByText('€9.00').props,
  ];
  const previousProps = listRenderedProps();
  const previousTime = screen.getByText(/^0:\d\d$/).props.children;

  await advanceTime(6000);

  expect(screen.getByText(/^0:\d\d$/).props.children).not.toBe(previousTime);
  expect(listRenderedProps().filter((props) => !previousProps.includes(props))).toHaveLength(0);
});
