import { exerciseById } from "@workout/engine/catalog";
import { basisOf, formatLoad, type Advice } from "@workout/engine/progression";
import { isSameWeight } from "@workout/engine/weights";
import { Chip, ChipRow, Stack, Text } from "@/components/ui";
import type { Advised } from "@/hooks/useAdvice";
import { attempt } from "@/stores/attempt";
import { editChoices } from "@/stores/choices";
import { withUnitsAttached } from "./withUnitsAttached";

function otherExerciseLine({ way, exerciseId }: NonNullable<Advice["otherExercise"]>): string {
  const step = way === "easier" ? "An easier" : "A harder";
  return `${step} exercise would suit you better${exerciseId ? `, such as ${exerciseById(exerciseId).name}` : ""}.`;
}

/** In a new rep range, the choice to keep the old weight. It lapses once the exercise is lifted again. */
function KeepWeight({ advice, request: { exercise, adviceState, choices, unit } }: Advised) {
  if (!adviceState || advice.action !== "convert" || !advice.weight) return null;
  if (isSameWeight(advice.weight, adviceState.working)) return null;
  const { date } = basisOf(adviceState);
  const isKept = choices?.keepWeightOf === date;
  return (
    <ChipRow>
      <Chip
        title={`Keep ${formatLoad(exercise, adviceState.working, unit)}`}
        selected={isKept}
        onPress={() => attempt(() => editChoices(exercise.id, isKept ? {} : { keepWeightOf: date }))}
      />
    </ChipRow>
  );
}

/** Why this suggestion, what to load where that differs, and what earns the next step. */
export function AdviceNote(advised: Advised) {
  const { reason, loadReason, nextStep, otherExercise } = advised.advice;
  return (
    <Stack gap="xs">
      <Text>{withUnitsAttached(loadReason ? `${reason} ${loadReason}` : reason)}</Text>
      <Text variant="hint">{withUnitsAttached(nextStep)}</Text>
      {otherExercise && <Text variant="hint">{otherExerciseLine(otherExercise)}</Text>}
      <KeepWeight {...advised} />
    </Stack>
  );
}
