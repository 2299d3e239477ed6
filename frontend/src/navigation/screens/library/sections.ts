import {
  MUSCLES,
  searchExercises,
  type Equipment,
  type Exercise,
  type Muscle,
} from "@workout/engine/catalog";
import { suits } from "@workout/engine/profile";
import { MUSCLE_LABELS } from "@/constants/labels";

export type EquipmentFilter = Equipment | "free_weights";

export interface LibraryFilter {
  query: string;
  muscle: Muscle | null;
  equipment: EquipmentFilter | null;
}

export const NO_FILTER: LibraryFilter = { query: "", muscle: null, equipment: null };

const uses = (exercise: Exercise, equipment: EquipmentFilter) =>
  equipment === "free_weights" ? suits(exercise, { equipment }) : exercise.equipment.includes(equipment);

const staplesFirst = (a: Exercise, b: Exercise) =>
  Number(b.tier === "staple") - Number(a.tier === "staple") || (a.name < b.name ? -1 : 1);

/** Search results, best first; without a query, exercises under their lead muscle. */
export function librarySections({ query, muscle, equipment }: LibraryFilter) {
  const found = searchExercises(query).filter(
    (exercise) => (!muscle || exercise.muscles.includes(muscle)) && (!equipment || uses(exercise, equipment)),
  );
  const ledBy = (lead: Muscle) => found.filter(({ muscles }) => muscles[0] === lead).sort(staplesFirst);
  const section = (title: string, data: Exercise[]) => (data.length > 0 ? [{ key: title, title, data }] : []);

  if (query.trim()) return section("Results", found);
  if (!muscle) return MUSCLES.flatMap((lead) => section(MUSCLE_LABELS[lead], ledBy(lead)));
  const others = found.filter(({ muscles }) => muscles[0] !== muscle).sort(staplesFirst);
  return [
    ...section(MUSCLE_LABELS[muscle], ledBy(muscle)),
    ...section(`Also work the ${MUSCLE_LABELS[muscle].toLowerCase()}`, others),
  ];
}
