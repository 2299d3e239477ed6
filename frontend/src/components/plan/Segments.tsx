import { View } from "react-native";
import { Icon, Text, Touchable, type IconName } from "@/components/ui";
import { themedStyles } from "@/hooks/useTheme";
import { haptics } from "@/services/haptics";

interface Props<Value> {
  label: string;
  options: readonly { value: Value; title: string; label?: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A few exclusive choices, side by side on one track. */
export function Segments<Value extends string | number>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "onInk" : "ink";
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label ?? option.title}
            selected={isSelected}
            onPress={() => {
              haptics.tick();
              onChange(option.value);
            }}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} size="small" color={color} />}
            <Text variant="chip" color={color} centered>
              {option.title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  track: { flexDirection: "row", borderRadius: radius.button, backgroundColor: colors.fill },
  segment: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: space.xs,
    padding: space.xxs,
    borderRadius: radius.button,
  },
  selected: { backgroundColor: colors.ink },
}));
