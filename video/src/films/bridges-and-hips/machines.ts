import {
  block,
  crossbar,
  fixed,
  group,
  inMachineSeat,
  LIFT_FIRST,
  machine,
  PADDED,
  seatHandles,
  seatWithBack,
  skipsTheStretch,
  stackFor,
  STEEL,
  stopsShort,
  tube,
  type Films,
  type Mistake,
  type Prop,
  type Setup,
} from "../kit";
import { intoHipMachine } from "./starts";

const INCLINE = 76;
const SEATED: Setup = { ...inMachineSeat(INCLINE), knee: 88, handOut: 0.29, handForward: 0.15 };

/** Each leg rides an arm that swings about its hip, with a rest for the foot and a pad on one side of the knee. */
function thighMachine(pads: "outside" | "inside"): Prop {
  const padX = pads === "outside" ? 0.088 : -0.086;
  const bend = [0.12, -0.08, -0.22] as const;
  return machine(
    seatWithBack(INCLINE, 0.7),
    seatHandles(),
    crossbar(fixed("hips", { offset: [0, -0.22, 0] }), 0.12, 0.035, STEEL),
    group(
      { side: "both", at: "thigh" },
      tube([[0, 0.22, -0.22], bend, [0.12, -0.24, -0.525], [-0.05, -0.24, -0.525]], 0.018),
      tube([bend, [padX, -0.06, -0.16], [padX, -0.15, -0.08]], 0.016),
      block([padX, -0.18, 0.01], [0.05, 0.2, 0.22], PADDED),
    ),
    stackFor("kneeL", [0, -0.7]),
  );
}

const THIGH_MACHINE = {
  ...LIFT_FIRST,
  setup: SEATED,
  views: [
    [30, 20],
    [0, 24],
  ],
  guide: "knees",
  focus: "kneeL",
} as const;

const LEAVES_THE_PAD: Mistake = {
  end: { pitch: 30, hunch: 12 },
  view: [70, 8],
  guide: "spine",
  measure: { name: "torsoLean", above: 0 },
};

const legsStopShort = (measure: Mistake["measure"]): Mistake => ({
  ...stopsShort(measure, "knees"),
  view: [0, 24],
});

export const HIP_MACHINES: Films = {
  "machine-hip-abduction": {
    ...THIGH_MACHINE,
    start: { by: intoHipMachine("outside"), lines: ["sit", "legs", "grip"] },
    keys: [{ hipOut: 0 }, { hipOut: 42 }],
    props: [thighMachine("outside")],
    views: [
      [68, 16],
      [0, 24],
    ],
    captions: { angle: "Both knees press out evenly, as wide as the hips allow." },
    mistakes: {
      stopsShort: legsStopShort({ name: "kneeWidth", below: 560 }),
      torsoSwings: LEAVES_THE_PAD,
      hipsLift: {
        end: { hipY: 0.1, hipZ: 0.05, hip: -13, pitch: -7 },
        view: [75, 6],
        guide: "hips",
        measure: { name: "offset", of: "hips", axis: "y", above: 35 },
      },
    },
  },
  "machine-hip-adduction": {
    ...THIGH_MACHINE,
    start: { by: intoHipMachine("inside"), lines: ["sit", "legs", "grip"] },
    keys: [{ hipOut: 42 }, { hipOut: 4 }],
    props: [thighMachine("inside")],
    captions: { angle: "The knees squeeze all the way together, then open to a stretch." },
    mistakes: {
      stopsShort: legsStopShort({ name: "kneeWidth", above: 400 }),
      leansForward: LEAVES_THE_PAD,
      noStretch: { ...skipsTheStretch({ name: "kneeWidth", below: 560 }, "knees", 0.6), view: [0, 24] },
    },
  },
};
