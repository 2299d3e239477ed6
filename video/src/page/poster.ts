/** The opening shot as a few flat strokes. It is part of the page, so it paints before anything else arrives. */
import type { Vector3 } from "three";
import type { Film, Shape } from "../motion/types";
import { toWorld, vec, type Triple } from "../rig/math";
import { SIDES, type Bone, type Skeleton } from "../rig/skeleton";
import { cornersOf } from "../stage/bounds";
import { opacities } from "../stage/fading";
import { cameraFor } from "../stage/framing";
import { COLOURS, FINISHES } from "../stage/palette";
import { framingOf } from "../stage/stage";
import { Take } from "../stage/take";

/** The picture's usual size in the app. */
const BOX = { x: 0, y: 0, width: 350, height: 336 };
const PLATE_CORNERS = 12;

/** Points joined by a round stroke, and filled. */
interface Stroke {
  points: Vector3[];
  radius: number;
  colour: string;
  opacity?: number;
}

function athleteStrokes(bones: Skeleton): Stroke[] {
  const along = (bone: Bone, radius: number, colour: string, ...points: Triple[]) => ({
    points: points.map((point) => toWorld(bones[bone], vec(...point))),
    radius,
    colour,
  });
  const { skin, cloth, shoe } = COLOURS;
  return [
    along("pelvis", 0.1, cloth, [-0.06, 0, -0.01], [0.06, 0, -0.01]),
    along(
      "lumbar",
      0.09,
      skin,
      [-0.035, 0.08, 0.02],
      [0.035, 0.08, 0.02],
      [0.04, 0.2, 0.02],
      [-0.04, 0.2, 0.02],
    ),
    along("chest", 0.1, skin, [-0.045, 0, 0.03], [0.045, 0, 0.03], [0.09, 0.11, 0.02], [-0.09, 0.11, 0.02]),
    along("neck", 0.05, skin, [0, 0, 0], [0, 0.1, 0.02]),
    along("head", 0.08, skin, [0, 0.04, 0.025], [0, 0.095, 0.005]),
    ...SIDES.flatMap((side) => [
      along(`upperArm${side}`, 0.048, skin, [0, 0, 0], [0, -0.28, 0]),
      along(`forearm${side}`, 0.034, skin, [0, 0, 0], [0, -0.33, 0]),
      along(`thigh${side}`, 0.084, cloth, [0, -0.02, 0], [0, -0.15, 0]),
      along(`thigh${side}`, 0.064, skin, [0, -0.27, 0], [0, -0.4, 0]),
      along(`shin${side}`, 0.045, skin, [0, 0, 0], [0, -0.38, 0]),
      along(`foot${side}`, 0.038, shoe, [0, -0.037, -0.02], [0, -0.04, 0.16]),
    ]),
  ];
}

function shapeStrokes(shape: Shape, opacity: number): Stroke[] {
  const look = { colour: FINISHES[shape.finish].colour, opacity };
  switch (shape.kind) {
    case "ball":
      return [{ ...look, points: [shape.position, shape.position], radius: shape.radius }];
    case "rod":
      return [{ ...look, points: [shape.from, shape.to], radius: shape.radius }];
    case "plate": {
      const axis = shape.to.clone().sub(shape.from);
      const thickness = axis.length();
      const spoke = vec(0.3, 1, 0.2)
        .projectOnPlane(axis)
        .setLength(shape.radius - thickness / 2);
      const centre = shape.from.clone().lerp(shape.to, 0.5);
      const points = Array.from({ length: PLATE_CORNERS }, (_, at) =>
        spoke
          .clone()
          .applyAxisAngle(axis.normalize(), (at / PLATE_CORNERS) * 2 * Math.PI)
          .add(centre),
      );
      return [{ ...look, points, radius: thickness / 2 }];
    }
    case "box": {
      // Its largest face, swollen to the box's thickness.
      const sizes = [...shape.size];
      const thickness = Math.min(...sizes);
      const core = shape.size.clone().subScalar(thickness);
      const face = cornersOf({ ...shape, size: core }).filter(
        (_, bits) => !(bits & (1 << sizes.indexOf(thickness))),
      );
      return [{ ...look, points: [0, 1, 3, 2].map((corner) => face[corner]!), radius: thickness / 2 }];
    }
  }
}

export function posterOf(film: Film): string {
  const take = film.acts ? Take.ofAct(film, "setup") : new Take(film);
  const view = film.acts?.setup.beats[0]!.view ?? film.views[0];
  const camera = cameraFor(framingOf([take]), view, BOX);
  camera.updateMatrixWorld();
  const { bones, shapes } = take.samples[0]!;
  const faded = opacities([take], view);
  const distance = ({ points }: Stroke) =>
    points.reduce((sum, point) => sum + point.distanceTo(camera.position), 0) / points.length;
  const pixel = (point: Vector3) => {
    const { x, y } = point.clone().project(camera);
    return [((x + 1) / 2) * BOX.width, ((1 - y) / 2) * BOX.height].map(Math.round);
  };
  const paths = [...athleteStrokes(bones), ...shapes.flatMap((shape, at) => shapeStrokes(shape, faded[at]!))]
    .sort((a, b) => distance(b) - distance(a))
    .map((stroke) => {
      const width = (stroke.radius * camera.projectionMatrix.elements[5] * BOX.height) / distance(stroke);
      const opacity = (stroke.opacity ?? 1) < 1 ? ` opacity="${stroke.opacity!.toFixed(2)}"` : "";
      return `<path d="M${stroke.points.map(pixel).join(" ")}z" color="${stroke.colour}" stroke-width="${Math.ceil(width)}"${opacity}/>`;
    });
  return `<svg id="poster" viewBox="0 0 ${BOX.width} ${BOX.height}" fill="currentColor" stroke="currentColor" stroke-linejoin="round" stroke-linecap="round">${paths.join("")}</svg>`;
}
