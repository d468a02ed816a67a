// Expo transpiles only the config file itself; tsx lets it import the root config.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../app.config';

const devConfig: ExpoConfig = {
  ...createAppConfig('..'),
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single' },
};

export default devConfig;
