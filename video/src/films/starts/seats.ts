/** Sitting down at a machine or on a bench, and lying back. */
import type { Stance } from "../../motion/acts/types";
import type { Pose, PoseChange, Setup } from "../../motion/pose";
import { like, movedHands, standing, type Lift } from "./stances";
import type { Kind } from "./start";

/** Standing in front of the seat, half-way down, and sitting. The arms are as `arms` has them, or free. */
export function sittingDown(lift: Lift, arms?: Partial<Setup> & Pose): [Stance, Stance, Stance] {
  const { stance, toeOut, footZ } = lift.feet;
  const upright = standing({ at: [0, footZ] }, { stance, toeOut, ...arms });
  const halfWay = like(upright, {
    support: { on: "feet" },
    knee: 68,
    pitch: 36,
    hipZ: -0.27,
    neck: -14,
    raise: 20,
    elbow: 50,
    ...arms,
  });
  return [upright, halfWay, lift.sitting(arms)];
}

/** Half-way between sitting up and the lift's own lean, with the chin tucked. */
export const lyingBack = (lift: Lift, pose: Partial<Setup> & Pose = {}): Stance =>
  lift.sitting({
    pitch: lift.body.values.trunk.pitch * 0.72,
    spine: -lift.body.values.trunk.pitch * 0.3,
    neck: 24,
    ...pose,
  });

const LYING = -45;
export const isLying = ({ body }: Lift) => body.values.trunk.pitch < LYING;

interface SeatOptions {
  /** The film opens with the athlete on the seat, for a machine that leaves no room to stand in front of it. */
  seated?: boolean;
  /** The arms while the athlete settles, before they take hold. */
  arms?: PoseChange;
}

/** For a seated or lying lift whose load waits where the lift starts. Beats: `sit`, `grip`. */
export const sitDown =
  ({ seated = false, arms }: SeatOptions = {}): Kind =>
  (lift) => {
    const settled = lift.letGo(lift.ready, { raise: 14, elbow: 70, palm: 40, ...arms });
    const [from, ...sit] = seated
      ? [like(settled, { support: { ...lift.film.setup.support, rules: [] }, pitch: 14 })]
      : [...sittingDown(lift), ...(isLying(lift) ? [lyingBack(lift)] : [])];
    return {
      from: from!,
      beats: { sit: [...sit, settled], grip: [lift.ready] },
      finish: { say: "Let the weight down gently before you let go." },
    };
  };

/** For a pulldown: take the bar standing astride the seat, and sit down with it. Beats: `grip`, `sit`. */
export const sitWithBar = (): Kind => (lift) => {
  const feet = { stance: 0.29, toeOut: 10 };
  const from = standing({ at: [0, 0.02] }, feet);
  const { palm, flare } = lift.body.values.L;
  const taken = {
    ...lift.reaching(from, movedHands(lift.handsAt(lift.ready), [0, 0.3, 0.06]), lift.hold, {
      palm,
      flare,
      shrug: 14,
    }),
    holding: true,
  };
  const seated = like(lift.ready, { ...feet, footZ: 0.08, heel: 14 });
  return {
    from,
    beats: { grip: [taken], sit: [seated, lift.ready] },
    finish: { say: "Stand up with the bar until the stack rests, then let go." },
    view: [115, 10],
  };
};
