import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isApiError } from '@/apis/errors';
import {
  Button,
  Card,
  Divider,
  EmptyState,
  ErrorState,
  OfflineBanner,
  Section,
  Skeleton,
  SkeletonGroup,
  SkeletonRows,
} from '@/components/core';
import { OrderReceipt } from '@/components/orders/OrderReceipt';
import { canTerminateOrder, TerminationSheet } from '@/components/orders/TerminationSheet';
import { radii, spacing } from '@/constants';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOrderLookup } from '@/hooks/useOperations';
import { getErrorMessage } from '@/lib/errorMessages';

import { EventHistory } from './EventHistory';
import { LookupSummaryCard } from './LookupSummaryCard';

function LookupSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Card>
        <Skeleton width="45%" height={spacing.xl} />
        <Skeleton width="35%" height={spacing.md} />
        <Skeleton width="55%" height={spacing.xl} radius={radii.pill} />
        <Divider />
        <SkeletonRows count={1} />
      </Card>
      <Skeleton width="30%" />
      <Card>
        <SkeletonRows count={3} />
      </Card>
    </SkeletonGroup>
  );
}

interface LookupResultProps {
  orderNumber: string;
  /** Offered when no order has the number. */
  onClear?: () => void;
}

/** The content of a `Screen`. */
export function LookupResult({ orderNumber, onClear }: LookupResultProps): ReactElement {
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
        action={onClear && { label: t('lookup.tryAgain'), onPress: onClear }}
      />
    );
  }
  if (!data) {
    if (error) return <ErrorState message={getErrorMessage(error)} onRetry={refetch} />;
    return <LookupSkeleton />;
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
