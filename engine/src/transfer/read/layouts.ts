import { wordsOf } from "../../catalog";
import type { Unit } from "../../profile";
import type { SourceApp } from "../types";
import HEADINGS from "./headings.json";
import { unitNamed } from "./numbers";

export type Field = keyof typeof HEADINGS;

export interface Layout {
  app: SourceApp;
  /** Each field's column, or -1. */
  at: Record<Field, number>;
  /** FitNotes for iOS has a column for each unit. */
  weights: { at: number; unit: Unit | null }[];
  width: number;
}

const FIELDS = Object.keys(HEADINGS) as Field[];
const order = (fields: string) => fields.split(" ") as Field[];

/** Strong's columns over the years. It translates their headings, but keeps their order. */
const STRONG_ORDERS = [
  "date workout length exercise order weight reps distance seconds note workoutNote rpe",
  "date workout length exercise order weight reps distance seconds rpe",
  "date workout exercise order weight reps distance seconds note workoutNote rpe",
  "date workout exercise order weight reps distance seconds note workoutNote",
  "date workout exercise order weight reps distance seconds note",
  "date workout exercise order weight unit reps rpe distance - seconds note workoutNote length",
  "date workout exercise order weight unit reps distance - seconds note workoutNote length",
  "workoutNo date workout length exercise order weight reps rpe distance seconds note workoutNote",
].map(order);

export const OWN_ORDER = [...STRONG_ORDERS[0]!, "unit"] as const;

const plain = (heading: string) => wordsOf(heading).join("");
let fieldsByHeading: Map<string, Field> | undefined;

/** "Weight (kg)", "weight_lbs" and a bare "kg" are weights. */
const unitOf = (heading: string) => unitNamed(wordsOf(heading).pop() ?? "");

function fieldOf(heading: string): Field | undefined {
  fieldsByHeading ??= new Map(
    FIELDS.flatMap((field) => HEADINGS[field].split("|").map((known) => [plain(known), field] as const)),
  );
  return fieldsByHeading.get(plain(heading.replace(/\(.*/, ""))) ?? (unitOf(heading) ? "weight" : undefined);
}

function appOf(fields: readonly (Field | undefined)[]): SourceApp | null {
  const has = (...wanted: Field[]) => wanted.every((field) => fields.includes(field));
  if (!has("date", "exercise", "weight", "reps")) return null;
  if (has("kind", "end")) return "hevy";
  if (has("order")) return fields.join() === OWN_ORDER.join() ? "own" : "strong";
  return has("category") ? "fitnotes" : null;
}

const NUMBER = /^[\d.,\s]*$/;

/** The order of Strong's that agrees with every heading we know, and with the first row under them. */
function strongOrderOf(known: (Field | undefined)[], header: string[], row: string[]) {
  return STRONG_ORDERS.find((fields) => {
    const cell = (field: Field) => row[fields.indexOf(field)]?.trim() ?? "";
    return (
      fields.length === header.length &&
      header.every((heading, at) => !NUMBER.test(heading) && (known[at] ?? fields[at]) === fields[at]) &&
      /\d:\d\d/.test(cell("date")) &&
      !NUMBER.test(cell("exercise")) &&
      /^(\d{1,2}|\D+)$/.test(cell("order")) &&
      (["weight", "reps", "distance", "seconds"] as const).every((field) => NUMBER.test(cell(field)))
    );
  });
}

/** Null when `header` is not that of an export. `next` is the row under it. */
export function layoutOf(cells: string[], next: string[] = []): Layout | null {
  const header = cells.slice(0, cells.findLastIndex((cell) => cell.trim() !== "") + 1);
  const known = header.map(fieldOf);
  const fields = strongOrderOf(known, header, next) ?? known;
  const app = appOf(fields);
  if (!app) return null;
  return {
    app,
    at: Object.fromEntries(FIELDS.map((field) => [field, fields.indexOf(field)])) as Layout["at"],
    weights: header.flatMap((heading, at) => (fields[at] === "weight" ? { at, unit: unitOf(heading) } : [])),
    width: cells.length,
  };
}
