/** Fades the equipment that hides the athlete. It judges a whole take, so nothing flickers during a rep. */
import { MathUtils, Ray, type Vector3 } from "three";
import type { Frame, Shape, View } from "../motion/types";
import { toLocal, toWorld, vec } from "../rig/math";
import { GRIP, SIDES, TRUNK_BONES, type Skeleton } from "../rig/skeleton";
import { boundsOf, boxOf } from "./bounds";
import type { Take } from "./take";
import { towardsCamera } from "./framing";

const FADED = 0.12;
/** In an act the equipment is what the captions are about, and the athlete is only passing behind it. */
const FADED_IN_ACT = 0.45;
/** Views are judged this many degrees apart, and blended in between. */
const STEP = 6;
const CAMERA_DISTANCE = 7;
/** A shape fades once it hides this many landmarks at some moment. */
const HIDDEN_LANDMARKS = 2;
/** A shape also hides the flesh round a landmark. */
const FLESH = 0.025;
/** How far above a surface the middle of a bar that rests on it may be. */
const RESTING = 0.04;
/** Hiding this alone is enough to fade. */
const FACE = vec(0, 0.05, 0.06);
const HEEL = vec(0, -0.05, -0.04);

function landmarksOf(bones: Skeleton) {
  const limbs = SIDES.flatMap((side) => [
    ...(["upperArm", "forearm", "thigh", "shin"] as const).flatMap((bone) =>
      [0, -0.11, -0.22].map((down) => toWorld(bones[`${bone}${side}`], vec(0, down, 0))),
    ),
    bones[`foot${side}`].position,
    toWorld(bones[`foot${side}`], HEEL),
    bones[`toe${side}`].position,
  ]);
  return [...TRUNK_BONES.map((bone) => bones[bone].position), toWorld(bones.head, vec(0, 0.1, 0)), ...limbs];
}

function hidersIn({ bones, shapes }: Frame, view: View): boolean[] {
  const camera = towardsCamera(view).multiplyScalar(CAMERA_DISTANCE).add(bones.pelvis.position);
  const landmarks = landmarksOf(bones);
  const hands = SIDES.map((side) => toWorld(bones[`hand${side}`], GRIP));
  const face = toWorld(bones.head, FACE);
  return shapes.map((shape) => {
    if (!shape.mayFade || shape.role === "handle") return false;
    const box = boxOf(shape);
    const bounds = boundsOf(box, FLESH);
    const eye = toLocal(box, camera);
    const isHidden = (landmark: Vector3) => {
      const from = toLocal(box, landmark);
      return (
        !bounds.containsPoint(from) && new Ray(from, eye.clone().sub(from).normalize()).intersectsBox(bounds)
      );
    };
    // A load goes with the hands, so it would hide one for the whole rep.
    return (
      (shape.role === "load" && hands.some(isHidden)) ||
      isHidden(face) ||
      landmarks.filter(isHidden).length >= HIDDEN_LANDMARKS
    );
  });
}

/** A level arm that a bar rests on stays solid, or the bar would seem to float. */
function bearsBar(shape: Shape, shapes: readonly Shape[]): boolean {
  if (shape.kind !== "box" || shape.role !== "frame" || shape.size.y > shape.size.z) return false;
  const top = boundsOf(shape);
  top.min.y = top.max.y;
  top.max.y += RESTING;
  return shapes.some((bar) => {
    if (bar.kind !== "rod" || bar.role !== "handle") return false;
    const [from, to] = [toLocal(shape, bar.from), toLocal(shape, bar.to)];
    const met = new Ray(from, to.clone().sub(from).normalize()).intersectBox(top, vec());
    return met !== null && met.distanceTo(from) <= from.distanceTo(to);
  });
}

const judged = new WeakMap<Take, Map<string, boolean[]>>();

function hiders(take: Take, view: View): boolean[] {
  const byView = judged.get(take) ?? new Map<string, boolean[]>();
  judged.set(take, byView);
  const key = view.join();
  if (!byView.has(key)) {
    const frames = take.samples.filter((_, step) => step % 4 === 0);
    const moments = frames.map((frame) => hidersIn(frame, view));
    const fades = (at: number) =>
      moments.some((moment) => moment[at]) && !frames.some(({ shapes }) => bearsBar(shapes[at]!, shapes));
    byView.set(
      key,
      moments[0]!.map((_, at) => fades(at)),
    );
  }
  return byView.get(key)!;
}

/** One opacity for each of the take's shapes. A shape that fades in any of `takes` fades in all, so they compare. */
export function opacities(takes: readonly Take[], [azimuth, elevation]: View): number[] {
  const faded = takes[0]!.act ? FADED_IN_ACT : FADED;
  const before = Math.floor(azimuth / STEP) * STEP;
  const opacitiesAt = (angle: number) => {
    const view = [MathUtils.euclideanModulo(angle, 360), Math.round(elevation / STEP) * STEP] as const;
    const lists = takes.map((take) => hiders(take, view));
    return lists[0]!.map((_, shape) => (lists.some((list) => list[shape]) ? faded : 1));
  };
  const after = opacitiesAt(before + STEP);
  return opacitiesAt(before).map(
    (from, shape) => from + (after[shape]! - from) * ((azimuth - before) / STEP),
  );
}
