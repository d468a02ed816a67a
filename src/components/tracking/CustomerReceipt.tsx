import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Order } from '@/apis/orders';
import { Badge, Button, Section, Text } from '@/components/core';
import { OrderReceipt } from '@/components/orders/OrderReceipt';
import { getPaymentState } from '@/components/orders/paymentState';
import { useFormatters } from '@/hooks/useFormatters';

import { useShareSummary } from './useShareSummary';

/** The lines and the total, with what happens to the customer's money in plain words. */
export function CustomerReceipt({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('tracking');
  const { formatDate, formatMoney } = useFormatters();
  const shareSummary = useShareSummary(order);
  const needsProofOfAge =
    order.isActive && order.lines.some((line) => line.ageRestricted && line.acceptedQty > 0);

  function describePayment(): string {
    const paymentState = getPaymentState(order);
    const amount = formatMoney(order.totalCents);
    if (paymentState === 'dueAtCar' && order.tenderedCents && order.changeCents) {
      return t('payment.dueWithChange', {
        tendered: formatMoney(order.tenderedCents),
        change: formatMoney(order.changeCents),
      });
    }
    if (paymentState === 'dueAtCar' && order.carPaymentMethod) {
      return t(`payment.dueBy.${order.carPaymentMethod}`, { amount });
    }
    return t(`payment.${paymentState}`, { amount });
  }

  const date = formatDate(order.submittedAt, order.shop.timeZone);
  return (
    <Section title={order.isActive ? t('receipt.title') : t('receipt.pastTitle', { date })}>
      <OrderReceipt order={order}>
        <Text variant="caption" color="muted">
          {describePayment()}
        </Text>
        {needsProofOfAge && <Badge icon="badge" tone="gold" label={t('receipt.proofOfAge')} />}
        {!order.isActive && (
          <Button
            icon="ios-share"
            label={t('summary.share')}
            variant="secondary"
            size="small"
            onPress={shareSummary}
          />
        )}
      </OrderReceipt>
    </Section>
  );
}
