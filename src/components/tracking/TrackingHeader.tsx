import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Order } from '@/apis/orders';
import { DetailHeader, IconButton, useIsScreenNarrow, useIsTextLarge } from '@/components/core';
import { getOrderPhase } from '@/components/orders/orderPhase';
import { useLinks } from '@/hooks/useLinks';
import { getStoppingPoint } from '@/lib/geo';

export function TrackingHeader({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('tracking');
  const { callPhone, openDirections } = useLinks();
  const isTextLarge = useIsTextLarge();
  const isScreenNarrow = useIsScreenNarrow();
  const { name, phone } = order.shop;
  // The stopping point's card has directions too, so a crowded header does without.
  const hasDirections = getOrderPhase(order) === 'ready' && !isScreenNarrow && !isTextLarge;

  return (
    <DetailHeader
      title={name}
      titleLineCount={1}
      subtitle={t('subtitle', { number: order.number })}
      trailing={
        <>
          {hasDirections && (
            <IconButton
              icon="directions"
              variant="primary"
              label={t('driveTo', { name })}
              onPress={() => openDirections(getStoppingPoint(order.shop))}
            />
          )}
          {phone && (
            <IconButton
              icon="call"
              label={t('callName', { name })}
              onPress={() => callPhone(phone)}
            />
          )}
        </>
      }
    />
  );
}
