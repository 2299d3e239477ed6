import type { Unit } from "@workout/engine/profile";
import { exactValue, parseWeight, type Parsed } from "@workout/engine/weights";

const LIGHTEST_KG = 25;
const HEAVIEST_KG = 350;

/** Kilograms, or null for an empty field. */
export function parseBodyMass(text: string, unit: Unit): Parsed<number | null> {
  if (text.trim() === "") return { ok: true, value: null };
  const weight = parseWeight(text, unit);
  if (!weight.ok) return weight;
  const { weightKg } = weight.value;
  if (weightKg >= LIGHTEST_KG && weightKg <= HEAVIEST_KG) return { ok: true, value: weightKg };
  const lightest = Math.ceil(exactValue(LIGHTEST_KG, unit));
  const heaviest = Math.floor(exactValue(HEAVIEST_KG, unit));
  return { ok: false, error: `Body mass must be between ${lightest} and ${heaviest} ${unit}.` };
}

/** To a tenth, as a bathroom scale shows it. */
export const shownBodyMass = (kg: number, unit: Unit): string =>
  String(Math.round(exactValue(kg, unit) * 10) / 10);
