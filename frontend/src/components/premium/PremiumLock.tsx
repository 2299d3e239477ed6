import { Badge, Icon, Stack, Text, Touchable, useIsCramped } from "@/components/ui";
import { FEATURE_WORDING } from "@/constants/premium";
import { useGate } from "@/hooks/useGate";
import { themedStyles } from "@/hooks/useTheme";
import type { PremiumFeature } from "@/stores/gate";

/** Marks a row or button whose tap opens the paywall. */
export const PremiumBadge = () =>
  useIsCramped() ? (
    <Icon name="lock" color="premium" />
  ) : (
    <Badge title="Premium" tone="premium" icon="lock" />
  );

interface Props {
  feature: PremiumFeature;
  /** In place of the feature's own name and pitch. */
  title?: string;
  message?: string;
}

/** A card that stands in the place of locked content, and opens the paywall. */
export function PremiumLock({ feature, title, message }: Props) {
  const { openPaywall } = useGate();
  const styles = useStyles();
  const { name, pitch } = FEATURE_WORDING[feature];
  return (
    <Touchable
      label={`${title ?? name}, unlock with Premium`}
      onPress={() => openPaywall(feature)}
      style={styles.card}
    >
      <PremiumBadge />
      <Stack gap="xs">
        <Text variant="label" centered>
          {title ?? name}
        </Text>
        <Text color="muted" centered>
          {message ?? pitch}
        </Text>
      </Stack>
      <Text variant="row" color="premium">
        Unlock with Premium
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, space, radius, border }) => ({
  card: {
    alignItems: "center",
    gap: space.md,
    padding: space.gutter,
    borderRadius: radius.card,
    borderWidth: border.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
