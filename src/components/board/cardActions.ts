import type { Order } from '@/apis/orders';

export type OrderSheetKind = 'acceptance' | 'refusal' | 'handover' | 'termination';

/** What a card asks of the board, which outlives it. The object must keep its identity. */
export interface CardActions {
  openSheet: (kind: OrderSheetKind, order: Order) => void;
  confirmHandover: (order: Order) => void;
}

export interface OrderCardProps {
  order: Order;
  actions: CardActions;
}

export interface OrderSheetProps {
  order: Order;
  visible: boolean;
  onClose: () => void;
}
