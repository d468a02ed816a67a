import type { ReactElement } from 'react';

import type { TabDefinition } from '@/components/app/TabBar';
import { TabsLayout } from '@/components/app/TabsLayout';
import { useNotificationPresses } from '@/hooks/useNotificationPresses';

const TABS: TabDefinition[] = [
  { routeName: 'shops', labelKey: 'shops', icon: 'storefront' },
  { routeName: 'orders', labelKey: 'orders', icon: 'receipt-long' },
  { routeName: 'profile', labelKey: 'profile', icon: 'person' },
];

function getOrderHref(orderId: string): string {
  return `/order/${orderId}`;
}

export default function CustomerTabsLayout(): ReactElement {
  useNotificationPresses(getOrderHref);
  return <TabsLayout tabs={TABS} />;
}
