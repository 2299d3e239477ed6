import * as v from "valibot";
import { exerciseById, isExerciseId } from "../src/catalog";
import { localDateSchema } from "../src/dates";
import { UNITS } from "../src/profile";
import { advise, countOf, MOST_REPS, adviceStateOf, type Performance } from "../src/progression";
import { MOST_KG, ownEquipmentSchema, shownValue, weightOf } from "../src/weights";
import { objectMessage, whole } from "./fields";

const MOST_SETS = 50;

const WEIGHT_MESSAGE = `weight must be a number from 0 to ${MOST_KG} kg.`;
const RANGE_MESSAGE = "repLow must not be above repHigh.";
const range = { repLow: whole("repLow", 1, MOST_REPS), repHigh: whole("repHigh", 1, MOST_REPS) };

const setSchema = v.pipe(
  v.object(
    {
      /** On a timed move, 5 seconds each, like the range. */
      reps: v.nullish(whole("reps", 0, MOST_REPS)),
      weight: v.nullish(v.pipe(v.number(WEIGHT_MESSAGE), v.minValue(0, WEIGHT_MESSAGE))),
      status: v.optional(v.picklist(["done", "skipped"], "status must be done or skipped."), "done"),
    },
    objectMessage("A set"),
  ),
  v.check(({ reps, status }) => status === "skipped" || typeof reps === "number", "reps is missing."),
);

const sessionSchema = v.pipe(
  v.object(
    {
      date: localDateSchema("date"),
      ...range,
      plannedSets: whole("plannedSets", 1, MOST_SETS),
      deload: v.optional(v.boolean("deload must be true or false."), false),
      sets: v.pipe(
        v.array(setSchema, "sets must be a list."),
        v.maxLength(MOST_SETS, `A session holds at most ${MOST_SETS} sets.`),
      ),
    },
    objectMessage("A history entry"),
  ),
  v.check(({ repLow, repHigh }) => repLow <= repHigh, RANGE_MESSAGE),
);

export const adviseRequestSchema = v.pipe(
  v.object(
    {
      exerciseId: v.pipe(
        v.string("exerciseId must be text."),
        v.check(isExerciseId, "exerciseId is not in the catalog."),
      ),
      unit: v.picklist(UNITS, "unit must be kg or lb."),
      date: localDateSchema("date"),
      ...range,
      history: v.array(sessionSchema, "history must be a list."),
      choices: v.optional(
        v.object({
          rounding: v.optional(v.picklist(["down", "up", "exact"], "rounding must be down, up or exact.")),
          gentle: v.optional(v.boolean("gentle must be true or false.")),
          easeAfterBreak: v.optional(v.boolean("easeAfterBreak must be true or false.")),
        }),
      ),
      ownEquipment: v.optional(ownEquipmentSchema),
    },
    objectMessage("The request"),
  ),
  v.check(({ repLow, repHigh }) => repLow <= repHigh, RANGE_MESSAGE),
  v.check(
    ({ history }) => history.every(({ date }, index) => date >= (history[index - 1]?.date ?? date)),
    "history must be oldest first.",
  ),
  v.check(
    ({ history, unit }) =>
      history.every(({ sets }) =>
        sets.every(({ weight }) => weightOf(weight ?? 0, unit).weightKg <= MOST_KG),
      ),
    WEIGHT_MESSAGE,
  ),
  v.check(
    ({ history, exerciseId }) =>
      !isExerciseId(exerciseId) ||
      exerciseById(exerciseId).loadType === "bodyweight" ||
      history.every(({ sets }) =>
        sets.every((set) => set.status === "skipped" || typeof set.weight === "number"),
      ),
    "weight is missing.",
  ),
);

export function answerAdvice(request: v.InferOutput<typeof adviseRequestSchema>) {
  const { unit } = request;
  const exercise = exerciseById(request.exerciseId);
  const history = request.history.map(({ date, sets, plannedSets, ...asked }): Performance => ({
    date,
    bodyMassKg: null,
    prescription: { ...asked, sets: plannedSets },
    sets: sets.map(({ reps, weight, status }) => ({
      kind: "working",
      effort: null,
      reps: countOf(exercise, reps ?? 0),
      status,
      ...weightOf(weight ?? 0, unit),
    })),
  }));
  const advice = advise({ ...request, exercise, adviceState: adviceStateOf(exercise, history) });
  return {
    action: advice.action,
    weight: advice.weight && shownValue(advice.weight, unit),
    reason: advice.reason,
    unit,
    nextStep: advice.nextStep,
    alternatives: advice.alternatives.map(({ kind, label, weight }) => ({
      kind,
      label,
      weight: shownValue(weight, unit),
    })),
    easierExerciseId: advice.easierExerciseId,
  };
}

export function formatAdvice(answer: ReturnType<typeof answerAdvice>): string {
  const { action, weight, unit, reason, nextStep, alternatives } = answer;
  return [
    ...(weight === null ? [] : [`${weight} ${unit} (${action})`]),
    reason,
    nextStep,
    ...alternatives.map(({ label }) => `  or: ${label}`),
  ].join("\n");
}
