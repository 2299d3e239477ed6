import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { ROOT, run } from "./run";

function packInto(folder) {
  run(`npm pack --pack-destination "${folder}"`);
  return `./${readdirSync(folder).find((name) => name.endsWith(".tgz"))}`;
}

test.each([
  ["the package", packInto],
  ["a git URL", () => `git+file://${ROOT}`],
])(
  "installed from %s, one command serves the app and its backend",
  { timeout: 1_200_000 },
  async (_, source) => {
    const folder = mkdtempSync(join(tmpdir(), "workout-install-"));
    writeFileSync(join(folder, "package.json"), "{}");
    run(`npm install --no-audit --no-fund "${source(folder)}"`, { cwd: folder });

    const command = join(folder, "node_modules/.bin/personalised-workout-plan");
    const server = spawn(command, { cwd: folder, env: { PATH: process.env.PATH, PORT: "0" } });
    const ended = once(server, "close");
    onTestFinished(async () => {
      server.kill();
      await ended;
      rmSync(folder, { recursive: true });
    });
    const [said] = await Promise.race([once(server.stdout, "data"), ended]);
    const address = String(said).match(/http:\S+/)?.[0];
    expect(address).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);

    run(`npx playwright test e2e/smoke.spec.ts --output "${join(folder, "results")}"`, {
      env: { E2E_URL: address },
    });
  },
);
