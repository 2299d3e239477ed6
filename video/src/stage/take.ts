/** A film's motion, correct or with one mistake, and what the camera needs to know about all of it. */
import { Box3, Sphere, type Vector3 } from "three";
import { frameAt } from "../motion/frame";
import type { Film, Frame } from "../motion/types";
import { toWorld, vec, type Triple } from "../rig/math";
import { SIDES, type Bone, type Skeleton } from "../rig/skeleton";
import { boxOf, cornersOf } from "./bounds";

const STEPS = 12;
/** The camera makes room for equipment up to this far from the athlete, who would otherwise be small. */
const EQUIPMENT_MARGIN = 0.24;

type Ball = readonly [bone: Bone, centre: Triple, radius: number];

/** Balls that hold either build between them. */
const ENVELOPE: readonly Ball[] = [
  ["pelvis", [0, 0, -0.01], 0.19],
  ["midBack", [0, 0, 0.02], 0.16],
  ["chest", [0, 0.08, 0.03], 0.18],
  ["head", [0, 0.08, -0.005], 0.15],
  ...SIDES.flatMap((side): Ball[] => [
    [`upperArm${side}`, [0, 0, 0], 0.09],
    [`forearm${side}`, [0, 0, 0], 0.07],
    [`hand${side}`, [0, -0.09, 0.01], 0.1],
    [`thigh${side}`, [0, -0.2, 0], 0.11],
    [`shin${side}`, [0, 0, 0], 0.08],
    [`foot${side}`, [0, -0.03, -0.01], 0.07],
    [`toe${side}`, [0, 0, 0.03], 0.05],
  ]),
];

const envelopeOf = (bones: Skeleton) =>
  ENVELOPE.map(([bone, centre, radius]) => new Sphere(toWorld(bones[bone], vec(...centre)), radius));

/** A cycle holds two reps. */
function wholeMotion({ play }: Film): number[] {
  const steps = play === "cycle" ? STEPS * 2 : STEPS;
  return Array.from({ length: steps + 1 }, (_, step) => step / steps);
}

export class Take {
  /** One for each of the moments that it is framed by. */
  readonly samples: Frame[];
  /** The room that the athlete takes up, as seen by a camera that travels along. */
  readonly athlete: Sphere[];
  /** What a shot of this take alone keeps in view: the athlete, and the equipment near them. */
  readonly subject: Sphere[];
  /** The middle of the athlete's ground. */
  readonly centre: Vector3;
  private latest?: { progress: number; frame: Frame };

  constructor(
    readonly film: Film,
    readonly fault?: string,
    moments = wholeMotion(film),
  ) {
    this.samples = moments.map((progress) => frameAt(film, progress, fault));
    const athlete = this.samples.flatMap(({ bones }, step) =>
      envelopeOf(bones).map((ball) => ball.translate(this.travelAt(moments[step]!).negate())),
    );
    const room = new Box3().setFromPoints(athlete.map(({ center }) => center));
    this.centre = room.getCenter(vec()).setY(0);
    room.expandByScalar(EQUIPMENT_MARGIN + 0.1).expandByPoint(this.centre);
    const equipment = this.samples.flatMap(({ shapes }, step) =>
      shapes
        .filter((shape) => !shape.mayCrop && step % (STEPS / 2) === 0)
        .flatMap((shape) => cornersOf(boxOf(shape)))
        .map((corner) => new Sphere(corner.sub(this.travelAt(moments[step]!)).clamp(room.min, room.max), 0)),
    );
    this.athlete = [...athlete, new Sphere(this.centre, 0.03)];
    this.subject = [...this.athlete, ...equipment];
  }

  travelAt(progress: number): Vector3 {
    return vec(0, 0, (this.film.travel ?? 0) * progress);
  }

  frameAt(progress: number): Frame {
    if (this.latest?.progress !== progress)
      this.latest = { progress, frame: frameAt(this.film, progress, this.fault) };
    return this.latest.frame;
  }
}
