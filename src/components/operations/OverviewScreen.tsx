import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ErrorState,
  Header,
  OfflineBanner,
  Screen,
  SegmentedControl,
  SkeletonCards,
} from '@/components/core';
import { spacing } from '@/constants';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOverview } from '@/hooks/useOperations';
import { getErrorMessage } from '@/lib/errorMessages';

import { OverviewList } from './OverviewList';

const PERIOD_DAYS = { day: 1, week: 7, month: 30 };

type Period = keyof typeof PERIOD_DAYS;

const PERIODS = Object.keys(PERIOD_DAYS) as Period[];

export function OverviewScreen(): ReactElement {
  const { t } = useTranslation('operations');
  const isOnline = useIsOnline();
  const [period, setPeriod] = useState<Period>('week');
  const [searchText, setSearchText] = useState('');
  const { data: overview, error, dataUpdatedAt, refetch } = useOverview(PERIOD_DAYS[period]);

  return (
    <Screen
      glow
      scroll={false}
      header={<Header title={t('overview.title')} subtitle={t('overview.subtitle')} />}
    >
      <View style={styles.controls}>
        <SegmentedControl
          options={PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
        {overview && (!isOnline || error) && (
          <OfflineBanner updatedAt={dataUpdatedAt} onRetry={refetch} />
        )}
        {!overview && !error && <SkeletonCards />}
      </View>
      {!overview && error && <ErrorState message={getErrorMessage(error)} onRetry={refetch} />}
      {overview && (
        <OverviewList
          overview={overview}
          searchText={searchText}
          onSearch={setSearchText}
          onRefresh={refetch}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
});
