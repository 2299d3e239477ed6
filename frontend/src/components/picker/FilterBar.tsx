import { EQUIPMENT, MUSCLES } from "@workout/engine/catalog";
import { useState } from "react";
import { Chip, ChipRow, IconButton, Sheet, Stack, TextField } from "@/components/ui";
import { EQUIPMENT_LABELS, GYM_LABELS, MUSCLE_LABELS } from "@/constants/labels";
import { themedStyles } from "@/hooks/useTheme";
import type { EquipmentFilter, ExerciseFilter } from "./sections";

const LONGEST_QUERY = 80;
const EQUIPMENT_FILTERS = [null, "free_weights", ...EQUIPMENT] as const;
const FILTER_LABELS = { ...EQUIPMENT_LABELS, free_weights: GYM_LABELS.free_weights };

const labelOf = (equipment: EquipmentFilter | null) =>
  equipment ? FILTER_LABELS[equipment] : "Any equipment";

interface Props {
  filter: ExerciseFilter;
  onChange: (filter: ExerciseFilter) => void;
}

export function FilterBar({ filter, onChange }: Props) {
  const styles = useStyles();
  const [isChoosingEquipment, setChoosingEquipment] = useState(false);
  const change = (part: Partial<ExerciseFilter>) => onChange({ ...filter, ...part });
  const hasActiveRow = filter.equipment !== null || filter.muscle !== null;
  const equipmentChip = (
    <Chip
      icon="sliders"
      role="button"
      title={filter.equipment ? labelOf(filter.equipment) : "Equipment"}
      label={`Filter by equipment, ${labelOf(filter.equipment)}`}
      selected={filter.equipment !== null}
      onPress={() => setChoosingEquipment(true)}
    />
  );

  return (
    <Stack gap="xs" style={styles.bar}>
      <TextField
        label="Search exercises"
        hideLabel
        icon="search"
        placeholder="Search exercises"
        value={filter.query}
        onChangeText={(query) => change({ query })}
        maxLength={LONGEST_QUERY}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
          filter.query !== "" && (
            <IconButton icon="x" label="Clear search" variant="plain" onPress={() => change({ query: "" })} />
          )
        }
      />
      {/* A filter that is on stands outside the scrolling row, so that it is never out of sight. */}
      {hasActiveRow && (
        <ChipRow>
          {equipmentChip}
          {filter.muscle && (
            <Chip
              icon="x"
              title={MUSCLE_LABELS[filter.muscle]}
              selected
              onPress={() => change({ muscle: null })}
            />
          )}
        </ChipRow>
      )}
      {!filter.muscle && (
        <ChipRow scrolls>
          {!hasActiveRow && equipmentChip}
          {MUSCLES.map((muscle) => (
            <Chip
              key={muscle}
              title={MUSCLE_LABELS[muscle]}
              selected={false}
              onPress={() => change({ muscle })}
            />
          ))}
        </ChipRow>
      )}
      <Sheet visible={isChoosingEquipment} title="Equipment" onClose={() => setChoosingEquipment(false)}>
        <ChipRow>
          {EQUIPMENT_FILTERS.map((equipment) => (
            <Chip
              key={equipment}
              role="radio"
              title={labelOf(equipment)}
              selected={filter.equipment === equipment}
              onPress={() => {
                change({ equipment });
                setChoosingEquipment(false);
              }}
            />
          ))}
        </ChipRow>
      </Sheet>
    </Stack>
  );
}

const useStyles = themedStyles(({ space }) => ({
  bar: { paddingHorizontal: space.gutter, paddingTop: space.md },
}));
