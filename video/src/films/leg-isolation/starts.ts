/** The kinds of start that only leg curls need. */
import type { Stance } from "../../motion/acts/types";
import { BENCH_HEIGHT, block, downToFloor, faceDownOn, group, like, post, type Kind } from "../kit";
import { bottomOf } from "../starts/carrying";

/** Face down on a bench, with a dumbbell waiting on a stand between the feet. Beats: `lie`, `clamp`. */
export const dumbbellAtTheFeet: Kind = (lift) => {
  const way = faceDownOn(-0.325, BENCH_HEIGHT)(lift);
  const taken = like(lift.ready, { knee: 4, hipY: 0.011 });
  const apart = like(taken, { hipOut: 8 }, { holding: false });
  const [top, { z }] = [bottomOf(lift, taken), lift.where("foot", taken)];
  return {
    ...way,
    beats: { lie: [...way.beats.lie!, apart], clamp: [taken, lift.ready] },
    finish: { say: "Rest the dumbbell on its support before you open your feet.", until: apart },
    scenery: [
      group(
        { name: "stand" },
        block([0, top - 0.015, z + 0.06], [0.04, 0.03, 0.26]),
        post([0, top - 0.03, z - 0.04], [0.1, 0.1]),
      ),
    ],
  };
};

/** It opens kneeling, with a band round the ankles. Beats: `hands`, `ready`. */
export const downInBand: Kind = (lift) => {
  const { beats } = downToFloor()(lift);
  const holding = (stance: Stance) => ({ ...stance, holding: true });
  return {
    from: holding(beats.kneel!.at(-1)!),
    beats: { hands: beats.hands!.map(holding), ready: [lift.ready] },
    finish: { say: "Lower your feet and come back to your knees before you take the band off." },
  };
};

/** Kneeling ahead of a bar, and back until the heels are under it. Beats: `kneel`, `ready`. */
export const heelsUnderBar: Kind = (lift) => {
  const way = downToFloor()(lift);
  const ahead = (stance: Stance): Stance => ({ ...stance, at: [0, (stance.at?.[1] ?? 0) + 0.34] });
  const under = lift.letGo(lift.ready, { spread: 12 });
  return {
    from: ahead(way.from),
    beats: {
      kneel: [...way.beats.kneel!.map(ahead), like(under, { ankle: -55, toeBend: 0 }), under],
      ready: [lift.ready],
    },
    finish: { say: "From upright, slide your feet out from under the bar, then stand." },
  };
};
