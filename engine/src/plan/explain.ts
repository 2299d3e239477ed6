import { exerciseById, type Exercise, type Muscle } from "../catalog";
import type { Profile } from "../profile";
import { itemsOf } from "./blocks";
import { tagsOf } from "./design/tally";
import { designWeek } from "./design/week";
import { draftCycle } from "./draft";
import { gapsOf, gapTopicsOf, type Gap, type GapTopic } from "./gaps";
import { forecast, startProgramme } from "./programme";
import { plannedId } from "./queue";
import { estimatedMinutes } from "./time";
import { PHASES, type Phase, type PlanItem, type PlanSession, type Programme } from "./types";
import { MUSCLE_GROUPS, setCredit, weeklyTarget, type MuscleGroup } from "./volume";

export interface MuscleVolume {
  group: MuscleGroup;
  muscles: readonly Muscle[];
  /** In a full week. A set counts 1 for a primary muscle and 0.5 for a secondary one. */
  sets: number;
  /** The least that the plan promises; 0 when it promises none. */
  target: number;
}

export interface PlanExplanation {
  split: string;
  pairings: string;
  goal: string;
  phase: string;
  volume: MuscleVolume[];
  /** What the gym, the joints spared or the exclusions keep the plan from holding. */
  gaps: Gap[];
}

const SPLITS: Record<Profile["daysPerWeek"], string> = {
  2: "With two days a week, both sessions train your whole body, so each major muscle works twice.",
  3: "With three days a week, every session trains your whole body, with a rest day to recover.",
  4: "With four days a week, upper and lower days alternate, so each half works twice and rests while the other trains.",
  5: "With five days a week, push, pull and leg days are followed by an upper and a lower day, so each major muscle works twice.",
  6: "With six days a week, push, pull and leg days come round twice, so each major muscle leads again after two days' rest.",
};

const PAIRINGS =
  "Each block pairs opposing muscles, such as chest with back, so one recovers while the other works and you finish sooner.";

/** "a, b and c". */
const listed = (words: string[]) => words.join(", ").replace(/, ([^,]+)$/, " and $1");

/** Each says only what the week's exercises bear out. */
const GOALS: Record<Profile["goal"], (week: Exercise[]) => string> = {
  build_muscle: (week) =>
    week.some(({ pattern }) => pattern === "isolation")
      ? "To build muscle, isolation work follows the big lifts."
      : "To build muscle, your time goes to the big lifts.",
  strength: (week) =>
    `For strength, the ${week.some(({ equipment }) => equipment[0] === "barbell") ? "barbell" : "biggest"} lifts come first.`,
  general_fitness(week) {
    const kinds = [
      ["single_leg", "single-leg work"],
      ["own core", "core work"],
      ["carry pattern", "carries"],
    ] as const;
    const held = kinds
      .filter(([tag]) => week.some((exercise) => tagsOf(exercise).includes(tag)))
      .map(([, words]) => words);
    return `For general fitness, the plan has ${listed(["the big lifts", ...held])}.`;
  },
  fat_loss: () => "For fat loss, large movements and shorter rests keep the sessions dense.",
};

const PHASE_AIMS: Record<Phase, (hasWeights: boolean) => string> = {
  hypertrophy: (hasWeights) => `This cycle builds muscle with moderate ${hasWeights ? "weights" : "reps"}.`,
  strength: (hasWeights) =>
    `This cycle builds strength with ${hasWeights ? "heavy weights" : "few, slow reps"} and longer rests.`,
  endurance: (hasWeights) =>
    `This cycle builds endurance with ${hasWeights ? "light weights" : "high reps"} and short rests.`,
};

/** "Why this plan": a full week as the plan now stands, with its focus work and cycle swaps. */
export function explainPlan({ cycle, memory }: Programme): PlanExplanation {
  const profile = memory.builtFor;
  const { drafts, design } = draftCycle(cycle, memory);
  const items = drafts.filter(({ weekNo }) => weekNo === 1).flatMap(itemsOf);
  return {
    split: SPLITS[profile.daysPerWeek],
    pairings: PAIRINGS,
    goal: GOALS[profile.goal](items.map(({ exerciseId }) => exerciseById(exerciseId))),
    phase: PHASE_AIMS[cycle.phase](
      items.some(({ exerciseId }) => exerciseById(exerciseId).loadType === "external"),
    ),
    volume: (Object.keys(MUSCLE_GROUPS) as MuscleGroup[]).map((group) => ({
      group,
      muscles: MUSCLE_GROUPS[group],
      sets: items.reduce(
        (sum, { exerciseId, sets }) => sum + sets * setCredit(exerciseById(exerciseId), group),
        0,
      ),
      target: weeklyTarget(group, design),
    })),
    gaps: gapsOf(design, cycle, memory),
  };
}

/** By how many minutes focus work takes the longest session of any phase past the chosen length. */
export function focusOverrunMinutes(profile: Profile): number {
  if (profile.focusAreas.length === 0) return 0;
  // A session's length does not depend on its date or ids.
  const context = { profile, today: "2001-01-01", newId: () => "" };
  const minutes = forecast(startProgramme(context), PHASES.length, context).flatMap(({ cycle }) =>
    cycle.sessions.map((session) => estimatedMinutes(session, cycle.phase, profile)),
  );
  return Math.max(0, Math.max(...minutes) - profile.sessionMinutes);
}

/** Whether an item is the week's added move for a focus area. */
export const isFocusItem = (
  item: PlanItem,
  { weekNo, blocks }: PlanSession,
  { memory }: Programme,
): boolean =>
  blocks.some(({ items }) => items[0]?.id === item.id) &&
  memory.builtFor.focusAreas.some((area) => memory.focusMoves[area]?.[weekNo - 1] === plannedId(item));

/** The topics of `explainPlan`'s gaps, without the search for their remedies. */
export const gapTopicsIn = ({ cycle, memory }: Programme): GapTopic[] =>
  gapTopicsOf(designWeek(cycle, memory, []));
