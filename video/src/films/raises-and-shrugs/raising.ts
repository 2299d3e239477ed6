import { LIFT_FIRST, SHOULDERS_SHRUG, TORSO_SWINGS, type Mistake, type PoseChange } from "../kit";

type View = Mistake["view"];

export const RAISE = { ...LIFT_FIRST, guide: "path", focus: "handL" } as const;

/** Arms that open by `spread`, with the palms facing each other. */
export const FLY_ARMS = { rotate: -90, palm: -90, elbow: 15 };

export const HITCHES_UP: Mistake = { ...SHOULDERS_SHRUG, end: { shrug: 33, neck: 8, chin: 8 } };

export const HEAVES: Mistake = {
  ...TORSO_SWINGS,
  start: { pitch: 18, knee: 16 },
  end: { round: -22, pitch: -21, knee: 12 },
};

export const elbowsBend = (view: View, end: PoseChange = { elbow: 75 }): Mistake => ({
  end,
  view,
  guide: "elbows",
  measure: { name: "elbowBend", above: 50 },
});
