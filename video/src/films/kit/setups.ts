/** Starting points for a film's `setup`: spread one for the body and one for the arms, then add fields. */
import type { ArmRig, Rule, Setup } from "../../motion/pose";
import { BENCH_HEIGHT } from "../../props/kit/benches";
import type { Side } from "../../rig/skeleton";
import { balance, bend, flush, keep, placing, touch } from "./rules";

type Arms = Omit<Setup, "support">;

/** The same set-up with more rules for every frame. */
export const ruled = (setup: Setup, ...rules: Rule[]): Setup => ({
  ...setup,
  support: { ...setup.support, rules: [...(setup.support.rules ?? []), ...rules] },
});

/** Give `knee` and `pitch`; the hips go wherever balance needs them. */
export const STANDING: Setup = { support: { on: "feet", rules: [balance("hipZ")] } };
/** For split stances and steps: give `hipZ` too. */
export const STRIDING: Setup = { support: { on: "feet" } };
/** Held by a wall, a rail or a machine: give `hipZ` too. */
export const BRACED: Setup = { support: { on: "feet", braced: true } };

/** The other leg goes by angles. */
export const onOneLeg = (side: Side): Setup => ({
  support: { on: "feet", rules: [balance("hipZ"), balance("hipX", "x")] },
  [side === "L" ? "legR" : "legL"]: "angles",
  stance: 0.06,
});

const FEET_AHEAD = { stance: 0.2, footZ: 0.44, toeOut: 12 };

export const seated = (height = BENCH_HEIGHT): Setup => ({ support: { on: "hips", height }, ...FEET_AHEAD });

/** On the back: on the floor (0, 0), or on a bench `incline` degrees up from flat. The upper back stays put. */
export const supine = (incline = 0, height = BENCH_HEIGHT): Setup => ({
  support: {
    ...(incline === 0 ? { on: "chest" } : { on: "hips", pivot: "chest" }),
    height,
    rules: [flush("hips", "chest", incline, "pitch"), flush("head", "chest", incline, "neck")],
  },
  pitch: incline - 90,
  ...(height > 0 ? { ...FEET_AHEAD, stance: 0.27 } : { stance: 0.13, footZ: 0.52 }),
});

/** Sitting against a back pad, with the hips kept on the seat and the head free. */
export const reclined = (incline: number, height = BENCH_HEIGHT): Setup => ({
  support: { on: "hips", height, rules: [placing(flush("hips", "chest", incline, "pitch"))] },
  pitch: incline - 90,
  ...FEET_AHEAD,
});

/** On the floor with the knees up. The hips stay put, so that `spine` curls the shoulders off it. */
export const ON_BACK: Setup = { ...reclined(0, 0), stance: 0.13, footZ: 0.52, toeOut: 5, neck: -2 };

/** Face down, with the head towards +Z and the hips at `height`. */
export const prone = (incline = 0, height = 0): Setup => ({
  support: { on: "hips", height, rules: [placing(flush("hips", "chest", -incline, "pitch"))] },
  legs: "angles",
  pitch: 90 - incline,
  hip: -5,
  ankle: -50,
  neck: -10,
});

/** On the upper back, which is at `height`; `pitch` -90 is level, and the feet are planted. */
export const bridging = (height: number): Setup => ({
  support: { on: "chest", height },
  stance: 0.17,
  footZ: 0.5,
});

/** On the left side, facing +Z, with the head towards +X. */
export const SIDE_LYING: Setup = {
  support: {
    on: "hips",
    height: 0.002,
    rules: [placing(flush("hips", "shoulderL", 0, "roll")), touch("legL", 0.002, "hipOutL")],
  },
  legs: "angles",
  roll: 85,
  hipOut: 0,
};

/** `hip` is the thighs' angle from upright, whatever the trunk does. */
export const KNEELING: Setup = {
  support: { on: "knee", rules: [touch("foot", 0, "knee")] },
  legs: "plumb",
  knee: 95,
  ankle: -55,
  hipOut: 4,
};

/** On the knee of `side`, with the other foot planted ahead. */
export const halfKneeling = (side: Side): Setup => ({
  support: { on: `knee${side}`, rules: [touch(`foot${side}`, 0, "knee")] },
  [`leg${side}`]: "plumb",
  knee: 95,
  ankle: -55,
  stance: 0.14,
  footZ: 0.44,
});

const PALMS_DOWN: Arms = { arms: { by: "reach", from: "pinned", hold: "flat" }, handUp: -1, handOut: 0.21 };
const ON_TOES = { legs: "angles", pitch: 72, knee: 0, ankle: 5, toeBend: 62, hipOut: 1 } as const;

export const ALL_FOURS: Setup = {
  ...KNEELING,
  ...PALMS_DOWN,
  support: {
    on: "knee",
    even: true,
    rules: [touch("foot", 0, "knee"), placing(touch("hand", 0, "pitch")), bend("elbow", "pitch")],
  },
  pitch: 80,
};

/** A push-up position: `elbow` sets how low it is. */
export const onHands = ({ hands = 0, feet = 0 } = {}): Setup => ({
  support: {
    on: "toe",
    height: feet,
    even: true,
    rules: [placing(touch("hand", hands, "pitch")), bend("elbow", "pitch")],
  },
  ...ON_TOES,
  ...PALMS_DOWN,
});

