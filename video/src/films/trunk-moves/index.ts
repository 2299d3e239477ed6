import { alternating, BACK_ROUNDS, cycleOf, dumbbellAt, seated, type Films } from "../kit";

export const TRUNK_MOVES: Films = {
  "russian-twist": {
    ...cycleOf(3.6),
    ...alternating({}, { twist: 48, neckTurn: 10, handUp: -0.55 }),
    setup: {
      ...seated(0),
      arms: { by: "reach", from: "chest", hold: "open" },
      pitch: -38,
      neck: 14,
      stance: 0.11,
      footZ: 0.68,
      toes: 25,
      handOut: 0.137,
      handUp: -0.4,
      handForward: 0.5,
      flare: 30,
    },
    props: [dumbbellAt("hand")],
    views: [
      [30, 18],
      [0, 22],
    ],
    guide: "shoulders",
    mistakes: {
      "Back rounds": { ...BACK_ROUNDS, end: undefined, always: { round: 34, hunch: 14, handUp: 0.22 } },
      "Only the arms move": {
        end: { twist: -44, handAcross: 0.24, handForward: -0.05 },
        view: [0, 22],
        guide: "shoulders",
        measure: { name: "spineTwist", at: "peak", below: 20 },
      },
    },
  },
};
