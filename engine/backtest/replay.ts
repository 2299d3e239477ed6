import { adviceStateAfter, advise, type AdviceRequest, type LiftedExercise } from "../src/progression";
import { firstWeightFor } from "../src/progression/firstWeight";
import type { Ratios } from "../src/progression/typicalWeights";
import { tenRepKgOf } from "./fit";
import { isFoundInThreeSets } from "./search";
import type { Lifted, LifterLog } from "./logs";

/** Exports hold no plan and no profile, so every session is judged in this range, for this trainee. */
const RANGE = { repLow: 8, repHigh: 12 };
const TRAINEE = { gender: "other", experience: "intermediate", bodyMassKg: null } as const;

/** A weight within this of a logged one is that weight, since some exports round converted pounds. */
const SAME_KG = 0.1;
/** Only a lift later taken this much higher shows which weights lie above the working one. */
const LATER_GAIN = 1.3;
const RAMP_TOP_SHARE = 0.9;
const EARLY_SESSIONS = 3;

/** One entry for each case that a measure counts. */
export interface Findings {
  stepsOnUsedWeight: boolean[];
  stepsOverAThird: boolean[];
  toppedAddingWeight: boolean[];
  rampsAnsweredLow: boolean[];
  newLiftsOffered: boolean[];
  /** Each first weight as a share of the 10-rep weight of that first session. */
  firstWeightShares: number[];
  /** The same, of the best 10-rep weight in the lift's first sessions, since the very first is often a try-out. */
  earlyBestShares: number[];
  /** Whether the third set, after two honest effort taps, is at a working weight. */
  foundInThreeSets: boolean[];
}

const heaviestOf = ({ sets }: Lifted) => Math.max(...sets.map(({ weightKg }) => weightKg));

const isLoaded = (lift: Lifted) =>
  lift.exercise.loadType === "external" && !lift.exercise.timed && heaviestOf(lift) > 0;

/** Asks for advice around every session of a log, with no tap and only what had been logged by then. */
export function replayLog(workouts: LifterLog, ratios: Ratios): Findings {
  const found: Findings = {
    stepsOnUsedWeight: [],
    stepsOverAThird: [],
    toppedAddingWeight: [],
    rampsAnsweredLow: [],
    newLiftsOffered: [],
    firstWeightShares: [],
    earlyBestShares: [],
    foundInThreeSets: [],
  };
  const states = new Map<string, LiftedExercise>();
  const allLifts = workouts.flatMap(({ lifts }) => lifts);
  const sessionsOf = (lift: Lifted) => allLifts.filter(({ exercise }) => exercise === lift.exercise);

  function judgeFirstWeight(lift: Lifted, request: AdviceRequest) {
    const first = firstWeightFor(request, ratios);
    found.newLiftsOffered.push(first !== null);
    if (!first) return;
    const early = sessionsOf(lift).slice(0, EARLY_SESSIONS);
    found.firstWeightShares.push(first.weight.weightKg / tenRepKgOf(lift));
    found.earlyBestShares.push(first.weight.weightKg / Math.max(...early.map(tenRepKgOf)));
    found.foundInThreeSets.push(isFoundInThreeSets(request, first.weight, tenRepKgOf(lift)));
  }

  function judgeAdvice(lift: Lifted, request: AdviceRequest) {
    const { action, load } = advise(request);
    const [loadKg, workingKg, topKg] = [
      load?.weightKg ?? 0,
      request.adviceState?.working.weightKg ?? 0,
      heaviestOf(lift),
    ];
    const isRamp =
      (lift.sets[0]?.weightKg ?? topKg) < topKg &&
      lift.sets.some(({ weightKg, reps }) => weightKg === topKg && reps >= RANGE.repLow);
    if (isRamp) found.rampsAnsweredLow.push(loadKg < topKg * RAMP_TOP_SHARE - SAME_KG);
    if (action !== "increase") return;
    found.toppedAddingWeight.push(loadKg > workingKg);
    if (loadKg <= workingKg) return;
    found.stepsOverAThird.push(loadKg > (workingKg * 4) / 3 + SAME_KG);
    const sessions = sessionsOf(lift);
    if (
      sessions.slice(sessions.indexOf(lift) + 1).some((later) => heaviestOf(later) >= workingKg * LATER_GAIN)
    ) {
      found.stepsOnUsedWeight.push(
        sessions.some(({ sets }) => sets.some(({ weightKg }) => Math.abs(weightKg - loadKg) < SAME_KG)),
      );
    }
  }

  for (const { date, lifts } of workouts) {
    for (const lift of lifts) {
      // As in the player, the exercises done earlier today are in the log.
      const log = [...states.values()];
      const { exercise, sets } = lift;
      const before = states.get(exercise.id)?.adviceState ?? null;
      const prescription = { ...RANGE, sets: sets.length, deload: false };
      const adviceState = adviceStateAfter(exercise, before, { date, bodyMassKg: null, prescription, sets });
      if (adviceState) states.set(exercise.id, { exercise, adviceState });
      if (!adviceState || !isLoaded(lift)) continue;
      const { unit } = adviceState.working;
      const request = {
        exercise,
        ...RANGE,
        date,
        unit,
        trainee: TRAINEE,
        deload: false,
        workoutDates: [date],
        log,
      };
      if (!before) judgeFirstWeight(lift, { ...request, adviceState: null });
      judgeAdvice(lift, { ...request, adviceState });
    }
  }
  return found;
}
