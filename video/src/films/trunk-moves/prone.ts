import {
  alternating,
  cycleOf,
  HEAD_CRANES,
  LIFT_FIRST,
  OPEN_HANDS,
  prone,
  SIDE,
  type Films,
  type Setup,
} from "../kit";
import { ontoTheBelly } from "./starts";

const PRONE_LIFT = { props: [], views: [[70, 36], SIDE], guide: "spine" } as const;
const FACE_DOWN: Setup = { ...prone(), ...OPEN_HANDS, knee: 0, ankle: -51 };
const ARMS_OVERHEAD: Setup = { ...FACE_DOWN, raise: 164, spread: 12, palm: 90, shrug: 20, hipOut: 4 };

export const PRONE_LIFTS: Films = {
  "prone-back-extension": {
    ...LIFT_FIRST,
    ...PRONE_LIFT,
    setup: { ...FACE_DOWN, spread: 12, hipOut: 3, palm: 70, elbow: 4 },
    keys: [{ raise: 2 }, { raise: -24, spine: -26, hunch: -6, retract: 14, neck: -2 }],
    focus: "chest",
    captions: { angle: "The chest lifts in one long curve, and the feet stay down." },
    start: { by: ontoTheBelly(), lines: ["kneel", "ready"] },
    mistakes: {
      headCranes: { ...HEAD_CRANES, end: { neck: -55 } },
      feetLift: {
        end: { hip: -14, knee: 10 },
        view: SIDE,
        guide: "heels",
        measure: { name: "offset", of: "ankle", axis: "y", above: 100 },
      },
    },
  },
  superman: {
    ...LIFT_FIRST,
    ...PRONE_LIFT,
    setup: ARMS_OVERHEAD,
    keys: [{}, { raise: 176, spine: -22, hip: -16, neck: -4 }],
    focus: "hand",
    captions: { angle: "Arms and legs lift a little into one long curve, eyes on the floor." },
    start: { by: ontoTheBelly(), lines: ["kneel", "ready"] },
    mistakes: {
      headCranes: { ...HEAD_CRANES, end: { neck: -54, raise: -14 } },
      kneesBend: {
        end: { knee: 60, hip: 8 },
        view: SIDE,
        guide: "knees",
        measure: { name: "kneeBend", above: 30 },
      },
    },
  },
  "alternating-superman": {
    ...cycleOf(5),
    ...alternating({}, { raiseL: 184, raiseR: 147, spine: -10, hipR: -22, neck: -4 }),
    ...PRONE_LIFT,
    setup: ARMS_OVERHEAD,
    focus: "handL",
    captions: { angle: "Opposite arm and leg lift while both hips stay on the floor." },
    start: { by: ontoTheBelly(), lines: ["kneel", "ready"] },
    mistakes: {
      hipRollsOpen: {
        end: { hipTwist: -32, twist: 30, hipR: -12, hipOutR: 10, hipTurnR: 25, hipL: -6 },
        view: [-140, 16],
        guide: "hips",
        measure: { name: "hipTilt", above: 14 },
      },
      headCranes: { ...HEAD_CRANES, end: { neck: -54 }, view: [-80, 6] },
    },
  },
};
