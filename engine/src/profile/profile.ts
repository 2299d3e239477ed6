import * as v from "valibot";
import { EQUIPMENT, JOINTS } from "../catalog";

export const GENDERS = ["female", "male", "other"] as const;
export const GOALS = ["build_muscle", "strength", "general_fitness", "fat_loss"] as const;
export const EXPERIENCES = ["beginner", "intermediate", "advanced"] as const;
export const DAYS_PER_WEEK = [2, 3, 4, 5, 6] as const;
export const SESSION_MINUTES = [30, 45, 60, 75] as const;
export const GYMS = ["full_gym", "free_weights"] as const;
export const FOCUS_AREAS = [
  "chest",
  "back",
  "shoulders",
  "arms",
  "core",
  "glutes",
  "quads",
  "hamstrings",
  "calves",
] as const;
export const MOST_FOCUS_AREAS = 2;
export const CARDIO_TYPES = ["none", "run", "bike", "row", "elliptical", "jump_rope"] as const;
export const BODY_MASS_KG = { least: 25, most: 350 };
export const UNITS = ["kg", "lb"] as const;

const oneOf = <const Options extends v.PicklistOptions>(field: string, options: Options) =>
  v.picklist(options, `${field} must be one of: ${options.join(", ")}.`);

export const profileSchema = v.object(
  {
    gender: oneOf("gender", GENDERS),
    goal: oneOf("goal", GOALS),
    experience: oneOf("experience", EXPERIENCES),
    daysPerWeek: oneOf("daysPerWeek", DAYS_PER_WEEK),
    sessionMinutes: oneOf("sessionMinutes", SESSION_MINUTES),
    equipment: oneOf("equipment", GYMS),
    /** The usual gym's equipment, in place of the preset. Bodyweight is implied. */
    gear: v.optional(v.array(oneOf("gear", EQUIPMENT), "gear must be a list.")),
    /** Joints to go easy on. */
    spare: v.optional(v.array(oneOf("spare", JOINTS), "spare must be a list.")),
    focusAreas: v.pipe(
      v.array(oneOf("focusAreas", FOCUS_AREAS), "focusAreas must be a list."),
      v.maxLength(MOST_FOCUS_AREAS, `focusAreas takes at most ${MOST_FOCUS_AREAS} areas.`),
      v.check((areas) => new Set(areas).size === areas.length, "focusAreas names an area twice."),
    ),
    cardioType: oneOf("cardioType", CARDIO_TYPES),
    unit: oneOf("unit", UNITS),
  },
  (issue) => (issue.path ? `${String(issue.path[0].key)} is missing.` : "profile must be an object."),
);

export type Profile = v.InferOutput<typeof profileSchema>;
export type FocusArea = (typeof FOCUS_AREAS)[number];
export type CardioType = (typeof CARDIO_TYPES)[number];
export type Unit = (typeof UNITS)[number];
