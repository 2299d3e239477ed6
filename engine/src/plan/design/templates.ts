import type { Profile } from "../../profile";
import type { SessionKind } from "../types";
import type { Setting } from "./model";
import type { RoleName } from "./roles";

type Goal = Profile["goal"];
export type RolePair = readonly [a: RoleName, b: RoleName];

interface BlockTemplate {
  roles: RolePair;
  /** The goals that get the block; all of them when left out. */
  goals?: readonly Goal[];
  /** Takes its place in the strength phase; null for nothing. A main lift has the same place in every phase, so that it can stay. */
  heavy?: RolePair | null;
}

/** The most wanted blocks first. Every session has three; time decides the rest. */
type DayTemplate = readonly BlockTemplate[];

const MUSCLE = "build_muscle";
const STRENGTH = "strength";
const FITNESS = "general_fitness";
const FAT_LOSS = "fat_loss";

// prettier-ignore
const FULL_BODY_1: DayTemplate = [
  { roles: ["squat", "hamstringWork"] },
  { roles: ["flatPress", "row"] },
  { roles: ["overheadPress", "verticalPull"] },
  { roles: ["curl", "triceps"],               goals: [MUSCLE] },
  { roles: ["calves", "abs"],                 goals: [MUSCLE] },
  { roles: ["brace", "lowerBack"],            goals: [STRENGTH], heavy: ["abs", "lowerBack"] },
  { roles: ["coreCarry", "lowerBack"],        goals: [FITNESS], heavy: ["abs", "lowerBack"] },
  { roles: ["hipThrust", "abs"],              goals: [FAT_LOSS] },
  { roles: ["curl", "triceps"],               goals: [STRENGTH, FITNESS, FAT_LOSS] },
];

// prettier-ignore
const FULL_BODY_2: DayTemplate = [
  { roles: ["hamstringHinge", "quadWork"],    goals: [MUSCLE] },
  { roles: ["hamstringHinge", "singleLeg"],   goals: [FITNESS, FAT_LOSS] },
  { roles: ["deadlift", "brace"],             goals: [STRENGTH], heavy: ["deadlift", "hipRest"] },
  { roles: ["inclinePress", "verticalPull"] },
  { roles: ["singleLeg", "legCurl"],          goals: [STRENGTH] },
  { roles: ["hipThrust", "abs"],              goals: [FITNESS] },
  { roles: ["row", "lateralRaise"],           goals: [MUSCLE], heavy: ["row", "secondPress"] },
  { roles: ["row", "secondPress"],            goals: [STRENGTH, FITNESS, FAT_LOSS] },
  { roles: ["hipThrust", "abs"],              goals: [MUSCLE] },
  { roles: ["abs", "lowerBack"],              goals: [FAT_LOSS] },
  { roles: ["secondTriceps", "secondCurl"],   goals: [MUSCLE] },
  { roles: ["lateralRaise", "facePull"],      goals: [STRENGTH, FITNESS, FAT_LOSS], heavy: ["secondCurl", "heavyTriceps"] },
];

// prettier-ignore
const FULL_BODY_3: DayTemplate = [
  { roles: ["secondSquat", "hamstringWork"],  goals: [MUSCLE] },
  { roles: ["squat", "legCurl"],              goals: [STRENGTH] },
  { roles: ["singleLeg", "legCurl"],          goals: [FITNESS] },
  { roles: ["deadlift", "brace"],             goals: [FAT_LOSS], heavy: ["deadlift", "hipRest"] },
  { roles: ["flatPress", "verticalPull"] },
  { roles: ["squat", "legCurl"],              goals: [FAT_LOSS] },
  { roles: ["hamstringHinge", "quadWork"],    goals: [STRENGTH] },
  { roles: ["deadlift", "brace"],             goals: [FITNESS], heavy: ["deadlift", "hipRest"] },
  { roles: ["lateralRaise", "rearDelts"],     goals: [MUSCLE], heavy: ["shrug", "inclinePress"] },
  { roles: ["overheadPress", "row"],          goals: [FITNESS, FAT_LOSS] },
  { roles: ["triceps", "curl"],               goals: [MUSCLE] },
  { roles: ["secondTriceps", "secondCurl"],   goals: [STRENGTH] },
  { roles: ["gripCarry", "secondTriceps"],    goals: [FITNESS, FAT_LOSS], heavy: ["secondCurl", "secondTriceps"] },
  { roles: ["calves", "abs"],                 goals: [MUSCLE, STRENGTH] },
];

