import type { Order, OrderStatus, TerminationReason } from '@/apis/orders';
import type { IconName } from '@/components/core';
import type { IllustrationName, Tone } from '@/constants';

/** What an order shows as. A terminated order keeps its last status, so its reason replaces it. */
export type OrderPhase = OrderStatus | TerminationReason;

export function getOrderPhase(order: Pick<Order, 'status' | 'terminationReason'>): OrderPhase {
  return order.terminationReason ?? order.status;
}

interface PhaseAppearance {
  tone: Tone;
  icon: IconName;
  illustration: IllustrationName;
}

export const PHASE_APPEARANCES: Record<OrderPhase, PhaseAppearance> = {
  submitted: { tone: 'gold', icon: 'hourglass-top', illustration: 'hourglass-not-done' },
  accepted: { tone: 'action', icon: 'timelapse', illustration: 'cook' },
  ready: { tone: 'success', icon: 'shopping-bag', illustration: 'shopping-bags' },
  arrived: { tone: 'gold', icon: 'directions-car', illustration: 'oncoming-automobile' },
  handed_over: { tone: 'success', icon: 'check-circle', illustration: 'party-popper' },
  refused: { tone: 'danger', icon: 'block', illustration: 'no-entry' },
  cancelled: { tone: 'neutral', icon: 'cancel', illustration: 'cross-mark' },
  expired: { tone: 'danger', icon: 'timer-off', illustration: 'alarm-clock' },
  cannot_fulfil: { tone: 'danger', icon: 'remove-shopping-cart', illustration: 'construction' },
  no_show: { tone: 'neutral', icon: 'person-off', illustration: 'hourglass-done' },
  collected_inside: { tone: 'success', icon: 'storefront', illustration: 'shopping-bags' },
};
