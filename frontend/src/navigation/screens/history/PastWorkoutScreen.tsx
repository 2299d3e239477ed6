import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import type { LoggedExercise } from "@workout/engine/log";
import type { Unit } from "@workout/engine/profile";
import { formatSet } from "@workout/engine/progression";
import { describeRecord, type PersonalRecord } from "@workout/engine/stats";
import { formatVolume } from "@workout/engine/weights";
import { memo, useCallback } from "react";
import { ExerciseStill } from "@/components/ExerciseStill";
import { Badge, Card, Chip, Metric, MetricRow, Row, RowGroup, Screen, Stack, Text } from "@/components/ui";
import { Unreadable } from "@/components/Unreadable";
import { CARDIO_LABELS, counted, SET_KIND_LABELS, workoutTitle } from "@/constants/labels";
import { useKeptLoaded } from "@/hooks/useLoaded";
import { themedStyles } from "@/hooks/useTheme";
import { useExercise } from "@/stores/customExercises";
import { gymById, useGyms } from "@/stores/gyms";
import { useUnit } from "@/stores/profile";
import { loadWorkout } from "@/stores/progress";
import { useToday } from "@/stores/today";
import { historyDate } from "@/utils/dateLabels";
import { timeSpan, wholeMinutes } from "@/utils/timeLabels";
import { DeleteWorkoutRow } from "./DeleteWorkoutRow";

export function PastWorkoutScreen({ route }: StaticScreenProps<{ workoutId: string }>) {
  const { workoutId } = route.params;
  const navigation = useNavigation();
  const today = useToday((state) => state.today);
  const unit = useUnit();
  const { value, retry } = useKeptLoaded(useCallback(() => loadWorkout(workoutId), [workoutId]));
  // With one gym there is nothing to tell.
  const gym = useGyms(({ gyms }) => (gyms.length > 1 ? gymById(value?.record.gymId) : undefined));

  if (!value) return <Screen onBack={navigation.goBack}>{retry && <Unreadable onRetry={retry} />}</Screen>;
  const { record: workout, results } = value;
  const { cardio, exercises } = workout;
  // An exercise that was done twice shows its records once.
  const recordsOf = (logged: LoggedExercise) =>
    exercises.find(({ exerciseId }) => exerciseId === logged.exerciseId) === logged
      ? (results.find(({ exerciseId }) => exerciseId === logged.exerciseId)?.records ?? [])
      : [];
  return (
    <Screen
      onBack={navigation.goBack}
      headerRight={
        <Chip
          icon="edit-2"
          title="Edit"
          label="Edit workout"
          onPress={() => navigation.navigate("EditWorkout", { workoutId })}
        />
      }
      overline={[historyDate(workout.date, today), timeSpan(workout), gym?.name].filter(Boolean).join(" · ")}
      title={workoutTitle(workout)}
    >
      <Card>
        <MetricRow>
          <Metric label="Volume" value={formatVolume(workout.volumeKg, unit)} />
          <Metric label="Time" value={`${wholeMinutes(workout.activeSec)} min`} />
        </MetricRow>
        {workout.note ? <Text color="muted">{workout.note}</Text> : null}
      </Card>
      <Stack gap="md">
        {exercises.map((logged, position) => (
          <Result key={position} logged={logged} records={recordsOf(logged)} unit={unit} />
        ))}
        {cardio && (
          <RowGroup>
            <Row
              icon="heart"
              title={`${CARDIO_LABELS[cardio.type]} intervals`}
              value={counted(cardio.rounds, "round")}
            />
          </RowGroup>
        )}
      </Stack>
      <RowGroup>
        <DeleteWorkoutRow record={workout} />
      </RowGroup>
    </Screen>
  );
}

interface ResultProps {
  logged: LoggedExercise;
  records: PersonalRecord[];
  unit: Unit;
}

/** A correction reads the whole workout anew, and changes little of it. */
const Result = memo(ExerciseResult, (before, after) => JSON.stringify(before) === JSON.stringify(after));

function ExerciseResult({ logged: { exerciseId, sets, note }, records, unit }: ResultProps) {
  const navigation = useNavigation();
  const styles = useStyles();
  const exercise = useExercise(exerciseId);
  const notes = [exercise.perHand && "Weight per hand", exercise.unilateral && "Each side", note];
  return (
    <RowGroup>
      <Row
        leading={<ExerciseStill exerciseId={exerciseId} />}
        title={exercise.name}
        subtitle={notes.filter(Boolean).join(" · ")}
        onPress={() => navigation.navigate("ExerciseDetail", { exerciseId })}
      />
      <Stack style={styles.sets}>
        {sets.map((set, position) => (
          <Stack key={position} row accessible style={styles.set}>
            <Text color="muted">
              {set.kind === "working" ? `Set ${position + 1}` : SET_KIND_LABELS[set.kind]}
            </Text>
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
