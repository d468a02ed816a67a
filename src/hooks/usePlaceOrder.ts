import {
  onlineManager,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import { useAdapters } from '@/adapters/context';
import { isApiError } from '@/apis/errors';
import { placeOrder, type PlaceOrderRequest } from '@/apis/placement';
import type { Schemas } from '@/apis/types';
import { CodedError } from '@/lib/errors';
import { clearCart, clearIdempotencyKey, ensureIdempotencyKey, repriceCart } from '@/store/cart';

import { catalogueKeys } from './useCatalogue';
import { meKeys } from './useMe';
import { orderKeys, storeOrder } from './useOrders';
import { shopKeys } from './useShops';

export type PlacementResult =
  | { outcome: 'placed'; orderId: string }
  /** An attempt whose response was lost had created this order. The cart is kept. */
  | { outcome: 'earlier_order'; orderId: string }
  | { outcome: 'cart_changed' }
  | { outcome: 'card_entry_cancelled' };

export type PlaceOrderMutation = UseMutationResult<PlacementResult, Error, PlaceOrderRequest>;

/** The refusals that the cart explains beside its button. Any other error is a toast. */
export const PLACEMENT_ERROR_CODES = [
  'payment_declined',
  'payment_timeout',
  'shop_busy',
  'shop_closed',
  'too_many_open_orders',
  'validation_error',
];

export function usePlaceOrder(): PlaceOrderMutation {
  const queryClient = useQueryClient();
  const { cardEntry } = useAdapters();

  async function sendOrder(request: PlaceOrderRequest): Promise<PlacementResult> {
    const order = await placeOrder(request, await ensureIdempotencyKey());
    await storeOrder(queryClient, order);
    clearIdempotencyKey();
    if (!order.isActive) return { outcome: 'earlier_order', orderId: order.id };
    clearCart();
    return { outcome: 'placed', orderId: order.id };
  }

  function resolveConflict(error: unknown, shopId: string): PlacementResult {
    if (isApiError(error, 'idempotency_conflict')) {
      clearIdempotencyKey();
      void queryClient.invalidateQueries({ queryKey: orderKeys.lists });
      const { orderId } = error.details as Schemas['IdempotencyConflictDetails'];
      return { outcome: 'earlier_order', orderId };
    }
    if (isApiError(error, 'cart_changed')) {
      const { prices } = error.details as Schemas['CartChangedDetails'];
      repriceCart(shopId, new Map(prices.map(({ itemId, priceCents }) => [itemId, priceCents])));
      void queryClient.invalidateQueries({ queryKey: catalogueKeys.detail(shopId) });
      return { outcome: 'cart_changed' };
    }
    throw error;
  }

  return useMutation({
    async mutationFn(request: PlaceOrderRequest): Promise<PlacementResult> {
      // Spares the customer a card entry that could not be sent.
      if (!onlineManager.isOnline())
        throw new CodedError('no_connection', 'The device has no network');
      const paymentToken =
        request.paymentMethod === 'card_in_app'
          ? await cardEntry?.requestPaymentToken(request.expectedTotalCents)
          : undefined;
      if (paymentToken === null) return { outcome: 'card_entry_cancelled' };
      return sendOrder({ ...request, paymentToken }).catch((error) =>
        resolveConflict(error, request.shopId),
      );
    },
    onSuccess(result) {
      if (!('orderId' in result)) return;
      // The order sets the account's last vehicle and payment method.
      void queryClient.invalidateQueries({ queryKey: meKeys.all });
    },
    onError(error) {
      if (isApiError(error, 'shop_closed'))
        void queryClient.invalidateQueries({ queryKey: shopKeys.all });
    },
    meta: { handledErrorCodes: PLACEMENT_ERROR_CODES },
  });
}