/** A push-up position against a wall, on flat feet. */
export const AGAINST_WALL: Setup = {
  ...onHands(),
  support: { on: "toe", rules: [bend("elbow", "pitch"), flush("heel", "toe", 0, "ankle")] },
  pitch: 14,
  ankle: 14,
  toeBend: 0,
  hipOut: 3,
  handTilt: 90,
};

/** Face up and straight, heels at `feet`, hanging from a bar at `height`: `elbow` sets how high the chest is. */
export const underBar = (height: number, feet = 0): Setup => ({
  support: {
    on: "heel",
    height: feet,
    rules: [placing(touch("hand", height, "pitch")), bend("elbow", "pitch")],
  },
  arms: { by: "reach", from: "pinned", hold: "bar" },
  legs: "angles",
  pitch: -75,
  palm: 90,
  handUp: 1,
});

export const ON_FOREARMS: Setup = {
  support: {
    on: "toe",
    even: true,
    rules: [touch("elbow", 0, "pitch"), keep("elbow", "z", "raise"), flush("elbow", "fist", 0, "elbow")],
  },
  ...ON_TOES,
  arms: { by: "angles", from: "world", hold: "free" },
  pitch: 82,
  spread: 0,
  elbow: 90,
};

/** From hands that stay at `height`, over the origin. The body swings to hang under them. */
export const hanging = (hold: "bar" | "rails" = "bar", height = 2.3): Setup => ({
  support: { on: "hand", height },
  arms: { by: "reach", from: "world", hold, stop: hold === "bar" ? "front" : undefined },
  legs: "angles",
  palm: 90,
  ankle: -30,
  hipOut: 0,
});

const arms = (rig: ArmRig, fields: Arms = {}): Arms => ({ arms: rig, ...fields });

/** A bar pressed or pulled along a path; it stops at the skin. */
export const BAR_IN_HANDS = arms({ by: "reach", from: "world", hold: "bar", stop: "front" }, { palm: 90 });
/** A bar hanging from straight arms, sliding along the legs. */
export const BAR_HANGING: Arms = { ...BAR_IN_HANDS, handUp: -1, handOut: 0.26, flare: 45 };
export const BAR_ON_BACK = arms(
  { by: "reach", from: "chest", hold: "bar", stop: "back" },
  { palm: 90, handOut: 0.42, handUp: 0.06, handForward: -0.02, retract: 16, flare: -20 },
);
/** A bar swung by `raise` and `elbow`, as in curls and pushdowns. */
export const BAR_SWUNG = arms({ by: "swing", from: "chest", hold: "bar", stop: "front" });
/** Dumbbells or handles pressed or pulled along a path. */
export const WEIGHTS_IN_HANDS = arms({ by: "reach", from: "world", hold: "free" });
/** Arms that hang straight down, whatever the trunk does. */
export const ARMS_HANGING = arms({ by: "angles", from: "world", hold: "free" }, { spread: 10, elbow: 5 });
export const OPEN_HANDS = arms({ by: "angles", from: "chest", hold: "open" });
export const HANDS_ON_HIPS = arms(
  { by: "reach", from: "hips", hold: "open" },
  { handOut: 0.16, handUp: 0.1, handForward: 0.04, flare: 70, palm: 10, wrist: 25 },
);
/** Fists on handles that do not move. */
export const HOLDING_ON = arms({ by: "reach", from: "pinned", hold: "free" });
export const ARMS_CROSSED: Arms = {
  ...OPEN_HANDS,
  raiseL: 32,
  raiseR: 44,
  spread: 0,
  rotate: -72,
  elbow: 122,
  wrist: -15,
};
/** For `SIDE_LYING`: the lower arm is a pillow. */
export const HEAD_ON_FOLDED_ARM: Arms = {
  armL: OPEN_HANDS.arms,
  neckTilt: 34,
  raiseL: 142,
  spreadL: 3,
  elbowL: 130,
  shrugL: 22,
  palmL: 0,
  wristL: 0,
};
export const HANDS_BEHIND_HEAD = arms(
  { by: "reach", from: "head", hold: "open" },
  { handOut: 0.15, handUp: 0.07, handForward: 0.09, flare: 80, palm: 10, wrist: -10, shrug: 10 },
);
/** Both hands under the top head of a `cuppedDumbbell`. */
export const GOBLET = arms(
  { by: "reach", from: "chest", hold: "open", cupped: true },
  { handOut: 0.07, handUp: -0.08, handForward: 0.38, flare: 8, wrist: 20 },
);
/** The shoulders carry it. It lies slantwise in loose fingers, which lets the elbows come up. */
export const BAR_ON_FRONT = arms(
  { by: "reach", from: "chest", hold: "free", stop: "front" },
  { palm: 90, handOut: 0.33, handUp: 0.11, handForward: 0.14, retract: -14, shrug: 8, flare: -56, wrist: 55 },
);
/** Both hands on one kettlebell, hanging between the legs. */
export const BELL_HANGING = arms(
  { by: "reach", from: "world", hold: "bar" },
  { palm: 90, handOut: 0.045, handUp: -1, flare: 70, retract: -8 },
);

/** For an athlete on their back: the palms stay on the floor beside the hips. */
export const withPalmsOnFloor = (setup: Setup): Setup => ({
  ...ruled(setup, placing(touch("hand", 0, "handUp"))),
  ...PALMS_DOWN,
  handOut: 0.3,
  handUp: -0.2,
  handForward: 0.93,
  flare: 125,
});
