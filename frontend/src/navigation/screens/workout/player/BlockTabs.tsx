import type { ItemProgress } from "@workout/engine/workout";
import { View } from "react-native";
import { Text, Touchable, useIsCramped } from "@/components/ui";
import { counted } from "@/constants/labels";
import { themedStyles } from "@/hooks/useTheme";
import { exerciseOf } from "@/stores/customExercises";
import { send } from "../useOpenWorkout";

/** The block's two exercises, and how far each has got. */
export function BlockTabs({ block, current }: { block: ItemProgress[]; current: ItemProgress }) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  return (
    <View role="tablist" style={styles.tabs}>
      {block.map(({ item, slot, logged, setCount }) => {
        const selected = item === current.item;
        const { name } = exerciseOf(item.exerciseId);
        return (
          <Touchable
            key={item.id}
            role="tab"
            selected={selected}
            label={`${slot}: ${name}, ${logged.length} of ${counted(setCount, "set")}`}
            onPress={() => send({ type: "shown", itemId: item.id })}
            style={[styles.tab, selected && styles.selected]}
          >
            <Text variant="chip" color={selected ? "onInk" : "ink"}>
              {isCramped ? `${slot} · ${logged.length} of ${setCount}` : name}
            </Text>
            {!isCramped && (
              <Text variant="caption" color={selected ? "onInkMuted" : "muted"}>
                {slot} · {logged.length} of {counted(setCount, "set")}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  tabs: {
    flexDirection: "row",
    padding: space.xxs,
    borderRadius: radius.button,
    backgroundColor: colors.fill,
  },
  tab: { flex: 1, paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.row },
  selected: { backgroundColor: colors.ink },
}));
