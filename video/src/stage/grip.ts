/** Finds a clear, close look at how the hands hold what they lift. */
import { Ray, Sphere } from "three";
import { frameAt, peakOf } from "../motion/frame";
import type { Film, Frame, View } from "../motion/types";
import { axisOf, toWorld, vec, X, Y } from "../rig/math";
import { GRIP, SIDES, type Side } from "../rig/skeleton";
import { blocks, boxOf } from "./bounds";
import { towardsCamera } from "./framing";
import { placeBalls, WHOLE_BODY, type Ball } from "./regions";
import { holdingSides } from "./working";

export interface Grip {
  view: View;
  subject: Sphere[];
}

const VIEWS = [5, 25, 45].flatMap((elevation) =>
  Array.from({ length: 18 }, (_, step): View => [step * 20 - 170, elevation]),
);
/** The knuckles, both edges of the hand, the wrist and the forearm, in the hand's space. */
const TELLING_POINTS = [GRIP, vec(0.04, -0.07, 0), vec(-0.04, -0.07, 0), vec(), vec(0, 0.1, 0)];
/** Hands nearer together than this are shown together. */
const TOGETHER = 0.3;
/** A hand this far above the head is shown with it. */
const RAISED = 0.25;
/** A hand and shoulder that move less than this only steady the athlete. */
const STEADYING = 0.03;
/** A hand that hangs by the hips is better seen against the room than against them. */
const HIPS_RADIUS = 0.13;
/** A lying athlete is not to be seen from between the knees. */
const PAST_HIPS = 0.4;
/** What a view loses for each thing wrong with it, at its worst. */
const COST = {
  hidden: 4,
  behindGlass: 1,
  alongHandle: 1.5,
  alongArm: 1.5,
  againstHips: 1,
  pastHips: 1,
  turned: 0.6,
  raised: 0.2,
};

const upperArm = (side: Side): Ball => [`upperArm${side}`, [0, -0.15, 0], 0.06];

function viewsOf({ bones, shapes }: Frame, side: Side, first: View) {
  const hand = bones[`hand${side}`];
  const points = TELLING_POINTS.map((point) => toWorld(hand, point));
  const others = WHOLE_BODY.filter(([bone]) => bone !== `hand${side}`).concat(SIDES.map(upperArm));
  // The balls are roomy, and a hand may rest on the skin within one.
  const flesh = placeBalls(others, bones, -0.03).filter((ball) => !ball.containsPoint(hand.position));
  const obstacles = shapes
    .filter(({ role }) => role !== "handle" && role !== "cable")
    .map((shape) => ({
      hides: blocks(boxOf(shape), points),
      cost: shape.mayFade ? COST.behindGlass : COST.hidden,
    }));
  const hips = new Sphere(bones.pelvis.position, HIPS_RADIUS);
  return VIEWS.map((view) => {
    const back = towardsCamera(view);
    const hidden = points.map((point, at) =>
      flesh.some((ball) => !ball.containsPoint(point) && new Ray(point, back).intersectsSphere(ball))
        ? COST.hidden
        : Math.max(0, ...obstacles.map(({ hides, cost }) => (hides(at, back) ? cost : 0))),
    );
    const cost =
      hidden.reduce((sum, each) => sum + each) / points.length +
      COST.againstHips * Number(new Ray(hand.position, back.clone().negate()).intersectsSphere(hips)) +
      COST.pastHips * Number(new Ray(bones.head.position, back).distanceToPoint(hips.center) < PAST_HIPS) +
      COST.alongHandle * back.dot(axisOf(hand, X)) ** 4 +
      COST.alongArm * back.dot(axisOf(hand, Y)) ** 2 +
      (COST.turned * back.angleTo(towardsCamera(first))) / (Math.PI / 2) +
      COST.raised * back.y;
    return { side, view, cost };
  });
}

function findGrip(film: Film): Grip | undefined {
  const [start, peak] = [frameAt(film, 0), frameAt(film, peakOf(film))];
  const moves = (side: Side) =>
    ([`hand${side}`, `upperArm${side}`] as const).some(
      (bone) => toWorld(start.bones[bone], GRIP).distanceTo(toWorld(peak.bones[bone], GRIP)) > STEADYING,
    );
  const sides = holdingSides(start).filter(moves);
  if (!sides.length) return undefined;
  const { side, view } = sides
    .flatMap((each) => viewsOf(start, each, film.views[0]))
    .reduce((best, each) => (each.cost < best.cost ? each : best));
  const { bones } = start;
  const shown = bones.handL.position.distanceTo(bones.handR.position) < TOGETHER ? sides : [side];
  const balls = shown.flatMap((each): Ball[] => [
    [`hand${each}`, [0, -0.06, 0.01], 0.15],
    [`forearm${each}`, [0, -0.06, 0], 0.05],
  ]);
  // A raised hand alone does not tell which way the athlete faces.
  if (bones[`hand${side}`].position.y > bones.head.position.y + RAISED)
    balls.push(["head", [0, 0.08, 0.02], 0.09]);
  return { view, subject: placeBalls(balls, bones) };
}

const grips = new WeakMap<Film, Grip | undefined>();

/** At the start of the lift. A film whose hands are empty, or only steady the athlete, has none. */
export function gripOf(film: Film): Grip | undefined {
  if (!grips.has(film)) grips.set(film, findGrip(film));
  return grips.get(film);
}
