import { useNavigation } from "@react-navigation/native";
import type { PlanSession } from "@workout/engine/plan";
import { useGate } from "@/hooks/useGate";

/** Opens a session's preview, or the paywall when its week is locked. */
export function useOpenSession(): (session: PlanSession) => void {
  const navigation = useNavigation();
  const gate = useGate();
  return (session) =>
    gate.isSessionLocked(session)
      ? gate.openPaywall("plan")
      : navigation.navigate("SessionPreview", { sessionId: session.id });
}
