import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text, Touchable, useIsTextLarge } from '@/components/core';
import { colors, opacities, radii, sizes, spacing, tones } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';
import { addMonths, type DateRange, getMonth, listWeeks, selectDate } from '@/lib/calendar';
import { WEEKDAYS } from '@/lib/weeklyHours';

const MAX_MONTHS_AHEAD = 18;
/** Every month gets the height of the longest, so that the arrows stay under the finger. */
const MAX_WEEK_COUNT = 6;

interface DateRangeCalendarProps {
  minDate: string;
  range: DateRange | null;
  onChange: (range: DateRange) => void;
}

export function DateRangeCalendar({
  minDate,
  range,
  onChange,
}: DateRangeCalendarProps): ReactElement {
  const { t } = useTranslation(['settings', 'shops']);
  const { formatDate, formatMonth } = useFormatters();
  const firstMonth = getMonth(minDate);
  const [month, setMonth] = useState(firstMonth);
  // Seven dates share the sheet's width.
  const dateVariant = useIsTextLarge() ? 'smallStrong' : 'bodyStrong';

  function renderDate(date: string): ReactElement {
    const isSelected = range !== null && date >= range.startDate && date <= range.endDate;
    const isBoundary = date === range?.startDate || date === range?.endDate;
    return (
      <Touchable
        key={date}
        role="checkbox"
        aria-label={formatDate(date, 'UTC')}
        aria-checked={isSelected}
        disabled={date < minDate}
        scaleOnPress={false}
        onPress={() => onChange(selectDate(range, date))}
        style={[
          styles.cell,
          isSelected && styles.selected,
          date === range?.startDate && styles.start,
          date === range?.endDate && styles.end,
          date < minDate && styles.disabled,
        ]}
      >
        <Text variant={dateVariant} color={isBoundary ? 'onBright' : 'primary'} tabular>
          {Number(date.slice(-2))}
        </Text>
      </Touchable>
    );
  }

  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label={t('closures.previousMonth')}
          disabled={month <= firstMonth}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="bodyStrong" align="center" aria-live="polite" style={styles.month}>
          {formatMonth(`${month}-01`, 'UTC')}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('closures.nextMonth')}
          disabled={month >= addMonths(firstMonth, MAX_MONTHS_AHEAD)}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAYS.map(({ key }) => (
          <View key={key} style={styles.cell}>
            <Text variant="smallStrong" color="muted">
              {t(`shops:weekdays.${key}`).charAt(0)}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.weeks}>
        {listWeeks(month).map((week) => (
          <View key={week.join()} style={styles.row}>
            {week.map((date, index) =>
              date ? renderDate(date) : <View key={index} style={styles.cell} />,
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1, textTransform: 'capitalize' },
  weeks: { gap: spacing.xxs, minHeight: MAX_WEEK_COUNT * (sizes.touchTarget + spacing.xxs) },
  cell: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  selected: { backgroundColor: tones.gold.tint },
  start: {
    backgroundColor: colors.goldText,
    borderTopLeftRadius: radii.input,
    borderBottomLeftRadius: radii.input,
  },
  end: {
    backgroundColor: colors.goldText,
    borderTopRightRadius: radii.input,
    borderBottomRightRadius: radii.input,
  },
  disabled: { opacity: opacities.disabled },
});
