import * as v from "valibot";
import { localDateSchema } from "../dates";
import { designMemorySchema } from "./design/memory";
import { PHASES } from "./types";

const dateSchema = localDateSchema("date");
const weekdaysSchema = v.pipe(v.array(v.picklist([0, 1, 2, 3, 4, 5, 6])), v.nonEmpty());

/** The facts from which `withDates` gives every planned session its date. */
export const calendarSchema = v.object({
  /** The first one opens the training week. */
  weekdays: weekdaysSchema,
  /** Oldest first. They decide the days up to `until`, so that new weekdays are never missed in hindsight. */
  formerWeekdays: v.array(v.object({ weekdays: weekdaysSchema, until: dateSchema })),
  /** In order of their first day. They may overlap. */
  away: v.array(v.object({ from: dateSchema, until: dateSchema })),
  /** The days that the trainee chose for this cycle's sessions, by week and day: "2.1". */
  moves: v.record(v.string(), dateSchema),
  /** Training days that were given up with a skipped session. */
  skippedDays: v.array(dateSchema),
  /** The last day used up by what is behind the trainee. The queue goes on after it. */
  usedUntil: dateSchema,
  lastTrainedOn: v.nullable(dateSchema),
});

export const planMemorySchema = v.object({
  ...designMemorySchema.entries,
  calendar: calendarSchema,
  /** By week number, how many sessions a week under way had before the days per week changed. */
  weekSizes: v.record(v.string(), v.number()),
  /** The trainee's pick, in place of the next phase in turn. */
  nextPhase: v.nullable(v.picklist(PHASES)),
  /** Why this cycle repeats the last one, when a new one could not be made. */
  repeatReason: v.nullable(v.string()),
});
