import type { Order } from '@/apis/orders';

export interface OrderSheetProps {
  order: Order;
  visible: boolean;
  onClose: () => void;
}
