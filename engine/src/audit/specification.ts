import { loadsJoint } from "../catalog";
import type { SessionKind } from "../plan";
import { FULL_WEEKS, hasPiece, movesOf, placeOf, weekOf, type Check } from "./measures";

const SPLITS: Record<number, SessionKind[]> = {
  2: ["full_body", "full_body"],
  3: ["full_body", "full_body", "full_body"],
  4: ["upper", "lower", "upper", "lower"],
  5: ["push", "pull", "legs", "upper", "lower"],
  6: ["push", "pull", "legs", "push", "pull", "legs"],
};
const ROTATION = ["hypertrophy", "strength", "endurance"];
const REPS = { hypertrophy: "8–12", strength: "4–6", endurance: "12–20" };
const CAPS = { beginner: 2, intermediate: 3, advanced: 5 };

export const split: Check = function* ({ profile, cycle }) {
  if (cycle.phase !== ROTATION[(cycle.index - 1) % 3]) yield `the phase is ${cycle.phase}`;
  if (cycle.sessions.length !== 4 * profile.daysPerWeek) yield "the cycle is not four full weeks";
  for (const weekNo of [...FULL_WEEKS, 4]) {
    const kinds = String(weekOf(cycle, weekNo).map(({ kind }) => kind));
    if (kinds !== String(SPLITS[profile.daysPerWeek])) yield `week ${weekNo} is split ${kinds}`;
  }
};

export const exerciseFit: Check = function* ({ profile, cycle, earned }) {
  const seen = new Set<string>();
  for (const session of cycle.sessions) {
    for (const { exercise, repLow, repHigh } of movesOf(session)) {
      if (`${repLow}–${repHigh}` !== REPS[cycle.phase])
        yield `${placeOf(session)}: ${exercise.id} has ${repLow}–${repHigh} reps`;
      if (seen.has(exercise.id)) continue;
      seen.add(exercise.id);
      if (exercise.difficulty > CAPS[profile.experience] + (earned.includes(exercise.id) ? 1 : 0))
        yield `${placeOf(session)}: ${exercise.id} is too difficult`;
      if (!exercise.equipment.every((piece) => hasPiece(profile, piece)))
        yield `${placeOf(session)}: ${exercise.id} needs more than the gym has`;
      if (profile.spare?.some((joint) => loadsJoint(exercise, joint)))
        yield `${placeOf(session)}: ${exercise.id} loads a spared joint`;
    }
  }
};

export const deload: Check = function* ({ cycle }) {
  const full = weekOf(cycle, 3);
  for (const [day, session] of weekOf(cycle, 4).entries()) {
    const expected = full[day] && movesOf(full[day]).map(({ sets }) => Math.max(1, Math.round(sets * 0.6)));
    if (String(movesOf(session).map(({ sets }) => sets)) !== String(expected))
      yield `${placeOf(session)} is not a deload to 60% of the sets`;
  }
};

export const cardio: Check = function* ({ profile, plan, cycle, previous }) {
  const [before, now] = [previous?.cycle, cycle].map((some) => some?.sessions[0]?.cardio);
  // Every ladder has three levels or more.
  if (
    before &&
    now &&
    now.rounds * now.workSec < before.rounds * before.workSec + (plan.memory.cardioCycles < 3 ? 1 : 0)
  )
    yield "cardio does not start above the last cycle's start";
  const lastWork = new Map<number, number>();
  for (const session of cycle.sessions) {
    const type = session.cardio?.type ?? "none";
    if (type !== profile.cardioType) yield `${placeOf(session)} has cardio "${type}"`;
    if (!session.cardio) continue;
    const { rounds, workSec, restSec } = session.cardio;
    const restFits = restSec === workSec || restSec === 2 * workSec;
    if (rounds < 6 || rounds > 10 || workSec < 30 || workSec > 60 || !restFits)
      yield `${placeOf(session)} has intervals of ${rounds} × ${workSec}/${restSec} s`;
    if (rounds * workSec <= (lastWork.get(session.dayNo) ?? 0))
      yield `${placeOf(session)}: cardio is no harder than the week before`;
    lastWork.set(session.dayNo, rounds * workSec);
  }
};
