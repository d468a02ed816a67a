import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isApiError } from '@/apis/errors';
import { DetailHeader, EmptyState, ErrorState, OfflineBanner, Screen } from '@/components/core';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOrder } from '@/hooks/useOrders';
import { getErrorMessage } from '@/lib/errorMessages';

import { TrackedOrder } from './TrackedOrder';
import { TrackingSkeleton } from './TrackingSkeleton';

export function OrderTrackingScreen({ orderId }: { orderId: string }): ReactElement {
  const { t } = useTranslation('tracking');
  const isOnline = useIsOnline();
  const { data: order, error, dataUpdatedAt, refetch } = useOrder(orderId);

  if (order) {
    const offlineBanner = (!isOnline || error) && (
      <OfflineBanner updatedAt={dataUpdatedAt} onRetry={refetch} />
    );
    return <TrackedOrder order={order} offlineBanner={offlineBanner} onRefresh={refetch} />;
  }

  // A truncated link holds a malformed id, which the server refuses as invalid.
  const isNotFound = isApiError(error, 'not_found', 'validation_error');
  return (
    <Screen header={<DetailHeader title={t('title')} />}>
      {!error && <TrackingSkeleton />}
      {error && !isNotFound && <ErrorState message={getErrorMessage(error)} onRetry={refetch} />}
      {isNotFound && (
        <EmptyState
          illustration="magnifying-glass-tilted-left"
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{ label: t('notFound.action'), onPress: () => router.dismissTo('/orders') }}
        />
      )}
    </Screen>
  );
}
