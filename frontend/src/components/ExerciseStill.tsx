import { Image, View } from "react-native";
import { themedStyles } from "@/hooks/useTheme";
import { stills } from "../../assets/stills";
import { Icon } from "./ui";

/** The small picture on an exercise's row. Decoration: the row names the exercise. */
export function ExerciseStill({ exerciseId }: { exerciseId: string }) {
  const styles = useStyles();
  const still = stills[exerciseId];
  return (
    <View aria-hidden style={styles.ground}>
      {still === undefined ? (
        <Icon name="activity" color="muted" />
      ) : (
        <Image source={still} style={styles.still} />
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
  still: { width: size.still, height: size.still },
}));
