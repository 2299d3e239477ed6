import * as v from "valibot";
import type { Instant, LocalDate } from "../dates";
import { isDeloadWeek, SESSION_KINDS, type PlanItem, type PlanSession } from "../plan";
import { CARDIO_TYPES } from "../profile";
import { loggedSetSchema, SET_KINDS, weightSchema } from "../progression";

const instant = v.number();

/**
 * What the trainee has entered for a set. A field holds text once it is typed in, and otherwise the value itself,
 * so that a weight shown rounded in the other unit is logged unrounded.
 */
const draftSchema = v.object({
  reps: v.optional(v.union([v.string(), v.number()])),
  weight: v.optional(v.union([v.string(), weightSchema])),
  kind: v.optional(v.picklist(SET_KINDS)),
});

const itemSchema = v.object({
  /** The plan item's id, if it came from the plan. */
  id: v.string(),
  isPlanned: v.boolean(),
  exerciseId: v.string(),
  sets: v.number(),
  extraSets: v.number(),
  repLow: v.number(),
  repHigh: v.number(),
  restSec: v.number(),
  /** By set number. */
  drafts: v.record(v.string(), draftSchema),
});

const setSchema = v.object({
  ...loggedSetSchema.entries,
  itemId: v.string(),
  /** It stays when the item is swapped. */
  exerciseId: v.string(),
  /** From 1, within its item. */
  setNo: v.number(),
  loggedAt: instant,
});

/** Made of timestamps, so that it is right after a locked screen or a kill. */
const stopwatchSchema = v.object({
  bankedMs: v.number(),
  runningSince: v.nullable(instant),
  stoppedAt: v.nullable(instant),
});

export const openWorkoutSchema = v.object({
  /** Null, with its kind, for a workout outside the plan. */
  sessionId: v.nullable(v.string()),
  kind: v.nullable(v.picklist(SESSION_KINDS)),
  deload: v.boolean(),
  date: v.string(),
  start: instant,
  gymId: v.nullable(v.string()),
  /** A workout finishes under the entitlement that it started with. */
  premium: v.boolean(),
  blocks: v.array(
    v.object({
      items: v.array(itemSchema),
      /** The trainee has split the pair into straight sets. */
      oneAtATime: v.optional(v.boolean()),
    }),
  ),
  /** In the order that they were logged. */
  sets: v.array(setSchema),
  /** The item on screen; null for the cardio, or the end of the workout. */
  itemId: v.nullable(v.string()),
  rest: v.nullable(v.object({ endsAt: instant, lengthSec: v.number() })),
  /** The hold or carry that is being timed. */
  hold: v.nullable(v.object({ itemId: v.string(), since: instant })),
  cardio: v.nullable(
    v.object({
      type: v.picklist(CARDIO_TYPES.filter((type) => type !== "none")),
      rounds: v.number(),
      workSec: v.number(),
      restSec: v.number(),
    }),
  ),
  intervals: stopwatchSchema,
});

/** The workout in hand, with all that is needed to resume it. */
export type OpenWorkout = v.InferOutput<typeof openWorkoutSchema>;
export type WorkoutItem = v.InferOutput<typeof itemSchema>;
export type WorkoutSet = v.InferOutput<typeof setSchema>;
export type SetDraft = v.InferOutput<typeof draftSchema>;
export type Stopwatch = v.InferOutput<typeof stopwatchSchema>;

export type ItemTarget = Pick<PlanItem, "id" | "exerciseId" | "sets" | "repLow" | "repHigh" | "restSec">;

export const workoutItem = (
  { id, exerciseId, sets, repLow, repHigh, restSec }: ItemTarget,
  isPlanned: boolean,
): WorkoutItem => ({ id, isPlanned, exerciseId, sets, extraSets: 0, repLow, repHigh, restSec, drafts: {} });

interface Beginning {
  date: LocalDate;
  start: Instant;
  gymId: string | null;
  premium: boolean;
}

/** Opens a workout on a copy of a plan session, or an empty one without. */
export function beginWorkout(session: PlanSession | null, beginning: Beginning): OpenWorkout {
  const blocks = (session?.blocks ?? []).map(({ items }) => ({
    items: items.map((item) => workoutItem(item, true)),
  }));
  const cardio = session?.cardio;
  return {
    ...beginning,
    sessionId: session?.id ?? null,
    kind: session?.kind ?? null,
    deload: session ? isDeloadWeek(session.weekNo) : false,
    blocks,
    sets: [],
    itemId: blocks[0]?.items[0]?.id ?? null,
    rest: null,
    hold: null,
    cardio: cardio
      ? { type: cardio.type, rounds: cardio.rounds, workSec: cardio.workSec, restSec: cardio.restSec }
      : null,
    intervals: { bankedMs: 0, runningSince: null, stoppedAt: null },
  };
}

export const workoutItems = ({ blocks }: OpenWorkout): WorkoutItem[] => blocks.flatMap(({ items }) => items);
