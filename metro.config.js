const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines this value, so a cached transform is valid only for it.
  cacheVersion: `HULLKEEP_API_URL=${process.env.HULLKEEP_API_URL ?? ''}`,
});
