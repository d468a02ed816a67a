import { act, screen } from '@testing-library/react-native';

import type { User } from '@/apis/account';
import type { Order } from '@/apis/orders';
import { OrderTrackingScreen } from '@/components/tracking/OrderTrackingScreen';
import type { Language } from '@/locales/i18n';
import { buildUser } from '@test/factories/user';
import { createFakeAdapters } from '@test/support/fakeAdapters';
import { mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/render';

interface TrackingOptions {
  user?: User;
  language?: Language;
  adapters?: ReturnType<typeof createFakeAdapters>;
  params?: Record<string, string>;
}

export async function renderTracking(order: Order, options: TrackingOptions = {}) {
  const { user = buildUser(), language, params, adapters = createFakeAdapters() } = options;
  mockApi('GET /me', user);
  const orderRequest = mockApi('GET /orders/order-1', order);
  await renderApp(<OrderTrackingScreen orderId="order-1" />, {
    role: 'customer',
    language,
    params,
    adapters,
  });
  await screen.findByRole('heading', { name: order.shop.name });
  return { adapters, orderRequest };
}

/** Needs `jest.useFakeTimers()` before the render. */
export async function advanceSeconds(seconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

/** The server now holds `order`, and the next poll fetches it. */
export async function pollOrder(order: Order) {
  mockApi('GET /orders/order-1', order);
  await advanceSeconds(15);
}
