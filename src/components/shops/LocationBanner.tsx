import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/context';
import { Banner } from '@/components/core';

interface LocationBannerProps {
  status: 'denied' | 'unavailable';
  onRetry: () => Promise<unknown>;
}

/** Explains why the list is sorted by name. */
export function LocationBanner({ status, onRetry }: LocationBannerProps): ReactElement {
  const { t } = useTranslation(['shops', 'core']);
  const { links } = useAdapters();
  const action =
    status === 'denied'
      ? { label: t('location.openSettings'), onPress: () => links.openAppSettings() }
      : { label: t('core:retry'), onPress: onRetry };
  return (
    <Banner
      icon="location-off"
      title={t(`location.${status}`)}
      message={t('location.message')}
      action={action}
    />
  );
}
