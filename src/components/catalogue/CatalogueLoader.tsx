import type { ReactElement } from 'react';

import type { Catalogue } from '@/apis/catalogue';
import { DetailHeader, QueryFallbackScreen } from '@/components/core';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useStaffShopId } from '@/hooks/useStaffShopId';

interface CatalogueLoaderProps {
  title: string;
  /** Renders the whole screen once the catalogue is known. */
  children: (catalogue: Catalogue) => ReactElement;
}

/** The loading and error states of the screens that open from the Catalogue tab. */
export function CatalogueLoader({ title, children }: CatalogueLoaderProps): ReactElement {
  const query = useCatalogue(useStaffShopId());
  if (query.data) return children(query.data);
  return <QueryFallbackScreen query={query} header={<DetailHeader title={title} />} />;
}
