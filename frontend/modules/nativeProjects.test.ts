import { execFile } from "node:child_process";
import { cpSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { afterAll, beforeAll, describe, expect, it } from "vitest";

const FRONTEND = join(import.meta.dirname, "..");
const NODE_MODULES = join(FRONTEND, "..", "node_modules");
const OUR_MODULES = ["health-store", "private-storage", "store-billing"];

/** Generates the native projects of a variant in a temporary copy of the app. It needs no phone SDK. */
function usePrebuild(variant) {
  const root = mkdtempSync(join(tmpdir(), "workout-prebuild-"));
  const app = join(root, "frontend");
  const env = { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" };
  const run = (program, ...args) =>
    promisify(execFile)(process.execPath, [join(NODE_MODULES, "expo", "bin", program), ...args], {
      cwd: app,
      env,
    });

  beforeAll(async () => {
    mkdirSync(app);
    symlinkSync(NODE_MODULES, join(root, "node_modules"));
    for (const name of ["app.config.ts", "package.json", "assets", "modules"]) {
      cpSync(join(FRONTEND, name), join(app, name), { recursive: true });
    }
    await run("cli", "prebuild", "--no-install", "--template", join(NODE_MODULES, "expo", "template.tgz"));
  });
  afterAll(() => rmSync(root, { recursive: true, force: true }));

  return {
    read(folder, ending) {
      const files = readdirSync(join(app, folder), { recursive: true });
      return readFileSync(
        join(
          app,
          folder,
          files.find((file) => file.endsWith(ending)),
        ),
        "utf8",
      );
    },
    async linked(platform, exclude = []) {
      const flags = exclude.flatMap((name) => ["--exclude", name]);
      const { stdout } = await run("autolinking", "resolve", "--json", "--platform", platform, ...flags);
      return Object.fromEntries(JSON.parse(stdout).modules.map((module) => [module.packageName, module]));
    },
  };
}

describe("a store build", () => {
  const project = usePrebuild("");

  it("has HealthKit's capability and prompts", () => {
    expect(project.read("ios", ".entitlements")).toMatch(/com\.apple\.developer\.healthkit<\/key>\s*<true/);
    expect(project.read("ios", "/Info.plist")).toContain("NSHealthUpdateUsageDescription");
    expect(project.read("ios", "/Info.plist")).toContain("NSHealthShareUsageDescription");
  });

  it("is new enough for Health Connect, and stays out of Android's cloud backup", () => {
    expect(project.read("android", "gradle.properties")).toContain("android.minSdkVersion=26");
    expect(project.read("android", "main/AndroidManifest.xml")).toContain('android:allowBackup="false"');
  });

  it("asks for no permission that the app does not use", () => {
    const manifest = project.read("android", "main/AndroidManifest.xml");
    const asked = manifest.match(/<uses-permission .*/g).filter((line) => !line.includes('"remove"'));
    expect(asked.map((line) => /permission\.(\w+)/.exec(line)[1]).sort()).toEqual([
      "INTERNET",
      "SCHEDULE_EXACT_ALARM",
      "VIBRATE",
    ]);
    expect(project.read("ios", "/Info.plist")).not.toContain("NSFaceIDUsageDescription");
  });

  it("gives Android's alerts an icon, and keeps the layout left to right", () => {
    expect(project.read("android", "main/AndroidManifest.xml")).toContain("@drawable/notification_icon");
    expect(project.read("android", "values/strings.xml")).toMatch(/supportsRTL".*>false</);
  });

  it("links the Swift modules", async () => {
    expect(project.read("ios", "Podfile")).toMatch(/use_expo_modules!$/m);
    expect(await project.linked("apple")).toMatchObject({
      "health-store": { pods: [{ podName: "HealthStore" }], modules: [{ class: "HealthStoreModule" }] },
      "store-billing": { pods: [{ podName: "StoreBilling" }], modules: [{ class: "StoreBillingModule" }] },
      "private-storage": { appDelegateSubscribers: ["PrivateStorageSubscriber"] },
    });
  });

  it("links the Kotlin modules", async () => {
    expect(project.read("android", "settings.gradle")).not.toContain("exclude");
    expect(await project.linked("android")).toMatchObject({
      "health-store": { projects: [{ modules: [{ classifier: "workout.health.HealthStoreModule" }] }] },
      "store-billing": { projects: [{ modules: [{ classifier: "workout.billing.StoreBillingModule" }] }] },
    });
  });
});

describe("the development variant", () => {
  const project = usePrebuild("development");

  it.each([
    ["apple", "ios", "Podfile", /use_expo_modules!\(exclude: (.*)\)/],
    ["android", "android", "settings.gradle", /exclude = (.*)\nexpoAutolinking\.useExpoModules/],
  ])("links none of our native code on %s", async (platform, folder, file, exclusion) => {
    const excluded = JSON.parse(exclusion.exec(project.read(folder, file))[1]);
    const linked = Object.keys(await project.linked(platform, excluded));
    expect(linked).toContain("expo-sqlite");
    expect(linked.filter((name) => OUR_MODULES.includes(name))).toEqual([]);
  });

  it("needs no HealthKit or push capability to be signed", () => {
    expect(project.read("ios", ".entitlements")).not.toMatch(/healthkit|aps-environment/);
  });
});
