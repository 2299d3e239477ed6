import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { openPostgres } from "./db/postgres";
import { newEmail, PASSWORD } from "./testing/backend";
import { emptyPostgresUrl, temporaryFolder } from "./testing/database";

const folder = temporaryFolder();

function run(settings) {
  const flags = [...process.execArgv.filter((flag) => flag.includes("-wasm-")), "--import", "tsx"];
  const child = spawn(process.execPath, [...flags, join(import.meta.dirname, "main.ts")], {
    env: { PORT: "0", DATA_DIR: folder, ...settings },
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (output += text));
  const ended = once(child, "close").then(([code]) => ({ code, output }));
  const stop = (signal = "SIGTERM") => {
    child.kill(signal);
    return ended;
  };
  onTestFinished(() => stop());
  const address = () =>
    vi.waitUntil(() => /listening at (http:[^"]+)/.exec(output)?.[1], { timeout: 60_000 });
  const post = async (path, body) =>
    fetch((await address()) + path, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify(body),
    });
  const health = async () => (await fetch(`${await address()}/health`)).status;
  return { pid: child.pid, ended, stop, address, post, health };
}

describe("the command", () => {
  it("keeps accounts through a crash, and stops cleanly", async () => {
    const settings = { DATABASE_URL: await emptyPostgresUrl() };
    const credentials = { email: newEmail(), password: PASSWORD };
    const first = run(settings);
    expect((await first.post("/auth/sign-up", credentials)).status).toBe(201);
    await first.stop("SIGKILL");

    const second = run(settings);
    expect((await second.post("/auth/sign-in", credentials)).status).toBe(200);
    expect((await second.stop()).code).toBe(0);
  });

  it.runIf(process.env.TEST_DATABASE_URL)("lets several copies migrate one PostgreSQL at once", async () => {
    const url = await emptyPostgresUrl();
    const copies = Array.from({ length: 4 }, () => openPostgres(url));
    await expect(Promise.all(copies.map(({ ready }) => ready))).resolves.toHaveLength(4);
    await Promise.all(copies.map(({ close }) => close()));
  });
});

// These never reach PostgreSQL, so `test:postgres` would only repeat what `test:unit` ran.
describe.skipIf(process.env.TEST_DATABASE_URL)("the command without PostgreSQL", () => {
  it("starts after a kill half-way through the very first start", async () => {
    const DATA_DIR = join(folder, "killed");
    const first = run({ DATA_DIR });
    const hasBegun = () =>
      readdirSync(DATA_DIR).some((name) => existsSync(join(DATA_DIR, name, "PG_VERSION")));
    await vi.waitUntil(() => existsSync(DATA_DIR) && hasBegun(), { timeout: 300_000, interval: 1 });
    await first.stop("SIGKILL");
    const signUp = await run({ DATA_DIR }).post("/auth/sign-up", { email: newEmail(), password: PASSWORD });
    expect(signUp.status).toBe(201);
  });

  it.runIf(process.platform === "linux")(
    "says when its disk fails, and recovers with nothing lost",
    async () => {
      const server = run({});
      const limitFileSize = (bytes) => execFileSync("prlimit", [`--pid=${server.pid}`, `--fsize=${bytes}:`]);
      const credentials = { email: newEmail(), password: PASSWORD };
      expect((await server.post("/auth/sign-up", credentials)).status).toBe(201);

      // The tables are smaller than this, and the write-ahead log is larger.
      limitFileSize(1_000_000);
      expect((await server.post("/auth/sign-in", credentials)).status).toBe(500);
      expect(await server.health()).toBe(503);

      limitFileSize("unlimited");
      expect(await server.health()).toBe(200);
      expect((await server.post("/auth/sign-in", credentials)).status).toBe(200);
      expect((await server.stop()).code).toBe(0);
    },
  );

  it("names a DATA_DIR or a PORT that another server holds", async () => {
    const { port } = new URL(await run({}).address());
    const [sameFolder, samePort] = await Promise.all([
      run({}).ended,
      run({ PORT: port, DATA_DIR: join(folder, "other") }).ended,
    ]);
    expect(sameFolder).toEqual({ code: 1, output: expect.stringMatching(/^DATA_DIR .* is using it/) });
    expect(samePort).toEqual({ code: 1, output: expect.stringMatching(/^HOST and PORT .*already in use/) });
  });

  it("names a DATABASE_URL that leads nowhere, without its password", async () => {
    const { code, output } = await run({ DATABASE_URL: `postgres://app:hunter2@/app?host=${folder}` }).ended;
    expect(code).toBe(1);
    expect(output).toContain("DATABASE_URL cannot be used");
    expect(output).not.toContain("hunter2");
  });
});
