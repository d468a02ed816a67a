import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { opacities, PRESSED_SCALE } from '@/constants';
import { type HapticKind, playHaptic } from '@/lib/haptics';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  haptic?: HapticKind;
  /** Turn off for full-width rows, which only dim. */
  scaleOnPress?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, press feedback and a haptic. */
export function Touchable({
  onPress,
  haptic = 'selection',
  scaleOnPress = true,
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  function handlePress(): void {
    playHaptic(haptic);
    onPress();
  }

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && styles.dimmed,
        pressed && scaleOnPress && styles.scaled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: opacities.pressed },
  scaled: { transform: [{ scale: PRESSED_SCALE }] },
});
