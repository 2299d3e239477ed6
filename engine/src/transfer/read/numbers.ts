import { folded } from "../../catalog";
import type { Unit } from "../../profile";

export const unitNamed = (word: string): Unit | null =>
  /^(kgs?|kilo\w*|кг)$/i.test(word) ? "kg" : /^(lbs?|pounds?)$/i.test(word) ? "lb" : null;

/** Such as 1,250: a thousand and more in one country, and just over one in another. */
export const couldBeThousands = (text: string): boolean => /^[1-9]\d{0,2}[.,]\d{3}$/.test(text);

/** The decimal mark that a file's unambiguous numbers show, if they agree on one. */
export function decimalMarkOf(texts: Iterable<string>): string | null {
  const marks = new Set<string>();
  for (const text of texts) {
    const mark = /([.,])\d+$/.exec(text)?.[1];
    // Nothing in a log comes to 3,000 or more, so those are decimals too.
    if (mark && (!couldBeThousands(text) || parseInt(text) > 2)) marks.add(mark);
  }
  return marks.size === 1 ? [...marks][0]! : null;
}

/** An empty cell is 0. NaN when it is no number, or could be either of two. */
export function numberOf(text: string, decimalMark: string | null): number {
  const digits = text
    .normalize("NFKC")
    .replace(/(\d)[\s'’](?=\d{3}\b)/g, "$1")
    .replace("\u2212", "-");
  if (digits === "" || digits === "-") return 0;
  if (couldBeThousands(digits) && !(decimalMark && digits.includes(decimalMark)))
    return decimalMark ? Number(digits.replace(/[.,]/, "")) : NaN;
  const ungrouped = digits.replace(/^(-?\d{1,3})([.,])(\d{3})(?!\2)([.,]\d+)$/, "$1$3$4");
  return /^[-+]?(\d+[.,]?\d*|[.,]\d+)(e[-+]?\d+)?$/i.test(ungrouped)
    ? Number(ungrouped.replace(",", "."))
    : NaN;
}

const HOURS = /^(h|st|sa|t|u|g|o|ч|г|時|小|时|시)/;
const MINUTES = /^(m|d|p|м|х|分|분)/;

/** Reads "4848", "1:20:48", "20:48" or "1h 20min", the last in many languages. NaN for anything else. */
export function secondsOf(text: string, decimalMark: string | null): number {
  const clock = /^(?:(\d+):)?(\d+):(\d\d)(?:\s*([ap])m)?$/i.exec(text);
  if (clock) {
    // A spreadsheet may show a length as a time of day: 0:01:00 as 12:01:00 AM.
    const hours = clock[4]
      ? (Number(clock[1] ?? 0) % 12) + (/p/i.test(clock[4]) ? 12 : 0)
      : Number(clock[1] ?? 0);
    return hours * 3600 + Number(clock[2]) * 60 + Number(clock[3]);
  }
  const seconds = numberOf(text, decimalMark);
  if (!Number.isNaN(seconds) || !/^(\d+\s*[^\d\s.,:][^\d]*){1,3}$/.test(text)) return seconds;
  let total = 0;
  for (const [, count, word] of text.matchAll(/(\d+)\s*(\D+)/g)) {
    const unit = folded(word!).normalize("NFC");
    total += Number(count) * (HOURS.test(unit) ? 3600 : MINUTES.test(unit) ? 60 : 1);
  }
  return total;
}
