import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, opacities, radii, sizes, spacing, tones } from '@/constants';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionCardProps {
  title: string;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
  selected: boolean;
  onPress: () => void;
  /** Puts the icon above the text, for cards that sit side by side. */
  stacked?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** One choice among several. */
export function OptionCard({
  title,
  description,
  icon,
  leading,
  selected,
  onPress,
  stacked = false,
  disabled = false,
  style,
}: OptionCardProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={title}
      accessibilityHint={description}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.card,
        !stacked && styles.row,
        selected && styles.selected,
        disabled && styles.disabled,
        style,
      ]}
    >
      {leading}
      {icon && <Icon name={icon} size={sizes.iconLarge} color={selected ? 'gold' : 'secondary'} />}
      <View style={!stacked && styles.rowText}>
        <Text variant={stacked ? 'label' : 'bodyStrong'}>{title}</Text>
        {description ? (
          <Text variant={stacked ? 'small' : 'caption'} color="muted">
            {description}
          </Text>
        ) : null}
      </View>
      <View style={stacked && styles.cornerMark}>
        <Icon
          name={selected ? 'check-circle' : 'radio-button-unchecked'}
          color={selected ? 'gold' : 'muted'}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.banner,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rowText: { flex: 1 },
  cornerMark: { position: 'absolute', top: spacing.lg, right: spacing.lg },
  selected: { borderColor: colors.gold, backgroundColor: tones.gold.surface },
  disabled: { opacity: opacities.disabled },
});
