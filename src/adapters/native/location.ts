import * as Location from 'expo-location';

import type { LocationAdapter } from '../types';

const LAST_POSITION_MAX_AGE_MS = 2 * 60_000;

export const location: LocationAdapter = {
  async getPermission() {
    return (await Location.getForegroundPermissionsAsync()).status;
  },

  async requestPermission() {
    return (await Location.requestForegroundPermissionsAsync()).status;
  },

  async getPosition() {
    // A new fix takes seconds, and a recent one is precise enough to sort shops.
    const position =
      (await Location.getLastKnownPositionAsync({ maxAge: LAST_POSITION_MAX_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: false,
      }));
    return { lat: position.coords.latitude, lng: position.coords.longitude };
  },
};
