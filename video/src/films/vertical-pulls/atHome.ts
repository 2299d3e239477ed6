/** Pulldowns with a band, or with nothing. */
import {
  anchoredBand,
  ARMS_HOVERING,
  CHEST_LEAVES_FLOOR,
  downToFloor,
  fromAnchor,
  HANDS_BY_CHEST,
  HEAD_CRANES,
  KNEELING,
  leansBack,
  RESTING_FACE_DOWN,
  WEIGHTS_IN_HANDS,
  type Films,
} from "../kit";
import { CHEST_UP, PULLDOWN, SHRUGS } from "./pulldowns";

export const HOME_PULLDOWNS: Films = {
  "band-lat-pulldown": {
    ...PULLDOWN,
    setup: { ...KNEELING, ...WEIGHTS_IN_HANDS, palm: 70 },
    keys: [
      { pitch: 8, handOut: 0.18, handUp: 0.84, handForward: 0.54, shrug: 22, flare: 40 },
      { ...CHEST_UP, pitch: 2, handOut: 0.33, handUp: -0.06, handForward: 0.26, flare: 20 },
    ],
    props: [anchoredBand([0, 2.1, 1.05])],
    start: { by: fromAnchor(), lines: ["grip", "kneel"] },
    captions: {
      grip: "Palms forward, wrists in line with the band.",
      angle: "The elbows drive down and back, and the trunk stays tall.",
    },
    mistakes: {
      leansBack: leansBack({ pitch: -28, hip: 20, handUp: 0.16, handForward: 0.04 }, -14),
      shrugs: SHRUGS,
    },
  },
  "prone-lat-pull": {
    ...PULLDOWN,
    setup: ARMS_HOVERING,
    keys: [
      { raise: 162, elbow: 10, shrug: 20 },
      { raise: 100, elbow: 82, shrug: 6, retract: 8 },
      { raise: 36, elbow: 128, shrug: -4, retract: 18 },
    ],
    props: [],
    views: [
      [60, 42],
      [80, 14],
    ],
    focus: "elbowL",
    start: {
      by: downToFloor(),
      until: { hover: RESTING_FACE_DOWN },
      detour: { 4: HANDS_BY_CHEST },
      lines: ["kneel", "hover"],
      views: [
        [60, 18],
        [75, 8],
      ],
    },
    captions: { angle: "The elbows slide down to the ribs, and the hands never touch the floor." },
    mistakes: { headCranes: HEAD_CRANES, backArches: CHEST_LEAVES_FLOOR },
  },
};
