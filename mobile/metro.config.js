const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The npm workspace hoists packages to the repository root.
  watchFolders: [path.resolve(__dirname, '../node_modules')],
});
