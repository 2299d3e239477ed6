/** The starts that only trunk moves need. */
import type { Stance } from "../../motion/acts/types";
import type { Triple } from "../../rig/math";
import { BRACED, downToFloor, like, ON_FOREARMS, sittingFromTheSide, standing, touch, type Kind } from "../kit";

/** Backs up onto the steps, whose left one is at `step`, and takes the weight on the forearms. Beats: `stepUp`, `grip`, `hang`. */
export const intoCaptainsChair =
  ([x, top, z]: Triple): Kind =>
  (lift) => {
    const ahead = z + 0.36;
    const from = standing({ at: [0, ahead] }, { stance: 0.14 });
    const onSteps = { stance: x, toeOut: 6, footY: top + 0.002, footZ: z - 0.08 };
    const arms = { raise: 45, spread: 4, elbow: 70 };
    const oneUp = like(from, { ...BRACED, ...arms, stanceL: x, footYL: top, footZL: onSteps.footZ - ahead, hipZ: -0.14, pitch: 12, heelL: 30 });
    const up = standing({}, { ...BRACED, ...onSteps, ...arms, hipZ: z - 0.14, knee: 16 });
    return {
      from,
      beats: { stepUp: [oneUp, up], grip: [like(lift.ready, { legs: "planted", ...onSteps })], hang: [lift.ready] },
      finish: { say: "Put your feet back on the steps before you let go, and step down." },
    };
  };

/** From all fours onto the forearms, and from there flat. Beats: `kneel`, `hands`, `ready`. */
export const ontoTheBelly = (): Kind => (lift) => {
  const way = downToFloor()(lift);
  const support = { on: "knee", rules: [...ON_FOREARMS.support.rules!, touch("foot", 0.05, "knee")] } as const;
  const propped: Stance = { pose: { ...ON_FOREARMS, support, pitch: 74, hip: -4, round: -20, knee: 30, ankle: -45, toeBend: 0, hipOut: 3 } };
  const at = [0, lift.where("knee").z - lift.where("knee", propped).z] as const;
  const wide = like(lift.ready, { plane: 70, raise: 80, spread: 0, rotate: 70, elbow: 70, palm: 0, shrug: 6, spine: -16, hip: -8, knee: 16, hipY: 0.004 });
  return { ...way, beats: { ...way.beats, ready: [{ ...propped, at }, wide, lift.ready] } };
};

/** In between the seat and the ankle rollers, from the left and under the handles. Beats: `sit`, `grip`. */
export const intoCrunchMachine = (): Kind => (lift) => {
  const [from, ...sit] = sittingFromTheSide(lift, 0.3, 22);
  const arms = { raise: 14, spread: 2, elbow: 70, palm: 40 };
  return {
    from,
    beats: { sit: [...sit.map((stance) => like(stance, arms)), lift.letGo(lift.ready, arms)], grip: [lift.ready] },
    finish: { say: "Uncurl until the stack rests before you let go." },
  };
};
