import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/apis/types';
import { Text, useIsTextLarge } from '@/components/core';
import { colors, sizes, spacing } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';

export type ReportEntry = Schemas['AcceptedRow'] | Schemas['ChangedRow'] | Schemas['RejectedRow'];

export const ReportRow = memo(function ReportRow({ entry }: { entry: ReportEntry }): ReactElement {
  const { t } = useTranslation(['catalogueImport', 'catalogue']);
  const { formatMoney } = useFormatters();
  const isTextLarge = useIsTextLarge();

  function describeEntry(): string {
    if ('cause' in entry) {
      const field = entry.field && t(`catalogue:fields.${entry.field}`);
      const { value, duplicateRowNumber } = entry;
      return t(`causes.${entry.cause}`, { field, value, duplicateRowNumber });
    }
    if ('changedFields' in entry) {
      return entry.changedFields.map((field) => t(`catalogue:fields.${field}`)).join(', ');
    }
    return entry.categoryName;
  }

  const hasNewPrice = 'changedFields' in entry && entry.previousPriceCents !== entry.priceCents;
  const rowLabel = t('preview.row', { number: entry.rowNumber });
  return (
    <View accessible style={[styles.row, isTextLarge && styles.wrappingRow]}>
      <View style={isTextLarge ? styles.fullWidthText : styles.text}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {entry.name || t('preview.unnamed')}
        </Text>
        <Text variant="caption" color={'cause' in entry ? 'danger' : 'muted'}>
          {`${rowLabel} · ${describeEntry()}`}
        </Text>
      </View>
      {'priceCents' in entry && (
        <View style={isTextLarge ? styles.priceRow : styles.prices}>
          <Text variant="price" color="gold">
            {formatMoney(entry.priceCents)}
          </Text>
          {hasNewPrice && (
            <Text variant="small" color="muted" tabular>
              {t('preview.previousPrice', { price: formatMoney(entry.previousPriceCents) })}
            </Text>
          )}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
  },
  text: { flex: 1, gap: spacing.xxs },
  prices: { alignItems: 'flex-end' },
  wrappingRow: { flexWrap: 'wrap', gap: spacing.xxs },
  fullWidthText: { width: '100%' },
  priceRow: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
});
