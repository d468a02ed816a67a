import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, sizes, spacing, type TextColor, textColors, tones } from '@/constants';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { usePendingAction } from './usePendingAction';

const VARIANTS = {
  primary: { backgroundColor: colors.action, color: 'onAction' },
  secondary: { backgroundColor: colors.control, color: 'primary' },
  gold: { backgroundColor: colors.gold, color: 'onBright' },
  success: { backgroundColor: colors.success, color: 'onBright' },
  danger: { backgroundColor: tones.danger.tint, color: 'danger' },
  ghost: { backgroundColor: colors.transparent, color: 'action' },
} as const satisfies Record<string, { backgroundColor: string; color: TextColor }>;

const SIZES = {
  small: { minHeight: sizes.buttonSmall, text: 'label', icon: sizes.icon },
  regular: { minHeight: sizes.button, text: 'bodyStrong', icon: sizes.icon },
  large: { minHeight: sizes.buttonLarge, text: 'heading', icon: sizes.iconLarge },
} as const;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  /** Continues the label in smaller text on a second line. */
  detail?: string;
  /** If it returns a promise, the button shows progress and ignores taps until it settles. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  icon?: IconName;
  /** Shown at the far end, such as a total. */
  trailingText?: string;
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  detail,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingText,
  loading = false,
  disabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { isPending, runAction } = usePendingAction(onPress);
  const isBusy = loading || isPending;
  const { backgroundColor } = VARIANTS[disabled && variant !== 'ghost' ? 'secondary' : variant];
  const color = disabled ? 'muted' : VARIANTS[variant].color;
  const { minHeight, text, icon: iconSize } = SIZES[size];
  const fullLabel = detail ? `${label} ${detail}` : label;

  return (
    <Touchable
      aria-label={
        accessibilityLabel ?? (trailingText ? `${fullLabel}, ${trailingText}` : fullLabel)
      }
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      haptic="action"
      onPress={runAction}
      style={[styles.button, { minHeight, backgroundColor }, style]}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} size={iconSize} color={color} />}
        <Text
          variant={text}
          color={color}
          align={trailingText ? 'left' : 'center'}
          style={trailingText ? styles.leadingLabel : styles.label}
        >
          {label}
        </Text>
        {trailingText ? (
          <Text variant="price" color={color} style={styles.trailingText}>
            {trailingText}
          </Text>
        ) : null}
      </View>
      {detail ? (
        <Text variant="smallStrong" color={color} align="center" style={isBusy && styles.hidden}>
          {detail}
        </Text>
      ) : null}
      {isBusy && (
        <ActivityIndicator aria-hidden color={textColors[color]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    // A pill on one line, and a rounded rectangle whose corners clear a label of several lines.
    borderRadius: sizes.buttonLarge / 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
  leadingLabel: { flex: 1, marginLeft: spacing.sm },
  trailingText: { marginRight: spacing.sm },
});
