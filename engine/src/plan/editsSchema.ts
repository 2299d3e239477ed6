import * as v from "valibot";
import { SESSION_KINDS } from "./types";

export const ITEM_LIMITS = {
  sets: { least: 1, most: 10 },
  reps: { least: 1, most: 50 },
  restSec: { least: 15, most: 300 },
};

function within(name: string, { least, most }: { least: number; most: number }) {
  const message = `${name} must be a whole number from ${least} to ${most}.`;
  return v.pipe(v.number(message), v.integer(message), v.minValue(least, message), v.maxValue(most, message));
}

const reps = within("Reps", ITEM_LIMITS.reps);

export const itemChangeSchema = v.object({
  /** In a full week. The deload takes its share of them. */
  sets: v.exactOptional(within("Sets", ITEM_LIMITS.sets)),
  range: v.exactOptional(
    v.pipe(
      v.object({ repLow: reps, repHigh: reps }),
      v.check(({ repLow, repHigh }) => repLow < repHigh, "A rep range must end above its start."),
    ),
  ),
  restSec: v.exactOptional(within("Seconds of rest", ITEM_LIMITS.restSec)),
});
export type ItemChange = v.InferOutput<typeof itemChangeSchema>;

/** Exercises are named as they are before any swap, so an edit stays with its place when that is swapped. */
export const cycleEditsSchema = v.object({
  changed: v.record(v.string(), itemChangeSchema),
  removed: v.array(v.string()),
  added: v.array(v.object({ exerciseId: v.string(), dayNo: v.number(), kind: v.picklist(SESSION_KINDS) })),
});
export type CycleEdits = v.InferOutput<typeof cycleEditsSchema>;

export const NO_EDITS: CycleEdits = { changed: {}, removed: [], added: [] };
