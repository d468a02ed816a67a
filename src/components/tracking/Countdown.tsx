import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/core';
import { colors, radii, spacing, type Tone, tones } from '@/constants';
import { useCurrentTime } from '@/hooks/useCurrentTime';

interface CountdownProps {
  kind: 'answer' | 'preparation' | 'delivery';
  tone: Tone;
  startAt: string | number;
  endAt: string | number;
}

/** A bar that fills between two instants, and the minutes left. */
export function Countdown({ kind, tone, startAt, endAt }: CountdownProps): ReactElement {
  const { t } = useTranslation('tracking');
  const endTime = new Date(endAt).getTime();
  const durationMs = endTime - new Date(startAt).getTime();
  // The device's estimate of the server's time can be slightly behind the start.
  const remainingMs = Math.min(endTime - useCurrentTime(), durationMs);
  const elapsedRatio = remainingMs > 0 ? 1 - remainingMs / durationMs : 1;

  return (
    <View style={styles.container}>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            { width: `${elapsedRatio * 100}%`, backgroundColor: tones[tone].solid },
          ]}
        />
      </View>
      <Text variant="label" color={tones[tone].text} align="center" tabular>
        {remainingMs > 0
          ? t(`countdown.${kind}.remaining`, { minutes: Math.ceil(remainingMs / 60_000) })
          : t(`countdown.${kind}.overdue`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.xs },
  track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.control },
  bar: { height: spacing.xs, minWidth: spacing.sm, borderRadius: radii.pill },
});
