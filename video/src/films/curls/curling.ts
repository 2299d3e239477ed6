import {
  LIFT_FIRST,
  over,
  level,
  placing,
  ruled,
  SIDE,
  TORSO_SWINGS,
  type Mistake,
  type Setup,
} from "../kit";

export const CURL = { ...LIFT_FIRST, views: [[35, 8], SIDE], guide: "elbows" } as const;

export const ELBOWS_DRIFT: Mistake = {
  end: { raise: 52, elbow: -12 },
  view: SIDE,
  guide: "elbows",
  measure: { name: "armForward", above: 30 },
};

export const WRISTS_CURL: Mistake = {
  end: { wrist: -60 },
  view: SIDE,
  guide: "wrists",
  measure: { name: "wristExtension", below: -35 },
};

export const HALF_RANGE: Mistake = {
  range: [0.55, 1],
  view: SIDE,
  guide: "elbows",
  measure: { name: "elbowBend", at: "start", above: 45 },
};

/** The arms hang clear of the thighs as the trunk dips. */
export const HEAVES: Mistake = {
  ...TORSO_SWINGS,
  start: { ...TORSO_SWINGS.start, raise: 16 },
  end: { round: -22, pitch: -18, knee: 14 },
};

/** Seated, with the idle right palm on its knee. */
export const withHandOnKnee = (setup: Setup): Setup => ({
  ...ruled(
    setup,
    placing(level("handR", "kneeR", "handUpR", 0.075)),
    placing(over("handR", "kneeR", "handForwardR", -0.06)),
  ),
  armR: { by: "reach", from: "pinned", hold: "flat" },
  handUpR: -0.5,
});
