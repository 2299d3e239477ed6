import { catalog, exerciseById, isExerciseId, type Equipment, type Exercise, type Muscle } from "../catalog";
import { findItem, itemsOf, type PlanSession, type Programme } from "../plan";
import { DIFFICULTY_CAP } from "../profile";
import { obstacleTo } from "./obstacles";

const MOST_ALTERNATIVES = 8;

export const NO_ALTERNATIVE = "No alternative with your equipment.";

export interface Alternative {
  exercise: Exercise;
  score: number;
  /** Why it matches, in short phrases. */
  reasons: string[];
}

const sharedMuscles = (a: Exercise, b: Exercise): Muscle[] =>
  a.muscles.filter((muscle) => b.muscles.includes(muscle));

const matchScore = (current: Exercise, other: Exercise): number =>
  (other.pattern === current.pattern ? 50 : 0) +
  10 * sharedMuscles(current, other).length -
  8 * Math.abs(other.difficulty - current.difficulty) +
  (other.antagonistPattern === current.antagonistPattern ? 5 : 0);

function reasonsFor(current: Exercise, other: Exercise): string[] {
  const muscles = sharedMuscles(current, other).map((muscle) => muscle.replace("_", " "));
  const harder = other.difficulty - current.difficulty;
  return [
    ...(other.pattern === current.pattern ? [`Same ${other.pattern} pattern`] : []),
    ...(muscles.length > 0 ? [`Works ${muscles.join(", ")}`] : []),
    harder === 0 ? "Same level" : harder > 0 ? "Harder" : "Easier",
  ];
}

/** The day on which the swap is asked for, where it differs from the plan. */
export interface SwapSetting {
  /** The session as it is trained, with its stand-ins. */
  trained?: Pick<PlanSession, "blocks">;
  /** That day's gym. */
  gear?: readonly Equipment[];
  hasHistory?: (exerciseId: string) => boolean;
}

/** The best matches for an item of the plan, best first. Empty when nothing fits. */
export function alternativesFor(
  programme: Programme,
  itemId: string,
  setting: SwapSetting = {},
): Alternative[] {
  const { session, item } = findItem(programme, itemId);
  const { trained = session, gear, hasHistory } = setting;
  const inHand = itemsOf(trained).find(({ id }) => id === itemId)?.exerciseId ?? item.exerciseId;
  // Too little is known of a custom exercise to match it.
  const current = exerciseById(isExerciseId(inHand) ? inHand : item.exerciseId);
  const taken = new Set([...itemsOf(session), ...itemsOf(trained)].map(({ exerciseId }) => exerciseId));
  const cap = DIFFICULTY_CAP[programme.memory.builtFor.experience];
  // Every phase has too many reps for an Olympic lift.
  const isUsable = (other: Exercise) =>
    other.difficulty <= cap &&
    other.movement !== "olympic_lift" &&
    !taken.has(other.id) &&
    !obstacleTo(other, programme, gear);
  const sharesMuscle = ({ muscles }: Exercise) => muscles.some((muscle) => current.muscles.includes(muscle));
  const alike = catalog.filter(
    (other) =>
      other.pattern === current.pattern &&
      (current.pattern !== "isolation" || sharesMuscle(other)) &&
      isUsable(other),
  );
  // Each point outweighs all those after it.
  const tieBreakOf = ({ id, tier, equipment, movement }: Exercise) =>
    (hasHistory?.(id) ? 16 : 0) +
    (tier === "staple" ? 8 : 0) +
    (equipment[0] === current.equipment[0] ? 0 : 4) +
    (movement === current.movement ? 2 : 0) +
    (tier === "common" ? 1 : 0);

  return (alike.length > 0 ? alike : catalog.filter((other) => sharesMuscle(other) && isUsable(other)))
    .map((exercise) => ({ exercise, score: matchScore(current, exercise), tieBreak: tieBreakOf(exercise) }))
    .sort((a, b) => b.score - a.score || b.tieBreak - a.tieBreak || (a.exercise.id < b.exercise.id ? -1 : 1))
    .slice(0, MOST_ALTERNATIVES)
    .map(({ exercise, score }) => ({ exercise, score, reasons: reasonsFor(current, exercise) }));
}
