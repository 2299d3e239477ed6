import { BUILDS } from "@workout/engine/film";
import * as v from "valibot";
import { definePreference } from "./preferences";

export { filmUrl } from "@/api/videos";

export const filmVoice = definePreference("filmVoice", v.boolean(), false);

const build = v.picklist(BUILDS);

/** The demonstrator that the trainee switched to, kept by gender so that a changed profile is followed. */
export const filmBuilds = definePreference(
  "filmBuilds",
  v.object({ female: build, male: build, other: build }),
  {
    female: "female",
    male: "male",
    other: "male",
  },
);
