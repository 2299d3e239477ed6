/** Fades the equipment that hides the athlete. It judges a whole take, so nothing flickers during a rep. */
import { Box3, MathUtils, Ray } from "three";
import type { Frame, View } from "../motion/types";
import { toLocal, toWorld, vec } from "../rig/math";
import { SIDES, TRUNK_BONES, type Skeleton } from "../rig/skeleton";
import { boxOf } from "./bounds";
import type { Take } from "./take";
import { towardsCamera } from "./framing";

const FADED = 0.12;
/** Views are judged this many degrees apart, and blended in between. */
const STEP = 6;
const CAMERA_DISTANCE = 7;
/** A shape fades once it hides this many landmarks at some moment. */
const HIDDEN_LANDMARKS = 2;
/** A shape also hides the flesh round a landmark. */
const FLESH = 0.025;

function landmarksOf(bones: Skeleton) {
  const limbs = SIDES.flatMap((side) => [
    ...(["upperArm", "forearm", "thigh", "shin"] as const).flatMap((bone) =>
      [0, -0.11, -0.22].map((down) => toWorld(bones[`${bone}${side}`], vec(0, down, 0))),
    ),
    bones[`foot${side}`].position,
    bones[`toe${side}`].position,
  ]);
  return [...TRUNK_BONES.map((bone) => bones[bone].position), toWorld(bones.head, vec(0, 0.1, 0)), ...limbs];
}

function hidersIn({ bones, shapes }: Frame, view: View): boolean[] {
  const camera = towardsCamera(view).multiplyScalar(CAMERA_DISTANCE).add(bones.pelvis.position);
  const landmarks = landmarksOf(bones);
  return shapes.map((shape) => {
    if (!shape.mayFade) return false;
    const box = boxOf(shape);
    const bounds = new Box3().setFromCenterAndSize(vec(), box.size).expandByScalar(FLESH);
    const eye = toLocal(box, camera);
    const hidden = landmarks.filter((landmark) => {
      const from = toLocal(box, landmark);
      return (
        !bounds.containsPoint(from) && new Ray(from, eye.clone().sub(from).normalize()).intersectsBox(bounds)
      );
    });
    return hidden.length >= HIDDEN_LANDMARKS;
  });
}

const judged = new WeakMap<Take, Map<string, boolean[]>>();

function hiders(take: Take, view: View): boolean[] {
  const byView = judged.get(take) ?? new Map<string, boolean[]>();
  judged.set(take, byView);
  const key = view.join();
  if (!byView.has(key)) {
    const moments = take.samples.filter((_, step) => step % 4 === 0).map((frame) => hidersIn(frame, view));
    byView.set(
      key,
      moments[0]!.map((_, shape) => moments.some((moment) => moment[shape])),
    );
  }
  return byView.get(key)!;
}

/** One opacity for each of the take's shapes. A shape that fades in any of `takes` fades in all, so they compare. */
export function opacities(takes: readonly Take[], [azimuth, elevation]: View): number[] {
  const before = Math.floor(azimuth / STEP) * STEP;
  const opacitiesAt = (angle: number) => {
    const view = [MathUtils.euclideanModulo(angle, 360), Math.round(elevation / STEP) * STEP] as const;
    const lists = takes.map((take) => hiders(take, view));
    return lists[0]!.map((_, shape) => (lists.some((list) => list[shape]) ? FADED : 1));
  };
  const after = opacitiesAt(before + STEP);
  return opacitiesAt(before).map(
    (from, shape) => from + (after[shape]! - from) * ((azimuth - before) / STEP),
  );
}
