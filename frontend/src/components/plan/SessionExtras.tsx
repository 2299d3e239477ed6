import { cardioSeconds, type PlanSession } from "@workout/engine/plan";
import { PremiumBadge } from "@/components/premium/PremiumLock";
import { Row, RowGroup } from "@/components/ui";
import { CARDIO_LABELS, FOCUS_LABELS } from "@/constants/labels";
import { useGate } from "@/hooks/useGate";
import { useProfile } from "@/stores/profile";

/** The session's intervals, and the focus and cardio that the trainee chose but has not unlocked. */
export function SessionExtras({ session: { cardio, status } }: { session: PlanSession }) {
  const gate = useGate();
  const profile = useProfile((state) => state.profile);
  const locked: { feature: "focus" | "cardio"; title: string }[] = [];
  if (profile && status === "planned") {
    if (profile.focusAreas.length > 0 && gate.isLocked("focus")) {
      const areas = profile.focusAreas.map((area) => FOCUS_LABELS[area]).join(", ");
      locked.push({ feature: "focus", title: `Focus: ${areas}` });
    }
    if (profile.cardioType !== "none" && gate.isLocked("cardio"))
      locked.push({ feature: "cardio", title: `${CARDIO_LABELS[profile.cardioType]} intervals` });
  }
  return (
    <>
      {cardio && (
        <RowGroup title="Cardio">
          <Row
            icon="heart"
            title={`${CARDIO_LABELS[cardio.type]} intervals`}
            subtitle={`${cardio.rounds} × ${cardio.workSec} s hard, ${cardio.restSec} s easy`}
            value={`${Math.round(cardioSeconds(cardio) / 60)} min`}
          />
        </RowGroup>
      )}
      {locked.length > 0 && (
        <RowGroup title="Saved for Premium">
          {locked.map(({ feature, title }) => (
            <Row
              key={feature}
              title={title}
              label={`${title}, unlock with Premium`}
              trailing={<PremiumBadge />}
              onPress={() => gate.openPaywall(feature)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
