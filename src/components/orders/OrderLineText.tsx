import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OrderLine } from '@/apis/orders';
import { Text } from '@/components/core';

/** The quantity and name of a line, with its note and what is missing from it. */
export function OrderLineText({ line }: { line: OrderLine }): ReactElement {
  const { t } = useTranslation('orders');
  const isRemoved = line.acceptedQty === 0;

  return (
    <View style={styles.container}>
      <Text color={isRemoved ? 'muted' : 'primary'} style={isRemoved && styles.removed}>
        <Text variant="price" color={isRemoved ? 'muted' : 'action'}>
          {isRemoved ? line.qty : line.acceptedQty} ×
        </Text>{' '}
        {line.nameSnapshot}
      </Text>
      {line.acceptedQty < line.qty && (
        <Text variant="caption" color="danger">
          {isRemoved
            ? t('line.unavailable')
            : t('line.partlyAvailable', { count: line.acceptedQty, orderedQty: line.qty })}
        </Text>
      )}
      {line.note ? (
        <Text variant="caption" color="gold">
          {t('quotation', { text: line.note })}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1 },
  removed: { textDecorationLine: 'line-through' },
});
