/** Standing on a band. */
import type { Stance } from "../../motion/acts/types";
import { HALF_CURLED, loaded } from "./carrying";
import { gripping, like, standing } from "./stances";
import type { Kind } from "./start";

/** How far behind the band's middle the athlete starts. */
const BEHIND = 0.36;

/** For a band under the feet. It opens with the ends in the hands and the middle on the floor ahead. Beats: `stand`, `ready`. */
export const ontoBand = (): Kind => (lift) => {
  const { L, R } = lift.body.values;
  const feet = Object.fromEntries(
    (["stance", "footZ", "toeOut"] as const).flatMap((field) => [
      [`${field}L`, L[field]],
      [`${field}R`, R[field]],
    ]),
  );
  const arms = loaded(lift, {
    arms: gripping("free"),
    handOut: 0.29,
    handUp: -0.97,
    handForward: 0.22,
    flare: 10,
  });
  const slack = (stance: Stance): Stance => ({ ...stance, holding: true, hangs: true });
  const behind = Math.min(L.footZ, R.footZ) - BEHIND;
  const from = standing({ at: [0, behind] }, { ...arms, knee: 22, pitch: 26, neck: 16 });
  const onIt = slack(standing({}, { ...feet, ...arms, knee: 14, pitch: 8, neck: 12 }));
  const isRaised = lift.where(`hand${lift.side}`).y > lift.where("chest").y - 0.1;
  return {
    from: { ...slack(from), without: ["footL", "footR"] },
    beats: {
      stand: [onIt],
      ready: [...(isRaised ? [like(onIt, loaded(lift, HALF_CURLED))] : []), lift.ready],
    },
    finish: { say: "Let the band go slack before you step off it, or it snaps up at you." },
    view: [48, 10],
  };
};
