/** Chooses where the camera moves in, for what would be too small to see beside the whole body. */
import { difference, frameAt, peakOf, worstMoment } from "../motion/frame";
import type { Film, Mistake } from "../motion/types";
import { SIDES, type Bone, type Side } from "../rig/skeleton";
import type { Region } from "../stage/regions";
import { turning } from "../stage/working";

/** Metres that the joint which moves most may move, in a lift that counts as small. */
const SMALL_LIFT = 0.19;
/** A mistake of the arms that moves no joint further than this is shown from the waist up. */
const SMALL_MISTAKE = 0.25;
/** A wrist this far out from its shoulder would leave a close-up of the shoulders. */
const ARM_OUT = 0.45;
/** With both wrists of a wider span in view, a shrug would be too small to see. */
const WIDEST_SPAN = 1.25;
/** Degrees that a joint must turn to be what a small lift is about. */
const LEAST_TURN = 12;

/** What to show of a small lift, by the joint that turns most. */
const SMALL_JOINTS: [Region, (side: Side) => Bone[]][] = [
  ["legs", (side) => ["pelvis", `thigh${side}`]],
  ["feet", (side) => [`shin${side}`, `foot${side}`]],
  ["forearms", (side) => [`forearm${side}`, `hand${side}`]],
  ["shoulders", (side) => ["chest", `collar${side}`]],
];

const MEASURED_REGIONS: Partial<Record<Mistake["measure"]["name"], Region>> = {
  ankleFlexion: "feet",
  heelLift: "feet",
  kneeCave: "legs",
  kneeWidth: "legs",
  wristExtension: "forearms",
  wristDeviation: "forearms",
  pronation: "forearms",
  shrug: "shoulders",
  retraction: "shoulders",
  neckCrane: "shoulders",
  neckFlexion: "shoulders",
};

function liftRegion(film: Film): Region | undefined {
  const [start, peak] = [frameAt(film, 0), frameAt(film, peakOf(film))];
  if (film.play === "hold" || difference(start, peak) > SMALL_LIFT) return undefined;
  if (film.guide === "elbows") return "upperBody";
  const turns = SMALL_JOINTS.map(([region, joint]) => ({
    region,
    degrees: Math.max(...SIDES.map((side) => turning(joint(side), start.bones, peak.bones))),
  }));
  const most = turns.reduce((best, each) => (each.degrees > best.degrees ? each : best));
  return most.degrees > LEAST_TURN ? most.region : undefined;
}

/** A close-up of the shoulders would crop a hand, and there is room to show it. */
function holdsArmOut(film: Film, fault: string): boolean {
  const { bones } = frameAt(film, worstMoment(film, fault));
  const reach = (side: Side) =>
    bones[`hand${side}`].position.clone().sub(bones[`upperArm${side}`].position).setY(0).length();
  return (
    SIDES.some((side) => reach(side) > ARM_OUT) &&
    bones.handL.position.distanceTo(bones.handR.position) < WIDEST_SPAN
  );
}

function mistakeRegion(film: Film, fault: string): Region | undefined {
  const { measure, guide } = film.mistakes[fault]!;
  const measured = MEASURED_REGIONS[measure.name];
  if (measured === "shoulders" && holdsArmOut(film, fault)) return "upperBody";
  if (measured) return measured;
  if (guide === "heels") return "feet";
  if (guide === "path") return liftRegion(film);
  if (guide !== "elbows" && guide !== "wrists") return undefined;
  const worst = worstMoment(film, fault);
  const apart = difference(frameAt(film, worst), frameAt(film, worst, fault));
  return apart < SMALL_MISTAKE ? "upperBody" : undefined;
}

const chosen = new WeakMap<Film, Map<string | undefined, Region | undefined>>();

/** The region that a mistake, or without one the lift, is about. There is none if the whole body tells it best. */
export function regionOf(film: Film, fault?: string): Region | undefined {
  const byFault = chosen.get(film) ?? new Map<string | undefined, Region | undefined>();
  chosen.set(film, byFault);
  if (!byFault.has(fault))
    byFault.set(fault, fault === undefined ? liftRegion(film) : mistakeRegion(film, fault));
  return byFault.get(fault);
}
