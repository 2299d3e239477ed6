// What the generator remembers, and how each event changes it.
import * as v from "valibot";
import { isExerciseId } from "../../catalog";
import { FOCUS_AREAS, gearOf, profileSchema, type Profile } from "../../profile";
import { cycleEditsSchema, NO_EDITS } from "../editsSchema";

const idSchema = v.pipe(v.string(), v.check(isExerciseId, "The plan names an unknown exercise."));
const idsSchema = v.array(idSchema);
const replacementSchema = v.object({ from: idSchema, to: idSchema });

export const lineupEntrySchema = v.object({
  dayNo: v.number(),
  /** In the day's template. Sessions may train their blocks in another order. */
  blockNo: v.number(),
  slot: v.picklist(["A", "B"]),
  exerciseId: idSchema,
  /** The exercise that lost this place to an exclusion, a joint or the phase, and gets it back when it may. */
  standsInFor: v.optional(idSchema),
});

export const designMemorySchema = v.object({
  /** The profile that the planned sessions were made for. */
  builtFor: profileSchema,
  /** How often this cycle was regenerated. */
  variant: v.number(),
  /** This cycle's exercises and their places, before focus and swaps. */
  lineup: v.array(lineupEntrySchema),
  previousLineup: v.array(lineupEntrySchema),
  /** The time in a session, less its cardio, that `lineup` was sized for. */
  liftingSeconds: v.nullable(v.number()),
  /** Each area's added move, from week 1. */
  focusMoves: v.record(v.picklist(FOCUS_AREAS), idsSchema),
  /** Every exercise of the previous cycle's last week. */
  lastWeek: v.array(v.string()),
  /** How many earlier cycles had cardio. */
  cardioCycles: v.number(),
  /** See `PlanContext`. */
  familiar: v.array(v.string()),
  /** "Never give me this exercise." */
  excluded: idsSchema,
  cycleSwaps: v.array(replacementSchema),
  edits: cycleEditsSchema,
  progressions: v.array(v.object({ ...replacementSchema.entries, fromCycle: v.number(), kept: v.boolean() })),
});

export type DesignMemory = v.InferOutput<typeof designMemorySchema>;

/** A change to one of these gives other templates or another level, so exercises are chosen afresh. */
const templateKey = ({ goal, experience, daysPerWeek }: Profile) => String([goal, experience, daysPerWeek]);

const planKey = (profile: Profile) =>
  JSON.stringify([
    templateKey(profile),
    [...gearOf(profile)].sort(),
    [...(profile.spare ?? [])].sort(),
    profile.sessionMinutes,
    profile.focusAreas,
    profile.cardioType,
  ]);

/** Whether two profiles get the same plan. */
export const planAlike = (a: Profile, b: Profile): boolean => planKey(a) === planKey(b);

export const firstMemory = (builtFor: Profile, familiar: readonly string[] = []): DesignMemory => ({
  builtFor,
  variant: 0,
  lineup: [],
  previousLineup: [],
  liftingSeconds: null,
  focusMoves: {},
  lastWeek: [],
  cardioCycles: 0,
  familiar: [...familiar],
  excluded: [],
  cycleSwaps: [],
  edits: NO_EDITS,
  progressions: [],
});

/** Another gym, joint, length, focus or cardio keeps every exercise that still fits. */
export const withProfile = <Memory extends DesignMemory>(memory: Memory, builtFor: Profile): Memory =>
  templateKey(builtFor) === templateKey(memory.builtFor)
    ? { ...memory, builtFor }
    : { ...memory, builtFor, lineup: [], previousLineup: [], liftingSeconds: null };

const isTouched = (exerciseId: string, { cycleSwaps, edits }: DesignMemory) =>
  cycleSwaps.some(({ from }) => from === exerciseId) ||
  exerciseId in edits.changed ||
  edits.removed.includes(exerciseId);

/** Forgets the cycle's exercises, but for those that the trainee has swapped, changed or removed. */
export const withoutLineup = <Memory extends DesignMemory>(
  memory: Memory,
  familiar: readonly string[] = memory.familiar,
): Memory => ({
  ...memory,
  familiar: [...familiar],
  lineup: memory.lineup.filter(({ exerciseId }) => isTouched(exerciseId, memory)),
  liftingSeconds: null,
});

export const forNextCycle = <Memory extends DesignMemory>(
  memory: Memory,
  lastWeek: readonly string[],
  familiar: readonly string[] = memory.familiar,
): Memory => ({
  ...memory,
  variant: 0,
  lineup: [],
  previousLineup: memory.lineup,
  liftingSeconds: null,
  focusMoves: {},
  lastWeek: [...new Set(lastWeek)],
  cardioCycles: memory.cardioCycles + (memory.builtFor.cardioType === "none" ? 0 : 1),
  familiar: [...familiar],
  cycleSwaps: [],
  edits: NO_EDITS,
  progressions: memory.progressions.filter(({ kept }) => !kept),
});
