import type { Exercise } from "@workout/engine/catalog";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ExerciseStill } from "@/components/ExerciseStill";
import { Text, Touchable } from "@/components/ui";
import { themedStyles } from "@/hooks/useTheme";

interface Props {
  exercise: Exercise;
  label: string;
  onPress: () => unknown;
  /** A second control, beside the row's own target. */
  action?: ReactNode;
  /** The lines under the name. */
  children: ReactNode;
}

export function ExerciseRow({ exercise, label, onPress, action, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Touchable label={label} onPress={onPress} style={styles.target}>
        <ExerciseStill exerciseId={exercise.id} />
        <View style={styles.words}>
          <Text variant="row">{exercise.name}</Text>
          {children}
        </View>
      </Touchable>
      {action}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: { flexDirection: "row", alignItems: "center", paddingRight: space.xs },
  target: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.sm + space.xxs,
    paddingLeft: space.sm + space.xxs,
  },
  words: { flex: 1, gap: space.xxs },
}));
