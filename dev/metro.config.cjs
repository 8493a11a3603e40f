const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);

// expo-sqlite loads its browser build as an asset.
config.resolver.assetExts.push('wasm');

module.exports = config;
