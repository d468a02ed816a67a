import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Sales } from '@/apis/sales';
import {
  Card,
  RingedIllustration,
  Text,
  useIsScreenNarrow,
  useIsTextLarge,
} from '@/components/core';
import { colors, radii, sizes, spacing } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';

const PAYMENT_METHODS = [
  { key: 'cardInApp', color: colors.action },
  { key: 'payAtCar', color: colors.gold },
] as const;

/** The period's total, and its split between card payments and payments at the car. */
export function TakingsCard({ sales }: { sales: Sales }): ReactElement {
  const { t } = useTranslation('sales');
  const { formatMoney } = useFormatters();
  const isScreenNarrow = useIsScreenNarrow();
  const isTextLarge = useIsTextLarge();

  return (
    <Card style={styles.card}>
      <View accessible style={styles.hero}>
        {!isScreenNarrow && !isTextLarge && (
          <RingedIllustration name="euro-banknote" size={sizes.tile} />
        )}
        <View>
          <Text variant="overline" color="muted">
            {t('takings')}
          </Text>
          <Text variant="display" color="gold" tabular>
            {formatMoney(sales.totalCents)}
          </Text>
        </View>
      </View>
      <View style={styles.splitBar}>
        {PAYMENT_METHODS.map(({ key, color }) => (
          <View key={key} style={{ flexGrow: sales[key].totalCents, backgroundColor: color }} />
        ))}
      </View>
      <View style={styles.legend}>
        {PAYMENT_METHODS.map(({ key, color }) => (
          <View key={key} accessible style={styles.legendRow}>
            <View style={[styles.dot, { backgroundColor: color }]} />
            <View style={[styles.text, !isTextLarge && styles.legendRow]}>
              <View style={!isTextLarge && styles.text}>
                <Text variant="label">{t(key)}</Text>
                <Text variant="small" color="muted">
                  {t('orderCount', { count: sales[key].orderCount })}
                </Text>
              </View>
              <Text variant="price">{formatMoney(sales[key].totalCents)}</Text>
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  hero: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
  splitBar: {
    flexDirection: 'row',
    height: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  legend: { gap: spacing.sm },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  dot: { width: spacing.md, height: spacing.md, borderRadius: radii.pill },
});
