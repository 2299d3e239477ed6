import { laterOf } from "@workout/engine/dates";
import { isOpen, PHASES, phaseOfCycle, type Cycle } from "@workout/engine/plan";
import { View } from "react-native";
import { repsOfPhase } from "@/components/plan/sessionFacts";
import { Card, ProgressBar, Section, Stack, Text, useIsCramped } from "@/components/ui";
import { counted, PHASE_LABELS } from "@/constants/labels";
import { themedStyles } from "@/hooks/useTheme";
import { dayAndMonth } from "@/utils/dateLabels";

/** The cycle in hand, and those that follow until every phase has had its turn. */
export function PhaseTimeline({ cycle }: { cycle: Cycle }) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const { sessions } = cycle;
  const closed = sessions.filter((session) => !isOpen(session)).length;
  const lastDay = sessions.reduce((last, { date }) => laterOf(last, date), cycle.startDate);
  return (
    <Section
      title="Phases"
      footer={`Each lasts ${cycle.weeks} weeks and ends with a deload. The next one starts by itself.`}
    >
      <Card style={styles.card}>
        {PHASES.map((_, ahead) => {
          const phase = phaseOfCycle(cycle.index + ahead);
          const isNow = ahead === 0;
          const isLast = ahead === PHASES.length - 1;
          const when = isNow ? `until ${dayAndMonth(lastDay)}` : ahead === 1 ? "next" : "after that";
          return (
            <View key={phase} style={styles.step}>
              <View style={styles.rail}>
                <View style={[styles.dot, isNow && styles.dotNow]} />
                {!isLast && <View style={styles.line} />}
              </View>
              <Stack grow style={!isLast && styles.spaced}>
                <Stack row={!isCramped} gap="xxs" accessible>
                  <Stack grow={!isCramped} gap="xxs">
                    <Text variant="row">{PHASE_LABELS[phase]}</Text>
                    <Text variant="hint">{`Cycle ${cycle.index + ahead}, ${when}`}</Text>
                  </Stack>
                  <Text variant="chip" color={isNow ? "ink" : "muted"}>
                    {repsOfPhase(phase)}
                  </Text>
                </Stack>
                {isNow && (
                  <ProgressBar
                    value={closed / sessions.length}
                    label={`${closed} of ${counted(sessions.length, "session")} behind you`}
                  />
                )}
              </Stack>
            </View>
          );
        })}
      </Card>
    </Section>
  );
}

const useStyles = themedStyles(({ colors, space, radius, border }) => ({
  card: { gap: 0 },
  step: { flexDirection: "row", gap: space.md },
  spaced: { paddingBottom: space.lg },
  rail: { alignItems: "center", gap: space.xs, paddingTop: space.xs },
  dot: {
    width: space.md,
    height: space.md,
    borderRadius: radius.pill,
    borderWidth: border.outline,
    borderColor: colors.outline,
  },
  dotNow: { backgroundColor: colors.ink, borderColor: colors.ink },
  line: { flex: 1, width: border.outline, backgroundColor: colors.outline },
}));
