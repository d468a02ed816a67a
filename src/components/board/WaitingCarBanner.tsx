import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { Order } from '@/apis/orders';
import { Card, Icon, Text, useIsScreenNarrow } from '@/components/core';
import { radii, sizes, spacing } from '@/constants';

import { WaitTimer } from './OrderTimers';

interface WaitingCarBannerProps {
  /** The orders that are outside, longest wait first. */
  orders: Order[];
  onPress: (order: Order) => void;
  style?: StyleProp<ViewStyle>;
}

/** Not the core `Banner`, whose live region would read out every second of the timer. */
export function WaitingCarBanner({
  orders,
  onPress,
  style,
}: WaitingCarBannerProps): ReactElement | null {
  const { t } = useTranslation('board');
  const isScreenNarrow = useIsScreenNarrow();
  const [order] = orders;
  if (!order) return null;

  const title = t('outside.banner', { count: orders.length, name: order.customer.firstName });
  return (
    <Card
      tone="gold"
      aria-label={title}
      onPress={() => onPress(order)}
      style={[styles.banner, style]}
    >
      <Icon name="directions-car" size={sizes.iconLarge} color="gold" />
      <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <WaitTimer order={order} variant="bodyStrong" />
      {!isScreenNarrow && <Icon name="chevron-right" size={sizes.iconLarge} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radii.banner,
  },
  title: { flex: 1 },
});
