import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import PlatformMap, { type MapMarker, type MapPressEvent, Marker } from 'react-native-maps';

import { googleMapStyle } from '@/constants/map';
import { getBoundingRegion } from '@/lib/geo';

import { PinMarker, UserMarker } from '../MapMarkers';
import type { MapAdapter, MapPin, MapViewProps } from '../types';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface NativePinProps {
  pin: MapPin;
  isSelected: boolean;
  onPress: () => void;
}

function NativePin({ pin, isSelected, onPress }: NativePinProps): ReactElement {
  const markerRef = useRef<MapMarker>(null);

  // Android draws a marker into a bitmap, and does not notice a change of colour or image.
  useEffect(() => markerRef.current?.redraw(), [isSelected, pin.isMuted]);

  return (
    <Marker
      ref={markerRef}
      coordinate={{ latitude: pin.lat, longitude: pin.lng }}
      anchor={CENTER_ANCHOR}
      zIndex={isSelected ? 2 : 1}
      stopPropagation
      accessibilityRole="button"
      accessibilityLabel={pin.label}
      onPress={onPress}
    >
      <PinMarker
        pin={pin}
        isSelected={isSelected}
        onImageLoad={() => markerRef.current?.redraw()}
      />
    </Marker>
  );
}

function NativeMapView({
  pins,
  accessibilityLabel,
  fitPoints = pins,
  userPosition,
  selectedPinId,
  onSelectPin,
  onPressPoint,
  isInteractive = true,
  style,
}: MapViewProps): ReactElement {
  const mapRef = useRef<PlatformMap>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const region = getBoundingRegion(fitPoints);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  useEffect(() => {
    if (isMapReady) {
      mapRef.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
    }
  }, [isMapReady, latitude, longitude, latitudeDelta, longitudeDelta]);

  function handlePress({ nativeEvent }: MapPressEvent): void {
    // A press on a marker also reaches the map.
    if (nativeEvent.action !== 'marker-press') {
      onSelectPin?.(null);
      onPressPoint?.({
        lat: nativeEvent.coordinate.latitude,
        lng: nativeEvent.coordinate.longitude,
      });
    }
  }

  return (
    <View style={[styles.container, !isInteractive && styles.still, style]}>
      <PlatformMap
        ref={mapRef}
        accessibilityLabel={accessibilityLabel}
        style={StyleSheet.absoluteFill}
        initialRegion={region}
        userInterfaceStyle="dark"
        customMapStyle={googleMapStyle}
        showsPointsOfInterests={false}
        toolbarEnabled={false}
        rotateEnabled={false}
        pitchEnabled={false}
        onMapReady={() => setIsMapReady(true)}
        onPress={handlePress}
      >
        {userPosition && (
          <Marker
            coordinate={{ latitude: userPosition.lat, longitude: userPosition.lng }}
            anchor={CENTER_ANCHOR}
          >
            <UserMarker />
          </Marker>
        )}
        {pins.map((pin) => (
          <NativePin
            key={pin.id}
            pin={pin}
            isSelected={pin.id === selectedPinId}
            onPress={() => onSelectPin?.(pin.id)}
          />
        ))}
      </PlatformMap>
    </View>
  );
}

export const map: MapAdapter = {
  // Google Maps crashes when it mounts with no key. Expo Go brings a key of its own.
  isAvailable:
    Platform.OS === 'ios' ||
    isRunningInExpoGo() ||
    Constants.expoConfig?.extra?.hasAndroidMapsApiKey === true,
  MapView: NativeMapView,
};

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  still: { pointerEvents: 'none' },
});
