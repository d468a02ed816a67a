import type { Order } from '@/apis/orders';
import { getOrderPhase, type OrderPhase } from '@/components/orders/orderPhase';

export const TIMELINE_STATUSES = [
  'submitted',
  'accepted',
  'ready',
  'arrived',
  'handed_over',
] as const;

export interface TimelineStep {
  phase: OrderPhase;
  /** `final` is an end other than the handover. */
  state: 'done' | 'current' | 'upcoming' | 'final';
  reachedAt: string | null;
}

export function buildTimelineSteps(order: Order): TimelineStep[] {
  const timestamps = {
    submitted: order.submittedAt,
    accepted: order.acceptedAt,
    ready: order.readyAt,
    arrived: order.arrivedAt,
    handed_over: order.handedOverAt,
  };
  const steps = TIMELINE_STATUSES.map((status): TimelineStep => {
    const reachedAt = timestamps[status];
    const reachedState = order.isActive && status === order.status ? 'current' : 'done';
    return { phase: status, reachedAt, state: reachedAt ? reachedState : 'upcoming' };
  });
  if (order.isActive || order.status === 'handed_over') return steps;
  return [
    ...steps.filter((step) => step.state === 'done'),
    { phase: getOrderPhase(order), state: 'final', reachedAt: order.closedAt },
  ];
}
