import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { getCatalogue } from '@/apis/catalogue';
import type { Order } from '@/apis/orders';
import { buildRepeatedLines } from '@/lib/cart';
import { MAX_LINE_QUANTITY, replaceCart } from '@/store/cart';

import { catalogueKeys } from './useCatalogue';

/** Replaces the cart with the lines of `order` at today's prices, and records what changed. */
export function useOrderAgain(order: Order): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      const catalogue = await getCatalogue(order.shopId);
      queryClient.setQueryData(catalogueKeys.detail(order.shopId), catalogue);
      replaceCart(
        order.shop,
        buildRepeatedLines(order.lines, catalogue.categories, MAX_LINE_QUANTITY),
      );
    },
  });
}
