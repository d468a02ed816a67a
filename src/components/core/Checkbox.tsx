import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, opacities, radii, sizes, spacing } from '@/constants';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
  /** Shown in place of the label, which screen readers still read. */
  children?: ReactNode;
}

export function Checkbox({
  label,
  checked,
  onChange,
  disabled = false,
  children,
}: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      scaleOnPress={false}
      onPress={() => onChange(!checked)}
      style={[styles.row, disabled && styles.disabled]}
    >
      <View style={[styles.box, checked && styles.checked]}>
        {checked && <Icon name="check" size={sizes.iconSmall} color="onAction" />}
      </View>
      <View style={styles.content}>{children ?? <Text>{label}</Text>}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  disabled: { opacity: opacities.disabled },
  box: {
    width: sizes.iconLarge,
    height: sizes.iconLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    borderWidth: sizes.borderThick,
    borderColor: colors.textMuted,
  },
  checked: { borderColor: colors.action, backgroundColor: colors.action },
  content: { flex: 1 },
});
