import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Order } from '@/apis/orders';
import { Banner, Card, NumberPlate, Sheet, Text } from '@/components/core';
import { getOrderPhase } from '@/components/orders/orderPhase';
import { OrderReceipt } from '@/components/orders/OrderReceipt';
import { OrderStatusBadge } from '@/components/orders/OrderStatusBadge';
import { spacing } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';

function OrderSteps({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('orders');
  const { formatDateTime } = useFormatters();
  const steps = [
    { phase: 'submitted', time: order.submittedAt },
    { phase: 'accepted', time: order.acceptedAt },
    { phase: 'ready', time: order.readyAt },
    { phase: 'arrived', time: order.arrivedAt },
    { phase: getOrderPhase(order), time: order.closedAt },
  ] as const;

  return (
    <Card>
      {steps.map(({ phase, time }) =>
        time ? (
          <View key={phase} accessible style={styles.row}>
            <Text variant="label">{t(`phases.${phase}`)}</Text>
            <Text variant="caption" color="muted" tabular>
              {formatDateTime(time, order.shop.timeZone)}
            </Text>
          </View>
        ) : null,
      )}
    </Card>
  );
}

interface OrderDetailSheetProps {
  order: Order;
  visible: boolean;
  onClose: () => void;
}

export function OrderDetailSheet({ order, visible, onClose }: OrderDetailSheetProps): ReactElement {
  const { t } = useTranslation(['sales', 'orders']);
  const { formatDate } = useFormatters();
  const name = order.customer.firstName || t('history.deletedAccount');

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('orders:orderNumber', { number: order.number })}
      subtitle={`${name} · ${formatDate(order.submittedAt, order.shop.timeZone)}`}
    >
      <View style={styles.row}>
        <OrderStatusBadge order={order} />
        {order.vehicleSnapshot && <NumberPlate plate={order.vehicleSnapshot.plate} />}
      </View>
      {order.refuseReason ? (
        <Banner
          icon="block"
          tone="danger"
          title={t('history.refusalReason')}
          message={order.refuseReason}
        />
      ) : null}
      <OrderReceipt order={order} />
      <OrderSteps order={order} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
