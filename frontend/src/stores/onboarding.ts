import { profileSchema, type Profile, type Unit } from "@workout/engine/profile";
import { getLocales } from "expo-localization";
import * as v from "valibot";
import { setHealthSync } from "./health";
import { definePreference } from "./preferences";
import { completeOnboarding } from "./profileEdits";

export type Answers = Profile & { healthSync: boolean };

const draftSchema = v.object({
  /** 0 is the welcome; the questions follow, then the plan. */
  step: v.number(),
  answers: v.partial(v.object({ ...profileSchema.entries, healthSync: v.boolean() })),
});

function unitOfLocale(): Unit {
  const [{ measurementSystem, regionCode }] = getLocales();
  // Browsers tell only the region.
  return (measurementSystem ? measurementSystem === "us" : regionCode === "US") ? "lb" : "kg";
}

export const onboardingDraft = definePreference("onboardingDraft", draftSchema, {
  step: 0,
  answers: { daysPerWeek: 3, sessionMinutes: 45, focusAreas: [], unit: unitOfLocale() },
});

/** The plan is stored before the system asks about health, so that leaving its prompt loses nothing. */
export async function finishOnboarding(answers: Answers): Promise<void> {
  await completeOnboarding(answers);
  if (answers.healthSync) await setHealthSync(true);
}
