/** Free weights: off a stand, to the knees and lying back, and over the hips. */
import type { Stance } from "../../motion/acts/types";
import type { Pose } from "../../motion/pose";
import { block, group, post } from "../../props/kit/pieces";
import { vec } from "../../rig/math";
import { touch } from "../kit/rules";
import { ON_BACK } from "../kit/setups";
import { bottomOf, halfGrip, hanging, isBar, loadAt, loaded, raising } from "./carrying";
import { isLying, lyingBack, sittingDown } from "./seats";
import { bothHands, boundsOf, gripping, like, OPEN, standing, type Lift } from "./stances";
import type { Kind, Way } from "./start";

/** How high a padded bar is when it lies on the thighs of an athlete sitting on the floor. */
const ON_THIGHS = 0.248;
const PUT_IT_DOWN = "Step up to the stand, and bend your knees to put the weight down.";
const STEP_BACK = 0.45;

/** The athlete stands there and takes the load off a stand ahead. */
export function takingAt(lift: Lift, z: number, x = 0) {
  const from = standing({ at: [x, z] });
  const arms = isBar(lift)
    ? hanging(lift)
    : loaded(lift, { arms: gripping("rails"), handOut: 0.22, handUp: -1 });
  const taken = like(
    from,
    { ...arms, ...loaded(lift, { handForward: 0.2 }), knee: 26, pitch: 54, neck: -10 },
    { holding: true },
  );
  const lifted = like(taken, { pitch: 38, knee: 20 });
  const bounds = boundsOf(loadAt(lift, taken));
  const [middle, size, top] = [bounds.getCenter(vec()), bounds.getSize(vec()), bottomOf(lift, taken)];
  const shelf = block([middle.x, top - 0.015, middle.z], [size.x + 0.1, 0.03, Math.min(size.z, 0.3)]);
  const scenery = [group({ name: "stand" }, shelf, post([middle.x, top - 0.03, middle.z], [0.12, 0.26]))];
  return { from, take: [taken, lifted, { ...like(from, hanging(lift)), holding: true }], scenery };
}

function seatedWith(lift: Lift): Way {
  const { from, take, scenery } = takingAt(lift, lift.feet.footZ + 0.3);
  const holding = (stance: Stance): Stance => ({ ...stance, holding: true });
  const onThighs = isBar(lift)
    ? { ...hanging(lift), handUp: -0.5, handForward: 0.5 }
    : loaded(lift, {
        arms: gripping("free"),
        handOut: 0.19,
        handUp: -0.5,
        handForward: 0.5,
        palm: 0,
        flare: 8,
      });
  const sit = sittingDown(lift, onThighs).map(holding);
  sit[1] = like(sit[1]!, loaded(lift, { handUp: -0.4, handForward: 0.42 }));
  const sitting = sit[2]!;
  const base = { from, scenery, view: [60, 14] } as const;
  if (!isLying(lift))
    return {
      ...base,
      beats: { take, sit, raise: [lift.ready] },
      finish: { say: "Bring the weight to your thighs, stand up with it and put it back." },
    };

  const close = isBar(lift)
    ? { ...onThighs, flare: 30 }
    : { ...onThighs, ...loaded(lift, { handOut: 0.27, palm: 10, flare: 25 }) };
  const leaning = holding(
    lyingBack(lift, { ...close, ...loaded(lift, { handUp: 0.05, handForward: 0.45 }) }),
  );
  const atChest = like(lift.ready, { ...close, ...loaded(lift, { handUp: 0.36, handForward: 0.28 }) });
  return {
    ...base,
    beats: { take, sit, lie: [leaning, atChest], raise: [lift.ready] },
    finish: { say: "Lower the weight to your chest, tuck your chin and rock up to sitting.", until: sitting },
    stuck:
      lift.film.effort === "back" && lift.has("dumbbell")
        ? {
            from: { lift: 0.6, holding: true },
            beats: {
              "If a rep stalls, lower the dumbbells and pull them in to your chest. Never drop them out wide.":
                [atChest],
              "Tip them towards your thighs and let their weight rock you up.": [leaning, sitting],
            },
          }
        : undefined,
  };
}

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

/**
 * For dumbbells, an EZ bar or a light barbell. Standing, its beats are `take`, `stepBack` and `raise`.
 * On a bench they are `take`, `sit`, `lie` (if the lift does) and `raise`; face down on one, `take` and `lie`.
 * A cupped weight has no `raise`.
 */
export const offAStand = (): Kind => (lift) => {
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
