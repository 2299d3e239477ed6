import { useNavigation } from "@react-navigation/native";
import { exerciseById } from "@workout/engine/catalog";
import { isDeloadWeek } from "@workout/engine/plan";
import { doneSets } from "@workout/engine/progression";
import { describeRecord } from "@workout/engine/stats";
import { formatVolume } from "@workout/engine/weights";
import { repsOfPhase } from "@/components/plan/sessionFacts";
import {
  Badge,
  Button,
  Metric,
  MetricRow,
  Row,
  RowGroup,
  Screen,
  Section,
  Stack,
  Text,
} from "@/components/ui";
import { PHASE_LABELS, SESSION_KIND_LABELS } from "@/constants/labels";
import { currentProgramme } from "@/stores/plan";
import { currentProfile } from "@/stores/profile";
import type { WorkoutSummary } from "@/stores/workout";
import { longDate } from "@/utils/dateLabels";
import { wholeMinutes } from "@/utils/timeLabels";
import { HarderStep } from "./HarderStep";
import { NextTimeCard } from "./NextTimeCard";

function NewCycle() {
  const { index, phase } = currentProgramme().cycle;
  return (
    <RowGroup title="Cycle complete">
      <Row
        icon="refresh-cw"
        title={`Cycle ${index} is ready: ${PHASE_LABELS[phase].toLowerCase()}`}
        subtitle={`Sets are now ${repsOfPhase(phase)}, and the weights below are converted to match.`}
      />
    </RowGroup>
  );
}

export function Summary({ summary }: { summary: WorkoutSummary }) {
  const navigation = useNavigation();
  const { record, results, session, outgrown, startedNewCycle } = summary;
  const { unit } = currentProfile();
  const setCount = results.reduce((total, { performance }) => total + doneSets(performance.sets).length, 0);
  const withRecords = results.filter(({ records }) => records.length > 0);

  return (
    <Screen
      footer={
        <Button
          title="Done"
          onPress={() => navigation.navigate("Tabs", { screen: "Today" }, { pop: true })}
        />
      }
    >
      <Stack>
        <Text variant="overline">
          {SESSION_KIND_LABELS[session.kind]} · {longDate(record.date)}
        </Text>
        <Text variant="hero">Workout complete.</Text>
        {record.kcalEstimate > 0 && <Text color="muted">About {record.kcalEstimate} kcal.</Text>}
      </Stack>
      <MetricRow>
        <Metric label="Volume" value={formatVolume(record.volumeKg, unit)} />
        <Metric noun="Minute" value={wholeMinutes(record.activeSec)} />
        <Metric noun="Set" value={setCount} />
      </MetricRow>
      {withRecords.length > 0 && (
        <RowGroup title="Personal records">
          {withRecords.map(({ exerciseId, records }) => {
            const exercise = exerciseById(exerciseId);
            const lines = records.map((broken) => describeRecord(exercise, broken, unit));
            return (
              <Row
                key={exerciseId}
                title={exercise.name}
                subtitle={lines.map(({ title, value }) => `${title}: ${value}`).join("\n")}
                trailing={<Badge tone="record" icon="award" title={String(records.length)} />}
              />
            );
          })}
        </RowGroup>
      )}
      {outgrown.map((exerciseId) => (
        <HarderStep key={exerciseId} exerciseId={exerciseId} />
      ))}
      {startedNewCycle && <NewCycle />}
      {results.length > 0 && (
        <Section title="Next time">
          {isDeloadWeek(session.weekNo) && !startedNewCycle && (
            <Text color="muted">
              This is the last week of the cycle. Lifts that you next meet in the new one show their weight
              for its rep range.
            </Text>
          )}
          {results.map(({ exerciseId }) => (
            <NextTimeCard key={exerciseId} exerciseId={exerciseId} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
