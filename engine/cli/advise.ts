import * as v from "valibot";
import { exerciseById, isExerciseId, type Exercise } from "../src/catalog";
import { laterOf, localDateSchema } from "../src/dates";
import { BODY_MASS_KG, profileSchema, UNITS, type Unit } from "../src/profile";
import {
  adviceStateAfter,
  adviceStateOf,
  advise,
  countOf,
  EFFORTS,
  MOST_REPS,
  nextSet,
  SET_KINDS,
  type AdviceRequest,
  type LiftedExercise,
  type LoggedSet,
} from "../src/progression";
import { MOST_KG, ownEquipmentSchema, shownValue, weightOf, type Weight } from "../src/weights";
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
      kind: v.optional(v.picklist(SET_KINDS, "kind must be working, warm_up or drop."), "working"),
      effort: v.nullish(v.picklist(EFFORTS, "effort must be easy, right or hard."), null),
    },
    objectMessage("A set"),
  ),
  v.check(({ reps, status }) => status === "skipped" || typeof reps === "number", "reps is missing."),
);

const setsSchema = (field: string) =>
  v.pipe(
    v.array(setSchema, `${field} must be a list.`),
    v.maxLength(MOST_SETS, `A session holds at most ${MOST_SETS} sets.`),
  );
const deload = v.optional(v.boolean("deload must be true or false."), false);
const exerciseId = v.pipe(
  v.string("exerciseId must be text."),
  v.check(isExerciseId, "exerciseId is not in the catalog."),
);

const sessionSchema = v.pipe(
  v.object(
    {
      date: localDateSchema("date"),
      ...range,
      plannedSets: whole("plannedSets", 1, MOST_SETS),
      deload,
      sets: setsSchema("sets"),
    },
    objectMessage("A history entry"),
  ),
  v.check(({ repLow, repHigh }) => repLow <= repHigh, RANGE_MESSAGE),
);

const otherSchema = v.object(
  { exerciseId, date: localDateSchema("date"), sets: setsSchema("sets") },
  objectMessage("An entry of others"),
);

const requestSchema = v.object(
  {
    exerciseId,
    unit: v.picklist(UNITS, "unit must be kg or lb."),
    date: localDateSchema("date"),
    ...range,
    history: v.array(sessionSchema, "history must be a list."),
    ownEquipment: v.nullish(ownEquipmentSchema),
    deload,
    lastWorkout: v.nullish(localDateSchema("lastWorkout")),
    bodyMass: v.nullish(v.number("bodyMass must be a number.")),
    gender: v.optional(profileSchema.entries.gender, "other"),
    experience: v.optional(profileSchema.entries.experience, "intermediate"),
    plannedSets: v.nullish(whole("plannedSets", 1, MOST_SETS)),
    today: v.nullish(setsSchema("today")),
    others: v.nullish(v.array(otherSchema, "others must be a list."), []),
  },
  objectMessage("The request"),
);

type Request = v.InferOutput<typeof requestSchema>;
type Sets = Request["history"][number]["sets"];

/** Every list of sets in a request, with its exercise. */
const setListsOf = ({
  exerciseId,
  history,
  today,
  others,
}: Request): { exerciseId: string; sets: Sets }[] => [
  ...[...history, { sets: today ?? [] }].map(({ sets }) => ({ exerciseId, sets })),
  ...others,
];

function isBodyMassPossible({ bodyMass, unit }: Request): boolean {
  const { weightKg } = weightOf(bodyMass ?? 0, unit);
  return typeof bodyMass !== "number" || (weightKg >= BODY_MASS_KG.least && weightKg <= BODY_MASS_KG.most);
}

export const adviseRequestSchema = v.pipe(
  requestSchema,
  v.check(({ repLow, repHigh }) => repLow <= repHigh, RANGE_MESSAGE),
  v.check(
    ({ history }) => history.every(({ date }, index) => date >= (history[index - 1]?.date ?? date)),
    "history must be oldest first.",
  ),
  v.check(isBodyMassPossible, `bodyMass must be from ${BODY_MASS_KG.least} to ${BODY_MASS_KG.most} kg.`),
  v.check(
    (request) =>
      setListsOf(request).every(({ sets }) =>
        sets.every(({ weight }) => weightOf(weight ?? 0, request.unit).weightKg <= MOST_KG),
      ),
    WEIGHT_MESSAGE,
  ),
  v.check(
    (request) =>
      setListsOf(request).every(
        ({ exerciseId, sets }) =>
          !isExerciseId(exerciseId) ||
          exerciseById(exerciseId).loadType === "bodyweight" ||
          sets.every((set) => set.status === "skipped" || typeof set.weight === "number"),
      ),
    "weight is missing.",
  ),
);

