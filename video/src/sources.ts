import { createHash } from "node:crypto";
import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

export const VIDEO_ROOT = fileURLToPath(new URL("..", import.meta.url));

function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return path.endsWith(".test.ts") ? [] : [path];
  return readdirSync(path).flatMap((name) => filesUnder(join(path, name)));
}

/** Changes whenever a source under these paths does, so that what is made from them can be kept until then. */
export function fingerprint(paths: string[]): string {
  const hash = createHash("sha256");
  for (const file of paths.flatMap((path) => filesUnder(join(VIDEO_ROOT, path))))
    hash.update(readFileSync(file));
  return hash.digest("hex").slice(0, 12);
}
