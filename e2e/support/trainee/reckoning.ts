import type { Exercise } from "@workout/engine/catalog";
// Not through the index, whose JSON imports Playwright cannot load.
import { isSmallLift } from "../../../engine/src/catalog/traits";

// The rules of docs/progression.md, worked out afresh from what a test typed. No rule here may come from the
// engine, or a wrong rule would agree with itself. Weights are in the trainee's unit.

export type Unit = "kg" | "lb";

export const PHASES = [
  { name: "Hypertrophy", low: 8, high: 12, convertsFor: 11 },
  { name: "Strength", low: 4, high: 6, convertsFor: 7 },
  { name: "Endurance", low: 12, high: 20, convertsFor: 17 },
];
export type Phase = (typeof PHASES)[number];

/** One exercise in one workout: every planned set, at one weight. Timed sets are counted in seconds. */
export interface Outing {
  phase: Phase;
  isDeload: boolean;
  weight: number;
  counts: number[];
}

/** What the trainee's notebook says of an exercise, and of the day. */
export interface Notes {
  exercise: Exercise;
  outings: Outing[];
  /** Every weight that any exercise has lifted from the same dumbbells or kettlebells. */
  sharedWeights: number[];
  unit: Unit;
  /** In the unit. */
  bodyMass: number;
  phase: Phase;
  isDeload: boolean;
  /** The longest recent gap between workouts since the exercise was last done. */
  daysOff: number;
}

const HAIR = 1e-6;
/** A drop that is midway between two loads takes the heavier. */
const TO_THE_HEAVIER = 1e-3;
const STEP = { kg: 2.5, lb: 5 };
const BARS: Record<string, Record<Unit, number>> = {
  barbell: { kg: 20, lb: 45 },
  trap_bar: { kg: 25, lb: 55 },
  ez_bar: { kg: 10, lb: 25 },
};
/** What an estimated 1RM takes the body to weigh when no mass is set. */
const ASSUMED_BODY_MASS = { kg: 72, lb: 72 / 0.45359237 };

const ladder = (from: number, to: number, step: number) =>
  Array.from({ length: (to - from) / step + 1 }, (_, rung) => from + rung * step);

const barOf = ({ equipment, loadType }: Exercise, unit: Unit) =>
  loadType === "external" ? BARS[equipment[0]]?.[unit] : undefined;

function usualLoads(exercise: Exercise, unit: Unit): number[] {
  const [carrier] = exercise.equipment;
  if (exercise.loadType !== "external") return ladder(0, 1000, STEP[unit]);
  if (carrier === "dumbbell")
    return unit === "kg"
      ? [...ladder(1, 9, 1), ...ladder(10, 1000, 2.5)]
      : [...ladder(2.5, 17.5, 2.5), ...ladder(20, 1000, 5)];
  if (carrier === "kettlebell" && unit === "kg") return [...ladder(4, 14, 2), ...ladder(16, 1000, 4)];
  return ladder(barOf(exercise, unit) ?? STEP[unit], 1000, STEP[unit]);
}

/** The middle gap between the six weights nearest to the working one, where a rack could have it as its step. */
function stepShown(
  weights: number[],
  working: number,
  usualStep: number,
  widest: number,
): number | undefined {
  const near = [...new Set(weights)]
    .sort((a, b) => Math.abs(a - working) - Math.abs(b - working) || a - b)
    .slice(0, 6);
  near.sort((a, b) => a - b);
  const gaps = near
    .slice(1)
    .map((weight, at) => weight - near[at])
    .filter((gap) => gap >= 0.75 * usualStep);
  gaps.sort((a, b) => a - b);
  const [lower, upper] = [gaps[Math.ceil(gaps.length / 2) - 1], gaps[Math.floor(gaps.length / 2)]];
  const gap = upper - lower > 1 ? lower : upper;
  return gap <= Math.min(widest, working * (gaps.length > 1 ? 1 / 3 : 0.15) + HAIR) ? gap : undefined;
}

