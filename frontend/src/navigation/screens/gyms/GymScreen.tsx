import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { parseGymName, type Gym } from "@workout/engine/gyms";
import { gearOf } from "@workout/engine/profile";
import { listsAnything } from "@workout/engine/weights";
import { useState } from "react";
import { EquipmentSheet } from "@/components/gyms/EquipmentSheet";
import { equipmentLabel } from "@/components/gyms/wording";
import { Dialog, Row, RowGroup, Screen, TextField } from "@/components/ui";
import { attempt } from "@/stores/attempt";
import { equipGym, makeUsualGym, removeGym, renameGym } from "@/stores/gymEdits";
import { useGym, useGyms } from "@/stores/gyms";
import { useProfile } from "@/stores/profile";
import { showToast } from "@/stores/toast";

export function GymScreen({ route }: StaticScreenProps<{ gymId: string }>) {
  const gym = useGym(route.params.gymId);
  return gym ? <GymDetails gym={gym} /> : null;
}

function GymDetails({ gym }: { gym: Gym }) {
  const navigation = useNavigation();
  const isUsual = useProfile(({ profile }) => profile?.gymId === gym.id);
  const [asking, setAsking] = useState<"name" | "equipment" | "usual" | "delete" | null>(null);
  const close = () => setAsking(null);

  async function makeUsual() {
    close();
    if (await attempt(() => makeUsualGym(gym.id))) showToast(`Your plan now fits ${gym.name}.`);
  }

  async function remove() {
    close();
    if (await attempt(() => removeGym(gym.id))) navigation.goBack();
  }

  return (
    <Screen title={gym.name} overline={isUsual ? "Your usual gym" : "Gym"} onBack={navigation.goBack}>
      <RowGroup
        footer={
          isUsual
            ? "When its equipment changes, your plan keeps every exercise that still fits. To bring in new equipment at once, regenerate on the Plan tab."
            : undefined
        }
      >
        <Row title="Name" value={gym.name} onPress={() => setAsking("name")} />
        <Row title="Equipment" value={equipmentLabel(gym)} onPress={() => setAsking("equipment")} />
        <Row
          title="Weights"
          value={listsAnything(gym.weights) ? "Listed" : "A full rack"}
          onPress={() => navigation.navigate("GymWeights", { gymId: gym.id })}
        />
      </RowGroup>
      {!isUsual && (
        <RowGroup>
          <Row icon="home" title="Make it my usual gym" onPress={() => setAsking("usual")} />
          <Row icon="trash-2" title="Delete this gym" destructive onPress={() => setAsking("delete")} />
        </RowGroup>
      )}
      {asking === "name" && <RenameDialog gym={gym} onClose={close} />}
      {asking === "equipment" && (
        <EquipmentSheet
          initial={gearOf(gym)}
          onSave={(equipment) => attempt(() => equipGym(gym.id, equipment))}
          onClose={close}
        />
      )}
      <Dialog
        visible={asking === "usual"}
        title={`Plan for ${gym.name}?`}
        message="Your plan keeps every exercise that fits there, and replaces the rest. For a day or a week, use “Somewhere else” on Today."
        confirmTitle="Make it usual"
        onConfirm={makeUsual}
        onCancel={close}
      />
      <Dialog
        visible={asking === "delete"}
        destructive
        title={`Delete ${gym.name}?`}
        message="Its equipment and weights go. The workouts that you did there stay."
        confirmTitle="Delete"
        onConfirm={remove}
        onCancel={close}
      />
    </Screen>
  );
}

function RenameDialog({ gym, onClose }: { gym: Gym; onClose: () => void }) {
  const gyms = useGyms((state) => state.gyms);
  const [name, setName] = useState(gym.name);
  const [error, setError] = useState<string | null>(null);

  async function save() {
    const others = gyms.filter(({ id }) => id !== gym.id);
    const parsed = parseGymName(name, others);
    if (!parsed.ok) setError(parsed.error);
    else if (await attempt(() => renameGym(gym.id, parsed.value))) onClose();
  }

  return (
    <Dialog visible title="Rename this gym" confirmTitle="Save" onConfirm={save} onCancel={onClose}>
      <TextField
        label="Name"
        autoFocus
        selectTextOnFocus
        value={name}
        error={error}
        onChangeText={(text) => {
          setName(text);
          setError(null);
        }}
        onSubmitEditing={() => void save()}
      />
    </Dialog>
  );
}
