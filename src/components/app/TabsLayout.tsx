import Tabs from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar, type TabDefinition } from './TabBar';

export function TabsLayout({ tabs }: { tabs: TabDefinition[] }): ReactElement {
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    />
  );
}
