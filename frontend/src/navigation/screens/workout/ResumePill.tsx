import { useIsFocused, useNavigation, useNavigationState } from "@react-navigation/native";
import { View } from "react-native";
import { Icon, Stack, Text, Touchable, useIsCramped } from "@/components/ui";
import { counted } from "@/constants/labels";
import { useNow } from "@/hooks/useNow";
import { themedStyles } from "@/hooks/useTheme";
import { exerciseOf } from "@/stores/customExercises";
import { clockTime, secondsUntil } from "@/utils/timeLabels";
import { useOpenWorkout } from "./useOpenWorkout";

function RestLeft({ endsAt }: { endsAt: number }) {
  const left = secondsUntil(endsAt, useNow());
  return left > 0 ? (
    <Text variant="metric" color="onInk">
      {clockTime(left)}
    </Text>
  ) : null;
}

/** The way back to an open workout, above the tabs. */
export function ResumePill() {
  const styles = useStyles();
  const navigation = useNavigation();
  const workout = useOpenWorkout();
  const isCramped = useIsCramped();
  const isCovered = !useIsFocused();
  // Today has its own way back.
  const isOnToday = useNavigationState(({ routes, index }) => routes[index]?.name === "Today");
  if (!workout || isCovered || isOnToday) return null;
  const { open, setCount, current } = workout;
  const place = [
    `${open.sets.length} of ${counted(setCount, "set")}`,
    ...(current ? [exerciseOf(current.item.exerciseId).name] : []),
  ];
  return (
    <View style={styles.ground}>
      <Touchable
        label={`Back to your workout, ${place.join(", ")}`}
        onPress={() => navigation.navigate("Workout")}
        style={styles.pill}
      >
        <Icon name="play" color="onInk" />
        <Stack grow gap="xxs">
          <Text variant="row" color="onInk">
            {isCramped ? "Workout" : "Back to your workout"}
          </Text>
          {!isCramped && (
            <Text variant="hint" color="onInkMuted">
              {place.join(" · ")}
            </Text>
          )}
        </Stack>
        {open.rest && <RestLeft endsAt={open.rest.endsAt} />}
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  ground: { backgroundColor: colors.page, paddingHorizontal: space.md, paddingVertical: space.sm },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.ink,
  },
}));
