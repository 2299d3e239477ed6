import type { Field, Pose, PoseChange, Rule, Setup } from "./pose";
import { postureOf, type Setting } from "./posture";
import { settle, type Settled } from "./settle";
import type { Film, Mistake } from "./types";
import { add, blend, evened, fieldsOf, fill, mirror, valueOf, type Values } from "./values";

type Change = (readonly [Field, number])[];

/** A film's correct form or one of its mistakes, with its keys settled. */
export interface Clip {
  settledKeys: Settled[];
  at(progress: number): Settled;
}

export const peakOf = (film: Film) => (film.play === "cycle" ? (film.peak ?? 0.25) : 1);

/** 0 at the first key and 1 at the peak. A cycle has two halves, and a peak in each. */
function depthAt(film: Film, progress: number): number {
  if (film.play !== "cycle") return progress;
  const peak = peakOf(film);
  const within = progress % 0.5;
  return within < peak ? within / peak : (0.5 - within) / (0.5 - peak);
}

function changeAt(film: Film, mistake: Mistake | undefined, progress: number): Change {
  if (!mistake) return [];
  const depth = depthAt(film, progress);
  const grown = depth * depth * (3 - 2 * depth);
  const sided = (change: PoseChange = {}) =>
    film.play === "cycle" && progress > 0.5 ? mirror(change) : change;
  const weighted: [PoseChange, number][] = [
    [mistake.always ?? {}, 1],
    [mistake.start ?? {}, 1 - grown],
    [sided(mistake.middle), Math.sin(Math.PI * depth) ** 2],
    [sided(mistake.end), grown],
  ];
  return weighted.flatMap(([change, weight]) =>
    fieldsOf(change).map(([field, amount]) => [field, amount * weight] as const),
  );
}

function progressWithin(film: Film, range: Mistake["range"], progress: number): number {
  if (!range) return progress;
  const depth = range[0] + (range[1] - range[0]) * depthAt(film, progress);
  return depth * peakOf(film) + (film.play === "cycle" && progress > 0.5 ? 0.5 : 0);
}

const varies = (rules: readonly Rule[], field: Field) => rules.some(({ vary }) => vary === field);
export const standingRules = (setup: Setup) => (setup.support.rules ?? []).filter((rule) => !rule.placing);

/** Puts the first key in place, with the pelvis over the origin. */
export function placeFilm(film: Film, load: number): Setting {
  const { setup, keys } = film;
  const rules = [...(setup.support.rules ?? []), ...(keys[0]?.settle ?? [])].filter(
    (rule) => !("bend" in rule || "keep" in rule),
  );
  const { values } = settle({ setup, load }, fill({ ...setup, ...keys[0] }), rules).posture;
  return { setup, load, first: postureOf({ setup, load }, setup.support.even ? evened(values) : values) };
}

export function clipOf(film: Film, setting: Setting, mistake?: Mistake): Clip {
  const rules = standingRules(film.setup);
  const { first } = setting;
  const placed: PoseChange = Object.fromEntries(
    (film.setup.support.rules ?? []).map(({ vary }) => [vary, first && valueOf(first.values, vary)]),
  );

  function settleKey(key: Pose, index: number): [Values, Settled] {
    const keyRules = [...rules, ...(key.settle ?? [])];
    const change = changeAt(film, mistake, index / (film.keys.length - 1)).filter(
      ([field]) => !varies(keyRules, field),
    );
    const settled = settle(setting, add(fill({ ...film.setup, ...placed, ...key }), change), keyRules);
    const undone = change.map(([field, amount]) => [field, -amount] as const);
    return [add(settled.posture.values, undone), settled];
  }
  const solved = film.keys.map(settleKey);
  const keys = solved.map(([values]) => values);

  function at(progress: number): Settled {
    const written = blend(keys, progressWithin(film, mistake?.range, progress), film.play === "cycle");
    const change = changeAt(film, mistake, progress);
    const breaking = change.filter(([field]) => varies(rules, field));
    const obeying = change.filter(([field]) => !varies(rules, field));
    const settled = settle(setting, add(written, obeying), rules);
    if (breaking.length === 0) return settled;
    // A mistake that changes a rule's field breaks that rule by so much; the other rules still hold.
    const kept = rules.filter(({ vary }) => !breaking.some(([field]) => field === vary));
    return settle(setting, add(settled.posture.values, breaking), kept);
  }
  return { settledKeys: solved.map(([, settled]) => settled), at };
}
