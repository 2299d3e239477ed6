/** Takes the feet from one stance to the next, one at a time, in as many steps as the way needs. */
import { MathUtils, type Vector3 } from "three";
import { axisOf, turn, X, Y, type Transform } from "../../rig/math";
import { restingLevel } from "../../rig/parts";
import { SIDES, type Side } from "../../rig/skeleton";
import { legRig } from "../pose";
import type { Placed } from "./stance";

/** Metres within which a hand or a foot counts as staying put. */
export const STAYS = 0.002;
const STRIDE = 0.45;
const SIDESTEP = 0.42;
const TURN_PER_STEP = 50;
const HIGHEST_STEP = 0.07;

export const eased = (share: number) => MathUtils.smoothstep(share, 0, 1);

/** A foot goes between two shares of its way. */
type Step = readonly [side: Side, from: number, to: number];

export interface Footwork {
  steps: number;
  /** Both feet go somewhere under a standing body, which then keeps between them. */
  walks: boolean;
  /** How far along its way a foot is, where its toe joint is over, and how far it is lifted from there. */
  at(side: Side, time: number): { share: number; toe: Vector3; lift: number };
}

const toeOf = ({ posture }: Placed, side: Side): Transform => posture.bones[`toe${side}`];
const middleOf = (placed: Placed) =>
  toeOf(placed, "L").position.clone().lerp(toeOf(placed, "R").position, 0.5);
const isPlanted = ({ setup, posture }: Placed, sides: Side[]) =>
  sides.some(
    (side) => legRig(setup, side) === "planted" || restingLevel(posture, `foot${side}`, Y) < HIGHEST_STEP,
  );

function planSteps(from: Placed, to: Placed, moving: Side[], turned: number, walks: boolean): Step[] {
  if (!walks) return moving.map((side) => [side, 0, 1]);
  const way = middleOf(to).sub(middleOf(from));
  const sideways = [from, to].map(({ posture }) => way.dot(axisOf(posture.bones.pelvis, X)));
  const aside = Math.max(...sideways.map(Math.abs));
  const leftFirst = aside > 0.15 ? sideways[0]! + sideways[1]! > 0 : turned >= 0;
  const [lead, other] = leftFirst ? (["L", "R"] as const) : (["R", "L"] as const);
  if (aside > 0.15 || Math.abs(turned) > 20) {
    // The second foot only closes up, so that the legs never cross.
    const pairs = Math.ceil(Math.max(way.length() / SIDESTEP, Math.abs(turned) / TURN_PER_STEP));
    return Array.from({ length: pairs }).flatMap((_, at) =>
      [lead, other].map((side): Step => [side, at / pairs, (at + 1) / pairs]),
    );
  }
  const strides = Math.max(1, Math.ceil(way.length() / STRIDE));
  return Array.from({ length: strides + 1 }, (_, at): Step => {
    return [at % 2 ? other : lead, Math.max(0, at - 1) / strides, Math.min(strides, at + 1) / strides];
  });
}

export function footworkOf(from: Placed, to: Placed): Footwork {
  const moving = SIDES.filter(
    (side) => toeOf(from, side).position.distanceTo(toeOf(to, side).position) > STAYS,
  );
  const turned = (to.stance.facing ?? 0) - (from.stance.facing ?? 0);
  const walks = moving.length === 2 && [from, to].every(({ setup }) => setup.support.on === "feet");
  const rolls = [from, to].some(
    ({ posture }) => Math.abs(posture.values.trunk.roll + posture.values.trunk.hipTwist) > 45,
  );
  // Feet that hang, are on a sled or roll over with the body move together.
  const steps =
    !rolls && (isPlanted(from, moving) || isPlanted(to, moving))
      ? planSteps(from, to, moving, turned, walks)
      : [];

  function placeAt(side: Side, share: number): Vector3 {
    const offset = (placed: Placed, degrees: number) =>
      toeOf(placed, side).position.clone().sub(middleOf(placed)).applyQuaternion(turn(Y, degrees));
    return offset(from, turned * share)
      .lerp(offset(to, turned * (share - 1)), share)
      .add(middleOf(from).lerp(middleOf(to), share));
  }

  function at(side: Side, time: number) {
    if (!steps.some(([mover]) => mover === side))
      return {
        share: eased(time),
        lift: rolls ? HIGHEST_STEP * Math.sin(Math.PI * time) : 0,
        toe: toeOf(from, side).position.clone().lerp(toeOf(to, side).position, eased(time)),
      };
    const now = time * steps.length;
    const index = Math.max(
      steps.findIndex(([mover]) => mover === side),
      ...steps.map(([mover], each) => (mover === side && each <= now ? each : 0)),
    );
    const [, start, end] = steps[index]!;
    const swung = MathUtils.clamp(now - index, 0, 1);
    const [left, landed] = [placeAt(side, start), placeAt(side, end)];
    const height = Math.min(HIGHEST_STEP, 0.015 + left.distanceTo(landed) * 0.15);
    // A foot that changes level is at the higher one for most of its way, which clears the edge of a box.
    const rising = landed.y > left.y;
    const level = MathUtils.lerp(left.y, landed.y, eased(rising ? swung * 2 : swung * 2 - 1));
    const toe = left.lerp(landed, eased(swung)).setY(level);
    return { share: MathUtils.lerp(start, end, eased(swung)), toe, lift: height * Math.sin(Math.PI * swung) };
  }
  return { steps: steps.length, walks, at };
}
