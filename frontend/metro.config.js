const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The browser build's SQLite.
config.resolver.assetExts.push("wasm");

config.resolver.resolveRequest = require("./metro.trimmed").resolveRequest;

config.resolver.sourceExts.push("sql");
config.transformer.babelTransformerPath = require.resolve("./metro.transformer");

// A module runs when it is first used, so a launch runs only what it needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// An export is a plain property, as with Metro's own transform. A getter for each is a fifteenth of the bytecode.
process.env.EXPO_UNSTABLE_LIVE_BINDINGS = "false";

// In local mode `name.local.ts` takes the place of `name.ts`, so a release bundle cannot hold a stand-in.
if (process.env.APP_MODE === "local") config.resolver.sourceExts.unshift("local.ts", "local.tsx");

// Metro's cache would otherwise reuse the settings inlined by an earlier build.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith("EXPO_PUBLIC_"))
    .sort(),
);

module.exports = config;
