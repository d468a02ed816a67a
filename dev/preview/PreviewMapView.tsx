import { type ReactElement, useState } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { PinMarker, UserMarker } from '@/adapters/MapMarkers';
import type { MapViewProps } from '@/adapters/types';
import { mapColors, mapPinSizes } from '@/constants/map';
import { type Coordinates, getBoundingRegion } from '@/lib/geo';

import { createProjection, type Size } from './projection';
import { StreetDrawing } from './StreetDrawing';

/** A still map that draws each pin at its projected coordinates. */
export function PreviewMapView({
  pins,
  accessibilityLabel,
  fitPoints = pins,
  userPosition,
  selectedPinId,
  onSelectPin,
  onPressPoint,
  style,
}: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size>({ width: 1, height: 1 });
  const projection = createProjection(getBoundingRegion(fitPoints), size);

  function getMarkerPosition(coordinates: Coordinates): ViewStyle {
    const { x, y } = projection.project(coordinates);
    return { left: x - mapPinSizes.target / 2, top: y - mapPinSizes.target / 2 };
  }

  function handleBackgroundPress({ nativeEvent }: GestureResponderEvent): void {
    onSelectPin?.(null);
    onPressPoint?.(projection.unproject({ x: nativeEvent.locationX, y: nativeEvent.locationY }));
  }

  return (
    <View
      role="group"
      aria-label={accessibilityLabel}
      style={[styles.map, style]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <StreetDrawing width={size.width} height={size.height} />
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={handleBackgroundPress}
      />
      {userPosition && (
        <View style={[styles.marker, styles.passive, getMarkerPosition(userPosition)]}>
          <UserMarker />
        </View>
      )}
      {pins.map((pin) => (
        <Pressable
          key={pin.id}
          role={onSelectPin ? 'button' : 'img'}
          aria-label={pin.label}
          disabled={!onSelectPin}
          onPress={() => onSelectPin?.(pin.id)}
          style={[
            styles.marker,
            getMarkerPosition(pin),
            pin.id === selectedPinId && styles.selected,
          ]}
        >
          <PinMarker pin={pin} isSelected={pin.id === selectedPinId} />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: mapColors.land },
  marker: {
    position: 'absolute',
    width: mapPinSizes.target,
    height: mapPinSizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  passive: { pointerEvents: 'none' },
  selected: { zIndex: 1 },
});
