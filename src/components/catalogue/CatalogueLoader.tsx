import type { ReactElement } from 'react';

import type { Catalogue } from '@/apis/catalogue';
import { DetailHeader, ErrorState, Screen, SkeletonCards } from '@/components/core';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useStaffShopId } from '@/hooks/useStaffShopId';
import { getErrorMessage } from '@/lib/errorMessages';

interface CatalogueLoaderProps {
  title: string;
  /** Renders the whole screen once the catalogue is known. */
  children: (catalogue: Catalogue) => ReactElement;
}

/** The loading and error states of the screens that open from the Catalogue tab. */
export function CatalogueLoader({ title, children }: CatalogueLoaderProps): ReactElement {
  const { data: catalogue, error, refetch } = useCatalogue(useStaffShopId());
  if (catalogue) return children(catalogue);
  return (
    <Screen header={<DetailHeader title={title} />}>
      {error ? (
        <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
      ) : (
        <SkeletonCards />
      )}
    </Screen>
  );
}
