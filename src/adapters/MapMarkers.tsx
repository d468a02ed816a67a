import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type ViewStyle } from 'react-native';

import { mapColors, mapPinSizes } from '@/constants/map';

import type { MapPin } from './types';

interface PinMarkerProps {
  pin: MapPin;
  isSelected: boolean;
  onImageLoad?: () => void;
}

/** Centred on the pin's coordinates. The root view gives the marker its size, so it must not collapse. */
export function PinMarker({ pin, isSelected, onImageLoad }: PinMarkerProps): ReactElement {
  if (!pin.image) {
    return (
      <View collapsable={false} style={styles.target}>
        <View style={isSelected ? styles.selectedHalo : styles.halo}>
          <View style={[styles.dot, pin.isMuted && styles.mutedDot]} />
        </View>
      </View>
    );
  }
  return (
    <View collapsable={false} style={isSelected ? styles.selectedHalo : styles.target}>
      <View
        style={[styles.disc, pin.isMuted && styles.mutedDisc, isSelected && styles.selectedDisc]}
      >
        <Image source={pin.image} fadeDuration={0} onLoad={onImageLoad} style={styles.image} />
      </View>
    </View>
  );
}

export function UserMarker(): ReactElement {
  return (
    <View style={styles.userHalo}>
      <View style={styles.userDot} />
    </View>
  );
}

function createCircleStyle(diameter: number, backgroundColor?: string): ViewStyle {
  return {
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor,
  };
}

const styles = StyleSheet.create({
  target: createCircleStyle(mapPinSizes.target),
  halo: createCircleStyle(mapPinSizes.halo, mapColors.pinHalo),
  selectedHalo: createCircleStyle(mapPinSizes.target, mapColors.pinHalo),
  dot: {
    ...createCircleStyle(mapPinSizes.dot, mapColors.pin),
    borderWidth: 2,
    borderColor: mapColors.pinFace,
  },
  mutedDot: { backgroundColor: mapColors.mutedPin },
  disc: {
    ...createCircleStyle(mapPinSizes.disc, mapColors.pinFace),
    borderWidth: 2,
    borderColor: mapColors.pin,
  },
  mutedDisc: { borderColor: mapColors.mutedPin },
  selectedDisc: { backgroundColor: mapColors.pin, borderColor: mapColors.pin },
  image: { width: mapPinSizes.image, height: mapPinSizes.image },
  userHalo: createCircleStyle(mapPinSizes.disc, mapColors.userHalo),
  userDot: {
    ...createCircleStyle(mapPinSizes.user, mapColors.user),
    borderWidth: 3,
    borderColor: mapColors.userRing,
  },
});
