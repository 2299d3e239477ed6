import type { Build } from "@workout/engine/film";
import type { Profile } from "@workout/engine/profile";
import { definePreference } from "./preferences";

export { filmUrl } from "@/api/videos";

export const filmVoice = definePreference<boolean>("filmVoice", false);

/** The demonstrator that the trainee switched to, kept by gender so that a changed profile is followed. */
export const filmBuilds = definePreference<Record<Profile["gender"], Build>>("filmBuilds", {
  female: "female",
  male: "male",
  other: "male",
});
