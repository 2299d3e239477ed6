import { exerciseById } from "@workout/engine/catalog";
import { itemsOf, nextSession } from "@workout/engine/plan";
import { countOf } from "@workout/engine/progression";
import { weightOf } from "@workout/engine/weights";
import { vi } from "vitest";
import { suggestedKg } from "@/stores/advice";
import { finishWorkout } from "@/stores/finishWorkout";
import { currentProgramme } from "@/stores/plan";
import { currentProfile } from "@/stores/profile";
import { startWorkout } from "@/stores/workout";
import { logSet } from "./training";

const FIRST_KG = 20;
const HEAVIEST_KG = 150;

/** Trains the next sessions on their dates through the app's stores, taking each suggestion. Needs premium. */
export async function trainFor(workouts: number) {
  for (let workout = 0; workout < workouts; workout++) {
    const { date } = nextSession(currentProgramme());
    vi.setSystemTime(`${date}T18:00:00`);
    await startWorkout();
    for (const item of itemsOf(nextSession(currentProgramme()))) {
      const exercise = exerciseById(item.exerciseId);
      const kg = suggestedKg(item, date) ?? (exercise.loadType === "bodyweight" ? 0 : FIRST_KG);
      const weight = { ...weightOf(Math.min(kg, HEAVIEST_KG), "kg"), unit: currentProfile().unit };
      // One workout in four reaches the top of the range.
      const reps = countOf(exercise, Math.max(item.repLow, item.repHigh - (workout % 4)));
      for (let setNo = 1; setNo <= item.sets; setNo++) {
        vi.setSystemTime(Date.now() + 100_000);
        await logSet(item.id, setNo, { reps, ...weight });
      }
    }
    await finishWorkout();
  }
}
