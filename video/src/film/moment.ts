/** The film as a pure function of time. */
import { MathUtils } from "three";
import { worstMoment } from "../motion/frame";
import type { Film, Guide, View } from "../motion/types";
import { breathAt, progressAt, secondsTo, type Breath } from "./rep";
import { FREEZE_SECONDS, sceneAt, type Scene, type Timeline } from "./timeline";

/** Degrees that the camera drifts during the set-up and the recap, which gives the picture depth. */
const DRIFT = 18;
const CAMERA_MOVE_SECONDS = 0.9;

export interface Moment {
  scene: Scene;
  progress: number;
  view: View;
  tint: number;
  guide?: Guide;
  breath?: Breath;
  /** Acted out beside the correct form. */
  fault?: string;
}

/** Out from a camera towards the side and back, as `share` goes from 0 to 1. */
function drifting([azimuth, elevation]: View, share: number): View {
  const swing = Math.sin(Math.PI * share) ** 2;
  const towardsSide = Math.sign(Math.sin(2 * azimuth * MathUtils.DEG2RAD)) || 1;
  return [azimuth + towardsSide * DRIFT * swing, elevation + 4 * swing];
}

function between(from: View, to: View, share: number): View {
  const eased = MathUtils.smoothstep(share, 0, 1);
  const shortestTurn = MathUtils.euclideanModulo(to[0] - from[0] + 180, 360) - 180;
  return [from[0] + shortestTurn * eased, MathUtils.lerp(from[1], to[1], eased)];
}

const worstMoments = new WeakMap<Scene, number>();

function mistakeAt(film: Film, scene: Scene, elapsed: number): Moment {
  const { title: fault, reps } = scene.chapter;
  const { view, guide } = film.mistakes[fault]!;
  const worst = worstMoments.get(scene) ?? worstMoment(film, fault);
  worstMoments.set(scene, worst);
  const frozen = MathUtils.clamp(elapsed - secondsTo(reps.rhythm, worst), 0, FREEZE_SECONDS);
  return { scene, progress: progressAt(reps.rhythm, elapsed - frozen), view, guide, fault, tint: 0 };
}

/** With `stillCamera`, for reduced motion, the camera cuts from view to view and never drifts. */
export function momentAt(timeline: Timeline, seconds: number, stillCamera = false): Moment {
  const { film } = timeline.script;
  const scene = sceneAt(timeline, seconds);
  const { kind, start, end, reps } = scene.chapter;
  const elapsed = Math.max(0, seconds - start);
  if (kind === "mistake") return mistakeAt(film, scene, elapsed);

  const [first, second] = film.views;
  const roaming = stillCamera ? first : drifting(first, elapsed / (end - start));
  if (kind === "setup") return { scene, progress: 0, tint: 1, view: roaming };
  const performed = Math.max(0, seconds - reps.from);
  const moving = { scene, progress: progressAt(reps.rhythm, performed), tint: 1 };
  if (kind === "recap") return { ...moving, view: roaming };

  const breath = breathAt(reps.rhythm, performed);
  if (kind === "lift") return { ...moving, breath, view: first };
  const view = stillCamera ? second : between(first, second, elapsed / CAMERA_MOVE_SECONDS);
  return { ...moving, breath, view, guide: film.guide };
}
