import * as v from "valibot";
import { FOCUS_AREAS, profileSchema } from "../../profile";

const lineupSchema = v.record(v.string(), v.string());
const replacementSchema = v.object({ from: v.string(), to: v.string() });

/** What the generator remembers between cycles and regenerations. */
export const designMemorySchema = v.object({
  /** The profile that the planned sessions were made for. */
  builtFor: profileSchema,
  /** How often this cycle was regenerated. */
  variant: v.number(),
  lineup: lineupSchema,
  previousLineup: lineupSchema,
  focusMoves: v.record(v.picklist(FOCUS_AREAS), v.record(v.string(), v.string())),
  /** "Never give me this exercise." */
  excluded: v.array(v.string()),
  cycleSwaps: v.array(replacementSchema),
  progressions: v.array(v.object({ ...replacementSchema.entries, fromCycle: v.number(), kept: v.boolean() })),
});
