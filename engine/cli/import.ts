import { readFileSync, statSync } from "node:fs";
import { exactValue } from "../src/weights";
import {
  describeLines,
  LARGEST_EXPORT_BYTES,
  leftOutByReason,
  openExport,
  readHistory,
  TOO_LARGE,
  type FileHistory,
} from "../src/transfer";
import { unitOf, UsageError, type Flags } from "./flags";
import { table } from "./table";

const STANDARD_INPUT = ["-", "/dev/stdin"];

async function bytesOf(path: string, input: AsyncIterable<Buffer>): Promise<Uint8Array> {
  if (STANDARD_INPUT.includes(path)) {
    const chunks = [];
    let size = 0;
    for await (const chunk of input) {
      if ((size += chunk.length) > LARGEST_EXPORT_BYTES) throw new UsageError(TOO_LARGE);
      chunks.push(chunk);
    }
    return Buffer.concat(chunks);
  }
  try {
    const stats = statSync(path);
    if (!stats.isFile()) throw new Error("it is not a file");
    if (stats.size > LARGEST_EXPORT_BYTES) throw new UsageError(TOO_LARGE);
    return readFileSync(path);
  } catch (error) {
    if (error instanceof UsageError) throw error;
    throw new UsageError(`Cannot read ${path}: ${(error as Error).message}`);
  }
}

/** Reads an export, and refuses it where the app would ask a question that no flag answers. */
export async function importFile(
  path: string,
  flags: Flags,
  input: AsyncIterable<Buffer>,
): Promise<FileHistory> {
  const unit = flags.unit === undefined ? undefined : unitOf(flags.unit);
  const order = flags.dates?.trim().toLowerCase();
  if (order !== undefined && order !== "dmy" && order !== "mdy")
    throw new UsageError("--dates must be dmy or mdy.");
  const opened = openExport(await bytesOf(path, input));
  if (!opened.ok) throw new UsageError(opened.error);
  const file = opened.value;
  if (file.ambiguousDate && !order) {
    const { line, text } = file.ambiguousDate;
    throw new UsageError(
      `Day and month are ambiguous in “${text}” on line ${line}. Add --dates dmy or --dates mdy.`,
    );
  }
  if (!file.unit && !unit)
    throw new UsageError("The file does not say which unit its weights are in. Add --unit kg or --unit lb.");
  const history = readHistory(file, { unit, dayFirst: order === "dmy" });
  const [first] = history.leftOut;
  if (history.workouts.length === 0)
    throw new UsageError(`The file has no set that can be read. Line ${first?.line}: ${first?.reason}.`);
  return history;
}

const clock = (sec: number) => new Date(sec * 1000).toISOString().slice(11, 19);

export function importAnswer({ app, workouts, exercises, leftOut }: FileHistory) {
  const byKey = new Map(exercises.map((exercise) => [exercise.key, exercise]));
  return {
    app,
    workouts: workouts.map(({ date, startSec, lengthSec, name, note, entries }) => ({
      date,
      time: startSec === null ? null : clock(startSec),
      lengthSec,
      name,
      ...(note && { note }),
      exercises: entries.map(({ key, name, note, sets }) => {
        const { exerciseId, timed } = byKey.get(key)!;
        return {
          name,
          exerciseId,
          ...(note && { note }),
          sets: sets.map(({ kind, reps, weightKg, unit, effort }) => ({
            kind,
            [timed ? "seconds" : "reps"]: reps,
            weight: exactValue(weightKg, unit),
            unit,
            ...(effort && { effort }),
          })),
        };
      }),
    })),
    leftOut,
  };
}

export function formatImport({ workouts, exercises, leftOut }: FileHistory): string {
  const sets = (matched: boolean) =>
    exercises.reduce(
      (sum, exercise) => sum + ((exercise.exerciseId !== null) === matched ? exercise.sets : 0),
      0,
    );
  return [
    `Workouts: ${workouts.length}, from ${workouts[0]?.date} to ${workouts.at(-1)?.date}`,
    `Sets: ${sets(true)} of catalog exercises, ${sets(false)} of custom ones`,
    "",
    table([
      ["Name", "Sets", "Match"],
      ...exercises.map(({ name, sets, exerciseId }) => [name, sets, exerciseId ?? "(custom)"]),
    ]),
    ...(leftOut.length > 0 ? ["", "Left out"] : []),
    ...leftOutByReason(leftOut).map(({ reason, lines }) => `  ${reason}: ${describeLines(lines)}`),
  ].join("\n");
}
