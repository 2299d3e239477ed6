/** Leaning on the palms, against a wall or on a bench. */
import { SIDES } from "../../rig/skeleton";
import { like, standing } from "./stances";
import type { Kind, Way } from "./start";

/** Palms above this height are on a wall. */
const ON_A_WALL = 1.1;

/** For a push-up position with raised hands. Beats: `stand`, `hands`, and at a bench `feet`. */
export const leanOnHands =
  (): Kind =>
  (lift): Way => {
    const palms = lift.where("hand");
    const isWall = palms.y > ON_A_WALL;
    const z = isWall ? lift.where("ankle").z : palms.z - 0.68;
    const upright = standing({ at: [0, z] }, { stance: lift.where("ankleL").x });
    const from = standing({ at: [0, z - 0.4] });
    if (isWall)
      return {
        from,
        beats: { stand: [upright], hands: [like(upright, { raise: 70, elbow: 70, palm: 90 }), lift.ready] },
        finish: { say: "Straighten your arms and push yourself upright.", until: upright },
      };
    const { handTurn, flare } = lift.body.values.L;
    const down = lift.reaching(upright, lift.handsAt(lift.ready, SIDES), "flat", { handTurn, flare });
    return {
      from,
      beats: { stand: [upright], hands: [down], feet: [lift.ready] },
      finish: { say: "Straighten your arms, walk your feet in and stand.", until: upright },
    };
  };
