import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, type Tone, tones } from '@/constants';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  dot?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  dot = false,
  style,
}: BadgeProps): ReactElement {
  const { tint, border, solid, text } = tones[tone];
  return (
    // The outer row keeps the pill at its own width in a column and centred in a row.
    <View style={[styles.container, style]}>
      <View style={[styles.pill, { backgroundColor: tint, borderColor: border }]}>
        {dot && <View style={[styles.dot, { backgroundColor: solid }]} />}
        {icon && <Icon name={icon} size={sizes.iconSmall} color={text} />}
        <Text variant="smallStrong" color={text} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs - sizes.border,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
  },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
