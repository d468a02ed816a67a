import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from './Banner';

interface OfflineBannerProps {
  /** When the copy on screen was fetched: a query's `dataUpdatedAt`. */
  updatedAt?: number;
  onRetry: () => unknown;
  style?: StyleProp<ViewStyle>;
}

export function OfflineBanner({ updatedAt, onRetry, style }: OfflineBannerProps): ReactElement {
  const { t } = useTranslation('core');
  return (
    <Banner
      icon="cloud-off"
      title={t('offline')}
      message={
        updatedAt
          ? t('lastUpdatedAt', { time: new Date(updatedAt).toLocaleTimeString() })
          : undefined
      }
      action={{ label: t('retry'), onPress: onRetry }}
      style={style}
    />
  );
}
