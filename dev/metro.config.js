const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

// The app's source, assets and node_modules are in the repository root, above this project.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
