/** The pieces that all equipment is made of. Each returns plain data. */
import type { Equipment } from "@workout/engine/catalog";
import type { Triple } from "../../rig/math";
import type { Part } from "../../rig/parts";
import type { Face, Group, Look, Prop, Spot, Steps } from "../types";

export const STEEL: Look = { finish: "steel" };
export const GRIPPED: Look = { finish: "steel", role: "handle" };
export const PADDED: Look = { finish: "pad", role: "pad" };
export const WIRE: Look = { finish: "cable", role: "cable", mayCrop: true };
/** For tall frames, which may stand between the camera and the athlete. */
export const BACKDROP: Look = { mayFade: true, mayCrop: true };
export const BAR_RADIUS = 0.014;
const PAD_THICKNESS = 0.06;
const ROLLER_RADIUS = 0.05;

/** A spot that follows the athlete. */
export const at = (on: Spot, steps: Steps): Spot => ({ on, ...steps });
/** A spot that stays where the first key has it, with the world's axes. */
export const fixed = (on: Spot, steps: Steps = {}): Spot => ({ on, when: 0, tilt: 0, ...steps });
export const between = (from: Spot, to: Spot, share = 0.5): Spot => ({ between: [from, to], share });
export const skin = (parts: Part | readonly Part[], face: Face): Spot => ({ against: [parts].flat(), face });

export const tube = (path: readonly Spot[], radius = 0.025, look?: Look): Prop => ({
  kind: "tube",
  path,
  radius,
  ...look,
});
export const block = (centre: Spot, size: Triple, look?: Look): Prop => ({
  kind: "block",
  at: centre,
  size,
  ...look,
});
export const ball = (centre: Spot, radius: number, look?: Look): Prop => ({
  kind: "ball",
  at: centre,
  radius,
  ...look,
});
export const group = (options: Omit<Group, "kind" | "parts">, ...parts: Prop[]): Prop => ({
  kind: "group",
  parts,
  ...options,
});
/** Write the left one; the right is its mirror. */
export const pair = (...parts: Prop[]) => group({ side: "both" }, ...parts);
/** A part that a caption names or a set-up adjusts. It never fades. */
export const named = (name: string, ...parts: Prop[]) => group({ name, mayFade: false }, ...parts);
export const tagged = (equipment: Equipment, ...parts: Prop[]) => group({ equipment }, ...parts);

/** A tube through a spot, along its X. */
export const crossbar = (centre: Spot, halfLength: number, radius = 0.025, look?: Look) =>
  group(
    { at: centre },
    tube(
      [
        [-halfLength, 0, 0],
        [halfLength, 0, 0],
      ],
      radius,
      look,
    ),
  );

/** A weight plate on a spot's X. */
export const plate = (centre: Spot, radius = 0.225): Prop =>
  group(
    { at: centre, finish: "rubber", role: "load", mayFade: true },
    { kind: "plate", from: [-0.025, 0, 0], to: [0.025, 0, 0], radius },
  );

/** A leg from a spot straight down to a foot on the floor. */
export const post = (top: Spot, foot: readonly [width: number, depth: number] = [0.4, 0.08]) =>
  group(
    {},
    tube([top, at(top, { y: 0.02 })], 0.028),
    block(at(top, { tilt: 0, y: 0.02 }), [foot[0], 0.04, foot[1]]),
  );

/** Joins the feet of posts. */
export const floorRail = (...spots: Spot[]) =>
  tube(
    spots.map((spot) => at(spot, { y: 0.025 })),
    0.025,
  );

interface PadOptions {
  size?: readonly [width: number, length: number];
  /** Along the pad's own Z: forwards for a seat, towards the feet for a back pad. */
  shift?: number;
  /** It follows the athlete, as on a lever or a sled. */
  moving?: boolean;
}

/** The middle of a pad's back, where its frame joins it. */
export const padBack = (
  parts: Part | readonly Part[],
  face: Face,
  { shift = 0, moving }: PadOptions = {},
): Spot => at(skin(parts, face), { when: moving ? undefined : 0, local: [0, 0.003 - PAD_THICKNESS, shift] });

/** A pad that just touches the parts, centred on the first of them. It needs a frame to hold it. */
export function pad(parts: Part | readonly Part[], face: Face, options: PadOptions = {}): Prop {
  const [width, length] = options.size ?? [0.3, 0.3];
  const centre = at(padBack(parts, face, options), { local: [0, PAD_THICKNESS / 2, 0] });
  return block(centre, [width, PAD_THICKNESS, length], PADDED);
}

/** A fixed pad on a post of its own. */
export function standingPad(parts: Part | readonly Part[], face: Face, options: PadOptions = {}): Prop {
  const back = padBack(parts, face, options);
  const knuckle = at(back, { local: [0, -0.05, 0] });
  return group(
    {},
    pad(parts, face, options),
    tube([back, knuckle], 0.028),
    ball(knuckle, 0.03),
    post(knuckle),
  );
}

/** The centre of a roller that touches a part, and follows it. */
export const rollerAxle = (part: Part, face: Face): Spot =>
  at(skin(part, face), { local: [0, 0.003 - ROLLER_RADIUS, 0] });
export const roller = (axle: Spot, halfLength = 0.21) => crossbar(axle, halfLength, ROLLER_RADIUS, PADDED);

/** A short handle in a fist; use it inside `pair` or a group with a side. */
export const handle = () => crossbar("hand", 0.07, BAR_RADIUS, { finish: "rubber", role: "handle" });
export const handleEnd = (end: "thumb" | "little") =>
  at("hand", { local: [end === "thumb" ? 0.07 : -0.07, 0, 0] });
