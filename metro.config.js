const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const serverDirectory = path.join(__dirname, 'server');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines API_URL, so a cached transform is valid for one value only.
  cacheVersion: `api-url:${process.env.API_URL ?? ''}`,
  resolver: { blockList: [new RegExp(`^${serverDirectory}/`)] },
});
