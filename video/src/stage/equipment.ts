/** Draws a frame's shapes, each as a unit solid that the shader sizes and places. */
import {
  BoxGeometry,
  Color,
  CylinderGeometry,
  LatheGeometry,
  Matrix4,
  SphereGeometry,
  Vector2,
  type BufferGeometry,
  type Scene,
} from "three";
import type { Shape } from "../motion/types";
import { vec } from "../rig/math";
import { boxOf } from "./bounds";
import { unculledMesh, type Floor } from "./floor";
import { FINISHES } from "./palette";
import { PLACE_PROP, PROP_FRAGMENT, PROP_VERTEX, shader } from "./shaders";

const UNSCALED = vec(1, 1, 1);

/** Every vertex sits on a corner, and the shader pushes it out along its normal, which rounds the edges. */
function roundedBox(): BufferGeometry {
  const box = new BoxGeometry(1, 1, 1, 3, 3, 3);
  const positions = box.getAttribute("position");
  for (let vertex = 0; vertex < positions.count; vertex++) {
    const point = vec().fromBufferAttribute(positions, vertex);
    const normal = point.clone().multiplyScalar(2).round().normalize();
    box.getAttribute("normal").setXYZ(vertex, normal.x, normal.y, normal.z);
    positions.setXYZ(vertex, Math.sign(point.x) / 2, Math.sign(point.y) / 2, Math.sign(point.z) / 2);
  }
  return box;
}

function plate(): BufferGeometry {
  // prettier-ignore
  const face = [[0, 0.5], [0.15, 0.5], [0.165, 0.26], [0.4, 0.26], [0.42, 0.5], [0.485, 0.5], [0.5, 0.36]] as const;
  const outline = [
    ...face.map(([radius, height]) => new Vector2(radius, -height)),
    ...face.map(([radius, height]) => new Vector2(radius, height)).reverse(),
  ];
  // Doubling a point keeps the edge there sharp.
  return new LatheGeometry(outline.flatMap((point) => [point, point]).slice(1, -1), 32);
}

function hexagon(): BufferGeometry {
  const prism = new CylinderGeometry(0.5, 0.5, 1, 6).toNonIndexed();
  prism.computeVertexNormals();
  return prism;
}

const SOLIDS = {
  box: roundedBox(),
  rod: new CylinderGeometry(0.5, 0.5, 1, 16),
  hexagon: hexagon(),
  plate: plate(),
  ball: new SphereGeometry(0.5, 20, 14),
};

function bevelOf(shape: Shape): number {
  if (shape.kind !== "box") return 0;
  return Math.min(shape.finish === "pad" ? 0.022 : 0.005, Math.min(...shape.size) * 0.4);
}

export class Equipment {
  private readonly pieces: ReturnType<Equipment["addPiece"]>[] = [];

  constructor(
    private readonly scene: Scene,
    private readonly floor: Floor,
  ) {}

  private addPiece() {
    const uniforms = {
      placement: { value: new Matrix4() },
      size: { value: vec() },
      bevel: { value: 0 },
      colour: { value: new Color() },
      gloss: { value: 0 },
      opacity: { value: 1 },
    };
    const material = shader(PROP_VERTEX, PROP_FRAGMENT, { uniforms });
    const mesh = unculledMesh(SOLIDS.box, material);
    this.scene.add(mesh);
    return { uniforms, material, mesh, shadow: this.floor.addCaster(SOLIDS.box, PLACE_PROP, uniforms) };
  }

  arrange(shapes: readonly Shape[], opacities: readonly number[]): void {
    while (this.pieces.length < shapes.length) this.pieces.push(this.addPiece());
    this.pieces.forEach(({ uniforms, material, mesh, shadow }, index) => {
      const shape = shapes[index];
      mesh.visible = !!shape;
      shadow.visible = !!shape && shape.role !== "cable";
      if (!shape) return;
      const { position, rotation, size } = boxOf(shape);
      const opacity = opacities[index] ?? 1;
      mesh.geometry = shadow.geometry =
        SOLIDS[shape.kind === "rod" && shape.hexagonal ? "hexagon" : shape.kind];
      uniforms.placement.value.compose(position, rotation, UNSCALED);
      uniforms.size.value.copy(size);
      uniforms.bevel.value = bevelOf(shape);
      uniforms.colour.value.set(FINISHES[shape.finish].colour);
      uniforms.gloss.value = FINISHES[shape.finish].gloss;
      uniforms.opacity.value = opacity;
      material.transparent = opacity < 1;
      material.depthWrite = opacity === 1;
    });
  }
}
