import { exerciseById } from "@workout/engine/catalog";
import type { Advice } from "@workout/engine/progression";
import { Chip, ChipRow, Stack, Text } from "@/components/ui";
import type { Advised } from "@/hooks/useAdvice";
import { attempt } from "@/stores/attempt";
import { editChoices } from "@/stores/choices";

/** Keeps a line from breaking between a number and its unit. */
const withUnitsAttached = (text: string) => text.replace(/(\d) (kg|lb|s)\b/g, "$1\u00a0$2");

/** Why an alternative deserves a look, for those that guard against a weight that is too heavy. */
const CAUTIONS: Partial<Record<Advice["alternatives"][number]["kind"], string>> = {
  gentle: "That is a big step, and may leave you short of the range.",
  ease: "It has been weeks since you did this, so think about starting lighter.",
};

interface Props extends Advised {
  /** False once the weight for today is settled. */
  offersAlternatives?: boolean;
  onChoose?: () => void;
}

/** Why this weight, what earns the next one, and the alternatives to it. */
export function AdviceNote({ advice, request, offersAlternatives = true, onChoose }: Props) {
  const { reason, nextStep, alternatives, easierExerciseId } = advice;
  const caution = alternatives.map(({ kind, selected }) => !selected && CAUTIONS[kind]).find(Boolean);
  return (
    <Stack gap="xs">
      <Text>{withUnitsAttached(reason)}</Text>
      <Text variant="hint">{withUnitsAttached(nextStep)}</Text>
      {easierExerciseId && (
        <Text variant="hint">The easier step is {exerciseById(easierExerciseId).name}.</Text>
      )}
      {offersAlternatives && caution ? <Text variant="chip">{caution}</Text> : null}
      {offersAlternatives && alternatives.length > 0 && (
        <ChipRow>
          {alternatives.map(({ kind, label, selected, choices }) => (
            <Chip
              key={kind}
              title={label}
              selected={selected}
              onPress={() => {
                onChoose?.();
                void attempt(() => editChoices(request.exercise.id, choices));
              }}
            />
          ))}
        </ChipRow>
      )}
    </Stack>
  );
}
