import type { ReactElement } from 'react';

import { Skeleton, SkeletonCards } from '@/components/core';
import { radii, sizes } from '@/constants';

import { ChipsSkeleton } from './ChipsSkeleton';

/** The loading layout of Shops: the search field, the filters and the cards. */
export function ShopsSkeleton(): ReactElement {
  const filterBar = (
    <>
      <Skeleton height={sizes.input} radius={radii.input} />
      <ChipsSkeleton />
    </>
  );
  return <SkeletonCards header={filterBar} />;
}
