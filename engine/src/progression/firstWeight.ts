import { isExerciseId, type Exercise, type Muscle } from "../catalog";
import { daysBetween, laterOf, type LocalDate } from "../dates";
import type { Profile, Unit } from "../profile";
import { isHeavier, isOwnRack, loadAtLeast, nearestLoad, usesBar, type Rack, type Weight } from "../weights";
import { basisOf } from "./adviceState";
import { easingOn } from "./breaks";
import fittedRatios from "./fittedRatios.json";
import { bodyMassOf, loadingOf, noHarderThan } from "./loading";
import { maxFactor, middleOf } from "./reps";
import { liftsTheBody, loggedKgFor, resistanceKg } from "./resistance";
import { estimatedMaxOf } from "./suggestion";
import type { AdviceRequest, FirstWeight, LiftedExercise } from "./types";
import { isFreeWeight, kindOf, typicalShareOf, type Ratios } from "./typicalWeights";
import { formatLoad } from "./wording";

/** A man's 10-rep bench press as a share of his body mass. */
const BENCH_SHARES: Record<Profile["experience"], number> = {
  beginner: 0.52,
  intermediate: 0.85,
  advanced: 1,
};
/** Beside a man of the same mass. */
const GENDER_SHARES = {
  male: { upper: 1, lower: 1 },
  other: { upper: 0.85, lower: 0.9 },
  female: { upper: 0.62, lower: 0.8 },
};
/** Mass past this is taken to add no strength. */
const MOST_BODY_MASS_KG = 95;

/** How much a logged lift says about a new one, and what the profile says beside them. */
const SAY = {
  sameKind: 12,
  sameMovement: 6,
  sameMuscle: 3,
  sameHalf: 1,
  otherHalf: 0.3,
  freeWeight: 2,
  sameEquipment: 3,
  profile: 3,
};
/** A lift last done this long before the latest has half its say. */
const STALE_DAYS = 60;
/** People start a new lift below their level: this far, in log units, towards the lightest they have used on another. */
const PULL_OF_LIGHTEST = 0.3;
/** The like allowance for the profile, which has no lightest set. */
const PROFILE_START_SHARE = 0.9;
/** No lift counts as further than this from the others, in log units: it may be a typo, or an odd machine. */
const MOST_DISAGREEMENT = 0.4;
/** The share of the estimate that is offered. A stack's numbers are the least sure. */
const CAUTION = { freeWeight: 0.82, stack: 0.77 };

/** The short and fixed bars that most gyms keep beside the standard one. */
const LIGHT_BARS: Record<Unit, Rack> = {
  kg: { unit: "kg", loads: [10, 15], step: null },
  lb: { unit: "lb", loads: [20, 30], step: null },
};

const LOWER_BODY: readonly Muscle[] = [
  "glutes",
  "quads",
  "hamstrings",
  "adductors",
  "calves",
  "tibialis",
  "lower_back",
];
const halfOf = ({ muscles }: Exercise) => (LOWER_BODY.includes(muscles[0]) ? "lower" : "upper");

/** Whether an exercise's logged weights measure strength, and can be compared with other lifts'. */
export const showsStrength = (exercise: Exercise): boolean =>
  isExerciseId(exercise.id) &&
  !exercise.timed &&
  (exercise.loadType === "external" || liftsTheBody(exercise));

function kinshipOf(source: Exercise, target: Exercise): number {
  const closeness =
    source.movement === target.movement
      ? SAY[kindOf(source) === kindOf(target) ? "sameKind" : "sameMovement"]
      : source.muscles[0] === target.muscles[0]
        ? SAY.sameMuscle
        : SAY[halfOf(source) === halfOf(target) ? "sameHalf" : "otherHalf"];
  return closeness * (isFreeWeight(source) ? SAY.freeWeight : 1);
}

/** What one lift, or the profile, says of the trainee's strength: the log of the 10-rep bench press that it implies. */
interface Evidence {
  source: Exercise | null;
  level: number;
  /** The closest lift is the one that is named. */
  kinship: number;
  say: number;
}

function evidenceIn(
  request: AdviceRequest,
  { exercise, adviceState }: LiftedExercise,
  latest: LocalDate,
  ratios: Ratios,
): Evidence[] {
  const basis = basisOf(adviceState);
  if (!showsStrength(exercise) || basis.prescription?.deload) return [];
  const tenRepKg = estimatedMaxOf(exercise, basis, bodyMassOf(request)) / maxFactor(10);
  if (tenRepKg <= 0) return [];
  const lightestKg = (exercise.loadType === "external" && adviceState.lightest?.weightKg) || tenRepKg;
  const startKg = tenRepKg * (lightestKg / tenRepKg) ** PULL_OF_LIGHTEST;
  const kinship = kinshipOf(exercise, request.exercise);
  const equipment = exercise.equipment[0] === request.exercise.equipment[0] ? SAY.sameEquipment : 1;
  const say = (kinship * equipment) / (1 + daysBetween(basis.date, latest) / STALE_DAYS);
  return [{ source: exercise, level: Math.log(startKg / typicalShareOf(exercise, ratios)), kinship, say }];
}

