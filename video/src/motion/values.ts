import { SIDES } from "../rig/skeleton";
import { LIMB_FIELDS, TRUNK_FIELDS, type Field, type LimbField, type PoseChange } from "./pose";

export type LimbValues = typeof LIMB_FIELDS;

/** A pose with every field filled in. `both` is what the two-sided fields say by themselves. */
export interface Values {
  trunk: typeof TRUNK_FIELDS;
  both: LimbValues;
  L: LimbValues;
  R: LimbValues;
}

const GROUPS = ["trunk", "both", "L", "R"] as const;
type Numbers = Record<string, number>;

export const fieldsOf = (pose: PoseChange) =>
  Object.entries(pose).filter((entry): entry is [Field, number] => typeof entry[1] === "number");

const copy = (values: Values): Values => ({
  trunk: { ...values.trunk },
  both: { ...values.both },
  L: { ...values.L },
  R: { ...values.R },
});

function slotsOf(values: Values, field: Field): [groups: Numbers[], name: string] {
  if (field in TRUNK_FIELDS) return [[values.trunk], field];
  if (field in LIMB_FIELDS) return [[values.both, values.L, values.R], field];
  return [[field.endsWith("L") ? values.L : values.R], field.slice(0, -1)];
}

export function fill(pose: PoseChange): Values {
  const values = copy({ trunk: TRUNK_FIELDS, both: LIMB_FIELDS, L: LIMB_FIELDS, R: LIMB_FIELDS });
  for (const [field, value] of fieldsOf(pose)) {
    const [groups, name] = slotsOf(values, field);
    for (const group of groups) group[name] = value;
  }
  for (const side of SIDES) {
    for (const name of Object.keys(LIMB_FIELDS) as LimbField[]) {
      values[side][name] = pose[`${name}${side}`] ?? values.both[name];
    }
  }
  return values;
}

export function valueOf(values: Values, field: Field): number {
  const [groups, name] = slotsOf(values, field);
  return groups[0]?.[name] ?? 0;
}

export function add(values: Values, change: readonly (readonly [Field, number])[]): Values {
  const sum = copy(values);
  for (const [field, amount] of change) {
    const [groups, name] = slotsOf(sum, field);
    for (const group of groups) group[name] = (group[name] ?? 0) + amount;
  }
  return sum;
}

/** The same values with some fields written over them, one-sided fields last. */
export function overwrite(values: Values, pose: PoseChange): Values {
  const written = copy(values);
  const slots = fieldsOf(pose).map(([field, value]) => [...slotsOf(written, field), value] as const);
  for (const [groups, name, value] of slots.sort(([a], [b]) => b.length - a.length))
    for (const group of groups) group[name] = value;
  return written;
}

export const evened = (values: Values): Values => ({ ...values, L: values.both, R: values.both });

const LEFTWARDS = new Set("hipX yaw roll hipTwist sideBend twist neckTurn handAcross".split(" "));

export function mirrorField(field: Field): Field {
  if (field.endsWith("L")) return `${field.slice(0, -1) as LimbField}R`;
  return field.endsWith("R") ? `${field.slice(0, -1) as LimbField}L` : field;
}

/** The same pose on the other side of the body. */
export const mirror = (pose: PoseChange): PoseChange =>
  Object.fromEntries(
    fieldsOf(pose).map(([field, value]) => [mirrorField(field), LEFTWARDS.has(field) ? -value : value]),
  );

/** Flat wherever a value turns or rests, so that it never overshoots a key (Fritsch and Butland, 1984). */
const slopeBetween = (before: number, after: number) =>
  before * after > 0 ? (2 * before * after) / (before + after) : 0;

/** A smooth path through evenly spaced keys. */
export function blend(keys: readonly Values[], progress: number, cyclic: boolean): Values {
  const spans = keys.length - 1;
  const index = Math.max(0, Math.min(spans - 1, Math.floor(progress * spans)));
  const t = progress * spans - index;
  const blended = copy(keys[index] as Values);
  for (const group of GROUPS) {
    const target: Numbers = blended[group];
    const series: Numbers[] = keys.map((key) => key[group]);
    const rise = (span: number, name: string) => {
      const from = cyclic ? (span + spans) % spans : Math.max(0, Math.min(spans - 1, span));
      return (series[from + 1]?.[name] ?? 0) - (series[from]?.[name] ?? 0);
    };
    for (const name in target) {
      const change = rise(index, name);
      if (change === 0) continue;
      const leaving = slopeBetween(rise(index - 1, name), change);
      const arriving = slopeBetween(change, rise(index + 1, name));
      target[name] =
        (target[name] ?? 0) + change * t * t * (3 - 2 * t) + t * (1 - t) * (leaving * (1 - t) - arriving * t);
    }
  }
  return blended;
}
