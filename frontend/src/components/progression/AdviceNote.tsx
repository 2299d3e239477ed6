import { exerciseById } from "@workout/engine/catalog";
import { Chip, ChipRow, Stack, Text } from "@/components/ui";
import type { Advised } from "@/hooks/useAdvice";
import { attempt } from "@/stores/attempt";
import { editExercise } from "@/stores/exercises";

/** Keeps a line from breaking between a number and its unit. */
const withUnitsAttached = (text: string) => text.replace(/(\d) (kg|lb|s)\b/g, "$1\u00a0$2");

interface Props extends Advised {
  /** False once the weight for today is settled. */
  offersAlternatives?: boolean;
  onChoose?: () => void;
}

/** Why this weight, what earns the next one, and the alternatives to it. */
export function AdviceNote({ advice, request, offersAlternatives = true, onChoose }: Props) {
  const { reason, nextStep, alternatives, easierExerciseId } = advice;
  return (
    <Stack gap="xs">
      <Text>{withUnitsAttached(reason)}</Text>
      <Text variant="hint">{withUnitsAttached(nextStep)}</Text>
      {easierExerciseId && (
        <Text variant="hint">The easier step is {exerciseById(easierExerciseId).name}.</Text>
      )}
      {offersAlternatives && alternatives.length > 0 && (
        <ChipRow>
          {alternatives.map(({ kind, label, selected, choices }) => (
            <Chip
              key={kind}
              title={label}
              selected={selected}
              onPress={() => {
                onChoose?.();
                void attempt(() => editExercise(request.exercise.id, { choices }));
              }}
            />
          ))}
        </ChipRow>
      )}
    </Stack>
  );
}
