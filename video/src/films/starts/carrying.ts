/** How a free weight is held on its way to the lift. */
import { lowestOf } from "../../checks/solids";
import type { Stance } from "../../motion/acts/types";
import type { Pose, Setup } from "../../motion/pose";
import type { Shape } from "../../motion/types";
import { boxOf } from "../../stage/bounds";
import { ARMS_HANGING, BAR_HANGING, GOBLET } from "../kit/setups";
import { gripping, like, type Lift } from "./stances";

type Arms = Partial<Setup> & Pose;

export const isBar = (lift: Lift) =>
  lift.hold === "bar" ||
  (lift.has("kettlebell") && halfGrip(lift) < 0.1) ||
  lift.has("barbell") ||
  lift.has("ez_bar");
export const halfGrip = (lift: Lift) => lift.where("handL").distanceTo(lift.where("handR")) / 2;

export const isByHorns = (lift: Lift) =>
  lift.has("kettlebell") && lift.hold === "free" && halfGrip(lift) < 0.1 && lift.body.values.L.palm < 80;

/** `arms` for the hands that hold something. An idle arm hangs. */
export function loaded(lift: Lift, arms: Arms, sides = lift.sides): Arms {
  if (sides.length > 1) return arms;
  const only = sides[0] ?? lift.side;
  const fields = Object.entries(arms).map(([field, value]) => [
    field === "arms" ? `arm${only}` : field + only,
    value,
  ]);
  return Object.fromEntries(fields) as Arms;
}

/** The load hangs from straight arms. */
export function hanging(lift: Lift): Arms {
  const { palm } = lift.body.values.L;
  if (lift.hold === "rails") return { arms: gripping("rails"), handOut: halfGrip(lift), handUp: -1 };
  if (!isBar(lift)) return loaded(lift, { ...ARMS_HANGING, spread: 14 });
  if (isByHorns(lift))
    return { arms: gripping("free"), handOut: halfGrip(lift), handUp: -0.85, handForward: 0.52, flare: 25 };
  if (lift.sides.length === 1)
    return loaded(lift, {
      ...BAR_HANGING,
      handOut: Math.abs(lift.where(`hand${lift.side}`).x),
      handForward: 0.36,
      flare: 70,
    });
  return {
    ...BAR_HANGING,
    handOut: halfGrip(lift),
    palm,
    flare: palm < 0 ? 0 : 45,
    handForward: halfGrip(lift) < 0.15 ? 0.36 : 0,
  };
}

/** It lies in open hands. */
export const isCupped = (lift: Lift) => lift.sides.length === 0;

/** The load at that place from the shoulders. Dumbbells are `apart` from the midline, palms in. */
export function heldAt(lift: Lift, handUp: number, handForward: number, apart = 0.19): Arms {
  const place = { handUp, handForward, wrist: 0 };
  if (isCupped(lift))
    return {
      ...GOBLET,
      ...place,
      arms: { ...GOBLET.arms!, from: "world" },
      handOut: halfGrip(lift),
      palm: 0,
      flare: 25,
    };
  if (isBar(lift))
    return {
      ...hanging(lift),
      ...place,
      flare: isByHorns(lift) || handUp > 0 ? 22 : 45,
    };
  return loaded(lift, {
    arms: gripping("free"),
    ...place,
    handOut: apart,
    palm: 0,
    flare: apart > 0.22 ? 25 : 8,
  });
}

/** The shapes that go with the hands from `ready` to a stance. */
export function loadAt(lift: Lift, stance: Stance): Shape[] {
  const before = lift.shapesAt(like(lift.ready, {}, { at: [0, 5] }));
  return lift
    .shapesAt(stance)
    .filter((shape, at) => boxOf(shape).position.distanceTo(boxOf(before[at]!).position) > 1);
}

export const bottomOf = (lift: Lift, stance: Stance) => Math.min(...loadAt(lift, stance).map(lowestOf));

/** Elbows bent, the weights ahead of the waist: half-way from hanging to the shoulders or the knees. */
export const HALF_CURLED: Arms = {
  arms: { by: "angles", from: "world", hold: "free" },
  raise: 12,
  spread: 8,
  elbow: 82,
};

/** From the hang up to a lift that starts at the shoulders or above. */
export function raising(lift: Lift, upright: Stance): Stance[] {
  const raised = lift.sides.filter((side) => lift.where(`hand${side}`).y > lift.where("chest").y - 0.1);
  if (raised.length === 0) return [];
  const isOverhead = raised.every((side) => lift.where(`hand${side}`).y > lift.where("head").y + 0.2);
  if (isByHorns(lift) && isOverhead) return [like(upright, heldAt(lift, 0.1, 0.6))];
  const isPressed = isOverhead && lift.has("dumbbell") && raised.length === lift.sides.length;
  return [
    like(
      upright,
      isBar(lift)
        ? { handUp: -0.35, handForward: 0.42, flare: 35, knee: 20 }
        : { ...loaded(lift, HALF_CURLED, raised), knee: 20 },
    ),
    ...(isPressed ? [like(upright, heldAt(lift, 0.12, 0.3, 0.24))] : []),
  ];
}
