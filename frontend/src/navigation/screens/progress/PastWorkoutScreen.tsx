import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { exerciseById } from "@workout/engine/catalog";
import type { Unit } from "@workout/engine/profile";
import { formatSet } from "@workout/engine/progression";
import { describeRecord } from "@workout/engine/stats";
import { formatVolume } from "@workout/engine/weights";
import { useCallback } from "react";
import { ExerciseStill } from "@/components/ExerciseStill";
import { Badge, Card, Metric, MetricRow, Row, RowGroup, Screen, Stack, Text } from "@/components/ui";
import { CARDIO_LABELS, counted, SESSION_KIND_LABELS } from "@/constants/labels";
import type { ExerciseResult } from "@/db/repositories/history";
import { useLoaded } from "@/hooks/useLoaded";
import { themedStyles } from "@/hooks/useTheme";
import { useUnit } from "@/stores/profile";
import { loadWorkout } from "@/stores/progress";
import { useToday } from "@/stores/today";
import { historyDate } from "@/utils/dateLabels";
import { wholeMinutes } from "@/utils/timeLabels";
import { Unreadable } from "./Unreadable";

export function PastWorkoutScreen({ route }: StaticScreenProps<{ workoutId: string }>) {
  const { workoutId } = route.params;
  const navigation = useNavigation();
  const today = useToday((state) => state.today);
  const unit = useUnit();
  const { value: workout, retry } = useLoaded(useCallback(() => loadWorkout(workoutId), [workoutId]));

  if (!workout) return <Screen onBack={navigation.goBack}>{retry && <Unreadable onRetry={retry} />}</Screen>;
  const { cardio } = workout;
  return (
    <Screen
      onBack={navigation.goBack}
      overline={historyDate(workout.date, today)}
      title={SESSION_KIND_LABELS[workout.kind]}
    >
      <Card>
        <MetricRow>
          <Metric label="Volume" value={formatVolume(workout.volumeKg, unit)} />
          <Metric label="Time" value={`${wholeMinutes(workout.activeSec)} min`} />
        </MetricRow>
      </Card>
      <Stack gap="md">
        {workout.results.map((result) => (
          <Result key={result.exerciseId} result={result} unit={unit} />
        ))}
        {cardio?.completed && (
          <RowGroup>
            <Row
              icon="heart"
              title={`${CARDIO_LABELS[cardio.type]} intervals`}
              value={counted(cardio.rounds, "round")}
            />
          </RowGroup>
        )}
      </Stack>
    </Screen>
  );
}

function Result({
  result: { exerciseId, performance, records },
  unit,
}: {
  result: ExerciseResult;
  unit: Unit;
}) {
  const navigation = useNavigation();
  const styles = useStyles();
  const exercise = exerciseById(exerciseId);
  const notes = [exercise.perHand && "Weight per hand", exercise.unilateral && "Each side"];
  return (
    <RowGroup>
      <Row
        leading={<ExerciseStill exerciseId={exerciseId} />}
        title={exercise.name}
        subtitle={notes.filter(Boolean).join(" · ")}
        onPress={() => navigation.navigate("ExerciseDetail", { exerciseId })}
      />
      <Stack style={styles.sets}>
        {performance.sets.map((set, position) => (
          <Stack key={position} row accessible style={styles.set}>
            <Text color="muted">{`Set ${position + 1}`}</Text>
            {set.status === "done" ? (
              <Text variant="row">{formatSet(exercise, set, unit)}</Text>
            ) : (
              <Text color="muted">Skipped</Text>
            )}
          </Stack>
        ))}
        {records.map((record) => {
          const { title, value } = describeRecord(exercise, record, unit);
          return (
            <Stack key={record.kind} row style={styles.set}>
              <Badge title={title} tone="record" icon="award" />
              <Text variant="row">{value}</Text>
            </Stack>
          );
        })}
      </Stack>
    </RowGroup>
  );
}

const useStyles = themedStyles(({ space }) => ({
  sets: { padding: space.lg },
  set: { justifyContent: "space-between", flexWrap: "wrap" },
}));
