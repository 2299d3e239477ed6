import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { ElsewhereRow } from "@/components/gyms/Elsewhere";
import { NewGymSheet } from "@/components/gyms/NewGymSheet";
import { equipmentLabel } from "@/components/gyms/wording";
import { Button, Row, RowGroup, Screen } from "@/components/ui";
import { useGyms } from "@/stores/gyms";
import { useProfile } from "@/stores/profile";

export function GymsScreen() {
  const navigation = useNavigation();
  const gyms = useGyms((state) => state.gyms);
  const usualId = useProfile(({ profile }) => profile?.gymId);
  const [isAdding, setAdding] = useState(false);
  const close = () => setAdding(false);
  return (
    <Screen
      title="Your gyms"
      onBack={navigation.goBack}
      footer={<Button title="Add a gym" icon="plus" onPress={() => setAdding(true)} />}
    >
      <RowGroup footer="Your plan is made for your usual gym. Each gym has its own equipment and weights.">
        {gyms.map((gym) => (
          <Row
            key={gym.id}
            title={gym.name}
            subtitle={equipmentLabel(gym)}
            value={gym.id === usualId ? "Usual" : undefined}
            onPress={() => navigation.navigate("Gym", { gymId: gym.id })}
          />
        ))}
      </RowGroup>
      <ElsewhereRow />
      {isAdding && <NewGymSheet onSaved={close} onClose={close} />}
    </Screen>
  );
}
