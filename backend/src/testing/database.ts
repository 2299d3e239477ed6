import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";
import { afterAll } from "vitest";

/** A folder that is removed after the test file. Call it while tests are being collected. */
export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), "workout-backend-"));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** A new, empty database in the throw-away cluster of `npm run test:postgres`; undefined without one. */
export async function emptyPostgresUrl() {
  const clusterUrl = process.env.TEST_DATABASE_URL;
  if (!clusterUrl) return undefined;
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return new URL(`/${name}`, clusterUrl).href;
}
