import {
  abandonSession,
  itemsOf,
  nextSession,
  PlanError,
  replan,
  startSession,
  type PlanSession,
  type Programme,
} from "@workout/engine/plan";
import type { WorkoutSet } from "@workout/engine/workout";
import { create } from "zustand";
import { write, type Transaction } from "@/db/database";
import type { FinishedWorkout } from "@/db/repositories/history";
import {
  backdateSets,
  closeOpenWorkout,
  deleteSetsOfSession,
  loadOpenWorkout,
  saveOpenWorkout,
  type OpenWorkout,
} from "@/db/repositories/workout";
import { now } from "@/services/clock";
import { hydrateExercises, suggestedKg } from "./exercises";
import { isSessionLocked } from "./gate";
import { changePlanIn, currentProgramme, usePlan } from "./plan";
import { usePremium } from "./premium";

export type { OpenWorkout };

export interface WorkoutSummary extends FinishedWorkout {
  session: PlanSession;
  /** The exercises whose harder step this workout earned. */
  outgrown: string[];
  startedNewCycle: boolean;
}

interface WorkoutState {
  open: OpenWorkout | null;
  /** The open workout's sets, in the order they were logged. */
  sets: WorkoutSet[];
  /** The workout just finished. */
  summary: WorkoutSummary | null;
}

export const useWorkout = create<WorkoutState>(() => ({ open: null, sets: [], summary: null }));

export const sessionOf = (programme: Programme | null, open: OpenWorkout | null): PlanSession | undefined =>
  programme?.cycle.sessions.find(({ id }) => id === open?.sessionId);

export async function hydrateWorkout(transaction: Transaction): Promise<void> {
  await hydrateExercises(transaction);
  const stored = await loadOpenWorkout(transaction.db);
  transaction.afterCommit(() => useWorkout.setState({ ...stored, summary: null }));
}

export interface WorkoutInHand {
  open: OpenWorkout;
  sets: WorkoutSet[];
  session: PlanSession;
}

/** After the clock is set back, moves the workout back with it, so that its timers and its length stay true. */
async function onCurrentClock(
  workout: WorkoutInHand,
  { db, afterCommit }: Transaction,
): Promise<WorkoutInHand> {
  const { start, rest, intervals } = workout.open;
  const { runningSince, stoppedAt } = intervals;
  const aheadMs = Math.max(start, stoppedAt ?? 0, ...workout.sets.map(({ loggedAt }) => loggedAt)) - now();
  if (aheadMs <= 0) return workout;
  const open = {
    ...workout.open,
    start: start - aheadMs,
    rest: rest && { ...rest, endsAt: rest.endsAt - aheadMs },
    intervals: {
      ...intervals,
      runningSince: runningSince && runningSince - aheadMs,
      stoppedAt: stoppedAt && stoppedAt - aheadMs,
    },
  };
  const sets = workout.sets.map((set) => ({ ...set, loggedAt: set.loggedAt - aheadMs }));
  await saveOpenWorkout(db, open);
  await backdateSets(db, open.sessionId, aheadMs);
  afterCommit(() => useWorkout.setState({ open, sets }));
  return { ...workout, open, sets };
}

/** Queues a change to the open workout. If that has closed meanwhile, as on a second tap, nothing happens. */
export const writeWorkout = (
  change: (workout: WorkoutInHand, transaction: Transaction) => Promise<void>,
): Promise<void> =>
  write(async (transaction) => {
    const { open, sets } = useWorkout.getState();
    const session = sessionOf(usePlan.getState().programme, open);
    if (open && session)
      await change(await onCurrentClock({ open, sets, session }, transaction), transaction);
  });

export const followClock = (): Promise<void> => writeWorkout(() => Promise.resolve());

/** Starts the next session today. With a workout already open, it does nothing. */
export const startWorkout = (): Promise<void> =>
  write(async (transaction) => {
    if (useWorkout.getState().open) return;
    const { isPremium } = usePremium.getState();
    if (isSessionLocked(currentProgramme().cycle, nextSession(currentProgramme()), isPremium)) {
      throw new PlanError("This week is part of Premium.");
    }
    const { programme } = await changePlanIn(transaction, (plan, context) =>
      startSession(plan, context, (item) => suggestedKg(item, context.today)),
    );
    const session = nextSession(programme);
    const open: OpenWorkout = {
      sessionId: session.id,
      start: now(),
      premium: isPremium,
      itemId: itemsOf(session)[0]?.id ?? null,
      rest: null,
      extraSets: {},
      intervals: { bankedMs: 0, runningSince: null, stoppedAt: null },
    };
    await saveOpenWorkout(transaction.db, open);
    transaction.afterCommit(() => useWorkout.setState({ open, sets: [], summary: null }));
  });

/** Drops the open workout and its sets, and puts the session back in the plan. */
export const discardWorkout = (): Promise<void> =>
  writeWorkout(async ({ session }, transaction) => {
    await deleteSetsOfSession(transaction.db, session.id);
    await closeOpenWorkout(transaction.db);
    await changePlanIn(transaction, (plan, context) => replan(abandonSession(plan, context), context));
    transaction.afterCommit(() => useWorkout.setState({ open: null, sets: [] }));
  });
