import type { Exercise, Movement, Muscle } from "../catalog";
import { SESSION_KINDS, type SessionKind } from "./types";

export const PRESSING: readonly Muscle[] = ["chest", "front_delts", "side_delts"];
export const PULLING: readonly Muscle[] = ["lats", "upper_back", "rear_delts"];

const OPPOSITES: readonly (readonly [readonly Muscle[], readonly Muscle[]])[] = [
  [PRESSING, PULLING],
  [["biceps", "forearms"], ["triceps"]],
  [["quads"], ["hamstrings", "glutes"]],
  [["glutes"], ["adductors"]],
  [
    ["abs", "obliques"],
    ["lower_back", "glutes"],
  ],
  // Core work is not opposite the calves, but it does not compete with them.
  [["calves"], ["tibialis", "abs", "obliques"]],
  [["traps"], ["chest", "lats"]],
];

const opposed = new Map<Muscle, Muscle[]>();
for (const [these, those] of OPPOSITES) {
  for (const muscle of these) opposed.set(muscle, [...(opposed.get(muscle) ?? []), ...those]);
  for (const muscle of those) opposed.set(muscle, [...(opposed.get(muscle) ?? []), ...these]);
}

export const antagonistsOf = (muscle: Muscle): readonly Muscle[] => opposed.get(muscle) ?? [];

/** Their lead muscles oppose, and neither lead is a primary muscle of the other move. */
export const areAntagonists = (a: Exercise, b: Exercise): boolean =>
  antagonistsOf(a.muscles[0]).includes(b.muscles[0]) &&
  !a.muscles.includes(b.muscles[0]) &&
  !b.muscles.includes(a.muscles[0]);

export const isCompound = ({ pattern }: Exercise): boolean =>
  pattern === "push" || pattern === "pull" || pattern === "squat" || pattern === "hinge";

const MINOR_COMPOUNDS: readonly Movement[] = ["high_row", "upright_row", "back_extension"];

/** Face pulls, upright rows and back extensions are compound by pattern, but train like small moves. */
export const isBigLift = (exercise: Exercise): boolean =>
  isCompound(exercise) && !MINOR_COMPOUNDS.includes(exercise.movement);

const UPPER_BODY: readonly Muscle[] = ["biceps", "triceps", "forearms", "traps"];

/** The kinds of session in which a muscle's work belongs. */
export function dayKindsFor(muscle: Muscle): readonly SessionKind[] {
  if (PRESSING.includes(muscle)) return ["full_body", "upper", "push"];
  if (PULLING.includes(muscle)) return ["full_body", "upper", "pull"];
  if (UPPER_BODY.includes(muscle)) return ["full_body", "upper", "push", "pull"];
  return muscle === "abs" || muscle === "obliques" ? SESSION_KINDS : ["full_body", "lower", "legs"];
}

/** A row on a door frame, a towel or a table. It counts as sets, but soon gets too easy. */
export const isHouseholdRow = ({ pattern, equipment }: Exercise): boolean =>
  pattern === "pull" && equipment.length === 1 && equipment[0] === "bodyweight";
