/** Draws a frame's shapes, each as a unit solid that the shader sizes and places, and all of a kind at once. */
import {
  Color,
  InstancedBufferGeometry,
  InstancedInterleavedBuffer,
  InterleavedBufferAttribute,
  type BufferGeometry,
  type Material,
  type Mesh,
  type Scene,
} from "three";
import type { Shape } from "../motion/types";
import { boxOf } from "./bounds";
import { unculledMesh, type Floor } from "./floor";
import { FINISHES } from "./palette";
import { PLACE_PROP, PROP_FRAGMENT, PROP_VERTEX, shader } from "./shaders";
import { SHADOW_SOLIDS, SOLIDS } from "./solids";

/** What the shader is told about each shape, and in how many numbers. */
const INSTANCE = { middle: 3, turn: 4, size: 3, bevel: 1, finish: 4, opacity: 1 };
const STRIDE = Object.values(INSTANCE).reduce((sum, numbers) => sum + numbers);
const PAINTS = new Map(
  Object.entries(FINISHES).map(([name, { colour, gloss }]) => [
    name,
    [...new Color(colour).toArray(), gloss],
  ]),
);

function bevelOf(shape: Shape): number {
  if (shape.kind !== "box") return 0;
  return Math.min(shape.finish === "pad" ? 0.022 : 0.005, Math.min(...shape.size) * 0.4);
}

const solidOf = (shape: Shape) => (shape.kind === "rod" && shape.hexagonal ? "hexagon" : shape.kind);

function instanceOf(shape: Shape, opacity: number): number[] {
  const { position, rotation, size } = boxOf(shape);
  return position
    .toArray()
    .concat(rotation.toArray(), size.toArray(), bevelOf(shape), PAINTS.get(shape.finish)!, opacity);
}

/** Many copies of one solid, in one draw call. */
class Batch {
  private readonly geometry = new InstancedBufferGeometry();
  private readonly mesh: Mesh;
  private buffer = new InstancedInterleavedBuffer(new Float32Array(), STRIDE);

  constructor(solid: BufferGeometry, show: (geometry: BufferGeometry) => Mesh) {
    // Making room disposes of these too, so no other batch may share them.
    const own = solid.clone();
    this.geometry.setIndex(own.index);
    for (const name of ["position", "normal"]) this.geometry.setAttribute(name, own.getAttribute(name));
    this.mesh = show(this.geometry);
  }

  private makeRoom(count: number): void {
    // three.js remembers how many copies a geometry had room for, until it is disposed of.
    this.geometry.dispose();
    this.buffer = new InstancedInterleavedBuffer(new Float32Array(count * STRIDE), STRIDE);
    let offset = 0;
    for (const [name, numbers] of Object.entries(INSTANCE)) {
      this.geometry.setAttribute(name, new InterleavedBufferAttribute(this.buffer, numbers, offset));
      offset += numbers;
    }
  }

  fill(instances: number[][]): void {
    if (instances.length > this.buffer.count) this.makeRoom(instances.length);
    instances.forEach((instance, at) => this.buffer.array.set(instance, at * STRIDE));
    this.buffer.needsUpdate = true;
    this.geometry.instanceCount = instances.length;
    this.mesh.visible = instances.length > 0;
  }
}

export class Equipment {
  private readonly batches: { batch: Batch; takes: (shape: Shape, opacity: number) => boolean }[] = [];

  constructor(scene: Scene, floor: Floor) {
    const showWith = (material: Material) => (geometry: BufferGeometry) => {
      const mesh = unculledMesh(geometry, material);
      scene.add(mesh);
      return mesh;
    };
    for (const faded of [false, true]) {
      const show = showWith(shader(PROP_VERTEX, PROP_FRAGMENT, { transparent: faded, depthWrite: !faded }));
      for (const [name, solid] of Object.entries(SOLIDS))
        this.batches.push({
          batch: new Batch(solid, show),
          takes: (shape, opacity) => solidOf(shape) === name && opacity < 1 === faded,
        });
    }
    for (const [name, solid] of Object.entries(SHADOW_SOLIDS))
      this.batches.push({
        batch: new Batch(solid, (geometry) => floor.addCaster(geometry, PLACE_PROP)),
        takes: (shape) => shape.role !== "cable" && (shape.kind === "box") === (name === "box"),
      });
  }

  arrange(shapes: readonly Shape[], opacities: readonly number[]): void {
    const instances = shapes.map((shape, at) => instanceOf(shape, opacities[at]!));
    for (const { batch, takes } of this.batches)
      batch.fill(instances.filter((_, at) => takes(shapes[at]!, opacities[at]!)));
  }
}
