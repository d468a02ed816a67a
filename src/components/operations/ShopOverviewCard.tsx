import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ShopOverview } from '@/apis/operations';
import { Badge, Button, Card, Icon, Text, useIsTextLarge } from '@/components/core';
import { colors, radii, sizes, spacing, type TextColor, type Tone } from '@/constants';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatters } from '@/hooks/useFormatters';

import { ShopHeading } from './ShopHeading';

/** The server records a board's presence once a minute, and the overview polls as often. */
const BOARD_ONLINE_WINDOW_MS = 3 * 60_000;

const REASON_TONES: Record<ShopOverview['attentionReasons'][number], Tone> = {
  self_paused: 'danger',
  stuck_order: 'danger',
  high_expiry_rate: 'danger',
  board_offline: 'gold',
  long_wait: 'gold',
};

interface FigureProps {
  label: string;
  value: string;
  color?: TextColor;
}

function Figure({ label, value, color }: FigureProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <View accessible style={[styles.figure, !isTextLarge && styles.equalWidth]}>
      <Text variant="price" color={color} align="center">
        {value}
      </Text>
      <Text variant="small" color="muted" align="center">
        {label}
      </Text>
    </View>
  );
}

function BoardPresence({ seenAt }: { seenAt: string | null }): ReactElement {
  const { t } = useTranslation('operations');
  const { formatAge } = useFormatters();
  const currentTime = useCurrentTime(60_000);
  const ageMs = seenAt === null ? null : currentTime - Date.parse(seenAt);
  const isOnline = ageMs !== null && ageMs < BOARD_ONLINE_WINDOW_MS;
  const color = isOnline ? 'success' : 'muted';
  const offlineText =
    ageMs === null ? t('board.neverOnline') : t('board.lastOnline', { age: formatAge(ageMs) });

  return (
    <View style={styles.row}>
      <Icon name={isOnline ? 'wifi' : 'wifi-off'} size={sizes.iconSmall} color={color} />
      <Text variant="caption" color={color} style={styles.presence}>
        {isOnline ? t('board.online') : offlineText}
      </Text>
    </View>
  );
}

export const ShopOverviewCard = memo(function ShopOverviewCard({
  shop,
}: {
  shop: ShopOverview;
}): ReactElement {
  const { t } = useTranslation('operations');
  const { formatDuration, formatNumber, formatPercent } = useFormatters();
  const { attentionReasons, expiryRate, medianWaitSeconds, stuckOrderNumber } = shop;
  const isSuspended = shop.status === 'suspended';

  return (
    <Card>
      <ShopHeading shop={shop} />
      {(isSuspended || attentionReasons.length > 0) && (
        <View style={[styles.row, styles.badges]}>
          {isSuspended && <Badge label={t('overview.suspended')} />}
          {attentionReasons.map((reason) => (
            <Badge key={reason} dot label={t(`reasons.${reason}`)} tone={REASON_TONES[reason]} />
          ))}
        </View>
      )}
      <View style={styles.figures}>
        <Figure
          label={t('figures.orders', { count: shop.orderCount })}
          value={formatNumber(shop.orderCount)}
        />
        <Figure
          label={t('figures.expired')}
          value={expiryRate === null ? '–' : formatPercent(expiryRate)}
          color={attentionReasons.includes('high_expiry_rate') ? 'danger' : 'primary'}
        />
        <Figure
          label={t('figures.medianWait')}
          value={medianWaitSeconds === null ? '–' : formatDuration(medianWaitSeconds)}
          color={attentionReasons.includes('long_wait') ? 'gold' : 'primary'}
        />
      </View>
      <BoardPresence seenAt={shop.boardSeenAt} />
      {stuckOrderNumber && (
        <Button
          label={t('overview.reviewOrder', { number: stuckOrderNumber })}
          variant="secondary"
          size="small"
          onPress={() => router.push(`/order-lookup/${stuckOrderNumber}`)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  badges: { flexWrap: 'wrap' },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    rowGap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.card,
  },
  figure: { flexGrow: 1, gap: spacing.xxs },
  equalWidth: { flexBasis: 0 },
  presence: { flex: 1 },
});
