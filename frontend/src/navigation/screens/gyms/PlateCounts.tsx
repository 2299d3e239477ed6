import type { Unit } from "@workout/engine/profile";
import { MOST_PAIRS, type Plates } from "@workout/engine/weights";
import { IconButton, Row, RowGroup, Stack } from "@/components/ui";
import { counted } from "@/constants/labels";

interface Props {
  unit: Unit;
  sizes: number[];
  plates: Plates;
  onChange: (edit: (plates: Plates) => Plates) => unknown;
}

const pairsOf = (plates: Plates, weight: number) =>
  plates.find((plate) => plate.weight === weight)?.pairs ?? 0;

const withPairs = (weight: number, change: number) => (plates: Plates) =>
  [
    ...plates.filter((plate) => plate.weight !== weight),
    { weight, pairs: Math.min(MOST_PAIRS, pairsOf(plates, weight) + change) },
  ].filter(({ pairs }) => pairs > 0);

export function PlateCounts({ unit, sizes, plates, onChange }: Props) {
  return (
    <RowGroup title={`Plates (${unit})`} footer="Count pairs: one plate for each end of the bar.">
      {sizes.map((weight) => {
        const pairs = pairsOf(plates, weight);
        const name = `${weight} ${unit}`;
        return (
          <Row
            key={weight}
            title={name}
            value={pairs > 0 ? counted(pairs, "pair") : undefined}
            trailing={
              <Stack row gap="xs">
                <IconButton
                  repeatable
                  icon="minus"
                  label={`Fewer ${name} plates`}
                  disabled={pairs === 0}
                  onPress={() => onChange(withPairs(weight, -1))}
                />
                <IconButton
                  repeatable
                  icon="plus"
                  label={`More ${name} plates`}
                  disabled={pairs === MOST_PAIRS}
                  onPress={() => onChange(withPairs(weight, 1))}
                />
              </Stack>
            }
          />
        );
      })}
    </RowGroup>
  );
}
