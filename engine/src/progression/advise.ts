import { rackFor } from "../weights";
import { adjusted } from "./adjustments";
import { alternativesTo } from "./alternatives";
import { countOf, isSameRange, isUnloaded } from "./effort";
import { nextStepFor } from "./nextStep";
import { byTheRules, reasonFor, type Lift } from "./rules";
import type { Advice, AdviceRequest } from "./types";
import { formatCount, formatRange } from "./wording";

function withoutHistory(request: AdviceRequest): Advice {
  const { exercise, repHigh } = request;
  const goal = countOf(exercise, repHigh);
  const top = formatCount(exercise, goal);
  const spare = exercise.timed ? "a little to spare" : "two or three to spare";
  const [reason, nextStep] = {
    external: ["Enter your working weight.", `Start light, and add until ${top} leaves you ${spare}.`],
    assisted: [
      "Enter your working weight.",
      `Start with plenty of help, and lower it until ${top} leaves you ${spare}.`,
    ],
    bodyweight: ["No weight needed.", `Aim for ${formatRange(exercise, request)} with good form.`],
  }[exercise.loadType] as [string, string];
  return { action: "none", weight: null, reason, goal, nextStep, alternatives: [], easierExerciseId: null };
}

/** What to lift next, why, what earns the step after it, and the alternatives beside it. */
export function advise(request: AdviceRequest): Advice {
  const { exercise, adviceState, unit, choices = {}, ownEquipment = null } = request;
  if (!adviceState) return withoutHistory(request);

  const lift: Lift = { ...request, adviceState, rack: rackFor(exercise, unit, ownEquipment) };
  const rule = byTheRules(lift);
  const proposal = adjusted(lift, rule, choices);
  // Someone who missed a lower range, with no weight to take off, has no hope of a higher one.
  const isOutOfReach =
    (adviceState.missed || adviceState.verdict === "down") &&
    request.repLow > adviceState.last.repLow &&
    isUnloaded(exercise, adviceState.working);
  const stuck =
    isOutOfReach ||
    (adviceState.verdict === "down" && isSameRange(adviceState.last, request) && proposal.action === "hold");
  return {
    action: proposal.action,
    weight: proposal.weight,
    reason: reasonFor(lift, proposal),
    goal: proposal.goal,
    nextStep: nextStepFor(lift, proposal),
    alternatives: alternativesTo(lift, rule, choices),
    easierExerciseId: stuck ? exercise.progressionOf : null,
  };
}
