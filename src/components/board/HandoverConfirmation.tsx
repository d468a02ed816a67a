import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, {
  FadeIn,
  FadeOut,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import type { Order } from '@/apis/orders';
import { RingedIllustration, Text } from '@/components/core';
import { colors, durations, spacing } from '@/constants';
import { playHaptic } from '@/lib/haptics';
import { scheduleCallback } from '@/lib/timers';

const DISPLAY_DURATION_MS = 1400;
const INITIAL_SCALE = 0.4;
const SPRING = { duration: 400, dampingRatio: 0.6 };

interface HandoverConfirmationProps {
  order: Order;
  onFinished: () => void;
}

/** Covers the board for a moment. It also absorbs a second tap, which would hit the next card. */
export function HandoverConfirmation({
  order,
  onFinished,
}: HandoverConfirmationProps): ReactElement {
  const { t } = useTranslation('board');
  const message = t('handover.done', { name: order.customer.firstName });
  const scale = useSharedValue(INITIAL_SCALE);
  const zoom = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSpring(1, SPRING));
  }, [scale]);

  useEffect(() => {
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility(message);
    return scheduleCallback(onFinished, DISPLAY_DURATION_MS);
  }, [message, onFinished]);

  return (
    <Animated.View
      entering={FadeIn.duration(durations.fast)}
      exiting={FadeOut.duration(durations.normal)}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <Animated.View style={zoom}>
        <RingedIllustration name="party-popper" tone="success" />
      </Animated.View>
      <Text variant="heading" color="success" align="center">
        {message}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    backgroundColor: colors.background,
  },
});
