import type { ReactNode } from "react";
import { View } from "react-native";
import { Text, Touchable } from "@/components/ui";
import { MAX_TIGHT_SCALE, type ColorName } from "@/constants/theme";
import { themedStyles } from "@/hooks/useTheme";

export type DayTone = "bare" | "training" | "done" | "solid" | "skipped" | "away";

const TEXT_COLORS: Record<DayTone, ColorName> = {
  bare: "muted",
  training: "ink",
  done: "live",
  solid: "onInk",
  skipped: "muted",
  away: "muted",
};

interface Props {
  text: string | number;
  label: string;
  tone: DayTone;
  isToday?: boolean;
  above?: string;
  below?: string;
  onPress?: () => void;
  /** Makes it a checkbox. */
  selected?: boolean;
  disabled?: boolean;
}

export function DayCircle({ text, label, tone, isToday, above, below, onPress, selected, disabled }: Props) {
  const styles = useStyles();
  const content = (
    <>
      {above ? (
        <Text variant="caption" maxFontSizeMultiplier={MAX_TIGHT_SCALE} color={isToday ? "ink" : "muted"}>
          {above}
        </Text>
      ) : null}
      <View style={[styles.circle, styles[tone], isToday && styles.today]}>
        <Text
          variant="row"
          color={TEXT_COLORS[tone]}
          maxFontSizeMultiplier={MAX_TIGHT_SCALE}
          style={tone === "skipped" && styles.struck}
        >
          {text}
        </Text>
      </View>
      {below ? (
        <Text variant="caption" maxFontSizeMultiplier={MAX_TIGHT_SCALE}>
          {below}
        </Text>
      ) : null}
    </>
  );
  if (!onPress) {
    return (
      <View accessible role="img" aria-label={label} style={styles.day}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={label}
      role={selected === undefined ? "button" : "checkbox"}
      selected={selected}
      disabled={disabled}
      onPress={onPress}
      style={styles.day}
    >
      {content}
    </Touchable>
  );
}

/** Seven days across. On a small phone it reaches into the gutter, so that each stays thumb-sized. */
export function DayRow({ children }: { children: ReactNode }) {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = themedStyles(({ colors, space, size, radius, border }) => ({
  row: { flexDirection: "row", alignSelf: "center", width: "100%", minWidth: 7 * size.target },
  day: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-start",
    gap: space.xs,
    paddingVertical: space.xxs,
  },
  circle: {
    width: size.circle,
    height: size.circle,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  bare: {},
  skipped: {},
  away: { borderWidth: border.outline, borderStyle: "dashed", borderColor: colors.outline },
  training: { backgroundColor: colors.hairline },
  done: { backgroundColor: colors.liveTint },
  solid: { backgroundColor: colors.ink },
  today: { borderWidth: border.outline, borderStyle: "solid", borderColor: colors.ink },
  struck: { textDecorationLine: "line-through" },
}));
