import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { getShop, listShops, type Shop } from '@/apis/shops';
import { getServerTime } from '@/lib/serverClock';

const MIN_REFETCH_INTERVAL_MS = 15_000;
const MAX_REFETCH_INTERVAL_MS = 60_000;

export const shopKeys = {
  all: ['shops'] as const,
  list: ['shops', 'list'] as const,
  detail: (shopId: string) => ['shops', 'detail', shopId] as const,
};

/** Only the server decides whether a shop is open, so the app asks again when that is due to change. */
function getRefetchInterval(shops: Shop[]): number {
  const delays = shops.map(({ nextChangeAt }) =>
    nextChangeAt ? Date.parse(nextChangeAt) - getServerTime() : MAX_REFETCH_INTERVAL_MS,
  );
  const shortestDelay = Math.min(...delays, MAX_REFETCH_INTERVAL_MS);
  return shortestDelay > 0 ? shortestDelay : MIN_REFETCH_INTERVAL_MS;
}

export function useShops(): UseQueryResult<Shop[]> {
  return useQuery({
    queryKey: shopKeys.list,
    queryFn: listShops,
    refetchInterval: ({ state }) => getRefetchInterval(state.data ?? []),
    meta: { isPersisted: true },
  });
}

export function useShop(shopId: string): UseQueryResult<Shop> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: shopKeys.detail(shopId),
    queryFn: () => getShop(shopId),
    // The list holds the same fields, so a shop opens at once, offline too.
    initialData: () =>
      queryClient.getQueryData<Shop[]>(shopKeys.list)?.find((shop) => shop.id === shopId),
    initialDataUpdatedAt: () => queryClient.getQueryState(shopKeys.list)?.dataUpdatedAt,
    refetchInterval: ({ state }) => getRefetchInterval(state.data ? [state.data] : []),
    meta: { isPersisted: true },
  });
}
