import { catalog } from "../exercises";
import { wordsNear, wordsOf } from "../spelling";
import type { Equipment } from "../vocabulary";
import SYNONYMS from "./synonyms.json";
import TRANSLATIONS from "./translations.json";

/** A name with its spelling, word order and wording taken out. */
export interface Terms {
  /** Sorted, and each once. */
  words: string[];
  /** What it says carries the load. */
  gear: Equipment | null;
}

/** Where a name has two, the earlier wins: a Smith machine has a barbell, and a cable is a machine. */
const GEAR: Equipment[] = [
  "smith_machine",
  "ez_bar",
  "trap_bar",
  "landmine",
  "cable",
  "machine",
  "band",
  "kettlebell",
  "dumbbell",
  "barbell",
  "bodyweight",
];

const LONGEST_PHRASE = 4;
/** In shorter words, one letter too often makes another real word. */
const SHORTEST_TYPO = 6;

function singular(word: string): string {
  if (word.length < 3 || word[word.length - 1] !== "s" || word.endsWith("ss")) return word;
  return word.endsWith("ies") ? `${word.slice(0, -3)}y` : word.slice(0, /(ch|ss)es$/.test(word) ? -2 : -1);
}

const stemsOf = (text: string) => wordsOf(text).map(singular);

let phrases: { meanings: Map<string, string[]>; openers: Set<string> } | undefined;

function phraseBook() {
  const [meanings, openers] = [new Map<string, string[]>(), new Set<string>()];
  for (const [meaning, wordings] of [...Object.entries(TRANSLATIONS), ...Object.entries(SYNONYMS)]) {
    for (const wording of wordings.split("|")) {
      const stems = stemsOf(wording);
      meanings.set(stems.join(" "), meaning.split(" ").filter(Boolean));
      if (stems.length > 1) openers.add(stems[0]!);
    }
  }
  return { meanings, openers };
}

function termsFrom(stems: string[]): Terms {
  const { meanings, openers } = (phrases ??= phraseBook());
  const terms = new Set<string>();
  for (let at = 0; at < stems.length;) {
    let length = openers.has(stems[at]!) ? Math.min(LONGEST_PHRASE, stems.length - at) : 1;
    while (length > 1 && !meanings.has(stems.slice(at, at + length).join(" "))) length--;
    const phrase = length === 1 ? stems[at]! : stems.slice(at, at + length).join(" ");
    for (const term of meanings.get(phrase) ?? [phrase]) terms.add(term);
    at += length;
  }
  const gear = GEAR.filter((each) => terms.delete(each))[0] ?? null;
  return { words: [...terms].sort(), gear };
}

/** For names that are known to be spelled right. */
export const termsOf = (name: string): Terms => termsFrom(stemsOf(name));

let spelling: { known: Set<string>; english: string[] } | undefined;

function dictionary() {
  const stems = (texts: string[]) => stemsOf(texts.join(" "));
  const english = new Set([
    ...stems(catalog.flatMap(({ name, aliases }) => [name, ...aliases])),
    ...stems(Object.entries(SYNONYMS).flat()),
  ]);
  return { english: [...english], known: new Set([...english, ...stems(Object.values(TRANSLATIONS))]) };
}

/** Mends "closegrip" and "dumbel", but only where one reading is possible. Null otherwise. */
function mended(stem: string): string[] | null {
  const { known, english } = (spelling ??= dictionary());
  if (stem.length < SHORTEST_TYPO || known.has(stem)) return [stem];
  for (let cut = 3; cut <= stem.length - 3; cut++) {
    const halves = [singular(stem.slice(0, cut)), stem.slice(cut)];
    if (halves.every((half) => known.has(half))) return halves;
  }
  const near = wordsNear(stem, english).filter((word) => Math.abs(word.length - stem.length) <= 1);
  return new Set(near.map((word) => JSON.stringify(termsFrom([word])))).size === 1 ? [near[0]!] : null;
}

/** "#2", "5x5", "RPE 8" and "1:00" say how a lift was programmed, not which it is. */
const BOOKKEEPING = /#\d+|\b\d+\s?x\s?\d+\b|\brpe\s?\d+|\b\d+:\d\d\b/gi;

/** For names as people type them. */
export function termsOfTyped(name: string): Terms {
  // One word that stays unknown rules out a match, and mending is slow.
  let isLost = false;
  return termsFrom(
    stemsOf(name.replace(BOOKKEEPING, " ")).flatMap((stem) => {
      const words = isLost ? null : mended(stem);
      isLost = words === null;
      return words ?? stem;
    }),
  );
}
