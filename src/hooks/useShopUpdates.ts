import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import type { PickedFile } from '@/adapters/types';
import {
  setShopPhoto,
  type Shop,
  type ShopChanges,
  type ShopPhotoKind,
  updateShop,
} from '@/apis/shops';

import { shopKeys } from './useShops';

/** Returns a function that caches the server's copy of a shop and refetches the lists that show it. */
function useCacheShop(): (shop: Shop) => Promise<void> {
  const queryClient = useQueryClient();
  return async (shop) => {
    // A read that started before the change would otherwise overwrite it.
    await queryClient.cancelQueries({ queryKey: shopKeys.detail(shop.id) });
    queryClient.setQueryData(shopKeys.detail(shop.id), shop);
    void queryClient.invalidateQueries({
      queryKey: shopKeys.all,
      predicate: ({ queryKey }) => queryKey[1] !== 'detail',
    });
  };
}

/** `handledErrorCodes` lists the errors that the caller shows itself instead of in a toast. */
export function useUpdateShop(
  shopId: string,
  handledErrorCodes: string[] = [],
): UseMutationResult<Shop, Error, ShopChanges> {
  return useMutation({
    mutationFn: (changes) => updateShop(shopId, changes),
    onSuccess: useCacheShop(),
    meta: { handledErrorCodes },
  });
}

export function useSetShopPhoto(
  shopId: string,
  kind: ShopPhotoKind,
): UseMutationResult<Shop, Error, PickedFile | null> {
  return useMutation({
    mutationFn: (file) => setShopPhoto(shopId, kind, file),
    onSuccess: useCacheShop(),
  });
}
