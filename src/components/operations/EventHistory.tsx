import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OrderEvent } from '@/apis/operations';
import type { Order } from '@/apis/orders';
import { Card, type IconName, IconTile, Text, useIsTextLarge } from '@/components/core';
import { PHASE_APPEARANCES } from '@/components/orders/orderPhase';
import { colors, sizes, spacing, type Tone } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';

const EVENT_APPEARANCES: Record<OrderEvent['kind'], { icon: IconName; tone: Tone }> = {
  ...PHASE_APPEARANCES,
  terminated: { icon: 'block', tone: 'danger' },
  eta_shared: { icon: 'near-me', tone: 'neutral' },
  arrival_response: { icon: 'chat-bubble', tone: 'neutral' },
  arrival_reminder: { icon: 'notifications-active', tone: 'gold' },
  capture_declined: { icon: 'credit-card-off', tone: 'danger' },
  payment_released: { icon: 'credit-card', tone: 'action' },
};

interface EventHistoryProps {
  order: Order;
  events: OrderEvent[];
}

export function EventHistory({ order, events }: EventHistoryProps): ReactElement {
  const { t } = useTranslation(['operations', 'orders']);
  const { formatShortDate, formatTime } = useFormatters();
  const isTextLarge = useIsTextLarge();

  function describeActor({ actorRole, actorFirstName }: OrderEvent): string {
    const role = t(`actors.${actorRole ?? 'server'}`);
    return actorFirstName ? `${actorFirstName} · ${role}` : role;
  }

  function describeReason({ kind }: OrderEvent): string | null {
    if (kind === 'refused' && order.refuseReason) {
      return t('orders:quotation', { text: order.refuseReason });
    }
    if (kind === 'terminated' && order.terminationReason) {
      return t(`orders:termination.reasons.${order.terminationReason}`);
    }
    return null;
  }

  return (
    <Card role="list" style={styles.card}>
      {events.map((event, index) => {
        const { icon, tone } = EVENT_APPEARANCES[event.kind];
        const reason = describeReason(event);
        return (
          <View key={event.id} accessible role="listitem" style={styles.row}>
            {!isTextLarge && (
              <View style={styles.rail}>
                <IconTile round name={icon} tone={tone} />
                {index < events.length - 1 && <View style={styles.connector} />}
              </View>
            )}
            <View style={styles.text}>
              <Text variant="label">{t(`events.${event.kind}`)}</Text>
              {reason && (
                <Text variant="caption" color="gold">
                  {reason}
                </Text>
              )}
              <Text variant="small" color="muted">
                {describeActor(event)}
              </Text>
            </View>
            <View>
              <Text variant="label" color="secondary" align="right" tabular>
                {formatTime(event.createdAt, order.shop.timeZone)}
              </Text>
              <Text variant="small" color="muted" align="right">
                {formatShortDate(event.createdAt, order.shop.timeZone)}
              </Text>
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 0 },
  row: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: sizes.borderThick, backgroundColor: colors.border },
  text: { flex: 1, paddingBottom: spacing.lg },
});
