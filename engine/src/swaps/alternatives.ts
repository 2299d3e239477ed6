import { catalog, type Exercise, type Muscle } from "../catalog";
import { itemsOf, type Programme } from "../plan";
import { DIFFICULTY_CAP, suits } from "../profile";
import { findItem } from "./swap";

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

/** The best matches for an item of the plan, best first. Empty when nothing fits. */
export function alternativesFor(programme: Programme, itemId: string): Alternative[] {
  const { session, exercise: current } = findItem(programme, itemId);
  const { builtFor, excluded } = programme.memory;
  const barred = new Set([...excluded, ...itemsOf(session).map(({ exerciseId }) => exerciseId)]);
  const cap = DIFFICULTY_CAP[builtFor.experience];
  const usable = catalog.filter(
    (other) => other.difficulty <= cap && !barred.has(other.id) && suits(other, builtFor),
  );
  const sharesMuscle = (other: Exercise) => sharedMuscles(current, other).length > 0;
  const alike = usable.filter(
    (other) => other.pattern === current.pattern && (current.pattern !== "isolation" || sharesMuscle(other)),
  );
  return (alike.length > 0 ? alike : usable.filter(sharesMuscle))
    .map((exercise) => ({ exercise, score: matchScore(current, exercise) }))
    .sort((a, b) => b.score - a.score || (a.exercise.id < b.exercise.id ? -1 : 1))
    .slice(0, MOST_ALTERNATIVES)
    .map((match) => ({ ...match, reasons: reasonsFor(current, match.exercise) }));
}
