import { BODY_PARTS } from "./bodyParts";
import { catalog, exerciseById } from "./exercises";
import { matchName } from "./names/match";
import { otherNamesOf } from "./names/otherApps";
import type { Exercise } from "./schema";
import { wordsNear, wordsOf } from "./spelling";
import { MUSCLES, type Muscle } from "./vocabulary";

const SHORTHANDS = new Map([
  ["db", "dumbbell"],
  ["bb", "barbell"],
  ["kb", "kettlebell"],
]);

const FILLERS = new Set(["exercise", "exercises", "workout", "workouts", "muscle", "muscles", "for", "with"]);

/** A plural's ending, whole or half typed, and what may stand in its place. */
const PLURALS: [RegExp, string][] = [
  [/s$/, ""],
  [/es?$/, ""],
  [/i(es?)?$/, "y"],
  [/v(es?)?$/, "f"],
];

const TIER_ORDER: Record<Exercise["tier"], number> = { staple: 0, common: 1, variant: 2 };
const SHORTEST_TYPO = 4;
const MOST_WORDS = 12;

const bodyParts = BODY_PARTS.flatMap(([names, muscles]) =>
  names.split("|").flatMap((name) => [[name, muscles] as const, [`${name}s`, muscles] as const]),
);
const musclesCalled = new Map(bodyParts);

const wordsFor = (muscle: Muscle) =>
  new Set(bodyParts.flatMap(([name, muscles]) => (muscles.includes(muscle) ? name.split(" ") : [])));
let muscleWords: Map<Muscle, string> | undefined;

/** Every word, and every run of words written as one ("pullup"), each between spaces. */
function searchable(words: string[]): string {
  let text = " ";
  for (let from = 0; from < words.length; from++)
    for (let to = from, run = ""; to < words.length; to++) text += `${(run += words[to])} `;
  return text;
}

function entryFor(exercise: Exercise) {
  muscleWords ??= new Map(MUSCLES.map((muscle) => [muscle, `${[...wordsFor(muscle)].join(" ")} `]));
  const own = [exercise.name, ...exercise.aliases].map(wordsOf);
  const wordings = [...own, ...otherNamesOf(exercise.id).map(wordsOf)];
  const gear = exercise.equipment.map(wordsOf);
  const names = wordings.map(searchable).join("");
  const tags =
    gear.map(searchable).join("") + exercise.muscles.map((each) => muscleWords!.get(each)).join("");
  return {
    exercise,
    words: [...wordings, ...gear].flat(),
    wholeNames: ` ${own.map((words) => words.join("")).join(" ")} `,
    name: searchable(own[0]!),
    names,
    everything: names + tags,
  };
}

type Entry = ReturnType<typeof entryFor>;

const bestKnownFirst = (a: Exercise, b: Exercise) =>
  TIER_ORDER[a.tier] - TIER_ORDER[b.tier] || a.name.length - b.name.length;

let catalogEntries: Entry[] | undefined;
const indexes = new WeakMap<readonly Exercise[], { entries: Entry[]; vocabulary: string[] }>();
const NONE: readonly Exercise[] = [];

function indexWith(extra: readonly Exercise[]) {
  let index = indexes.get(extra);
  if (!index) {
    catalogEntries ??= [...catalog].sort(bestKnownFirst).map(entryFor);
    const entries = [...extra.map(entryFor), ...catalogEntries];
    const words = [
      ...entries.flatMap((entry) => entry.words),
      ...wordsOf([...musclesCalled.keys()].join(" ")),
    ];
    indexes.set(extra, (index = { entries, vocabulary: [...new Set(words)] }));
  }
  return index;
}

const singularsOf = (word: string) =>
  PLURALS.filter(([ending]) => ending.test(word)).map(([ending, stem]) => ` ${word.replace(ending, stem)} `);

/** A word may be unfinished, a plural, a shorthand, or half of one that the catalog joins ("pull down"). */
function readingsOf(word: string, position: number, words: string[]): string[] {
  const [before, after] = [words[position - 1], words[position + 1]];
  // "arms" is not the "arm" of "One-Arm Row".
  const isMuscles = words.length === 1 && word.endsWith("s") && musclesCalled.has(word);
  if (isMuscles) return [` ${word} `];
  const spellings = [word, SHORTHANDS.get(word), before && before + word, after && word + after];
  return spellings.flatMap((spelling) => (spelling ? [` ${spelling}`, ...singularsOf(spelling)] : []));
}

/** The exercises that have every word: an exact name or alias, then matches in the name, in another name, in the tags. */
function havingEvery(words: string[], entries: Entry[]): Exercise[] {
  const readings = words.map(readingsOf);
  const hasEveryWord = (text: string) =>
    readings.every((options) => options.some((option) => text.includes(option)));
  const whole = [` ${words.join("")} `, ...singularsOf(words.join(""))];

  const [exact, byName, byAlias, byTag]: [Exercise[], Exercise[], Exercise[], Exercise[]] = [[], [], [], []];
  for (const { exercise, wholeNames, name, names, everything } of entries) {
    if (!hasEveryWord(everything)) continue;
    if (whole.some((option) => wholeNames.includes(option))) exact.push(exercise);
    else if (hasEveryWord(name)) byName.push(exercise);
    else (hasEveryWord(names) ? byAlias : byTag).push(exercise);
  }
  return [...exact, ...byName, ...byAlias, ...byTag];
}

/** For a query that is only a body part: the exercises that it leads, then the others that work it. */
function working(words: string[], entries: Entry[]): Exercise[] {
  const muscles = musclesCalled.get(words.join(" "));
  if (!muscles) return [];
  const found = entries
    .map(({ exercise }) => exercise)
    .filter((each) => each.muscles.some((m) => muscles.includes(m)));
  return [...found.filter((each) => muscles.includes(each.muscles[0])), ...found];
}

/** The query with each word that begins no known word replaced by the nearest that it is a slip for. */
function mended(words: string[], vocabulary: string[]): string[] {
  return words.map((word) => {
    if (word.length < SHORTEST_TYPO || vocabulary.some((known) => known.startsWith(word))) return word;
    const gap = (known: string) => Math.abs(known.length - word.length);
    return wordsNear(word, vocabulary).sort((a, b) => gap(a) - gap(b))[0] ?? word;
  });
}

/**
 * The exercises that a query means, best first. It may name an exercise as the catalog or another app does, a body
 * part or equipment, in any order, unfinished or with a typo. `extra` are the trainee's own: pass the same array
 * each time, since its index is kept. An empty query gives everything.
 */
export function searchExercises(query: string, extra: readonly Exercise[] = NONE): readonly Exercise[] {
  const typed = wordsOf(query).slice(0, MOST_WORDS);
  if (typed.length === 0) return extra.length > 0 ? [...extra, ...catalog] : catalog;
  const { entries, vocabulary } = indexWith(extra);
  const find = (words: string[]) =>
    words.length > 0 ? [...working(words, entries), ...havingEvery(words, entries)] : [];

  let words = typed;
  let found = find(words);
  if (found.length === 0)
    found = find(
      (words = mended(
        typed.filter((word) => !FILLERS.has(word)),
        vocabulary,
      )),
    );

  const isOwnName = wordsOf(found[0]?.name ?? "").join("") === words.join("");
  const isSettled =
    isOwnName || musclesCalled.has(words.join(" ")) || (typed.length === 1 && found.length > 0);
  const meant = isSettled ? null : matchName(typed.join(" "));
  return [...new Set(meant ? [exerciseById(meant), ...found] : found)];
}
