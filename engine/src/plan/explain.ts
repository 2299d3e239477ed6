import { exerciseById, type Muscle } from "../catalog";
import type { Profile } from "../profile";
import { itemsOf } from "./blocks";
import { draftCycle } from "./draft";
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

interface PlanExplanation {
  split: string;
  pairings: string;
  goal: string;
  phase: string;
  volume: MuscleVolume[];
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

const GOALS: Record<Profile["goal"], string> = {
  build_muscle: "To build muscle, isolation work follows the big lifts.",
  strength: "For strength, the barbell lifts come first and get the most sets.",
  general_fitness: "For general fitness, single-leg work, core work and carries join the big lifts.",
  fat_loss: "For fat loss, large movements and shorter rests keep the sessions dense.",
};

const PHASE_AIMS: Record<Phase, string> = {
  hypertrophy: "This cycle builds muscle with moderate weights.",
  strength: "This cycle builds strength with heavy weights and longer rests.",
  endurance: "This cycle builds endurance with light weights and short rests.",
};

/** "Why this plan": a full week as the plan now stands, with its focus work and cycle swaps. */
export function explainPlan({ cycle, memory }: Programme): PlanExplanation {
  const profile = memory.builtFor;
  const items = draftCycle(cycle, memory)
    .drafts.filter(({ weekNo }) => weekNo === 1)
    .flatMap(itemsOf);
  return {
    split: SPLITS[profile.daysPerWeek],
    pairings: PAIRINGS,
    goal: GOALS[profile.goal],
    phase: PHASE_AIMS[cycle.phase],
    volume: (Object.keys(MUSCLE_GROUPS) as MuscleGroup[]).map((group) => ({
      group,
      muscles: MUSCLE_GROUPS[group],
      sets: items.reduce(
        (sum, { exerciseId, sets }) => sum + sets * setCredit(exerciseById(exerciseId), group),
        0,
      ),
      target: weeklyTarget(group, profile),
    })),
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
export function isFocusItem(item: PlanItem, session: PlanSession, { memory }: Programme): boolean {
  const { weekNo, dayNo, blocks } = session;
  const planned = plannedId(item);
  const { focusAreas } = memory.builtFor;
  const inAddedBlock = blocks.slice(-focusAreas.length).some(({ items }) => items[0]?.id === item.id);
  // Another day may have the same exercise every week.
  const isRegular = Object.entries(memory.lineup).some(
    ([place, id]) => id === planned && place.startsWith(`${dayNo}.`),
  );
  const hasItsTurn = focusAreas.some((area) => memory.focusMoves[area]?.[weekNo] === planned);
  return inAddedBlock && hasItsTurn && !isRegular;
}
