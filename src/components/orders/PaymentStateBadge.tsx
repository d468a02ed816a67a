import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Order } from '@/apis/orders';
import { Badge } from '@/components/core';

import { getPaymentState, PAYMENT_STATE_TONES } from './paymentState';

export function PaymentStateBadge({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('orders');
  const paymentState = getPaymentState(order);
  return (
    <Badge label={t(`paymentStates.${paymentState}`)} tone={PAYMENT_STATE_TONES[paymentState]} />
  );
}
