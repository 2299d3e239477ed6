import type { Exercise } from "@workout/engine/catalog";
import { allowExercise, excludeExercise } from "@workout/engine/plan";
import { RowGroup, ToggleRow } from "@/components/ui";
import { attempt } from "@/stores/attempt";
import { changePlan, usePlan } from "@/stores/plan";

export function Exclusion({ exercise: { id } }: { exercise: Exercise }) {
  const isExcluded = usePlan((state) => state.programme?.memory.excluded.includes(id));
  if (isExcluded === undefined) return null;

  const setExcluded = (exclude: boolean) =>
    changePlan((programme, context) =>
      exclude ? excludeExercise(programme, id, context) : allowExercise(programme, id, context),
    );

  return (
    <RowGroup footer="It leaves the sessions that you have not started, and every later cycle. Your history stays.">
      <ToggleRow
        title="Never give me this exercise"
        value={isExcluded}
        onChange={(exclude) => void attempt(() => setExcluded(exclude))}
      />
    </RowGroup>
  );
}
