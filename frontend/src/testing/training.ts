import { itemsOf, nextSession } from "@workout/engine/plan";
import { weightOf } from "@workout/engine/weights";
import { progressOf } from "@workout/engine/workout";
import { vi } from "vitest";
import { finishWorkout } from "@/stores/finishWorkout";
import { currentProgramme } from "@/stores/plan";
import { changeWorkout, startWorkout, useWorkout } from "@/stores/workout";

export const dueSession = () => nextSession(currentProgramme());

export const logSet = (itemId: string, setNo: number, set) =>
  changeWorkout({ type: "logged", itemId, setNo, set: { status: "done", ...set } });

/** Moves the clock to the next session, starts it and logs every set at the top of its range. */
export async function logNextSession(weight = weightOf(60, "kg")) {
  vi.setSystemTime(`${nextSession(currentProgramme()).date}T09:00:00`);
  await startWorkout();
  for (const { id, sets, repHigh } of itemsOf(nextSession(currentProgramme()))) {
    for (let setNo = 1; setNo <= sets; setNo++) {
      vi.setSystemTime(Date.now() + 90_000);
      await logSet(id, setNo, { reps: repHigh, ...weight });
    }
  }
}

export async function trainNextSession(weight?) {
  await logNextSession(weight);
  await finishWorkout();
}

/** The item that the player shows, and its sets so far. */
export function itemInHand() {
  const { open } = useWorkout.getState();
  return progressOf(open).find(({ item }) => item.id === open.itemId);
}

export function logSetInHand(reps, { weightKg, unit }) {
  const { item, openSetNo } = itemInHand();
  return logSet(item.id, openSetNo, { reps, weightKg, unit });
}

export const loggedSetCount = () => useWorkout.getState().open.sets.length;

export const startIntervals = () => changeWorkout({ type: "intervalsControlled", command: "run" });

export function lastSummary() {
  const { record, results, outgrown } = useWorkout.getState().summary;
  const sets = record.exercises.flatMap((exercise) => exercise.sets);
  return { volumeKg: record.volumeKg, activeSec: record.activeSec, sets, results, outgrown };
}
