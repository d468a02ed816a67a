import AsyncStorage from '@react-native-async-storage/async-storage';

import { location } from '@/adapters/native/location';
import { sounds } from '@/adapters/native/sounds';
import type { Adapters } from '@/adapters/types';
import { showToast } from '@/lib/toast';

import { observeDialogs } from './dialogNames';
import { filePicker, fileSharing } from './files';
import { observeFontScale } from './fontScale';
import { notifications } from './notifications';
import { PreviewMapView } from './PreviewMapView';

async function reportPhoneAction(message: string): Promise<void> {
  showToast({ type: 'info', title: 'Browser preview', message });
}

/** Stand-ins for the adapters that have no browser version. */
export function createPreviewAdapters(apiUrl: string): Adapters {
  observeDialogs();
  observeFontScale();
  return {
    apiUrl,
    tokenStorage: AsyncStorage,
    map: { isAvailable: true, MapView: PreviewMapView },
    location,
    notifications,
    sounds: {
      async playSound(name) {
        // A browser refuses to play sound before the first interaction with the page.
        if (navigator.userActivation.hasBeenActive) {
          await sounds.playSound(name);
        }
      },
    },
    keepAwake: { activate: () => Promise.resolve(), deactivate: () => Promise.resolve() },
    filePicker,
    fileSharing,
    links: {
      openDirections: ({ lat, lng }) =>
        reportPhoneAction(`A phone opens directions to ${lat}, ${lng}.`),
      callPhone: (phone) => reportPhoneAction(`A phone calls ${phone}.`),
      openAppSettings: () => reportPhoneAction('A phone opens the app’s settings.'),
    },
    cardEntry: null,
  };
}
