/** A weight up from the floor, and down to it again. */
import type { Stance } from "../../motion/acts/types";
import { touch } from "../kit/rules";
import { bottomOf, hanging, isBar, loaded, raising } from "./carrying";
import { like, movedHands, standing } from "./stances";
import type { Kind, Way } from "./start";

/** A load this near the floor is on it. */
const ON_FLOOR = 0.01;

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
