import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type Catalogue, getCatalogue } from '@/apis/catalogue';

export const catalogueKeys = {
  all: ['catalogue'] as const,
  detail: (shopId: string) => ['catalogue', shopId] as const,
};

export function useCatalogue(shopId: string): UseQueryResult<Catalogue> {
  return useQuery({
    queryKey: catalogueKeys.detail(shopId),
    queryFn: () => getCatalogue(shopId),
    meta: { isPersisted: true },
  });
}
