/** What lying presses share. */
import { SIDE, stopsShort, touch, type Mistake, type PoseChange } from "../kit";

/** The upper arms come down to the floor, which ends the rep. */
export const ARMS_LAND = [touch("arm", 0.004, "handUp")];

export const HIPS_LEAVE_BENCH: Mistake = {
  end: { pitch: -15, round: -8 },
  view: SIDE,
  guide: "spine",
  measure: { name: "offset", of: "hips", axis: "y", above: 40 },
};

export const HIPS_LEAVE_SEAT: Mistake = { ...HIPS_LEAVE_BENCH, end: { pitch: -19, round: -8, hipY: 0.016 } };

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
