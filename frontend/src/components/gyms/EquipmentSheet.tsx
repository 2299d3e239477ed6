import type { Equipment } from "@workout/engine/catalog";
import { equipmentFrom, type GymEquipment } from "@workout/engine/gyms";
import { useState } from "react";
import { Button, Sheet } from "@/components/ui";
import { EquipmentChecklist, FittingCount } from "./EquipmentChecklist";

interface Props {
  initial: readonly Equipment[];
  /** Called just after `onClose`. */
  onSave: (equipment: GymEquipment) => unknown;
  onClose: () => void;
}

export function EquipmentSheet({ initial, onSave, onClose }: Props) {
  const [gear, setGear] = useState(initial);
  function save() {
    onClose();
    return onSave(equipmentFrom(gear));
  }
  return (
    <Sheet
      visible
      title="Tick what you have"
      subtitle="A barbell comes with its rack, and a bench adjusts."
      onClose={onClose}
      footer={
        <>
          <FittingCount gear={gear} />
          <Button title="Use this equipment" onPress={save} />
        </>
      }
    >
      <EquipmentChecklist gear={gear} onChange={setGear} />
    </Sheet>
  );
}
