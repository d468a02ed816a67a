import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import { colors, opacities, radii, sizes, spacing } from '@/constants';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Leave out for a chip that is a plain button. */
  selected?: boolean;
  /** Announces a checkbox instead of a radio button. */
  multiple?: boolean;
  icon?: IconName;
  leading?: ReactNode;
  disabled?: boolean;
  onLayout?: ViewProps['onLayout'];
}

export function Chip({
  label,
  onPress,
  selected,
  multiple = false,
  icon,
  leading,
  disabled = false,
  onLayout,
}: ChipProps): ReactElement {
  const selectableRole = multiple ? 'checkbox' : 'radio';
  const color = selected ? 'onBright' : 'primary';
  return (
    <Touchable
      role={selected === undefined ? 'button' : selectableRole}
      aria-label={label}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      onLayout={onLayout}
      style={[styles.chip, selected && styles.selected, disabled && styles.disabled]}
    >
      {leading}
      {icon && <Icon name={icon} size={sizes.iconSmall} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChipRowProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
  /** Wraps onto several lines instead of scrolling. */
  wrap?: boolean;
}

/** When it scrolls, it extends over its parent's screen margins so that chips reach the edges. */
export function ChipRow({ ref, children, wrap = false }: ChipRowProps): ReactElement {
  if (wrap) return <View style={styles.wrappingRow}>{children}</View>;
  return (
    <ScrollView
      ref={ref}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollingRow}
      contentContainerStyle={styles.scrollingContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  selected: { backgroundColor: colors.goldText },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  scrollingRow: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  scrollingContent: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
