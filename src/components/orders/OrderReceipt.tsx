import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Order } from '@/apis/orders';
import {
  Card,
  Divider,
  ImageTile,
  Text,
  useIsScreenNarrow,
  useIsTextLarge,
} from '@/components/core';
import { sizes, spacing } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';
import { getItemIllustration } from '@/lib/itemIllustration';

import { OrderLineText } from './OrderLineText';
import { PaymentStateBadge } from './PaymentStateBadge';

interface OrderReceiptProps {
  order: Order;
  /** Shown under the total. */
  children?: ReactNode;
}

export function OrderReceipt({ order, children }: OrderReceiptProps): ReactElement {
  const { t } = useTranslation('orders');
  const { formatMoney } = useFormatters();
  const isTextLarge = useIsTextLarge();
  const isScreenNarrow = useIsScreenNarrow();
  const hasPictures = !isTextLarge && !isScreenNarrow;

  return (
    <Card>
      {order.lines.map((line) => (
        <View key={line.id} accessible style={[styles.row, !hasPictures && styles.textRow]}>
          {hasPictures && (
            <ImageTile
              illustration={getItemIllustration(line.nameSnapshot, '', order.shop.category)}
              size={sizes.tileSmall}
            />
          )}
          <OrderLineText line={line} />
          <Text variant="label" color="secondary" tabular>
            {formatMoney(line.unitPriceCents * line.acceptedQty)}
          </Text>
        </View>
      ))}
      <Divider />
      <View accessible style={styles.totalRow}>
        <Text variant="bodyStrong">{t('total')}</Text>
        {!isTextLarge && <PaymentStateBadge order={order} />}
        <View style={styles.amounts}>
          <Text variant="heading" color="gold" tabular>
            {formatMoney(order.totalCents)}
          </Text>
          {order.totalCents !== order.orderedTotalCents && (
            <Text variant="small" color="muted">
              {t('orderedTotal', { amount: formatMoney(order.orderedTotalCents) })}
            </Text>
          )}
        </View>
      </View>
      {isTextLarge && <PaymentStateBadge order={order} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  textRow: { alignItems: 'flex-start' },
  totalRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  amounts: { flexGrow: 1, alignItems: 'flex-end' },
});
