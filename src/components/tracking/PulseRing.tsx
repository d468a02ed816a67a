import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { durations, radii, sizes, type Tone, tones } from '@/constants';

const MAX_SCALE = 1.25;
/** An endless pulse would drain the battery on the waiting screen, which stays on. */
const PULSE_COUNT = 2;

/** A ring that spreads from its round parent when it mounts, and ends invisible. */
export function PulseRing({ tone }: { tone: Tone }): ReactElement {
  const progress = useSharedValue(0);
  const pulse = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [1, MAX_SCALE]) }],
  }));

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: 2 * durations.pulse }), PULSE_COUNT));
  }, [progress]);

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.ring, { borderColor: tones[tone].border }, pulse]}
    />
  );
}

const styles = StyleSheet.create({
  ring: { borderRadius: radii.pill, borderWidth: sizes.borderThick },
});
