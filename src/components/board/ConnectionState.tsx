import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Text, useIsTextLarge } from '@/components/core';
import { radii, spacing, type Tone, tones } from '@/constants';
import { useBoardOrders } from '@/hooks/useBoard';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLiveStatus } from '@/hooks/useLiveStatus';

const STATUS_TONES = {
  live: 'success',
  connecting: 'neutral',
  disconnected: 'danger',
} as const satisfies Record<string, Tone>;

function useIsServerUnreachable(): boolean {
  const isOnline = useIsOnline();
  const { isError } = useBoardOrders();
  return !isOnline || isError;
}

export function LiveIndicator(): ReactElement {
  const { t } = useTranslation('board');
  const streamStatus = useLiveStatus();
  const status = useIsServerUnreachable() ? 'disconnected' : streamStatus;
  const tone = tones[STATUS_TONES[status]];
  return (
    <View style={styles.indicator}>
      <View style={[styles.dot, { backgroundColor: tone.solid }]} />
      <Text variant="smallStrong" color={tone.text}>
        {t(`connection.${status}`)}
      </Text>
    </View>
  );
}

/** Without the event stream, polling still brings orders; without the server, nothing does. */
export function ConnectionWarning(): ReactElement | null {
  const { t } = useTranslation(['board', 'core']);
  const { formatTime } = useFormatters();
  const { dataUpdatedAt, refetch } = useBoardOrders();
  const isStreamDown = useLiveStatus() === 'disconnected';
  // The warning does not scroll, so with large text its message would displace the orders.
  const hasMessage = !useIsTextLarge();
  const lastUpdate = t('core:lastUpdatedAt', { time: formatTime(dataUpdatedAt) });

  if (useIsServerUnreachable()) {
    return (
      <Banner
        icon="cloud-off"
        tone="danger"
        title={t('connection.offlineTitle')}
        message={hasMessage ? lastUpdate : undefined}
        action={{ label: t('core:retry'), compactIcon: 'refresh', onPress: () => refetch() }}
        style={styles.banner}
      />
    );
  }
  if (!isStreamDown) return null;
  return (
    <Banner
      icon="sync-problem"
      tone="gold"
      title={t('connection.delayedTitle')}
      message={hasMessage ? t('connection.delayedMessage') : undefined}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
  banner: { marginHorizontal: spacing.screen, marginBottom: spacing.md },
});
