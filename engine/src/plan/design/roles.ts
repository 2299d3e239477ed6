import type { Exercise, Movement, Muscle } from "../../catalog";
import { PRESSING, PULLING } from "../muscles";
import { MUSCLE_GROUPS } from "../volume";

/** A job in a session, which several exercises can do. */
export interface Role {
  leads: readonly Muscle[];
  /** Best first. */
  movements: readonly Movement[];
  /** For when the gym, the phase or the rest of the session rules those out. */
  otherwise: readonly Movement[];
  /** It comes late in a session, or on a day for other muscles, so it is no job for a heavy lift. */
  isMinor?: boolean;
}

export const role = (leads: readonly Muscle[], movements: Movement[], otherwise: Movement[] = []): Role => ({
  leads,
  movements,
  otherwise,
});

const { back: BACK, core: CORE } = MUSCLE_GROUPS;
const HIPS: Muscle[] = ["hamstrings", "glutes"];

// prettier-ignore
export const ROLES = {
  flatPress:      role(["chest"], ["flat_press"], ["incline_press", "push_up"]),
  inclinePress:   role(["chest"], ["incline_press"], ["flat_press", "push_up"]),
  secondPress:    role(["chest"], ["flat_press", "dip", "push_up"], ["incline_press"]),
  overheadPress:  role(PRESSING, ["overhead_press"], ["incline_press", "lateral_raise", "push_up"]),
  chestFly:       role(["chest"], ["chest_fly"], ["push_up"]),
  lightChest:     role(["chest"], ["chest_fly", "push_up"]),
  lateralRaise:   role(PRESSING, ["lateral_raise"], ["upright_row", "front_raise"]),
  lightPush:      role(PRESSING, ["chest_fly", "lateral_raise", "front_raise"], ["push_up"]),
  lightShoulders: role(PRESSING, ["front_raise", "upright_row"], ["lateral_raise"]),

  row:            role(PULLING, ["row"], ["vertical_pull", "high_row"]),
  verticalPull:   role(PULLING, ["vertical_pull"], ["row", "high_row"]),
  thirdPull:      role([...BACK, "traps"], ["row", "high_row", "vertical_pull", "shrug"]),
  rearDelts:      role(PULLING, ["rear_delt_fly"], ["high_row", "scapular_raise"]),
  facePull:       role(PULLING, ["high_row", "scapular_raise", "rear_delt_fly"]),
  lightPull:      role(PULLING, ["rear_delt_fly", "high_row", "pullover", "scapular_raise"]),
  lightBack:      role([...PULLING, "traps"], ["pullover", "high_row", "scapular_raise", "shrug", "rear_delt_fly"]),
  shrug:          role(["traps"], ["shrug"]),

  curl:           role(["biceps"], ["curl"], ["hammer_curl"]),
  secondCurl:     role(["biceps"], ["hammer_curl", "curl"]),
  triceps:        role(["triceps"], ["triceps_extension"], ["overhead_triceps_extension"]),
  secondTriceps:  role(["triceps"], ["overhead_triceps_extension", "triceps_extension"]),
  heavyTriceps:   role(["triceps"], ["close_grip_press", "dip", "triceps_extension", "overhead_triceps_extension"]),
  gripCarry:      role(["forearms"], ["carry"]),

  squat:          role(["quads"], ["squat"], ["leg_press", "lunge"]),
  secondSquat:    role(["quads"], ["leg_press", "squat"], ["lunge"]),
  singleLeg:      role(["quads"], ["lunge", "step_up", "single_leg_squat"], ["side_lunge", "leg_press", "squat"]),
  quadWork:       role(["quads"], ["leg_extension", "lunge", "leg_press", "squat"]),
  legExtension:   role(["quads"], ["leg_extension"]),
  hipRest:        role(["quads", ...CORE], ["leg_extension"], ["leg_raise", "crunch", "plank"]),
  hamstringHinge: role(["hamstrings"], ["romanian_deadlift"], ["good_morning", "hip_extension", "leg_curl"]),
  legCurl:        role(["hamstrings"], ["leg_curl", "hip_extension"], ["romanian_deadlift", "good_morning"]),
  hamstringWork:  role(["hamstrings"], ["leg_curl", "romanian_deadlift"], ["hip_extension"]),
  deadlift:       role(["glutes"], ["deadlift", "swing"], ["hip_thrust"]),
  hipThrust:      role(["glutes"], ["hip_thrust"], ["deadlift"]),
  lightGlutes:    role(["glutes"], ["hip_abduction", "hip_extension"], ["hip_thrust"]),
  lightHips:      role(HIPS, ["leg_curl", "hip_extension", "hip_abduction"]),
  calves:         role(["calves"], ["calf_raise", "seated_calf_raise"]),
  gluteRest:      role(["adductors", ...CORE], ["hip_adduction", "plank", "leg_raise"], ["crunch"]),

  abs:            role(CORE, ["crunch", "leg_raise", "rollout", "rotation"], ["plank", "dead_bug"]),
  brace:          role(CORE, ["plank", "anti_rotation", "rollout", "side_plank", "dead_bug"], ["leg_raise", "crunch"]),
  coreCarry:      role(CORE, ["carry"], ["side_plank", "anti_rotation"]),
  lowerBack:      { ...role(["lower_back", "glutes"], ["back_extension", "hip_abduction", "hip_thrust", "hip_extension", "back_raise"]), isMinor: true },
} satisfies Record<string, Role>;

export type RoleName = keyof typeof ROLES;

/** The job that an exercise is doing. */
export const roleLike = ({ muscles: [lead], movement }: Exercise): Role =>
  role(Object.values<readonly Muscle[]>(MUSCLE_GROUPS).find((group) => group.includes(lead)) ?? [lead], [
    movement,
  ]);

const PARTNERS: [readonly Muscle[], RoleName][] = [
  [PRESSING, "lightPull"],
  [[...PULLING, "traps"], "lightPush"],
  [["biceps", "forearms"], "triceps"],
  [["triceps"], "curl"],
  [["quads"], "legCurl"],
  [["hamstrings"], "quadWork"],
  [["adductors"], "lightGlutes"],
  [["tibialis"], "calves"],
  [CORE, "lowerBack"],
];

/** A light job opposite an exercise. */
export const roleOpposite = ({ muscles: [lead] }: Exercise): Role =>
  ROLES[PARTNERS.find(([leads]) => leads.includes(lead))?.[1] ?? "abs"];
