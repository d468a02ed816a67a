import type { ReactElement } from 'react';

import type { Order } from '@/apis/orders';
import { TerminationSheet } from '@/components/orders/TerminationSheet';

import { AcceptanceSheet } from './AcceptanceSheet';
import type { OrderSheetKind } from './cardActions';
import { HandoverSheet } from './HandoverSheet';
import { RefusalSheet } from './RefusalSheet';

export interface SheetRequest {
  kind: OrderSheetKind;
  /** As it was when the sheet opened. */
  order: Order;
  isOpen: boolean;
}

interface OrderSheetProps {
  request: SheetRequest;
  orders: Order[];
  onClose: () => void;
  onHandedOver: (order: Order) => void;
}

/** A sheet closes when its order leaves the status that it had, whichever device moved it. */
export function OrderSheet({
  request,
  orders,
  onClose,
  onHandedOver,
}: OrderSheetProps): ReactElement {
  const currentOrder = orders.find(({ id }) => id === request.order.id);
  const sheetProps = {
    order: currentOrder ?? request.order,
    visible: request.isOpen && currentOrder?.status === request.order.status,
    onClose,
  };

  switch (request.kind) {
    case 'acceptance':
      return <AcceptanceSheet {...sheetProps} />;
    case 'refusal':
      return <RefusalSheet {...sheetProps} />;
    case 'handover':
      return <HandoverSheet {...sheetProps} onHandedOver={onHandedOver} />;
    case 'termination':
      return <TerminationSheet {...sheetProps} />;
  }
}
