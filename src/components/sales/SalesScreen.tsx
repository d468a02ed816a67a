import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SalesParams, SalesPeriod } from '@/apis/sales';
import {
  Button,
  ErrorState,
  Header,
  OfflineBanner,
  Screen,
  SegmentedControl,
} from '@/components/core';
import { opacities, spacing } from '@/constants';
import { useIsOffline } from '@/hooks/useIsOnline';
import { useSales } from '@/hooks/useSales';
import { getErrorMessage } from '@/lib/errorMessages';

import { PeriodNavigator } from './PeriodNavigator';
import { openOrderHistory, SalesReport } from './SalesReport';
import { SalesSkeleton } from './SalesSkeleton';

const PERIODS: SalesPeriod[] = ['day', 'week', 'month'];

export function SalesScreen(): ReactElement {
  const { t } = useTranslation('sales');
  const [params, setParams] = useState<SalesParams>({ period: 'day', periodsAgo: 0 });
  const { data: sales, error, dataUpdatedAt, isPlaceholderData, refetch } = useSales(params);
  const isOffline = useIsOffline(error);

  const historyButton = (
    <Button
      label={t('history.action')}
      accessibilityLabel={t('history.title')}
      variant="secondary"
      size="small"
      icon="history"
      onPress={openOrderHistory}
    />
  );

  return (
    <Screen
      header={<Header title={t('title')} subtitle={t('subtitle')} trailing={historyButton} />}
      onRefresh={refetch}
    >
      <SegmentedControl
        options={PERIODS.map((period) => ({ value: period, label: t(`periods.${period}`) }))}
        value={params.period}
        onChange={(period) => setParams({ period, periodsAgo: 0 })}
      />
      <PeriodNavigator params={params} sales={sales} onChange={setParams} />
      {sales && isOffline && <OfflineBanner updatedAt={dataUpdatedAt} onRetry={() => refetch()} />}
      {sales && (
        <View
          aria-busy={isPlaceholderData}
          style={[styles.report, isPlaceholderData && styles.dimmed]}
        >
          <SalesReport sales={sales} params={params} isOutdated={isPlaceholderData} />
        </View>
      )}
      {!sales && error && <ErrorState message={getErrorMessage(error)} onRetry={() => refetch()} />}
      {!sales && !error && <SalesSkeleton />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  report: { flexGrow: 1, gap: spacing.lg },
  dimmed: { opacity: opacities.disabled },
});
