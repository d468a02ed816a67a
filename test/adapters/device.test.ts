import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import { Linking, Platform } from 'react-native';

import { keepAwake } from '@/adapters/native/keepAwake';
import { links } from '@/adapters/native/links';
import { location } from '@/adapters/native/location';
import { sounds } from '@/adapters/native/sounds';
import { tokenStorage } from '@/adapters/native/tokenStorage';
import { SESSION_STORAGE_KEY } from '@/store/session';

const mockPlayer = { seekTo: jest.fn(), play: jest.fn() };

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => mockPlayer),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-keep-awake');
jest.mock('expo-location');

function buildPosition(latitude: number, longitude: number) {
  return { coords: { latitude, longitude } } as Location.LocationObject;
}

describe('sounds', () => {
  test('play in silent mode', async () => {
    await sounds.playSound('newOrder');

    expect(jest.mocked(setAudioModeAsync).mock.lastCall?.[0].playsInSilentMode).toBe(true);
  });

  test('repeat from their start on one player', async () => {
    await sounds.playSound('arrival');
    await sounds.playSound('arrival');

    expect(createAudioPlayer).toHaveBeenCalledTimes(1);
    expect(mockPlayer.seekTo.mock.calls).toEqual([[0], [0]]);
    expect(mockPlayer.play).toHaveBeenCalledTimes(2);
  });
});

describe('location', () => {
  test('uses a recent position without waiting for a new fix', async () => {
    jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(buildPosition(48, 2));

    expect(await location.getPosition()).toEqual({ lat: 48, lng: 2 });
    expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  test('takes a new fix when no position is recent', async () => {
    jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(null);
    jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(buildPosition(45, 4));

    expect(await location.getPosition()).toEqual({ lat: 45, lng: 4 });
  });

  test('asks for the foreground permission', async () => {
    const response = { status: 'denied' } as Location.LocationPermissionResponse;
    jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(response);

    expect(await location.requestPermission()).toBe('denied');
  });
});

describe('links', () => {
  test("directions open the platform's maps app", async () => {
    await links.openDirections({ lat: 48.85, lng: 2.37 });

    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=48.85,2.37&dirflg=d',
        android: 'geo:48.85,2.37?q=48.85,2.37',
      }),
    );
  });

  test('a call opens the dialler', async () => {
    await links.callPhone('+33199001234');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+33199001234');
  });
});

test('the secure store accepts the session key and keeps it on this device', async () => {
  const setItemSpy = jest.spyOn(SecureStore, 'setItemAsync');

  await tokenStorage.setItem(SESSION_STORAGE_KEY, 'session');

  expect(setItemSpy).toHaveBeenCalledWith(SESSION_STORAGE_KEY, 'session', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('keep-awake releases the tag that it took', async () => {
  await keepAwake.activate();
  await keepAwake.deactivate();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('auvolant');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('auvolant');
});
