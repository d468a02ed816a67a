import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Adapters } from '@/adapters/types';
import { createApp } from '@/createApp';

import { testCardEntry } from './testCardEntry';

/** The dev server runs on the machine that serves the bundle, whose address the app knows. */
function getApiUrl(bundleHost: string | undefined): string {
  const { hostname } = new URL(`http://${bundleHost}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
}

// Each set is loaded only where it runs: react-native-maps throws on import in a browser.
function createAdapters(): Adapters {
  if (Platform.OS === 'web') {
    const { createPreviewAdapters }: typeof import('./preview') = require('./preview');
    return createPreviewAdapters(getApiUrl(window.location.host));
  }
  const { createNativeAdapters }: typeof import('@/adapters/native') = require('@/adapters/native');
  return createNativeAdapters(getApiUrl(Constants.expoConfig?.hostUri));
}

registerRootComponent(createApp({ ...createAdapters(), cardEntry: testCardEntry }));
