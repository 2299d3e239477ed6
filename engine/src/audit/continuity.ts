import { isFiller, type Exercise } from "../catalog";
import type { Cycle, Phase } from "../plan";
import { isLeftOutOfEndurance, isMainLift, movesOf, weekOf, type Check } from "./measures";

function exercisesOf(cycle: Cycle) {
  const moves = weekOf(cycle, 1).flatMap(movesOf);
  const all = new Set(moves.map(({ exercise }) => exercise));
  const mains = new Set(moves.filter(isMainLift).map(({ exercise }) => exercise));
  return { all, mains: [...mains], others: [...all].filter((exercise) => !mains.has(exercise)) };
}

/** Sets of five need a lift that is safe to load. Sets of 20 rule out hard feats, and lifts whose form fails first. */
function phaseAllows(exercise: Exercise, phase: Phase): boolean {
  if (phase === "strength") return exercise.heavy;
  if (phase === "hypertrophy") return true;
  return (
    !isLeftOutOfEndurance(exercise) && exercise.difficulty < (exercise.loadType === "bodyweight" ? 3 : 4)
  );
}

export const continuity: Check = function* ({ unfocused, previous, earned }) {
  if (!previous) return;
  const before = exercisesOf(previous.unfocused);
  const now = exercisesOf(unfocused);
  // A step that comes in may need the place of a like lift.
  const steps = [...now.all].filter((exercise) => earned.includes(exercise.id) && !before.all.has(exercise));
  const stays = (exercise: Exercise) =>
    now.all.has(exercise) ||
    earned.includes(exercise.nextProgression ?? "") ||
    steps.some(
      ({ muscles, movement }) => muscles[0] === exercise.muscles[0] || movement === exercise.movement,
    );
  if (!before.mains.some(stays)) yield "no main lift stays";
  for (const exercise of before.mains)
    if (!stays(exercise) && phaseAllows(exercise, unfocused.phase))
      yield `the main lift ${exercise.id} is dropped`;

  const fresh = now.others.filter((exercise) => !before.all.has(exercise));
  if (4 * fresh.length < now.others.length)
    yield { gap: "variety", detail: `only ${fresh.length} of ${now.others.length} accessories change` };

  const gone = before.others.filter((exercise) => !now.all.has(exercise));
  if (4 * gone.length < before.others.length)
    yield { gap: "variety", detail: `only ${gone.length} of ${before.others.length} accessories leave` };

  // A worse move is a rare variant in the place of a sound one that the phase still allows.
  const dropped = gone.filter(
    (old) => old.tier !== "variant" && !isFiller(old) && phaseAllows(old, unfocused.phase) && !stays(old),
  );
  for (const exercise of fresh.filter(({ id, tier }) => tier === "variant" && !earned.includes(id))) {
    const old = dropped.find(({ movement }) => movement === exercise.movement);
    if (old) yield `${old.id} gives way to the rare variant ${exercise.id}`;
  }
};

export const earnedSteps: Check = function* ({ plan, cycle }) {
  const due = plan.memory.progressions.filter(({ fromCycle }) => fromCycle === cycle.index);
  for (const { to } of due)
    if (![...exercisesOf(cycle).all].some(({ id }) => id === to)) yield `the earned step ${to} has no place`;
};
