import type { Exercise } from "@workout/engine/catalog";
import { inLogOrder } from "@workout/engine/log";
import { useMemo, useState } from "react";
import { Button, Sheet } from "@/components/ui";
import { useLog } from "@/stores/log";
import { CustomExerciseSheet } from "./CustomExerciseSheet";
import { ExerciseList, type ExerciseListProps } from "./ExerciseList";

const MOST_RECENT = 12;

interface Props extends Omit<ExerciseListProps, "onPress"> {
  title: string;
  subtitle?: string;
  /** Offers to make a custom exercise, which is then the one picked. */
  canCreate?: boolean;
  onPick: (exercise: Exercise) => unknown;
  onClose: () => void;
}

/** The one way to choose an exercise: the Library's list and search, with the latest lifted first. */
export function ExercisePicker({ title, subtitle, canCreate, onPick, onClose, ...list }: Props) {
  const [newName, setNewName] = useState<string | null>(null);
  const states = useLog((log) => log.states);
  const recent = useMemo(() => {
    const latestFirst = [...states].sort(([, a], [, b]) => inLogOrder(b.latest, a.latest));
    return { title: "Recent", ids: latestFirst.slice(0, MOST_RECENT).map(([id]) => id) };
  }, [states]);

  function pick(exercise: Exercise) {
    onClose();
    return onPick(exercise);
  }

  const creation = (query: string) => (
    <Button
      title="Make your own exercise"
      icon="plus"
      variant="plain"
      compact
      onPress={() => setNewName(query)}
    />
  );

  return (
    <Sheet visible scroll={false} title={title} subtitle={subtitle} onClose={onClose}>
      <ExerciseList first={recent} {...list} onPress={pick} footer={canCreate ? creation : undefined} />
      {newName !== null && (
        <CustomExerciseSheet
          initial={{ name: newName }}
          accepts={list.accepts}
          onSaved={pick}
          onClose={() => setNewName(null)}
        />
      )}
    </Sheet>
  );
}