const loggedSets = (exercise: Exercise, sets: Sets, unit: Unit): LoggedSet[] =>
  sets.map(({ reps, weight, ...rest }) => ({
    ...rest,
    reps: countOf(exercise, reps ?? 0),
    ...weightOf(weight ?? 0, unit),
  }));

/** The other exercises' sessions, as work with no prescription. */
function logOf({ others, unit }: Request): LiftedExercise[] {
  const log = new Map<string, LiftedExercise>();
  for (const { exerciseId, date, sets } of [...others].sort((a, b) => a.date.localeCompare(b.date))) {
    const exercise = exerciseById(exerciseId);
    const performance = {
      date,
      bodyMassKg: null,
      prescription: null,
      sets: loggedSets(exercise, sets, unit),
    };
    const adviceState = adviceStateAfter(exercise, log.get(exerciseId)?.adviceState ?? null, performance);
    if (adviceState) log.set(exerciseId, { exercise, adviceState });
  }
  return [...log.values()];
}

function engineRequestOf(request: Request): AdviceRequest {
  const { unit, gender, experience, bodyMass, history, others } = request;
  const exercise = exerciseById(request.exerciseId);
  const performances = history.map(({ date, sets, plannedSets, ...asked }) => ({
    date,
    bodyMassKg: null,
    prescription: { ...asked, sets: plannedSets },
    sets: loggedSets(exercise, sets, unit),
  }));
  const lastWorkout =
    request.lastWorkout ?? [...history, ...others].map(({ date }) => date).reduce(laterOf, "");
  return {
    ...request,
    exercise,
    adviceState: adviceStateOf(exercise, performances),
    trainee: { gender, experience, bodyMassKg: bodyMass ? weightOf(bodyMass, unit).weightKg : null },
    workoutDates: lastWorkout ? [lastWorkout] : [],
    log: logOf(request),
  };
}

export function answerAdvice(asked: Request) {
  const { unit, today, history } = asked;
  const request = engineRequestOf(asked);
  const advice = advise(request);
  const plannedSets = asked.plannedSets ?? history.filter(({ deload }) => !deload).at(-1)?.plannedSets ?? 1;
  const next = today && nextSet(request, advice, loggedSets(request.exercise, today, unit), plannedSets);
  const shown = (weight?: Weight | null) => (weight ? shownValue(weight, unit) : null);
  const other = advice.otherExercise;
  return {
    action: advice.action,
    weight: shown(advice.weight),
    reason: advice.reason,
    load: shown(next && (advice.load || today.length > 0) ? next.weight : advice.load),
    loadReason: next?.note ?? (today?.length ? null : advice.loadReason),
    estimate: shown(advice.firstWeight?.weight),
    estimateReason: advice.firstWeight?.label ?? null,
    unit,
    nextStep: advice.nextStep,
    alternatives: (next ?? advice).options.map(({ kind, label, weight }) => ({
      kind,
      label,
      weight: shown(weight),
    })),
    stall: advice.stall && {
      finding: advice.stall.finding,
      remedy: advice.stall.remedy.kind,
      weight: advice.stall.remedy.kind === "variant" ? null : shown(advice.stall.remedy.weight),
    },
    easierExerciseId: other?.way === "easier" ? other.exerciseId : null,
    harderExerciseId: other?.way === "harder" ? other.exerciseId : null,
    otherExercise: other?.way ?? null,
  };
}

export function formatAdvice(answer: ReturnType<typeof answerAdvice>): string {
  const { action, weight, unit, reason, loadReason, estimateReason, nextStep, stall, alternatives } = answer;
  return [
    weight !== null && `${weight} ${unit} (${action})`,
    reason,
    loadReason,
    estimateReason && `${estimateReason}.`,
    nextStep,
    stall?.finding,
    ...alternatives.map(({ label }) => `  or: ${label}`),
  ]
    .filter(Boolean)
    .join("\n");
}
