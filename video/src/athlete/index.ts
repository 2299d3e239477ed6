/** The athlete in Node, for the checks and the build. The page gets the same bytes as an asset. */
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { randomUUID } from "node:crypto";
import { join } from "node:path";
import type { Build } from "@workout/engine/film";
import { fingerprint, VIDEO_ROOT } from "../sources";
import { assembleAthlete, type Athlete } from "./mesh";
import { meshAthlete } from "./meshing";
import { unpackParts } from "./pack";

export type { Athlete } from "./mesh";
export { skinAthlete, type Skin } from "./skinning";

const CACHE = join(VIDEO_ROOT, ".cache");
const SOURCES = [
  ...["body.ts", "forms.ts", "pack.ts", "meshing"].map((name) => `src/athlete/${name}`),
  "src/rig/skeleton.ts",
];

/** Both builds, packed. They are meshed again only when their sources change. */
export async function athleteFile(): Promise<Buffer> {
  const path = join(CACHE, `athlete-${fingerprint(SOURCES)}.bin`);
  if (!existsSync(path)) {
    mkdirSync(CACHE, { recursive: true });
    // Test workers may race to make it: a rename never shows half a file.
    const draft = `${path}.${randomUUID()}`;
    writeFileSync(draft, await meshAthlete());
    renameSync(draft, path);
  }
  return readFileSync(path);
}

export async function loadAthlete(build: Build): Promise<Athlete> {
  return assembleAthlete(unpackParts(await athleteFile()), build);
}
