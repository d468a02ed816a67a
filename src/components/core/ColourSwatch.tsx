import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, vehicleColourSwatches } from '@/constants';
import { isKnownVehicleColour } from '@/lib/vehicleColours';

import { Icon } from './Icon';

interface ColourSwatchProps {
  /** A vehicle colour as the server stores it; an unknown one shows a palette icon. */
  colour: string;
  size?: number;
}

export function ColourSwatch({ colour, size = sizes.icon }: ColourSwatchProps): ReactElement {
  if (!isKnownVehicleColour(colour)) return <Icon name="palette" size={size} color="muted" />;
  return (
    <View
      style={[
        styles.swatch,
        { width: size, height: size, backgroundColor: vehicleColourSwatches[colour] },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  swatch: { borderRadius: radii.pill, borderWidth: sizes.border, borderColor: colors.textMuted },
});
