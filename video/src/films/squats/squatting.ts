/** What squats share with each other and with lunges. */
import {
  at,
  BENCH_HEIGHT,
  dumbbellAt,
  flatBench,
  GOBLET,
  HEELS_LIFT,
  KNEES_CAVE,
  LOWER_FIRST,
  SIDE,
  STANDING,
  stopsShort,
  touch,
  type Film,
  type Mistake,
  type Setup,
} from "../kit";

export const SQUAT = { ...LOWER_FIRST, views: [[35, 8], SIDE], guide: "path" } satisfies Partial<Film>;
export const SQUAT_STANCE: Setup = { ...STANDING, stance: 0.2, toeOut: 22 };

export const ARMS_AHEAD = {
  arms: { by: "angles", from: "world", hold: "open" },
  raise: 88,
  spread: 0,
  palm: 90,
} satisfies Partial<Setup>;
export const DUMBBELL_AT_CHEST = { ...GOBLET, handOut: 0.05, handUp: -0.06, handForward: 0.3 };
/** It leans with the trunk, so that it stays against the chest. */
export const GOBLET_DUMBBELL = dumbbellAt(
  at(at("chest", { local: [0, -0.055, 0.194] }), { spin: [0, 0, 90] }),
);

/** Across the athlete's back, where the hips come down on its front half. */
export const BENCH_BEHIND = flatBench({ under: [0, 0, -0.36], across: true });
export const ON_THE_BENCH = [touch("hips", BENCH_HEIGHT + 0.004, "knee")];

export const ONTO_THE_TOES: Mistake = { ...HEELS_LIFT, end: { heel: 38, knee: 8, pitch: -8 } };
export const KNEES_KNOCK: Mistake = { ...KNEES_CAVE, end: { kneeOut: -36, knee: -8 } };

export const CHEST_DROPS: Mistake = {
  end: { pitch: 32, round: 10, knee: -22 },
  view: SIDE,
  guide: "spine",
  measure: { name: "torsoLean", above: 42 },
};

export const ROCKS_BACK: Mistake = {
  end: { pitch: -54, hipZ: -0.08, toes: 16, neck: 16 },
  view: SIDE,
  guide: "spine",
  measure: { name: "torsoLean", at: "peak", below: 5 },
};

export const HALF_SQUAT = stopsShort({ name: "kneeBend", below: 75 }, "knees", 0.45);
