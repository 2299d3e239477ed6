import { finishSession, isDeloadWeek, itemsOf } from "@workout/engine/plan";
import { DEFAULT_BODY_MASS_KG, kcalEstimate } from "@workout/engine/stats";
import { intervalsProgress, outcomesOf, withEarnedSteps, workoutSpan } from "@workout/engine/workout";
import { randomUUID } from "expo-crypto";
import { saveFinishedWorkout, type WorkoutRecord } from "@/db/repositories/history";
import { closeOpenWorkout } from "@/db/repositories/workout";
import { now } from "@/services/clock";
import { stateOf, storeExerciseStates } from "./exercises";
import { syncHealth } from "./health";
import { changePlanIn, currentProgramme } from "./plan";
import { currentProfile } from "./profile";
import { useWorkout, writeWorkout, type WorkoutInHand } from "./workout";

function recordOf({ open, sets, session }: WorkoutInHand, volumeKg: number, time: number): WorkoutRecord {
  const { bodyMassKg, gender, healthSync } = currentProfile();
  const intervals = session.cardio && intervalsProgress(session.cardio, open.intervals, time);
  const activity = [...sets.map(({ loggedAt }) => loggedAt), intervals?.at ?? open.start];
  const { end, activeSec } = workoutSpan(open.start, activity, time);
  const intervalsSec = Math.min(activeSec, (intervals?.doneMs ?? 0) / 1000);
  return {
    id: randomUUID(),
    sessionId: session.id,
    date: session.date,
    start: open.start,
    end,
    activeSec,
    volumeKg,
    kcalEstimate: kcalEstimate(
      activeSec - intervalsSec,
      intervalsSec,
      bodyMassKg ?? DEFAULT_BODY_MASS_KG[gender],
    ),
    healthSyncState: healthSync ? "pending" : "off",
  };
}

/** Stores the record, each exercise's result and the plan's next state together, or none of them. */
export async function finishWorkout(): Promise<void> {
  await writeWorkout(async (workout, transaction) => {
    const { open, sets, session } = workout;
    const time = now();
    const { date } = session;
    const deload = isDeloadWeek(session.weekNo);
    const outcomes = outcomesOf({ date, deload, items: itemsOf(session), sets }, (id) => stateOf(id).track);
    const record = recordOf(
      workout,
      outcomes.reduce((total, { volumeKg }) => total + volumeKg, 0),
      time,
    );
    const results = outcomes.map(
      ({ exerciseId, performance, volumeKg, estimatedMaxKg, records }, position) => ({
        workoutId: record.id,
        position,
        date,
        exerciseId,
        performance,
        volumeKg,
        estimatedMaxKg,
        records,
      }),
    );
    await saveFinishedWorkout(transaction.db, { record, results });
    await storeExerciseStates(
      transaction,
      outcomes.map(({ exerciseId, track }) => ({ ...stateOf(exerciseId), track })),
    );
    await closeOpenWorkout(transaction.db);

    const before = currentProgramme();
    const earned = withEarnedSteps(before, outcomes);
    const outgrown = earned.memory.progressions
      .filter((step) => !before.memory.progressions.includes(step))
      .map(({ from }) => from);
    const cardioDone = !!session.cardio && intervalsProgress(session.cardio, open.intervals, time).completed;
    const { finishedCycle } = await changePlanIn(transaction, (_, context) =>
      finishSession(earned, { sessionId: session.id, date, cardioCompleted: cardioDone }, context),
    );

    const summary = { record, results, session, outgrown, startedNewCycle: finishedCycle !== null };
    transaction.afterCommit(() => useWorkout.setState({ open: null, sets: [], summary }));
  });
  void syncHealth();
}
