import { MUSCLES, type Muscle } from "@workout/engine/catalog";
import type { Profile } from "@workout/engine/profile";
import { View } from "react-native";
import Body, { type Slug } from "react-native-body-highlighter";
import { muscleNames } from "@/constants/labels";
import { themedStyles, useTheme } from "@/hooks/useTheme";

const SIDES = ["front", "back"] as const;
/** The library's figure is this high at scale 1. */
const FIGURE_HEIGHT = 400;
/** The library gives these parts colours of their own unless told otherwise. */
const UNTRAINED_PARTS: Slug[] = ["head", "hair", "neck", "hands", "knees", "ankles", "feet"];

const PARTS: Record<Muscle, { slug: Slug; onlyFrom?: (typeof SIDES)[number] }> = {
  chest: { slug: "chest" },
  lats: { slug: "upper-back" },
  upper_back: { slug: "upper-back" },
  traps: { slug: "trapezius" },
  lower_back: { slug: "lower-back" },
  front_delts: { slug: "deltoids", onlyFrom: "front" },
  side_delts: { slug: "deltoids" },
  rear_delts: { slug: "deltoids", onlyFrom: "back" },
  biceps: { slug: "biceps" },
  triceps: { slug: "triceps" },
  forearms: { slug: "forearm" },
  abs: { slug: "abs" },
  obliques: { slug: "obliques" },
  glutes: { slug: "gluteal" },
  quads: { slug: "quadriceps" },
  hamstrings: { slug: "hamstring" },
  adductors: { slug: "adductors" },
  calves: { slug: "calves" },
  tibialis: { slug: "tibialis" },
};

interface Props {
  gender: Profile["gender"];
  /** Drawn at full intensity. */
  primary: readonly Muscle[];
  /** Drawn at half intensity. */
  secondary?: readonly Muscle[];
  height?: number;
}

export function MuscleFigures({ gender, primary, secondary = [], height }: Props) {
  const { colors, size } = useTheme();
  const styles = useStyles();

  function partsFrom(side: (typeof SIDES)[number]) {
    const fills = new Map<Slug, string>(UNTRAINED_PARTS.map((slug) => [slug, colors.muscleIdle]));
    for (const muscle of MUSCLES) fills.set(PARTS[muscle].slug, colors.muscleIdle);
    for (const muscle of [...secondary, ...primary]) {
      const { slug, onlyFrom = side } = PARTS[muscle];
      if (onlyFrom === side)
        fills.set(slug, primary.includes(muscle) ? colors.muscleWorked : colors.muscleAssisting);
    }
    return Array.from(fills, ([slug, color]) => ({ slug, color }));
  }

  return (
    <View accessible role="img" aria-label={`Muscles worked: ${muscleNames(primary) || "none"}`}>
      <View aria-hidden style={styles.pair}>
        {SIDES.map((side) => (
          <Body
            key={side}
            side={side}
            gender={gender === "female" ? "female" : "male"}
            data={partsFrom(side)}
            scale={(height ?? size.figure) / FIGURE_HEIGHT}
            border="none"
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(() => ({
  pair: { flexDirection: "row", justifyContent: "center", pointerEvents: "none" },
}));
