import Tabs from 'expo-router/js-tabs';
import type { ReactElement, ReactNode } from 'react';

import { TabBar, type TabDefinition } from './TabBar';

interface TabsLayoutProps {
  tabs: TabDefinition[];
  /** Stays on screen in every tab. */
  aboveTabBar?: ReactNode;
}

export function TabsLayout({ tabs, aboveTabBar }: TabsLayoutProps): ReactElement {
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          {aboveTabBar}
          <TabBar {...props} tabs={tabs} />
        </>
      )}
    />
  );
}
