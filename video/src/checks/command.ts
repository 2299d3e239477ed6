/** `npm run -s films:check -- [ids or families] [--probe] [--fault "text"]` */
import { readdirSync, readFileSync } from "node:fs";
import { parseArgs } from "node:util";
import { catalog } from "@workout/engine/catalog";
import type { Film } from "../motion/types";
import { checkAgainstCatalog, checkMotion, findTwins, type Miss } from ".";
import { probe } from "./probe";

const FAMILIES = new URL("../../../engine/src/catalog/families/", import.meta.url);

const { values: flags, positionals: names } = parseArgs({
  allowPositionals: true,
  options: { probe: { type: "boolean" }, fault: { type: "string" } },
});

const families = readdirSync(FAMILIES).map((file) => {
  const exercises: { videoId: string }[] = JSON.parse(readFileSync(new URL(file, FAMILIES), "utf8"));
  return { name: file.replace(".json", ""), ids: exercises.map(({ videoId }) => videoId) };
});
const unknown = names.filter(
  (name) => !families.some((family) => family.name === name || family.ids.includes(name)),
);
if (unknown.length > 0) {
  console.error(`No film id or family is called ${unknown.join(", ")}.`);
  process.exit(2);
}

// Only the families asked for are loaded, so that one that is half written stops nobody else.
const films: Record<string, Film> = {};
const missing: string[] = [];
for (const { name, ids } of families) {
  const wanted = names.length === 0 || names.includes(name) ? ids : ids.filter((id) => names.includes(id));
  if (wanted.length === 0) continue;
  const exported: Record<string, Film>[] = Object.values(await import(`../films/${name}/index.ts`));
  const written: Record<string, Film> = Object.assign({}, ...exported);
  for (const id of wanted) {
    if (written[id]) films[id] = written[id];
    else missing.push(id);
  }
}

/** A miss in the correct form usually recurs in each mistake, so those wait until it is fixed. */
function report(misses: readonly Miss[]): string[] {
  const inCorrectForm = new Set(misses.filter(({ fault }) => !fault).map(({ check }) => check));
  return misses
    .filter(({ fault, check }) => !fault || !inCorrectForm.has(check))
    .map(({ fault, check, detail }) => `  ${fault ? `[${fault}] ` : ""}${check}: ${detail}`);
}

let failed = 0;
for (const exercise of catalog) {
  const film = films[exercise.videoId];
  if (!film) continue;
  const lines = report([...checkAgainstCatalog(film, exercise), ...checkMotion(film)]);
  if (lines.length > 0) failed++;
  if (flags.probe) lines.push(probe(film, flags.fault));
  if (lines.length > 0) console.log([exercise.videoId, ...lines].join("\n"));
}
const twins = findTwins(films);
for (const ids of twins) console.log(`The same motion and props: ${ids.join(", ")}`);
if (missing.length > 0) console.log(`No film yet: ${names.length > 0 ? missing.join(" ") : missing.length}`);
console.log(`${Object.keys(films).length - failed} of ${Object.keys(films).length} films pass.`);
process.exitCode = failed + twins.length > 0 ? 1 : 0;
