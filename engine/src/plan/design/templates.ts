import type { Profile } from "../../profile";
import type { SessionKind } from "../types";
import type { RoleName } from "./roles";

type Goal = Profile["goal"];

/** Slot A, slot B, and the goals that get the block: all of them when none is named. */
type Pair = readonly [a: RoleName, b: RoleName, ...goals: Goal[]];

/** Blocks in the order they are trained. Every session has the first three; time decides the rest. */
interface DayTemplate {
  kind: SessionKind;
  pairs: readonly Pair[];
}

const MUSCLE = "build_muscle";
const STRENGTH = "strength";
const FITNESS = "general_fitness";
const FAT_LOSS = "fat_loss";

const FULL_BODY_1: DayTemplate = {
  kind: "full_body",
  pairs: [
    ["squat", "hamstringWork"],
    ["flatPress", "row"],
    ["overheadPress", "verticalPull"],
    ["curl", "triceps", MUSCLE],
    ["calves", "abs", MUSCLE],
    ["brace", "lowerBack", STRENGTH],
    ["coreCarry", "lowerBack", FITNESS],
    ["hipThrust", "abs", FAT_LOSS],
    ["curl", "triceps", STRENGTH, FITNESS, FAT_LOSS],
  ],
};

const FULL_BODY_2: DayTemplate = {
  kind: "full_body",
  pairs: [
    ["hamstringHinge", "quadWork", MUSCLE],
    ["hamstringHinge", "singleLeg", FITNESS, FAT_LOSS],
    ["deadlift", "brace", STRENGTH],
    ["inclinePress", "verticalPull"],
    ["singleLeg", "legCurl", STRENGTH],
    ["row", "lateralRaise", MUSCLE],
    ["row", "secondPress", STRENGTH, FITNESS, FAT_LOSS],
    ["hipThrust", "abs", MUSCLE, FITNESS],
    ["coreCarry", "lowerBack", FAT_LOSS],
    ["secondTriceps", "secondCurl", MUSCLE],
    ["lateralRaise", "facePull", STRENGTH, FITNESS, FAT_LOSS],
  ],
};

const FULL_BODY_3: DayTemplate = {
  kind: "full_body",
  pairs: [
    ["secondSquat", "hamstringWork", MUSCLE],
    ["squat", "legCurl", STRENGTH],
    ["singleLeg", "legCurl", FITNESS],
    ["deadlift", "brace", FAT_LOSS],
    ["flatPress", "verticalPull"],
    ["squat", "legCurl", FAT_LOSS],
    ["hamstringHinge", "quadWork", STRENGTH],
    ["deadlift", "brace", FITNESS],
    ["lateralRaise", "rearDelts", MUSCLE],
    ["overheadPress", "row", FITNESS, FAT_LOSS],
    ["triceps", "curl", MUSCLE],
    ["secondTriceps", "secondCurl", STRENGTH],
    ["gripCarry", "secondTriceps", FITNESS, FAT_LOSS],
    ["calves", "shins", MUSCLE, STRENGTH],
  ],
};

const UPPER_1: DayTemplate = {
  kind: "upper",
  pairs: [
    ["flatPress", "row"],
    ["overheadPress", "verticalPull"],
    ["chestFly", "rearDelts", MUSCLE, FITNESS],
    ["inclinePress", "facePull", STRENGTH, FAT_LOSS],
    ["curl", "triceps"],
    ["lateralRaise", "lightBack", MUSCLE],
    ["gripCarry", "secondTriceps", STRENGTH],
    ["coreCarry", "lowerBack", FITNESS, FAT_LOSS],
  ],
};

const UPPER_2: DayTemplate = {
  kind: "upper",
  pairs: [
    ["row", "secondPress", MUSCLE, FITNESS, FAT_LOSS],
    ["flatPress", "verticalPull", STRENGTH],
    ["inclinePress", "verticalPull", MUSCLE, FITNESS, FAT_LOSS],
    ["row", "inclinePress", STRENGTH],
    ["lateralRaise", "facePull"],
    ["secondTriceps", "secondCurl"],
    ["curl", "triceps", MUSCLE],
    ["gripCarry", "triceps", STRENGTH, FITNESS, FAT_LOSS],
  ],
};

