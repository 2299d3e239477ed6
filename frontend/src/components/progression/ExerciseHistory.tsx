import type { Exercise } from "@workout/engine/catalog";
import type { Unit } from "@workout/engine/profile";
import { formatSets } from "@workout/engine/progression";
import { formatKg } from "@workout/engine/weights";
import { useEffect, useState } from "react";
import { Badge, Row, RowGroup } from "@/components/ui";
import { useExercises } from "@/stores/exercises";
import { loadRecentResults, type ExerciseResult } from "@/stores/exerciseHistory";
import { useToday } from "@/stores/today";
import { shortDate } from "@/utils/dateLabels";

const FIRST_PAGE = 5;
const PAGE = 20;

export function ExerciseHistory({ exercise, unit }: { exercise: Exercise; unit: Unit }) {
  const track = useExercises((states) => states[exercise.id]?.track);
  const thisYear = useToday(({ today }) => today.slice(0, 4));
  const [shown, setShown] = useState(FIRST_PAGE);
  const [tries, setTries] = useState(0);
  const [results, setResults] = useState<ExerciseResult[] | "failed">([]);

  useEffect(() => {
    // One more than is shown tells whether there are earlier ones.
    loadRecentResults(exercise.id, shown + 1).then(setResults, () => setResults("failed"));
  }, [exercise.id, shown, track, tries]);

  if (results === "failed") {
    return (
      <RowGroup title="Your history">
        <Row title="It could not be read" subtitle="Tap to try again." onPress={() => setTries(tries + 1)} />
      </RowGroup>
    );
  }
  if (results.length === 0) return null;
  return (
    <RowGroup title="Your history">
      {results.slice(0, shown).map(({ workoutId, date, performance, estimatedMaxKg, records }) => (
        <Row
          key={workoutId}
          title={formatSets(exercise, performance.sets, unit)}
          subtitle={[
            date.startsWith(thisYear) ? shortDate(date) : `${shortDate(date)} ${date.slice(0, 4)}`,
            ...(estimatedMaxKg === null ? [] : [`estimated 1RM ${formatKg(estimatedMaxKg, unit)}`]),
          ].join(" · ")}
          trailing={records.length > 0 && <Badge title="Record" tone="record" />}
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
