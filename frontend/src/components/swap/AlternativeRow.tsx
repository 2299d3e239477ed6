import type { PlanSession } from "@workout/engine/plan";
import { formatLoad, type RepRange } from "@workout/engine/progression";
import type { Alternative } from "@workout/engine/swaps";
import { equipmentNames } from "@/components/gyms/wording";
import { ExerciseRow } from "@/components/plan/ExerciseRow";
import { IconButton, Text } from "@/components/ui";
import { useAdvice } from "@/hooks/useAdvice";

interface Props {
  alternative: Alternative;
  range: RepRange;
  session: PlanSession;
  onPick: () => unknown;
  onInspect: () => void;
}

export function AlternativeRow({
  alternative: { exercise, reasons },
  range,
  session,
  onPick,
  onInspect,
}: Props) {
  const { advice, request } = useAdvice({ ...range, exerciseId: exercise.id }, false, session);
  const equipment = equipmentNames(exercise.equipment).join(" + ");
  const load = advice.load && `Your weight: ${formatLoad(exercise, advice.load, request.unit)}`;
  return (
    <ExerciseRow
      exercise={exercise}
      label={[`Swap in ${exercise.name}`, equipment, ...reasons, load].filter(Boolean).join(", ")}
      onPress={onPick}
      action={<IconButton icon="info" variant="plain" label={`About ${exercise.name}`} onPress={onInspect} />}
    >
      <Text variant="hint" color="ink">
        {equipment}
      </Text>
      <Text variant="hint">{reasons.join(" · ")}</Text>
      {load ? <Text variant="chip">{load}</Text> : null}
    </ExerciseRow>
  );
}
