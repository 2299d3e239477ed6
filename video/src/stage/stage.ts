/** Draws shots of a film: the 3D picture on a clear WebGL canvas, and the guides on a 2D one. */
import { Scene, WebGLRenderer, type PerspectiveCamera } from "three";
import type { Athlete } from "../athlete/mesh";
import type { WorkedMuscles, WorkingSides } from "../athlete/tint";
import type { Guide, View } from "../motion/types";
import { DEGREE } from "../rig/math";
import type { Take } from "./take";
import { Equipment } from "./equipment";
import { opacities } from "./fading";
import { Figure } from "./figure";
import { Floor } from "./floor";
import { cameraFor, type Box, type Framing } from "./framing";
import { gripOf } from "./grip";
import { bodyMarks, pathMarks } from "./guides";
import { drawMarks } from "./overlay";
import { COLOURS } from "./palette";
import type { Region } from "./regions";

const FLOOR_MARK_SPACING = 0.5;

export interface CloseUp {
  on: Region | "grip";
  /** How far the camera has moved in, from 0 to 1. */
  share: number;
}

export interface Shot {
  take: Take;
  /** The correct form first, then a mistake that is compared with it. They share one camera. */
  framed: readonly [Take, ...Take[]];
  progress: number;
  view: View;
  box: Box;
  /** Pixels above the box that are drawn too, though the camera puts nothing there that matters. */
  headroom?: number;
  /** How strongly the worked muscles are tinted, from 0 to 1. */
  tint: number;
  guide?: Guide;
  closeUp?: CloseUp;
}

export function framingOf(framed: Shot["framed"], closeUp?: CloseUp): Framing {
  const [correct, ...mistakes] = framed;
  // A comparison has half the room, so it gives all of that to the athlete.
  const wide = mistakes.length
    ? { subject: framed.flatMap(({ athlete }) => athlete) }
    : { subject: correct.subject, wanted: correct.anchors };
  if (!closeUp) return wide;
  const { on, share } = closeUp;
  const subject = on === "grip" ? gripOf(correct.film)!.subject : framed.flatMap((take) => take.region(on));
  return { ...wide, detail: { subject, share } };
}

export function cameraOf({ take, framed, progress, view, box, closeUp }: Shot): PerspectiveCamera {
  const camera = cameraFor(framingOf(framed, closeUp), view, box);
  camera.position.add(take.travelAt(progress));
  camera.updateMatrixWorld();
  return camera;
}

/** A whole number of marks fits one cycle's travel, so the floor does not jump when the cycle starts again. */
function markSpacing(travel = 0): number {
  return Math.abs(travel) / Math.max(1, Math.round(Math.abs(travel) / FLOOR_MARK_SPACING));
}

export class Stage {
  private readonly renderer: WebGLRenderer;
  private readonly scene = new Scene();
  private readonly floor = new Floor();
  private readonly figure: Figure;
  private readonly equipment = new Equipment(this.scene, this.floor);
  private height = 0;

  /** A `rough` stage has no antialiasing and a lighter athlete. Throws where there is no WebGL. */
  constructor(rough = false) {
    this.renderer = new WebGLRenderer({ antialias: !rough, alpha: true });
    this.figure = new Figure(this.scene, this.floor, rough);
    this.renderer.autoClear = false;
    this.renderer.setClearAlpha(0);
    this.scene.add(this.floor.mesh);
  }

  get canvas(): HTMLCanvasElement {
    return this.renderer.domElement;
  }

  cast(athlete: Athlete, muscles: WorkedMuscles, working: WorkingSides): void {
    this.figure.dress(athlete, muscles, working);
  }

  resize(width: number, height: number, pixelRatio: number): void {
    this.height = height;
    this.renderer.setDrawingBufferSize(width, height, pixelRatio);
  }

  draw(shots: readonly Shot[]): void {
    const { renderer } = this;
    renderer.clear();
    for (const shot of shots) {
      const { take, framed, progress, view, box, headroom = 0 } = shot;
      const frame = take.frameAt(progress);
      this.figure.pose(frame, shot.tint);
      this.equipment.arrange(frame.shapes, opacities(framed, view));
      const centre = take.travelAt(progress).add(framed[0].centre);
      this.floor.castShadows(renderer, centre, view[0] * DEGREE, markSpacing(take.film.travel));
      const camera = cameraOf(shot);
      camera.setViewOffset(box.width, box.height, 0, -headroom, box.width, box.height + headroom);
      renderer.setViewport(box.x, this.height - box.y - box.height, box.width, box.height + headroom);
      renderer.render(this.scene, camera);
    }
  }

  dispose(): void {
    this.renderer.dispose();
    this.renderer.forceContextLoss();
  }
}

export function drawGuides(pen: CanvasRenderingContext2D, shots: readonly Shot[]): void {
  for (const shot of shots) {
    const { take, framed, guide } = shot;
    if (!guide) continue;
    const frame = take.frameAt(shot.progress);
    // Both halves of a comparison mark the limbs that the mistake is about.
    const marks =
      guide === "path"
        ? pathMarks(frame, take.samples, framed[0].samples)
        : bodyMarks(guide, frame.bones, framed.at(-1)!.working);
    drawMarks(pen, marks, cameraOf(shot), shot.box, take.fault ? COLOURS.mistake : COLOURS.correct);
  }
}
