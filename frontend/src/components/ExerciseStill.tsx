import { isCustomId } from "@workout/engine/catalog";
import { View } from "react-native";
import { Icon, useIsCramped } from "@/components/ui";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { StillImage } from "./still/StillImage";

/** The small picture on an exercise's row. Decoration: the row names the exercise. */
export function ExerciseStill({ exerciseId }: { exerciseId: string }) {
  const styles = useStyles();
  const { size } = useTheme();
  if (useIsCramped()) return null;
  return (
    <View aria-hidden style={styles.ground}>
      {isCustomId(exerciseId) ? (
        <Icon name="user" color="muted" />
      ) : (
        <StillImage exerciseId={exerciseId} size={size.still} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, size, radius }) => ({
  ground: {
    width: size.still,
    height: size.still,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.row,
    backgroundColor: colors.fill,
  },
}));
