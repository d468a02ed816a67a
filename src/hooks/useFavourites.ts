import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { addFavouriteShop, listFavouriteShopIds, removeFavouriteShop } from '@/apis/favourites';

const FAVOURITES_KEY = ['favourite-shops'];

export function useFavouriteShopIds(): UseQueryResult<string[]> {
  return useQuery({
    queryKey: FAVOURITES_KEY,
    queryFn: listFavouriteShopIds,
    meta: { isPersisted: true },
  });
}

export function useSetFavouriteShop(shopId: string): UseMutationResult<void, Error, boolean> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isFavourite: boolean) =>
      isFavourite ? addFavouriteShop(shopId) : removeFavouriteShop(shopId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: FAVOURITES_KEY }),
  });
}