/** A usual gym's loads, or those that the weights lifted so far show. */
function realLoads({ exercise, outings, sharedWeights, unit }: Notes, working: number): number[] {
  const usual = usualLoads(exercise, unit);
  if (barOf(exercise, unit) || working === 0) return usual;
  const carrier = exercise.equipment[0] as string;
  const own = outings.map(({ weight }) => weight).filter(Boolean);
  const known = [...new Set([...own, ...sharedWeights])];
  const next = usual.findIndex((load) => load > working);
  const usualStep = usual[next] - usual[next - 1];
  const widest = ({ dumbbell: { kg: 5, lb: 10 }, kettlebell: { kg: 4, lb: 9 } }[carrier] ?? {
    kg: 10,
    lb: 20,
  })[unit];
  const isOfEvenRack =
    carrier === "dumbbell" && unit === "kg" && !usual.includes(working) && working % 2 === 0;
  const step =
    stepShown(own, working, usualStep, widest) ??
    stepShown(known, working, usualStep, usualStep) ??
    (isOfEvenRack ? 2 : usualStep);
  const guessed =
    step === usualStep ? usual : ladder(working % step, 1000, step).filter((load) => load >= step / 2);
  const clearance = step * (step === usualStep ? 0.25 : 0.75);
  const loads = [
    ...known,
    ...guessed.filter((load) => known.every((weight) => Math.abs(weight - load) >= clearance)),
  ];
  return [...(exercise.loadType === "external" ? [] : [0]), ...loads].sort((a, b) => a - b);
}

const atMost = (loads: number[], weight: number) =>
  loads.filter((load) => load <= weight + HAIR).pop() ?? loads[0];

export const roundedDown = (exercise: Exercise, weight: number, unit: Unit) =>
  atMost(usualLoads(exercise, unit), weight);

/** The lighter on a tie. */
const nearest = (loads: number[], weight: number): number | undefined =>
  loads.toSorted((a, b) => Math.abs(a - weight) - Math.abs(b - weight) + (a - b) * HAIR)[0];

export const nearestHalf = (value: number) => Math.round(value * 2 + HAIR) / 2;
export const countPerRep = (exercise: Exercise) => (exercise.timed ? 5 : 1);

const epley = (weight: number, reps: number) => weight * (1 + reps / 30);
const isLoaded = (exercise: Exercise) => !exercise.timed && exercise.loadType !== "assisted";

const topped = (exercise: Exercise, { counts, phase }: Outing) =>
  Math.min(...counts) >= phase.high * countPerRep(exercise);

/** How many outings in a row, ending with the last and in its phase, pass the test. */
function run(history: Outing[], passes: (outing: Outing) => boolean): number {
  const { phase } = history.at(-1)!;
  return history.length - 1 - history.findLastIndex((outing) => outing.phase !== phase || !passes(outing));
}

/** The suggestion, and the load in the field. Null with no history. These trainees add no weight to their bodies. */
export function advice(notes: Notes): { suggestion: number; load: number } | null {
  const { exercise, outings, phase, unit, bodyMass, daysOff } = notes;
  const full = outings.filter(({ isDeload }) => !isDeload);
  const last = full.at(-1) ?? outings.at(-1);
  if (!last) return null;
  if (exercise.loadType === "bodyweight") return { suggestion: 0, load: 0 };

  // An assisted move is reckoned in what is left of the body, so that more is always harder.
  const isAssisted = exercise.loadType === "assisted";
  const flip = (weight: number) => (isAssisted ? Math.round((bodyMass - weight) * 1e4) / 1e4 : weight);
  const loads = realLoads(notes, last.weight)
    .map(flip)
    .sort((a, b) => a - b);
  const working = flip(last.weight);
  const lighterNear = (from: number, weight: number) =>
    nearest(
      loads.filter((load) => load < from - HAIR),
      weight,
    ) ?? from;
  const step = STEP[unit] * (["squat", "hinge"].includes(exercise.pattern) ? 2 : 1);
  const counts = last.counts.map((count) => count / countPerRep(exercise));
  const misses = last.isDeload
    ? 0
    : run(full, (outing) => Math.min(...outing.counts) < phase.low * countPerRep(exercise));
  let [suggestion, load] = [working, working];

  if (last.phase !== phase) {
    const converted =
      epley(working, Math.min(Math.max(...counts), last.phase.high)) / epley(1, phase.convertsFor);
    const real = atMost(loads, Math.min(converted, working * 1.15));
    const staysPut = last.isDeload || (phase.high <= 6 && isSmallLift(exercise));
    suggestion = load =
      converted < working - HAIR ? Math.min(real, working) : staysPut ? working : Math.max(real, working);
  } else if (!last.isDeload && topped(exercise, last) && last.weight > 0) {
    suggestion = Math.min(working + step, isAssisted ? bodyMass : Infinity);
    const heavier = loads.filter((one) => one > working + HAIR);
    load = nearest(heavier, suggestion)!;
    if (Math.max(load, suggestion) > working * 1.25 + HAIR) load = heavier[0];
    else if (!isAssisted && ["machine", "cable"].includes(exercise.equipment[0])) {
      const used = outings.map(({ weight }) => weight);
      const beyond = heavier[heavier.indexOf(load) + 1];
      if (!used.includes(load) && used.includes(beyond) && beyond <= working * 1.25 + HAIR) load = beyond;
    }
    const repsNeeded = Math.min(phase.high + 8, 30 * (epley(load / working, phase.low) - 1));
    if (load > (working * 4) / 3 + HAIR && Math.min(...counts) < repsNeeded - HAIR) load = working;
  } else if (misses > 0 && misses % 2 === 0) {
    suggestion = isAssisted
      ? working - step
      : Math.max(nearestHalf(working * 0.9), barOf(exercise, unit) ?? 0);
    load = suggestion < working ? lighterNear(working, suggestion + TO_THE_HEAVIER) : working;
  }

  const share = daysOff >= 240 ? 0.7 : daysOff >= 56 ? 0.8 : daysOff >= 21 ? 0.9 : null;
  const base = last.phase === phase ? working : load;
  if (share) load = Math.min(load, lighterNear(base, base * share));
  else if (notes.isDeload) load = Math.min(load, working);
  return { suggestion: flip(suggestion), load: flip(load) };
}

