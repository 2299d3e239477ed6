import { localDateOf, type LocalDate } from "@workout/engine/dates";
import {
  exercisesToReplay,
  narrowedTo,
  replay,
  withEarnedSteps,
  workoutKcal,
  workoutVolumeKg,
  type ExerciseResult,
  type ExerciseState,
  type Workout,
} from "@workout/engine/log";
import { redateSession, type Programme } from "@workout/engine/plan";
import { DEFAULT_BODY_MASS_KG, WORKOUT_DATES_NEEDED } from "@workout/engine/progression";
import { create } from "zustand";
import { read, write, type Db, type Transaction } from "@/db/database";
import { clearDerived, loadStates, saveDerived } from "@/db/repositories/derived";
import { loadCustomExercises } from "@/db/repositories/exercises";
import { deleteWorkouts, insertWorkouts, loadLog, type WorkoutRecord } from "@/db/repositories/log";
import { latestWorkoutDates } from "@/db/repositories/progress";
import { now } from "@/services/clock";
import { lookupWith } from "./customExercises";
import { storeProgramme, usePlan } from "./plan";
import { useProfile } from "./profile";

export type { WorkoutRecord };

/** One state for each exercise that was ever logged, however long the history. Every change to the log sets it anew. */
export const useLog = create<{
  states: ReadonlyMap<string, ExerciseState>;
  /** The latest days with a workout, oldest first. */
  workoutDates: readonly LocalDate[];
}>(() => ({ states: new Map(), workoutDates: [] }));

export const stateOf = (exerciseId: string): ExerciseState | undefined =>
  useLog.getState().states.get(exerciseId);

export const useExerciseState = (exerciseId: string): ExerciseState | undefined =>
  useLog(({ states }) => states.get(exerciseId));

export const useHasHistory = (): boolean => useLog(({ states }) => states.size > 0);

async function replayWholeLog(db: Db): Promise<Map<string, ExerciseState>> {
  const replayed = replay(await loadLog(db), lookupWith(await loadCustomExercises(db)));
  await clearDerived(db);
  await saveDerived(db, replayed);
  return replayed.states;
}

export async function hydrateLog({ db, afterCommit }: Transaction): Promise<void> {
  const states = (await loadStates(db)) ?? (await replayWholeLog(db));
  const workoutDates = await latestWorkoutDates(db, WORKOUT_DATES_NEEDED);
  afterCommit(() => useLog.setState({ states, workoutDates }));
}

const WORKOUTS_A_WRITE = 150;

export interface LogChange {
  /** New workouts, corrected ones under their old ids, and deleted records that are put back. */
  save?: readonly (Workout & Partial<WorkoutRecord>)[];
  remove?: readonly string[];
  /** Custom exercises that were changed, whose history now reads differently. */
  redefined?: readonly string[];
  /** Whether the new workouts go to the health store. A correction never does. */
  forHealthStore?: boolean;
  /** Told how many workouts are written so far. */
  onSaved?: (workouts: number) => void;
}

export interface LogOutcome {
  /** The saved workouts. */
  records: WorkoutRecord[];
  /** For each exercise that was replayed. */
  results: ExerciseResult[];
  /** The plan with its earned steps and done sessions brought up to date, for the caller to store. */
  programme: Programme | null;
}

function withCorrectedDates(programme: Programme, before: readonly Workout[], after: readonly Workout[]) {
  let plan = programme;
  for (const { id, sessionId, date: from } of before) {
    const to = sessionId && after.find((workout) => workout.id === id)?.date;
    if (to) plan = redateSession(plan, { sessionId, from, to }, localDateOf(now()));
  }
  return plan;
}

/** Every change to the log, with all that follows from it. A transaction may make one. */
export async function changeLogIn(
  { db, afterCommit }: Transaction,
  { save = [], remove = [], redefined = [], forHealthStore = false, onSaved }: LogChange,
): Promise<LogOutcome> {
  const exerciseOf = lookupWith(await loadCustomExercises(db));
  const removed = await loadLog(db, { workoutIds: [...remove, ...save.map(({ id }) => id)] });
  const healthStates = new Map(removed.map(({ id, healthSyncState }) => [id, healthSyncState]));
  const usualBodyMassKg = DEFAULT_BODY_MASS_KG[useProfile.getState().profile?.gender ?? "other"];
  const records = save.map((workout): WorkoutRecord => ({
    ...workout,
    volumeKg: workoutVolumeKg(workout, exerciseOf),
    kcalEstimate: workoutKcal(workout, usualBodyMassKg),
    healthSyncState:
      healthStates.get(workout.id) ?? workout.healthSyncState ?? (forHealthStore ? "pending" : "off"),
  }));
  await deleteWorkouts(db, [...healthStates.keys()]);
  for (let first = 0; first < records.length; first += WORKOUTS_A_WRITE) {
    await insertWorkouts(db, records.slice(first, first + WORKOUTS_A_WRITE));
    onSaved?.(Math.min(records.length, first + WORKOUTS_A_WRITE));
  }

  const { onward, afresh } = exercisesToReplay(removed, save, stateOf);
  for (const exerciseId of redefined) afresh.add(exerciseId);
  const history = afresh.size > 0 ? await loadLog(db, { exerciseIds: [...afresh] }) : [];
  const replayed = replay([...history, ...narrowedTo(save, onward)], exerciseOf, (id) =>
    onward.has(id) ? stateOf(id) : undefined,
  );
  if (afresh.size > 0) await clearDerived(db, [...afresh]);
  await saveDerived(db, replayed);

  const kept = [...useLog.getState().states].filter(([id]) => !afresh.has(id));
  const states = new Map([...kept, ...replayed.states]);
  const workoutDates = await latestWorkoutDates(db, WORKOUT_DATES_NEEDED);
  afterCommit(() => useLog.setState({ states, workoutDates }));
  const { programme } = usePlan.getState();
  const changed = [...onward, ...afresh].map(
    (id) => [id, states.get(id)] as [string, ExerciseState | undefined],
  );
  return {
    records,
    results: replayed.results,
    programme: programme && withCorrectedDates(withEarnedSteps(programme, changed), removed, save),
  };
}

/** For a transaction that changes the plan in no other way. */
export async function storeLogChange(transaction: Transaction, change: LogChange): Promise<void> {
  const { programme } = await changeLogIn(transaction, change);
  if (programme) await storeProgramme(transaction, programme);
}

export const changeLog = (change: LogChange): Promise<void> =>
  write((transaction) => storeLogChange(transaction, change));

/** In no order. */
export const loadWholeLog = (): Promise<WorkoutRecord[]> => read((db) => loadLog(db));
