import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/constants';
import { useBoardOrders } from '@/hooks/useBoard';
import { getBoardHref, groupOrdersByStatus } from './boardRules';

import { WaitingCarBanner } from './WaitingCarBanner';

/** Shows a waiting car above the tab bar, while staff are on another tab than the board. */
export function WaitingCarBar(): ReactElement | null {
  const { data: orders = [] } = useBoardOrders();
  const isOnBoard = usePathname() === '/board';
  const { arrived } = groupOrdersByStatus(orders);
  if (isOnBoard || arrived.length === 0) return null;

  return (
    <View style={styles.bar}>
      <WaitingCarBanner
        orders={arrived}
        onPress={(order) => router.navigate(getBoardHref(order.id))}
        style={styles.banner}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
  },
  banner: { width: '100%', maxWidth: sizes.contentMaxWidth },
});