const LOWER_1: DayTemplate = {
  kind: "lower",
  pairs: [
    ["squat", "legCurl"],
    ["hamstringHinge", "singleLeg"],
    ["hipThrust", "abs", FAT_LOSS],
    ["calves", "abs", MUSCLE, STRENGTH],
    ["calves", "brace", FITNESS, FAT_LOSS],
    ["lightGlutes", "gluteRest", MUSCLE, FITNESS],
    ["brace", "lowerBack", STRENGTH],
  ],
};

const LOWER_2: DayTemplate = {
  kind: "lower",
  pairs: [
    ["deadlift", "brace", STRENGTH, FAT_LOSS],
    ["secondSquat", "hamstringHinge", MUSCLE, FITNESS],
    ["squat", "legCurl", STRENGTH, FAT_LOSS],
    ["hipThrust", "abs", FITNESS],
    ["hipThrust", "legExtension", MUSCLE, STRENGTH],
    ["singleLeg", "hamstringHinge", FAT_LOSS],
    ["singleLeg", "legCurl", MUSCLE, FITNESS],
    ["calves", "shins"],
    ["abs", "lowerBack", MUSCLE],
    ["coreCarry", "lowerBack", FITNESS],
  ],
};

// On push and pull days slot A carries the theme, and slot B is a light antagonist.
const PUSH_1: DayTemplate = {
  kind: "push",
  pairs: [
    ["flatPress", "rearDelts"],
    ["overheadPress", "lightBack"],
    ["inclinePress", "facePull"],
    ["triceps", "secondCurl"],
    ["abs", "lowerBack", MUSCLE, STRENGTH],
    ["coreCarry", "lowerBack", FITNESS, FAT_LOSS],
  ],
};

const PUSH_2: DayTemplate = {
  kind: "push",
  pairs: [
    ["inclinePress", "facePull", MUSCLE, FITNESS, FAT_LOSS],
    ["overheadPress", "facePull", STRENGTH],
    ["flatPress", "rearDelts"],
    ["lateralRaise", "lightBack", MUSCLE, STRENGTH],
    ["overheadPress", "lightBack", FITNESS, FAT_LOSS],
    ["secondTriceps", "curl"],
    ["brace", "lowerBack"],
  ],
};

const PULL_1: DayTemplate = {
  kind: "pull",
  pairs: [
    ["row", "lateralRaise"],
    ["verticalPull", "lightChest"],
    ["curl", "secondTriceps"],
    ["rearDelts", "lightShoulders"],
    ["secondCurl", "triceps", MUSCLE],
    ["gripCarry", "triceps", STRENGTH, FITNESS, FAT_LOSS],
  ],
};

const PULL_2: DayTemplate = {
  kind: "pull",
  pairs: [
    ["verticalPull", "lateralRaise"],
    ["row", "lightChest"],
    ["curl", "triceps"],
    ["rearDelts", "lightShoulders"],
    ["shrug", "lightChest", MUSCLE, STRENGTH],
    ["abs", "lowerBack", FITNESS, FAT_LOSS],
  ],
};

const LEGS_1: DayTemplate = { ...LOWER_1, kind: "legs" };
const LEGS_2: DayTemplate = { ...LOWER_2, kind: "legs" };

const SPLITS: Record<Profile["daysPerWeek"], readonly DayTemplate[]> = {
  2: [FULL_BODY_1, FULL_BODY_2],
  3: [FULL_BODY_1, FULL_BODY_2, FULL_BODY_3],
  4: [UPPER_1, LOWER_1, UPPER_2, LOWER_2],
  5: [PUSH_1, PULL_1, LEGS_1, UPPER_2, LOWER_2],
  6: [PUSH_1, PULL_1, LEGS_1, PUSH_2, PULL_2, LEGS_2],
};

export const templatesFor = ({ daysPerWeek, goal }: Profile): DayTemplate[] =>
  SPLITS[daysPerWeek].map(({ kind, pairs }) => ({
    kind,
    pairs: pairs.filter(([, , ...goals]) => goals.length === 0 || goals.includes(goal)),
  }));
