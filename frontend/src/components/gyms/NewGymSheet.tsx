import type { Equipment } from "@workout/engine/catalog";
import { equipmentFrom, parseGymName, type VisitLength } from "@workout/engine/gyms";
import { useState } from "react";
import { Button, Dialog, InlineError, Sheet, TextField } from "@/components/ui";
import { attempt } from "@/stores/attempt";
import { addGym } from "@/stores/gymEdits";
import { useGyms } from "@/stores/gyms";
import { EquipmentChecklist, FittingCount } from "./EquipmentChecklist";

/** The first that is free is filled in, so that nobody has to type. */
const USUAL_NAMES = ["Hotel", "Home", "Work"];

interface Props {
  /** Also trains there from today. */
  visit?: VisitLength;
  onSaved: () => void;
  onClose: () => void;
}

export function NewGymSheet({ visit, onSaved, onClose }: Props) {
  const gyms = useGyms((state) => state.gyms);
  const [suggested] = useState(() => USUAL_NAMES.find((name) => parseGymName(name, gyms).ok) ?? "");
  const [name, setName] = useState(suggested);
  const [gear, setGear] = useState<readonly Equipment[]>([]);
  const [error, setError] = useState<string | null>(null);
  const [isLeaving, setLeaving] = useState(false);

  async function save() {
    const parsed = parseGymName(name, gyms);
    if (!parsed.ok) setError(parsed.error);
    else if (await attempt(() => addGym({ name: parsed.value, ...equipmentFrom(gear) }, visit))) onSaved();
  }

  return (
    <Sheet
      visible
      title="Add a gym"
      subtitle="Tick what it has. You can list its weights afterwards."
      onClose={() => (name !== suggested || gear.length > 0 ? setLeaving(true) : onClose())}
      footer={
        <>
          {/* The field may have scrolled out of sight. */}
          {error ? <InlineError message={error} /> : <FittingCount gear={gear} />}
          <Button title={visit ? "Train here" : "Save gym"} onPress={save} />
        </>
      }
    >
      <TextField
        label="Name"
        value={name}
        selectTextOnFocus
        onChangeText={(text) => {
          setName(text);
          setError(null);
        }}
      />
      <EquipmentChecklist gear={gear} onChange={setGear} />
      <Dialog
        visible={isLeaving}
        destructive
        title="Discard this gym?"
        confirmTitle="Discard"
        cancelTitle="Keep editing"
        onConfirm={onClose}
        onCancel={() => setLeaving(false)}
      />
    </Sheet>
  );
}
