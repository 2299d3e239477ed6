/** The kinds of start that only calf and shin work needs. */
import type { Stance } from "../../motion/acts/types";
import { block, group, like, named, post, standing, type Kind } from "../kit";

const CAUGHT = { parts: { stops: [-0.045, 0, 0] } } as const;
const CATCH_Z = 0.79;

/** Astride the seat from behind, and the knees under the pad, whose lever waits on a catch. Beats: `sit`, `feet`, `release`. */
export const underKneePad = (): Kind => (lift) => {
  const astride = { stance: 0.32, toeOut: 14, footZ: 0.1 };
  const racked = like(lift.ready, { heel: 8 });
  const raised = like(lift.ready, { heel: 30 });
  const lever = lift.shapesAt(racked).find(({ name }) => name === "lever");
  const under =
    lever && "to" in lever ? lever.from.clone().lerp(lever.to, CATCH_Z / lever.to.z).y - 0.022 : 0;
  const caught = (stance: Stance): Stance => ({ ...stance, ...CAUGHT });
  const sitting = caught(lift.sitting({ ...astride, spread: 22, pitch: 0 }));
  const beneath = lift.letGo(like(racked, { heel: -12 }), { raise: -10, spread: 22, elbow: 80 });
  return {
    from: caught(standing({ at: [0, -0.3] }, { ...astride, footZ: 0 })),
    beats: {
      sit: [caught(standing({}, astride)), sitting],
      feet: [beneath, racked].map(caught),
      release: [caught(raised), raised, lift.ready],
    },
    finish: {
      say: "Lift your heels, swing the catch in and lower the pad onto it before you slide out.",
      until: sitting,
    },
    stuck: {
      from: lift.ready,
      beats: {
        "If your heels will not rise, pull up on the handles to help, and swing the catch in.": [
          raised,
          caught(raised),
          caught(racked),
        ],
      },
    },
    view: [24, 12],
    scenery: [
      group(
        {},
        post([0.06, under - 0.02, CATCH_Z], [0.08, 0.08]),
        named("stops", block([0.055, under - 0.02, CATCH_Z], [0.06, 0.04, 0.06], { finish: "band" })),
      ),
    ],
  };
};

/** Dumbbells from a stand, round a step to the bench, and up on end on the thighs. Beats: `take`, `sit`, `feet`. */
export const dumbbellsToThighs = (): Kind => (lift) => {
  const hung = { holding: true, hangs: true };
  const arms = { arms: { by: "angles", from: "world", hold: "free" }, spread: 16, elbow: 5 } as const;
  const feet = { stance: 0.13, toeOut: 4 };
  const beside = standing({ at: [0.55, 0.3] }, feet);
  const taken = like(beside, { ...arms, knee: 26, pitch: 54, neck: -10, raise: 10 }, hung);
  const { y, z } = lift.where("hand", taken);
  const atBench = like(standing({ at: [0, 0.3] }, feet), arms, hung);
  const sitting = { ...lift.sitting({ ...arms, footZ: 0.3, raise: 10, spread: 10, elbow: 84 }), ...hung };
  return {
    from: beside,
    beats: {
      take: [taken, like(beside, arms, hung)],
      sit: [
        atBench,
        like(atBench, { support: { on: "feet" }, knee: 66, pitch: 34, hipZ: -0.2, raise: 14, elbow: 40 }),
        sitting,
      ],
      feet: [lift.ready],
    },
    finish: {
      say: "Take the dumbbells by their handles and put your feet on the floor before you stand.",
      until: sitting,
    },
    view: [-50, 14],
    scenery: [
      group(
        { name: "stand" },
        block([0.55, y - 0.075, z], [0.66, 0.03, 0.24]),
        post([0.55, y - 0.09, z], [0.12, 0.14]),
      ),
    ],
  };
};
