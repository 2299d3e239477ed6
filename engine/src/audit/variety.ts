import { itemsOf, type Cycle } from "../plan";
import type { Violation } from "./rules";

const contentOf = ({ sessions }: Cycle): string =>
  sessions
    .map((session) => session.date + itemsOf(session).map((item) => `${item.exerciseId}×${item.sets}`))
    .join();

const exercisesOf = ({ sessions }: Cycle): string =>
  sessions.map((session) => itemsOf(session).map(({ exerciseId }) => exerciseId)).join();

const unless = (holds: boolean, detail: string): Violation[] => (holds ? [] : [{ rule: "variety", detail }]);

export const auditRepeat = (first: Cycle, second: Cycle): Violation[] =>
  unless(contentOf(first) === contentOf(second), "the same inputs gave two different plans");

export const auditRegeneration = (before: Cycle, after: Cycle): Violation[] =>
  unless(exercisesOf(before) !== exercisesOf(after), `cycle ${after.index} regenerates unchanged`);

/** `cycles` holds one for each goal, the rest of the profile being equal. */
export const auditGoals = (cycles: readonly Cycle[]): Violation[] =>
  unless(new Set(cycles.map(exercisesOf)).size >= 3, "fewer than three goals give different plans");
