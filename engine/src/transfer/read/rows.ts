import { folded } from "../../catalog";
import type { Unit } from "../../profile";
import { countOf, MOST_REPS, type Effort, type SetKind } from "../../progression";
import { MOST_KG, weightOf } from "../../weights";
import { fromCell, noteOf } from "../cells";
import { remembering } from "../../remembering";
import { isCardio, isHelped, isTimed } from "./kinds";
import type { Layout } from "./layouts";
import { couldBeThousands, numberOf, secondsOf, unitNamed } from "./numbers";
import type { TableRow } from "./table";
import type { Written } from "./weights";

export interface SetRow extends Written {
  line: number;
  name: string;
  note: string;
  /** Its number within the exercise, where it has one. */
  order: number | null;
  /** Null for a mark in a language that we do not know. */
  kind: SetKind | null;
  timed: boolean;
  count: number;
  /** The file wrote a negative weight, for help on an exercise that it names as unassisted. */
  helped: boolean;
  effort: Effort | null;
  category: string;
}

export const NOTE_ROW = "A note, not a set";
const LONGEST_NAME = 80;
const MOST_SECONDS = countOf({ timed: true }, MOST_REPS);

const KINDS: [RegExp, SetKind][] = [
  [/^(w$|warm|aufw|echauf|calent|aquec|riscald|разм)/, "warm_up"],
  [/^(d$|drop)/, "drop"],
  [/^(f$|fail|normal$|[\d.,]*$)/, "working"],
];

const effortOf = (rpe: number): Effort | null =>
  rpe >= 1 && rpe <= 10 ? (rpe <= 7 ? "easy" : rpe <= 9 ? "right" : "hard") : null;

const WITH_UNIT = /^(.*\d)\s*(kgs?|lbs?)$/i;

/** A row's weight as text, and its unit where the file gives one. */
export function weightCell({ weights, at }: Layout, cells: string[]): { text: string; unit: Unit | null } {
  let column = weights[0]!;
  if (weights.length > 1) {
    // Of two columns, the shorter number is the one that was typed.
    const length = ({ at }: typeof column) =>
      cells[at]?.trim().replace(/[.,]0*$|(?:([.,]\d*?)0+)$/, "$1").length || Infinity;
    column = weights.reduce((best, other) => (length(other) < length(best) ? other : best));
  }
  const text = cells[column.at]?.trim() ?? "";
  const own = text.length < 30 ? WITH_UNIT.exec(text) : null;
  if (own) return { text: own[1]!, unit: unitNamed(own[2]!) };
  return { text, unit: (at.unit >= 0 && unitNamed(cells[at.unit]?.trim() ?? "")) || column.unit };
}

const LONGEST_NUMBER = 30;
const notANumber = (what: string, text: string) =>
  couldBeThousands(text)
    ? `The ${what} “${text}” could mean thousands or decimals`
    : `The ${what} “${text.slice(0, LONGEST_NUMBER)}” is not a number`;

/** Gives a function that reads a row as a set, or says why it is none. */
export function setReader(layout: Layout, decimalMark: string | null, fileUnit: Unit) {
  const { at, app } = layout;
  const short = (read: typeof numberOf) =>
    remembering((text: string) => (text.length > LONGEST_NUMBER ? NaN : read(text.trim(), decimalMark)));
  const [number, seconds] = [short(numberOf), short(secondsOf)];
  const nameOf = remembering((text: string) =>
    fromCell(text)
      .replace(/[^!-~\u00a1-\uffff]+|\s+/g, " ")
      .trim(),
  );
  const kindOf = remembering(
    (mark: string) => KINDS.find(([pattern]) => pattern.test(folded(mark)))?.[1] ?? null,
  );
  const [cardio, timedByName, helpedByName] = [
    remembering(isCardio),
    remembering(isTimed),
    remembering(isHelped),
  ];
  const lastNeeded = Math.max(at.date, at.exercise, at.reps, at.weight);

  return ({ cells, line, lastLine }: TableRow): SetRow | string => {
    const overflows = cells.length > layout.width && cells.slice(layout.width).some((cell) => cell.trim());
    // Some programs drop a row's last cells when they are empty.
    if (overflows || cells.length <= lastNeeded || (lastLine > line && cells.length !== layout.width))
      return lastLine > line
        ? `A stray quote mark joins this row to those after it, up to line ${lastLine}`
        : "Its cells do not line up with the header";

    const name = nameOf(cells[at.exercise]!);
    if (name === "") return "No exercise name";
    if (name.length > LONGEST_NAME) return `The exercise name is over ${LONGEST_NAME} characters`;

    const mark = cells[at.kind >= 0 ? at.kind : at.order]?.trim() ?? "";
    const kind = kindOf(mark);
    const weight = weightCell(layout, cells);
    const value = number(weight.text);
    const reps = number(cells[at.reps]!);
    const time = Math.round(seconds(cells[at.seconds] ?? ""));
    if (Number.isNaN(value)) return notANumber("weight", weight.text);
    if (Number.isNaN(reps)) return notANumber("rep count", cells[at.reps]!.trim());

    // Our own export holds only sets, and a set may have no reps.
    if (reps === 0 && app !== "own") {
      if (kind === null && mark.length > 1 && value === 0)
        return time > 0 ? "A rest timer, not a set" : NOTE_ROW;
      const hasDistance = number(cells[at.distance] ?? "") !== 0;
      if (
        cardio(name) ||
        /^cardio$/i.test(cells[at.category] ?? "") ||
        (hasDistance && value === 0 && !timedByName(name))
      )
        return "Cardio";
      if (Number.isNaN(time)) return notANumber("time", cells[at.seconds]!.trim());
      if (time <= 0) return hasDistance ? "A distance, with no reps or time" : "No reps or time";
    }
    const timed = time > 0 ? reps === 0 || timedByName(name) : reps === 0 && timedByName(name);
    if (timed && time > MOST_SECONDS) return `Over ${MOST_SECONDS} seconds, the most that a set can hold`;
    if (!timed && reps > MOST_REPS) return `Over ${MOST_REPS} reps, the most that a set can hold`;
    if (!timed && reps !== 0 && reps < 1) return "Under one rep";

    const unit = weight.unit ?? fileUnit;
    if (value < 0 && !helpedByName(name)) return "A negative weight";
    if (weightOf(Math.abs(value), unit).weightKg > MOST_KG + 1e-3)
      return `Over ${MOST_KG} kg, the most that a set can hold`;

    const order = at.order >= 0 && cells[at.order] ? number(cells[at.order]!) : NaN;
    return {
      line,
      name,
      note: noteOf(cells[at.note]),
      order: Number.isNaN(order) ? null : order,
      kind,
      timed,
      // Half a rep was not completed.
      count: timed ? Math.max(0, time || 0) : Math.floor(reps),
      value: Math.abs(value),
      unit,
      helped: value < 0,
      category: cells[at.category] ?? "",
      effort: effortOf(number(cells[at.rpe] ?? "")),
    };
  };
}
