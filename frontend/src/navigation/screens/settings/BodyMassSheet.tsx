import { useState } from "react";
import { Button, Sheet, Text, TextField } from "@/components/ui";
import { attempt } from "@/stores/attempt";
import type { StoredProfile } from "@/stores/profile";
import { editProfile } from "@/stores/profileEdits";
import { parseBodyMass, shownBodyMass } from "./bodyMass";

export function BodyMassSheet({ profile, onClose }: { profile: StoredProfile; onClose: () => void }) {
  const { bodyMassKg, unit } = profile;
  const [text, setText] = useState(bodyMassKg === null ? "" : shownBodyMass(bodyMassKg, unit));
  const [error, setError] = useState<string | null>(null);

  async function save() {
    const parsed = parseBodyMass(text, unit);
    if (!parsed.ok) return setError(parsed.error);
    if (await attempt(() => editProfile({ bodyMassKg: parsed.value }))) onClose();
  }

  return (
    <Sheet
      visible
      title="Body mass"
      subtitle="Optional. It is used only to estimate the calories of a workout."
      onClose={onClose}
      footer={<Button title="Save" onPress={save} />}
    >
      <TextField
        label={`Body mass in ${unit}`}
        hideLabel
        hint="Leave it empty to use a typical figure."
        inputMode="decimal"
        autoFocus
        value={text}
        error={error}
        trailing={<Text color="muted">{unit}</Text>}
        onChangeText={(typed) => {
          setText(typed);
          setError(null);
        }}
        onSubmitEditing={() => void save()}
      />
    </Sheet>
  );
}
