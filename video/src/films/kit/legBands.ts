/** Bands for leg work. */
import type { Setup } from "../../motion/pose";
import { band, bandPost } from "../../props/kit/bands";
import { at, group } from "../../props/kit/pieces";
import { DEGREE, type Triple } from "../../rig/math";
import type { Side } from "../../rig/skeleton";

/** Fists beside the shoulders, on the handles of a band that is stood on. */
export const BAND_AT_SHOULDERS = {
  arms: { by: "reach", from: "chest", hold: "free" },
  handOut: 0.33,
  handUp: 0.1,
  handForward: 0.24,
  palm: 40,
  flare: -10,
} satisfies Partial<Setup>;

const ROUND_THE_ANKLE = Array.from({ length: 9 }, (_, index) => {
  const angle = index * 45 * DEGREE;
  return at("ankle", {
    local: [+(0.044 * Math.sin(angle)).toFixed(3), 0.02, +(0.044 * Math.cos(angle) - 0.005).toFixed(3)],
  });
});

/** A band from a post, looped round one ankle or each. */
export function ankleBand(anchor: Triple, side: Side | "both") {
  const knot = at(at("ankle", { local: [0, 0.02, 0] }), { aim: { world: anchor }, local: [0, 0.053, 0] });
  return group(
    {},
    bandPost(anchor),
    group({ side }, band(...ROUND_THE_ANKLE), group({ mayCrop: true }, band(knot, { world: anchor }))),
  );
}
