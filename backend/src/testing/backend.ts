import { randomUUID } from "node:crypto";
import { Writable } from "node:stream";
import { afterAll, beforeAll, beforeEach, onTestFinished } from "vitest";
import { buildApp } from "../app";
import { readConfig } from "../config";
import { openPglite } from "../db/pglite";
import { openPostgres } from "../db/postgres";
import { emptyPostgresUrl, temporaryFolder } from "./database";

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;
export const PASSWORD = "correct horse battery";
export const newEmail = () => `${randomUUID()}@example.com`;

/** The real cost is paid in the tests of the command and of passwords. */
const QUICK_HASH = { N: 2 ** 10, r: 8, p: 1 };

/** A server on the given database, driven without a socket. It closes when the test ends. */
export async function openBackend(database, settings = {}, now = undefined) {
  const logLines = [];
  const logStream = new Writable({
    write(line, _encoding, done) {
      logLines.push(String(line));
      done();
    },
  });
  const app = await buildApp({
    config: readConfig(settings),
    database,
    now,
    passwordCost: QUICK_HASH,
    logStream,
  });
  onTestFinished(() => app.close());

  async function call(route, { token, body, headers, ...rest } = {}) {
    const [method, url] = route.split(" ");
    const authorization = token ? { authorization: `Bearer ${token}` } : {};
    const response = await app.inject({
      method,
      url,
      body,
      headers: { ...authorization, ...headers },
      ...rest,
    });
    const isJson = response.headers["content-type"]?.includes("json");
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.rawPayload,
    };
  }

  return {
    app,
    call,
    log: () => logLines.join(""),
    signUp: async (email = newEmail()) =>
      (await call("POST /auth/sign-up", { body: { email, password: PASSWORD } })).body.token,
    signIn: (email, password = PASSWORD) => call("POST /auth/sign-in", { body: { email, password } }),
    prove: (token, body) => call("POST /entitlement", { token, body }),
    entitlement: async (token) => (await call("GET /entitlement", { token })).body,
  };
}

/** One database for the test file (PostgreSQL under `npm run test:postgres`, else PGlite) and a clock to move. */
export function useDatabase() {
  const folder = temporaryFolder();
  const context = {
    database: undefined,
    time: Date.now(),
    open: (settings = {}) => openBackend(context.database, settings, () => new Date(context.time)),
  };
  beforeAll(async () => {
    const url = await emptyPostgresUrl();
    context.database = url ? openPostgres(url) : openPglite(folder);
    await context.database.ready;
  });
  // Each test begins after the rate windows of the one before.
  beforeEach(() => void (context.time += 60 * MINUTE));
  afterAll(() => context.database.close());
  return context;
}
