import { Pressable, View } from 'react-native';

import type { Adapters, MapViewProps, PermissionStatus, PickedFile } from '@/adapters/types';
import type { Coordinates } from '@/lib/geo';

/** Place de la Bastille. */
export const FAKE_POSITION: Coordinates = { lat: 48.8532, lng: 2.3691 };

/** A test places a pin with `fireEvent(screen.getByLabelText(label), 'pressPoint', coordinates)`. */
function FakeMapView({ pins, accessibilityLabel, selectedPinId, onSelectPin }: MapViewProps) {
  return (
    <View accessibilityLabel={accessibilityLabel}>
      {pins.map((pin) => (
        <Pressable
          key={pin.id}
          role="button"
          aria-label={pin.label}
          aria-selected={pin.id === selectedPinId}
          onPress={() => onSelectPin?.(pin.id)}
        />
      ))}
    </View>
  );
}

function createPermissionMocks() {
  return {
    getPermission: jest.fn(async (): Promise<PermissionStatus> => 'granted'),
    requestPermission: jest.fn(async (): Promise<PermissionStatus> => 'granted'),
  };
}

export function buildPickedFile(name: string): PickedFile {
  return { name, uri: `file:///cache/${name}`, formData: new FormData() };
}

/** Every method is a Jest mock. Permissions are granted and pickers are cancelled by default. */
export function createFakeAdapters() {
  const storedValues = new Map<string, string>();

  return {
    apiUrl: 'https://api.test',
    tokenStorage: {
      getItem: jest.fn(async (key: string) => storedValues.get(key) ?? null),
      setItem: jest.fn(async (key: string, value: string) => void storedValues.set(key, value)),
      removeItem: jest.fn(async (key: string) => void storedValues.delete(key)),
    },
    map: { isAvailable: true as boolean, MapView: FakeMapView },
    location: { ...createPermissionMocks(), getPosition: jest.fn(async () => FAKE_POSITION) },
    notifications: {
      ...createPermissionMocks(),
      configure: jest.fn().mockResolvedValue(undefined),
      getPushToken: jest.fn().mockResolvedValue(null),
      showNotification: jest.fn().mockResolvedValue(undefined),
      dismissAllNotifications: jest.fn().mockResolvedValue(undefined),
      subscribeToPresses: jest.fn((_listener: (orderId: string) => void) => () => {}),
    },
    sounds: { playSound: jest.fn().mockResolvedValue(undefined) },
    keepAwake: {
      activate: jest.fn().mockResolvedValue(undefined),
      deactivate: jest.fn().mockResolvedValue(undefined),
    },
    filePicker: {
      pickDocument: jest.fn().mockResolvedValue(null),
      pickImage: jest.fn().mockResolvedValue(null),
    },
    fileSharing: {
      shareFile: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
    },
    links: {
      openDirections: jest.fn().mockResolvedValue(undefined),
      callPhone: jest.fn().mockResolvedValue(undefined),
      openAppSettings: jest.fn().mockResolvedValue(undefined),
    },
    cardEntry: {
      requestPaymentToken: jest.fn().mockResolvedValue('test_approve'),
      Host: () => null,
    },
  } satisfies Adapters;
}
