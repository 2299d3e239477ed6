/** A film's motion, correct or with one mistake, or one of its acts, and what the camera needs to know about all of it. */
import { Box3, Sphere, type Vector3 } from "three";
import type { WorkingSides } from "../athlete/tint";
import { actFrameAt } from "../motion/acts/act";
import type { ActName } from "../motion/acts/types";
import { frameAt } from "../motion/frame";
import type { Film, Frame, Shape } from "../motion/types";
import { vec } from "../rig/math";
import { boxOf, cornersOf } from "./bounds";
import { placeBalls, REGIONS, WHOLE_BODY, type Ball, type Region } from "./regions";
import { workingSides } from "./working";

const STEPS = 12;
const ACT_STEPS = 36;
/** The camera makes room for equipment up to this far from the athlete, who would otherwise be small. */
const EQUIPMENT_MARGIN = 0.24;
/** Round a pulley or a hinge, enough to show what it is fixed to. */
const ANCHOR_ROOM = 0.13;
/** Round the region of a close-up. */
const REGION_MARGIN = 0.05;
const LONG_BAR = 1;

/** The fixed ends of the cables, bands and landmine bars that are pulled; a stack's own wire stands still. */
function anchorsOf(samples: readonly Frame[]): Vector3[] {
  return samples[0]!.shapes.flatMap((shape, index) => {
    if (shape.kind !== "rod" || !(shape.mayCrop || shape.role === "cable")) return [];
    const fixedEnds = (["from", "to"] as const).filter((end) =>
      samples.every(({ shapes }) => {
        const later = shapes[index]!;
        return later.kind === "rod" && later[end].distanceTo(shape[end]) < 1e-3;
      }),
    );
    return fixedEnds.length === 1 ? [shape[fixedEnds[0]!]] : [];
  });
}

const isOfBarbell = (shape: Shape) =>
  shape.kind === "plate" ||
  (shape.kind === "rod" && shape.role === "handle" && shape.from.distanceTo(shape.to) > LONG_BAR);

/** What an act's captions are about. */
const isNamed = ({ name, role }: Shape) => name && name !== "rack" && role !== "cable";

/** A cycle holds two reps, and a long one needs a step for every key. */
function wholeMotion({ play, keys }: Film): number[] {
  const steps = Math.max(play === "cycle" ? STEPS * 2 : STEPS, keys.length - 1);
  return Array.from({ length: steps + 1 }, (_, step) => step / steps);
}

export class Take {
  /** One for each of the moments that it is framed by. */
  readonly samples: Frame[];
  /** The room that the athlete and any kettlebell take up, as seen by a camera that travels along. */
  readonly athlete: Sphere[];
  /** What a shot of this take alone keeps in view: the athlete, and the equipment near them. */
  readonly subject: Sphere[];
  /** The pulleys and hinges that the load pulls towards, which a shot shows if it can. */
  readonly anchors: Sphere[];
  readonly working: WorkingSides;
  /** The middle of the athlete's ground. */
  readonly centre: Vector3;
  private readonly regions = new Map<Region, Sphere[]>();
  private latest?: { progress: number; frame: Frame };

  constructor(
    readonly film: Film,
    readonly fault?: string,
    private readonly moments = wholeMotion(film),
    readonly act?: ActName,
  ) {
    this.samples = moments.map((progress) => this.frameAt(progress));
    this.working = workingSides(film, fault);
    const athlete = this.sweep(WHOLE_BODY);
    const room = new Box3().setFromPoints(athlete.map(({ center }) => center));
    this.centre = room.getCenter(vec()).setY(0);
    const near = room
      .clone()
      .expandByScalar(EQUIPMENT_MARGIN + 0.1)
      .expandByPoint(this.centre);
    // The ends of a barbell may crop, but not the top or bottom of its plates.
    const narrow = new Box3(near.min.clone().setX(room.min.x), near.max.clone().setX(room.max.x));
    const equipment = this.samples.flatMap(({ shapes }, step) =>
      shapes
        .filter((shape) => (!shape.mayCrop || (act && isNamed(shape))) && step % (STEPS / 2) === 0)
        .flatMap((shape) => {
          const { min, max } = isOfBarbell(shape) ? narrow : near;
          const travel = this.travelAt(moments[step]!);
          return cornersOf(boxOf(shape)).map((corner) => new Sphere(corner.sub(travel).clamp(min, max), 0));
        }),
    );
    const bells = this.samples.flatMap(({ shapes }, step) =>
      shapes.flatMap((shape) =>
        shape.kind === "ball" && shape.role === "load"
          ? new Sphere(shape.position.clone().sub(this.travelAt(moments[step]!)), shape.radius)
          : [],
      ),
    );
    this.athlete = [...athlete, ...bells, new Sphere(this.centre, 0.03)];
    this.subject = [...this.athlete, ...equipment];
    this.anchors = anchorsOf(this.samples).map((anchor) => new Sphere(anchor, ANCHOR_ROOM));
  }

  static ofAct(film: Film, act: ActName): Take {
    const moments = Array.from({ length: ACT_STEPS + 1 }, (_, step) => step / ACT_STEPS);
    return new Take(film, undefined, moments, act);
  }

  private sweep(balls: readonly Ball[], margin?: number): Sphere[] {
    return this.samples.flatMap(({ bones }, step) =>
      placeBalls(balls, bones, margin).map((ball) =>
        ball.translate(this.travelAt(this.moments[step]!).negate()),
      ),
    );
  }

  /** The room that one region of the athlete takes up. */
  region(region: Region): Sphere[] {
    const room = this.regions.get(region) ?? this.sweep(REGIONS[region](this.working), REGION_MARGIN);
    this.regions.set(region, room);
    return room;
  }

  travelAt(progress: number): Vector3 {
    return vec(0, 0, this.act ? 0 : (this.film.travel ?? 0) * progress);
  }

  frameAt(progress: number): Frame {
    if (this.latest?.progress !== progress)
      this.latest = {
        progress,
        frame: this.act
          ? actFrameAt(this.film, this.act, progress)
          : frameAt(this.film, progress, this.fault),
      };
    return this.latest.frame;
  }
}
