import { View } from "react-native";
import { Card, Icon, Stack, Text } from "@/components/ui";
import { FEATURE_WORDING } from "@/constants/premium";
import { MAX_TIGHT_SCALE } from "@/constants/theme";
import { themedStyles } from "@/hooks/useTheme";
import { PREMIUM_FEATURES } from "@/stores/gate";

const ROWS = [
  ...PREMIUM_FEATURES.map((feature) => ({ name: FEATURE_WORDING[feature].name, isFree: false })),
  ...["Your first week", "Library with text cues", "Your workout history"].map((name) => ({
    name,
    isFree: true,
  })),
];

export function TierTable() {
  const styles = useStyles();
  return (
    <Card>
      <Stack row aria-hidden style={styles.head}>
        <Text
          variant="chip"
          color="muted"
          maxFontSizeMultiplier={MAX_TIGHT_SCALE}
          centered
          style={styles.free}
        >
          Free
        </Text>
        <Text
          variant="chip"
          color="premium"
          maxFontSizeMultiplier={MAX_TIGHT_SCALE}
          centered
          style={styles.premium}
        >
          Premium
        </Text>
      </Stack>
      {ROWS.map(({ name, isFree }) => (
        <Stack
          key={name}
          row
          accessible
          role="group"
          aria-label={`${name}: ${isFree ? "free" : "Premium only"}`}
        >
          <Text style={styles.name}>{name}</Text>
          <View style={styles.free}>
            <Icon name={isFree ? "check" : "minus"} size="small" color="muted" />
          </View>
          <View style={styles.premium}>
            <Icon name="check" size="small" color="premium" />
          </View>
        </Stack>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(() => ({
  head: { justifyContent: "flex-end" },
  name: { flex: 1 },
  free: { width: "16%", alignItems: "center" },
  premium: { width: "29%", alignItems: "center" },
}));
