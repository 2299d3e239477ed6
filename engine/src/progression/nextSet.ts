import { isSameWeight, usesStack, type Weight } from "../weights";
import { liftOf } from "./lift";
import { BIG_STEP, lastEffortOf } from "./load";
import {
  easedBy,
  harderNear,
  hardnessOf,
  isOverDouble,
  loadingOf,
  noHarderThan,
  noWeight,
  scaledKg,
  type Loading,
} from "./loading";
import { weightIn, workingSets, type LoggedSet } from "./performance";
import { countOf, FAR_OVER_REPS, maxFactor, middleOf, repsOf, shownCountOf } from "./reps";
import { easierOf, hardestOf, isHarder, isUnloaded } from "./resistance";
import { shapedSets, type ShapedSet } from "./shape";
import type { Advice, AdviceOption, AdviceRequest } from "./types";
import { formatCount, formatLoad, optionFor } from "./wording";

/** What the fields hold for the next working set. */
export interface NextSet {
  /** Null until a first weight is entered. */
  weight: Weight | null;
  /** Seconds on a timed move. */
  reps: number;
  /** Why the weight is not the last set's, or why another is on offer. */
  note: string | null;
  options: AdviceOption[];
}

/** Under this share of the range's bottom, the weight moves without being asked. */
const FAR_UNDER_SHARE = 0.7;
const TOO_HARD_FACTOR = 0.87;
/**
 * A first weight is cautious, and two taps must make up for that, the more so on a stack, where the guess is rougher
 * and a short set is safe. Once the weight is known, "too easy" means a little.
 */
const TOO_EASY = {
  first: { factor: 1.3, most: 1.4 },
  firstOnStack: { factor: 1.4, most: 1.5 },
  later: { factor: 1.1, most: BIG_STEP },
};

/** The weight that last time's shape, or else the set just done, leads to. */
function following(loading: Loading, last: LoggedSet, planned?: ShapedSet, next?: ShapedSet): Weight {
  const { exercise } = loading;
  const lifted = weightIn(last);
  if (!planned || !next || isSameWeight(planned.weight, next.weight)) return lifted;
  if (isHarder(exercise, next.weight, planned.weight))
    return hardestOf(exercise, [next.weight, lifted]) ?? lifted;
  return easierOf(exercise, next.weight, lifted);
}

/** The factor on a set's weight that should put the next set in the middle of the range. */
const factorIntoRange = (loading: Loading, { reps }: LoggedSet): number =>
  maxFactor(repsOf(loading.exercise, reps)) / maxFactor(middleOf(loading));

/** The real load nearest to `factor` times a set, but at most `most` times; failing that, the next there is. */
function raisedBy(loading: Loading, last: LoggedSet, factor: number, most: number): Weight | null {
  const nearest = harderNear(loading, last, scaledKg(loading, last, Math.min(factor, most)));
  const capped = noHarderThan(loading, scaledKg(loading, last, most));
  const weight =
    nearest && capped && isHarder(loading.exercise, capped, last)
      ? easierOf(loading.exercise, nearest, capped)
      : nearest;
  return weight && !isOverDouble(loading, weight, last) ? weight : null;
}

type Move = { weight: Weight; because: string; isOnlyOffered: boolean } | null;

function lighterAfter(loading: Loading, last: LoggedSet): Move {
  const { exercise, repLow } = loading;
  const reps = repsOf(exercise, last.reps);
  const isShort = reps < repLow;
  if (!isShort && last.effort !== "hard") return null;
  const isHard = last.effort === "hard";
  const factor = Math.min(isShort ? factorIntoRange(loading, last) : 1, isHard ? TOO_HARD_FACTOR : 1);
  return {
    weight: easedBy(loading, weightIn(last), factor),
    because: isHard ? "That felt too hard" : `${formatCount(exercise, last.reps)} fell short of the range`,
    isOnlyOffered: !isHard && reps >= repLow * FAR_UNDER_SHARE,
  };
}

