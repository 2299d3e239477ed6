/** What each guide draws over the athlete, as marks in the world. */
import { CatmullRomCurve3, type Vector3 } from "three";
import type { WorkingSides } from "../athlete/tint";
import type { Frame, Guide } from "../motion/types";
import { axisOf, toWorld, vec, Y } from "../rig/math";
import { GRIP, SIDES, type Bone, type LimbBone, type Side, type Skeleton } from "../rig/skeleton";

export type Mark =
  /** A `reference` is the dashed line that the body is judged against. */
  | { kind: "line" | "reference"; points: Vector3[] }
  | { kind: "dot"; at: Vector3 }
  | { kind: "ring"; at: Vector3; radius: number };

const line = (...points: Vector3[]): Mark => ({ kind: "line", points });
const reference = (...points: Vector3[]): Mark => ({ kind: "reference", points });
const dot = (at: Vector3): Mark => ({ kind: "dot", at });
const ring = (at: Vector3, radius: number): Mark => ({ kind: "ring", at, radius });
const curve = (points: Vector3[]) => line(...new CatmullRomCurve3(points).getPoints(points.length * 4));

const on = (bones: Skeleton, bone: Bone, y: number, z: number) => toWorld(bones[bone], vec(0, y, z));
const joint = (bones: Skeleton, bone: LimbBone, side: Side) => bones[`${bone}${side}`].position;
const middle = (bones: Skeleton, bone: LimbBone) =>
  joint(bones, bone, "L")
    .clone()
    .lerp(joint(bones, bone, "R"), 0.5);

/** A line through a pair of joints, drawn past them so that a tilt shows. */
function across(bones: Skeleton, bone: LimbBone, overshoot: number): Mark {
  const [left, right] = [joint(bones, bone, "L"), joint(bones, bone, "R")];
  return line(left.clone().lerp(right, -overshoot), right.clone().lerp(left, -overshoot));
}

function bodyLine(bones: Skeleton): Mark[] {
  const side = bones.footL.position.y <= bones.footR.position.y ? "L" : "R";
  const level = Math.abs(bones.footL.position.y - bones.footR.position.y) < 0.05;
  const kneeBent = axisOf(bones[`thigh${side}`], Y).angleTo(axisOf(bones[`shin${side}`], Y)) > 0.9;
  const end = kneeBent ? "shin" : "foot";
  const base = level ? middle(bones, end) : joint(bones, end, side);
  const [hip, shoulder] = [middle(bones, "thigh"), middle(bones, "upperArm")];
  return [reference(base, shoulder), line(base, hip, shoulder), dot(hip)];
}

function hips(bones: Skeleton): Mark[] {
  const hip = middle(bones, "thigh");
  const thighsAgree = axisOf(bones.thighL, Y).setX(0).angleTo(axisOf(bones.thighR, Y).setX(0)) < 0.2;
  const hipAngle = thighsAgree ? [reference(middle(bones, "shin"), hip, middle(bones, "upperArm"))] : [];
  return [...hipAngle, across(bones, "thigh", 0.75), ring(hip, 0.11)];
}

type BodyGuide = Exclude<Guide, "path">;

const onWorking =
  (limbs: keyof WorkingSides, marks: (bones: Skeleton, side: Side) => Mark[]) =>
  (bones: Skeleton, working: WorkingSides) =>
    working[limbs].flatMap((side) => marks(bones, side));

const BODY_GUIDES: Record<BodyGuide, (bones: Skeleton, working: WorkingSides) => Mark[]> = {
  spine: (bones) => [
    curve([
      on(bones, "pelvis", 0.02, -0.135),
      on(bones, "lumbar", 0.06, -0.1),
      on(bones, "midBack", 0.08, -0.1),
      on(bones, "chest", 0.08, -0.1),
      on(bones, "chest", 0.21, -0.08),
    ]),
  ],
  neck: (bones) => [
    curve([
      on(bones, "chest", 0.02, -0.105),
      on(bones, "chest", 0.18, -0.095),
      on(bones, "neck", 0.08, -0.09),
      on(bones, "head", 0.12, -0.115),
    ]),
  ],
  bodyLine,
  hips,
  shoulders: (bones) => [
    across(bones, "upperArm", 0),
    ...SIDES.map((side) => ring(joint(bones, "upperArm", side), 0.075)),
  ],
  elbows: onWorking("arms", (bones, side) => [
    line(joint(bones, "upperArm", side), joint(bones, "forearm", side), joint(bones, "hand", side)),
    dot(joint(bones, "forearm", side)),
  ]),
  wrists: onWorking("arms", (bones, side) => [
    line(
      joint(bones, "forearm", side),
      joint(bones, "hand", side),
      on(bones, `hand${side}`, GRIP.y * 1.5, 0),
    ),
    ring(joint(bones, "hand", side), 0.07),
  ]),
  knees: onWorking("legs", (bones, side) => {
    const [knee, toe] = [joint(bones, "shin", side), joint(bones, "toe", side)];
    const planted = toe.y < 0.06 && knee.y > 0.25;
    return [
      ...(planted ? [reference(toe, toe.clone().setY(0.7))] : []),
      line(joint(bones, "thigh", side), knee, joint(bones, "foot", side)),
      dot(knee),
    ];
  }),
  heels: onWorking("legs", (bones, side) => [ring(on(bones, `foot${side}`, -0.055, -0.03), 0.07)]),
};

/** A path that strays less than this from the vertical is judged against a plumb line. */
const PLUMB_TOLERANCE = 0.06;
/** A path that rises less than this is an arc about a joint, however little it strays. */
const PLUMB_RISE = 0.2;

/** `own` and `correct` are the samples of the take on show and of the correct form. */
export function pathMarks(frame: Frame, own: Frame[], correct: Frame[]): Mark[] {
  const ideal = correct.map(({ focus }) => focus);
  const { x, z } = ideal.at(-1)!;
  const heights = ideal.map(({ y }) => y);
  const rises = Math.max(...heights) - Math.min(...heights) > PLUMB_RISE;
  const vertical = rises && ideal.every((point) => Math.hypot(point.x - x, point.z - z) < PLUMB_TOLERANCE);
  const top = Math.max(...heights) + 0.12;
  return [
    vertical ? reference(vec(x, 0, z), vec(x, top, z)) : reference(...ideal),
    curve(own.map(({ focus }) => focus)),
    dot(frame.focus),
  ];
}

export const bodyMarks = (guide: BodyGuide, bones: Skeleton, working: WorkingSides) =>
  BODY_GUIDES[guide](bones, working);
