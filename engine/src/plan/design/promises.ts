// What every week of a plan should hold, and how far a week falls short of it.
import { gearOf } from "../../profile";
import { isAmpleWeek, MAJOR_GROUPS, SMALL_GROUPS, weeklyTarget, type MuscleGroup } from "../volume";
import type { Setting } from "./model";
import type { Tag } from "./tally";
import type { Workload } from "./workload";

const PATTERNS = ["push", "pull", "squat", "hinge"] as const;
const DAYS_A_MUSCLE = 2;

export type PromiseTopic = MuscleGroup | (typeof PATTERNS)[number] | "vertical_pull" | "single_leg";

export interface WeekPromise {
  topic: PromiseTopic;
  /** The work that helps to keep it. */
  tag: Tag;
  /** 0 when the week keeps it. */
  missing: (week: Workload) => number;
}

const some = (topic: PromiseTopic, tag: Tag): WeekPromise => ({
  topic,
  tag,
  missing: ({ tally }) => (tally.of(tag) > 0 ? 0 : 1),
});

const onTwoDays = (topic: PromiseTopic, tag: Tag): WeekPromise => ({
  topic,
  tag,
  missing: ({ days }) =>
    Math.max(
      0,
      days.reduce((left, { tally }) => left - (tally.of(tag) > 0 ? 1 : 0), DAYS_A_MUSCLE),
    ),
});

const MAJOR_WORK = MAJOR_GROUPS.map(
  (group) => ({ group, direct: `direct ${group}`, indirect: `indirect ${group}` }) as const,
);

const ALWAYS = [
  ...MAJOR_WORK.map(({ group, direct }) => onTwoDays(group, direct)),
  ...PATTERNS.map((pattern) => some(pattern, `${pattern} pattern`)),
];
const SMALL_GROUP_WORK = SMALL_GROUPS.map((group) => some(group, `own ${group}`));

/** The promises that depend only on which blocks are trained. */
export function coverageFor({ profile, phase }: Setting): WeekPromise[] {
  const promises = [...ALWAYS];
  if (gearOf(profile).some((piece) => piece === "pull_up_bar" || piece === "cable" || piece === "machine"))
    promises.push(some("vertical_pull", "vertical_pull"));
  if (profile.goal === "general_fitness")
    promises.push(some("single_leg", "single_leg"), some("core", "own core"));
  if (isAmpleWeek(profile) && phase !== "strength") promises.push(...SMALL_GROUP_WORK);
  return promises;
}

/** Kept only where that takes nothing from the other promises. */
export const LOADED_BACK_WORK = onTwoDays("back", "loaded back");

/** Each major muscle's fewest weekly sets. */
export const floorsFor = (setting: Setting): WeekPromise[] =>
  MAJOR_WORK.map(({ group, direct, indirect }) => {
    const target = weeklyTarget(group, setting);
    return {
      topic: group,
      tag: direct,
      missing: ({ tally }) => Math.max(0, target - tally.of(direct) - tally.of(indirect) / 2),
    };
  });

export const shortfall = (promises: readonly WeekPromise[], week: Workload): number =>
  promises.reduce((sum, { missing }) => sum + missing(week), 0);
