import type { Profile, Unit } from "@workout/engine/profile";
import { getLocales } from "expo-localization";
import { setHealthSync } from "./health";
import { definePreference } from "./preferences";
import { completeOnboarding } from "./profileEdits";

export type Answers = Profile & { healthSync: boolean };

interface OnboardingDraft {
  /** 0 is the welcome; the questions follow, then the plan. */
  step: number;
  answers: Partial<Answers>;
}

function unitOfLocale(): Unit {
  const [{ measurementSystem, regionCode }] = getLocales();
  // Browsers tell only the region.
  return (measurementSystem ? measurementSystem === "us" : regionCode === "US") ? "lb" : "kg";
}

export const onboardingDraft = definePreference<OnboardingDraft>("onboardingDraft", {
  step: 0,
  answers: { daysPerWeek: 3, sessionMinutes: 45, focusAreas: [], unit: unitOfLocale() },
});

/** The plan is stored before the system asks about health, so that leaving its prompt loses nothing. */
export async function finishOnboarding(answers: Answers): Promise<void> {
  await completeOnboarding(answers);
  if (answers.healthSync) await setHealthSync(true);
}
