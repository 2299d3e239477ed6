import { join } from "node:path";
import { brotliDecompressSync, gunzipSync } from "node:zlib";
import { beforeAll, describe, expect, it } from "vitest";
import { writeSmallSite } from "../../../video/src/page/testing/site";
import { openBackend } from "../testing/backend";
import { temporaryFolder } from "../testing/database";

const PAGE = "GET /videos/barbell-back-squat";
const folder = temporaryFolder();
/** Its database never opens: films need none. */
const open = (films = folder) => openBackend({ ready: new Promise(() => {}) }, { FILMS_DIR: films });

beforeAll(() => writeSmallSite(folder, ["barbell-back-squat", "barbell-bench-press"]));

describe("GET /videos/:videoId", () => {
  it("gives each exercise its own page", async () => {
    const { call } = await open();
    const squat = await call(PAGE);
    expect(squat.status).toBe(200);
    expect(squat.headers["content-type"]).toMatch(/^text\/html; charset=utf-8$/i);
    expect(String(squat.body)).toContain("<title>Barbell Back Squat</title>");
    const bench = await call("GET /videos/barbell-bench-press");
    expect(String(bench.body)).toContain("<title>Barbell Bench Press</title>");
  });

  it.each([
    ["gzip", gunzipSync],
    ["br", brotliDecompressSync],
  ])("compresses with %s", async (encoding, decompress) => {
    const { call } = await open();
    const { headers, body } = await call(PAGE, { headers: { "accept-encoding": encoding } });
    expect(headers["content-encoding"]).toBe(encoding);
    expect(headers["content-type"]).toContain("text/html");
    expect(headers.vary).toContain("Accept-Encoding");
    expect(decompress(body)).toEqual((await call(PAGE)).body);
  });

  it("answers 304 to a client that has the page", async () => {
    const { call } = await open();
    const { etag } = (await call(PAGE)).headers;
    expect((await call(PAGE, { headers: { "if-none-match": etag } })).status).toBe(304);
  });

  it("may be framed, and may load nothing from elsewhere", async () => {
    const { headers } = await (await open()).call(PAGE);
    expect(headers["content-security-policy"]).toContain("default-src 'none'; script-src 'self';");
    expect(headers["content-security-policy"]).not.toMatch(/unsafe|https?:|\*|frame-ancestors/);
    expect(headers["x-frame-options"]).toBeUndefined();
  });

  it("serves the files that a page names, to be cached for good", async () => {
    const { call } = await open();
    const paths = String((await call(PAGE)).body).match(/assets\/[\w.-]+/g);
    expect(paths).toHaveLength(2);
    for (const path of paths) {
      const { status, headers } = await call(`GET /videos/${path}`, { headers: { "accept-encoding": "br" } });
      expect([status, headers["content-encoding"]]).toEqual([200, "br"]);
      expect(headers["cache-control"]).toContain("immutable");
    }
  });

  it.each([
    "no-such-lift",
    "barbell-back-squat.html",
    "constructor",
    "assets",
    "assets/old.js",
    "assets/..%2Ffilms.json",
  ])("answers %s with a clean 404", async (path) => {
    const { status, body, headers } = await (await open()).call(`GET /videos/${path}`);
    expect([status, body.code]).toEqual([404, "not_found"]);
    expect(headers["cache-control"] ?? "").not.toContain("immutable");
  });

  it("says in the log when the films are not built", async () => {
    const { call, log } = await open(join(folder, "missing"));
    expect((await call(PAGE)).status).toBe(404);
    expect(log()).toContain("npm run build:video");
  });

  it("is in the reference", async () => {
    const { paths } = (await (await open()).call("GET /openapi.json")).body;
    const { responses } = paths["/videos/{videoId}"].get;
    expect(Object.keys(responses)).toEqual(["200", "404"]);
    expect(Object.keys(responses[200].content)).toEqual(["text/html"]);
  });
});
