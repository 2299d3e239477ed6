import * as v from "valibot";
import { UNITS, type Unit } from "../profile";
import { parseAnyWeight, type Parsed } from "./parse";
import { shownValue } from "./weight";

export const MOST_PAIRS = 10;
export const MOST_LISTED = 60;
const LIGHTEST_PIECE = 0.25;
const HEAVIEST_PIECE = 250;

const piece = v.pipe(
  v.number("A weight in ownEquipment must be a number."),
  v.minValue(LIGHTEST_PIECE, `A weight in ownEquipment must be at least ${LIGHTEST_PIECE}.`),
  v.maxValue(HEAVIEST_PIECE, `A weight in ownEquipment must be at most ${HEAVIEST_PIECE}.`),
);
const listOf = <Item extends v.GenericSchema>(item: Item, most: number) =>
  v.optional(v.pipe(v.array(item), v.maxLength(most, `A list in ownEquipment holds at most ${most}.`)), []);

/** What the trainee owns, in its own unit. An empty list means "whatever a gym has". */
export const ownEquipmentSchema = v.object({
  unit: v.picklist(UNITS),
  bar: v.optional(v.nullable(piece), null),
  plates: listOf(
    v.object({
      weight: v.pipe(piece, v.multipleOf(0.25, "A plate must be a multiple of 0.25.")),
      pairs: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MOST_PAIRS)),
    }),
    16,
  ),
  dumbbells: listOf(piece, MOST_LISTED),
  kettlebells: listOf(piece, MOST_LISTED),
});

export type OwnEquipment = v.InferOutput<typeof ownEquipmentSchema>;
export type Plates = OwnEquipment["plates"];

export const noOwnEquipment = (unit: Unit): OwnEquipment => ({
  unit,
  bar: null,
  plates: [],
  dumbbells: [],
  kettlebells: [],
});

export const listsAnything = (own: OwnEquipment): boolean =>
  own.bar !== null || own.plates.length + own.dumbbells.length + own.kettlebells.length > 0;

/** Reads the typed weight of a bar, dumbbell or kettlebell, in its unit. */
export function parsePiece(text: string, unit: Unit): Parsed<number> {
  const weight = parseAnyWeight(text.trim() || "0", unit);
  if (!weight.ok) return weight;
  const value = shownValue(weight.value, unit);
  if (v.is(piece, value)) return { ok: true, value };
  return { ok: false, error: `Enter a weight from ${LIGHTEST_PIECE} to ${HEAVIEST_PIECE} ${unit}.` };
}
