import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  EmptyState,
  ErrorState,
  Header,
  OfflineBanner,
  Screen,
  SegmentedControl,
  Skeleton,
  SkeletonGroup,
  SkeletonRows,
} from '@/components/core';
import { radii, sizes, spacing } from '@/constants';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOverview } from '@/hooks/useOperations';
import { getErrorMessage } from '@/lib/errorMessages';

import { OverviewList } from './OverviewList';

const TILE_HEIGHT = 96;
const PERIOD_DAYS = { day: 1, week: 7, month: 30 };

type Period = keyof typeof PERIOD_DAYS;

const PERIODS = Object.keys(PERIOD_DAYS) as Period[];

function OverviewSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <View style={styles.tiles}>
        <Skeleton width="32%" height={TILE_HEIGHT} radius={radii.banner} />
        <Skeleton width="32%" height={TILE_HEIGHT} radius={radii.banner} />
        <Skeleton width="32%" height={TILE_HEIGHT} radius={radii.banner} />
      </View>
      <Skeleton height={sizes.input} radius={radii.input} />
      <Skeleton width="30%" />
      <Card>
        <SkeletonRows count={1} />
        <Skeleton height={sizes.tile} radius={radii.tile} />
        <Skeleton width="40%" />
      </Card>
    </SkeletonGroup>
  );
}

export function OverviewScreen(): ReactElement {
  const { t } = useTranslation('operations');
  const isOnline = useIsOnline();
  const [period, setPeriod] = useState<Period>('week');
  const [searchText, setSearchText] = useState('');
  const { data: overview, error, dataUpdatedAt, refetch } = useOverview(PERIOD_DAYS[period]);
  const hasShops = overview !== undefined && overview.shops.length > 0;

  function renderContent(): ReactElement {
    if (hasShops) {
      return (
        <OverviewList
          overview={overview}
          searchText={searchText}
          onSearch={setSearchText}
          onRefresh={refetch}
        />
      );
    }
    if (overview) {
      return (
        <EmptyState
          illustration="bar-chart"
          title={t('overview.emptyTitle')}
          message={t('overview.emptyMessage')}
          action={{
            label: t('overview.openPartners'),
            onPress: () => router.navigate('/partners'),
          }}
        />
      );
    }
    if (error) return <ErrorState message={getErrorMessage(error)} onRetry={refetch} />;
    return <OverviewSkeleton />;
  }

  const header = (
    <>
      <Header title={t('overview.title')} subtitle={t('overview.subtitle')} />
      <View style={styles.controls}>
        <SegmentedControl
          options={PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
        {overview && (!isOnline || error) && (
          <OfflineBanner updatedAt={dataUpdatedAt} onRetry={refetch} />
        )}
      </View>
    </>
  );

  return (
    <Screen glow scroll={!hasShops} header={header}>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  tiles: { flexDirection: 'row', justifyContent: 'space-between' },
});
