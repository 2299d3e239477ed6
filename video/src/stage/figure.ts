/** The athlete on stage, skinned on the GPU. */
import { BufferAttribute, BufferGeometry, type Mesh, type Scene } from "three";
import { BONES_PER_VERTEX, type Athlete, type SkinMesh } from "../athlete/mesh";
import { dualQuaternions } from "../athlete/skinning";
import { muscleDepths, type WorkedMuscles, type WorkingSides } from "../athlete/tint";
import type { Frame, HandShape } from "../motion/types";
import { HAND_SHAPES } from "../rig/parts";
import { BIND, SIDES, type Side } from "../rig/skeleton";
import { unculledMesh, type Floor } from "./floor";
import { PLACE_SKIN, shader, SKIN_FRAGMENT, SKIN_VERTEX } from "./shaders";

function geometryOf(
  mesh: SkinMesh,
  indices: Uint16Array,
  muscles: Float32Array = new Float32Array(mesh.regions.length * 2),
) {
  return new BufferGeometry()
    .setIndex(new BufferAttribute(indices, 1))
    .setAttribute("position", new BufferAttribute(mesh.positions, 3))
    .setAttribute("normal", new BufferAttribute(mesh.normals, 3))
    .setAttribute("openness", new BufferAttribute(mesh.openness, 1))
    .setAttribute("region", new BufferAttribute(new Float32Array(mesh.regions), 1))
    .setAttribute("bones", new BufferAttribute(new Float32Array(mesh.bones), BONES_PER_VERTEX))
    .setAttribute("weights", new BufferAttribute(mesh.weights, BONES_PER_VERTEX))
    .setAttribute("muscles", new BufferAttribute(muscles, 2));
}

export class Figure {
  private readonly uniforms = {
    duals: { value: dualQuaternions(BIND) },
    tint: { value: 0 },
    female: { value: 0 },
  };
  private readonly body: Mesh;
  private readonly shadow: Mesh;
  private readonly hands: { side: Side; shape: HandShape; mesh: Mesh }[];

  constructor(
    scene: Scene,
    floor: Floor,
    private readonly coarse: boolean,
  ) {
    const material = shader(SKIN_VERTEX, SKIN_FRAGMENT, { uniforms: this.uniforms });
    const emptyMesh = () => unculledMesh(new BufferGeometry(), material);
    this.body = emptyMesh();
    this.shadow = floor.addCaster(new BufferGeometry(), PLACE_SKIN, this.uniforms);
    this.hands = SIDES.flatMap((side) => HAND_SHAPES.map((shape) => ({ side, shape, mesh: emptyMesh() })));
    scene.add(this.body, ...this.hands.map(({ mesh }) => mesh));
  }

  dress(athlete: Athlete, muscles: WorkedMuscles, working: WorkingSides): void {
    const swap = (mesh: Mesh, geometry: BufferGeometry) => {
      mesh.geometry.dispose();
      mesh.geometry = geometry;
    };
    const { body, hands } = athlete;
    const drawn = (mesh: SkinMesh) => (this.coarse ? mesh.lighter.coarse : mesh.indices);
    swap(this.body, geometryOf(body, drawn(body), muscleDepths(athlete, muscles, working)));
    swap(this.shadow, geometryOf(body, body.lighter.outline));
    for (const { side, shape, mesh } of this.hands)
      swap(mesh, geometryOf(hands[side][shape], drawn(hands[side][shape])));
    this.uniforms.female.value = Number(athlete.build === "female");
  }

  pose(frame: Frame, tint: number): void {
    dualQuaternions(frame.bones, this.uniforms.duals.value);
    this.uniforms.tint.value = tint;
    for (const { side, shape, mesh } of this.hands) mesh.visible = frame.hands[side] === shape;
  }
}
