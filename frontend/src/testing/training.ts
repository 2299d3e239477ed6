import { itemsOf, nextSession } from "@workout/engine/plan";
import { weightOf } from "@workout/engine/weights";
import { vi } from "vitest";
import { finishWorkout } from "@/stores/finishWorkout";
import { currentProgramme } from "@/stores/plan";
import { changeWorkout, startWorkout } from "@/stores/workout";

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
