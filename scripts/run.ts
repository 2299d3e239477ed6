import { execSync } from "node:child_process";
import { resolve } from "node:path";

export const ROOT = resolve(import.meta.dirname, "..");

/** Expo's commands need no account and send nothing. */
export const EXPO_ENV = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

/** Runs a command with its output shown, and throws if it fails. */
export function run(
  command: string,
  { cwd = ".", env = {} }: { cwd?: string; env?: NodeJS.ProcessEnv } = {},
): void {
  execSync(command, {
    stdio: "inherit",
    cwd: resolve(ROOT, cwd),
    env: { ...process.env, ...EXPO_ENV, ...env },
  });
}

interface Export {
  mode: "local" | "release";
  platforms: ("web" | "ios" | "android")[];
  folder: string;
}

/** Bundles the app for production: Hermes bytecode for the phones, a static site for the browser. */
export function exportApp({ mode, platforms, folder }: Export): void {
  const flags = platforms.map((platform) => `--platform ${platform}`).join(" ");
  run(`npx expo export ${flags} --output-dir "${folder}"`, {
    cwd: "frontend",
    // A local build talks to the server that serves it, whatever frontend/.env says.
    env: { APP_MODE: mode, ...(mode === "local" && { EXPO_NO_DOTENV: "1" }) },
  });
}
