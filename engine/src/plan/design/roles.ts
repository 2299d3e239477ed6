import type { Movement, Muscle } from "../../catalog";

/** A job in a session, which several exercises can do. */
export interface Role {
  leads: readonly Muscle[];
  /** Best first. */
  movements: readonly Movement[];
  /** For when the equipment or the rest of the session rules those out. */
  otherwise: readonly Movement[];
}

const role = (leads: Muscle[], movements: Movement[], otherwise: Movement[] = []): Role => ({
  leads,
  movements,
  otherwise,
});

const BACK: Muscle[] = ["lats", "upper_back"];
const BEHIND: Muscle[] = [...BACK, "rear_delts"];
const CORE: Muscle[] = ["abs", "obliques"];

// prettier-ignore
export const ROLES = {
  flatPress:      role(["chest"], ["flat_press"], ["incline_press", "push_up"]),
  inclinePress:   role(["chest"], ["incline_press"], ["flat_press", "push_up"]),
  secondPress:    role(["chest"], ["flat_press", "dip", "push_up"], ["incline_press"]),
  overheadPress:  role(["front_delts"], ["overhead_press"], ["front_raise"]),
  chestFly:       role(["chest"], ["chest_fly"], ["push_up"]),
  lightChest:     role(["chest"], ["chest_fly", "push_up"]),
  lateralRaise:   role(["side_delts"], ["lateral_raise"], ["upright_row"]),
  lightPush:      role(["chest", "side_delts", "front_delts"], ["chest_fly", "lateral_raise", "front_raise"]),
  lightShoulders: role(["front_delts", "side_delts"], ["front_raise", "upright_row"], ["lateral_raise"]),

  row:            role(BEHIND, ["row"], ["vertical_pull", "pullover", "high_row"]),
  verticalPull:   role(BEHIND, ["vertical_pull"], ["row", "pullover", "high_row"]),
  rearDelts:      role(BEHIND, ["rear_delt_fly"], ["high_row", "scapular_raise"]),
  facePull:       role(BEHIND, ["high_row", "scapular_raise"], ["rear_delt_fly"]),
  lightBack:      role(BACK, ["pullover", "scapular_raise"]),
  lightPull:      role(BEHIND, ["rear_delt_fly", "high_row", "pullover", "scapular_raise"]),
  shrug:          role(["traps"], ["shrug"]),

  curl:           role(["biceps"], ["curl"], ["hammer_curl"]),
  secondCurl:     role(["biceps"], ["hammer_curl", "curl"]),
  triceps:        role(["triceps"], ["triceps_extension"], ["overhead_triceps_extension"]),
  secondTriceps:  role(["triceps"], ["overhead_triceps_extension", "triceps_extension"]),
  gripCarry:      role(["forearms"], ["carry"]),

  squat:          role(["quads"], ["squat"], ["leg_press", "lunge"]),
  secondSquat:    role(["quads"], ["leg_press", "squat"], ["lunge"]),
  singleLeg:      role(["quads"], ["lunge", "step_up"], ["leg_press", "squat"]),
  quadWork:       role(["quads"], ["leg_extension", "lunge", "leg_press", "squat"]),
  legExtension:   role(["quads"], ["leg_extension"]),
  hamstringHinge: role(["hamstrings"], ["romanian_deadlift"], ["good_morning", "leg_curl"]),
  legCurl:        role(["hamstrings"], ["leg_curl", "hip_extension"], ["romanian_deadlift"]),
  hamstringWork:  role(["hamstrings"], ["leg_curl", "romanian_deadlift"], ["hip_extension"]),
  deadlift:       role(["glutes"], ["deadlift", "swing"], ["hip_thrust"]),
  hipThrust:      role(["glutes"], ["hip_thrust"], ["deadlift"]),
  lightGlutes:    role(["glutes"], ["hip_abduction", "hip_extension"], ["hip_thrust"]),
  lightHips:      role(["hamstrings", "glutes"], ["leg_curl", "hip_extension", "hip_abduction"]),
  calves:         role(["calves"], ["calf_raise", "seated_calf_raise"]),
  shins:          role(["tibialis", ...CORE], ["toe_raise"], ["plank", "crunch"]),
  gluteRest:      role(["adductors", ...CORE], ["hip_adduction", "plank", "leg_raise"], ["crunch"]),

  abs:            role(CORE, ["crunch", "leg_raise", "rollout", "rotation"], ["plank", "dead_bug"]),
  brace:          role(CORE, ["plank", "anti_rotation", "rollout", "side_plank", "dead_bug"], ["crunch"]),
  coreCarry:      role(CORE, ["carry"], ["side_plank", "anti_rotation"]),
  lowerBack:      role(["lower_back", "glutes"], ["back_extension", "back_raise", "hip_abduction"], ["hip_thrust", "hip_extension"]),
} satisfies Record<string, Role>;

export type RoleName = keyof typeof ROLES;
