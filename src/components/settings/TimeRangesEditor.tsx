import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, IconButton, Text, TextField } from '@/components/core';
import { sizes, spacing } from '@/constants';
import {
  DEFAULT_RANGE,
  isWholeDay,
  MAX_RANGE_COUNT,
  parseRanges,
  parseTime,
  splitAtMidday,
  type TimeRange,
  WHOLE_DAY_RANGE,
} from '@/lib/weeklyHours';

interface TimeFieldProps {
  label: string;
  value: string;
  isValidated: boolean;
  onChange: (text: string) => void;
}

function TimeField({ label, value, isValidated, onChange }: TimeFieldProps): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <TextField
      label={label}
      value={value}
      error={isValidated && !parseTime(value) ? t('hours.invalidTime') : undefined}
      hideError
      placeholder="--:--"
      keyboardType="number-pad"
      maxLength={'HH:MM'.length}
      selectTextOnFocus
      onChangeText={onChange}
      onBlur={() => onChange(parseTime(value) ?? value)}
      style={styles.time}
    />
  );
}

interface TimeRangesEditorProps {
  /** As typed, so a time may be incomplete. */
  ranges: TimeRange[];
  /** Marks the times that cannot be read. */
  isValidated: boolean;
  onChange: (ranges: TimeRange[]) => void;
}

export function TimeRangesEditor({
  ranges,
  isValidated,
  onChange,
}: TimeRangesEditorProps): ReactElement {
  const { t } = useTranslation('settings');
  const parsedRanges = parseRanges(ranges) ?? [];
  const onlyRange = parsedRanges.length === 1 ? parsedRanges[0] : undefined;
  const isAlwaysOpen = onlyRange !== undefined && isWholeDay(onlyRange);
  const splitRanges = onlyRange && splitAtMidday(onlyRange);
  const endsNextDay = parsedRanges.some(({ open, close }) => close <= open && close !== '00:00');

  function updateRange(index: number, changes: Partial<TimeRange>): void {
    onChange(ranges.map((range, other) => (other === index ? { ...range, ...changes } : range)));
  }

  return (
    <>
      {ranges.map((range, index) => (
        <View key={index} style={styles.range}>
          <TimeField
            label={index === 0 ? t('hours.opens') : t('hours.reopens')}
            value={range.open}
            isValidated={isValidated}
            onChange={(open) => updateRange(index, { open })}
          />
          <TimeField
            label={t('hours.closes')}
            value={range.close}
            isValidated={isValidated}
            onChange={(close) => updateRange(index, { close })}
          />
          {ranges.length > 1 && (
            <View style={styles.remove}>
              <IconButton
                icon="delete-outline"
                label={t('hours.removeRange', { position: index + 1 })}
                onPress={() => onChange(ranges.filter((_range, other) => other !== index))}
              />
            </View>
          )}
        </View>
      ))}
      {endsNextDay && (
        <Text variant="caption" color="gold">
          {t('hours.nextDay')}
        </Text>
      )}
      <ChipRow wrap>
        {splitRanges && !isAlwaysOpen && (
          <Chip
            icon="restaurant"
            label={t('hours.addBreak')}
            onPress={() => onChange(splitRanges)}
          />
        )}
        {!splitRanges && ranges.length < MAX_RANGE_COUNT && (
          <Chip
            icon="add"
            label={t('hours.addRange')}
            onPress={() => onChange([...ranges, { open: '', close: '' }])}
          />
        )}
        <Chip
          multiple
          label={t('hours.wholeDay')}
          selected={isAlwaysOpen}
          onPress={() => onChange([isAlwaysOpen ? DEFAULT_RANGE : WHOLE_DAY_RANGE])}
        />
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  range: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  time: { flex: 1 },
  remove: { height: sizes.input, justifyContent: 'center' },
});