function heavierAfter(loading: Loading, last: LoggedSet, goal: number): Move {
  const { exercise, repHigh, adviceState, deload } = loading;
  const isEasy = last.effort === "easy";
  const isFarOver =
    last.effort === null && last.reps >= Math.max(goal, countOf(exercise, repHigh + FAR_OVER_REPS));
  // A deload is meant to feel easy.
  if (!(isEasy || isFarOver) || (deload && adviceState) || isUnloaded(exercise, last)) return null;
  const stage = adviceState ? "later" : usesStack(exercise) ? "firstOnStack" : "first";
  const { factor, most } = isEasy ? TOO_EASY[stage] : { factor: 1, most: BIG_STEP };
  const weight = raisedBy(loading, last, Math.max(factorIntoRange(loading, last), factor), most);
  return (
    weight && {
      weight,
      because: isEasy ? "That felt too easy" : `${formatCount(exercise, last.reps)} is well over the range`,
      isOnlyOffered: !isEasy && hardnessOf(loading, weight, last) > BIG_STEP,
    }
  );
}

function afterSet(
  loading: Loading,
  goal: number,
  last: LoggedSet,
  planned?: ShapedSet,
  next?: ShapedSet,
): Omit<NextSet, "reps"> {
  const { exercise, unit, repLow } = loading;
  const shaped = following(loading, last, planned, next);
  const label = (weight: Weight) => formatLoad(exercise, weight, unit);
  const isOnRamp = isHarder(exercise, shaped, last);
  const isBackOff = isHarder(exercise, last, shaped);
  // A ramp set that was short last time too is cut short by choice.
  const isShortByHabit = isOnRamp && (planned?.lastTime?.reps ?? Infinity) < countOf(exercise, repLow);
  const lighter = isShortByHabit && last.effort !== "hard" ? null : lighterAfter(loading, last);
  const move = lighter ?? (isOnRamp || isBackOff ? null : heavierAfter(loading, last, goal));
  if (!move || (lighter && !isHarder(exercise, shaped, move.weight))) {
    const note = isOnRamp ? "Ramping up, as last time." : isBackOff ? "A back-off set, as last time." : null;
    return { weight: shaped, note, options: note ? [optionFor(loading, "keep", weightIn(last))] : [] };
  }
  if (move.isOnlyOffered) {
    const offer = optionFor(loading, lighter ? "lighter" : "heavier", move.weight);
    return { weight: easierOf(exercise, weightIn(last), shaped), note: `${move.because}.`, options: [offer] };
  }
  return {
    weight: move.weight,
    note: `${move.because}, so this set is ${label(move.weight)}.`,
    options: [optionFor(loading, "keep", weightIn(last))],
  };
}

/** The fields for the next working set, given this exercise's sets so far today and how many are planned. */
export function nextSet(
  request: AdviceRequest,
  advice: Advice,
  today: readonly LoggedSet[],
  plannedSets: number,
): NextSet {
  const { exercise, adviceState, repLow, repHigh } = request;
  const done = workingSets(today);
  const position = today.filter((set) => set.kind === "working").length;
  const lift = adviceState && liftOf(request, adviceState);
  const shape = lift && advice.load ? shapedSets(lift, advice.load, Math.max(plannedSets, 1)) : [];
  const shapeAt = (index: number) => shape[Math.min(index, shape.length - 1)];
  const planned = shapeAt(position);
  const last = done.at(-1);

  function opening(): Omit<NextSet, "reps"> {
    const weight = planned?.weight ?? (exercise.loadType === "bodyweight" ? noWeight(request) : null);
    if (!weight || !advice.load || isSameWeight(weight, advice.load)) {
      return { weight, note: null, options: advice.options };
    }
    const top = formatLoad(exercise, advice.load, request.unit);
    const note = `A lighter set, as last time. Your working weight is ${top}.`;
    return { weight, note, options: [optionFor(request, "heavier", advice.load)] };
  }

  function afterLast(set: LoggedSet): Omit<NextSet, "reps"> {
    const loading = loadingOf(request, set.weightKg, done);
    const index = today.filter((other) => other.kind === "working").lastIndexOf(set);
    return afterSet(loading, advice.goal, set, shapeAt(index), planned);
  }

  const fields = last ? afterLast(last) : opening();
  const isAt = (other?: Weight) => fields.weight && other && isSameWeight(fields.weight, other);
  const lastCount = planned?.lastTime && isAt(planned.lastTime) ? planned.lastTime.reps : null;
  const wasEasy = lift && lastCount && !request.deload && lastEffortOf(lift) === "easy";
  const lastTime = wasEasy ? Math.max(lastCount, countOf(exercise, repHigh)) : lastCount;
  return { ...fields, reps: lastTime || (isAt(last) && last?.reps) || shownCountOf(exercise, repLow) };
}
