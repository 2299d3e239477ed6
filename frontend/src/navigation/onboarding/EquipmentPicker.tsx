import type { GymEquipment } from "@workout/engine/gyms";
import { gearOf } from "@workout/engine/profile";
import { useState } from "react";
import { EquipmentSheet } from "@/components/gyms/EquipmentSheet";
import { equipmentLabel } from "@/components/gyms/wording";
import { OptionCard, Stack } from "@/components/ui";
import { QUESTIONS } from "./questions";

interface Props extends Partial<GymEquipment> {
  onChange: (equipment: GymEquipment) => void;
}

/** A preset takes one tap, and the checklist is behind the last card. */
export function EquipmentPicker({ equipment, gear, onChange }: Props) {
  const [isListing, setListing] = useState(false);
  const { name, choices } = QUESTIONS.equipment;
  return (
    <Stack role="radiogroup" aria-label={name}>
      {choices.map(({ value, ...card }) => (
        <OptionCard
          key={value}
          {...card}
          selected={value === equipment && !gear}
          onPress={() => onChange({ equipment: value, gear: undefined })}
        />
      ))}
      <OptionCard
        title="Choose my equipment"
        hint={
          equipment && gear ? equipmentLabel({ equipment, gear }) : "Bands, a pull-up bar, or nothing at all"
        }
        icon="check-square"
        selected={!!gear}
        onPress={() => setListing(true)}
      />
      {isListing && (
        <EquipmentSheet
          initial={equipment ? gearOf({ equipment, gear }) : []}
          onSave={onChange}
          onClose={() => setListing(false)}
        />
      )}
    </Stack>
  );
}
