import { View } from "react-native";
import { Icon, Text, Touchable, type IconName } from "@/components/ui";
import { MAX_FONT_SCALE, MAX_TIGHT_SCALE } from "@/constants/theme";
import { themedStyles } from "@/hooks/useTheme";
import { haptics } from "@/services/haptics";

interface Props<Value> {
  label: string;
  /** An icon or a hint goes under the title. */
  options: readonly { value: Value; title: string; label?: string; hint?: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A few exclusive choices, side by side on one track. */
export function Segments<Value extends string | number>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  const fontLimit = options.length > 2 ? MAX_TIGHT_SCALE : MAX_FONT_SCALE;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const quiet = isSelected ? "onInkMuted" : "muted";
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
            <Text
              variant="chip"
              maxFontSizeMultiplier={fontLimit}
              color={isSelected ? "onInk" : "ink"}
              centered
            >
              {option.title}
            </Text>
            {option.icon && <Icon name={option.icon} size="small" color={quiet} />}
            {option.hint ? (
              <Text variant="caption" maxFontSizeMultiplier={fontLimit} color={quiet}>
                {option.hint}
              </Text>
            ) : null}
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
    alignItems: "center",
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  selected: { backgroundColor: colors.ink },
}));
