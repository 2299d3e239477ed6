import {
  at,
  band,
  BAR_RADIUS,
  BRACED,
  cableStation,
  crossbar,
  fixed,
  FRONT,
  HANDS_ON_HIPS,
  HOLDING_ON,
  KNEES_CAVE,
  LIFT_FIRST,
  STANDING,
  strapAnkle,
  tube,
  type Films,
  type Mistake,
  type PoseChange,
  type Prop,
  type Setup,
} from "../kit";
import { DEGREE } from "../../rig/math";
import type { Side } from "../../rig/skeleton";
import { loopUpTheLegs } from "./starts";

/** On the right leg, with the hand of `side` on the tower and the other on its hip. */
const besideTower = (side: Side, reach: number): Setup => ({
  ...BRACED,
  ...HANDS_ON_HIPS,
  [`arm${side}`]: HOLDING_ON.arms,
  [`handOut${side}`]: reach,
  [`handUp${side}`]: -0.5,
  [`handForward${side}`]: 0.4,
  [`flare${side}`]: 20,
  [`palm${side}`]: 0,
  [`wrist${side}`]: 0,
  legL: "plumb",
  stanceR: 0.07,
  hipX: -0.04,
  ankleL: 8,
});

function towerBeside(side: Side, x: number, z: number): Prop[] {
  const column = fixed(`hand${side}`, { x: x * 1.15, z: z * 1.15, offset: [0, -0.07, 0] });
  const tip = at(`hand${side}`, { when: 0, local: [side === "L" ? -0.07 : 0.07, 0, 0] });
  return [
    cableStation({ pulley: [x, 0.14, z], attachment: "cuff", side: "L" }),
    crossbar(at(`hand${side}`, { when: 0 }), 0.07, BAR_RADIUS, { finish: "rubber", role: "handle" }),
    tube([tip, column], BAR_RADIUS),
  ];
}

const CABLE_SWEEP = { ...LIFT_FIRST, views: [[145, 8], FRONT], guide: "path", focus: "ankleL" } as const;

const leansSideways = (end: PoseChange): Mistake => ({
  end,
  view: FRONT,
  guide: "shoulders",
  measure: { name: "torsoSideLean", above: 12 },
});

/** One strand of a loop round both thighs, `down` from their middle. */
function bandLoop(down: number): Prop {
  const round = (side: Side, degrees: number) => {
    const [angle, radius] = [degrees * DEGREE, 0.098 - down * 0.2];
    const local = [radius * Math.sin(angle), -down, radius * Math.cos(angle)] as const;
    return at(at(`thigh${side}`, { local }), { whileHanging: at(`shin${side}`, { local }) });
  };
  const half = [0, 45, 90, 135, 180];
  return band(
    ...half.map((angle) => round("L", angle)),
    ...half.map((angle) => round("R", angle + 180)),
    round("L", 0),
  );
}

export const STANDING_HIPS: Films = {
  "cable-hip-abduction": {
    ...CABLE_SWEEP,
    start: { by: strapAnkle(), lines: ["strap", "ready"], views: [FRONT, FRONT] },
    setup: besideTower("R", 0.62),
    keys: [
      { hipL: 17, hipOutL: -6, kneeL: 8 },
      { hipL: 8, hipOutL: 18 },
      { hipL: 0, hipOutL: 38 },
    ],
    props: towerBeside("R", -0.72, 0.24),
    captions: { angle: "The leg sweeps straight out to the side, under an upright trunk." },
    mistakes: {
      leansSideways: leansSideways({ roll: -16, sideBend: -14, hipOutL: 10, hipX: 0.05 }),
      legDriftsForward: {
        end: { hipL: 48, hipOutL: -12, hipTurnL: 25 },
        view: [75, 10],
        guide: "knees",
        measure: { name: "hipFlexion", side: "L", above: 30 },
      },
    },
  },
  "cable-hip-adduction": {
    ...CABLE_SWEEP,
    start: { by: strapAnkle(), lines: ["strap", "ready"], views: [FRONT, FRONT] },
    setup: besideTower("L", 0.68),
    keys: [
      { hipL: 6, hipOutL: 32 },
      { hipL: 20, hipOutL: 8 },
      { hipL: 27, hipOutL: -15 },
    ],
    props: towerBeside("L", 0.82, 0.22),
    views: [[-42, 8], FRONT],
    captions: { angle: "The leg sweeps across in front, while the hips stay level." },
    mistakes: {
      leansSideways: leansSideways({ roll: 3, sideBend: 30, hipL: 8, hipX: -0.04 }),
      hipsTwist: {
        end: { hipTwist: -42, twist: 16, hipTurnL: -45, hipOutL: -8 },
        view: [0, 12],
        guide: "hips",
        measure: { name: "hipTurn", above: 18 },
      },
    },
  },
  "lateral-band-walk": {
    start: { by: loopUpTheLegs, lines: ["band", "ready"] },
    tempo: { out: 1.8, pause: 0.2, back: 1.8, rest: 0.2 },
    effort: "steady",
    setup: {
      ...STANDING,
      ...HANDS_ON_HIPS,
      knee: 55,
      pitch: 28,
      neck: -12,
      toeOut: 3,
      kneeOut: 6,
      stance: 0.16,
    },
    keys: [
      {},
      { stanceL: 0.31, footYL: 0.06, hipX: 0.04 },
      { stanceL: 0.46, hipX: 0.15 },
      { stanceL: 0.46, stanceR: 0.01, footYR: 0.06, hipX: 0.26 },
      { stanceL: 0.46, stanceR: -0.14, hipX: 0.3 },
    ],
    props: [0.052, 0.066, 0.08].map(bandLoop),
    views: [[145, 10], FRONT],
    guide: "knees",
    cueMoments: [0, 0.1, 0.5],
    captions: { angle: "The knees push out over the toes, so the band never slackens." },
    mistakes: {
      kneesCave: { ...KNEES_CAVE, end: undefined, always: { kneeOut: -26 }, middle: { kneeOut: -16 } },
      leansSideways: { ...leansSideways({}), middle: { roll: -10, sideBend: -22 } },
    },
  },
};
