import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Order } from '@/apis/orders';
import { Card, Divider, Text } from '@/components/core';
import { OrderStatusBadge } from '@/components/orders/OrderStatusBadge';
import { PaymentStateBadge } from '@/components/orders/PaymentStateBadge';
import { spacing } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';

import { ShopHeading } from './ShopHeading';

export function LookupSummaryCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('operations');
  const { formatMoney } = useFormatters();

  return (
    <Card>
      <View style={[styles.row, styles.spread]}>
        <View style={styles.titles}>
          <Text role="heading" variant="title">
            {order.number}
          </Text>
          <Text variant="caption" color="muted">
            {order.customer.firstName
              ? t('lookup.orderedBy', { name: order.customer.firstName })
              : t('lookup.deletedAccount')}
          </Text>
        </View>
        <Text variant="title" color="gold" tabular>
          {formatMoney(order.totalCents)}
        </Text>
      </View>
      <View style={styles.row}>
        <OrderStatusBadge order={order} />
        <PaymentStateBadge order={order} />
      </View>
      {order.paymentRef && (
        <View>
          <Text variant="small" color="muted">
            {t('lookup.paymentReference')}
          </Text>
          <Text selectable variant="small" color="secondary">
            {order.paymentRef}
          </Text>
        </View>
      )}
      <Divider />
      <ShopHeading shop={order.shop} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  titles: { maxWidth: '100%' },
  spread: { justifyContent: 'space-between', alignItems: 'flex-start' },
});
