import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Order } from '@/apis/orders';
import { Card, Text, useIsScreenNarrow } from '@/components/core';
import { OrderStatusBadge } from '@/components/orders/OrderStatusBadge';
import { radii, spacing } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';

interface HistoryRowProps {
  order: Order;
  onPress: (order: Order) => void;
}

export const HistoryRow = memo(function HistoryRow({
  order,
  onPress,
}: HistoryRowProps): ReactElement {
  const { t } = useTranslation('sales');
  const { formatDateTime, formatMoney } = useFormatters();
  const isScreenNarrow = useIsScreenNarrow();

  return (
    <Card onPress={() => onPress(order)} style={styles.card}>
      <View style={styles.row}>
        <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {order.customer.firstName || t('history.deletedAccount')}
        </Text>
        <Text variant="price" color="gold">
          {formatMoney(order.totalCents)}
        </Text>
      </View>
      <View style={isScreenNarrow ? styles.column : styles.row}>
        <Text variant="caption" color="muted">
          {order.number} · {formatDateTime(order.submittedAt, order.shop.timeZone)}
        </Text>
        <OrderStatusBadge order={order} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md, borderRadius: radii.banner },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  column: { gap: spacing.xs },
  name: { flex: 1, marginRight: spacing.sm },
});
