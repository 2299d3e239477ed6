import { Line3, type Vector3 } from "three";
import { armRig, legRig } from "../motion/pose";
import type { Film, Shape } from "../motion/types";
import { equipmentOf } from "../props/shapes";
import { vec } from "../rig/math";
import { ballAt, BALLS, onSide, pointOf, skinOf, type BallName, type Part } from "../rig/parts";
import { SIDES, type Side } from "../rig/skeleton";
import type { Findings, Sample } from "./findings";
import { describe, distanceTo, lowestOf, probesOf } from "./solids";

/** Metres within which two things count as touching. */
const TOUCHING = 0.012;

function toNearestHandle(sample: Sample, side: Side): number {
  const grip = pointOf(sample, `hand${side}`);
  const gaps = sample.shapes.map((shape) =>
    shape.kind === "rod" && shape.role === "handle"
      ? new Line3(shape.from, shape.to).closestPointToPoint(grip, true, vec()).distanceTo(grip)
      : Infinity,
  );
  return Math.min(1, ...gaps);
}

/** Hands stay on what they hold, and rigid things keep their size and their rails. */
export function checkGrips(film: Film, samples: readonly Sample[], findings: Findings) {
  const [first] = samples;
  if (!first) return;
  const onBar = (side: Side) => ["bar", "rails"].includes(armRig(film.setup, side).hold);
  const holding = SIDES.filter((side) => onBar(side) || toNearestHandle(first, side) < TOUCHING);
  const width = (sample: Sample) => pointOf(sample, "handL").distanceTo(pointOf(sample, "handR"));
  const lengthOf = (shape?: Shape) =>
    shape?.kind === "rod" && shape.role !== "cable" ? shape.from.distanceTo(shape.to) : 0;
  const isRailed = equipmentOf(film.props).includes("smith_machine");
  for (const sample of samples) {
    const { progress } = sample;
    for (const side of holding)
      findings.within("handToGrip", `hand${side} off its handle`, toNearestHandle(sample, side), progress);
    if (SIDES.every(onBar))
      findings.within(
        "handToGrip",
        "hands slide along the bar",
        Math.abs(width(sample) - width(first)),
        progress,
      );
    const drift = Math.abs(pointOf(sample, "hand").z - pointOf(first, "hand").z);
    if (isRailed) findings.within("handToGrip", "bar off its rails", drift, progress);
    sample.shapes.forEach((shape, index) => {
      const stretch = Math.abs(lengthOf(shape) - lengthOf(first.shapes[index]));
      if (stretch > TOUCHING) findings.within("propStretch", describe(shape), stretch, progress);
    });
  }
}

/** Every prop is joined to the floor, or carried by one of the body's balls. */
export function checkFloating(
  shapes: readonly Shape[],
  balls: readonly ReturnType<typeof ballAt>[],
  findings: Findings,
) {
  const solids = shapes.map((shape) => ({ shape, distance: distanceTo(shape), ...probesOf(shape) }));
  type Solid = (typeof solids)[number];
  const gap = ({ distance }: Solid, { x, y, z }: Vector3) => distance(x, y, z);
  const reaches = (from: Solid, to: Solid) =>
    from.points.some((point) => gap(to, point) < from.reach + TOUCHING);
  const isCarried = (solid: Solid) =>
    !["frame", "pad"].includes(solid.shape.role) &&
    balls.some(({ centre, radius }) => gap(solid, centre) < radius + 2 * TOUCHING);
  const held = new Set(solids.filter((solid) => lowestOf(solid.shape) < TOUCHING || isCarried(solid)));
  for (const holder of held) {
    for (const solid of solids)
      if (!held.has(solid) && (reaches(solid, holder) || reaches(holder, solid))) held.add(solid);
  }
  for (const solid of solids) if (!held.has(solid)) findings.fail("floats", describe(solid.shape));
}

/** No prop floats, and a body that is off the floor has something under it. */
export function checkGrounding(film: Film, sample: Sample, findings: Findings) {
  const balls = SIDES.flatMap((side) =>
    Object.keys(BALLS).map((name) => ballAt(sample.bones, name as BallName, side)),
  );
  checkFloating(sample.shapes, balls, findings);

  const solids = sample.shapes.map(distanceTo);
  const { on } = film.setup.support;
  const planted = SIDES.filter((side) => legRig(film.setup, side) === "planted" && film.play !== "cycle");
  const resting: Part[] = [...(on === "feet" ? [] : [on]), ...planted.map((side) => `foot${side}` as const)];
  for (const part of resting) {
    const skin = skinOf(sample, part);
    const grips = SIDES.map((side) => ({ centre: pointOf(sample, onSide(part, side)), radius: 0.002 }));
    const gaps = (skin.length > 0 ? skin : grips).flatMap(({ centre, radius }) =>
      [centre.y, ...solids.map((solid) => solid(centre.x, centre.y, centre.z))].map(
        (distance) => distance - radius,
      ),
    );
    findings.within("gapUnderBody", part, Math.min(...gaps), sample.progress);
  }
}
