import type { PlatformWords } from "./platform";

export const PLATFORM: PlatformWords = {
  store: "Google Play",
  subscriptionsUrl: "https://play.google.com/store/account/subscriptions",
  health: "Health Connect",
  allowHealth: "Allow this app in your phone's system settings, under Health Connect, App permissions",
  healthMissing: "Health Connect is missing or out of date. Get it from Google Play",
};
