import type { MuscleGroup, MuscleVolume } from "@workout/engine/plan";
import type { Profile } from "@workout/engine/profile";
import { View } from "react-native";
import { MuscleFigures } from "@/components/MuscleFigures";
import { Card, Section, Stack, Text } from "@/components/ui";
import { counted, FOCUS_LABELS, MUSCLE_LABELS } from "@/constants/labels";
import { themedStyles } from "@/hooks/useTheme";

const GROUP_LABELS: Record<MuscleGroup, string> = { ...MUSCLE_LABELS, ...FOCUS_LABELS };

const meetsTarget = ({ sets, target }: MuscleVolume) => target > 0 && sets >= target;

export function WeeklyVolume({ volume, gender }: { volume: MuscleVolume[]; gender: Profile["gender"] }) {
  const styles = useStyles();
  const most = Math.max(...volume.flatMap(({ sets, target }) => [sets, target]));
  const share = (sets: number) => `${(sets / most) * 100}%` as const;
  return (
    <Section
      title="Weekly sets by muscle"
      footer="For a full week. A set counts 1 for the muscles that lead it and a half for those that help. The mark is the least that your plan promises."
    >
      <Card variant="hero">
        <MuscleFigures
          gender={gender}
          primary={volume.filter(meetsTarget).flatMap(({ muscles }) => muscles)}
          secondary={volume.filter(({ sets }) => sets > 0).flatMap(({ muscles }) => muscles)}
        />
        <View style={styles.legend}>
          <Stack row gap="xs">
            <View style={[styles.swatch, styles.met]} />
            <Text variant="caption">Target met</Text>
          </Stack>
          <Stack row gap="xs">
            <View style={[styles.swatch, styles.trained]} />
            <Text variant="caption">Also trained</Text>
          </Stack>
        </View>
        {volume.map((entry) => {
          const { group, sets, target } = entry;
          const aim = target > 0 ? `target ${target}` : null;
          return (
            <Stack
              key={group}
              gap="xs"
              accessible
              role="img"
              aria-label={[GROUP_LABELS[group], `${counted(sets, "set")} a week`, aim]
                .filter(Boolean)
                .join(", ")}
            >
              <Stack row>
                <Stack grow>
                  <Text variant="row">
                    {GROUP_LABELS[group]}
                    {aim && <Text variant="hint">{` · ${aim}`}</Text>}
                  </Text>
                </Stack>
                <Text variant="row">{sets}</Text>
              </Stack>
              <View style={styles.track}>
                <View
                  style={[
                    styles.bar,
                    meetsTarget(entry) ? styles.met : styles.trained,
                    { width: share(sets) },
                  ]}
                />
                {aim && <View style={[styles.mark, { left: share(target) }]} />}
              </View>
            </Stack>
          );
        })}
      </Card>
    </Section>
  );
}

const useStyles = themedStyles(({ colors, space, size, radius }) => ({
  legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: space.lg },
  swatch: { width: size.dot, height: size.dot, borderRadius: radius.pill },
  met: { backgroundColor: colors.muscleWorked },
  trained: { backgroundColor: colors.muscleAssisting },
  track: { justifyContent: "center", borderRadius: radius.pill, backgroundColor: colors.hairline },
  bar: { height: size.bar, borderRadius: radius.pill },
  mark: {
    position: "absolute",
    width: space.xxs,
    height: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.ink,
  },
}));
