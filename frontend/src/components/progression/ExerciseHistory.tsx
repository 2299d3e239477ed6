import { useNavigation } from "@react-navigation/native";
import type { Exercise } from "@workout/engine/catalog";
import type { Unit } from "@workout/engine/profile";
import { formatSets } from "@workout/engine/progression";
import { bodyMassNote } from "@workout/engine/stats";
import { formatKg } from "@workout/engine/weights";
import { useCallback, useState } from "react";
import { Badge, Row, RowGroup } from "@/components/ui";
import { useLoaded } from "@/hooks/useLoaded";
import { loadRecentResults } from "@/stores/progress";
import { useToday } from "@/stores/today";
import { shortDate } from "@/utils/dateLabels";

const FIRST_PAGE = 5;
const PAGE = 20;

export function ExerciseHistory({ exercise, unit }: { exercise: Exercise; unit: Unit }) {
  const navigation = useNavigation();
  const thisYear = useToday(({ today }) => today.slice(0, 4));
  const [shown, setShown] = useState(FIRST_PAGE);
  // One more than is shown tells whether there are earlier ones.
  const { value: results = [], retry } = useLoaded(
    useCallback(() => loadRecentResults(exercise.id, shown + 1), [exercise.id, shown]),
  );

  if (retry) {
    return (
      <RowGroup title="Your history">
        <Row title="It could not be read" subtitle="Tap to try again." onPress={retry} />
      </RowGroup>
    );
  }
  if (results.length === 0) return null;
  return (
    <RowGroup title="Your history">
      {results.slice(0, shown).map(({ workoutId, date, sets, estimatedMaxKg, records }) => (
        <Row
          key={workoutId}
          title={formatSets(exercise, sets, unit)}
          subtitle={[
            date.startsWith(thisYear) ? shortDate(date) : `${shortDate(date)} ${date.slice(0, 4)}`,
            ...(estimatedMaxKg === null
              ? []
              : [`estimated 1RM ${formatKg(estimatedMaxKg, unit)}${bodyMassNote(exercise)}`]),
          ].join(" · ")}
          trailing={records.length > 0 ? <Badge title="Record" tone="record" /> : undefined}
          onPress={() => navigation.navigate("PastWorkout", { workoutId })}
        />
      ))}
      {results.length > shown && (
        <Row
          title="Show earlier workouts"
          trailing={null}
          icon="chevron-down"
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </RowGroup>
  );
}
