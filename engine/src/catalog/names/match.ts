import { catalog } from "../exercises";
import type { Exercise } from "../schema";
import type { Equipment, Movement } from "../vocabulary";
import DOUBTFUL from "./doubtful.json";
import { otherNamesOf } from "./otherApps";
import { termsOf, termsOfTyped, type Terms } from "./terms";

/** The catalog's aliases are for search, and looser than a match may be, so they come last. */
const SOURCES = ["name", "otherApp", "alias"] as const;

interface Entry {
  source: (typeof SOURCES)[number];
  /** As the wording states it. */
  gear: Equipment | null;
  /** Null for a wording that can mean several exercises. */
  exercise: Exercise | null;
}

/** Bodyweight moves that people load with a belt, a vest or a plate, and still call the same. */
const TAKES_WEIGHT: readonly Movement[] = [
  "vertical_pull",
  "dip",
  "push_up",
  "plank",
  "side_plank",
  "back_extension",
  "crunch",
  "leg_raise",
  "rollout",
  "rotation",
];

const isPressMachine = ({ equipment, muscles, pattern }: Exercise) =>
  equipment[0] === "machine" && pattern === "push" && muscles[0] === "chest";

/** Words that may be dropped from a name, with the exercises of which they say nothing new. */
const IMPLIED: [string, (exercise: Exercise) => boolean][] = [
  ["weighted", ({ loadType }) => loadType !== "assisted"],
  ["flat", ({ name }) => !/cline/i.test(name)],
  ["plateloaded", () => true],
  ["straightbar", ({ equipment, name }) => equipment[0] === "cable" && !/rope/i.test(name)],
  ["rope", ({ equipment, movement }) => equipment[0] === "cable" && movement !== "row"],
  ["horizontal", isPressMachine],
  ["vertical", isPressMachine],
  ["alternating", ({ equipment }) => equipment[0] === "dumbbell"],
  [
    "standing",
    ({ name, equipment }) =>
      !/seated|lying|kneeling|cline|chest-supported|pulldown$/i.test(name) &&
      !equipment.some((tag) => /bench|^machine/.test(tag)),
  ],
  [
    "seated",
    ({ name, equipment, movement }) =>
      !/standing|lying|t-bar|hack/i.test(name) &&
      (equipment[0] === "machine" ||
        movement === "wrist_curl" ||
        /^lat pulldown|preacher|concentration|arnold|incline dumbbell curl/i.test(name)),
  ],
];

let index: Map<string, Entry[]> | undefined;

function buildIndex() {
  const entries = new Map<string, Entry[]>();
  const add = (wording: string, source: Entry["source"], exercise: Exercise | null) => {
    const { words, gear } = termsOf(wording);
    const key = words.join(" ");
    entries.set(key, [...(entries.get(key) ?? []), { source, gear, exercise }]);
  };
  for (const exercise of catalog) {
    add(exercise.name, "name", exercise);
    for (const alias of exercise.aliases) add(alias, "alias", exercise);
    for (const name of otherNamesOf(exercise.id)) add(name, "otherApp", exercise);
  }
  for (const name of DOUBTFUL) add(name, "otherApp", null);
  return entries;
}

/** Undefined when there are no entries, and null when they disagree. */
function agreed(entries: Entry[]): Exercise | null | undefined {
  return entries.every(({ exercise }) => exercise === entries[0]!.exercise) ? entries[0]?.exercise : null;
}

function withGear(entries: Entry[], gear: Equipment) {
  const fitting = entries.filter((entry) => (entry.gear ?? entry.exercise?.equipment[0]) === gear);
  for (const source of SOURCES) {
    const found = agreed(fitting.filter((entry) => entry.source === source));
    if (found !== undefined) return found;
  }
}

/** A name without equipment means what other apps or the catalog call so, or else the only such exercise. */
function withoutGear(entries: Entry[], loaded: boolean | undefined, saysWeighted: boolean) {
  const unloaded =
    loaded === false
      ? withGear(
          entries.filter(({ source }) => source !== "alias"),
          "bodyweight",
        )
      : null;
  if (unloaded) return unloaded;
  const bare = (source: Entry["source"]) => entries.filter((entry) => entry.source === source && !entry.gear);
  // "Lower back machine" is an alias, but "lower back" names no exercise.
  const isNamed = entries.some(({ source, gear }) => source !== "alias" || !gear);
  const found = agreed(
    [bare("otherApp"), bare("name")].find(({ length }) => length > 0) ?? (isNamed ? entries : []),
  );
  if (found?.loadType !== "bodyweight" || !loaded || saysWeighted || TAKES_WEIGHT.includes(found.movement))
    return found;
  if (found.movement === "leg_curl") return withGear(entries, "machine") ?? found;
  // Loaded lunges or calf raises could be with dumbbells, a bar or a machine.
  return entries.some(({ exercise }) => exercise?.loadType === "external") ? null : found;
}

function lookUp({ words, gear }: Terms, loaded: boolean | undefined): Exercise | null {
  index ??= buildIndex();
  const implied = IMPLIED.filter(([word]) => words.includes(word));
  // Each bit of `choice` drops one such word, so the name as written is tried first.
  for (let choice = 0; choice < 2 ** implied.length; choice++) {
    const dropped = implied.filter((_, bit) => choice & (1 << bit));
    const entries =
      index.get(words.filter((word) => !dropped.some(([each]) => each === word)).join(" ")) ?? [];
    const found = gear ? withGear(entries, gear) : withoutGear(entries, loaded, words.includes("weighted"));
    if (found === null) return null;
    if (found && dropped.every(([, fits]) => fits(found))) return found;
  }
  return null;
}

/** A shoulder press is an overhead press. The words are kept apart because apps use them for seated and standing. */
const reworded = ({ words, gear }: Terms): Terms => ({
  words: words
    .map((word) => (word === "shoulder" ? "overhead" : word === "overhead" ? "shoulder" : word))
    .sort(),
  gear,
});

/**
 * The catalog exercise that a name from another app means, or null when in doubt. Every word must be accounted
 * for: a pause squat is not a squat, and a band fly is not a cable fly.
 * `loaded` is whether its sets carry weight, where that is known.
 */
export function matchName(name: string, loaded?: boolean): string | null {
  const terms = termsOfTyped(name);
  if (terms.words.length === 0) return null;
  const isPress = terms.words.includes("press") && (terms.gear !== null || terms.words.length > 2);
  const found = lookUp(terms, loaded) ?? (isPress ? lookUp(reworded(terms), loaded) : null);
  // A weight on a band-assisted move is help, which the catalog's move would take for added load.
  return !found || (loaded && found.loadType === "bodyweight" && /assisted/i.test(found.name))
    ? null
    : found.id;
}
