import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isApiError } from '@/apis/errors';
import {
  Button,
  EmptyState,
  ErrorState,
  OfflineBanner,
  Section,
  Skeleton,
  SkeletonGroup,
} from '@/components/core';
import { OrderReceipt } from '@/components/orders/OrderReceipt';
import { canTerminateOrder, TerminationSheet } from '@/components/orders/TerminationSheet';
import { radii } from '@/constants';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOrderLookup } from '@/hooks/useOperations';
import { getErrorMessage } from '@/lib/errorMessages';

import { EventHistory } from './EventHistory';
import { LookupSummaryCard } from './LookupSummaryCard';

const CARD_HEIGHT = 220;

/** The content of a `Screen`. */
export function LookupResult({ orderNumber }: { orderNumber: string }): ReactElement {
  const { t } = useTranslation('operations');
  const isOnline = useIsOnline();
  const { data, error, dataUpdatedAt, refetch } = useOrderLookup(orderNumber);
  const [isTerminating, setIsTerminating] = useState(false);

  if (isApiError(error, 'not_found', 'validation_error')) {
    return (
      <EmptyState
        illustration="magnifying-glass-tilted-left"
        title={t('lookup.notFoundTitle', { number: orderNumber })}
        message={t('lookup.notFoundMessage')}
      />
    );
  }
  if (!data) {
    if (error) return <ErrorState message={getErrorMessage(error)} onRetry={refetch} />;
    return (
      <SkeletonGroup>
        <Skeleton height={CARD_HEIGHT} radius={radii.card} />
        <Skeleton width="30%" />
        <Skeleton height={CARD_HEIGHT} radius={radii.card} />
      </SkeletonGroup>
    );
  }

  const { order, events } = data;
  return (
    <>
      {(!isOnline || error) && <OfflineBanner updatedAt={dataUpdatedAt} onRetry={refetch} />}
      <LookupSummaryCard order={order} />
      {canTerminateOrder(order) && (
        <Button
          icon="block"
          label={t(order.paymentMethod === 'card_in_app' ? 'lookup.closeOrRefund' : 'lookup.close')}
          variant="danger"
          onPress={() => setIsTerminating(true)}
        />
      )}
      <Section title={t('lookup.history')}>
        <EventHistory order={order} events={events} />
      </Section>
      <Section title={t('lookup.items')}>
        <OrderReceipt order={order} />
      </Section>
      <TerminationSheet
        order={order}
        visible={isTerminating}
        onClose={() => setIsTerminating(false)}
      />
    </>
  );
}
