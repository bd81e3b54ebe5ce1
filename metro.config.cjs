// Metro settings for the release entry point.

const { getDefaultConfig } = require("expo/metro-config");
const { z } = require("zod");

const apiUrlSchema = z.url({ protocol: /^https?$/ });
if (!apiUrlSchema.safeParse(process.env.EXPO_PUBLIC_API_URL).success) {
  throw new Error(
    "EXPO_PUBLIC_API_URL must be the server's http:// or https:// URL. Set it in .env.",
  );
}

const config = getDefaultConfig(__dirname);

// All checkouts on a machine share one transform cache, keyed by relative path and file content. Transformed
// modules also contain the absolute path of each DOM component and the app settings, so the key needs both.
config.cacheVersion = JSON.stringify([
  __dirname,
  process.env.EXPO_PUBLIC_API_URL,
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
  process.env.EXPO_PUBLIC_WEB_URL,
]);

module.exports = config;
