import type { Triple } from "../../rig/math";
import type { Side } from "../../rig/skeleton";
import type { Look, Prop, Spot, Steps } from "../types";
import { at, ball, BAR_RADIUS, block, crossbar, GRIPPED, group, pair, plate, tube } from "./pieces";

const IRON: Look = { finish: "iron", role: "load" };
const PLATES = { full: { radius: 0.225, kilograms: 40 }, small: { radius: 0.14, kilograms: 20 } };
type Plates = keyof typeof PLATES;

/** Both loaded ends of a bar whose shaft reaches `from`. */
export const sleeves = (from: number, plates: Plates, length = 0.34) =>
  pair(
    group(
      { finish: "steel", role: "load", mayFade: true, mayCrop: true },
      crossbar([from + length / 2, 0, 0], length / 2, 0.025),
      crossbar([from + 0.012, 0, 0], 0.012, 0.038),
    ),
    plate([from + 0.052, 0, 0], PLATES[plates].radius),
  );

/** It runs through both hands, unless `on` carries it elsewhere. Full plates put it 0.225 off the floor. */
export const barbell = ({ plates = "full", on = "hand" }: { plates?: Plates; on?: Spot } = {}) =>
  group(
    { equipment: "barbell", kilograms: PLATES[plates].kilograms, at: on },
    crossbar([0, 0, 0], 0.66, BAR_RADIUS, GRIPPED),
    sleeves(0.66, plates),
  );

/** Its bends follow the hands: hold it with `palm` at about ±65. */
export function ezBar(grip: "overhand" | "underhand"): Prop {
  const outwards = grip === "underhand" ? 0.06 : -0.06;
  const shaft = (x: number) => at({ between: ["handL", "handR"], share: 0.5 }, { tilt: 0, local: [x, 0, 0] });
  const hand = (x: number) => at("hand", { local: [x, 0, 0] });
  return group(
    { equipment: "ez_bar", kilograms: 20 },
    pair(
      tube(
        [shaft(0), shaft(0.04), hand(-outwards), hand(outwards), shaft(0.33), shaft(0.42)],
        BAR_RADIUS,
        GRIPPED,
      ),
    ),
    group({ at: "hand" }, sleeves(0.42, "small", 0.17)),
  );
}

/** Hold it with `rails` at `handOut` 0.31. On the floor, the hands are 0.305 up. */
export const trapBar = () =>
  group(
    { equipment: "trap_bar", kilograms: 40, at: at("hand", { tilt: 0, offset: [0, -0.08, 0] }), ...IRON },
    pair(
      tube(
        [
          [0, 0, 0.4],
          [0.2, 0, 0.4],
          [0.5, 0, 0],
          [0.2, 0, -0.4],
          [0, 0, -0.4],
        ],
        0.017,
      ),
      tube(
        [
          [0.33, 0, 0.22],
          [0.31, 0.08, 0.13],
          [0.31, 0.08, -0.13],
          [0.33, 0, -0.22],
        ],
        BAR_RADIUS,
        GRIPPED,
      ),
    ),
    sleeves(0.5, "full", 0.28),
  );

const DUMBBELL: Prop[] = [
  crossbar([0, 0, 0], 0.07, BAR_RADIUS, GRIPPED),
  ...[1, -1].map((end): Prop => ({
    kind: "tube",
    path: [
      [end * 0.068, 0, 0],
      [end * 0.135, 0, 0],
    ],
    radius: 0.055,
    hexagonal: true,
    finish: "rubber",
    role: "load",
  })),
];

/** One dumbbell, lying along a spot's X. */
export const dumbbellAt = (centre: Spot) =>
  group({ equipment: "dumbbell", kilograms: 10, at: centre }, ...DUMBBELL);
export const dumbbell = (side: Side) => dumbbellAt(`hand${side}`);
export const dumbbells = () =>
  group({ equipment: "dumbbell", kilograms: 20, side: "both", at: "hand" }, ...DUMBBELL);
/** One dumbbell hanging upright from its top head, which both hands cup at `handOut` 0.075. */
export const cuppedDumbbell = () =>
  dumbbellAt(at("hand", { tilt: 0, offset: [0, -0.105, 0], spin: [0, 0, 90] }));

/** `inline` goes on from the arm, as in a swing or bottoms-up; `racked` lies on the back of the forearm. */
type Carriage = "hanging" | "inline" | "racked" | "byHorns";

/** `hands` is one side, a bell in `each`, or `both` on one bell at `handOut` 0.045. Standing, its handle is 0.265 up. */
export function kettlebell(hands: Side | "each" | "both", carriage: Carriage = "hanging"): Prop {
  const steps: Record<Carriage, Steps> = {
    hanging: { aim: at("hand", { offset: [0, 1, 0] }) },
    inline: {},
    racked: { spin: [133, 0, 0], unlessHanging: true },
    byHorns: { tilt: 0, offset: [0, 0.05, 0] },
  };
  const half = hands === "both" ? 0.095 : 0.068;
  // Racked, the horns reach past the wrist, so that the bell comes to rest below it.
  const drop = carriage === "racked" ? 0.2 : 0.177;
  return group(
    {
      equipment: "kettlebell",
      kilograms: hands === "each" ? 28 : 14,
      side: hands === "both" ? undefined : hands === "each" ? "both" : hands,
      at: at("hand", steps[carriage]),
      ...IRON,
    },
    tube(
      [
        [-0.06, 0.057 - drop, 0],
        [-half, -0.03, 0],
        [0.015 - half, 0, 0],
        [half - 0.015, 0, 0],
        [half, -0.03, 0],
        [0.06, 0.057 - drop, 0],
      ],
      BAR_RADIUS,
      { role: "handle" },
    ),
    ball([0, -drop, 0], 0.088),
  );
}

/** A horn runs through each fist, at `handOut` 0.09. The ball is beyond the knuckles at 0, and the thumbs at -90. */
export const kettlebellByHorns = (tip = -90) => ({
  ...kettlebell("both"),
  at: at("hand", { spin: [tip, 0, 0], unlessHanging: true, local: [0, 0.05, 0] }),
});

/** A bar from `hinge`, 0.07 off the floor, to `end`. An `orbit` rule keeps its length. */
export function landmine(hinge: Triple, end: Spot): Prop {
  const along = (distance: number, spin?: Triple) =>
    at(at(end, { aim: hinge, local: [0, distance, 0] }), { spin });
  return group(
    { equipment: "landmine", kilograms: 8, mayCrop: true },
    tube([along(-0.06), along(0.38)], 0.018, GRIPPED),
    tube([along(0.38), hinge], BAR_RADIUS, { finish: "steel", role: "load" }),
    plate(along(0.35, [0, 0, 90]), 0.16),
    ball(hinge, 0.045, { name: "hinge" }),
    block(at(hinge, { y: 0.015 }), [0.3, 0.03, 0.3]),
  );
}

/** Hold it with `bar` at `handOut` 0.11, the hands 0.09 off the floor. */
export const abWheel = () =>
  group({ equipment: "ab_wheel", at: "hand" }, crossbar([0, 0, 0], 0.17, BAR_RADIUS, GRIPPED), {
    ...plate([0, 0, 0], 0.09),
    mayFade: false,
  });
