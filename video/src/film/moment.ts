/** The film as a pure function of time. */
import { MathUtils } from "three";
import type { ActName } from "../motion/acts/types";
import { worstMoment } from "../motion/frame";
import type { Film, Guide, View } from "../motion/types";
import { gripOf } from "../stage/grip";
import type { CloseUp } from "../stage/stage";
import { regionOf } from "./closeUps";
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
  closeUp?: CloseUp;
  breath?: Breath;
  /** Acted out beside the correct form. */
  fault?: string;
  /** The act that `progress` is of, in place of the lift. */
  act?: ActName;
}

/** Out from a camera towards the side and back, as `share` goes from 0 to 1. */
function drifting([azimuth, elevation]: View, share: number): View {
  const swing = Math.sin(Math.PI * share) ** 2;
  const towardsSide = Math.sign(Math.sin(2 * azimuth * MathUtils.DEG2RAD)) || 1;
  return [azimuth + towardsSide * DRIFT * swing, elevation + 4 * swing];
}

function between(from: View, to: View, share: number): View {
  if (share === 1) return to;
  const shortestTurn = MathUtils.euclideanModulo(to[0] - from[0] + 180, 360) - 180;
  return [from[0] + shortestTurn * share, MathUtils.lerp(from[1], to[1], share)];
}

/** The whole of the close-up that a mistake, or without one the lift, calls for. */
export function closeUpOf(film: Film, fault?: string): CloseUp | undefined {
  const on = regionOf(film, fault);
  return on && { on, share: 1 };
}

/** How far a camera move has got after so many seconds. A still camera cuts. */
const moved = (seconds: number, stillCamera: boolean) =>
  stillCamera ? Number(seconds >= 0) : MathUtils.smoothstep(seconds, 0, CAMERA_MOVE_SECONDS);

function setupCamera(film: Film, scene: Scene, seconds: number, roaming: View, stillCamera: boolean) {
  if (!scene.showsGrip) return { view: roaming };
  const share = moved(Math.min(seconds - scene.start, scene.end - seconds), stillCamera);
  return { view: between(roaming, gripOf(film)!.view, share), closeUp: { on: "grip", share } as const };
}

const worstMoments = new WeakMap<Scene, number>();

function mistakeAt(film: Film, scene: Scene, elapsed: number): Moment {
  const { reps } = scene.chapter;
  const fault = scene.line!.id!;
  const { view, guide } = film.mistakes[fault]!;
  const worst = worstMoments.get(scene) ?? worstMoment(film, fault);
  worstMoments.set(scene, worst);
  const frozen = MathUtils.clamp(elapsed - secondsTo(reps.rhythm, worst), 0, FREEZE_SECONDS);
  const progress = progressAt(reps.rhythm, elapsed - frozen);
  return { scene, progress, view, guide, fault, tint: 0, closeUp: closeUpOf(film, fault) };
}

function actedAt({ scenes }: Timeline, scene: Scene, seconds: number, stillCamera: boolean): Moment {
  const { act, from, to, view, seconds: length } = scene.acted!;
  const elapsed = Math.max(0, seconds - scene.start);
  const progress = MathUtils.lerp(from, to, elapsed >= length ? 1 : elapsed / length);
  const before = scenes[scenes.indexOf(scene) - 1]?.acted;
  const turned = before?.act === act ? between(before.view, view, moved(elapsed, stillCamera)) : view;
  return { scene, act, progress, view: turned, tint: act === "setup" ? 1 : 0 };
}

/** With `stillCamera`, for reduced motion, the camera cuts from view to view and never drifts. */
export function momentAt(timeline: Timeline, seconds: number, stillCamera = false): Moment {
  const { film } = timeline.script;
  const scene = sceneAt(timeline, seconds);
  const { kind, start, end, reps } = scene.chapter;
  const elapsed = Math.max(0, seconds - start);
  if (scene.acted) return actedAt(timeline, scene, seconds, stillCamera);
  if (kind === "mistake") return mistakeAt(film, scene, elapsed);

  const [first, second] = film.views;
  const roaming = stillCamera ? first : drifting(first, elapsed / (end - start));
  if (kind === "setup")
    return { scene, progress: 0, tint: 1, ...setupCamera(film, scene, seconds, roaming, stillCamera) };
  const performed = Math.max(0, seconds - reps.from);
  const moving = { scene, progress: progressAt(reps.rhythm, performed), tint: 1 };
  if (kind === "recap") return { ...moving, view: roaming };

  const breath = breathAt(reps.rhythm, performed);
  // A small lift is seen whole for its first cue, and from close by after that.
  const firstCue = timeline.scenes.find(({ line }) => line?.kind === "cue")!;
  const share = moved(seconds - firstCue.end, stillCamera);
  const on = regionOf(film);
  const closeUp = on && share > 0 ? { on, share } : undefined;
  if (kind === "lift") return { ...moving, breath, closeUp, view: first };
  const view = between(first, second, moved(elapsed, stillCamera));
  return { ...moving, breath, closeUp, view, guide: film.guide };
}
