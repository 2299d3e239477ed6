/** Which arms and legs do a film's work, judged from its motion, so that an idle limb is not marked. */
import type { WorkingSides } from "../athlete/tint";
import { frameAt, peakOf, worstMoment } from "../motion/frame";
import type { Film, Frame } from "../motion/types";
import { DEGREE, toLocal, toWorld } from "../rig/math";
import { GRIP, SIDES, type Bone, type Side, type Skeleton } from "../rig/skeleton";
import { boundsOf, boxOf } from "./bounds";

type Limbs = keyof WorkingSides;

/** A limb is idle when its joints turn less than this share of what the other's do. */
const IDLE_SHARE = { arms: 0.25, legs: 0.6 };
/** Degrees, summed over its joints, below which a limb only follows the body. */
const LEAST_WORK = { arms: 60, legs: 20 };
/** Legs that turn less than this share of what the arms do are only a stance. */
const STANCE_SHARE = 0.5;
/** Limbs whose joints turn within this many degrees of each other do the same work. */
const EVEN = 8;
/** Metres: a fist this near a handle holds it, and wrists this near each other share one. */
const GRASP = 0.01;
const CLASPED = 0.25;

const CHAINS: Record<Limbs, (side: Side) => Bone[]> = {
  arms: (side) => ["chest", `upperArm${side}`, `forearm${side}`],
  legs: (side) => ["pelvis", `thigh${side}`, `shin${side}`, `foot${side}`],
};

/** Degrees that the joints along a chain of bones turn between two poses, summed. */
export function turning(chain: readonly Bone[], one: Skeleton, other: Skeleton): number {
  const joint = (bones: Skeleton, at: number) =>
    bones[chain[at]!].rotation
      .clone()
      .invert()
      .multiply(bones[chain[at + 1]!].rotation);
  return chain.slice(1).reduce((sum, _, at) => sum + joint(one, at).angleTo(joint(other, at)) / DEGREE, 0);
}

/** The hands that are closed round a handle. */
export function holdingSides({ bones, hands, shapes }: Frame): Side[] {
  const handles = shapes.filter(({ role }) => role === "handle").map(boxOf);
  return SIDES.filter((side) => {
    const grip = toWorld(bones[`hand${side}`], GRIP);
    return (
      hands[side] === "grip" && handles.some((box) => boundsOf(box, GRASP).containsPoint(toLocal(box, grip)))
    );
  });
}

function busier(limbs: Limbs, one: Skeleton, other: Skeleton) {
  const [left, right] = SIDES.map((side) => turning(CHAINS[limbs](side), one, other)) as [number, number];
  const work = Math.max(left, right);
  const side: Side = left > right ? "L" : "R";
  return {
    side,
    work,
    even: Math.abs(left - right) < EVEN,
    alone: work > LEAST_WORK[limbs] && Math.min(left, right) < work * IDLE_SHARE[limbs],
  };
}

function sidesOfLift(film: Film, start: Frame, peak: Frame): WorkingSides {
  const arm = busier("arms", start.bones, peak.bones);
  const leg = busier("legs", start.bones, peak.bones);
  const holding = holdingSides(start);
  // A cycle works each side in turn, and a hold's motion is only the way into position.
  const repeats = (film.play ?? "return") === "return";
  const clasped = start.bones.handL.position.distanceTo(start.bones.handR.position) < CLASPED;
  const loadedArms = holding.length === 1 && !clasped ? holding : SIDES;
  return {
    arms: repeats && arm.alone ? [arm.side] : loadedArms,
    legs: repeats && leg.alone && leg.work > arm.work * STANCE_SHARE ? [leg.side] : SIDES,
  };
}

/** For a mistake of an uneven lift, the side that it is measured on; and an idle limb, if that is what goes wrong. */
export function workingSides(film: Film, fault?: string): WorkingSides {
  const [start, peak] = [frameAt(film, 0), frameAt(film, peakOf(film))];
  const lift = sidesOfLift(film, start, peak);
  if (fault === undefined || film.play === "cycle") return lift;
  const { measure } = film.mistakes[fault]!;
  const measured = measure.side ?? SIDES.find((side) => "of" in measure && measure.of.endsWith(side));
  const worst = worstMoment(film, fault);
  const [correct, faulty] = [frameAt(film, worst).bones, frameAt(film, worst, fault).bones];
  const sidesOf = (limbs: Limbs) => {
    if (measured && !busier(limbs, start.bones, peak.bones).even) return [measured];
    const { side, alone } = busier(limbs, correct, faulty);
    return alone && !lift[limbs].includes(side) ? SIDES : lift[limbs];
  };
  return { arms: sidesOf("arms"), legs: sidesOf("legs") };
}
