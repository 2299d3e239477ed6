import { SIDE, stopsShort, type ArmRig, type Mistake, type PoseChange } from "../kit";

/** Like `BAR_SWUNG`, for hands that are free to part and turn. */
export const FISTS_SWUNG: ArmRig = { by: "swing", from: "chest", hold: "free" };

export const NO_LOCKOUT = stopsShort({ name: "elbowBend", above: 35 }, "elbows");
export const BARELY_LOWERS = stopsShort({ name: "elbowBend", below: 70 }, "elbows");

export const elbowsFlare = (end: PoseChange, view: Mistake["view"], above = 22): Mistake => ({
  end,
  view,
  guide: "elbows",
  measure: { name: "elbowFlare", above },
});

/** The upper arms leave their place, as seen from the side. */
export const upperArmsMove = (
  change: Pick<Mistake, "always" | "start" | "end">,
  measure: Mistake["measure"],
): Mistake => ({ ...change, view: SIDE, guide: "elbows", measure });
