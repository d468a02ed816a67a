import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { radii, spacing, type TextColor, typography } from '@/constants';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A longer value does not fit a third of a phone's width in heading type. */
const MAX_HEADING_LENGTH = 7;

interface StatTileProps {
  label: string;
  value: string;
  icon?: IconName;
  color?: TextColor;
  style?: StyleProp<ViewStyle>;
}

/** One figure. Tiles in a row share its width. */
export function StatTile({
  label,
  value,
  icon,
  color = 'primary',
  style,
}: StatTileProps): ReactElement {
  return (
    <Card accessible style={[styles.tile, style]}>
      {icon && <Icon name={icon} color={color === 'primary' ? 'action' : color} />}
      <Text
        variant={value.length > MAX_HEADING_LENGTH ? 'price' : 'heading'}
        color={color}
        tabular
        adjustsFontSizeToFit
        numberOfLines={1}
        style={styles.value}
      >
        {value}
      </Text>
      <Text variant="small" color="muted">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: spacing.xs, padding: spacing.md, borderRadius: radii.banner },
  value: { lineHeight: typography.heading.lineHeight },
});
