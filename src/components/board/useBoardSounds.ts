import { useEffect, useRef } from 'react';

import { useAdapters } from '@/adapters/context';
import type { Order } from '@/apis/orders';
import { needsAnswer } from './boardRules';
import { getServerTime } from '@/lib/serverClock';

const REPEAT_INTERVAL_MS = 6000;

/** Repeats while any order is unanswered, and starts again at once for each further order. */
export function useNewOrderSound(orders: Order[]): void {
  const { sounds } = useAdapters();
  const expiryTimes = orders.filter(needsAnswer).map((order) => Date.parse(order.expiresAt));
  const lastExpiryTime = Math.max(0, ...expiryTimes);

  useEffect(() => {
    if (lastExpiryTime === 0) return undefined;
    function playSound(): void {
      // An offline board is never told that the order has expired.
      if (getServerTime() < lastExpiryTime) void sounds.playSound('newOrder');
    }
    playSound();
    const timer = setInterval(playSound, REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [lastExpiryTime, sounds]);
}

/** Plays once for an unanswered arrival, and again when the server sends its reminder. */
export function useArrivalSound(orders: Order[]): void {
  const { sounds } = useAdapters();
  const previousAlerts = useRef<string[]>([]);

  useEffect(() => {
    const alerts = orders
      .filter((order) => order.status === 'arrived' && order.arrivalRespondedAt === null)
      .map((order) => `${order.id} ${order.arrivalRemindedAt}`);
    if (alerts.some((alert) => !previousAlerts.current.includes(alert))) {
      void sounds.playSound('arrival');
    }
    previousAlerts.current = alerts;
  }, [orders, sounds]);
}
