const { getDefaultConfig } = require('expo/metro-config');
const { join } = require('node:path');

const config = getDefaultConfig(module.path);

// Expo's own workspace discovery calls fs.globSync, which Node 20 lacks.
config.watchFolders = ['node_modules', 'core', 'mobile'].map((name) =>
  join(module.path, '..', name),
);

// The web build inlines app.json into expo-constants, but Metro's cache key does not include it.
config.cacheVersion = JSON.stringify(require('../mobile/app.json'));

// expo-sqlite loads its browser build as an asset.
config.resolver.assetExts.push('wasm');

module.exports = config;
