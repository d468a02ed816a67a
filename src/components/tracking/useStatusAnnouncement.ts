import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Order } from '@/apis/orders';
import { getOrderPhase, PHASE_APPEARANCES } from '@/components/orders/orderPhase';
import { playHaptic } from '@/lib/haptics';

import { useHeroText } from './useHeroText';

/** Announces a new status, or staff's answer, with a haptic. The first render says nothing. */
export function useStatusAnnouncement(order: Order): void {
  const { title, message } = useHeroText(order);
  const phase = getOrderPhase(order);
  const stateKey = `${phase} ${order.arrivalRespondedAt}`;
  const announcedStateKey = useRef(stateKey);

  useEffect(() => {
    if (announcedStateKey.current === stateKey) return;
    announcedStateKey.current = stateKey;
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
    playHaptic(PHASE_APPEARANCES[phase].tone === 'danger' ? 'error' : 'success');
  }, [stateKey, phase, title, message]);
}
