import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import {
  getMaxFontScale,
  type TextColor,
  textColors,
  type TextVariant,
  typography,
} from '@/constants';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for prices and timers. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'primary',
  align,
  tabular = variant === 'price',
  style,
  ...textProps
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(typography[variant].fontSize)}
      style={[
        typography[variant],
        { color: textColors[color], textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
