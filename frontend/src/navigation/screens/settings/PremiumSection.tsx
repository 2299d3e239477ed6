import { useNavigation } from "@react-navigation/native";
import { format } from "date-fns/format";
import { Row, RowGroup } from "@/components/ui";
import { PLAN_LABELS } from "@/constants/premium";
import { usePremium } from "@/stores/premium";
import { showToast } from "@/stores/toast";
import { useRestore } from "../premium/useRestore";

export function PremiumSection() {
  const navigation = useNavigation();
  const granted = usePremium((premium) => premium.granted);
  const { isRestoring, restore } = useRestore(showToast);
  const details = [
    granted?.productId && PLAN_LABELS[granted.productId],
    granted?.expiresAt && `paid until ${format(granted.expiresAt, "d MMM yyyy")}`,
    granted?.id === "backend" && "through your account",
  ];

  return (
    <RowGroup
      title="Premium"
      footer={granted ? "Change or cancel it in the App Store or Google Play account that paid." : undefined}
    >
      {granted ? (
        <Row icon="check-circle" title="Premium is active" subtitle={details.filter(Boolean).join(", ")} />
      ) : (
        <Row
          icon="unlock"
          title="Get Premium"
          subtitle="Your full plan, videos, swaps and charts"
          onPress={() => navigation.navigate("Paywall", {})}
        />
      )}
      <Row
        icon="refresh-cw"
        title={isRestoring ? "Restoring…" : "Restore purchases"}
        trailing={null}
        disabled={isRestoring}
        onPress={restore}
      />
    </RowGroup>
  );
}
