/** What a server needs to serve the films that `npm run build:video` wrote. It loads no 3D code. */
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

export const BUILT_FILMS = fileURLToPath(new URL("../dist", import.meta.url));
export const ASSETS_FOLDER = "assets";
export const MANIFEST_FILE = "films.json";

/** Beside every page and asset are its `.gz` and `.br` twins. */
export interface FilmSite {
  /** A fingerprint of what it was built from. */
  sources: string;
  videoIds: string[];
  /** Paths in the site. Each name holds a hash of the content, so it may be cached for good. */
  assets: string[];
  contentSecurityPolicy: string;
}

export const pageFile = (videoId: string) => `${videoId}.html`;

export function readFilmSite(folder: string): FilmSite | undefined {
  const manifest = join(folder, MANIFEST_FILE);
  return existsSync(manifest) ? (JSON.parse(readFileSync(manifest, "utf8")) as FilmSite) : undefined;
}
