export const MUSCLES = [
  "chest",
  "lats",
  "upper_back",
  "traps",
  "lower_back",
  "front_delts",
  "side_delts",
  "rear_delts",
  "biceps",
  "triceps",
  "forearms",
  "abs",
  "obliques",
  "glutes",
  "quads",
  "hamstrings",
  "adductors",
  "calves",
  "tibialis",
] as const;
export type Muscle = (typeof MUSCLES)[number];

export const PATTERNS = ["push", "pull", "squat", "hinge", "core", "carry", "isolation"] as const;
export type Pattern = (typeof PATTERNS)[number];

export const FREE_WEIGHTS = ["dumbbell", "barbell", "kettlebell", "bench", "bodyweight"] as const;
export const EQUIPMENT = [
  ...FREE_WEIGHTS,
  "ez_bar",
  "trap_bar",
  "landmine",
  "cable",
  "machine",
  "smith_machine",
  "pull_up_bar",
  "dip_bars",
  "preacher_bench",
  "roman_chair",
  "ab_wheel",
  "band",
  "weight_plate",
] as const;
export type Equipment = (typeof EQUIPMENT)[number];

/** What a move is, whatever it is done with. Two exercises of one movement are near-twins. */
export const MOVEMENTS = [
  // push
  "flat_press",
  "incline_press",
  "decline_press",
  "close_grip_press",
  "push_up",
  "dip",
  "overhead_press",
  // pull
  "vertical_pull",
  "row",
  "high_row",
  "upright_row",
  // squat
  "squat",
  "leg_press",
  "lunge",
  "side_lunge",
  "step_up",
  "single_leg_squat",
  // hinge
  "deadlift",
  "romanian_deadlift",
  "good_morning",
  "hip_thrust",
  "swing",
  "olympic_lift",
  "back_extension",
  // isolation
  "chest_fly",
  "pullover",
  "front_raise",
  "lateral_raise",
  "rear_delt_fly",
  "scapular_raise",
  "shrug",
  "curl",
  "hammer_curl",
  "triceps_extension",
  "overhead_triceps_extension",
  "wrist_curl",
  "leg_extension",
  "leg_curl",
  "hip_extension",
  "hip_abduction",
  "hip_adduction",
  "calf_raise",
  "seated_calf_raise",
  "toe_raise",
  // core and carry
  "plank",
  "side_plank",
  "rollout",
  "dead_bug",
  "crunch",
  "leg_raise",
  "rotation",
  "anti_rotation",
  "side_bend",
  "back_raise",
  "carry",
] as const;
export type Movement = (typeof MOVEMENTS)[number];
