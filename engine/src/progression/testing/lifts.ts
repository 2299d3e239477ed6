import { exerciseById } from "../../catalog";
import { plusDays } from "../../dates";
import { shownValue, weightOf } from "../../weights";
import { advise, adviceStateOf } from "..";

export const BENCH = "barbell-bench-press";
export const SQUAT = "barbell-back-squat";
export const STRENGTH = { repLow: 4, repHigh: 6 };
export const HYPERTROPHY = { repLow: 8, repHigh: 12 };
export const ENDURANCE = { repLow: 12, repHigh: 20 };
const LAST_DAY = "2027-01-04";

/** Sets at one weight, or at one each. A null is a skipped set. */
export const setsOf = (weight, reps, unit = "kg") =>
  reps.map((count, index) => ({
    ...weightOf(Array.isArray(weight) ? weight[index] : weight, unit),
    kind: "working",
    effort: null,
    reps: count ?? 0,
    status: count === null ? "skipped" : "done",
  }));

export const session = (weight, reps, { unit = "kg", ...rest } = {}) => ({
  date: LAST_DAY,
  ...HYPERTROPHY,
  plannedSets: reps.length,
  deload: false,
  sets: setsOf(weight, reps, unit),
  ...rest,
});

export const performanceOf = ({ date, sets, plannedSets, repLow, repHigh, deload }) => ({
  date,
  bodyMassKg: null,
  prescription: { sets: plannedSets, repLow, repHigh, deload },
  sets,
});

export function requestAfter(id, history, { daysLater = 3, ...rest } = {}) {
  const exercise = exerciseById(id);
  const adviceState = adviceStateOf(exercise, history.map(performanceOf));
  return { exercise, adviceState, date: plusDays(LAST_DAY, daysLater), unit: "kg", ...HYPERTROPHY, ...rest };
}

/** The advice, with its weight as shown and its alternatives' labels. */
export function adviceAfter(id, history, options = {}) {
  const request = requestAfter(id, history, options);
  const advice = advise(request);
  return {
    ...advice,
    shown: advice.weight && shownValue(advice.weight, request.unit),
    offered: advice.alternatives.map(({ label }) => label),
  };
}
