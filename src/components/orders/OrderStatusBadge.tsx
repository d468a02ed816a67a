import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Order } from '@/apis/orders';
import { Badge } from '@/components/core';

import { getOrderPhase, PHASE_APPEARANCES } from './orderPhase';

interface OrderStatusBadgeProps {
  order: Pick<Order, 'status' | 'terminationReason'>;
}

export function OrderStatusBadge({ order }: OrderStatusBadgeProps): ReactElement {
  const { t } = useTranslation('orders');
  const phase = getOrderPhase(order);
  return <Badge label={t(`phases.${phase}`)} tone={PHASE_APPEARANCES[phase].tone} />;
}
