import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { getOverview, lookUpOrder, type OrderLookup, type Overview } from '@/apis/operations';

import { canOrderChange, orderKeys, POLL_INTERVAL_MS } from './useOrders';

const OVERVIEW_POLL_INTERVAL_MS = 60_000;

export function useOverview(days: number): UseQueryResult<Overview> {
  return useQuery({
    queryKey: [...orderKeys.lists, 'overview', days],
    queryFn: () => getOverview(days),
    refetchInterval: OVERVIEW_POLL_INTERVAL_MS,
    // A tab stays mounted, and this is the server's most expensive read.
    subscribed: useIsFocused(),
  });
}

export function useOrderLookup(orderNumber: string): UseQueryResult<OrderLookup> {
  return useQuery({
    // An order action refetches every key with this prefix, which brings its event in.
    queryKey: [...orderKeys.lists, 'lookup', orderNumber],
    queryFn: () => lookUpOrder(orderNumber),
    refetchInterval: ({ state }) =>
      state.data !== undefined && canOrderChange(state.data.order) && POLL_INTERVAL_MS,
  });
}
