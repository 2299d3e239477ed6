import { View } from "react-native";
import type { ColorName } from "@/constants/theme";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const TONES = {
  neutral: { ground: "fill", words: "ink" },
  ink: { ground: "ink", words: "onInk" },
  premium: { ground: "premium", words: "onInk" },
  live: { ground: "liveTint", words: "live" },
  record: { ground: "record", words: "onRecord" },
} satisfies Record<string, { ground: ColorName; words: ColorName }>;

interface Props {
  title: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
}

/** A small tag that cannot be tapped. */
export function Badge({ title, tone = "neutral", icon }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { ground, words } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[ground] }]}>
      {icon && <Icon name={icon} size="small" color={words} />}
      <Text variant="chip" color={words}>
        {title}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ space, radius }) => ({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.sm + space.xxs,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
}));
