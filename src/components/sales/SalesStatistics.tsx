import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Sales } from '@/apis/sales';
import { StatTile } from '@/components/core';
import { spacing } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';

const MIN_TILE_WIDTH = 104;

/** `sales` must have at least one order. */
export function SalesStatistics({ sales }: { sales: Sales }): ReactElement {
  const { t } = useTranslation('sales');
  const { formatDuration, formatMoney, formatNumber } = useFormatters();
  const tileStyle = { minWidth: MIN_TILE_WIDTH * useWindowDimensions().fontScale };
  const waitSeconds = sales.medianWaitSeconds;

  return (
    <View style={styles.row}>
      <StatTile
        icon="receipt-long"
        label={t('statistics.orders')}
        value={formatNumber(sales.orderCount)}
        style={tileStyle}
      />
      <StatTile
        icon="shopping-basket"
        label={t('statistics.averageOrder')}
        value={formatMoney(Math.round(sales.totalCents / sales.orderCount))}
        style={tileStyle}
      />
      <StatTile
        icon="timer"
        color="success"
        label={t('statistics.medianWait')}
        value={waitSeconds === null ? '–' : formatDuration(waitSeconds)}
        style={tileStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
