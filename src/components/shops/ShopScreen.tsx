import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isApiError } from '@/apis/errors';
import { DetailHeader, EmptyState, ErrorState, navigateBack, Screen } from '@/components/core';
import { useShop } from '@/hooks/useShops';
import { getErrorMessage } from '@/lib/errorMessages';

import { ShopDetail } from './ShopDetail';
import { ShopSkeleton } from './ShopSkeleton';

export function ShopScreen(): ReactElement {
  const { t } = useTranslation('shops');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: shop, error, refetch } = useShop(id);

  // A suspended shop is 404, and a malformed id in a link is 422.
  if (isApiError(error, 'not_found', 'validation_error')) {
    return (
      <Screen header={<DetailHeader />}>
        <EmptyState
          illustration="construction"
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{ label: t('noItems.action'), onPress: navigateBack }}
        />
      </Screen>
    );
  }
  if (shop) return <ShopDetail shop={shop} onRefreshShop={refetch} />;
  return (
    <Screen header={<DetailHeader />}>
      {error ? <ErrorState message={getErrorMessage(error)} onRetry={refetch} /> : <ShopSkeleton />}
    </Screen>
  );
}
