import type { Vector3 } from "three";
import { shapesOf } from "../props/shapes";
import type { Scene } from "../props/spots";
import { toWorld, vec } from "../rig/math";
import { pointOf, type Body } from "../rig/parts";
import { SIDES, SOLVED_BONES, twistBones } from "../rig/skeleton";
import { clipOf, peakOf, placeFilm, type Clip } from "./clip";
import type { Posture, Setting } from "./posture";
import type { Settled } from "./settle";
import type { Film, Frame } from "./types";

export { peakOf };

interface Prepared {
  setting: Setting;
  clips: Map<string | undefined, Clip>;
  /** The correct form at the moments that fixed props are fitted to. */
  moments: Map<number, Posture>;
}

const preparedFilms = new WeakMap<Film, Prepared>();

export function remembered<Key, Value>(
  store: { get(key: Key): Value | undefined; set(key: Key, value: Value): unknown },
  key: Key,
  make: () => Value,
): Value {
  const value = store.get(key) ?? make();
  store.set(key, value);
  return value;
}

export const loadOf = (film: Film) =>
  film.props.reduce((sum, prop) => sum + (prop.kind === "group" ? (prop.kilograms ?? 0) : 0), 0);

const prepare = (film: Film) =>
  remembered(preparedFilms, film, () => ({
    setting: placeFilm(film, loadOf(film)),
    clips: new Map(),
    moments: new Map(),
  }));

export const settingOf = (film: Film) => prepare(film).setting;

/** What the props are built against. */
export const sceneOf = (film: Film, body: Body): Scene => ({
  body,
  correctAt: (moment) => remembered(prepare(film).moments, moment, () => clipFor(film).at(moment).posture),
  peak: peakOf(film),
});

export function clipFor(film: Film, fault?: string): Clip {
  const { setting, clips } = prepare(film);
  return remembered(clips, fault, () => {
    const mistake = fault === undefined ? undefined : film.mistakes[fault];
    if (fault !== undefined && !mistake) throw new Error(`The film has no mistake called "${fault}".`);
    return clipOf(film, setting, mistake);
  });
}

/** The film at `progress` (0 to 1, not eased), in correct form or acting out one of its faults. */
export function frameAt(film: Film, progress: number, fault?: string): Frame & Settled {
  const settled = clipFor(film, fault).at(Math.max(0, Math.min(1, progress)));
  const { posture } = settled;
  for (const side of SIDES) twistBones(posture.bones, side);
  return {
    ...settled,
    bones: posture.bones,
    hands: posture.hands,
    shapes: shapesOf(film.props, sceneOf(film, posture)),
    focus: pointOf(posture, film.focus ?? (loadOf(film) > 0 ? "hand" : "hips")),
  };
}

const CROWN = vec(0, 0.17, 0);
const KNUCKLES = vec(0, -0.09, 0);

/** With the ends of the head and hands, without which a bent neck or wrist would move nothing. */
const jointsOf = ({ bones }: Body): Vector3[] => [
  ...SOLVED_BONES.map((bone) => bones[bone].position),
  toWorld(bones.head, CROWN),
  ...SIDES.map((side) => toWorld(bones[`hand${side}`], KNUCKLES)),
];

/** Metres between the two places of the joint that differs most. */
export function difference(one: Body, other: Body): number {
  const others = jointsOf(other);
  return Math.max(...jointsOf(one).map((joint, index) => joint.distanceTo(others[index] ?? joint)));
}

/** The progress at which a mistake is plainest. The peak wins unless another moment is clearly better. */
export function worstMoment(film: Film, fault: string): number {
  const [correct, faulty] = [clipFor(film), clipFor(film, fault)];
  let worst = { progress: 0, apart: 0 };
  for (const share of [1, 0, 0.5]) {
    const progress = share * peakOf(film);
    const apart = difference(correct.at(progress).posture, faulty.at(progress).posture);
    if (apart > worst.apart * 1.3) worst = { progress, apart };
  }
  return worst.progress;
}
