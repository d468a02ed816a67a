import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Order } from '@/apis/orders';
import { OrderAgainButton } from '@/components/cart/OrderAgainButton';
import { Card, Icon, ImageTile, Text, Touchable, useIsTextLarge } from '@/components/core';
import { sizes, spacing } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';
import { getTradeIllustration } from '@/lib/trades';

import { openOrderTracking } from './openOrderTracking';
import { getOrderPhase, PHASE_APPEARANCES } from './orderPhase';
import { OrderStatusBadge } from './OrderStatusBadge';

export const OrderSummaryCard = memo(function OrderSummaryCard({
  order,
}: {
  order: Order;
}): ReactElement {
  const { t } = useTranslation('orders');
  const { formatDateTime, formatMoney } = useFormatters();
  const isTextLarge = useIsTextLarge();
  const { shop } = order;
  const phase = getOrderPhase(order);
  const date = formatDateTime(order.submittedAt, shop.timeZone);
  const total = formatMoney(order.totalCents);
  const contents = order.lines
    .filter((line) => line.acceptedQty > 0)
    .map((line) => `${line.acceptedQty}\u00A0×\u00A0${line.nameSnapshot}`)
    .join(', ');

  return (
    <Card tone={order.isActive ? PHASE_APPEARANCES[phase].tone : 'neutral'} style={styles.card}>
      <Touchable
        aria-label={[shop.name, t(`phases.${phase}`), date, total].join(', ')}
        accessibilityHint={contents}
        scaleOnPress={false}
        onPress={() => openOrderTracking(order.id)}
        style={styles.summary}
      >
        <View style={styles.row}>
          {!isTextLarge && (
            <ImageTile
              illustration={getTradeIllustration(shop.category)}
              photoUrl={shop.coverPhotoUrl}
              size={sizes.tileSmall}
            />
          )}
          <View style={styles.grow}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {shop.name}
            </Text>
            <Text variant="caption" color="muted">
              {[date, order.number].join(isTextLarge ? '\n' : ' · ')}
            </Text>
          </View>
        </View>
        <View style={styles.row}>
          <Text variant="caption" color="secondary" numberOfLines={2} style={styles.grow}>
            {contents}
          </Text>
          <Text variant="price" color="gold">
            {total}
          </Text>
        </View>
        {order.isActive && (
          <View style={styles.actions}>
            <OrderStatusBadge order={order} />
            <View style={styles.trackLink}>
              <Text variant="label" color="action">
                {t('myOrders.track')}
              </Text>
              <Icon name="chevron-right" color="action" />
            </View>
          </View>
        )}
      </Touchable>
      {!order.isActive && (
        <View style={[styles.actions, styles.pastActions]}>
          <View style={styles.pastStatus}>
            <OrderStatusBadge order={order} />
          </View>
          <OrderAgainButton
            order={order}
            variant="secondary"
            size="small"
            style={styles.orderAgain}
          />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  grow: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.md,
  },
  pastActions: { marginTop: -spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  // The button keeps its width beside the badge, and fills a line of its own when it wraps.
  pastStatus: { flexGrow: 100, alignItems: 'flex-start' },
  orderAgain: { flexGrow: 1 },
  trackLink: { flexDirection: 'row', alignItems: 'center' },
});
