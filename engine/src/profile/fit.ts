import { EQUIPMENT, FREE_WEIGHTS, loadsJoint, type Equipment, type Exercise, type Muscle } from "../catalog";
import type { FocusArea, Profile } from "./profile";

export const DIFFICULTY_CAP: Record<Profile["experience"], number> = {
  beginner: 2,
  intermediate: 3,
  advanced: 5,
};

export const FOCUS_MUSCLES: Record<FocusArea, readonly Muscle[]> = {
  chest: ["chest"],
  back: ["lats", "upper_back"],
  shoulders: ["front_delts", "side_delts", "rear_delts"],
  arms: ["biceps", "triceps"],
  core: ["abs", "obliques"],
  glutes: ["glutes"],
  quads: ["quads"],
  hamstrings: ["hamstrings"],
  calves: ["calves"],
};

export const PRESET_GEAR: Record<Profile["equipment"], readonly Equipment[]> = {
  full_gym: EQUIPMENT,
  free_weights: FREE_WEIGHTS,
};

/** The equipment of the trainee's usual gym. */
export const gearOf = ({ equipment, gear }: Pick<Profile, "equipment" | "gear">): readonly Equipment[] =>
  gear ?? PRESET_GEAR[equipment];

/** Bodyweight is implied. */
export const fitsGear = (exercise: Exercise, gear: readonly Equipment[]): boolean =>
  exercise.equipment.every((piece) => piece === "bodyweight" || gear.includes(piece));

/** Whether the trainee's gym has what the exercise needs, and it spares the joints that they go easy on. */
export const suits = (exercise: Exercise, profile: Pick<Profile, "equipment" | "gear" | "spare">): boolean =>
  fitsGear(exercise, gearOf(profile)) && !profile.spare?.some((joint) => loadsJoint(exercise, joint));
