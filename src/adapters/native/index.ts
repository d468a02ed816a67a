import type { Adapters } from '../types';
import { filePicker } from './filePicker';
import { fileSharing } from './fileSharing';
import { keepAwake } from './keepAwake';
import { links } from './links';
import { location } from './location';
import { map } from './map';
import { notifications } from './notifications';
import { sounds } from './sounds';
import { tokenStorage } from './tokenStorage';

export function createNativeAdapters(apiUrl: string): Adapters {
  return {
    apiUrl,
    tokenStorage,
    map,
    location,
    notifications,
    sounds,
    keepAwake,
    filePicker,
    fileSharing,
    links,
    cardEntry: null,
  };
}
