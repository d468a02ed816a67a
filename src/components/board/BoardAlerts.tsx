import type { ReactElement } from 'react';

import type { Order } from '@/apis/orders';
import { useBoardOrders } from '@/hooks/useBoard';
import { useKeepAwake } from '@/hooks/useKeepAwake';

import { useBoardAnnouncements } from './useBoardAnnouncements';
import { useArrivalSound, useNewOrderSound } from './useBoardSounds';

function OrderAlerts({ orders }: { orders: Order[] }): null {
  useNewOrderSound(orders);
  useArrivalSound(orders);
  useBoardAnnouncements(orders);
  return null;
}

/** Draws nothing. Mounted above the staff's screens, so that an order is heard on any of them. */
export function BoardAlerts(): ReactElement | undefined {
  const { data: orders } = useBoardOrders();
  // A locked phone suspends the app, which could then not ring.
  useKeepAwake();
  return orders && <OrderAlerts orders={orders} />;
}
