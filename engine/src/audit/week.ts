import { MUSCLES, type Muscle } from "../catalog";
import type { PlanSession } from "../plan";
import type { Profile } from "../profile";
import {
  BACK,
  CORE,
  FULL_WEEKS,
  movesOf,
  PRESSERS,
  PULLERS,
  setsLedBy,
  totalSets,
  weekOf,
  works,
  type Check,
  type Move,
} from "./measures";

const MAJORS: readonly (readonly Muscle[])[] = [["chest"], BACK, ["quads"], ["hamstrings"], ["glutes"]];
const MINORS: readonly (readonly Muscle[])[] = [["biceps"], ["triceps"], ["side_delts"], CORE];

/** Applies a check to weeks 1–3 of the plan without focus. */
const everyFullWeek = (
  check: (moves: Move[], sessions: PlanSession[], profile: Profile) => Iterable<string>,
): Check =>
  function* ({ profile, unfocused }) {
    for (const weekNo of FULL_WEEKS) {
      const sessions = weekOf(unfocused, weekNo);
      for (const fault of check(sessions.flatMap(movesOf), sessions, profile))
        yield `week ${weekNo}: ${fault}`;
    }
  };

function countedSets(moves: Move[], group: readonly Muscle[]): number {
  const direct = moves.filter(({ exercise }) => works(exercise, group));
  const indirect = moves.filter(
    (move) => !direct.includes(move) && move.exercise.secondaryMuscles.some((m) => group.includes(m)),
  );
  return totalSets(direct) + totalSets(indirect) / 2;
}

export const volumeFloors = everyFullWeek(function* (moves, _, profile) {
  const minutes = profile.daysPerWeek * profile.sessionMinutes;
  const floor = minutes >= 240 ? 10 : minutes >= 135 ? 6 : 4;
  for (const group of MAJORS) {
    const sets = countedSets(moves, group);
    if (sets < floor) yield `${group} gets ${sets} of ${floor} sets`;
  }
  if (minutes < 240) return;
  for (const group of MINORS) if (setsLedBy(moves, group) < 2) yield `${group} leads under 2 sets`;
});

export const volumeCeilings = everyFullWeek(function* (moves, sessions, profile) {
  for (const group of [...MUSCLES.map((muscle) => [muscle]), BACK]) {
    const [weekly, daily] = group === BACK ? [24, 12] : [20, 10];
    if (setsLedBy(moves, group) > weekly) yield `${group} leads over ${weekly} sets`;
    if (sessions.some((session) => setsLedBy(movesOf(session), group) > daily))
      yield `${group} leads over ${daily} sets in a session`;
  }
  if (profile.experience === "beginner" && totalSets(moves) > 110)
    yield `a beginner does ${totalSets(moves)} sets`;
});

export const coverage = everyFullWeek(function* (moves, sessions, profile) {
  for (const group of MAJORS) {
    const days = sessions.filter((day) => movesOf(day).some(({ exercise }) => works(exercise, group)));
    if (days.length < 2) yield `${group} is worked on ${days.length} days`;
  }
  for (const pattern of ["push", "pull", "squat", "hinge"])
    if (!moves.some(({ exercise }) => exercise.pattern === pattern)) yield `there is no ${pattern}`;
  const pullsDown = moves.some(({ exercise }) => exercise.movement === "vertical_pull");
  if (profile.equipment === "full_gym" && !pullsDown) yield "there is no vertical pull";
});

export const balance = everyFullWeek(function* (moves) {
  const [pulls, presses] = [setsLedBy(moves, PULLERS), setsLedBy(moves, PRESSERS)];
  if (10 * pulls < 8 * presses || 10 * pulls > 16 * presses)
    yield `${pulls} pulling sets stand against ${presses} pressing sets`;
});
