import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type Catalogue, getCatalogue } from '@/apis/catalogue';
import { getAvailablePrices } from '@/lib/cart';
import { repriceCart } from '@/store/cart';

export const catalogueKeys = {
  all: ['catalogue'] as const,
  detail: (shopId: string) => ['catalogue', shopId] as const,
};

/** The cart follows the server's answers only: a cached catalogue may be older than the cart. */
async function fetchCatalogueAndRepriceCart(shopId: string): Promise<Catalogue> {
  const catalogue = await getCatalogue(shopId);
  repriceCart(shopId, getAvailablePrices(catalogue.categories));
  return catalogue;
}

export function useCatalogue(shopId: string): UseQueryResult<Catalogue> {
  return useQuery({
    queryKey: catalogueKeys.detail(shopId),
    queryFn: () => fetchCatalogueAndRepriceCart(shopId),
    meta: { isPersisted: true },
  });
}
