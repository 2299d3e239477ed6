import {
  abWheel,
  BACK_ARCHES,
  barbell,
  KNEELING,
  LOWER_FIRST,
  ruled,
  SIDE,
  touch,
  type Film,
  type Films,
  type Prop,
} from "../kit";
import { rollingOut } from "./starts";

/** The hands roll along at the height of the `axle`. */
const rollout = (roller: Prop, axle: number, handOut: number): Film => ({
  ...LOWER_FIRST,
  setup: {
    ...ruled(KNEELING, touch("hand", axle, "pitch")),
    arms: { by: "swing", from: "world", hold: "bar" },
    palm: 90,
    handOut,
    pitch: 75,
    flare: 30,
    round: 10,
  },
  keys: [
    { hip: -5, raise: 0 },
    { hip: -62, raise: 58, knee: 35, shrug: 14 },
  ],
  props: [roller],
  views: [[62, 1], SIDE],
  guide: "spine",
  focus: "hand",
  mistakes: {
    hipsSag: {
      ...BACK_ARCHES,
      end: { round: -42, hip: -9, raise: -4 },
      measure: { name: "spineFlexion", below: -12 },
    },
    hipsStayBack: {
      end: { hip: 66 },
      view: SIDE,
      guide: "spine",
      measure: { name: "hipFlexion", at: "peak", above: 60 },
    },
  },
});

const WHEEL = rollout(abWheel(), 0.09, 0.11);

export const ROLLOUTS: Films = {
  "ab-wheel-rollout": {
    ...WHEEL,
    start: { by: rollingOut(), lines: ["kneel", "hands"] },
    captions: {
      grip: "Thumbs around the handles, wrists straight.",
      angle: "The hips travel with the shoulders, and the lower back never dips.",
    },
    mistakes: {
      ...WHEEL.mistakes,
      elbowsBend: {
        end: { elbow: 44, raise: -18, hip: 6 },
        view: SIDE,
        guide: "elbows",
        measure: { name: "elbowBend", above: 35 },
      },
    },
  },
  "barbell-rollout": {
    ...rollout(barbell({ plates: "small" }), 0.14, 0.23),
    views: [
      [48, 6],
      [78, 6],
    ],
    start: { by: rollingOut(), lines: ["kneel", "hands"] },
    captions: {
      grip: "Overhand at shoulder width, wrists straight.",
      angle: "The hips follow the bar out, and the back stays slightly rounded.",
    },
  },
};
