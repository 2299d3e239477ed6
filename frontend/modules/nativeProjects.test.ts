import { execFile } from "node:child_process";
import { cpSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { afterAll, beforeAll, describe, expect, it } from "vitest";

const FRONTEND = join(import.meta.dirname, "..");
const NODE_MODULES = join(FRONTEND, "..", "node_modules");
const OUR_MODULES = ["health-store", "private-storage", "store-billing"];
const ADDRESSES = {
  EXPO_PUBLIC_BACKEND_URL: "https://api.gym.test",
  EXPO_PUBLIC_TERMS_URL: "https://gym.test/terms",
  EXPO_PUBLIC_PRIVACY_URL: "https://gym.test/privacy?app=workout%20plan&lang=en",
};

/** Generates the native projects of a variant in a temporary copy of the app. It needs no phone SDK. */
function usePrebuild(settings) {
  const root = mkdtempSync(join(tmpdir(), "workout-prebuild-"));
  const app = join(root, "frontend");
  const env = { ...process.env, ...settings, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" };
  const run = (program, args, changes = {}) =>
    promisify(execFile)(process.execPath, [join(NODE_MODULES, "expo", "bin", program), ...args], {
      cwd: app,
      env: { ...env, ...changes },
    });
  const template = join(NODE_MODULES, "expo", "template.tgz");
  const prebuild = (changes, ...flags) =>
    run("cli", ["prebuild", "--no-install", "--template", template, ...flags], changes);

  beforeAll(async () => {
    mkdirSync(app);
    symlinkSync(NODE_MODULES, join(root, "node_modules"));
    for (const name of ["app.config.ts", "package.json", "assets", "modules"]) {
      cpSync(join(FRONTEND, name), join(app, name), { recursive: true });
    }
    await prebuild();
  });
  afterAll(() => rmSync(root, { recursive: true, force: true }));

  return {
    prebuild,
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
      const { stdout } = await run("autolinking", ["resolve", "--json", "--platform", platform, ...flags]);
      return Object.fromEntries(JSON.parse(stdout).modules.map((module) => [module.packageName, module]));
    },
  };
}

describe("a store build", () => {
  const project = usePrebuild({ APP_VARIANT: "", ...ADDRESSES });
  const minuteBefore = Math.floor(Date.now() / 60_000);

  it("has the changelog's version, and a build number that rises with the clock", () => {
    const [, version] = /^## (.+)/m.exec(readFileSync(join(FRONTEND, "../CHANGELOG.md"), "utf8"));
    const plist = project.read("ios", "/Info.plist");
    const gradle = project.read("android", "app/build.gradle");
    expect(/ShortVersionString<\/key>\s*<string>(.+)</.exec(plist)[1]).toBe(version);
    expect(gradle).toContain(`versionName "${version}"`);
    const builds = [/CFBundleVersion<\/key>\s*<string>(\d+)/.exec(plist), /versionCode (\d+)/.exec(gradle)];
    for (const [, build] of builds) expect(Number(build)).toBeGreaterThanOrEqual(minuteBefore);
  });

  it("gives Health Connect's privacy screen the policy and the terms", () => {
    const strings = project.read("android", "values/strings.xml");
    expect(strings).toMatch(
      /health_privacy_url.*>https:\/\/gym.test\/privacy\?app=workout%20plan&amp;lang=en</,
    );
    expect(strings).toMatch(/health_terms_url.*>https:\/\/gym.test\/terms</);
  });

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

  // Last, since a failed prebuild leaves the projects half-made.
  it.each(["ios", "android"])(
    "fails on %s, naming each address that is not fit to ship",
    async (platform) => {
      const unfit = {
        EXPO_PUBLIC_BACKEND_URL: "http://api.gym.test",
        EXPO_PUBLIC_TERMS_URL: "https://example.com/terms",
        EXPO_PUBLIC_PRIVACY_URL: undefined,
      };
      await expect(project.prebuild(unfit, "--platform", platform)).rejects.toThrow(
        Object.keys(unfit).join(", "),
      );
    },
  );
});

describe("the development variant", () => {
  const project = usePrebuild({ APP_VARIANT: "development" });

  it.each([
    ["apple", "ios", "Podfile", /use_expo_modules!\(exclude: (.*)\)/],
    ["android", "android", "settings.gradle", /exclude = (.*)\nexpoAutolinking\.useExpoModules/],
  ])("links only what keeps the log out of iCloud on %s", async (platform, folder, file, exclusion) => {
    const excluded = JSON.parse(exclusion.exec(project.read(folder, file))[1]);
    const linked = Object.keys(await project.linked(platform, excluded));
    expect(linked).toContain("expo-sqlite");
    expect(linked.filter((name) => OUR_MODULES.includes(name))).toEqual(
      platform === "apple" ? ["private-storage"] : [],
    );
  });

  it("needs no HealthKit or push capability to be signed", () => {
    expect(project.read("ios", ".entitlements")).not.toMatch(/healthkit|aps-environment/);
  });
});
