import {
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getOrder, listOrders, type Order } from '@/apis/orders';

export const POLL_INTERVAL_MS = 15_000;

export const orderKeys = {
  all: ['orders'] as const,
  /** The prefix of every query that holds or summarises several orders. */
  lists: ['orders', 'list'] as const,
  active: ['orders', 'list', 'active'] as const,
  board: ['orders', 'list', 'board'] as const,
  past: ['orders', 'list', 'past'] as const,
  detail: (orderId: string) => ['orders', 'detail', orderId] as const,
};

/** Writes an order that the server has just returned into the cache, and refetches the lists. */
export async function storeOrder(queryClient: QueryClient, order: Order): Promise<void> {
  // A poll that started before the change would overwrite it with the previous state.
  await queryClient.cancelQueries({ queryKey: orderKeys.detail(order.id) });
  queryClient.setQueryData(orderKeys.detail(order.id), order);
  for (const queryKey of [orderKeys.active, orderKeys.board]) {
    queryClient.setQueryData<Order[]>(queryKey, (orders) =>
      orders
        ?.map((cachedOrder) => (cachedOrder.id === order.id ? order : cachedOrder))
        .filter(({ isActive }) => isActive),
    );
  }
  void queryClient.invalidateQueries({ queryKey: orderKeys.lists });
}

export function canOrderChange(order: Order): boolean {
  return order.isActive || order.isReleasePending;
}

export function useOrder(orderId: string): UseQueryResult<Order> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: orderKeys.detail(orderId),
    queryFn: () => getOrder(orderId),
    // The list holds the same fields, so an active order opens at once, offline too.
    initialData: () =>
      queryClient.getQueryData<Order[]>(orderKeys.active)?.find(({ id }) => id === orderId),
    initialDataUpdatedAt: () => queryClient.getQueryState(orderKeys.active)?.dataUpdatedAt,
    refetchInterval: ({ state }) => (!state.data || canOrderChange(state.data)) && POLL_INTERVAL_MS,
  });
}

/** The customer's active orders, newest first. */
export function useActiveOrders(): UseQueryResult<Order[]> {
  const queryClient = useQueryClient();

  async function fetchActiveOrders(): Promise<Order[]> {
    const { items: orders } = await listOrders({ active: true });
    const orderIds = new Set(orders.map(({ id }) => id));
    const previousOrders = queryClient.getQueryData<Order[]>(orderKeys.active) ?? [];
    // Past orders are not polled, so an order that leaves this list would otherwise be in neither.
    if (previousOrders.some(({ id }) => !orderIds.has(id))) {
      void queryClient.invalidateQueries({ queryKey: orderKeys.past });
    }
    return orders;
  }

  return useQuery({
    queryKey: orderKeys.active,
    queryFn: fetchActiveOrders,
    refetchInterval: POLL_INTERVAL_MS,
    meta: { isPersisted: true },
  });
}

/** Newest first, one page at a time. */
export function usePastOrders(): UseInfiniteQueryResult<Order[]> {
  return useInfiniteQuery({
    queryKey: orderKeys.past,
    queryFn: ({ pageParam }) => listOrders({ active: false, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
