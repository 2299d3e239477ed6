/** The ways to lie for a press or a fly, and the mistakes that they share. */
import {
  BACK_ARCHES,
  SIDE,
  stopsShort,
  supine,
  touch,
  type Mistake,
  type PoseChange,
  type Setup,
} from "../kit";

export const ON_FLAT: Setup = { ...supine(), round: -10, retract: 8, shrug: -4 };
export const ON_INCLINE: Setup = { ...supine(30), round: -4, retract: 8 };
export const ON_DECLINE: Setup = {
  ...supine(-15, 0.62),
  legs: "angles",
  hip: 8,
  knee: 85,
  hipOut: 3,
  retract: 8,
};
export const ON_FLOOR: Setup = { ...supine(0, 0), round: 4, retract: 4 };

/** The upper arms come down to the floor, which ends the rep. */
export const ARMS_LAND = [touch("arm", 0.004, "handUp")];

export const HIPS_LEAVE_BENCH: Mistake = {
  end: { pitch: -15, round: -8 },
  view: SIDE,
  guide: "spine",
  measure: { name: "offset", of: "hips", axis: "y", above: 40 },
};

export const HIPS_LEAVE_SEAT: Mistake = { ...HIPS_LEAVE_BENCH, end: { pitch: -19, round: -8, hipY: 0.016 } };

/** The ribs rise while the hips and shoulders stay down. */
export const BACK_LIFTS: Mistake = { ...BACK_ARCHES, end: { round: -42, hunch: -4 } };

export const HALF_REPS = stopsShort({ name: "elbowBend", below: 100 }, "elbows", 0.33);

/** The elbows come up in line with the shoulders, seen from above the chest. */
export const elbowsFlare = (end: PoseChange, view: Mistake["view"] = [0, 72]): Mistake => ({
  end,
  view,
  guide: "elbows",
  measure: { name: "offset", of: "elbow", from: "shoulder", axis: "z", at: "peak", side: "L", below: 70 },
});

/** With the hands close together, the elbows can only wing out to the sides. */
export const elbowsWing = (end: PoseChange): Mistake => ({
  ...elbowsFlare(end),
  measure: { name: "elbowFlare", above: 42 },
});
