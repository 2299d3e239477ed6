import type { ExpoConfig } from "expo/config";

const isDevelopment = process.env.APP_VARIANT === "development";
const appId = `${process.env.APP_ID ?? "app.personalisedworkoutplan"}${isDevelopment ? ".dev" : ""}`;

const config: ExpoConfig = {
  name: isDevelopment ? "Workout Plan (dev)" : "Workout Plan",
  slug: "personalised-workout-plan",
  scheme: "workoutplan",
  version: "1.0.0",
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
  },
  web: { output: "single", name: "Personalised Workout Plan", favicon: "./assets/favicon.png" },
  plugins: [
    isDevelopment ? "./modules/withoutNativeCode.ts" : "./modules/health-store/plugin.ts",
    "expo-font",
    "expo-localization",
    "expo-secure-store",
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
