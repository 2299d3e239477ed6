import { laterOf } from "@workout/engine/dates";
import { isOpen, nextPhaseOf, phaseAfter, type Programme } from "@workout/engine/plan";
import { useState } from "react";
import { View } from "react-native";
import { repsOfPhase } from "@/components/plan/sessionFacts";
import { Button, Card, ProgressBar, Section, Stack, Text, useIsCramped } from "@/components/ui";
import { counted, PHASE_LABELS } from "@/constants/labels";
import { themedStyles } from "@/hooks/useTheme";
import { dayAndMonth } from "@/utils/dateLabels";
import { NextPhaseSheet } from "./NextPhaseSheet";

/** The cycle in hand, and the two that follow. */
export function PhaseTimeline({ programme }: { programme: Programme }) {
  const [isChoosing, setChoosing] = useState(false);
  const { cycle, memory } = programme;
  const phases = [cycle.phase, nextPhaseOf(programme), phaseAfter(nextPhaseOf(programme))];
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
        {phases.map((phase, ahead) => {
          const isNow = ahead === 0;
          const isLast = ahead === phases.length - 1;
          const when = isNow
            ? `until ${dayAndMonth(lastDay)}`
            : isLast
              ? "after that"
              : memory.nextPhase
                ? "your pick"
                : "next";
          return (
            <View key={ahead} style={styles.step}>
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
                {ahead === 1 && (
                  <Button
                    title="Change next phase"
                    variant="secondary"
                    compact
                    onPress={() => setChoosing(true)}
                  />
                )}
              </Stack>
            </View>
          );
        })}
      </Card>
      {isChoosing && <NextPhaseSheet programme={programme} onClose={() => setChoosing(false)} />}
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
