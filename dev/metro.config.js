const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { version } = require('../package.json');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts.push('glb', 'hdr', 'wasm');
// The web build inlines app.config.ts, which Metro's cache does not track.
config.cacheVersion = version;

module.exports = config;
