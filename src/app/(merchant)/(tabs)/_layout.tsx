import type { ReactElement } from 'react';

import type { TabDefinition } from '@/components/app/TabBar';
import { TabsLayout } from '@/components/app/TabsLayout';
import { useNotificationPresses } from '@/hooks/useNotificationPresses';

const TABS: TabDefinition[] = [
  { routeName: 'board', labelKey: 'board', icon: 'inventory' },
  { routeName: 'catalogue', labelKey: 'catalogue', icon: 'sell' },
  { routeName: 'sales', labelKey: 'sales', icon: 'bar-chart' },
  { routeName: 'settings', labelKey: 'settings', icon: 'settings' },
];

function getOrderHref(orderId: string): string {
  return `/board?orderId=${orderId}`;
}

export default function MerchantTabsLayout(): ReactElement {
  useNotificationPresses(getOrderHref);
  return <TabsLayout tabs={TABS} />;
}
