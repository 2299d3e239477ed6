import { BODY_MASS_KG, type Unit } from "@workout/engine/profile";
import { exactValue, parseAnyWeight, type Parsed } from "@workout/engine/weights";

/** Kilograms, or null for an empty field. */
export function parseBodyMass(text: string, unit: Unit): Parsed<number | null> {
  if (text.trim() === "") return { ok: true, value: null };
  const weight = parseAnyWeight(text, unit);
  if (!weight.ok) return weight;
  const { weightKg } = weight.value;
  if (weightKg >= BODY_MASS_KG.least && weightKg <= BODY_MASS_KG.most) return { ok: true, value: weightKg };
  const lightest = Math.ceil(exactValue(BODY_MASS_KG.least, unit));
  const heaviest = Math.floor(exactValue(BODY_MASS_KG.most, unit));
  return { ok: false, error: `Body mass must be between ${lightest} and ${heaviest} ${unit}.` };
}

/** To a tenth, as a bathroom scale shows it. */
export const shownBodyMass = (kg: number, unit: Unit): string =>
  String(Math.round(exactValue(kg, unit) * 10) / 10);
