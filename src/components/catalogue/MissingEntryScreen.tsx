import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailHeader, EmptyState, navigateBack, Screen } from '@/components/core';

/** Stands for an item or a category that has been deleted. */
export function MissingEntryScreen(): ReactElement {
  const { t } = useTranslation('catalogue');
  return (
    <Screen header={<DetailHeader />}>
      <EmptyState
        illustration="magnifying-glass-tilted-left"
        title={t('missing.title')}
        message={t('missing.message')}
        action={{ label: t('backToCatalogue'), onPress: navigateBack }}
      />
    </Screen>
  );
}
