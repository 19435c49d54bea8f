const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '../..')];
config.resolver.assetExts.push('wasm');
// Compression would take a fifth of the export's time, for a bundle that only loopback carries.
config.transformer.minifierConfig.compress = false;

module.exports = config;
