import { exerciseById } from "../../catalog";
import { plusDays } from "../../dates";
import { noOwnEquipment, shownValue, weightOf } from "../../weights";
import { adviceStateOf, advise, nextSet } from "..";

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

/** Work with no prescription. */
export const imported = (weight, reps, rest = {}) => session(weight, reps, { plannedSets: null, ...rest });

/** Sets with the effort tapped on the last of them. */
export const felt = (effort, sets) =>
  sets.map((set, index) => (index === sets.length - 1 ? { ...set, effort } : set));

export const owning = (list, unit = "kg") => ({ ownEquipment: { ...noOwnEquipment(unit), ...list } });

export const performanceOf = ({ date, sets, plannedSets, repLow, repHigh, deload, bodyMassKg = null }) => ({
  date,
  bodyMassKg,
  prescription: plannedSets === null ? null : { sets: plannedSets, repLow, repHigh, deload },
  sets,
});

function lifted(id, history) {
  const exercise = exerciseById(id);
  return { exercise, adviceState: adviceStateOf(exercise, history.map(performanceOf)) };
}

/** `others` holds the histories of other exercises, by id. */
export function requestAfter(id, history, { daysLater = 3, others = {}, trainee = {}, ...rest } = {}) {
  return {
    ...lifted(id, history),
    date: plusDays(LAST_DAY, daysLater),
    unit: "kg",
    ...HYPERTROPHY,
    trainee: { gender: "male", experience: "intermediate", bodyMassKg: 80, ...trainee },
    deload: false,
    workoutDates: [LAST_DAY],
    log: Object.entries(others).map(([other, sessions]) => lifted(other, sessions)),
    ...rest,
  };
}

/** The advice, with its suggestion as `shown`, its load as `field` and its options' labels. */
export function adviceAfter(id, history, options = {}) {
  const request = requestAfter(id, history, options);
  const advice = advise(request);
  return {
    ...advice,
    shown: advice.weight && shownValue(advice.weight, request.unit),
    field: advice.load && shownValue(advice.load, request.unit),
    offered: advice.options.map(({ label }) => label),
  };
}

/** The fields after today's sets. */
export function fieldsAfter(id, history, today, { sets = 3, ...options } = {}) {
  const request = requestAfter(id, history, options);
  const next = nextSet(request, advise(request), today, sets);
  return {
    ...next,
    weight: next.weight && shownValue(next.weight, request.unit),
    offered: next.options.map(({ label }) => label),
  };
}

/** The weight of each set, for a trainee who logs whatever the fields hold. */
export function weightsTaken(id, history, { sets = 3, ...options } = {}) {
  const today = [];
  while (today.length < sets) {
    const { weight, reps } = fieldsAfter(id, history, today, { sets, ...options });
    today.push(...setsOf(weight, [reps]));
  }
  return today.map((set) => set.weightKg);
}
