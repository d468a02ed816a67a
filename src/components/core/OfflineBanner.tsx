import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatters } from '@/hooks/useFormatters';

import { Banner } from './Banner';

interface OfflineBannerProps {
  /** When the copy on screen was fetched: a query's `dataUpdatedAt`. */
  updatedAt?: number;
  onRetry: () => unknown;
  style?: StyleProp<ViewStyle>;
}

export function OfflineBanner({ updatedAt, onRetry, style }: OfflineBannerProps): ReactElement {
  const { t } = useTranslation('core');
  const { formatDate, formatShortDate, formatTime } = useFormatters();
  const currentTime = useCurrentTime(60_000);

  function describeUpdate(time: number): string {
    return formatDate(time) === formatDate(currentTime)
      ? t('lastUpdatedAt', { time: formatTime(time) })
      : t('lastUpdatedOn', { date: formatShortDate(time) });
  }

  return (
    <Banner
      icon="cloud-off"
      title={t('offline')}
      message={updatedAt ? describeUpdate(updatedAt) : undefined}
      action={{ label: t('retry'), compactIcon: 'refresh', onPress: onRetry }}
      style={style}
    />
  );
}
