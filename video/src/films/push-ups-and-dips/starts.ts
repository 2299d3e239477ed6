/** The starts that only push-ups and dips need. */
import type { Stance } from "../../motion/acts/types";
import { SIDES } from "../../rig/skeleton";
import { BENCH_HEIGHT, downToFloor, like, seated, standing, STRIDING, type Kind } from "../kit";
import { gripping, OPEN, type Change, type Lift } from "../starts/stances";

/** The stance with the hands where the lift has them. */
function handsOn(lift: Lift, stance: Stance, pose: Change = {}): Stance {
  const { handTurn, handTilt, palm, flare } = lift.body.values.L;
  const arms = { arms: gripping(lift.hold), handTurn, handTilt, palm, flare };
  return like(stance, { ...arms, ...pose }, { hands: lift.handsAt(lift.ready, SIDES) });
}

/** Hands on a bench or a step, then the feet walk back: beats `hands`, `ready`. At a wall they are `stand`, `ready`. */
export const leaningOn = (): Kind => (lift) => {
  const { y, z } = lift.where("hand");
  if (y > 1) {
    const ankle = lift.where("ankleL");
    const feet = { stance: ankle.x, toeOut: 0 };
    return {
      from: standing({ at: [0, z - 0.45] }, feet),
      beats: { stand: [standing({ at: [0, ankle.z] }, feet)], ready: [lift.ready] },
      finish: { say: "Press back to straight arms, then push off the wall to stand tall." },
    };
  }
  const from = standing({ at: [0, z - 0.5] });
  const bent = handsOn(lift, from, { ...STRIDING, knee: 56 + (BENCH_HEIGHT - y) * 200, pitch: 76, hipZ: -0.1, round: 14, neck: -16 });
  return {
    from,
    beats: { hands: [bent], ready: [lift.ready] },
    finish: { say: "Walk your feet in before you take your hands off and stand." },
  };
};

/** From a crouch with the hands on the floor, each foot goes up behind. Beats: `hands`, `ready`. */
export const feetOntoBench = (): Kind => (lift) => {
  const z = lift.where("hand").z - 0.6;
  const from = standing({ at: [0, z] }, { toeOut: 2 });
  const crouch = handsOn(lift, from, { ...STRIDING, knee: 106, heel: 35, hipZ: 0.05, pitch: 92, round: 30, neck: -20, flare: 15 });
  const oneUp = like(crouch, { kneeL: 4, footYL: BENCH_HEIGHT, footZL: lift.where("toe").z - z - 0.13, heelL: 65, kneeR: 92, pitch: 102, round: 14 });
  return {
    from,
    beats: { hands: [crouch], ready: [oneUp, lift.ready] },
    finish: { say: "Step down from the bench one foot at a time, then stand up slowly." },
    view: [65, 10],
  };
};

/** It opens with the band round the back and its ends in the hands. Beats: `kneel`, `hands`, `ready`. */
export const withBandRound = (): Kind => (lift) => {
  const { from, beats, finish } = downToFloor()(lift);
  const arms = { arms: gripping("free"), handOut: 0.36, handUp: -0.45, handForward: 0.6, flare: 0, palm: 60 };
  const carrying = (stance: Stance) => like(stance, arms, { holding: true, hangs: true });
  return {
    from: carrying(from),
    beats: { ...beats, kneel: beats.kneel!.map(carrying), hands: [{ ...beats.hands![0]!, holding: true }] },
    finish,
  };
};

/** Sits on the bench, takes its edge and slides off. Beats: `sit`, `hands`, `ready`. */
export const offTheBench = (): Kind => (lift) => {
  const z = lift.where("hand").z - 0.06;
  const { stance, toeOut } = lift.feet;
  const near = 0.46;
  const from = standing({ at: [0, z + near] }, { stance, toeOut });
  const arms = { arms: OPEN, raise: 14, elbow: 62, spread: 16, palm: 60 };
  const halfWay = like(from, { ...STRIDING, ...arms, knee: 68, pitch: 36, hipZ: -0.27, neck: -14 });
  const sitting: Stance = { at: [0, z], pose: { ...seated(BENCH_HEIGHT + 0.006), ...arms, stance, toeOut, footZ: near, pitch: 4 } };
  const holding = handsOn(lift, sitting, { pitch: 12, round: 18, shrug: -10 });
  return {
    from,
    beats: { sit: [halfWay, sitting], hands: [holding], ready: [like(lift.ready, { footZ: z + near, handUp: -0.88, handForward: -0.47, pitch: 24, shrug: -12, round: 16 }), lift.ready] },
    finish: { say: "Press up, and slide your hips back onto the bench before you let go." },
    view: [60, 10],
  };
};

/** At an assisted dip machine. It opens on the steps, whose left one is at `step`. Beats: `grip`, `kneel`. */
export const ontoAssistPad =
  ([x, top, z]: readonly [number, number, number]): Kind =>
  (lift) => {
    const from = standing({ at: [0, z - 0.1] }, { stance: x - 0.04, footY: top, toeOut: 4, raise: 20, spread: 24, elbow: 80 });
    const grip = handsOn(lift, from, { ...STRIDING, hipZ: -0.1, knee: 30, pitch: 10 });
    const up = like(lift.ready, { support: { ...lift.film.setup.support, rules: [] } });
    const onStep = { legR: "planted", stanceR: x - 0.04, footYR: top, footZR: z - 0.1, toeOutR: 4, heelR: 50 } as const;
    const kneel = [
      like(up, { ...onStep, hipL: 24, hipOutL: 14, hipTurnL: -36, kneeL: 116 }),
      like(up, onStep),
      like(up, { hipR: 24, hipOutR: 14, hipTurnR: -36, kneeR: 116 }),
      lift.ready,
    ];
    return {
      from,
      beats: { grip: [grip], kneel },
      finish: { say: "With the pad at the top, step off one foot at a time before you let go." },
    };
  };
