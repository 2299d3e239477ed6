import { daysBetween, type LocalDate } from "@workout/engine/dates";
import type { Cycle } from "@workout/engine/plan";
import * as v from "valibot";
import { definePreference } from "./preferences";

/** A cycle takes at least this long, so an older backup lacks most of the last one. */
const OLD_AFTER_DAYS = 21;

const schema = v.object({
  savedOn: v.nullable(v.pipe(v.string(), v.isoDate())),
  /** The index of the last cycle in which the reminder was turned down. */
  declinedIn: v.number(),
});

export const lastBackup = definePreference("lastBackup", schema, { savedOn: null, declinedIn: 0 });

/** Once a cycle has ended, until the trainee saves a backup or says "not now". */
export const isBackupDue = (
  { savedOn, declinedIn }: v.InferOutput<typeof schema>,
  { index, startDate }: Cycle,
): boolean =>
  index > Math.max(1, declinedIn) && (savedOn === null || daysBetween(savedOn, startDate) > OLD_AFTER_DAYS);

export const noteBackup = (savedOn: LocalDate): Promise<void> =>
  lastBackup.edit((last) => ({ ...last, savedOn }));
