import type { Vector3 } from "three";
import { axisOf, Y, Z } from "../rig/math";
import { ballAt, BALLS, boneOn, HEAD_LINKS, LEG_LINKS, TRUNK_LINKS, type Link } from "../rig/parts";
import { SIDES, type Side, type Skeleton } from "../rig/skeleton";
import type { ArmRig } from "./pose";

const BAR_RADIUS = 0.014;
const PASSES = 3;

/**
 * Moves a point on a bar that runs along `across` until the bar is out of the body.
 * Trunk and legs push it out of the chosen side, however deep it starts; the head just turns it aside.
 */
export function barStop(
  bones: Skeleton,
  across: Vector3,
  { stop, from: carrier, clearance = BAR_RADIUS }: ArmRig,
) {
  const endOn = (point: Vector3) => point.addScaledVector(across, -point.dot(across));
  const outline = ([from, to]: Link, side: Side, way: "own" | "ahead" | "aside") => {
    const start = ballAt(bones, from, side);
    const end = ballAt(bones, to, side);
    const front = way === "ahead" ? across.clone().cross(Y) : axisOf(boneOn(bones, BALLS[from][0], side), Z);
    return {
      start: endOn(start.centre),
      run: endOn(end.centre).sub(start.centre),
      radius: start.radius + clearance,
      taper: end.radius - start.radius,
      outwards: way === "aside" ? undefined : endOn(front).setLength(stop === "back" ? -1 : 1),
    };
  };
  // A hanging bar rides round the knees, but one across the hips lies on the thighs.
  const legWay = carrier === "hips" ? "own" : "ahead";
  const outlines = [
    ...TRUNK_LINKS.map((link) => outline(link, "L", "own")),
    ...SIDES.flatMap((side) => LEG_LINKS.map((link) => outline(link, side, legWay))),
    ...HEAD_LINKS.map((link) => outline(link, "L", "aside")),
  ];

  return (point: Vector3) => {
    const offset = point.clone();
    for (let pass = 0; pass < PASSES; pass++) {
      for (const { start, run, radius, taper, outwards } of outlines) {
        endOn(offset.copy(point)).sub(start);
        const share = Math.max(0, Math.min(1, offset.dot(run) / run.lengthSq()));
        const distance = offset.addScaledVector(run, -share).length();
        const skin = radius + taper * share;
        if (distance >= skin) continue;
        const way = outwards ?? offset.clone().normalize();
        const ahead = offset.dot(way);
        point.addScaledVector(way, Math.sqrt(ahead ** 2 - distance ** 2 + skin ** 2) - ahead);
      }
    }
    return point;
  };
}
