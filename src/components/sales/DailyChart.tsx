import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Sales } from '@/apis/sales';
import { Card, Section, Text, useIsTextLarge } from '@/components/core';
import { colors, radii, sizes, spacing, tones } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';

import { CALENDAR_TIME_ZONE } from './calendarDates';

const PLOT_HEIGHT = 120;
const DAYS_PER_WEEK = 7;
const WEEKDAY_LABEL_LENGTH = 3;
/** A larger amount is wider than its bar. */
const MAX_LABELLED_TOTAL_CENTS = 99_949;

type Day = Sales['days'][number];

function AxisLabel({ children }: { children: string }): ReactElement {
  return (
    <Text variant="small" color="muted" numberOfLines={1}>
      {children}
    </Text>
  );
}

/** A week has a label under each bar; a month has one every week, or two with large text. */
function Axis({ days }: { days: Day[] }): ReactElement {
  const { formatShortDate, formatWeekday } = useFormatters();
  const isTextLarge = useIsTextLarge();
  if (days.length === DAYS_PER_WEEK) {
    const labelLength = isTextLarge ? 1 : WEEKDAY_LABEL_LENGTH;
    return (
      <View aria-hidden style={styles.axis}>
        {days.map(({ date }) => (
          <View key={date} style={styles.weekday}>
            <AxisLabel>{formatWeekday(date, CALENDAR_TIME_ZONE).slice(0, labelLength)}</AxisLabel>
          </View>
        ))}
      </View>
    );
  }
  const daysPerLabel = isTextLarge ? 2 * DAYS_PER_WEEK : DAYS_PER_WEEK;
  const labelledDays = days.filter(
    (_day, index) => index % daysPerLabel === 0 && index + daysPerLabel <= days.length,
  );
  return (
    <View aria-hidden style={styles.axis}>
      {labelledDays.map(({ date }) => (
        <View key={date} style={{ width: `${(100 * daysPerLabel) / days.length}%` }}>
          <AxisLabel>{formatShortDate(date, CALENDAR_TIME_ZONE)}</AxisLabel>
        </View>
      ))}
    </View>
  );
}

/** Renders nothing when no day has a sale. */
export function DailyChart({ sales }: { sales: Sales }): ReactElement | null {
  const { t } = useTranslation('sales');
  const { formatMoney, formatNumber, formatShortDate } = useFormatters();
  const isTextLarge = useIsTextLarge();
  const { days } = sales;
  const bestDay = days.reduce((best, day) => (day.totalCents > best.totalCents ? day : best));
  if (bestDay.totalCents === 0) return null;

  const hasAmounts =
    days.length === DAYS_PER_WEEK && !isTextLarge && bestDay.totalCents <= MAX_LABELLED_TOTAL_CENTS;
  const describeDay = (day: Day): { date: string; amount: string } => ({
    date: formatShortDate(day.date, CALENDAR_TIME_ZONE),
    amount: formatMoney(day.totalCents),
  });

  function getBarColor(day: Day): string {
    if (day.totalCents === 0) return colors.borderStrong;
    if (day.date < sales.startDate) return tones.action.border;
    return day === bestDay ? colors.success : colors.action;
  }

  return (
    <Section title={t('chart.title')}>
      <Card>
        <Text variant="label" color="secondary">
          {t('chart.bestDay', describeDay(bestDay))}
        </Text>
        <View style={styles.plot}>
          {days.map((day) => (
            <View
              key={day.date}
              accessible
              role="img"
              aria-label={t('chart.bar', {
                ...describeDay(day),
                orders: t('orderCount', { count: day.orderCount }),
              })}
              style={styles.slot}
            >
              {hasAmounts && day.totalCents > 0 && (
                <AxisLabel>{formatNumber(Math.round(day.totalCents / 100))}</AxisLabel>
              )}
              <View
                style={[
                  styles.bar,
                  {
                    height: (PLOT_HEIGHT * day.totalCents) / bestDay.totalCents,
                    backgroundColor: getBarColor(day),
                  },
                ]}
              />
            </View>
          ))}
        </View>
        <Axis days={days} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  plot: { flexDirection: 'row', alignItems: 'flex-end' },
  slot: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: { width: '68%', minHeight: sizes.borderThick, borderRadius: radii.sm },
  axis: { flexDirection: 'row', marginTop: -spacing.xs },
  weekday: { flex: 1, alignItems: 'center' },
});
