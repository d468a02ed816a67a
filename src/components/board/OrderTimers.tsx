/** The only parts of a card that read the clock, so that a tick renders nothing else. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Order } from '@/apis/orders';
import { Badge, Text } from '@/components/core';
import type { TextVariant } from '@/constants';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatters } from '@/hooks/useFormatters';
import { getMinutesUntil } from './boardRules';
import { formatTimer } from '@/lib/formats';

const MINUTE_REFRESH_INTERVAL_MS = 5000;
const URGENT_MINUTES_LEFT = 5;

export function OrderAge({ order }: { order: Order }): ReactElement {
  const { formatAge } = useFormatters();
  const currentTime = useCurrentTime(MINUTE_REFRESH_INTERVAL_MS);
  // With no-break spaces, a narrow card moves the whole age to the next line.
  const age = formatAge(currentTime - Date.parse(order.submittedAt)).replaceAll(' ', '\u00A0');
  return (
    <Text variant="caption" color="muted">
      {/* A card that is outside shows its wait instead. */}
      {order.status === 'arrived' ? order.number : `${order.number} · ${age}`}
    </Text>
  );
}

export function TimeLeftBadge({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('board');
  const currentTime = useCurrentTime(MINUTE_REFRESH_INTERVAL_MS);
  // The estimate of the server's time can trail the order's own timestamp by a second.
  const startTime = Math.max(currentTime, Date.parse(order.submittedAt));
  const minutes = getMinutesUntil(order.expiresAt, startTime);
  return (
    <Badge
      label={minutes > 0 ? t('card.minutesLeft', { minutes }) : t('card.expired')}
      tone={minutes <= URGENT_MINUTES_LEFT ? 'danger' : 'gold'}
    />
  );
}

export function EtaBadge({ etaAt }: { etaAt: string }): ReactElement {
  const { t } = useTranslation('board');
  const remainingMs = Date.parse(etaAt) - useCurrentTime();
  const timer = formatTimer(remainingMs);
  return (
    <Badge
      icon="directions-car"
      tone="gold"
      label={remainingMs > 0 ? t('card.onTheWay', { timer }) : t('card.dueNow')}
    />
  );
}

interface ReadyTimeBadgeProps {
  expectedReadyAt: string;
  timeZone: string;
}

export function ReadyTimeBadge({ expectedReadyAt, timeZone }: ReadyTimeBadgeProps): ReactElement {
  const { t } = useTranslation('board');
  const { formatTime } = useFormatters();
  const minutes = -getMinutesUntil(expectedReadyAt, useCurrentTime(MINUTE_REFRESH_INTERVAL_MS));
  if (minutes > 0) return <Badge icon="timer" tone="danger" label={t('card.late', { minutes })} />;
  const time = formatTime(expectedReadyAt, timeZone);
  return <Badge icon="timer" label={t('card.readyBy', { time })} />;
}

interface WaitTimerProps {
  order: Order;
  variant: TextVariant;
}

export function WaitTimer({ order, variant }: WaitTimerProps): ReactElement {
  const currentTime = useCurrentTime();
  return (
    <Text variant={variant} color="gold" tabular>
      {formatTimer(order.arrivedAt ? currentTime - Date.parse(order.arrivedAt) : 0)}
    </Text>
  );
}
