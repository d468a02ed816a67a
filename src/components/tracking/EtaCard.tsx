import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Order } from '@/apis/orders';
import { Button, Card, IconTile, Text, useIsTextLarge } from '@/components/core';
import { spacing } from '@/constants';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatters } from '@/hooks/useFormatters';
import { useOrderAction } from '@/hooks/useOrderActions';
import { playHaptic } from '@/lib/haptics';

const ETA_MINUTES = [5, 10, 15] as const;

/** "On my way": the driver says how far away they are, with no use of the device's position. */
export function EtaCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('tracking');
  const { formatTime } = useFormatters();
  const { mutate: shareEta, isPending, variables } = useOrderAction(order.id, 'eta');
  const currentTime = useCurrentTime(10_000);
  const isTextLarge = useIsTextLarge();
  const expectedAt = order.etaAt && Date.parse(order.etaAt) > currentTime ? order.etaAt : null;

  return (
    <Card>
      <View accessible aria-live="polite" style={styles.heading}>
        {!isTextLarge && (
          <IconTile
            name={expectedAt ? 'check' : 'near-me'}
            tone={expectedAt ? 'success' : 'action'}
          />
        )}
        <View style={styles.grow}>
          <Text variant="bodyStrong">{t('eta.title')}</Text>
          <Text variant="caption" color={expectedAt ? 'success' : 'muted'}>
            {expectedAt
              ? t('eta.shared', { time: formatTime(expectedAt, order.shop.timeZone) })
              : t('eta.prompt')}
          </Text>
        </View>
      </View>
      <View style={styles.options}>
        {ETA_MINUTES.map((etaMinutes) => (
          <Button
            key={etaMinutes}
            label={t('eta.minutes', { minutes: etaMinutes })}
            accessibilityLabel={t('eta.minutesLabel', { minutes: etaMinutes })}
            size="small"
            variant={expectedAt && etaMinutes === order.etaMinutes ? 'primary' : 'secondary'}
            loading={isPending && variables.etaMinutes === etaMinutes}
            disabled={isPending && variables.etaMinutes !== etaMinutes}
            onPress={() => shareEta({ etaMinutes }, { onSuccess: () => playHaptic('success') })}
            style={isTextLarge ? styles.wideOption : styles.option}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  grow: { flex: 1 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flex: 1, paddingHorizontal: spacing.xs },
  wideOption: { flexGrow: 1 },
});
