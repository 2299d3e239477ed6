import { termsOfTyped, type CustomExercise, type Muscle } from "../catalog";
import { customNameOf } from "./names";
import type { FileExercise } from "./types";

/** Words in a name that give away its lead muscle. The first line that fits wins. */
const CLUES: [RegExp, Muscle | null][] = [
  [/stretch|foam|mobility|yoga|neck(?!.*press)|rotator|(ex|in)ternal/, null],
  [/wrist|forearm|dead hang|pinch/, "forearms"],
  [/calf/, "calves"],
  [/shin|tib/, "tibialis"],
  [/curl.*leg|hamstring|nordic|glute ham|romanian|stiffleg|good morning/, "hamstrings"],
  [/tricep|skullcrusher|pushdown|jm|french/, "triceps"],
  [/shrug/, "traps"],
  [/fly.*reverse|face.*pull|rear/, "rear_delts"],
  [/lateral.*raise|upright/, "side_delts"],
  [/squat|lunge|stepup|leg.*press|extension.*leg|sled|jump/, "quads"],
  [/adduction/, "adductors"],
  [/glute|hip|deadlift|abduction|bridge|clean|snatch/, "glutes"],
  [/oblique|twist|woodchop|bend.*side/, "obliques"],
  [/\bab\b|crunch|plank|situp|(leg|knee).*raise|rollout|hollow|core/, "abs"],
  [/back.*extension|back lower/, "lower_back"],
  [/pulldown|pullup|chinup|pullover|\blat\b/, "lats"],
  [/\brow\b/, "upper_back"],
  [/curl|bicep/, "biceps"],
  [/shoulder|overhead|jerk|delt|front.*raise/, "front_delts"],
  [/bench|chest|pec|fly|pushup|crossover|dip|cline.*press/, "chest"],
];

const CATEGORIES = new Map<string, Muscle>([
  ["abs", "abs"],
  ["back", "upper_back"],
  ["biceps", "biceps"],
  ["chest", "chest"],
  ["legs", "quads"],
  ["shoulders", "front_delts"],
  ["triceps", "triceps"],
]);

function muscleOf(words: string, category: string): Muscle | null {
  const clue = CLUES.find(([pattern]) => pattern.test(words));
  return clue ? clue[1] : (CATEGORIES.get(category.toLowerCase()) ?? null);
}

/** Describes an exercise that the catalog lacks, as far as its name and sets tell. The trainee can change it later. */
export function customExerciseFor(
  { name, timed, category, heavyKg, usualKg }: FileExercise,
  id: string,
): CustomExercise {
  const { words, gear } = termsOfTyped(name);
  const text = words.join(" ");
  const isBodyweight = gear === "bodyweight" || (gear ? heavyKg : usualKg) === 0;
  const likelyGear = /clean|snatch|jerk|squat|deadlift|bench|overhead/.test(text) ? "barbell" : "machine";
  return {
    id,
    name: customNameOf(name),
    timed,
    muscle: muscleOf(text, category),
    equipment: gear ?? (isBodyweight ? "bodyweight" : likelyGear),
    loadType: /assist/.test(text) ? "assisted" : isBodyweight ? "bodyweight" : "external",
  };
}
