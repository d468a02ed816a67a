import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { Order } from '@/apis/orders';
import { BOARD_STATUSES } from './boardRules';

/** Tells a screen reader of each order that appears, moves or leaves after the first render. */
export function useBoardAnnouncements(orders: Order[]): void {
  const { t } = useTranslation('board');
  const previousOrders = useRef(orders);

  useEffect(() => {
    const previousStatuses = new Map(previousOrders.current.map(({ id, status }) => [id, status]));
    const movements = BOARD_STATUSES.flatMap((status) =>
      orders
        .filter((order) => order.status === status && previousStatuses.get(order.id) !== status)
        .map(({ number, customer, vehicleSnapshot }) =>
          t(`announcements.${status}`, {
            number,
            name: customer.firstName,
            plate: vehicleSnapshot?.plate,
          }),
        ),
    );
    const removals = previousOrders.current
      .filter(({ id }) => !orders.some((order) => order.id === id))
      .map(({ number }) => t('announcements.removed', { number }));
    previousOrders.current = orders;

    // One call, because a second announcement interrupts the first.
    const message = [...movements, ...removals].join('. ');
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [orders, t]);
}
