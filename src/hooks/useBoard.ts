import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listBoardOrders, setLinePacked } from '@/apis/board';
import type { Order, OrderLine } from '@/apis/orders';

import { type OrderMutation, useOrderMutation } from './useOrderActions';
import { orderKeys, POLL_INTERVAL_MS } from './useOrders';
import { useStaffShopId } from './useStaffShopId';

export function useBoardOrders(): UseQueryResult<Order[]> {
  const shopId = useStaffShopId();
  return useQuery({
    queryKey: orderKeys.board,
    queryFn: () => listBoardOrders(shopId),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useSetLinePacked(line: OrderLine): OrderMutation<boolean> {
  return useOrderMutation((packed) => setLinePacked(line, packed));
}
