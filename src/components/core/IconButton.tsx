import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, opacities, radii, sizes, type TextColor } from '@/constants';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const BACKGROUNDS = {
  secondary: colors.control,
  primary: colors.action,
  ghost: colors.transparent,
};

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof BACKGROUNDS;
  color?: TextColor;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  color = variant === 'primary' ? 'onAction' : 'primary',
  disabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: BACKGROUNDS[variant] },
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={variant === 'ghost' ? sizes.icon : sizes.iconLarge} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: opacities.disabled },
});
