import type { Quaternion } from "three";
import { axisOf, basis, chain, toWorld, turn, vec, X, Y, Z, type Transform, type Triple } from "../rig/math";
import { onSide, pointOf, restingLevel, rotationsOf, type Body, type Part } from "../rig/parts";
import { SIGN, type Side } from "../rig/skeleton";
import type { Face, Spot, Steps } from "./types";

export interface Scene {
  body: Body;
  correctAt(progress: number): Body;
  peak: number;
  /** How far an act lets the load hang, from 0 to 1. */
  hanging?: number;
  side?: Side;
  /** The enclosing group's axes. */
  origin?: Transform;
}

const signOf = (scene: Scene) => SIGN[scene.side ?? "L"];
const sided = (scene: Scene, [x, y, z]: Triple) => vec(signOf(scene) * x, y, z);
const frozen = (scene: Scene, progress: number) => ({ ...scene, body: scene.correctAt(progress) });

/** For two hands, X runs from the right one to the left, along whatever they share. */
function partRotation(body: Body, part: Part): Quaternion {
  const [left = chain(), right = left] = rotationsOf(body, part);
  if (part !== "hand") return left.clone().slerp(right, 0.5);
  const across = pointOf(body, "handL").sub(pointOf(body, "handR"));
  const back = Y.clone().applyQuaternion(left).add(Y.clone().applyQuaternion(right));
  return basis(back.projectOnPlane(across), across);
}

function skinSpot(scene: Scene, named: readonly Part[], face: Face): Transform {
  const parts = named.map((part) => onSide(part, scene.side));
  const [lead = "hips"] = parts;
  const sign = lead.endsWith("R") ? -1 : 1;
  const turns = {
    bottom: chain(),
    back: turn(X, 90),
    top: turn(X, 180),
    front: turn(X, -90),
    outer: turn(Z, sign * 90),
    inner: turn(Z, -sign * 90),
  };
  const rotation =
    typeof face === "number" ? turn(X, face) : partRotation(scene.body, lead).multiply(turns[face]);
  const normal = Y.clone().applyQuaternion(rotation);
  const level = Math.min(...parts.map((part) => restingLevel(scene.body, part, normal)));
  const position = pointOf(scene.body, lead);
  return { position: position.addScaledVector(normal, level - position.dot(normal)), rotation };
}

function liftOf(scene: Scene, [from, to]: readonly [Spot, Spot]): number {
  const apart = (moment: Scene) => locate(moment, from).position.distanceTo(locate(moment, to).position);
  const slack = Math.min(apart(frozen(scene, 0)), apart(frozen(scene, scene.peak)));
  return Math.max(0, apart(scene) - slack) / 2;
}

function step(scene: Scene, on: Spot, steps: Steps): Transform {
  const { when, tilt, aim, spin, local, offset, x, y, z, liftedBy } = steps;
  const moment = when === undefined ? scene : frozen(scene, when);
  const spot = locate(moment, on);
  if (tilt !== undefined) spot.rotation = turn(X, tilt);
  if (aim) spot.rotation = basis(locate(moment, aim).position.sub(spot.position), axisOf(spot, X));
  if (spin) {
    const sign = signOf(scene);
    const kept = steps.unlessHanging ? 1 - (scene.hanging ?? 0) : 1;
    spot.rotation = chain(
      spot.rotation,
      turn(X, spin[0] * kept),
      turn(Y, sign * spin[1]),
      turn(Z, sign * spin[2]),
    );
  }
  if (steps.whileHanging && scene.hanging) {
    const hung = locate(scene, steps.whileHanging);
    spot.position.lerp(hung.position, scene.hanging);
    spot.rotation = spot.rotation.clone().slerp(hung.rotation, scene.hanging);
  }
  if (local) spot.position = toWorld(spot, sided(scene, local));
  const { position } = spot;
  if (offset) position.add(sided(scene, offset));
  position.set(x === undefined ? position.x : signOf(scene) * x, y ?? position.y, z ?? position.z);
  if (liftedBy) position.y += liftOf(scene, liftedBy);
  return spot;
}

function pivotSpot(scene: Scene, moving: Spot, towards: Triple, length: number): Transform {
  const start = locate(frozen(scene, 0), moving).position;
  const half = locate(frozen(scene, scene.peak), moving).position.sub(start).multiplyScalar(0.5);
  const out = sided(scene, towards)
    .projectOnPlane(half)
    .setLength(Math.sqrt(Math.max(length ** 2 - half.lengthSq(), 0)));
  return { position: start.add(half).add(out), rotation: chain() };
}

const isTriple = (spot: Spot): spot is Triple => Array.isArray(spot);

export function locate(scene: Scene, spot: Spot): Transform {
  if (typeof spot === "string") {
    const part = onSide(spot, scene.side);
    return { position: pointOf(scene.body, part), rotation: partRotation(scene.body, part) };
  }
  if (isTriple(spot)) {
    const { origin } = scene;
    const position = sided(scene, spot);
    return { position: origin ? toWorld(origin, position) : position, rotation: origin?.rotation ?? chain() };
  }
  if ("world" in spot) return { position: vec(...spot.world), rotation: chain() };
  if ("on" in spot) return step(scene, spot.on, spot);
  if ("against" in spot) return skinSpot(scene, spot.against, spot.face);
  if ("pivotOf" in spot) return pivotSpot(scene, spot.pivotOf, spot.towards, spot.length);
  const from = locate(scene, spot.between[0]);
  from.position.lerp(locate(scene, spot.between[1]).position, spot.share);
  return from;
}
