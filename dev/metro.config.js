const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const { getTransformOptions } = require('../metro.transform');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = getTransformOptions;
config.watchFolders.push(path.resolve(__dirname, '..'));
// expo-sqlite runs on WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
