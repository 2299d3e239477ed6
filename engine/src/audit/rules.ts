import type { GapTopic } from "../plan";
import { continuity, earnedSteps } from "./continuity";
import { focusRotation, focusSets, sameThroughCycle } from "./focus";
import type { Check, Subject } from "./measures";
import { suitsPhase } from "./phases";
import { duration, order, pairs, recovery, setsPerExercise, twins } from "./session";
import { cardio, deload, exerciseFit, split } from "./specification";
import { balance, coverage, volumeCeilings, volumeFloors } from "./week";

const RULES = {
  specification: [
    split,
    exerciseFit,
    deload,
    cardio,
    focusSets,
    focusRotation,
    sameThroughCycle,
    earnedSteps,
  ],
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
  phase: [suitsPhase],
  coaching: [twins],
} satisfies Record<string, Check[]>;

export interface Violation {
  rule: keyof typeof RULES | "variety";
  detail: string;
  /** What the plan's explanation would have to name, if the gym is the cause. */
  gap?: GapTopic;
}

export function auditCycle(subject: Subject): Violation[] {
  const violations: Violation[] = [];
  for (const rule of Object.keys(RULES) as (keyof typeof RULES)[])
    for (const check of RULES[rule])
      for (const found of check(subject)) {
        const fault = typeof found === "string" ? { detail: found } : found;
        violations.push({ ...fault, rule, detail: `cycle ${subject.cycle.index}, ${fault.detail}` });
      }
  return violations;
}
