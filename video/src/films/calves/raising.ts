/** What calf raises share. */
import {
  box,
  LIFT_FIRST,
  SIDE,
  skipsTheStretch,
  stopsShort,
  type Film,
  type Mistake,
  type Pose,
} from "../kit";

export const CALF_RAISE = {
  ...LIFT_FIRST,
  keys: [{ heel: 0 }, { heel: 44 }],
  views: [[130, 6], SIDE],
  guide: "heels",
} satisfies Partial<Film>;
export const FROM_A_STRETCH: Pose[] = [{ heel: -18 }, { heel: 42 }];

export const STEP_HEIGHT = 0.1;
/** A step under the balls of feet that are planted at `footZ`, which leaves the heels free. */
export const stepAt = (footZ: number) => box([0, 0, footZ + 0.2], [0.5, STEP_HEIGHT, 0.2]);

export const HEELS_STAY_LOW = stopsShort({ name: "heelLift", side: "L", below: 55 }, "heels", 0.2);
export const HEELS_STAY_LEVEL: Mistake = { ...HEELS_STAY_LOW, range: [0, 0.4] };

export const KNEES_BEND: Mistake = {
  end: { knee: 48 },
  view: SIDE,
  guide: "knees",
  measure: { name: "kneeBend", side: "L", above: 22 },
};

export const HEELS_NEVER_DROP = skipsTheStretch({ name: "heelLift", side: "L", above: 0 }, "heels", 0.6);
