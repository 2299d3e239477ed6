import { HANDS_ON_HIPS, LIFT_FIRST, SIDE, STANDING, stopsShort, type Films } from "../kit";

export const CALVES: Films = {
  "standing-calf-raise": {
    ...LIFT_FIRST,
    setup: { ...STANDING, ...HANDS_ON_HIPS, toeOut: 3 },
    keys: [{ heel: 0 }, { heel: 40 }],
    props: [],
    views: [[130, 6], SIDE],
    guide: "heels",
    mistakes: {
      "Heels barely rise": stopsShort({ name: "heelLift", below: 55 }, "heels", 0.3),
      "Knees bend": {
        end: { knee: 38 },
        view: SIDE,
        guide: "knees",
        measure: { name: "kneeBend", above: 20 },
      },
    },
  },
};
