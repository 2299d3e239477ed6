import type { Exercise } from "../catalog";
import type { Cycle, Phase } from "../plan";
import { isMainLift, movesOf, weekOf, type Check } from "./measures";

function exercisesOf(cycle: Cycle) {
  const moves = weekOf(cycle, 1).flatMap(movesOf);
  const all = new Set(moves.map(({ exercise }) => exercise));
  const mains = new Set(moves.filter(isMainLift).map(({ exercise }) => exercise));
  return { all, mains: [...mains], others: [...all].filter((exercise) => !mains.has(exercise)) };
}

/** Heavy triples need a lift that is safe to load; sets of 20 rule out barbell deadlifts and hard feats. */
function phaseAllows(exercise: Exercise, phase: Phase): boolean {
  if (phase === "strength") return exercise.heavy;
  if (phase === "hypertrophy") return true;
  if (exercise.loadType === "bodyweight") return exercise.difficulty < 3;
  return exercise.difficulty < 4 && !(exercise.movement === "deadlift" && exercise.loadsSpine);
}

export const continuity: Check = function* ({ unfocused, previous }) {
  if (!previous) return;
  const before = exercisesOf(previous.unfocused);
  const now = exercisesOf(unfocused);
  if (!before.mains.some((exercise) => now.all.has(exercise))) yield "no main lift stays";
  for (const exercise of before.mains)
    if (!now.all.has(exercise) && phaseAllows(exercise, unfocused.phase))
      yield `the main lift ${exercise.id} is dropped`;

  const fresh = now.others.filter((exercise) => !before.all.has(exercise));
  if (4 * fresh.length < now.others.length)
    yield `only ${fresh.length} of ${now.others.length} accessories change`;

  const gone = before.others.filter((exercise) => !now.all.has(exercise));
  if (4 * gone.length < before.others.length)
    yield `only ${gone.length} of ${before.others.length} accessories leave`;

  // A worse move is an oddity in the place of a sound one that the phase still allows.
  const dropped = gone.filter((old) => old.tier !== "variant" && phaseAllows(old, unfocused.phase));
  for (const exercise of fresh.filter(({ tier }) => tier === "variant")) {
    const old = dropped.find(({ movement }) => movement === exercise.movement);
    if (old) yield `${old.id} gives way to the oddity ${exercise.id}`;
  }
};
