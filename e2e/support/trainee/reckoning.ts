import type { Exercise } from "@workout/engine/catalog";

// The rules of docs/progression.md, worked out afresh from what a test typed. Nothing here may come from the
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

const HAIR = 1e-6;
const STEP = { kg: 2.5, lb: 5 };
const BAR = { kg: 20, lb: 45 };

const ladder = (from: number, to: number, step: number) =>
  Array.from({ length: (to - from) / step + 1 }, (_, rung) => from + rung * step);

function realLoads({ equipment: [carrier], loadType }: Exercise, unit: Unit): number[] {
  if (loadType !== "external") return ladder(0, 1000, STEP[unit]);
  if (carrier === "barbell") return ladder(BAR[unit], 1000, STEP[unit]);
  if (carrier === "dumbbell")
    return unit === "kg"
      ? [...ladder(1, 9, 1), ...ladder(10, 1000, 2.5)]
      : [...ladder(2.5, 17.5, 2.5), ...ladder(20, 1000, 5)];
  if (carrier === "kettlebell" && unit === "kg") return [...ladder(4, 14, 2), ...ladder(16, 1000, 4)];
  return ladder(STEP[unit], 1000, STEP[unit]);
}

export function roundedDown(exercise: Exercise, weight: number, unit: Unit): number {
  const loads = realLoads(exercise, unit);
  return loads.filter((load) => load <= weight + HAIR).pop() ?? loads[0];
}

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

/** The next weight, or null with no history. */
export function suggestion(exercise: Exercise, history: Outing[], phase: Phase, unit: Unit): number | null {
  const last = history.at(-1);
  if (!last) return null;
  const { weight } = last;
  const isAssisted = exercise.loadType === "assisted";
  const isBarbell = exercise.equipment[0] === "barbell" && exercise.loadType === "external";
  if (weight === 0 && !isAssisted) return 0;
  if (last.phase !== phase) {
    if (isAssisted) return weight;
    const reps = Math.min(Math.max(...last.counts) / countPerRep(exercise), last.phase.high);
    const converted = epley(weight, reps) / epley(1, phase.convertsFor);
    const real = roundedDown(exercise, Math.min(converted, weight * 1.15), unit);
    // Off a bar, the weight that was lifted counts as a real load.
    if (converted > weight - HAIR) return isBarbell ? real : Math.max(real, weight);
    return Math.min(real, weight);
  }
  const step = STEP[unit] * (["squat", "hinge"].includes(exercise.pattern) ? 2 : 1);
  if (topped(exercise, last)) return isAssisted ? Math.max(0, weight - step) : weight + step;
  const misses = run(history, ({ counts }) => Math.min(...counts) < phase.low * countPerRep(exercise));
  if (misses === 0 || misses % 2 === 1) return weight;
  if (isAssisted) return weight + step;
  return Math.max(nearestHalf(weight * 0.9), isBarbell ? BAR[unit] : 0);
}

/** The suggestion for someone who chose to ease back in, some days after their last weight. */
export function eased(exercise: Exercise, suggested: number, last: number, days: number, unit: Unit): number {
  if (days < 21) return suggested;
  return roundedDown(exercise, Math.min(suggested, last) * (days < 56 ? 0.9 : 0.8), unit);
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

/** 0 when the outing gives none. */
export const estimatedMax = (exercise: Exercise, { weight, counts }: Outing) =>
  isLoaded(exercise) ? epley(weight, Math.max(...counts)) : 0;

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

  const best = Math.max(...before.map((outing) => estimatedMax(exercise, outing)));
  if (best > 0 && estimatedMax(exercise, last) > best + HAIR)
    lines.push(`Estimated 1RM: ${nearestHalf(estimatedMax(exercise, last))} ${unit}`);
  return lines;
}
