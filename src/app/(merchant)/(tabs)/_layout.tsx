import type { ReactElement } from 'react';

import type { TabDefinition } from '@/components/app/TabBar';
import { TabsLayout } from '@/components/app/TabsLayout';
import { getBoardHref } from '@/components/board/boardRules';
import { WaitingCarBar } from '@/components/board/WaitingCarBar';
import { useNotificationPresses } from '@/hooks/useNotificationPresses';

const TABS: TabDefinition[] = [
  { routeName: 'board', labelKey: 'board', icon: 'inventory' },
  { routeName: 'catalogue', labelKey: 'catalogue', icon: 'sell' },
  { routeName: 'sales', labelKey: 'sales', icon: 'bar-chart' },
  { routeName: 'settings', labelKey: 'settings', icon: 'settings' },
];

export default function MerchantTabsLayout(): ReactElement {
  useNotificationPresses(getBoardHref);
  return <TabsLayout tabs={TABS} aboveTabBar={<WaitingCarBar />} />;
}
