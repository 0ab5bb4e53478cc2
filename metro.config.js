const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

const { KUSHAL_API_URL, GOOGLE_MAPS_API_KEY, PORT } = process.env

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these values, and Metro's cache key does not otherwise cover the environment.
  cacheVersion: JSON.stringify({ KUSHAL_API_URL, GOOGLE_MAPS_API_KEY, PORT }),
})
