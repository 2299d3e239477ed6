import { daysBetween, type LocalDate } from "../../dates";
import type { Unit } from "../../profile";
import { fromCell } from "../cells";
import type { FileEntry, FileHistory, FileWorkout, LeftOutRow } from "../types";
import type { WallTime } from "./dates";
import { nameExercises } from "./exercises";
import { secondsOf } from "./numbers";
import type { ExportFile } from "./open";
import { NOTE_ROW, remembering, setReader, type SetRow } from "./rows";
import { weightReader, type Written } from "./weights";

export interface Answers {
  /** For weights whose unit the file does not give. */
  unit?: Unit;
  /** For a file whose dates are ambiguous. */
  dayFirst?: boolean;
  /** Workouts after this day are left out. */
  latest?: LocalDate;
}

/** A workout that seems longer was left open. */
const LONGEST_WORKOUT_SEC = 5 * 3600;
const LONGEST_NOTE = 2000;

interface Draft extends Omit<FileWorkout, "entries"> {
  sets: (SetRow & { note: string })[];
  /** From rows that are only a note, by exercise. */
  notes: Map<string, string>;
}

/** Strong and Hevy write a line break as \n. */
const noteOf = (cell = "") => cell && fromCell(cell).replace(/\\n/g, "\n").trim().slice(0, LONGEST_NOTE);

const joined = (notes: (string | undefined)[]) =>
  [...new Set(notes.filter(Boolean))].join("\n").slice(0, LONGEST_NOTE);

function lengthOf(
  { layout: { at }, dates, decimalMark }: ExportFile,
  cells: string[],
  start: WallTime,
  dayFirst: boolean,
) {
  const end = dates.read(cells[at.end]?.trim() ?? "", dayFirst);
  const length =
    end && end.sec !== null && start.sec !== null
      ? (end.date === start.date ? 0 : daysBetween(start.date, end.date) * 86_400) + end.sec - start.sec
      : secondsOf(cells[at.length]?.trim().slice(0, 30) ?? "", decimalMark);
  return length > 0 && length <= LONGEST_WORKOUT_SEC ? Math.round(length) : null;
}

function draftsOf(file: ExportFile, { unit, dayFirst = false, latest }: Answers) {
  const { at } = file.layout;
  const readSet = setReader(file.layout, file.decimalMark, file.unit ?? unit ?? "kg");
  const startOf = remembering((text) => file.dates.read(text.trim(), dayFirst));
  const drafts = new Map<string, Draft>();
  const leftOut: LeftOutRow[] = [];

  for (const row of file.rows) {
    const { cells, line } = row;
    const set = readSet(row);
    const written = cells[at.date] ?? "";
    const start = startOf(written);
    if (typeof set === "string") leftOut.push({ line, reason: set });
    else if (!start)
      leftOut.push({ line, reason: written.trim() ? `“${written.slice(0, 40)}” is not a date` : "No date" });
    else if (latest && start.date > latest) leftOut.push({ line, reason: "Dated in the future" });
    if (!start || (latest && start.date > latest)) continue;

    const name = cells[at.workout]?.trim() ?? "";
    const key = `${start.date} ${start.sec} ${cells[at.workoutNo]} ${name}`;
    let draft = drafts.get(key);
    if (!draft) {
      const lengthSec = lengthOf(file, cells, start, dayFirst);
      draft = {
        date: start.date,
        startSec: start.sec,
        lengthSec,
        name: noteOf(name).slice(0, 80),
        note: "",
        sets: [],
        notes: new Map(),
      };
      drafts.set(key, draft);
    }
    draft.note ||= noteOf(cells[at.workoutNote]);
    const note = noteOf(cells[at.note]);
    if (typeof set !== "string") draft.sets.push(Object.assign(set, { note }));
    else if (set === NOTE_ROW) draft.notes.set(cells[at.exercise]!.trim(), note);
  }
  return { drafts: [...drafts.values()].filter(({ sets }) => sets.length > 0), leftOut };
}

/** Gathers each exercise's sets, which a superset interleaves. Numbers that start again mean it was done twice. */
function groupsOf<Row extends SetRow>(rows: Row[], keyOf: (row: SetRow) => string): Row[][] {
  const groups: Row[][] = [];
  const open = new Map<string, { rows: Row[]; orders: Set<number> }>();
  let previous = "";
  for (const row of rows) {
    const key = keyOf(row);
    let group = open.get(key);
    const warmsUpAgain = row.kind === "warm_up" && key !== previous && group?.rows.at(-1)!.kind !== "warm_up";
    if (!group || (row.order === null ? warmsUpAgain : group.orders.has(row.order))) {
      open.set(key, (group = { rows: [], orders: new Set() }));
      groups.push(group.rows);
    }
    group.rows.push(row);
    if (row.order !== null) group.orders.add(row.order);
    previous = key;
  }
  // A spreadsheet may have sorted the rows.
  return groups.map((group) =>
    group.every(({ order }) => order !== null) ? group.sort((a, b) => a.order! - b.order!) : group,
  );
}

/** Reads an opened export. Every row becomes a set or is listed as left out. */
export function readHistory(file: ExportFile, answers: Answers = {}): FileHistory {
  const { app } = file.layout;
  const { drafts, leftOut } = draftsOf(file, answers);
  const rows = drafts.flatMap(({ sets }) => sets);
  const { exercises, keyOf } = nameExercises(rows, app);
  const weightsOf = weightReader(rows, app === "own");

  const workouts = drafts.map(({ sets, notes, ...workout }): FileWorkout => {
    const groups = groupsOf(sets, keyOf);
    const weights = weightsOf(groups.flat() as Written[]);
    let next = 0;
    const entries = groups.map((group): FileEntry => {
      // A mark that we cannot read is a warm-up when it comes before the numbered sets.
      const firstNumbered = group.findIndex(({ order }) => order !== null);
      const { name } = group[0]!;
      return {
        key: keyOf(group[0]!),
        name,
        note: joined([notes.get(name), ...group.map(({ note }) => note)]),
        sets: group.map(({ kind, count, effort }, index) => {
          const { weightKg, unit } = weights[next++]!;
          return {
            kind: kind ?? (index < firstNumbered ? "warm_up" : "working"),
            reps: count,
            weightKg,
            unit,
            status: "done",
            effort,
          };
        }),
      };
    });
    return { ...workout, entries };
  });
  workouts.sort((a, b) =>
    a.date === b.date ? (a.startSec ?? 0) - (b.startSec ?? 0) : a.date < b.date ? -1 : 1,
  );
  return { app, workouts, exercises, leftOut };
}
