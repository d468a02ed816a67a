import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useAdapters } from '@/adapters/context';
import type { Order } from '@/apis/orders';
import {
  downloadSales,
  getSales,
  type Sales,
  type SalesParams,
  searchOrderHistory,
} from '@/apis/sales';
import { XLSX_MIME_TYPE } from '@/lib/spreadsheets';

import { orderKeys } from './useOrders';
import { useStaffShopId } from './useStaffShopId';

export function useSales(params: SalesParams): UseQueryResult<Sales> {
  const shopId = useStaffShopId();
  return useQuery({
    queryKey: [...orderKeys.lists, 'sales', params],
    queryFn: () => getSales(shopId, params),
    placeholderData: keepPreviousData,
    // A hidden tab stays mounted, and would otherwise refetch at every change of every order.
    subscribed: useIsFocused(),
  });
}

export function useOrderHistory(query: string): UseInfiniteQueryResult<Order[]> {
  const shopId = useStaffShopId();
  return useInfiniteQuery({
    queryKey: [...orderKeys.lists, 'history', query],
    queryFn: ({ pageParam }) => searchOrderHistory(shopId, { query, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
  });
}

/** Opens the share sheet on the period's spreadsheet. The variable is the file's name. */
export function useShareSales(params: SalesParams): UseMutationResult<void, Error, string> {
  const shopId = useStaffShopId();
  const { fileSharing } = useAdapters();
  return useMutation({
    mutationFn: async (name) => {
      const content = await downloadSales(shopId, params);
      await fileSharing.shareFile({ name, mimeType: XLSX_MIME_TYPE, content });
    },
  });
}
