import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components/core';

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen glow>
      <EmptyState
        illustration="compass"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
