import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/components/core';
import { useActiveOrders } from '@/hooks/useOrders';

import { openOrderTracking } from './openOrderTracking';
import { PHASE_APPEARANCES } from './orderPhase';

const STATUSES_BY_URGENCY = ['arrived', 'ready', 'accepted', 'submitted'] as const;

/** Shows the customer's most urgent active order, and nothing when there is none. */
export function ActiveOrderBanner({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { t } = useTranslation('orders');
  const { data: orders = [] } = useActiveOrders();
  const status = STATUSES_BY_URGENCY.find((candidate) =>
    orders.some((order) => order.status === candidate),
  );
  const order = orders.find((candidate) => candidate.status === status);
  if (!status || !order) return null;

  const otherCount = orders.length - 1;
  const detail = otherCount > 0 ? t('banner.otherOrders', { count: otherCount }) : order.number;
  return (
    <Banner
      icon={PHASE_APPEARANCES[status].icon}
      tone={PHASE_APPEARANCES[status].tone}
      title={t(`banner.${status}`)}
      message={`${order.shop.name} · ${detail}`}
      onPress={() => openOrderTracking(order.id)}
      style={style}
    />
  );
}
