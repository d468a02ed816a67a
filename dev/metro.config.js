const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const releaseConfig = require('../metro.config');

// The dev server listens on PORT. Expo passes only EXPO_PUBLIC_ variables to the app.
process.env.EXPO_PUBLIC_API_PORT = process.env.PORT ?? '8000';

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;

// The app's source, assets and node_modules are in the repository root, above this project.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
