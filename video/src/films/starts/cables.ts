/** Taking a cable's handle from its pulley. */
import { DEGREE, turn, vec, Y } from "../../rig/math";
import { SIGN } from "../../rig/skeleton";
import { boundsOf, standing, tripleOf, type Hands } from "./stances";
import type { Kind } from "./start";

/** How far from its pulley the athlete stands to take a handle. */
const AT_STATION = 0.55;

/** For a standing lift at one cable station. `hangs` is how far the hands are from the pulley at first. Beats: `grip`, `stepBack`. */
export const fromPulley =
  ({ hangs = 0.2 } = {}): Kind =>
  (lift) => {
    const wheel = lift.shapesAt(lift.ready).filter(({ name, kind }) => name === "pulley" && kind === "plate");
    const pulley = boundsOf(wheel).getCenter(vec());
    const ahead = pulley.clone().setY(0).normalize();
    const facing = Math.atan2(ahead.x, ahead.z) / DEGREE;
    const rest = pulley
      .clone()
      .addScaledVector(ahead, pulley.y > 1 ? -0.08 : -hangs)
      .setY(pulley.y - (pulley.y > 1 ? hangs : 0));
    const { sides } = lift;
    const apart = sides.length > 1 ? lift.where("handL").distanceTo(lift.where("handR")) / 2 : 0;
    const hands: Hands = Object.fromEntries(
      sides.map((side) => [
        side,
        tripleOf(
          vec(SIGN[side] * apart, 0, 0)
            .applyQuaternion(turn(Y, facing))
            .add(rest),
        ),
      ]),
    );
    const { x, z } = pulley.clone().addScaledVector(ahead, -AT_STATION);
    const from = standing({ at: [x, z], facing });
    const { palm } = lift.body.values[lift.side];
    const taken = {
      ...lift.reaching(from, hands, lift.hold, { palm, flare: 20, shrug: pulley.y > 1.6 ? 12 : 0 }),
      holding: true,
    };
    return {
      from,
      beats: { grip: [taken], stepBack: [lift.ready] },
      finish: { say: "Guide the cable back until the stack rests, then let go." },
    };
  };
