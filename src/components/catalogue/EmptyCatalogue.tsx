import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, EmptyState } from '@/components/core';

export function EmptyCatalogue(): ReactElement {
  const { t } = useTranslation('catalogue');
  return (
    <>
      <EmptyState
        illustration="label"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.action'), onPress: () => router.push('/item/new') }}
      />
      <Banner
        icon="file-upload"
        tone="action"
        title={t('tools.import')}
        message={t('tools.importHint')}
        onPress={() => router.push('/catalogue-import')}
      />
    </>
  );
}
