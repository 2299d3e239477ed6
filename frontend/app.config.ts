import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const isDevelopment = process.env.APP_VARIANT === "development";
const appId = `${process.env.APP_ID ?? "app.personalisedworkoutplan"}${isDevelopment ? ".dev" : ""}`;

const config: ExpoConfig = {
  name: isDevelopment ? "Workout Plan (dev)" : "Workout Plan",
  slug: "personalised-workout-plan",
  scheme: "workoutplan",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: appId, config: { usesNonExemptEncryption: false } },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: "#0a0a0a",
    },
    allowBackup: false,
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    // Expo's template asks for these. Backups go through the system's picker and share sheet, which need none.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  web: { output: "single", name: "Personalised Workout Plan", favicon: "./assets/favicon.png" },
  plugins: [
    // The first plugin has the last word.
    ...(isDevelopment
      ? ["./modules/withoutPush.ts", "./modules/withoutNativeCode.ts"]
      : ["./modules/storeRelease.ts", "./modules/health-store/plugin.ts"]),
    "expo-font",
    // The app is in English, so a phone set to Arabic or Hebrew must not mirror it.
    ["expo-localization", { supportsRTL: false }],
    // Android draws only an icon's outline, which for the launcher's would be a blank shape.
    ["expo-notifications", { icon: "./assets/adaptive-icon.png" }],
    ["expo-secure-store", { faceIDPermission: false }],
    "expo-sqlite",
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 160,
        backgroundColor: "#fafafa",
        dark: { image: "./assets/splash-icon-dark.png", backgroundColor: "#0a0a0a" },
      },
    ],
    [
      "expo-build-properties",
      {
        // Health Connect needs API 26. A development build reaches its backend over plain HTTP.
        android: { minSdkVersion: 26, usesCleartextTraffic: isDevelopment },
        // Xcode 27 requires the scene life cycle.
        ios: { enableSceneSupport: true },
      },
    ],
  ],
};

export default config;
