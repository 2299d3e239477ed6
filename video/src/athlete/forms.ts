/** The solids that the athlete is blended from, and the signed distance to them. */
import type { Muscle } from "@workout/engine/catalog";
import { Matrix4 } from "three";
import { axisOf, basis, chain, toWorld, vec, X, Z, type Triple } from "../rig/math";
import { BIND } from "../rig/skeleton";

/** What carries a form. `trunk` and `collar` forms are placed in the bind pose's space, the rest in their bone's. */
export type Carrier = "trunk" | "collar" | "upperArm" | "forearm" | "hand" | "thigh" | "shin" | "foot";

export interface FormSpec {
  /** A spindle is an ellipsoid from tip to tip; a capsule tapers between two balls; a hollow is a spindle cut away. */
  kind: "spindle" | "capsule" | "hollow";
  carrier: Carrier;
  muscle?: Muscle;
  from: Triple;
  to: Triple;
  /** A spindle's half width and half depth; a capsule's radius at each end. */
  radii: readonly [number, number];
  /** The distance over which it melts into the forms before it. */
  blend: number;
}

export interface Form extends FormSpec {
  length: number;
  /** From the bind pose's space to the form's own, where it runs along Y from the origin. */
  toOwnSpace: readonly number[];
}

const maker =
  (kind: FormSpec["kind"], usualBlend: number) =>
  (carrier: Carrier, from: Triple, to: Triple, radii: FormSpec["radii"], blend = usualBlend): FormSpec => ({
    kind,
    carrier,
    from,
    to,
    radii,
    blend,
  });
export const spindle = maker("spindle", 0.012);
export const capsule = maker("capsule", 0.02);
export const hollow = maker("hollow", 0.012);

export const muscle = (name: Muscle, ...forms: FormSpec[]) =>
  forms.map((form) => ({ ...form, muscle: name }));

export function placeForm(spec: FormSpec): Form {
  const { carrier } = spec;
  const space =
    carrier === "trunk" || carrier === "collar"
      ? { position: vec(), rotation: chain() }
      : BIND[`${carrier}L`];
  const from = toWorld(space, vec(...spec.from));
  const along = toWorld(space, vec(...spec.to)).sub(from);
  const across = along.clone().cross(axisOf(space, Z));
  const rotation = basis(along, across.length() > 1e-4 ? across : X);
  const toOwnSpace = new Matrix4().compose(from, rotation, vec(1, 1, 1)).invert().elements;
  return { ...spec, length: along.length(), toOwnSpace };
}

export function distanceToForm(form: Form, x: number, y: number, z: number): number {
  const { toOwnSpace: m, radii, length } = form;
  const across = m[0]! * x + m[4]! * y + m[8]! * z + m[12]!;
  const along = m[1]! * x + m[5]! * y + m[9]! * z + m[13]!;
  const deep = m[2]! * x + m[6]! * y + m[10]! * z + m[14]!;
  if (form.kind === "capsule") {
    const share = Math.min(1, Math.max(0, along / length));
    const radius = radii[0] + (radii[1] - radii[0]) * share;
    return Math.sqrt(across ** 2 + (along - share * length) ** 2 + deep ** 2) - radius;
  }
  // Quilez's bound for an ellipsoid: exact on the surface, and close enough near it.
  const half = length / 2;
  const a = across / radii[0];
  const b = (along - half) / half;
  const c = deep / radii[1];
  const scaled = Math.sqrt(a * a + b * b + c * c);
  return (
    (scaled * (scaled - 1)) / (Math.sqrt((a / radii[0]) ** 2 + (b / half) ** 2 + (c / radii[1]) ** 2) + 1e-9)
  );
}

function smoothMin(a: number, b: number, blend: number): number {
  const overlap = Math.max(blend - Math.abs(a - b), 0) / blend;
  return Math.min(a, b) - (overlap * overlap * blend) / 4;
}

/** Forms describe the left half; the right is its mirror, joined without a crease. */
export function distanceToSurface(forms: readonly Form[], x: number, y: number, z: number): number {
  const mirroredX = Math.sqrt(x * x + 2e-5);
  let distance = 1;
  for (const form of forms) {
    const own = distanceToForm(form, mirroredX, y, z);
    distance =
      form.kind === "hollow" ? -smoothMin(-distance, own, form.blend) : smoothMin(distance, own, form.blend);
  }
  return distance;
}
