import { useNavigation } from "@react-navigation/native";
import { doneSetCount } from "@workout/engine/log";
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
  useFirstThenAll,
} from "@/components/ui";
import { counted, PHASE_LABELS, workoutTitle } from "@/constants/labels";
import { exerciseOf } from "@/stores/customExercises";
import { currentProgramme } from "@/stores/plan";
import { currentProfile } from "@/stores/profile";
import type { WorkoutSummary } from "@/stores/workout";
import { longDate } from "@/utils/dateLabels";
import { timeSpan, wholeMinutes } from "@/utils/timeLabels";
import { HarderStep } from "./HarderStep";
import { NextTimeCard } from "./NextTimeCard";

const CARDS_IN_SIGHT = 3;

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
  const { record, earlier, results, deload, outgrown, startedNewCycle } = summary;
  const { unit } = currentProfile();
  const setCount = doneSetCount(record);
  const advised = useFirstThenAll(results, CARDS_IN_SIGHT);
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
          {workoutTitle(record)} · {longDate(record.date)}
        </Text>
        <Text variant="hero">Workout complete.</Text>
        <Text color="muted">
          {timeSpan(record)}
          {record.kcalEstimate > 0 && ` · about ${record.kcalEstimate} kcal`}
        </Text>
      </Stack>
      <MetricRow>
        <Metric label="Volume" value={formatVolume(record.volumeKg, unit)} />
        <Metric noun="Minute" value={wholeMinutes(record.activeSec)} />
        <Metric noun="Set" value={setCount} />
      </MetricRow>
      {earlier.length > 0 && (
        <RowGroup
          title="Saved separately"
          footer="What you lifted before a break of hours is a workout of its own."
        >
          {earlier.map((workout) => (
            <Row
              key={workout.id}
              title={longDate(workout.date)}
              subtitle={timeSpan(workout)}
              value={counted(doneSetCount(workout), "set")}
            />
          ))}
        </RowGroup>
      )}
      {withRecords.length > 0 && (
        <RowGroup title="Personal records">
          {withRecords.map(({ exerciseId, records }) => {
            const exercise = exerciseOf(exerciseId);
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
          {deload && !startedNewCycle && (
            <Text color="muted">
              This is the last week of the cycle. Lifts that you next meet in the new one show their weight
              for its rep range.
            </Text>
          )}
          <Stack aria-busy={advised.length < results.length}>
            {advised.map(({ exerciseId }) => (
              <NextTimeCard key={exerciseId} exerciseId={exerciseId} />
            ))}
          </Stack>
        </Section>
      )}
    </Screen>
  );
}
