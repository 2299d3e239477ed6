import type { ReactNode } from "react";
import { View } from "react-native";
import { nounFor } from "@/constants/labels";
import { themedStyles } from "@/hooks/useTheme";
import { Text } from "./Text";

/** A bare number needs a `noun`, in the singular, so that its name always agrees with it. */
type Props =
  | { noun: string; value: number; label?: never; unit?: never }
  | { label: string; value: number; unit: string; noun?: never }
  | { label: string; value: string; unit?: string; noun?: never };

/** A figure over its name. */
export function Metric({ label, noun, value, unit }: Props) {
  return (
    <View accessible style={useStyles().metric}>
      <Text variant="metric">
        {value}
        {unit ? <Text variant="chip" color="muted">{` ${unit}`}</Text> : null}
      </Text>
      <Text variant="hint">{noun === undefined ? label : nounFor(value, noun)}</Text>
    </View>
  );
}

/** Figures side by side, which wrap before their words would. */
export function MetricRow({ children }: { children: ReactNode }) {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = themedStyles(({ space }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  metric: { flexGrow: 1, gap: space.xxs },
}));
