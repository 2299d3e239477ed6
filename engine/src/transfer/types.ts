import type { LocalDate } from "../dates";
import type { LoggedSet } from "../progression";

/** "own" is this app's export: Strong's layout with a unit on each row. */
export type SourceApp = "strong" | "hevy" | "fitnotes" | "own";

export interface LeftOutRow {
  /** Counted from 1, as a text editor does. */
  line: number;
  reason: string;
}

/** What a file's weights for one exercise stand for. The log holds one dumbbell, and only the added load. */
export const READINGS = ["as_written", "both_hands", "with_body_mass"] as const;
export type Reading = (typeof READINGS)[number];

/** One exercise as a file names it. */
export interface FileExercise {
  /** The same for every spelling of the name, and in every file. */
  key: string;
  /** The file's name, with a word added where it covers both timed and counted sets. */
  name: string;
  timed: boolean;
  /** FitNotes's body part. */
  category: string;
  sets: number;
  /** The median and the 90th percentile of its working sets' weights, as written. */
  usualKg: number;
  heavyKg: number;
  /** The median as a bare number, for a file whose unit is yet to be asked. */
  usualValue: number;
  /** Null when it becomes a custom exercise. */
  exerciseId: string | null;
}

export interface FileEntry {
  /** Of its `FileExercise`. */
  key: string;
  /** As written. */
  name: string;
  note: string;
  sets: LoggedSet[];
}

export interface FileWorkout {
  date: LocalDate;
  /** Seconds after midnight on the trainee's own clock. Null where the file has only the day. */
  startSec: number | null;
  /** Null where the file has none, or the workout was left open. */
  lengthSec: number | null;
  name: string;
  note: string;
  entries: FileEntry[];
}

export interface FileHistory {
  app: SourceApp;
  /** Oldest first. */
  workouts: FileWorkout[];
  /** Most sets first. */
  exercises: FileExercise[];
  /** Every row that is neither blank nor a set, in the file's order. */
  leftOut: LeftOutRow[];
}
