import { isSingleLeg, type Exercise, type Muscle } from "../catalog";
import type { GapTopic, PlanSession } from "../plan";
import {
  BACK,
  CORE,
  focusMusclesOf,
  FULL_WEEKS,
  hasPiece,
  movesOf,
  PRESSERS,
  PULLERS,
  setsLedBy,
  totalSets,
  weekOf,
  works,
  type Check,
  type Fault,
  type Move,
  type Subject,
} from "./measures";

type Groups = [GapTopic, readonly Muscle[]][];
const MAJORS = Object.entries({
  chest: ["chest"],
  back: BACK,
  quads: ["quads"],
  hamstrings: ["hamstrings"],
  glutes: ["glutes"],
}) as Groups;
const MINORS = Object.entries({
  biceps: ["biceps"],
  triceps: ["triceps"],
  side_delts: ["side_delts"],
  core: CORE,
}) as Groups;

/** Applies a check to weeks 1–3 of the cycle, or of the same cycle without focus. */
const everyFullWeek = (
  which: "cycle" | "unfocused",
  check: (moves: Move[], sessions: PlanSession[], subject: Subject) => Iterable<Fault>,
): Check =>
  function* (subject) {
    for (const weekNo of FULL_WEEKS) {
      const sessions = weekOf(subject[which], weekNo);
      for (const fault of check(sessions.flatMap(movesOf), sessions, subject))
        yield typeof fault === "string"
          ? `week ${weekNo}: ${fault}`
          : { ...fault, detail: `week ${weekNo}: ${fault.detail}` };
    }
  };

function countedSets(moves: Move[], group: readonly Muscle[]): number {
  const direct = moves.filter(({ exercise }) => works(exercise, group));
  const indirect = moves.filter(
    (move) => !direct.includes(move) && move.exercise.secondaryMuscles.some((m) => group.includes(m)),
  );
  return totalSets(direct) + totalSets(indirect) / 2;
}

export const volumeFloors = everyFullWeek("cycle", function* (moves, _, { profile, cycle }) {
  const minutes = profile.daysPerWeek * profile.sessionMinutes;
  const floor = minutes >= 240 ? 10 : minutes >= 135 ? 6 : 4;
  for (const [gap, group] of MAJORS) {
    const sets = countedSets(moves, group);
    if (sets < floor) yield { gap, detail: `${gap} gets ${sets} of ${floor} sets` };
  }
  if (minutes < 240 || cycle.phase === "strength") return;
  for (const [gap, group] of MINORS)
    if (setsLedBy(moves, group) < 2) yield { gap, detail: `${gap} leads under 2 sets` };
});

/** Sets by lead muscle, and for the back as a whole. */
function ledSets(moves: Move[]): Map<Muscle | "back", number> {
  const led = new Map<Muscle | "back", number>([["back", setsLedBy(moves, BACK)]]);
  for (const { lead, sets } of moves) led.set(lead, (led.get(lead) ?? 0) + sets);
  return led;
}

export const volumeCeilings = everyFullWeek("cycle", function* (moves, sessions, { profile }) {
  const focused: string[] = [...focusMusclesOf(profile), ...profile.focusAreas];
  for (const [group, sets] of ledSets(moves)) {
    const most = focused.includes(group) ? 26 : group === "back" ? 24 : 20;
    if (sets > most) yield `${group} leads over ${most} sets`;
  }
  for (const session of sessions)
    for (const [group, sets] of ledSets(movesOf(session)))
      if (sets > (group === "back" ? 12 : 10)) yield `${group} leads ${sets} sets in a session`;
  if (profile.experience === "beginner" && totalSets(moves) > 110)
    yield `a beginner does ${totalSets(moves)} sets`;
});

export const coverage = everyFullWeek("cycle", function* (moves, sessions, { profile }) {
  const holds = (wanted: (exercise: Exercise) => boolean) => moves.some(({ exercise }) => wanted(exercise));
  for (const [gap, group] of MAJORS) {
    const days = sessions.filter((day) => movesOf(day).some(({ exercise }) => works(exercise, group)));
    if (days.length < 2) yield { gap, detail: `${gap} is worked on ${days.length} days` };
  }
  for (const gap of ["push", "pull", "squat", "hinge"] as const)
    if (!holds(({ pattern }) => pattern === gap)) yield { gap, detail: `there is no ${gap}` };
  const canPullDown = (["pull_up_bar", "cable", "machine"] as const).some((piece) =>
    hasPiece(profile, piece),
  );
  if (canPullDown && !holds(({ movement }) => movement === "vertical_pull"))
    yield { gap: "vertical_pull", detail: "there is no vertical pull" };
  if (profile.goal !== "general_fitness") return;
  if (setsLedBy(moves, CORE) === 0) yield { gap: "core", detail: "general fitness has no core work" };
  if (!holds(isSingleLeg)) yield { gap: "single_leg", detail: "general fitness has no single-leg work" };
});

/** Before focus, whose purpose is to tip the balance. */
export const balance = everyFullWeek("unfocused", function* (moves) {
  const [pulls, presses] = [setsLedBy(moves, PULLERS), setsLedBy(moves, PRESSERS)];
  if (10 * pulls < 8 * presses || 10 * pulls > 16 * presses)
    yield { gap: "balance", detail: `${pulls} pulling sets stand against ${presses} pressing sets` };
});
