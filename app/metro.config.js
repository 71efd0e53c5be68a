const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The browser build serves its own copy of the QR reader.
config.resolver.assetExts.push('wasm');

module.exports = config;
