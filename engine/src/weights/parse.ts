import type { Unit } from "../profile";
import { MOST_KG, mostIn, weightOf, type Weight } from "./weight";

export type Parsed<Value> = { ok: true; value: Value } | { ok: false; error: string };

const refuse = (error: string) => ({ ok: false, error }) as const;

const LONGEST_ENTRY = 16;
/** Arabic-Indic, Persian, Devanagari and Bengali keypads type their own digits. */
const LOCAL_ZEROS = [0x660, 0x6f0, 0x966, 0x9e6];

function westernDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = LOCAL_ZEROS.find((first) => code >= first && code <= first + 9);
  return zero === undefined ? character : String(code - zero);
}

const tidy = (text: string): string =>
  text
    .normalize("NFKC")
    .trim()
    .replace(/[^ -~]/g, westernDigit)
    .replace("\u066b", ".")
    .toLowerCase();

function parseNumber(text: string, name: string): Parsed<number> {
  if (text.length > LONGEST_ENTRY) return refuse("That number is too long.");
  if (/^[-\u2212\u2013]/.test(text)) return refuse(`${name} can't be negative.`);
  if (/^[1-9]\d{0,2}[.,]000$|^[12][.,]\d{3}$/.test(text)) {
    return refuse(
      `“${text}” could mean thousands or decimals. Leave out the separator, or use two decimals.`,
    );
  }
  if (/[a-z]/.test(text)) return refuse("Use digits only, without letters.");
  if (!/^(\d+[.,]?\d*|[.,]\d+)$/.test(text)) return refuse(`“${text}” is not a number.`);
  return { ok: true, value: Number(text.replace(",", ".")) };
}

/**
 * Reads a weight as people type it: a decimal comma or point, spaces around it, and perhaps its unit.
 * The caller checks the range, so that its message quotes its own limits.
 */
export function parseAnyWeight(text: string, unit: Unit, whenBlank = "Enter a number."): Parsed<Weight> {
  const entry = tidy(text);
  const typedUnit = /(kg|lb)s?$/.exec(entry);
  if (typedUnit && typedUnit[1] !== unit) return refuse(`This field is in ${unit}. Units are in Settings.`);
  const digits = entry.slice(0, typedUnit?.index).trim();
  if (digits === "") return refuse(whenBlank);
  const number = parseNumber(digits, "Weight");
  if (!number.ok) return number;
  if (/[.,]\d{3}\d*[1-9]/.test(digits)) return refuse("Use at most three decimals.");
  return { ok: true, value: weightOf(number.value, unit) };
}

/** Reads the weight of a set. */
export function parseWeight(text: string, unit: Unit): Parsed<Weight> {
  const weight = parseAnyWeight(text, unit, "Enter your working weight.");
  const isTooHeavy = weight.ok && weight.value.weightKg > MOST_KG;
  return isTooHeavy ? refuse(`Weight must be between 0 and ${mostIn(unit)} ${unit}.`) : weight;
}

/** Reads a whole count from 0 to `most`. `name` is plural and capitalised: "Reps", "Seconds". */
export function parseCount(text: string, name: string, most: number): Parsed<number> {
  const entry = tidy(text);
  if (entry === "") return refuse(`Enter your ${name.toLowerCase()}.`);
  const number = parseNumber(entry, name);
  if (!number.ok) return number;
  if (!Number.isInteger(number.value)) return refuse(`${name} must be a whole number.`);
  return number.value > most ? refuse(`${name} must be between 0 and ${most}.`) : number;
}
