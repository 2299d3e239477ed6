import { exerciseById } from "@workout/engine/catalog";
import type { Station } from "@workout/engine/workout";
import { View } from "react-native";
import { Text, Touchable, useIsCramped } from "@/components/ui";
import { counted } from "@/constants/labels";
import { themedStyles } from "@/hooks/useTheme";
import { attempt } from "@/stores/attempt";
import { goTo } from "@/stores/player";

/** The block's two exercises, and how far each has got. */
export function BlockTabs({ block, current }: { block: Station[]; current: Station }) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  return (
    <View role="tablist" style={styles.tabs}>
      {block.map(({ item, logged, setCount }) => {
        const selected = item === current.item;
        const { name } = exerciseById(item.exerciseId);
        return (
          <Touchable
            key={item.id}
            role="tab"
            selected={selected}
            label={`${item.slot}: ${name}, ${logged.length} of ${counted(setCount, "set")}`}
            onPress={() => attempt(() => goTo(item.id))}
            style={[styles.tab, selected && styles.selected]}
          >
            <Text variant="chip" color={selected ? "onInk" : "ink"}>
              {isCramped ? `${item.slot} · ${logged.length} of ${setCount}` : name}
            </Text>
            {!isCramped && (
              <Text variant="caption" color={selected ? "onInkMuted" : "muted"}>
                {item.slot} · {logged.length} of {counted(setCount, "set")}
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
