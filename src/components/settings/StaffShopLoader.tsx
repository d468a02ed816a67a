import type { ReactElement } from 'react';

import type { Shop } from '@/apis/shops';
import { DetailHeader, QueryFallbackScreen } from '@/components/core';
import { useShop } from '@/hooks/useShops';
import { useStaffShopId } from '@/hooks/useStaffShopId';

interface StaffShopLoaderProps {
  /** Shown while the shop loads or if it fails to. */
  title: string;
  children: (shop: Shop) => ReactElement;
}

export function StaffShopLoader({ title, children }: StaffShopLoaderProps): ReactElement {
  const query = useShop(useStaffShopId());
  if (query.data) return children(query.data);
  return <QueryFallbackScreen query={query} header={<DetailHeader title={title} />} />;
}
