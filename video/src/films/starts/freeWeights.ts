/** Free weights: off the floor, off a stand, to the knees and lying back, and over the hips. */
import { lowestOf } from "../../checks/solids";
import type { Stance } from "../../motion/acts/types";
import type { Pose, Setup } from "../../motion/pose";
import type { Shape } from "../../motion/types";
import { block, group, post } from "../../props/kit/pieces";
import { vec } from "../../rig/math";
import { boxOf } from "../../stage/bounds";
import { touch } from "../kit/rules";
import { ARMS_HANGING, BAR_HANGING, ON_BACK } from "../kit/setups";
import { isLying, lyingBack, sittingDown } from "./seats";
import { bothHands, boundsOf, gripping, like, movedHands, OPEN, standing, type Lift } from "./stances";
import type { Kind, Way } from "./start";

type Arms = Partial<Setup> & Pose;

/** A load this near the floor is on it. */
const ON_FLOOR = 0.01;
/** How high a padded bar is when it lies on the thighs of an athlete sitting on the floor. */
const ON_THIGHS = 0.248;
const PUT_IT_DOWN = "Step up to the stand, and bend your knees to put the weight down.";
const STEP_BACK = 0.45;

const isBar = (lift: Lift) =>
  lift.hold === "bar" ||
  (lift.has("kettlebell") && halfGrip(lift) < 0.1) ||
  lift.has("barbell") ||
  lift.has("ez_bar");
const halfGrip = (lift: Lift) => lift.where("handL").distanceTo(lift.where("handR")) / 2;

/** `arms` for the hands that hold something. An idle arm hangs. */
function loaded(lift: Lift, arms: Arms): Arms {
  const only = lift.side;
  if (lift.sides.length > 1) return arms;
  const fields = Object.entries(arms).map(([field, value]) => [
    field === "arms" ? `arm${only}` : field + only,
    value,
  ]);
  return Object.fromEntries(fields) as Arms;
}

/** The load hangs from straight arms. */
function hanging(lift: Lift): Arms {
  const { palm } = lift.body.values.L;
  if (lift.hold === "rails") return { arms: gripping("rails"), handOut: halfGrip(lift), handUp: -1 };
  if (!isBar(lift)) return loaded(lift, { ...ARMS_HANGING, spread: 14 });
  return {
    ...BAR_HANGING,
    handOut: halfGrip(lift),
    palm,
    flare: palm < 0 ? 0 : 45,
    handForward: halfGrip(lift) < 0.15 ? 0.36 : 0,
  };
}

/** The shapes that go with the hands from `ready` to a stance. */
function loadAt(lift: Lift, stance: Stance): Shape[] {
  const before = lift.shapesAt(like(lift.ready, {}, { at: [0, 5] }));
  return lift
    .shapesAt(stance)
    .filter((shape, at) => boxOf(shape).position.distanceTo(boxOf(before[at]!).position) > 1);
}

const bottomOf = (lift: Lift, stance: Stance) => Math.min(...loadAt(lift, stance).map(lowestOf));

/** Elbows bent, the weights ahead of the waist: half-way from hanging to the shoulders or the knees. */
const HALF_CURLED: Arms = {
  arms: { by: "angles", from: "world", hold: "free" },
  raise: 12,
  spread: 8,
  elbow: 82,
};

/** From the hang up to a lift that starts at the shoulders or above. */
function raising(lift: Lift, upright: Stance): Stance[] {
  const side = lift.side;
  if (lift.where(`hand${side}`).y < lift.where("chest").y - 0.1) return [];
  return [
    like(
      upright,
      isBar(lift)
        ? { handUp: -0.35, handForward: 0.42, flare: 35, knee: 20 }
        : { ...loaded(lift, HALF_CURLED), knee: 20 },
    ),
  ];
}

/** For a standing lift with a barbell, a trap bar or kettlebells. Beats: `stand`, `grip`, and `lift` unless the lift starts there. */
export const offTheFloor =
  (): Kind =>
  (lift): Way => {
    const { feet } = lift;
    const say = "Lower the weight to the floor with a flat back, then let go.";
    const upright = standing({}, feet);
    const from = standing({ at: [0, -0.4] });
    const hovering = (down: Stance) =>
      lift.reaching(upright, movedHands(lift.handsAt(down), [0, 0.3, 0.08]), "open", { palm: 60, flare: 30 });
    if (bottomOf(lift, lift.ready) < ON_FLOOR)
      return {
        from,
        beats: { stand: [upright], grip: [hovering(lift.ready), lift.ready] },
        finish: { say, until: upright },
      };

    const hung = { ...standing({}, { ...feet, ...hanging(lift) }), holding: true, hangs: true };
    const hand = `hand${lift.side}` as const;
    const bent = like(hung, {
      knee: 78,
      pitch: 66,
      neck: -14,
      retract: -16,
      shrug: -6,
      round: 4,
      ...(isBar(lift) ? { handForward: -0.16 } : loaded(lift, { spread: 12 })),
    });
    const atHeight = (height: number) => like(bent, { settle: [touch(hand, height, "knee")] });
    const down = atHeight(0.3 - bottomOf(lift, atHeight(0.3)));
    const atKnees = like(hung, { knee: 36, pitch: 56, neck: -10, handForward: -0.12 });
    const isBentOver = lift.body.values.trunk.pitch > 45;
    return {
      from,
      beats: {
        stand: [upright],
        grip: [hovering(down), down],
        lift: [atKnees, ...(isBentOver ? [] : [hung, ...raising(lift, hung)]), lift.ready],
      },
      finish: { say, until: upright },
    };
  };

/** The athlete stands there and takes the load off a stand ahead. */
function takingAt(lift: Lift, z: number, x = 0) {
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
    from: standing({ at: [0, STEP_BACK - 0.25] }),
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
  const { from, take, scenery } = takingAt(lift, STEP_BACK);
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