function profileEvidence(request: AdviceRequest): Evidence {
  const { gender, experience } = request.trainee;
  const share = BENCH_SHARES[experience] * GENDER_SHARES[gender][halfOf(request.exercise)];
  return {
    source: null,
    level: Math.log(PROFILE_START_SHARE * share * Math.min(bodyMassOf(request), MOST_BODY_MASS_KG)),
    kinship: 0,
    say: SAY.profile,
  };
}

/** The mean level by say, with each pulled to within reach of the median. */
function levelOf(evidence: readonly Evidence[]): number {
  const total = evidence.reduce((sum, { say }) => sum + say, 0);
  let below = 0;
  const median = [...evidence]
    .sort((a, b) => a.level - b.level)
    .find(({ say }) => (below += say) >= total / 2);
  const centre = median?.level ?? 0;
  const offset = ({ level }: Evidence) =>
    Math.max(-MOST_DISAGREEMENT, Math.min(MOST_DISAGREEMENT, level - centre));
  return centre + evidence.reduce((sum, one) => sum + one.say * offset(one), 0) / total;
}

/** "Lat Pulldown" as it stands in a sentence. Names and letters keep their capitals. */
const inSentence = (name: string) =>
  name.replace(/\b(?!Romanian|Bulgarian|Arnold|Smith|Pendlay|Zercher)[A-Z](?=[a-z])/g, (letter) =>
    letter.toLowerCase(),
  );

/**
 * A cautious weight for an exercise with no history, from the trainee's other lifts and profile. Null for a
 * bodyweight move. `isTooHeavy` says that even the lightest load is likely to be more than the range allows.
 */
export function firstWeightFor(
  request: AdviceRequest,
  ratios: Ratios = fittedRatios,
): (FirstWeight & { isTooHeavy: boolean }) | null {
  const { exercise, log, unit, date, workoutDates, ownEquipment = null } = request;
  if (exercise.loadType === "bodyweight") return null;
  const latest = log.reduce((day, { adviceState }) => laterOf(day, basisOf(adviceState).date), "");
  const lifts = log.flatMap((lifted) => evidenceIn(request, lifted, latest, ratios));
  const evidence = [...lifts, profileEvidence(request)];
  const { source } = evidence.reduce((best, one) => (one.kinship > best.kinship ? one : best));

  const lastDone = log.find((lifted) => lifted.exercise === source)?.adviceState.last.date;
  const form = 1 - ((lastDone && easingOn(date, lastDone, workoutDates)?.percent) || 0) / 100;
  const maxKg = Math.exp(levelOf(evidence)) * typicalShareOf(exercise, ratios) * maxFactor(10) * form;
  // A heavy range is no place to guess, so it starts with the weight for ten.
  const cautious =
    (maxKg / maxFactor(Math.max(10, middleOf(request)))) *
    CAUTION[isFreeWeight(exercise) ? "freeWeight" : "stack"];

  const bodyMassKg = bodyMassOf(request);
  const kg = loggedKgFor(exercise, cautious, bodyMassKg);
  const loading = loadingOf(request, kg);
  const lightest = noHarderThan(loading, kg) ?? loadAtLeast(loading.rack, 0);
  if (!lightest) return null;
  const isTooHeavy =
    resistanceKg(exercise, lightest.weightKg, bodyMassKg) * maxFactor(request.repLow) > maxKg;
  const offer = (weight: Weight, basis: string) => ({
    weight,
    label: `Try ${formatLoad(exercise, weight, unit)}, ${basis}`,
    isTooHeavy,
  });
  if (!usesBar(exercise) || lightest.weightKg <= kg) {
    return offer(lightest, source ? `from your ${inSentence(source.name)}` : "from your experience and size");
  }
  const hasLightBars = exercise.equipment[0] === "barbell" && !ownEquipment?.bar && !isOwnRack(loading.rack);
  const lightBar = isTooHeavy && hasLightBars && nearestLoad(LIGHT_BARS[unit], kg);
  return lightBar && isHeavier(lightest, lightBar)
    ? offer(lightBar, "on a light bar")
    : offer(lightest, "the empty bar");
}
