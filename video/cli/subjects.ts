/** Finds films by id or family. Each family's file is loaded on its own, so a broken one spoils no other. */
import { readdirSync } from "node:fs";
import { basename, join } from "node:path";
import { pathToFileURL } from "node:url";
import { catalog, type Exercise } from "@workout/engine/catalog";
import type { Film } from "../src/motion/types";
import { VIDEO_ROOT } from "../src/sources";

export interface Subject {
  exercise: Exercise;
  film: Film;
}

const FILMS_FOLDER = join(VIDEO_ROOT, "src/films");

async function subjectsIn(file: string): Promise<Subject[]> {
  try {
    const exports: Record<string, Partial<Record<string, Film>>> = await import(
      pathToFileURL(join(FILMS_FOLDER, file)).href
    );
    return Object.values(exports).flatMap((films) =>
      catalog.flatMap((exercise) => {
        const film = films[exercise.videoId];
        return film ? [{ exercise, film }] : [];
      }),
    );
  } catch (error) {
    console.error(`Skipped ${file}: ${(error as Error).message}`);
    return [];
  }
}

/** A name is a video id, `all`, or a file or folder of src/films such as `squats`. */
export async function findSubjects(names: string[]): Promise<Subject[]> {
  const files = readdirSync(FILMS_FOLDER, { recursive: true, encoding: "utf8" }).filter(
    (file) => file.endsWith(".ts") && !file.endsWith(".test.ts") && basename(file) !== "index.ts",
  );
  const familyFiles = (name: string) =>
    files.filter((file) => name === "all" || file === `${name}.ts` || file.startsWith(`${name}/`));
  const load = async (chosen: string[]) => (await Promise.all(chosen.map(subjectsIn))).flat();

  const found = new Map<string, Subject>();
  let everything: Subject[] | undefined;
  for (const name of names) {
    const family = familyFiles(name);
    const subjects = family.length
      ? await load(family)
      : (everything ??= await load(files)).filter(({ exercise }) => exercise.videoId === name);
    if (!subjects.length) throw new Error(`No film or family is called "${name}".`);
    for (const subject of subjects) found.set(subject.exercise.id, subject);
  }
  return [...found.values()];
}
