import { FREE_WEIGHTS, type Equipment, type Exercise, type Muscle } from "../catalog";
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

const freeWeights = new Set<Equipment>(FREE_WEIGHTS);

export const fitsEquipment = (exercise: Exercise, gym: Profile["equipment"]): boolean =>
  gym === "full_gym" || exercise.equipment.every((piece) => freeWeights.has(piece));
