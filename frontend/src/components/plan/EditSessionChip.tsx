import { useNavigation } from "@react-navigation/native";
import { Chip } from "@/components/ui";
import { useGate } from "@/hooks/useGate";

/** Removing one exercise and adding another is a swap, so the same lock holds. */
export function EditSessionChip({ sessionId }: { sessionId: string }) {
  const navigation = useNavigation();
  const gate = useGate();
  return (
    <Chip
      icon="sliders"
      title="Edit session"
      onPress={() => gate.guard("swaps", () => navigation.navigate("EditSession", { sessionId }))}
    />
  );
}
