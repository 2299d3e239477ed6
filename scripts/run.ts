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
