import { withPodfile, withSettingsGradle, type ConfigPlugin } from "expo/config-plugins";

/** Autolinking names a local module after its folder. private-storage stays, or the log would go to iCloud. */
const LEFT_OUT = JSON.stringify(["health-store", "store-billing"]);

function replaceOrThrow(contents: string, pattern: RegExp, replacement: string): string {
  if (!pattern.test(contents)) throw new Error(`Expo's template no longer has a line matching ${pattern}.`);
  return contents.replace(pattern, replacement);
}

/** Leaves billing and health out of the build, so that a slip in either stops nobody from running the app. */
const withoutNativeCode: ConfigPlugin = (config) => {
  const withoutSwift = withPodfile(config, (mod) => {
    mod.modResults.contents = replaceOrThrow(
      mod.modResults.contents,
      /use_expo_modules!.*/,
      `use_expo_modules!(exclude: ${LEFT_OUT})`,
    );
    return mod;
  });
  return withSettingsGradle(withoutSwift, (mod) => {
    mod.modResults.contents = replaceOrThrow(
      mod.modResults.contents,
      /(?:expoAutolinking\.exclude = .*\n)?(expoAutolinking\.useExpoModules\(\))/,
      `expoAutolinking.exclude = ${LEFT_OUT}\n$1`,
    );
    return mod;
  });
};

export default withoutNativeCode;
