import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Order, OrderLine } from '@/apis/orders';
import { Checkbox } from '@/components/core';
import { OrderLineText } from '@/components/orders/OrderLineText';
import { radii, spacing, tones } from '@/constants';
import { useSetLinePacked } from '@/hooks/useBoard';

import { useBoardLayout } from './useBoardLayout';

function PackableLine({ line }: { line: OrderLine }): ReactElement {
  const { t } = useTranslation('board');
  const packing = useSetLinePacked(line);
  const label = t('card.packedLine', { qty: line.acceptedQty, name: line.nameSnapshot });
  return (
    <Checkbox
      label={line.note ? `${label}, ${line.note}` : label}
      checked={packing.isPending ? packing.variables : line.packed}
      disabled={line.acceptedQty === 0}
      onChange={(packed) => packing.mutate(packed)}
    >
      <OrderLineText line={line} />
    </Checkbox>
  );
}

/** The lines of an order in preparation can be ticked off. */
export function CardLines({ order }: { order: Order }): ReactElement {
  const { isNarrow } = useBoardLayout();
  const isPacking = order.status === 'accepted';
  return (
    <View
      style={[styles.strip, isPacking && styles.packingStrip, isNarrow && styles.fullWidthStrip]}
    >
      {order.lines.map((line) =>
        isPacking ? (
          <PackableLine key={line.id} line={line} />
        ) : (
          <OrderLineText key={line.id} line={line} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: tones.action.surface,
  },
  packingStrip: { paddingVertical: spacing.sm },
  fullWidthStrip: { marginHorizontal: -spacing.md, borderRadius: 0 },
});
