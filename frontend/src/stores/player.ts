import { intervalsLengthSec, placedItemsOf } from "@workout/engine/plan";
import {
  intervalsProgress,
  restAfter,
  stationAfter,
  stationsOf,
  type WorkoutSet,
} from "@workout/engine/workout";
import type { Transaction } from "@/db/database";
import { deleteSet, saveOpenWorkout, saveSet } from "@/db/repositories/workout";
import { now } from "@/services/clock";
import { useWorkout, writeWorkout, type OpenWorkout, type WorkoutInHand } from "./workout";

export const MOST_SETS = 20;

type Place = Pick<WorkoutSet, "planItemId" | "setNo">;

const isAt = (place: Place) => (set: Place) =>
  set.planItemId === place.planItemId && set.setNo === place.setNo;

async function store({ db, afterCommit }: Transaction, open: OpenWorkout, sets: WorkoutSet[]): Promise<void> {
  await saveOpenWorkout(db, open);
  afterCommit(() => useWorkout.setState({ open, sets }));
}

const changeOpen = (change: (workout: WorkoutInHand) => Partial<OpenWorkout>): Promise<void> =>
  writeWorkout((workout, transaction) =>
    store(transaction, { ...workout.open, ...change(workout) }, workout.sets),
  );

/** Saves a done or skipped set, moves on and starts the rest. A set that is already logged stays as it is. */
export const logSet = (entry: Omit<WorkoutSet, "loggedAt">): Promise<void> =>
  writeWorkout(async ({ open, sets: before, session }, transaction) => {
    const item = placedItemsOf(session).find(({ id }) => id === entry.planItemId);
    if (!item || before.some(isAt(entry))) return;
    const set = { ...entry, loggedAt: now() };
    const sets = [...before, set];
    const stations = stationsOf(placedItemsOf(session), sets, open.extraSets);
    const next = stationAfter(stations, item);
    const lengthSec = restAfter(stations, item);
    const rest = set.status === "done" ? { endsAt: set.loggedAt + lengthSec * 1000, lengthSec } : open.rest;
    await saveSet(transaction.db, set);
    await store(transaction, { ...open, itemId: next?.item.id ?? null, rest: next && rest }, sets);
  });

export const correctSet = (corrected: WorkoutSet): Promise<void> =>
  writeWorkout(async ({ sets, open }, transaction) => {
    if (!sets.some(isAt(corrected))) return;
    await saveSet(transaction.db, corrected);
    await store(
      transaction,
      open,
      sets.map((set) => (isAt(corrected)(set) ? { ...corrected, loggedAt: set.loggedAt } : set)),
    );
  });

/** Takes a set back and returns to it. */
export const undoSet = (undone: WorkoutSet): Promise<void> =>
  writeWorkout(async ({ open, sets }, transaction) => {
    await deleteSet(transaction.db, undone);
    const kept = sets.filter((set) => !isAt(undone)(set));
    await store(transaction, { ...open, itemId: undone.planItemId, rest: null }, kept);
  });

/** Adds a set to an item and goes there, or with -1 takes an added one away. */
export const changeExtraSets = (itemId: string, change: 1 | -1): Promise<void> =>
  changeOpen(({ open }) => ({
    itemId,
    extraSets: { ...open.extraSets, [itemId]: Math.max(0, (open.extraSets[itemId] ?? 0) + change) },
  }));

/** Shows an item, or with null the cardio and the finish. */
export const goTo = (itemId: string | null): Promise<void> => changeOpen(() => ({ itemId }));

export const lengthenRest = (seconds: number): Promise<void> =>
  changeOpen(({ open: { rest } }) => ({
    rest: rest && {
      endsAt: Math.max(rest.endsAt, now()) + seconds * 1000,
      lengthSec: rest.lengthSec + seconds,
    },
  }));

export const skipRest = (): Promise<void> => changeOpen(() => ({ rest: null }));

/** "complete" is for intervals timed elsewhere, such as on the machine. */
export const controlIntervals = (command: "run" | "pause" | "complete"): Promise<void> =>
  changeOpen(({ open, session: { cardio } }) => {
    if (!cardio) return {};
    const time = now();
    const { doneMs } = intervalsProgress(cardio, open.intervals, time);
    const bankedMs = command === "complete" ? intervalsLengthSec(cardio) * 1000 : doneMs;
    return {
      rest: null,
      intervals: { bankedMs, runningSince: command === "run" ? time : null, stoppedAt: time },
    };
  });
