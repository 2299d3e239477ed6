import { localDateOf } from "@workout/engine/dates";
import { exportCsv } from "@workout/engine/transfer";
import { workoutTitle } from "@/constants/labels";
import { now } from "@/services/clock";
import { offerFile } from "@/services/files";
import { exerciseOf } from "./customExercises";
import { loadWholeLog } from "./log";
import { onboardingDraft } from "./onboarding";
import { useProfile } from "./profile";

export async function saveCsvExport(): Promise<void> {
  const unit = useProfile.getState().profile?.unit ?? onboardingDraft.get().answers.unit ?? "kg";
  const text = exportCsv(await loadWholeLog(), { unit, exerciseOf, titleOf: workoutTitle });
  await offerFile(`workouts-${localDateOf(now())}.csv`, text, "csv");
}
