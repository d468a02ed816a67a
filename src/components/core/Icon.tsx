import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, type TextColor, textColors, type Tone, tones } from '@/constants';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** Decorative: the control that contains the icon carries the label. */
export function Icon({ name, size = sizes.icon, color = 'primary' }: IconProps): ReactElement {
  return <MaterialIcons aria-hidden name={name} size={size} color={textColors[color]} />;
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  round?: boolean;
}

export function IconTile({ name, tone = 'action', round = false }: IconTileProps): ReactElement {
  return (
    <View style={[styles.tile, round && styles.round, { backgroundColor: tones[tone].tint }]}>
      <Icon name={name} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: radii.pill },
});
