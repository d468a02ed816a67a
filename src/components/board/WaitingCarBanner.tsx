import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { Order } from '@/apis/orders';
import { Card, Icon, Text, useIsScreenNarrow, useIsTextLarge } from '@/components/core';
import { radii, sizes, spacing } from '@/constants';

import { WaitTimer } from './OrderTimers';

/** A longer first name would push the rest of the sentence out of the banner. */
const MAX_NAME_LENGTH = 16;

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
  const isTextLarge = useIsTextLarge();
  const [order] = orders;
  if (!order) return null;

  const { firstName } = order.customer;
  const name = firstName.length > MAX_NAME_LENGTH ? t('outside.unnamedCustomer') : firstName;
  const title = t('outside.banner', { count: orders.length, name });
  const variant = isTextLarge ? 'smallStrong' : 'bodyStrong';
  return (
    <Card
      tone="gold"
      aria-label={title}
      onPress={() => onPress(order)}
      style={[styles.banner, style]}
    >
      {!isTextLarge && <Icon name="directions-car" size={sizes.iconLarge} color="gold" />}
      <Text variant={variant} numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <WaitTimer order={order} variant={variant} />
      {!isScreenNarrow && !isTextLarge && <Icon name="chevron-right" size={sizes.iconLarge} />}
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
