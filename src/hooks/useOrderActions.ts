import {
  type MutationMeta,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import { isApiError } from '@/apis/errors';
import {
  type Order,
  type OrderAction,
  type OrderActionBodies,
  postOrderAction,
  updateParkingNote,
} from '@/apis/orders';
import type { Schemas } from '@/apis/types';

import { orderKeys, storeOrder } from './useOrders';

export type OrderMutation<Variables> = UseMutationResult<Order, Error, Variables>;

export function useOrderMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<Order>,
  meta?: MutationMeta,
): OrderMutation<Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    meta,
    onSuccess: (order) => storeOrder(queryClient, order),
    onError: (error) => {
      // A refusal usually means that the screen shows an older state than the server's.
      if (isApiError(error) && error.status !== null) {
        void queryClient.invalidateQueries({ queryKey: orderKeys.all });
      }
    },
  });
}

/** The cache changes only once the server has answered. */
export function useOrderAction<Action extends OrderAction>(
  orderId: string,
  action: Action,
  meta?: MutationMeta,
): OrderMutation<OrderActionBodies[Action]> {
  return useOrderMutation((body) => postOrderAction(orderId, action, body), meta);
}

export function useUpdateParkingNote(
  orderId: string,
): OrderMutation<Schemas['ParkingNoteRequest']> {
  return useOrderMutation((body) => updateParkingNote(orderId, body));
}
