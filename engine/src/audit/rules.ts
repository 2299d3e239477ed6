import { continuity } from "./continuity";
import { focusRotation, focusSets, sameThroughCycle } from "./focus";
import type { Check, Subject } from "./measures";
import { coaching, duration, order, pairs, recovery, setsPerExercise } from "./session";
import { cardio, deload, exerciseFit, split } from "./specification";
import { balance, coverage, volumeCeilings, volumeFloors } from "./week";

const RULES = {
  specification: [split, exerciseFit, deload, cardio, focusSets, focusRotation, sameThroughCycle],
  pairs: [pairs],
  order: [order],
  sets: [setsPerExercise],
  time: [duration],
  floors: [volumeFloors],
  ceilings: [volumeCeilings],
  coverage: [coverage],
  balance: [balance],
  recovery: [recovery],
  continuity: [continuity],
  coaching: [coaching],
} satisfies Record<string, Check[]>;

export interface Violation {
  rule: keyof typeof RULES | "variety";
  detail: string;
}

export const auditCycle = (subject: Subject): Violation[] =>
  (Object.keys(RULES) as (keyof typeof RULES)[]).flatMap((rule) =>
    RULES[rule].flatMap((check) =>
      [...check(subject)].map((fault) => ({ rule, detail: `cycle ${subject.cycle.index}, ${fault}` })),
    ),
  );
