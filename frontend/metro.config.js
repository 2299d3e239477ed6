const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The browser build's SQLite.
config.resolver.assetExts.push("wasm");

// In local mode `name.local.ts` takes the place of `name.ts`, so a release bundle cannot hold a stand-in.
if (process.env.APP_MODE === "local") config.resolver.sourceExts.unshift("local.ts", "local.tsx");

// Metro's cache would otherwise reuse the address inlined by an earlier build.
config.cacheVersion = process.env.EXPO_PUBLIC_BACKEND_URL ?? "same-origin";

module.exports = config;
