import { readdirSync } from "node:fs";
import { join } from "node:path";
import { withPodfile, withSettingsGradle, type ConfigPlugin } from "expo/config-plugins";

/** Autolinking names a local module after its folder. */
function moduleList(projectRoot: string): string {
  const entries = readdirSync(join(projectRoot, "modules"), { withFileTypes: true });
  return JSON.stringify(entries.filter((entry) => entry.isDirectory()).map(({ name }) => name));
}

function replaceOrThrow(contents: string, pattern: RegExp, replacement: string): string {
  if (!pattern.test(contents)) throw new Error(`Expo's template no longer has a line matching ${pattern}.`);
  return contents.replace(pattern, replacement);
}

/** Leaves every module in this folder out of the build, so that a slip in one stops nobody from running the app. */
const withoutNativeCode: ConfigPlugin = (config) => {
  const withoutSwift = withPodfile(config, (mod) => {
    mod.modResults.contents = replaceOrThrow(
      mod.modResults.contents,
      /use_expo_modules!.*/,
      `use_expo_modules!(exclude: ${moduleList(mod.modRequest.projectRoot)})`,
    );
    return mod;
  });
  return withSettingsGradle(withoutSwift, (mod) => {
    mod.modResults.contents = replaceOrThrow(
      mod.modResults.contents,
      /(?:expoAutolinking\.exclude = .*\n)?(expoAutolinking\.useExpoModules\(\))/,
      `expoAutolinking.exclude = ${moduleList(mod.modRequest.projectRoot)}\n$1`,
    );
    return mod;
  });
};

export default withoutNativeCode;
