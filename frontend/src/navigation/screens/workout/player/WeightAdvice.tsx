import { formatLoad, type NextSet } from "@workout/engine/progression";
import { isSameWeight, type Weight } from "@workout/engine/weights";
import { withUnitsAttached } from "@/components/progression/withUnitsAttached";
import { Chip, ChipRow, Text } from "@/components/ui";
import type { Advised } from "@/hooks/useAdvice";

interface Props extends Advised {
  next: NextSet;
  /** The weight in the field. */
  weight: Weight | null;
  hasStarted: boolean;
  /** With no weight, the field goes back to the one that it was given. */
  onChoose: (weight?: Weight) => void;
}

/** Under the weight: one line on why it is not the suggestion or the last set's, and the other weights a tap away. */
export function WeightAdvice({
  advice,
  request: { exercise, unit },
  next,
  weight,
  hasStarted,
  onChoose,
}: Props) {
  const { firstWeight, loadReason } = advice;
  const offers = hasStarted || !firstWeight ? next.options : [firstWeight];
  const suggested =
    advice.weight && loadReason && `Suggested ${formatLoad(exercise, advice.weight, unit)}. ${loadReason}`;
  const line = next.note ?? (hasStarted ? null : suggested);
  return (
    <>
      {line ? (
        <Text variant="hint" color="ink" role="status">
          {withUnitsAttached(line)}
        </Text>
      ) : null}
      {offers.length > 0 && (
        <ChipRow>
          {offers.map((offer) => {
            const selected = weight !== null && isSameWeight(weight, offer.weight);
            return (
              <Chip
                key={offer.label}
                title={offer.label}
                selected={selected}
                onPress={() => onChoose(selected ? undefined : offer.weight)}
              />
            );
          })}
        </ChipRow>
      )}
    </>
  );
}
