import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createNativeAdapters } from '@/adapters/native';
import { createApp } from '@/createApp';

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== 'string') {
  throw new Error('API_URL was not set in the build environment');
}

registerRootComponent(createApp(createNativeAdapters(apiUrl)));
