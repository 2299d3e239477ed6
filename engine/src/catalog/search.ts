import { catalog } from "./exercises";
import type { Exercise } from "./schema";

const SHORTHANDS = new Map([
  ["db", "dumbbell"],
  ["bb", "barbell"],
  ["kb", "kettlebell"],
]);

/** A plural's ending, whole or half typed, and what may stand in its place. */
const PLURALS: [RegExp, string][] = [
  [/s$/, ""],
  [/es?$/, ""],
  [/i(es?)?$/, "y"],
  [/v(es?)?$/, "f"],
];

const TIER_ORDER: Record<Exercise["tier"], number> = { staple: 0, common: 1, variant: 2 };

const wordsOf = (text: string): string[] =>
  text
    .toLowerCase()
    .replace(/['’]/g, "")
    .split(/[\s\-‐-―_.,/()]+/)
    .filter(Boolean);

/** Every word, and every run of words written as one ("pullup"), each between spaces. */
function searchable(words: string[]): string {
  const runs = words.flatMap((_, from) =>
    words.slice(from).map((_, more) => words.slice(from, from + more + 1).join("")),
  );
  return ` ${runs.join(" ")} `;
}

function entryFor(exercise: Exercise) {
  const nameWords = wordsOf(exercise.name);
  const aliasWords = exercise.aliases.map(wordsOf);
  const name = searchable(nameWords);
  const names = name + aliasWords.map(searchable).join("");
  const tags = [...exercise.muscles, ...exercise.equipment].map((tag) => searchable(wordsOf(tag)));
  const wholeNames = ` ${[nameWords, ...aliasWords].map((words) => words.join("")).join(" ")} `;
  return { exercise, wholeNames, name, names, everything: names + tags.join("") };
}

let index: ReturnType<typeof entryFor>[] | undefined;

const bestKnownFirst = (a: Exercise, b: Exercise) =>
  TIER_ORDER[a.tier] - TIER_ORDER[b.tier] || a.name.length - b.name.length;

const singularsOf = (word: string) =>
  PLURALS.filter(([ending]) => ending.test(word)).map(([ending, stem]) => ` ${word.replace(ending, stem)} `);

/** A word may be unfinished, a plural, a shorthand, or half of one that the catalog joins ("pull down"). */
function readingsOf(word: string, position: number, words: string[]): string[] {
  const [before, after] = [words[position - 1], words[position + 1]];
  const spellings = [word, SHORTHANDS.get(word), before && before + word, after && word + after];
  return spellings.flatMap((spelling) => (spelling ? [` ${spelling}`, ...singularsOf(spelling)] : []));
}

/**
 * The exercises that have every word of the query, in any order. An exact name or alias comes first, then matches
 * in the name, in an alias, and in the muscles and equipment. An empty query gives the whole catalog.
 */
export function searchExercises(query: string): readonly Exercise[] {
  const words = wordsOf(query);
  if (words.length === 0) return catalog;
  index ??= [...catalog].sort(bestKnownFirst).map(entryFor);

  const readings = words.map(readingsOf);
  const hasEveryWord = (text: string) =>
    readings.every((options) => options.some((option) => text.includes(option)));
  const whole = [` ${words.join("")} `, ...singularsOf(words.join(""))];

  const [exact, byName, byAlias, byTag]: [Exercise[], Exercise[], Exercise[], Exercise[]] = [[], [], [], []];
  for (const { exercise, wholeNames, name, names, everything } of index) {
    if (!hasEveryWord(everything)) continue;
    if (whole.some((option) => wholeNames.includes(option))) exact.push(exercise);
    else if (hasEveryWord(name)) byName.push(exercise);
    else (hasEveryWord(names) ? byAlias : byTag).push(exercise);
  }
  return [...exact, ...byName, ...byAlias, ...byTag];
}
