import type { WorkoutSet } from "@workout/engine/workout";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { Icon, Text } from "@/components/ui";
import { themedStyles } from "@/hooks/useTheme";
import { now } from "@/services/clock";

const SHOWN_MS = 400;

/**
 * Shows for a moment that a set is saved, in place of the buttons. The second half of a double tap then
 * lands here, and not on the next set or on Finish.
 */
export function JustLogged({ set, children }: { set: WorkoutSet; children: ReactNode }) {
  const styles = useStyles();
  const [isFresh, setFresh] = useState(() => Math.abs(now() - set.loggedAt) < 2 * SHOWN_MS);
  useEffect(() => {
    const passing = setTimeout(() => setFresh(false), SHOWN_MS);
    return () => clearTimeout(passing);
  }, []);
  if (!isFresh) return children;
  return (
    <View role="status" style={styles.notice}>
      <Icon name="check" color="live" />
      <Text variant="label">{set.status === "done" ? "Set saved" : "Set skipped"}</Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius, size }) => ({
  notice: {
    minHeight: size.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    borderRadius: radius.button,
    backgroundColor: colors.liveTint,
  },
}));
