import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, Text, Touchable } from '@/components/core';
import { colors, sizes, spacing } from '@/constants';
import type { common } from '@/locales/en';

/** Four labels no longer fit side by side above this scale. */
const MAX_LABEL_SCALE = 1.2;

export interface TabDefinition {
  routeName: string;
  labelKey: keyof typeof common.tabs;
  icon: IconName;
}

interface TabBarProps extends BottomTabBarProps {
  tabs: TabDefinition[];
}

export function TabBar({ tabs, state, navigation, insets }: TabBarProps): ReactElement {
  const { t } = useTranslation();
  const activeRouteName = state.routes[state.index]?.name;

  function handlePress(routeName: string): void {
    const route = state.routes.find(({ name }) => name === routeName);
    // A list that uses `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ routeName, labelKey, icon }) => {
          const isActive = routeName === activeRouteName;
          const color = isActive ? 'gold' : 'secondary';
          const label = t(`tabs.${labelKey}`);
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-label={label}
              aria-selected={isActive}
              onPress={() => handlePress(routeName)}
              style={styles.tab}
            >
              <Icon name={icon} size={sizes.iconLarge} color={color} />
              <Text
                variant="smallStrong"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    backgroundColor: colors.background,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: sizes.contentMaxWidth },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
