import type { ReactElement } from 'react';

import type { TabDefinition } from '@/components/app/TabBar';
import { TabsLayout } from '@/components/app/TabsLayout';

const TABS: TabDefinition[] = [
  { routeName: 'shops', labelKey: 'shops', icon: 'storefront' },
  { routeName: 'orders', labelKey: 'orders', icon: 'receipt-long' },
  { routeName: 'profile', labelKey: 'profile', icon: 'person' },
];

export default function CustomerTabsLayout(): ReactElement {
  return <TabsLayout tabs={TABS} />;
}
