import type { Unit } from "@workout/engine/profile";
import { MOST_LISTED, parsePiece } from "@workout/engine/weights";
import { useState } from "react";
import { Chip, ChipRow, Dialog, Section, TextField } from "@/components/ui";
import { showToast } from "@/stores/toast";

interface Props {
  name: string;
  unit: Unit;
  sizes: number[];
  chosen: number[];
  onToggle: (weight: number) => unknown;
}

/** Common sizes to tick, and any other to type. */
export function WeightPicker({ name, unit, sizes, chosen, onToggle }: Props) {
  const [typed, setTyped] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const weights = [...new Set([...sizes, ...chosen])].sort((a, b) => a - b);

  function toggle(weight: number) {
    if (chosen.length < MOST_LISTED || chosen.includes(weight)) onToggle(weight);
    else showToast(`The list holds ${MOST_LISTED} weights.`);
  }

  function type(text: string | null) {
    setTyped(text);
    setError(null);
  }

  function add() {
    const parsed = parsePiece(typed ?? "", unit);
    if (!parsed.ok) return setError(parsed.error);
    if (!chosen.includes(parsed.value)) toggle(parsed.value);
    type(null);
  }

  return (
    <Section title={`${name} (${unit})`}>
      <ChipRow>
        {weights.map((weight) => (
          <Chip
            key={weight}
            title={String(weight)}
            label={`${name} ${weight} ${unit}`}
            selected={chosen.includes(weight)}
            onPress={() => toggle(weight)}
          />
        ))}
        <Chip icon="plus" title="Other" label={`${name}, other weight`} onPress={() => type("")} />
      </ChipRow>
      <Dialog
        visible={typed !== null}
        title={name}
        confirmTitle="Add"
        onConfirm={add}
        onCancel={() => type(null)}
      >
        <TextField
          label={`Weight (${unit})`}
          autoFocus
          inputMode="decimal"
          value={typed ?? ""}
          error={error}
          onChangeText={type}
          onSubmitEditing={add}
        />
      </Dialog>
    </Section>
  );
}
