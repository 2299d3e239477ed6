/** Getting into place with nothing to carry: stepping up, reaching a bar and getting down to the floor. */
import type { Stance } from "../../motion/acts/types";
import { box } from "../../props/kit/benches";
import { axisOf, Y, Z } from "../../rig/math";
import { restingLevel } from "../../rig/parts";
import { SIDES } from "../../rig/skeleton";
import { ALL_FOURS, halfKneeling, KNEELING, ON_BACK } from "../kit/setups";
import { lyingBack } from "./seats";
import { like, OPEN, standing, type Lift, type Place } from "./stances";
import type { Kind, Way } from "./start";

/** For a standing lift with no load, or whose load waits where the lift starts. Beats: `stand`, `ready`. */
export const stepIn =
  (from: Place = { at: [0, -0.45] }): Kind =>
  (lift) => {
    const inPlace = lift.letGo(lift.ready, { spread: 11 });
    return {
      from: standing(from),
      beats: { stand: [inPlace], ready: [lift.ready] },
      finish: { say: "Finish the last rep in control, then step away." },
    };
  };

/** For a hang from a pull-up bar, or a support on dip bars. Beats: `stepUp`, `grip`, `hang`. */
export const upToBar = (): Kind => (lift) => {
  const height = restingLevel(lift.body, "foot", Y) + 0.16;
  const z = lift.where("hand").z - 0.28;
  const onBox = standing({ at: [0, z] }, { footY: height });
  const { palm, flare, shrug } = lift.body.values.L;
  const grip = lift.reaching(onBox, lift.handsAt(lift.ready, SIDES), lift.hold, {
    palm,
    flare,
    shrug,
    pitch: 4,
  });
  const oneUp = standing(
    { at: [0, z] },
    { support: { on: "feet" }, footYL: height, footZR: -0.42, heelR: 18, hipZ: -0.26, pitch: 14 },
  );
  return {
    from: standing({ at: [0, z - 0.42] }),
    beats: {
      stepUp: [oneUp, onBox],
      grip: [grip],
      hang: [like(lift.ready, { hip: 28, knee: 48 }), lift.ready],
    },
    finish: { say: "Put your feet back on the box before you let go, and step down." },
    scenery: [box([0, 0, z], [0.5, height, 0.3])],
    view: [55, 8],
  };
};

const RELAXED = { arms: OPEN, spread: 12 };
const GET_UP = "Come back to your knees, bring one foot forward and stand.";

/** From standing to both knees, which end up under hips at `z`. */
function kneelingAt(z: number): [Stance, Stance, Stance] {
  const half = halfKneeling("R");
  return [
    standing({ at: [0, z + 0.48] }, { stance: half.stance }),
    { at: [0, z], pose: { ...half, ...RELAXED, hipOut: 4, pitch: 8, footZ: 0.48 } },
    { at: [0, z], pose: { ...KNEELING, ...RELAXED, pitch: 12, hip: 4 } },
  ];
}

function ontoFront(lift: Lift): Way {
  const fours: Stance = { pose: ALL_FOURS };
  const onHands = lift.hold === "flat" && lift.where("hand").y < 0.01;
  const onKnees = restingLevel(lift.body, "knee", Y) < 0.02;
  const part = onKnees ? "knee" : onHands ? "hand" : "shoulder";
  const z = lift.where(part).z - lift.where(part, fours).z;
  const [from, ...kneel] = kneelingAt(z);
  const { handTurn, flare } = lift.body.values.L;
  const down = like(
    fours,
    { handTurn, flare, elbow: 30 },
    { at: [0, z], ...(onHands && { hands: lift.handsAt(lift.ready, SIDES) }) },
  );
  return { from, beats: { kneel, hands: [down], ready: [lift.ready] }, finish: { say: GET_UP } };
}

function ontoBack(lift: Lift): Way {
  const feet = { ...lift.feet, footZ: Math.min(lift.feet.footZ, 0.52) };
  const { z } = lift.where("hips");
  const from = standing({ at: [0, z + feet.footZ] }, { ...feet, footZ: 0 });
  const squat = like(from, {
    support: { on: "feet" },
    knee: 128,
    hipZ: -0.24,
    pitch: 22,
    round: 24,
    raise: 60,
    elbow: 20,
  });
  const onFloor = {
    ...ON_BACK,
    support: { on: "hips", height: 0.003 },
    ...feet,
    arms: OPEN,
    raise: 55,
    elbow: 20,
  } as const;
  const sitting: Stance = { at: [0, z], pose: { ...onFloor, pitch: -28, spine: 24 } };
  const leaning = like(
    lyingBack(lift, { ...onFloor, pitch: -68, spine: 26, neck: 20, raise: 15, spread: 32 }),
    {},
    { at: [0, z] },
  );
  const isDown = lift.body.values.trunk.pitch < -70;
  return {
    from,
    beats: { sit: [squat, sitting], ready: [...(isDown ? [leaning] : []), lift.ready] },
    finish: { say: "Rest a moment, then sit up before you stand." },
  };
}

/**
 * For a lift on the floor with nothing to carry. Face up or sitting, its beats are `sit` and `ready`.
 * Face down they are `kneel`, `hands` and `ready`, and kneeling `kneel` and `ready`.
 */
export const downToFloor = (): Kind => (lift) => {
  const facing = axisOf(lift.body.bones.chest, Z).y;
  if (facing < -0.5) return ontoFront(lift);
  if (!lift.film.setup.support.on.startsWith("knee")) return ontoBack(lift);
  const [from, half, both] = kneelingAt(0);
  const isHalf = lift.film.setup.support.on !== "knee";
  return {
    from,
    beats: { kneel: isHalf ? [half] : [half, both], ready: [lift.ready] },
    finish: { say: GET_UP },
  };
};
