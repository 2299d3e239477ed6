import { maxFactor } from "../src/progression";
import { showsStrength } from "../src/progression/firstWeight";
import { DEFAULT_BODY_MASS_KG, resistanceKg } from "../src/progression/resistance";
import { kindOf, typicalShareOf, type Ratios } from "../src/progression/typicalWeights";
import type { Lifted, LifterLog } from "./logs";
import { median } from "./median";

/** A correction is kept only if it pools this many lifters. */
const LEAST_LIFTERS = 3;
/** The starting guess counts as this many lifters. */
const PRIOR_LIFTERS = { kind: 2, exercise: 4 };
/** No lifter counts as further than this from the rest, in log units. */
const MOST_RESIDUAL = 0.5;
const ROUNDS = 4;
const MOST_REPS_COUNTED = 20;

/** The weight for ten reps that a session's best set implies. Exports hold no body mass. */
export const tenRepKgOf = ({ exercise, sets }: Lifted): number =>
  Math.max(
    ...sets.map(
      ({ weightKg, reps }) =>
        resistanceKg(exercise, weightKg, DEFAULT_BODY_MASS_KG.other) *
        maxFactor(Math.min(reps, MOST_REPS_COUNTED)),
    ),
  ) / maxFactor(10);

/** A lifter's usual 10-rep weight on each exercise. */
export function usualWeightsOf(log: LifterLog) {
  const sessions = log.flatMap(({ lifts }) => lifts).filter(({ exercise }) => showsStrength(exercise));
  return [...new Set(sessions.map(({ exercise }) => exercise))]
    .map((exercise) => ({
      exercise,
      kg: median(sessions.filter((lift) => lift.exercise === exercise).map(tenRepKgOf)),
    }))
    .filter(({ kg }) => kg > 0);
}

type UsualWeights = ReturnType<typeof usualWeightsOf>;

const mean = (values: number[], zeros = 0) =>
  values.reduce((sum, value) => sum + value, 0) / (values.length + zeros);

/**
 * Corrects the typical shares so that each lifter's lifts agree on how strong that lifter is: first each kind of
 * exercise, then each exercise, both shrunk towards the starting guess.
 */
export function fitRatios(lifters: readonly UsualWeights[]): Ratios {
  const ratios: Ratios = {};
  for (let round = 0; round < ROUNDS; round++) {
    for (const by of ["kind", "exercise"] as const) {
      const pooled = new Map<string, number[]>();
      for (const weights of lifters) {
        const levels = weights.map(({ exercise, kg }) => Math.log(kg / typicalShareOf(exercise, ratios)));
        const level = median(levels);
        const own = new Map<string, number[]>();
        weights.forEach(({ exercise }, index) => {
          const key = by === "kind" ? kindOf(exercise) : exercise.id;
          const residual = Math.max(
            -MOST_RESIDUAL,
            Math.min(MOST_RESIDUAL, (levels[index] ?? level) - level),
          );
          own.set(key, [...(own.get(key) ?? []), residual + Math.log(ratios[key] ?? 1)]);
        });
        for (const [key, values] of own) pooled.set(key, [...(pooled.get(key) ?? []), mean(values)]);
      }
      for (const [key, values] of pooled) {
        if (values.length >= LEAST_LIFTERS)
          ratios[key] = Number(Math.exp(mean(values, PRIOR_LIFTERS[by])).toFixed(2));
      }
    }
  }
  return Object.fromEntries(Object.entries(ratios).sort(([a], [b]) => (a < b ? -1 : 1)));
}
