const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// For the browser: its SQLite engine, and the fonts of its shared picture.
config.resolver.assetExts.push('wasm', 'woff2');

module.exports = config;
