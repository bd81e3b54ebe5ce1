// Metro settings for the dev entry point, whose source is in the parent directory.

const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.watchFolders.push(path.dirname(__dirname));
// expo-constants inlines the app settings on web, so each set of settings needs its own cache entries.
config.cacheVersion = JSON.stringify([
  process.env.EXPO_PUBLIC_API_URL,
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
  process.env.EXPO_PUBLIC_WEB_URL,
]);

module.exports = config;
