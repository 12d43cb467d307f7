const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(path.dirname(require.resolve('./package.json')));
// The web's QR decoder ships with the app.
config.resolver.assetExts.push('wasm');

module.exports = config;