// prettier-ignore
const UPPER_1: DayTemplate = [
  { roles: ["flatPress", "row"] },
  { roles: ["overheadPress", "verticalPull"] },
  { roles: ["chestFly", "rearDelts"],         goals: [MUSCLE, FITNESS], heavy: ["shrug", "inclinePress"] },
  { roles: ["inclinePress", "facePull"],      goals: [STRENGTH, FAT_LOSS], heavy: ["inclinePress", "thirdPull"] },
  { roles: ["curl", "triceps"] },
  { roles: ["lateralRaise", "lightPull"],     goals: [MUSCLE], heavy: null },
  { roles: ["lateralRaise", "lightPull"],     goals: [STRENGTH], heavy: null },
  { roles: ["coreCarry", "lowerBack"],        goals: [FITNESS], heavy: ["abs", "lowerBack"] },
  { roles: ["abs", "lowerBack"],              goals: [FAT_LOSS] },
];

// prettier-ignore
const UPPER_2: DayTemplate = [
  { roles: ["row", "secondPress"],            goals: [MUSCLE, FITNESS, FAT_LOSS] },
  { roles: ["flatPress", "verticalPull"],     goals: [STRENGTH] },
  { roles: ["inclinePress", "verticalPull"],  goals: [MUSCLE, FITNESS, FAT_LOSS] },
  { roles: ["row", "inclinePress"],           goals: [STRENGTH] },
  { roles: ["lateralRaise", "facePull"],      heavy: ["secondCurl", "heavyTriceps"] },
  { roles: ["secondTriceps", "secondCurl"],   heavy: null },
  { roles: ["curl", "triceps"],               goals: [MUSCLE], heavy: null },
  { roles: ["gripCarry", "triceps"],          goals: [STRENGTH, FITNESS, FAT_LOSS], heavy: ["abs", "lowerBack"] },
];

// prettier-ignore
const LOWER_1: DayTemplate = [
  { roles: ["squat", "legCurl"] },
  { roles: ["hamstringHinge", "singleLeg"] },
  { roles: ["hipThrust", "abs"],              goals: [FAT_LOSS], heavy: ["hipThrust", "hipRest"] },
  { roles: ["calves", "abs"],                 goals: [MUSCLE, STRENGTH] },
  { roles: ["calves", "brace"],               goals: [FITNESS, FAT_LOSS], heavy: ["calves", "abs"] },
  { roles: ["lightGlutes", "gluteRest"],      goals: [MUSCLE, FITNESS], heavy: ["abs", "lowerBack"] },
  { roles: ["brace", "lowerBack"],            goals: [STRENGTH], heavy: ["abs", "lowerBack"] },
];

// prettier-ignore
const LOWER_2: DayTemplate = [
  { roles: ["deadlift", "brace"],             goals: [STRENGTH, FAT_LOSS], heavy: ["deadlift", "abs"] },
  { roles: ["secondSquat", "hamstringHinge"], goals: [MUSCLE, FITNESS] },
  { roles: ["squat", "legCurl"],              goals: [STRENGTH, FAT_LOSS] },
  { roles: ["hipThrust", "abs"],              goals: [FITNESS] },
  { roles: ["hipThrust", "hipRest"],          goals: [MUSCLE, STRENGTH] },
  { roles: ["singleLeg", "hamstringHinge"],   goals: [FAT_LOSS] },
  { roles: ["singleLeg", "legCurl"],          goals: [MUSCLE, FITNESS] },
  { roles: ["calves", "abs"] },
  { roles: ["abs", "lowerBack"],              goals: [MUSCLE], heavy: null },
  { roles: ["coreCarry", "lowerBack"],        goals: [FITNESS], heavy: null },
];

// prettier-ignore
const PUSH_1: DayTemplate = [
  { roles: ["flatPress", "rearDelts"],        heavy: ["flatPress", "shrug"] },
  { roles: ["overheadPress", "lightPull"] },
  { roles: ["inclinePress", "lightBack"] },
  { roles: ["triceps", "secondCurl"] },
  { roles: ["abs", "lowerBack"],              goals: [MUSCLE, STRENGTH, FAT_LOSS] },
  { roles: ["coreCarry", "lowerBack"],        goals: [FITNESS], heavy: ["abs", "lowerBack"] },
];

