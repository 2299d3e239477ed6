import type { Triple } from "../rig/math";
import type { Part } from "../rig/parts";
import type { Side } from "../rig/skeleton";

/** Each field with its default. Degrees, but for lengths, which are metres. */
export const TRUNK_FIELDS = {
  /** Standing: where the pelvis is (its height comes from `knee`). Otherwise a shift of the whole body. */
  hipX: 0,
  hipY: 0,
  hipZ: 0,
  /** The whole body turns to its left. */
  yaw: 0,
  /** Lean forwards from the hips: 90 is face down, -90 face up. */
  pitch: 0,
  /** Lean to the left: 90 is lying on the left side. */
  roll: 0,
  /** The pelvis, and all that it carries, turns to the left about the spine. */
  hipTwist: 0,
  /** The spine curls forwards from a still pelvis, as in a crunch. */
  spine: 0,
  /** The back rounds (or, below 0, arches) while the trunk keeps its line: the pelvis tucks to match. */
  round: 0,
  /** A hunch of the upper back alone; below 0 the chest lifts. */
  hunch: 0,
  sideBend: 0,
  twist: 0,
  /** The chin drops; below 0 the athlete looks up. */
  neck: 0,
  /** The head juts forwards, staying level. */
  chin: 0,
  neckTurn: 0,
  /** The head tips towards the left shoulder. */
  neckTilt: 0,
  /** Both hands move to the left together. */
  handAcross: 0,
};

/** These set both sides, or one side with `L` or `R` after the name. */
export const LIMB_FIELDS = {
  shrug: 0,
  /** The shoulder blade draws back; below 0 the shoulder rolls forwards. */
  retract: 0,
  /** The upper arm lifts: 90 is level, 180 overhead, below 0 behind. */
  raise: 0,
  /** Which way it lifts: 0 to the front, 90 to the side. */
  plane: 0,
  /** After lifting, the arm opens away from the midline. */
  spread: 9,
  /** The upper arm turns outwards about its own length. */
  rotate: 0,
  elbow: 8,
  /** 90 overhand, 0 neutral, -90 underhand. */
  palm: 0,
  /** The wrist bends back; below 0 it curls. */
  wrist: 0,
  /** The hand's distance from the midline. */
  handOut: 0.24,
  /** From the shoulder, as shares of the reach that this grip width leaves. */
  handUp: 0,
  handForward: 0,
  /** Where a reaching elbow points: 0 tucked, 90 straight out to the side. */
  flare: 0,
  /** A flat hand's fingers turn outwards from +Z. */
  handTurn: 0,
  /** A flat hand's fingers tip up: 90 is against a wall. */
  handTilt: 0,
  /** The thigh lifts forwards; below 0 it goes behind. */
  hip: 0,
  hipOut: 2,
  /** The thigh turns outwards about its own length. */
  hipTurn: 0,
  knee: 4,
  /** A free foot pulls up towards the shin; below 0 it points. */
  ankle: 0,
  toeBend: 0,
  /** A planted ankle's distance from the midline. */
  stance: 0.12,
  /** The height of what a planted foot is on. */
  footY: 0,
  footZ: 0,
  toeOut: 8,
  /** The knee points further out than the toes; below 0 it caves in. */
  kneeOut: 0,
  /** The heel lifts about the ball of the foot; below 0 it drops off a step. */
  heel: 0,
  /** The toes lift about the heel. */
  toes: 0,
  /** What a foot is on tips toes-up: 90 is a footplate straight ahead. */
  slope: 0,
};

export type TrunkField = keyof typeof TRUNK_FIELDS;
export type LimbField = keyof typeof LIMB_FIELDS;
export type Field = TrunkField | LimbField | `${LimbField}${Side}`;
export type PoseChange = Partial<Record<Field, number>>;
export type Axis = "x" | "y" | "z";

/** Something that must be true, and the one field that the solver may change to make it so. */
export type Rule = {
  vary: Field;
  /** Holds only while the first key is put in place. */
  placing?: boolean;
} & (
  | { touch: Part; height: number }
  | { flush: readonly [Part, Part]; tilt: number }
  | { align: readonly [Part, Part]; axis: Axis; gap: number }
  /** A number is a rail through the part's first place, tilted so many degrees back from upright. */
  | { keep: Part; axis: Axis | number }
  | { keep: Part; around: Triple }
  | { bend: "elbow" | "knee"; side: Side }
  | { balance: "x" | "z" }
);

export interface Support {
  /** What carries the body. On `feet`, the planted knees' bend sets the height of the hips. */
  on: "feet" | Part;
  /** The height of the surface or the bar under that part. */
  height?: number;
  /** Once the first key is in place, this part stays still instead. */
  pivot?: Part;
  /** These hold in every frame. */
  rules?: readonly Rule[];
  /** The body settles by the two-sided fields alone, so that `L` and `R` fields can lift a limb. */
  even?: boolean;
  /** A wall, a rail or a machine takes some of the weight, so the body need not balance. */
  braced?: boolean;
}

export interface ArmRig {
  /**
   * `angles`: raise, plane, spread, rotate and elbow.
   * `swing`: raise and elbow, with the hands kept at `handOut`, as a bar needs.
   * `reach`: the hand goes to handOut, handUp and handForward, and the elbow follows `flare`.
   */
  by: "angles" | "swing" | "reach";
  /** Whose up and forwards are meant. `pinned` starts as `world`, then stays where the first key put it. */
  from: "chest" | "world" | "hips" | "head" | "pinned";
  /**
   * `free`: a fist with a straight wrist. `bar`: on a bar across the body. `rails`: on bars from front to back.
   * `open`: an open hand. `flat`: a palm on a surface.
   */
  hold: "free" | "bar" | "rails" | "open" | "flat";
  /** An `open` or `flat` hand curls its fingers, as round the head of a dumbbell. */
  cupped?: boolean;
  /** What the hands hold stops at the skin on this side of the body. */
  stop?: "front" | "back";
  /** Its radius, when it is thicker than a bar. */
  clearance?: number;
}

/**
 * `planted`: the foot is at stance, footY and footZ. `angles`: hip, knee and ankle, from the pelvis.
 * `plumb`: the same angles, from straight down. `pressing`: the foot is on a sled at `slope`, as far off as `knee` allows.
 */
export type LegRig = "planted" | "angles" | "plumb" | "pressing";

export interface Pose extends PoseChange {
  /** Rules for this key alone; what they find is then blended like any other value. */
  settle?: readonly Rule[];
}

export interface Setup extends PoseChange {
  support: Support;
  arms?: ArmRig;
  armL?: ArmRig;
  armR?: ArmRig;
  legs?: LegRig;
  legL?: LegRig;
  legR?: LegRig;
}

const RELAXED_ARM: ArmRig = { by: "angles", from: "chest", hold: "free" };
export const armRig = (setup: Setup, side: Side) => setup[`arm${side}`] ?? setup.arms ?? RELAXED_ARM;
export const legRig = (setup: Setup, side: Side) => setup[`leg${side}`] ?? setup.legs ?? "planted";
