import { useNavigation } from "@react-navigation/native";
import { UNITS } from "@workout/engine/profile";
import { listsAnything, noOwnEquipment, type OwnEquipment } from "@workout/engine/weights";
import { useState } from "react";
import { Button, Chip, ChipRow, Dialog, Screen, Section, Text } from "@/components/ui";
import { UNIT_LABELS } from "@/constants/labels";
import { attempt } from "@/stores/attempt";
import { ownEquipment } from "@/stores/advice";
import { useUnit } from "@/stores/profile";
import { PlateCounts } from "./PlateCounts";
import { COMMON_SIZES } from "./sizes";
import { WeightPicker } from "./WeightPicker";

const toggled = (list: number[], value: number) =>
  list.includes(value) ? list.filter((other) => other !== value) : [...list, value];

export function OwnEquipmentScreen() {
  const navigation = useNavigation();
  const stored = ownEquipment.useValue();
  const profileUnit = useUnit();
  const [firstUnit, setFirstUnit] = useState(profileUnit);
  const [isClearing, setClearing] = useState(false);
  const hasList = listsAnything(stored);
  const unit = hasList ? stored.unit : firstUnit;
  const sizes = COMMON_SIZES[unit];

  const change = (edit: (own: OwnEquipment) => Partial<OwnEquipment>) =>
    attempt(() => ownEquipment.edit((own) => ({ ...own, ...edit(own), unit })));

  return (
    <Screen title="Your weights" onBack={navigation.goBack}>
      <Text color="muted">
        List what you own, and each suggestion becomes a load that you can make. Leave a section empty if you
        have a full rack.
      </Text>
      <Section title="Marked in">
        <ChipRow>
          {UNITS.map((option) => (
            <Chip
              key={option}
              role="radio"
              title={UNIT_LABELS[option]}
              selected={option === unit}
              disabled={hasList && option !== unit}
              onPress={() => setFirstUnit(option)}
            />
          ))}
        </ChipRow>
      </Section>
      <WeightPicker
        name="Bar"
        unit={unit}
        sizes={sizes.bars}
        chosen={stored.bar === null ? [] : [stored.bar]}
        onToggle={(bar) => change((own) => ({ bar: own.bar === bar ? null : bar }))}
      />
      <PlateCounts
        unit={unit}
        sizes={sizes.plates}
        plates={stored.plates}
        onChange={(edit) => change((own) => ({ plates: edit(own.plates) }))}
      />
      <WeightPicker
        name="Dumbbells"
        unit={unit}
        sizes={sizes.dumbbells}
        chosen={stored.dumbbells}
        onToggle={(weight) => change((own) => ({ dumbbells: toggled(own.dumbbells, weight) }))}
      />
      <WeightPicker
        name="Kettlebells"
        unit={unit}
        sizes={sizes.kettlebells}
        chosen={stored.kettlebells}
        onToggle={(weight) => change((own) => ({ kettlebells: toggled(own.kettlebells, weight) }))}
      />
      {hasList && <Button title="Clear the list" variant="secondary" onPress={() => setClearing(true)} />}
      <Dialog
        visible={isClearing}
        destructive
        title="Clear your weights?"
        message="Suggestions will assume a full rack again."
        confirmTitle="Clear"
        onCancel={() => setClearing(false)}
        onConfirm={() => {
          setClearing(false);
          void change(() => noOwnEquipment(unit));
        }}
      />
    </Screen>
  );
}
