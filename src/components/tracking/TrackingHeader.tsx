import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Order } from '@/apis/orders';
import { DetailHeader, IconButton, useIsTextLarge } from '@/components/core';
import { getOrderPhase } from '@/components/orders/orderPhase';
import { useLinks } from '@/hooks/useLinks';
import { getStoppingPoint } from '@/lib/geo';

import { useShareSummary } from './useShareSummary';

export function TrackingHeader({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('tracking');
  const { callPhone, openDirections } = useLinks();
  const shareSummary = useShareSummary(order);
  const isTextLarge = useIsTextLarge();
  const { name, phone } = order.shop;

  return (
    <DetailHeader
      title={name}
      titleLineCount={isTextLarge ? 1 : 2}
      subtitle={isTextLarge ? order.number : t('subtitle', { number: order.number })}
      trailing={
        <>
          {!order.isActive && (
            <IconButton icon="ios-share" label={t('summary.share')} onPress={shareSummary} />
          )}
          {getOrderPhase(order) === 'ready' && (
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
