import { withAndroidManifest, withInfoPlist, type ConfigPlugin } from "expo/config-plugins";

const ADDRESSES = ["EXPO_PUBLIC_BACKEND_URL", "EXPO_PUBLIC_TERMS_URL", "EXPO_PUBLIC_PRIVACY_URL"];

/** example.com and its like are reserved for documentation. */
const isPublished = (address = "") =>
  URL.canParse(address) &&
  new URL(address).protocol === "https:" &&
  !/(^|\.)example\.(com|net|org)$/.test(new URL(address).hostname);

function requireAddresses<Mod>(mod: Mod): Mod {
  const missing = ADDRESSES.filter((name) => !isPublished(process.env[name]));
  if (missing.length === 0) return mod;
  throw new Error(
    `A store build needs your own https address for ${missing.join(", ")}. See frontend/.env.template.`,
  );
}

/** What the stores ask of an upload: its addresses, and a build number above the last. It acts at prebuild. */
const withStoreRelease: ConfigPlugin = (config) => {
  // Minutes since 1970 always rise, and stay far below Google Play's limit of 2,100,000,000.
  const build = Math.floor(Date.now() / 60_000);
  const numbered = {
    ...config,
    ios: { ...config.ios, buildNumber: String(build) },
    android: { ...config.android, versionCode: build },
  };
  return withAndroidManifest(withInfoPlist(numbered, requireAddresses), requireAddresses);
};

export default withStoreRelease;
