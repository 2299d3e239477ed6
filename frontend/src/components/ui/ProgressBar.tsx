import { View } from "react-native";
import type { ColorName } from "@/constants/theme";
import { themedStyles, useTheme } from "@/hooks/useTheme";

interface Props {
  /** From 0 to 1. */
  value: number;
  label: string;
  color?: ColorName;
}

export function ProgressBar({ value, label, color = "ink" }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const percent = Math.min(1, Math.max(0, value)) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, size, radius }) => ({
  track: { height: size.bar, borderRadius: radius.pill, backgroundColor: colors.hairline },
  done: { height: size.bar, borderRadius: radius.pill },
}));
