/** Metro bundles a library whole. These are first cut down, by esbuild, to the exports that the app names. */
const { readdirSync, readFileSync, renameSync } = require("node:fs");
const { join } = require("node:path");
const { buildSync } = require("esbuild");

/** Plain JavaScript that no other library imports, and the app imports only by name or as a namespace. */
const LIBRARIES = ["valibot", "drizzle-orm", "date-fns"];

const libraryOf = (specifier) => LIBRARIES.find((name) => specifier.split("/")[0] === name);
const trimmedFile = (library) => join(__dirname, ".cache", `${library}.js`);

const sources = ["src", "../engine/src"].flatMap((folder) =>
  readdirSync(join(__dirname, folder), { recursive: true })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => readFileSync(join(__dirname, folder, file), "utf8")),
);

/** By specifier: each of its exports that is a word in a file that imports it. */
function namedExports(library) {
  const named = new Map();
  for (const source of sources) {
    for (const [, specifier] of source.matchAll(/ from "(.+)"/g)) {
      if (libraryOf(specifier) !== library) continue;
      const words = new Set(source.match(/\w+/g));
      const names = Object.keys(require(specifier)).filter((name) => name !== "default" && words.has(name));
      named.set(specifier, new Set([...(named.get(specifier) ?? []), ...names]));
    }
  }
  return named;
}

for (const library of LIBRARIES) {
  const lines = [...namedExports(library)].map(([from, names]) => `export { ${[...names]} } from "${from}";`);
  // Another export may be reading the file, so it is replaced in one step.
  const draft = `${trimmedFile(library)}.${process.pid}`;
  const stdin = { contents: lines.join("\n"), resolveDir: __dirname };
  buildSync({ stdin, outfile: draft, bundle: true, format: "esm" });
  renameSync(draft, trimmedFile(library));
}

/** Development takes the whole library, so that an edit can name more of it. */
exports.resolveRequest = (context, specifier, platform) => {
  const library = !context.dev && libraryOf(specifier);
  return library
    ? { type: "sourceFile", filePath: trimmedFile(library) }
    : context.resolveRequest(context, specifier, platform);
};