// prettier-ignore
const PUSH_2: DayTemplate = [
  { roles: ["inclinePress", "facePull"],      goals: [MUSCLE, FITNESS, FAT_LOSS] },
  { roles: ["overheadPress", "facePull"],     goals: [STRENGTH] },
  { roles: ["flatPress", "lightBack"],        heavy: ["flatPress", "shrug"] },
  { roles: ["lateralRaise", "rearDelts"],     goals: [MUSCLE, STRENGTH], heavy: null },
  { roles: ["overheadPress", "rearDelts"],    goals: [FITNESS, FAT_LOSS] },
  { roles: ["secondTriceps", "curl"] },
  { roles: ["brace", "lowerBack"],            heavy: ["abs", "lowerBack"] },
];

// prettier-ignore
const PULL_1: DayTemplate = [
  { roles: ["row", "lateralRaise"] },
  { roles: ["verticalPull", "lightChest"] },
  { roles: ["curl", "secondTriceps"] },
  { roles: ["rearDelts", "lightShoulders"],   heavy: null },
  { roles: ["secondCurl", "triceps"],         goals: [MUSCLE, STRENGTH], heavy: ["calves", "abs"] },
  { roles: ["gripCarry", "triceps"],          goals: [FITNESS, FAT_LOSS], heavy: ["calves", "abs"] },
];

// prettier-ignore
const PULL_2: DayTemplate = [
  { roles: ["verticalPull", "lateralRaise"] },
  { roles: ["row", "lightChest"] },
  { roles: ["curl", "triceps"] },
  { roles: ["rearDelts", "lightShoulders"],   heavy: null },
  { roles: ["shrug", "lightChest"],           goals: [MUSCLE, STRENGTH], heavy: ["abs", "lowerBack"] },
  { roles: ["abs", "lowerBack"],              goals: [FITNESS, FAT_LOSS] },
];

// prettier-ignore
const SPLITS: Record<Profile["daysPerWeek"], readonly (readonly [SessionKind, DayTemplate])[]> = {
  2: [["full_body", FULL_BODY_1], ["full_body", FULL_BODY_2]],
  3: [["full_body", FULL_BODY_1], ["full_body", FULL_BODY_2], ["full_body", FULL_BODY_3]],
  4: [["upper", UPPER_1], ["lower", LOWER_1], ["upper", UPPER_2], ["lower", LOWER_2]],
  5: [["push", PUSH_1], ["pull", PULL_1], ["legs", LOWER_1], ["upper", UPPER_2], ["lower", LOWER_2]],
  6: [["push", PUSH_1], ["pull", PULL_1], ["legs", LOWER_1], ["push", PUSH_2], ["pull", PULL_2], ["legs", LOWER_2]],
};

export const templatesFor = ({
  profile,
  phase,
}: Setting): { kind: SessionKind; pairs: (RolePair | null)[] }[] =>
  SPLITS[profile.daysPerWeek].map(([kind, blocks]) => ({
    kind,
    pairs: blocks
      .filter(({ goals }) => goals?.includes(profile.goal) ?? true)
      .map(({ roles, heavy }) => (phase === "strength" && heavy !== undefined ? heavy : roles)),
  }));

const LEG_RESERVES: RolePair[] = [
  ["singleLeg", "legCurl"],
  ["hipThrust", "abs"],
];

/** More blocks, for a day whose own the gym cannot fill well. */
// prettier-ignore
export const RESERVES: Record<SessionKind, readonly RolePair[]> = {
  full_body: [["row", "secondPress"], ...LEG_RESERVES, ["calves", "brace"]],
  upper:     [["row", "secondPress"], ["abs", "lowerBack"], ["calves", "brace"]],
  push:      [["secondPress", "lightPull"], ["abs", "lowerBack"], ["calves", "brace"]],
  pull:      [["row", "lightPush"], ["abs", "lowerBack"], ["calves", "brace"]],
  lower:     LEG_RESERVES,
  legs:      LEG_RESERVES,
};

/** For a day that still has under three blocks, whatever its kind. */
// prettier-ignore
export const LAST_RESORTS: readonly RolePair[] = [
  ["abs", "lowerBack"], ["calves", "brace"], ["curl", "triceps"], ["lightGlutes", "gluteRest"],
  ["brace", "lowerBack"], ["legExtension", "legCurl"], ["lightPush", "lightPull"],
];
