import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, sizes, spacing, type Tone, tones } from '@/constants';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  tone?: Tone;
  /** Makes the whole card a button, which must not contain another control. */
  onPress?: () => void;
}

export function Card({ tone = 'neutral', onPress, style, ...viewProps }: CardProps): ReactElement {
  const cardStyle = [
    styles.card,
    tone !== 'neutral' && { backgroundColor: tones[tone].surface, borderColor: tones[tone].border },
    style,
  ];
  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  divider: { height: sizes.border, backgroundColor: colors.border },
});
