/** Free weights: off a stand, to the knees and lying back, and over the hips. */
import type { Stance } from "../../motion/acts/types";
import type { Pose } from "../../motion/pose";
import { block, group, post } from "../../props/kit/pieces";
import { vec } from "../../rig/math";
import { touch } from "../kit/rules";
import { ON_BACK } from "../kit/setups";
import { bottomOf, halfGrip, hanging, heldAt, loadAt, raising } from "./carrying";
import { kneelingWith } from "./cables";
import { seatedWith } from "./seatedWeights";
import { bothHands, boundsOf, like, OPEN, standing, type Lift } from "./stances";
import type { Kind, Way } from "./start";
import { takingAt } from "./weightStand";

/** How high a padded bar is when it lies on the thighs of an athlete sitting on the floor. */
const ON_THIGHS = 0.248;
const PUT_IT_DOWN = "Step up to the stand, and bend your knees to put the weight down.";
const STEP_BACK = 0.45;

/** A stand beside the bench, then round behind the chest pad and down onto it. */
function proneWith(lift: Lift): Way {
  const z = lift.where("foot").z - 0.06;
  const { from, take, scenery } = takingAt(lift, z, -0.75);
  const behind = like(take.at(-1)!, { stance: 0.16 }, { at: [0, z] });
  return {
    from,
    beats: { take, lie: [behind, lift.ready] },
    finish: { say: "Let the weights hang, stand up off the pad and put them back." },
    scenery,
    view: [-70, 12],
  };
}

/** A weight that is cupped, or held against the chest, is taken from a tall stand by bending the knees. */
function cuppedFrom(lift: Lift): Way {
  const upright = like(lift.ready, {}, { at: [0, STEP_BACK] });
  const taken = like(upright, { knee: 44, pitch: 1 });
  const { x, z } = boundsOf(loadAt(lift, taken)).getCenter(vec());
  const top = bottomOf(lift, taken);
  return {
    from: standing({ at: [0, lift.feet.footZ + STEP_BACK - 0.25] }),
    beats: { take: [taken, upright], stepBack: [lift.ready] },
    finish: { say: PUT_IT_DOWN },
    scenery: [
      group(
        { name: "stand" },
        block([x, top - 0.015, z], [0.14, 0.03, 0.08]),
        post([x, top - 0.03, z], [0.1, 0.26]),
      ),
    ],
    view: [60, 10],
  };
}

/** The weight goes to the shoulder before the knee goes down. */
function kneelingFrom(lift: Lift): Way {
  const { from, take, scenery } = takingAt(lift, 2 * STEP_BACK);
  const back = like(take.at(-1)!, {}, { at: [0, STEP_BACK] });
  const arms = heldAt(lift, 0.1, 0.3, 0.23);
  return {
    from,
    beats: {
      take: [...take, back],
      raise: [...raising(lift, back), like(back, arms)],
      kneel: kneelingWith(lift, arms),
    },
    finish: { say: "Stand up with the weight at your shoulder, then put it back." },
    scenery,
    view: [60, 10],
  };
}

/**
 * For dumbbells, an EZ bar or a light barbell. Standing, its beats are `take`, `stepBack` and `raise`.
 * On a bench they are `take`, `sit`, `lie` (if the lift does) and `raise`; face down on one, `take` and `lie`.
 * Standing, a cupped weight has no `raise`. Kneeling, they are `take`, `raise` and `kneel`. On the floor they are `sit`,
 * `take` and `raise`, and on a decline bench `sit`, `lie` and `raise`.
 */
export const offAStand = (): Kind => (lift) => {
  if (lift.film.setup.support.on.startsWith("knee")) return kneelingFrom(lift);
  const isOnBench = lift.film.setup.support.on !== "feet";
  if (isOnBench)
    return lift.body.values.trunk.pitch > 20 && lift.where("foot").z < 0 ? proneWith(lift) : seatedWith(lift);
  if (lift.sides.length === 0) return cuppedFrom(lift);
  const { from, take, scenery } = takingAt(lift, Math.max(0, lift.feet.footZ) + STEP_BACK);
  const inPlace = { ...standing({}, { ...lift.feet, ...hanging(lift) }), holding: true };
  return {
    from,
    beats: { take, stepBack: [inPlace], raise: [...raising(lift, inPlace), lift.ready] },
    finish: { say: PUT_IT_DOWN },
    scenery,
    view: [60, 10],
  };
};

/** For a hip thrust or a bridge with a barbell. It opens on the floor. Beats: `roll`, `lean`, `feet`. */
export const barOverHips = (): Kind => (lift) => {
  const { z } = lift.where("hips");
  const legsOut = { legs: "plumb", hip: 85, hipOut: 6, knee: 2, ankle: -20 } as const;
  const from: Stance = {
    at: [0, z],
    pose: {
      ...ON_BACK,
      support: { on: "hips", height: 0.009, rules: [touch("heel", 0.002, "hip")] },
      ...legsOut,
      pitch: 0,
      spine: 12,
      arms: OPEN,
      raise: 25,
      spread: 16,
      elbow: 50,
    },
  };
  const onBar = (ahead: number, height: number, pose: Pose) => ({
    ...lift.reaching(from, bothHands([halfGrip(lift), height, z + ahead]), "bar", {
      palm: 90,
      flare: 55,
      ...pose,
    }),
    holding: true,
  });
  const leaning = { pitch: Math.max(-30, lift.body.values.trunk.pitch), spine: 0 };
  const rolled = onBar(0.17, ON_THIGHS, { pitch: -8, spine: 6 });
  return {
    from,
    beats: {
      roll: [onBar(0.48, 0.225, { pitch: 14, spine: 24 }), rolled],
      lean: [onBar(0.13, ON_THIGHS, leaning)],
      feet: [lift.ready],
    },
    finish: { say: "Lower your hips, straighten your legs and roll the bar off towards your feet." },
  };
};
