import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Sales, SalesParams } from '@/apis/sales';
import { Button, EmptyState } from '@/components/core';
import { useShareSales } from '@/hooks/useSales';

import { BestSellers } from './BestSellers';
import { DailyChart } from './DailyChart';
import { SalesStatistics } from './SalesStatistics';
import { TakingsCard } from './TakingsCard';

export function openOrderHistory(): void {
  router.push('/order-history');
}

interface SalesReportProps {
  sales: Sales;
  params: SalesParams;
  /** `sales` is still the previous period's, while that of `params` loads. */
  isOutdated: boolean;
}

export function SalesReport({ sales, params, isOutdated }: SalesReportProps): ReactElement {
  const { t } = useTranslation('sales');
  const sharing = useShareSales(params);
  const { startDate, endDate } = sales;

  if (sales.orderCount === 0) {
    return (
      <>
        <EmptyState
          illustration="bar-chart"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), onPress: openOrderHistory }}
        />
        <DailyChart sales={sales} />
      </>
    );
  }
  return (
    <>
      <TakingsCard sales={sales} />
      <SalesStatistics sales={sales} />
      <DailyChart sales={sales} />
      <BestSellers sales={sales} />
      <Button
        label={t('export.action')}
        variant="secondary"
        icon="ios-share"
        disabled={isOutdated}
        loading={sharing.isPending}
        onPress={() => sharing.mutate(t('export.fileName', { startDate, endDate }))}
      />
    </>
  );
}
