import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Sales, SalesParams } from '@/apis/sales';
import { IconButton, Text } from '@/components/core';
import { spacing } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';

import { CALENDAR_TIME_ZONE } from './calendarDates';

interface PeriodNavigatorProps {
  params: SalesParams;
  /** Undefined until a period has loaded. */
  sales: Sales | undefined;
  onChange: (params: SalesParams) => void;
}

export function PeriodNavigator({ params, sales, onChange }: PeriodNavigatorProps): ReactElement {
  const { t } = useTranslation('sales');
  const { formatDate, formatMonth, formatShortDate } = useFormatters();
  const { period, periodsAgo } = params;

  function describePeriod(): string {
    if (!sales) return periodsAgo === 0 ? t(`current.${period}`) : '';
    const { startDate, endDate } = sales;
    if (period === 'month') return formatMonth(startDate, CALENDAR_TIME_ZONE);
    if (startDate === endDate) return formatDate(endDate, CALENDAR_TIME_ZONE);
    const start = formatShortDate(startDate, CALENDAR_TIME_ZONE);
    const end = formatShortDate(endDate, CALENDAR_TIME_ZONE);
    return `${start} – ${end} ${new Date(endDate).getUTCFullYear()}`;
  }

  return (
    <View style={styles.navigator}>
      <IconButton
        icon="chevron-left"
        label={t(`previous.${period}`)}
        onPress={() => onChange({ period, periodsAgo: periodsAgo + 1 })}
      />
      <Text
        aria-live="polite"
        variant="label"
        align="center"
        style={[styles.range, sales && period === 'month' && styles.month]}
      >
        {describePeriod()}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t(`next.${period}`)}
        disabled={periodsAgo === 0}
        onPress={() => onChange({ period, periodsAgo: periodsAgo - 1 })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  navigator: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  range: { flex: 1 },
  month: { textTransform: 'capitalize' },
});
