import { View } from "react-native";
import { themedStyles } from "@/hooks/useTheme";
import { haptics } from "@/services/haptics";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useIsCramped } from "./useIsCramped";

interface Props {
  title: string;
  hint?: string;
  icon?: IconName;
  selected: boolean;
  onPress: () => unknown;
  disabled?: boolean;
}

/** One of a few exclusive choices. Put them in a view with the radiogroup role. */
export function OptionCard({ title, hint, icon, selected, onPress, disabled }: Props) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const color = selected ? "onInk" : "ink";
  return (
    <Touchable
      role="radio"
      label={hint ? `${title}, ${hint}` : title}
      selected={selected}
      disabled={disabled}
      onPress={() => {
        haptics.tick();
        return onPress();
      }}
      style={[styles.card, selected && styles.selected]}
    >
      {icon && !isCramped && <Icon name={icon} size="large" color={color} />}
      <View style={styles.words}>
        <Text variant="label" color={color}>
          {title}
        </Text>
        {hint ? (
          <Text variant="hint" color={selected ? "onInkMuted" : "muted"}>
            {hint}
          </Text>
        ) : null}
      </View>
      <View style={[styles.tick, selected && styles.ticked]}>
        {selected && <Icon name="check" size="small" />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, space, radius, size, border }) => ({
  card: {
    minHeight: size.option,
    flexDirection: "row",
    alignItems: "center",
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    borderWidth: border.hairline,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.ink, borderColor: colors.ink },
  words: { flex: 1, gap: space.xxs },
  tick: {
    width: size.tick,
    height: size.tick,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  ticked: { backgroundColor: colors.onInk },
}));
