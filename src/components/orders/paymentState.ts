import type { Order } from '@/apis/orders';
import type { Tone } from '@/constants';

export const PAYMENT_STATE_TONES = {
  held: 'action',
  paidByCard: 'success',
  releasePending: 'gold',
  released: 'neutral',
  refundPending: 'gold',
  refunded: 'neutral',
  dueAtCar: 'gold',
  paidAtCar: 'success',
  paidInShop: 'success',
  nothingDue: 'neutral',
} as const satisfies Record<string, Tone>;

type PaymentState = keyof typeof PAYMENT_STATE_TONES;

/** The server calls both a voided hold and a refund `released`; a customer tells them apart. */
export function getPaymentState(order: Order): PaymentState {
  switch (order.paymentStatus) {
    case 'authorised':
      return order.isReleasePending ? 'releasePending' : 'held';
    case 'captured':
      return order.isReleasePending ? 'refundPending' : 'paidByCard';
    case 'released':
      return order.acceptedAt ? 'refunded' : 'released';
    case 'collected_at_car':
      return order.terminationReason === 'collected_inside' ? 'paidInShop' : 'paidAtCar';
    case 'none':
      return order.isActive ? 'dueAtCar' : 'nothingDue';
  }
}
