import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Order } from '@/apis/orders';
import { Badge, Text } from '@/components/core';
import { PaymentStateBadge } from '@/components/orders/PaymentStateBadge';
import { useFormatters } from '@/hooks/useFormatters';

import { CardRow } from './CardParts';

export function OrderTotal({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('board');
  const { formatMoney } = useFormatters();
  return (
    <CardRow>
      <Text variant="heading" color="gold" tabular style={styles.amount}>
        {formatMoney(order.totalCents)}
      </Text>
      {order.paymentStatus === 'authorised' ? (
        <Badge tone="action" icon="credit-card" label={t('payment.card')} />
      ) : (
        <PaymentStateBadge order={order} />
      )}
    </CardRow>
  );
}

function CarPaymentBadge({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('board');
  const { formatMoney } = useFormatters();
  const { carPaymentMethod, changeCents } = order;

  function getCashLabel(): string {
    if (carPaymentMethod === null) return t('payment.cashOrCard');
    if (changeCents === null) return t('payment.bringChange');
    if (changeCents === 0) return t('payment.exactAmount');
    return t('payment.bringChangeAmount', { amount: formatMoney(changeCents) });
  }

  if (carPaymentMethod === 'card') {
    return <Badge tone="gold" icon="credit-card" label={t('payment.takeTerminal')} />;
  }
  return <Badge tone="gold" icon="payments" label={getCashLabel()} />;
}

/** What to collect at the car and what to take along, or the total of an order already paid. */
export function AmountDue({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('board');
  const { formatMoney } = useFormatters();
  if (order.paymentMethod === 'card_in_app') return <OrderTotal order={order} />;

  return (
    <CardRow>
      <View accessible style={styles.amount}>
        <Text variant="small" color="muted">
          {t(`payment.toCollect.${order.carPaymentMethod ?? 'any'}`)}
        </Text>
        <Text variant="title" color="gold" tabular>
          {formatMoney(order.totalCents)}
        </Text>
        {order.changeCents && order.tenderedCents ? (
          <Text variant="small" color="muted">
            {t('payment.tendered', { amount: formatMoney(order.tenderedCents) })}
          </Text>
        ) : null}
      </View>
      <CarPaymentBadge order={order} />
    </CardRow>
  );
}

const styles = StyleSheet.create({ amount: { flexGrow: 1 } });
