import { type ReactElement, useCallback, useMemo, useState } from 'react';

import type { Order } from '@/apis/orders';
import { groupOrdersByStatus } from './boardRules';

import { BoardColumns } from './BoardColumns';
import { BoardTabs } from './BoardTabs';
import type { CardActions } from './cardActions';
import { HandoverConfirmation } from './HandoverConfirmation';
import { OrderSheet, type SheetRequest } from './OrderSheet';
import { useBoardLayout } from './useBoardLayout';

interface BoardOrdersProps {
  orders: Order[];
  onRefresh: () => Promise<unknown>;
}

/** Holds the sheets for all cards, since a card unmounts as soon as its order moves. */
export function BoardOrders({ orders, onRefresh }: BoardOrdersProps): ReactElement {
  const Layout = useBoardLayout().hasColumns ? BoardColumns : BoardTabs;
  const ordersByStatus = useMemo(() => groupOrdersByStatus(orders), [orders]);
  const [sheetRequest, setSheetRequest] = useState<SheetRequest | null>(null);
  const [handedOverOrder, setHandedOverOrder] = useState<Order | null>(null);

  const actions = useMemo<CardActions>(
    () => ({
      openSheet: (kind, order) => setSheetRequest({ kind, order, isOpen: true }),
      confirmHandover: setHandedOverOrder,
    }),
    [],
  );
  const hideConfirmation = useCallback(() => setHandedOverOrder(null), []);

  return (
    <>
      <Layout ordersByStatus={ordersByStatus} actions={actions} onRefresh={onRefresh} />
      {sheetRequest && (
        <OrderSheet
          // What was typed for one order survives a close, and never reaches another order.
          key={sheetRequest.order.id}
          request={sheetRequest}
          orders={orders}
          onClose={() => setSheetRequest({ ...sheetRequest, isOpen: false })}
          onHandedOver={setHandedOverOrder}
        />
      )}
      {handedOverOrder && (
        <HandoverConfirmation order={handedOverOrder} onFinished={hideConfirmation} />
      )}
    </>
  );
}
