import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable, useIsTextLarge } from '@/components/core';
import { colors, radii, sizes, spacing } from '@/constants';
import {
  formatRange,
  getMinuteSpan,
  isWholeDay,
  MINUTES_PER_DAY,
  type TimeRange,
  type Weekday,
} from '@/lib/weeklyHours';

function getBarPosition(range: TimeRange): { left: DimensionValue; width: DimensionValue } {
  const { start, end } = getMinuteSpan(range);
  return {
    left: `${(100 * start) / MINUTES_PER_DAY}%`,
    width: `${(100 * (end - start)) / MINUTES_PER_DAY}%`,
  };
}

interface DayHoursRowProps {
  weekday: Weekday;
  ranges: TimeRange[];
  onPress: () => void;
}

/** A day's hours as text, and as bars on a track from midnight to midnight. */
export function DayHoursRow({ weekday, ranges, onPress }: DayHoursRowProps): ReactElement {
  const { t } = useTranslation('shops');
  const isTextLarge = useIsTextLarge();
  const name = t(`weekdays.${weekday.key}`);
  const lines = ranges.length
    ? ranges.map((range) => (isWholeDay(range) ? t('status.openAllDay') : formatRange(range)))
    : [t('status.closed')];
  const times = (
    <Text
      variant="caption"
      color={ranges.length ? 'secondary' : 'muted'}
      align={isTextLarge ? undefined : 'right'}
      tabular
      style={styles.times}
    >
      {lines.join('\n')}
    </Text>
  );

  return (
    <Touchable
      aria-label={[name, ...lines].join(', ')}
      scaleOnPress={false}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.day}>
        <Text variant="bodyStrong" color={ranges.length ? 'primary' : 'muted'}>
          {name}
        </Text>
        {isTextLarge && times}
        <View style={styles.track}>
          {ranges.map((range) => (
            <View key={range.open} style={[styles.bar, getBarPosition(range)]} />
          ))}
        </View>
      </View>
      {!isTextLarge && times}
      <Icon name="chevron-right" size={sizes.iconLarge} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  day: { flex: 1, gap: spacing.sm },
  times: { minWidth: '38%' },
  track: {
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
    overflow: 'hidden',
  },
  bar: {
    position: 'absolute',
    height: '100%',
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
});
