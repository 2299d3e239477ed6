import {
  isCustomId,
  MUSCLES,
  searchExercises,
  type Equipment,
  type Exercise,
  type Muscle,
} from "@workout/engine/catalog";
import { suits } from "@workout/engine/profile";
import { MUSCLE_LABELS } from "@/constants/labels";
import type { CustomExercises } from "@/stores/customExercises";

export type EquipmentFilter = Equipment | "free_weights";

export interface ExerciseFilter {
  query: string;
  muscle: Muscle | null;
  equipment: EquipmentFilter | null;
}

export const NO_FILTER: ExerciseFilter = { query: "", muscle: null, equipment: null };

export interface Listing {
  accepts?: (exercise: Exercise) => boolean;
  /** Exercises that come before the rest, in this order, until something is searched for. */
  first?: { title: string; ids: readonly string[] };
}

const uses = (exercise: Exercise, equipment: EquipmentFilter) =>
  equipment === "free_weights" ? suits(exercise, { equipment }) : exercise.equipment.includes(equipment);

const staplesFirst = (a: Exercise, b: Exercise) =>
  Number(b.tier === "staple") - Number(a.tier === "staple") || (a.name < b.name ? -1 : 1);

// The search keeps its index for as long as it is given the same list.
const lists = new WeakMap<CustomExercises, Exercise[]>();

function listOf(customs: CustomExercises): Exercise[] {
  const list = lists.get(customs) ?? Object.values(customs).flatMap((own) => (own ? [own.exercise] : []));
  lists.set(customs, list);
  return list;
}

const section = (title: string, data: Exercise[]) => (data.length > 0 ? [{ key: title, title, data }] : []);

/** Search results, best first; without a query, exercises under their lead muscle. */
export function exerciseSections(
  { query, muscle, equipment }: ExerciseFilter,
  customs: CustomExercises,
  { accepts, first }: Listing,
) {
  const works = ({ id, muscles }: Exercise, wanted: Muscle) =>
    muscles.includes(wanted) && customs[id]?.custom.muscle !== null;
  const found = searchExercises(query, listOf(customs)).filter(
    (exercise) =>
      (!muscle || works(exercise, muscle)) &&
      (!equipment || uses(exercise, equipment)) &&
      (accepts?.(exercise) ?? true),
  );
  if (query.trim()) return section("Results", found);

  const byId = new Map(found.map((exercise) => [exercise.id, exercise]));
  const leading = (first?.ids ?? []).flatMap((id) => byId.get(id) ?? []);
  for (const { id } of leading) byId.delete(id);
  const rest = [...byId.values()].sort(staplesFirst);
  const ofCatalog = rest.filter(({ id }) => !isCustomId(id));
  const ledBy = (lead: Muscle) =>
    section(
      MUSCLE_LABELS[lead],
      ofCatalog.filter(({ muscles }) => muscles[0] === lead),
    );
  return [
    ...section(first?.title ?? "", leading),
    ...section(
      "Your own",
      rest.filter(({ id }) => isCustomId(id)),
    ),
    ...(muscle ? ledBy(muscle) : MUSCLES.flatMap(ledBy)),
    ...(muscle
      ? section(
          `Also work the ${MUSCLE_LABELS[muscle].toLowerCase()}`,
          ofCatalog.filter(({ muscles }) => muscles[0] !== muscle),
        )
      : []),
  ];
}
