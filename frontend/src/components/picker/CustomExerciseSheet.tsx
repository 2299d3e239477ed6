import {
  asExercise,
  customExerciseId,
  EQUIPMENT,
  MUSCLES,
  type CustomExercise,
  type Exercise,
} from "@workout/engine/catalog";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { Segments } from "@/components/plan/Segments";
import {
  Button,
  Card,
  Chip,
  ChipRow,
  Dialog,
  InlineError,
  Section,
  Sheet,
  TextField,
  ToggleRow,
} from "@/components/ui";
import { EQUIPMENT_LABELS, LOAD_TYPE_LABELS, MUSCLE_LABELS } from "@/constants/labels";
import { attempt } from "@/stores/attempt";
import { isInUse, readCustomName, saveCustomExercise } from "@/stores/customExerciseEdits";

const LOAD_TYPES = (["external", "bodyweight", "assisted"] as const).map((value) => ({
  value,
  title: LOAD_TYPE_LABELS[value],
}));

interface Props {
  /** With an id, that exercise is edited. */
  initial: Partial<CustomExercise>;
  /** What the exercise must be like to serve where it is being made. */
  accepts?: (exercise: Exercise) => boolean;
  onSaved?: (exercise: Exercise) => unknown;
  onClose: () => void;
}

export function CustomExerciseSheet({ initial, accepts, onSaved, onClose }: Props) {
  const [start] = useState<CustomExercise>(() => ({
    id: customExerciseId(randomUUID()),
    name: "",
    muscle: null,
    equipment: "machine",
    loadType: "external",
    timed: false,
    ...initial,
  }));
  const [custom, setCustom] = useState(start);
  const [isTried, setTried] = useState(false);
  const [isLeaving, setLeaving] = useState(false);
  const change = (part: Partial<CustomExercise>) => setCustom({ ...custom, ...part });
  const name = readCustomName(custom);
  const fits = accepts?.(asExercise(custom)) ?? true;

  async function save() {
    setTried(true);
    if (!name.ok || !custom.muscle || !fits) return;
    const saved = { ...custom, name: name.value };
    if (!(await attempt(() => saveCustomExercise(saved)))) return;
    onClose();
    await onSaved?.(asExercise(saved));
  }

  const problem = !name.ok
    ? name.error
    : !custom.muscle
      ? "Choose the muscle that it works most."
      : !fits
        ? `It must be counted in ${custom.timed ? "reps" : "seconds"} to go here.`
        : null;
  return (
    <Sheet
      visible
      title={initial.id ? "Edit exercise" : "Your own exercise"}
      subtitle="It gets history and advice, but no video."
      onClose={() => (custom === start ? onClose() : setLeaving(true))}
      footer={
        <>
          {isTried && problem ? <InlineError message={problem} /> : null}
          <Button title="Save exercise" onPress={save} />
        </>
      }
    >
      <TextField
        label="Name"
        value={custom.name}
        autoCapitalize="words"
        onChangeText={(text) => change({ name: text })}
      />
      <Section title="Kind of load">
        <Segments
          label="Kind of load"
          options={LOAD_TYPES}
          value={custom.loadType}
          onChange={(loadType) => change({ loadType })}
        />
        {/* What was logged as reps cannot become seconds. */}
        {!isInUse(custom.id) && (
          <Card variant="flush">
            <ToggleRow
              title="Counted in seconds"
              value={custom.timed}
              onChange={(timed) => change({ timed })}
            />
          </Card>
        )}
      </Section>
      <Section title="Lead muscle">
        <ChipRow>
          {MUSCLES.map((muscle) => (
            <Chip
              key={muscle}
              role="radio"
              title={MUSCLE_LABELS[muscle]}
              selected={custom.muscle === muscle}
              onPress={() => change({ muscle })}
            />
          ))}
        </ChipRow>
      </Section>
      <Section title="Equipment">
        <ChipRow>
          {EQUIPMENT.map((equipment) => (
            <Chip
              key={equipment}
              role="radio"
              title={EQUIPMENT_LABELS[equipment]}
              selected={custom.equipment === equipment}
              onPress={() =>
                change(equipment === "bodyweight" ? { equipment, loadType: "bodyweight" } : { equipment })
              }
            />
          ))}
        </ChipRow>
      </Section>
      <Dialog
        visible={isLeaving}
        destructive
        title="Leave without saving?"
        confirmTitle="Leave"
        cancelTitle="Keep editing"
        onConfirm={onClose}
        onCancel={() => setLeaving(false)}
      />
    </Sheet>
  );
}
