import type { PlatformWords } from "./platform";

export const PLATFORM: PlatformWords = {
  store: "the App Store",
  subscriptionsUrl: "https://apps.apple.com/account/subscriptions",
  health: "Apple Health",
  allowHealth: "Allow this app in your phone's system settings, under Privacy & Security, Health",
  healthMissing: "Apple Health is not available on this device",
};
