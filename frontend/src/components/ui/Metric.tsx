import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "@/hooks/useTheme";
import { Text } from "./Text";

interface Props {
  label: string;
  value: string | number;
  unit?: string;
}

/** A figure over its name. */
export function Metric({ label, value, unit }: Props) {
  return (
    <View accessible style={useStyles().metric}>
      <Text variant="metric">
        {value}
        {unit ? <Text variant="chip" color="muted">{` ${unit}`}</Text> : null}
      </Text>
      <Text variant="hint">{label}</Text>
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
