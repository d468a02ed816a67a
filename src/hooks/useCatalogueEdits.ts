import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useRef } from 'react';

import type { PickedFile } from '@/adapters/types';
import type { Catalogue, Item } from '@/apis/catalogue';
import {
  createItem,
  type ItemChanges,
  type ItemInput,
  markItemSoldOutToday,
  removeItemPhoto,
  updateItem,
  uploadItemPhoto,
} from '@/apis/catalogueEdits';
import { isNoConnectionError } from '@/apis/errors';

import { catalogueKeys } from './useCatalogue';
import { shopKeys } from './useShops';
import { useStaffShopId } from './useStaffShopId';

/**
 * A mutation that stays pending until the catalogue on screen shows its result. It also refetches
 * after a refusal, which usually means that another device has changed the catalogue.
 */
export function useCatalogueMutation<Result, Variables = void>(
  options: Omit<UseMutationOptions<Result, Error, Variables>, 'onSettled'>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    async onSettled(_result, error) {
      if (isNoConnectionError(error)) return;
      // A shop holds the date of its prices.
      void queryClient.invalidateQueries({ queryKey: shopKeys.all });
      await queryClient.invalidateQueries({ queryKey: catalogueKeys.all });
    },
  });
}

function replaceItem({ categories }: Catalogue, item: Item): Catalogue {
  return {
    categories: categories.map((category) => ({
      ...category,
      items: category.items.map((entry) => (entry.id === item.id ? item : entry)),
    })),
  };
}

interface AvailabilityChange {
  item: Item;
  availability: 'available' | 'unavailable' | 'soldOutToday';
}

/** Writes the answer into the cache, so that a switch does not wait for a large catalogue. */
export function useSetAvailability(): UseMutationResult<Item, Error, AvailabilityChange> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ item, availability }) =>
      availability === 'soldOutToday'
        ? markItemSoldOutToday(item.id)
        : updateItem(item.id, { available: availability === 'available' }),
    onSuccess(item) {
      const queryKey = catalogueKeys.detail(item.shopId);
      queryClient.setQueryData<Catalogue>(
        queryKey,
        (cached) => cached && replaceItem(cached, item),
      );
      // Replaces any read that started before the change and would put the previous value back.
      void queryClient.invalidateQueries({ queryKey });
    },
  });
}

/** null removes the current photo; undefined keeps it. */
export type PhotoChange = PickedFile | null | undefined;

interface ItemSave {
  input: ItemInput;
  photo: PhotoChange;
}

/** Leaves out unedited fields, so that a price imported meanwhile is not overwritten. */
function findChanges(item: Item, input: ItemInput): ItemChanges {
  return Object.fromEntries(
    Object.entries(input).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(item[field as keyof ItemInput]),
    ),
  );
}

/** Creates an item, or updates `initialItem`, and then sends its photo. */
export function useSaveItem(initialItem?: Item): UseMutationResult<Item, Error, ItemSave> {
  const shopId = useStaffShopId();
  // When only the photo fails, the next attempt must not create the item again.
  const savedItem = useRef(initialItem);
  return useCatalogueMutation({
    async mutationFn({ input, photo }: ItemSave) {
      const item = savedItem.current
        ? await updateItem(savedItem.current.id, findChanges(savedItem.current, input))
        : await createItem(shopId, input);
      // `input` wins, so that a retry is compared with what the form has already sent.
      savedItem.current = { ...item, ...input };
      if (photo) return uploadItemPhoto(item.id, photo);
      return photo === null ? removeItemPhoto(item.id) : item;
    },
    meta: { handledErrorCodes: ['validation_error'] },
  });
}
