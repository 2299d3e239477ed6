import { spanAt } from "../rig/limb";
import { turn, vec, X, Y, Z } from "../rig/math";
import { pointOf, restingLevel } from "../rig/parts";
import { ARM, LEG } from "../rig/skeleton";
import { basesOf, centreOfMass } from "./balance";
import type { Field, Rule } from "./pose";
import { postureOf, type Posture, type Setting } from "./posture";
import { add, evened, type Values } from "./values";

const CLOSE_ENOUGH = 2e-5;
const MOST_STEPS = 25;
/** In units of about a centimetre's effect. */
const LONGEST_STEP = 12;

/** A change of the field that moves the body by roughly a centimetre. */
const unitOf = (field: Field) =>
  /^(hip[XYZ]|foot[YZ]|stance|hand(Out|Up|Forward|Across))/.test(field) ? 0.01 : 1;

/** Metres by which a posture breaks a rule. */
function missOf(rule: Rule, posture: Posture, { setup, load, first }: Setting): number {
  if ("touch" in rule) return restingLevel(posture, rule.touch, Y) - rule.height;
  if ("flush" in rule) {
    const normal = Y.clone().applyQuaternion(turn(X, rule.tilt));
    return restingLevel(posture, rule.flush[0], normal) - restingLevel(posture, rule.flush[1], normal);
  }
  if ("align" in rule) {
    return pointOf(posture, rule.align[0]).sub(pointOf(posture, rule.align[1]))[rule.axis] - rule.gap;
  }
  if ("keep" in rule) {
    const [now, then] = [pointOf(posture, rule.keep), pointOf(first ?? posture, rule.keep)];
    if ("around" in rule) return now.distanceTo(vec(...rule.around)) - then.distanceTo(vec(...rule.around));
    const moved = now.sub(then);
    return typeof rule.axis === "string"
      ? moved[rule.axis]
      : moved.applyQuaternion(turn(X, rule.axis)).dot(Z);
  }
  if ("bend" in rule) {
    const wanted = spanAt(rule.bend === "elbow" ? ARM : LEG, posture.values[rule.side][rule.bend]);
    return posture.spans[`${rule.bend}${rule.side}`] - wanted;
  }
  const bases = basesOf(setup, posture);
  const base = bases.reduce((sum, point) => sum + point[rule.balance], 0) / bases.length;
  return centreOfMass(posture, load)[rule.balance] - base;
}

const dot = (a: readonly number[], b: readonly number[]) =>
  a.reduce((sum, value, index) => sum + value * (b[index] ?? 0), 0);

/** The least-squares mix of `columns` that cancels `misses`, by Gauss–Jordan on the damped normal equations. */
function cancel(columns: number[][], misses: number[]): number[] {
  let rows = columns.map((column, row) => [
    ...columns.map((other, index) => dot(column, other) + (index === row ? 1e-9 : 0)),
    -dot(column, misses),
  ]);
  for (let pivot = 0; pivot < columns.length; pivot++) {
    const lead = (rows[pivot] ?? []).map((value, _, row) => value / (row[pivot] ?? 1));
    rows = rows.map((row, index) =>
      index === pivot ? lead : row.map((value, column) => value - (row[pivot] ?? 0) * (lead[column] ?? 0)),
    );
  }
  return rows.map((row) => row.at(-1) ?? 0);
}

export interface Settled {
  posture: Posture;
  /** The rule that is furthest from holding, and by how many metres. */
  unmet?: { rule: Rule; miss: number };
}

/** Newton's method over the fields that the rules may vary, starting from the pose as written. */
export function settle(setting: Setting, start: Values, rules: readonly Rule[]): Settled {
  const { even } = setting.setup.support;
  const attempt = (values: Values) => {
    const posture = postureOf(setting, even && rules.length > 0 ? evened(values) : values);
    const misses = rules.map((rule) => missOf(rule, posture, setting));
    return { values, posture, misses, error: Math.hypot(...misses) };
  };
  let best = attempt(start);
  for (let step = 0; step < MOST_STEPS && best.error > CLOSE_ENOUGH; step++) {
    const { values, misses, error } = best;
    const columns = rules.map(({ vary }) =>
      attempt(add(values, [[vary, unitOf(vary) / 50]])).misses.map(
        (miss, row) => (miss - (misses[row] ?? 0)) * 50,
      ),
    );
    const move = cancel(columns, misses);
    let scale = Math.min(1, LONGEST_STEP / Math.hypot(...move));
    for (let halving = 0; halving < 5 && best.error >= error; halving++, scale /= 2) {
      const change = rules.map(
        ({ vary }, index) => [vary, (move[index] ?? 0) * scale * unitOf(vary)] as const,
      );
      const next = attempt(add(values, change));
      if (next.error < error) best = next;
    }
    if (best.error >= error) break;
  }
  const sizes = best.misses.map(Math.abs);
  const miss = Math.max(...sizes);
  const rule = rules[sizes.indexOf(miss)];
  return { posture: even ? postureOf(setting, best.values) : best.posture, unmet: rule && { rule, miss } };
}
