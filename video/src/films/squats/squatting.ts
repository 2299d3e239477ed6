/** What squats share. */
import {
  HEELS_LIFT,
  KNEES_CAVE,
  LOWER_FIRST,
  SIDE,
  STANDING,
  stopsShort,
  type Film,
  type Mistake,
  type Setup,
} from "../kit";

export const SQUAT = { ...LOWER_FIRST, views: [[35, 8], SIDE], guide: "path" } satisfies Partial<Film>;
export const SQUAT_STANCE: Setup = { ...STANDING, stance: 0.2, toeOut: 22 };

export const ONTO_THE_TOES: Mistake = { ...HEELS_LIFT, end: { heel: 38, knee: 8, pitch: -8 } };
export const KNEES_KNOCK: Mistake = { ...KNEES_CAVE, end: { kneeOut: -36, knee: -8 } };

export const CHEST_DROPS: Mistake = {
  end: { pitch: 32, round: 10, knee: -22 },
  view: SIDE,
  guide: "spine",
  measure: { name: "torsoLean", above: 42 },
};

export const HALF_SQUAT = stopsShort({ name: "kneeBend", below: 75 }, "knees", 0.45);
