import type { ComponentType } from 'react';
import type { ImageSourcePropType, StyleProp, ViewStyle } from 'react-native';

import type { Coordinates } from '@/lib/geo';

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface TokenStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface MapPin extends Coordinates {
  id: string;
  /** Read by screen readers. */
  label: string;
  /** Drawn inside the pin. A pin without an image is a gold dot. */
  image?: ImageSourcePropType;
  isMuted?: boolean;
}

export interface MapViewProps {
  pins: readonly MapPin[];
  accessibilityLabel: string;
  /** The points that the camera fits, again whenever they change. Defaults to `pins`. */
  fitPoints?: readonly Coordinates[];
  userPosition?: Coordinates | null;
  selectedPinId?: string | null;
  /** Called with null when the user presses outside every pin. */
  onSelectPin?: (pinId: string | null) => void;
  /** Called with the pressed point, so that the caller can place a pin there. */
  onPressPoint?: (point: Coordinates) => void;
  /** False gives a still picture that leaves gestures to the enclosing scroll view. */
  isInteractive?: boolean;
  style?: StyleProp<ViewStyle>;
}

export interface MapAdapter {
  /** False on an Android build that has no maps key. `MapView` must not be mounted then. */
  isAvailable: boolean;
  MapView: ComponentType<MapViewProps>;
}

export interface LocationAdapter {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Rejects when the permission is missing or location services are off. */
  getPosition(): Promise<Coordinates>;
}

export interface OrderNotification {
  id: string;
  /** Null for a notification about the shop itself. */
  orderId: string | null;
  title: string;
  body: string;
}

export interface NotificationsAdapter {
  /** Registers the Android channel under `channelName`. Call it before the other methods. */
  configure(channelName: string): Promise<void>;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves to null when the build or the device has no push service. */
  getPushToken(): Promise<string | null>;
  showNotification(notification: OrderNotification): Promise<void>;
  dismissAllNotifications(): Promise<void>;
  /** Also reports the press that launched the app. Returns the unsubscribe function. */
  subscribeToPresses(listener: (orderId: string) => void): () => void;
}

export type SoundName = 'newOrder' | 'arrival';

export interface SoundsAdapter {
  /** Plays the sound once from its start, also in silent mode. */
  playSound(name: SoundName): Promise<void>;
}

export interface KeepAwakeAdapter {
  activate(): Promise<void>;
  deactivate(): Promise<void>;
}

export interface PickedFile {
  name: string;
  /** A local address that an image component can display. */
  uri: string;
  /** A multipart body that holds the file in the field `file`; see `uploadFile`. */
  formData: FormData;
}

export type ImageOrigin = 'library' | 'camera';

/** Both methods resolve to null when the user cancels. */
export interface FilePickerAdapter {
  pickDocument(mimeTypes: string[]): Promise<PickedFile | null>;
  /** Rejects with `CameraPermissionError` when the camera is refused. */
  pickImage(origin: ImageOrigin): Promise<PickedFile | null>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

export interface FileSharingAdapter {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface LinksAdapter {
  openDirections(destination: Coordinates): Promise<void>;
  callPhone(phone: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface CardEntryAdapter {
  /** Runs card entry and any 3-D Secure step. Resolves to null when the customer cancels. */
  requestPaymentToken(amountCents: number): Promise<string | null>;
  /** Mounted once at the root, for the sheet or the provider that card entry needs. */
  Host: ComponentType;
}

/** Everything that differs between a store build, the dev entry point and the tests. */
export interface Adapters {
  apiUrl: string;
  tokenStorage: TokenStorage;
  map: MapAdapter;
  location: LocationAdapter;
  notifications: NotificationsAdapter;
  sounds: SoundsAdapter;
  keepAwake: KeepAwakeAdapter;
  filePicker: FilePickerAdapter;
  fileSharing: FileSharingAdapter;
  links: LinksAdapter;
  /** Null until a card processor is chosen; the cart then offers payment at the car only. */
  cardEntry: CardEntryAdapter | null;
}
