import {
  at,
  BACK_ARCHES,
  barbell,
  BENCH_HEIGHT,
  bridging,
  flatBench,
  LIFT_FIRST,
  SIDE,
  stopsShort,
  type Films,
} from "../kit";

export const BRIDGES_AND_HIPS: Films = {
  "barbell-hip-thrust": {
    ...LIFT_FIRST,
    setup: {
      ...bridging(BENCH_HEIGHT - 0.03),
      arms: { by: "reach", from: "hips", hold: "bar", stop: "front" },
      palm: 90,
      handOut: 0.34,
      handUp: 0.04,
      handForward: 0.1,
      flare: 60,
      footZ: 0.54,
    },
    keys: [
      { pitch: -48, neck: 8 },
      { pitch: -90, neck: 32 },
    ],
    props: [
      barbell(),
      flatBench({ under: at("chest", { offset: [0, 0, -0.17] }), across: true, height: BENCH_HEIGHT - 0.03 }),
    ],
    views: [[45, 16], SIDE],
    guide: "path",
    mistakes: {
      "Lower back arches": { ...BACK_ARCHES, end: { round: -30, pitch: -6, neck: -20 } },
      "Hips stay low": stopsShort({ name: "hipFlexion", above: 25 }, "hips"),
      "Feet too far out": {
        always: { footZ: 0.22 },
        view: SIDE,
        guide: "knees",
        measure: { name: "shinTilt", at: "peak", above: 20 },
      },
    },
  },
};
