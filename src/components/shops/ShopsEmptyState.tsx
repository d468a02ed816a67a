import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/core';

interface ShopsEmptyStateProps {
  cause: 'no_shops' | 'no_favourites' | 'no_match';
  onRefresh: () => Promise<unknown>;
  onClearFilters: () => void;
}

export function ShopsEmptyState({
  cause,
  onRefresh,
  onClearFilters,
}: ShopsEmptyStateProps): ReactElement {
  const { t } = useTranslation('shops');
  if (cause === 'no_shops') {
    return (
      <EmptyState
        illustration="world-map"
        title={t('noShops.title')}
        message={t('noShops.message')}
        action={{ label: t('noShops.action'), onPress: onRefresh }}
      />
    );
  }
  const key = cause === 'no_favourites' ? 'noFavourites' : 'noMatch';
  return (
    <EmptyState
      illustration={cause === 'no_favourites' ? 'red-heart' : 'magnifying-glass-tilted-left'}
      title={t(`${key}.title`)}
      message={t(`${key}.message`)}
      action={{ label: t('showAll'), onPress: onClearFilters }}
    />
  );
}
