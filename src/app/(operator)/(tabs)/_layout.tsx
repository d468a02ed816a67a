import type { ReactElement } from 'react';

import type { TabDefinition } from '@/components/app/TabBar';
import { TabsLayout } from '@/components/app/TabsLayout';

const TABS: TabDefinition[] = [
  { routeName: 'partners', labelKey: 'partners', icon: 'storefront' },
  { routeName: 'overview', labelKey: 'overview', icon: 'insights' },
  { routeName: 'lookup', labelKey: 'lookup', icon: 'search' },
  { routeName: 'operator-account', labelKey: 'account', icon: 'person' },
];

export default function OperatorTabsLayout(): ReactElement {
  return <TabsLayout tabs={TABS} />;
}
