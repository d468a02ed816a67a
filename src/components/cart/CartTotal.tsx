import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, useIsTextLarge } from '@/components/core';
import { spacing } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';

export function CartTotal({ totalCents }: { totalCents: number }): ReactElement {
  const { t } = useTranslation('cart');
  const total = useFormatters().formatMoney(totalCents);
  const isTextLarge = useIsTextLarge();
  return (
    <View accessible role="group" aria-label={`${t('total')} ${total}`} style={styles.row}>
      <View style={styles.labels}>
        <Text variant="bodyStrong">{t('total')}</Text>
        {!isTextLarge && (
          <Text variant="small" color="muted">
            {t('noFees')}
          </Text>
        )}
      </View>
      <Text variant="title" color="gold" tabular>
        {total}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  labels: { flex: 1 },
});
