import type { Alternative } from "@workout/engine/swaps";
import { ExerciseRow } from "@/components/plan/ExerciseRow";
import { IconButton, Text } from "@/components/ui";
import { EQUIPMENT_LABELS } from "@/constants/labels";

interface Props {
  alternative: Alternative;
  onPick: () => void;
  onInspect: () => void;
}

export function AlternativeRow({ alternative: { exercise, reasons }, onPick, onInspect }: Props) {
  const equipment = exercise.equipment.map((piece) => EQUIPMENT_LABELS[piece]).join(", ");
  return (
    <ExerciseRow
      exercise={exercise}
      label={[`Swap in ${exercise.name}`, ...reasons, equipment].join(", ")}
      onPress={onPick}
      action={<IconButton icon="info" variant="plain" label={`About ${exercise.name}`} onPress={onInspect} />}
    >
      <Text variant="hint">{[...reasons, equipment].join(" · ")}</Text>
    </ExerciseRow>
  );
}
