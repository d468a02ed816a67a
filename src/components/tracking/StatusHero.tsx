import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown, ZoomIn } from 'react-native-reanimated';

import type { Order } from '@/apis/orders';
import { Badge, Card, RingedIllustration, Text } from '@/components/core';
import { getOrderPhase, PHASE_APPEARANCES } from '@/components/orders/orderPhase';
import { durations, sizes, spacing, tones } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';

import { Countdown } from './Countdown';
import { PulseRing } from './PulseRing';
import { useHeroText } from './useHeroText';

export function StatusHero({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('tracking');
  const { formatTime } = useFormatters();
  const { title, message } = useHeroText(order);
  const phase = getOrderPhase(order);
  const { tone, illustration } = PHASE_APPEARANCES[phase];

  return (
    <Card tone={tone} style={styles.card}>
      <Animated.View key={`picture-${phase}`} entering={ZoomIn.duration(durations.normal)}>
        {(order.isActive || tone === 'success') && <PulseRing tone={tone} />}
        <RingedIllustration name={illustration} tone={tone} size={sizes.heroRing} />
      </Animated.View>
      <Animated.View
        key={`text-${phase}`}
        entering={FadeInDown.duration(durations.normal)}
        style={styles.text}
      >
        <Text role="heading" variant="title" color={tones[tone].text} align="center">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </Animated.View>
      {order.isActive && order.pickupAt && (
        <Badge
          icon="schedule"
          label={t('hero.pickupAt', { time: formatTime(order.pickupAt, order.shop.timeZone) })}
        />
      )}
      {phase === 'submitted' && (
        <Countdown kind="answer" tone={tone} startAt={order.submittedAt} endAt={order.expiresAt} />
      )}
      {phase === 'accepted' && order.acceptedAt && order.expectedReadyAt && (
        <Countdown
          kind="preparation"
          tone={tone}
          startAt={order.acceptedAt}
          endAt={order.expectedReadyAt}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.screen, overflow: 'hidden' },
  text: { alignSelf: 'stretch', gap: spacing.xs },
});
