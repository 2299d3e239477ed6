/** The floor: a pool of light, and a soft shadow made by flattening everything onto it and blurring that. */
import {
  Camera,
  CustomBlending,
  DoubleSide,
  MaxEquation,
  Mesh,
  PlaneGeometry,
  Scene,
  Vector2,
  WebGLRenderTarget,
  type BufferGeometry,
  type Material,
  type Vector3,
  type WebGLRenderer,
} from "three";
import { shader, type Uniforms } from "./shaders";

/** Metres from the floor's centre to its edge. */
const REACH = "2.";
const SHADOW_PIXELS = 120;
const BLUR_TAPS = 6;

/** Red is the dark contact shadow of what is near the floor, and green the wide, faint one of everything. */
const FLATTEN_VERTEX = `
  uniform vec2 centre, slant;
  out float height;
  void main() {
    vec3 world, outwards;
    place(world, outwards);
    height = world.y;
    gl_Position = vec4((world.xz + slant * world.y - centre) / ${REACH}, 0, 1);
  }`;
const FLATTEN_FRAGMENT = `
  in float height;
  void main() { pixel = vec4(exp(-height * 9.), exp(-height * .55), 0, 1); }`;

const BLUR_VERTEX = `out vec2 spot; void main() { spot = position.xy * .5 + .5; gl_Position = vec4(position, 1); }`;
const spiral = Array.from({ length: BLUR_TAPS }, (_, tap) => {
  const radius = Math.sqrt((tap + 0.5) / BLUR_TAPS) / SHADOW_PIXELS;
  return `tap(vec2(${radius * Math.cos(tap * 2.4)}, ${radius * Math.sin(tap * 2.4)}))`;
});
const BLUR_FRAGMENT = `
  in vec2 spot; uniform sampler2D shadow;
  vec2 tap(vec2 offset) { return textureLod(shadow, spot + offset * 1.9, 0.).rg; }
  void main() { pixel = vec4((${spiral.join("+")}) / ${BLUR_TAPS}., 0, 1); }`;

const FLOOR_VERTEX = `
  uniform mat4 projectionMatrix, viewMatrix; uniform vec2 centre;
  out vec2 spot, ground;
  void main() {
    spot = position.xy;
    ground = centre + spot * ${REACH};
    gl_Position = projectionMatrix * viewMatrix * vec4(ground.x, -.002, ground.y, 1);
  }`;
const FLOOR_FRAGMENT = `
  in vec2 spot, ground; uniform sampler2D shadow; uniform float markSpacing;
  void main() {
    vec2 shade = textureLod(shadow, spot * .5 + .5, 0.).rg;
    float pool = smoothstep(.85, .1, length(spot));
    float light = .11 * pool;
    if (markSpacing > 0.) {
      vec2 tiles = ground / markSpacing;
      vec2 toLine = abs(fract(tiles) - .5) / fwidth(tiles);
      light += .2 * pool * max(0., 1. - min(toLine.x, toLine.y));
    }
    float dark = min(.85, shade.r * .55 + shade.g * .42) * smoothstep(1., .6, length(spot));
    pixel = vec4(vec3(light * (1. - dark)), light + dark - light * dark);
  }`;

/** Vertices are placed by the shaders, so three.js cannot know a mesh's bounds. */
export const unculledMesh = (geometry: BufferGeometry, material: Material) =>
  Object.assign(new Mesh(geometry, material), { frustumCulled: false });

export class Floor {
  readonly casters = new Scene();
  readonly mesh: Mesh;
  private readonly light = { centre: { value: new Vector2() }, slant: { value: new Vector2() } };
  private readonly markSpacing = { value: 0 };
  private readonly flattened = new WebGLRenderTarget(SHADOW_PIXELS, SHADOW_PIXELS, { depthBuffer: false });
  private readonly blurred = this.flattened.clone();
  private readonly blur: Mesh;
  private readonly noCamera = new Camera();

  constructor() {
    const square = new PlaneGeometry(2, 2);
    this.blur = unculledMesh(
      square,
      shader(BLUR_VERTEX, BLUR_FRAGMENT, { uniforms: { shadow: { value: this.flattened.texture } } }),
    );
    this.mesh = unculledMesh(
      square,
      shader(FLOOR_VERTEX, FLOOR_FRAGMENT, {
        uniforms: { ...this.light, markSpacing: this.markSpacing, shadow: { value: this.blurred.texture } },
        side: DoubleSide,
        forceSinglePass: true,
        transparent: true,
        premultipliedAlpha: true,
        depthWrite: false,
      }),
    );
    this.mesh.renderOrder = -1;
  }

  /** Adds the shadow of a mesh whose vertices are placed by the shader code `place`. */
  addCaster(geometry: BufferGeometry, place: string, uniforms: Uniforms = {}): Mesh {
    const material = shader(place + FLATTEN_VERTEX, FLATTEN_FRAGMENT, {
      uniforms: { ...uniforms, ...this.light },
      blending: CustomBlending,
      blendEquation: MaxEquation,
    });
    const caster = unculledMesh(geometry, material);
    this.casters.add(caster);
    return caster;
  }

  /** `azimuth` is the camera's, in radians. Marks show that the athlete travels; a spacing of 0 hides them. */
  castShadows(renderer: WebGLRenderer, centre: Vector3, azimuth: number, markSpacing: number): void {
    this.light.centre.value.set(centre.x, centre.z);
    this.light.slant.value.set(Math.sin(azimuth + 2.1), Math.cos(azimuth + 2.1)).multiplyScalar(0.3);
    this.markSpacing.value = markSpacing;
    renderer.setRenderTarget(this.flattened);
    renderer.clear();
    renderer.render(this.casters, this.noCamera);
    renderer.setRenderTarget(this.blurred);
    renderer.render(this.blur, this.noCamera);
    renderer.setRenderTarget(null);
  }
}
