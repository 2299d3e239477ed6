import { readFile } from "node:fs/promises";
import { extname, join } from "node:path";
import { negotiate } from "@fastify/accept-negotiator";
import { ASSETS_FOLDER, pageFile, readFilmSite } from "@workout/video";
import type { FastifyInstance, FastifyReply } from "fastify";
import { notFound } from "../http/errors";
import { refusals } from "../http/schemas";

const pathParameter = (name: string, description: string) => ({
  type: "object",
  properties: { [name]: { type: "string", description } },
  required: [name],
});

const fileAnswer = (description: string, ...types: string[]) => ({
  description,
  content: Object.fromEntries(types.map((type) => [type, { schema: { type: "string" } }])),
});

const PAGE_SCHEMA = {
  summary: "An exercise's instruction film",
  description:
    "A page for a web view or an iframe, which plays the film in 3D and loads nothing from another origin. " +
    "It is the same for everyone: the app sends the athlete's build by message (see docs/videos.md).",
  params: pathParameter("videoId", "The exercise's `videoId` in the catalog"),
  response: {
    200: fileAnswer("The page, compressed if the client allows, with an ETag", "text/html"),
    ...refusals("not_found"),
  },
};

const ASSET_SCHEMA = {
  summary: "A file that every film shares",
  params: pathParameter("file", "The name that a film's page gives, which holds a hash of the content"),
  response: {
    200: fileAnswer("The player or the athlete", "text/javascript", "application/octet-stream"),
    ...refusals("not_found"),
  },
};

/** The build writes each file in all three forms. */
const SUFFIXES: Record<string, string> = { br: ".br", gzip: ".gz", identity: "" };
const TYPES: Record<string, string> = {
  ".html": "text/html; charset=utf-8",
  ".js": "text/javascript; charset=utf-8",
  ".bin": "application/octet-stream",
};

export async function videoRoutes(app: FastifyInstance, { folder }: { folder: string }) {
  const site = readFilmSite(folder);
  if (!site) app.log.warn("No films are built, so every video is missing. Run: npm run build:video");
  const files = new Set(site && [...site.videoIds.map(pageFile), ...site.assets]);
  // All of them come to a few megabytes, and reading one costs more than the rest of its request.
  const contents = new Map<string, Buffer>();

  async function send(reply: FastifyReply, file: string, cacheControl: string) {
    if (!site || !files.has(file)) throw notFound();
    const { "accept-encoding": accepted = "", "if-none-match": held } = reply.request.headers;
    const encoding = negotiate(String(accepted), Object.keys(SUFFIXES)) ?? "identity";
    const name = file + SUFFIXES[encoding];
    if (!contents.has(name)) contents.set(name, await readFile(join(folder, name)));
    const etag = `"${site.sources}-${encoding}"`;
    reply.headers({
      "cache-control": cacheControl,
      "content-security-policy": site.contentSecurityPolicy,
      "cross-origin-resource-policy": "cross-origin",
      etag,
      vary: [reply.getHeader("vary") ?? [], "Accept-Encoding"].flat().join(", "),
    });
    if (held?.includes(etag)) return reply.code(304).send();
    if (encoding !== "identity") reply.header("content-encoding", encoding);
    return reply.type(TYPES[extname(file)]!).send(contents.get(name));
  }

  // A page is checked by its ETag every time, since an old one would name assets that a new build has removed.
  app.get<{ Params: { videoId: string } }>("/videos/:videoId", { schema: PAGE_SCHEMA }, (request, reply) =>
    send(reply, pageFile(request.params.videoId), "public, no-cache"),
  );
  app.get<{ Params: { file: string } }>(
    `/videos/${ASSETS_FOLDER}/:file`,
    { schema: ASSET_SCHEMA },
    (request, reply) =>
      send(reply, `${ASSETS_FOLDER}/${request.params.file}`, "public, max-age=31536000, immutable"),
  );
}
