const { getDefaultConfig } = require("expo/metro-config");
const { withUniwindConfig } = require("uniwind/metro");

const config = getDefaultConfig(__dirname);

// An export inlines EXPO_PUBLIC_API_URL, but Metro's cache key does not include it.
config.cacheVersion = `${config.cacheVersion}${process.env.EXPO_PUBLIC_API_URL ?? ""}`;

module.exports = withUniwindConfig(config, {
  cssEntryFile: "../apps/mobile/global.css",
  dtsFile: "../apps/mobile/uniwind-types.d.ts",
});
