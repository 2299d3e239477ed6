import compress from "@fastify/compress";
import serveFiles from "@fastify/static";
import type { FastifyInstance } from "fastify";

/** SQLite in the browser is WebAssembly in a worker. The backend's address is a build setting, so it is left open. */
const POLICY =
  "script-src 'self' 'wasm-unsafe-eval'; object-src 'none'; base-uri 'none'; frame-ancestors 'none'";

/** Expo's export puts a hash of the content in the name of every file but the page. */
const HASHED_NAME = /[.-][\da-f]{32}[.@]/;

export async function webAppRoutes(app: FastifyInstance, { folder }: { folder: string }) {
  await app.register(compress, { globalDecompression: false, encodings: ["br", "gzip"] });
  app.addHook("onSend", async (request, reply) => {
    const isImmutable = reply.statusCode < 400 && HASHED_NAME.test(request.url);
    reply.header("cache-control", isImmutable ? "public, max-age=31536000, immutable" : "no-cache");
    reply.header("content-security-policy", POLICY);
  });
  await app.register(serveFiles, { root: folder, cacheControl: false, dotfiles: "ignore" });
}
