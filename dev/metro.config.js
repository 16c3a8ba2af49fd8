const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Fast Refresh for src/, which lies outside this project.
config.watchFolders = [path.dirname(__dirname)];
// expo-sqlite loads a WebAssembly module in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
