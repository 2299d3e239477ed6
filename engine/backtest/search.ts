import { advise, maxFactor, nextSet, type AdviceRequest, type LoggedSet } from "../src/progression";
import type { Weight } from "../src/weights";

const SETS = 3;
/** A working weight allows the range of 8–12, from one rep under it to five over. */
const REPS_ALLOWED = { least: 7, most: 17 };

/** Plays a first session for a lifter whose 10-rep weight is known, who starts from `first` and answers each tap honestly. */
export function isFoundInThreeSets(request: AdviceRequest, first: Weight, tenRepKg: number): boolean {
  const advice = advise(request);
  const sets: LoggedSet[] = [];
  while (sets.length < SETS) {
    const weight = nextSet(request, advice, sets, SETS).weight ?? first;
    const possible = Math.round(30 * ((tenRepKg * maxFactor(10)) / weight.weightKg - 1));
    if (possible >= REPS_ALLOWED.least && possible <= REPS_ALLOWED.most) return true;
    const effort = possible > REPS_ALLOWED.most ? "easy" : "hard";
    const reps = Math.max(0, Math.min(possible, request.repHigh));
    sets.push({ ...weight, kind: "working", status: "done", reps, effort });
  }
  return false;
}