/** Whether the last outing earns the next step of the chain, if the trainee can take it. */
export function hasOutgrown(exercise: Exercise, history: Outing[]): boolean {
  const { counts, phase, isDeload } = history.at(-1)!;
  if (exercise.loadType === "bodyweight" && Math.max(...counts) > (phase.high + 5) * countPerRep(exercise))
    return true;
  const working = history.filter((outing) => !outing.isDeload);
  return !isDeload && run(working, (outing) => outing.weight > 0 && topped(exercise, outing)) >= 2;
}

export function volume(exercise: Exercise, { weight, counts }: Outing): number {
  const copies = (exercise.perHand ? 2 : 1) * (exercise.unilateral ? 2 : 1);
  return isLoaded(exercise) ? sum(counts) * weight * copies : 0;
}

const countsTheBody = ({ id, loadType }: Exercise) =>
  loadType === "assisted" ||
  (loadType === "bodyweight" && /(^dip|pull-up|chin-up)$/.test(id) && !id.startsWith("band"));

/** 0 when the outing gives none. */
export function estimatedMax(exercise: Exercise, { weight, counts }: Outing, unit: Unit): number {
  const body = countsTheBody(exercise) ? ASSUMED_BODY_MASS[unit] : 0;
  return exercise.timed
    ? 0
    : epley(exercise.loadType === "assisted" ? body - weight : body + weight, Math.max(...counts));
}

export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

export const volumeWords = (value: number, unit: string) =>
  `${Math.round(value + 1e-6)
    .toLocaleString("en")
    .replace(/,/g, "\u202f")} ${unit}`;

export function loadWords({ loadType }: Exercise, weight: number, unit: Unit): string {
  if (weight === 0) return "bodyweight";
  return `${loadType === "bodyweight" ? "+" : ""}${weight} ${unit}${loadType === "assisted" ? " of help" : ""}`;
}

/** Summary's lines for the records that the last outing broke. */
export function records(exercise: Exercise, history: Outing[], unit: Unit): string[] {
  const [before, last] = [history.slice(0, -1), history.at(-1)!];
  if (before.length === 0) return [];
  const isAssisted = exercise.loadType === "assisted";
  const effort = ({ weight }: Outing) => (isAssisted ? -weight : weight);
  const most = (outings: Outing[]) => Math.max(0, ...outings.flatMap(({ counts }) => counts));
  const load = loadWords(exercise, last.weight, unit);
  const lines: string[] = [];

  if (before.every((outing) => effort(outing) < effort(last)))
    lines.push(`${isAssisted ? "Least help" : "Heaviest weight"}: ${load}`);

  // A rep record is set at a weight whose best count no harder weight has matched.
  const atWeight = most(before.filter((outing) => effort(outing) === effort(last)));
  const above = most(before.filter((outing) => effort(outing) > effort(last)));
  if (atWeight > above && most([last]) > atWeight) {
    const isBare = last.weight === 0 && !isAssisted;
    const count = `${most([last])}${exercise.timed ? " s" : isBare ? " reps" : ""}`;
    lines.push(`${exercise.timed ? "Longest time" : "Most reps"}: ${count}${isBare ? "" : ` × ${load}`}`);
  }

  const best = Math.max(...before.map((outing) => estimatedMax(exercise, outing, unit)));
  if (exercise.loadType === "external" && best > 0 && estimatedMax(exercise, last, unit) > best + HAIR)
    lines.push(`Estimated 1RM: ${nearestHalf(estimatedMax(exercise, last, unit))} ${unit}`);
  return lines;
}
