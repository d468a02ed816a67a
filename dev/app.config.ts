// Expo transpiles only the config file itself; tsx lets it import the root config.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../app.config';

const appConfig = createAppConfig('..');

const devConfig: ExpoConfig = {
  ...appConfig,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single' },
  extra: { ...appConfig.extra, apiPort: process.env.PORT ?? '8000' },
};

export default devConfig;
