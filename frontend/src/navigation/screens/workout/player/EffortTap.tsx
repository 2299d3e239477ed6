import { asksEffort, EFFORTS, workingSets, type Effort } from "@workout/engine/progression";
import type { ItemProgress, WorkoutSet } from "@workout/engine/workout";
import { Chip, ChipRow, Stack, Text } from "@/components/ui";
import { exerciseOf } from "@/stores/customExercises";
import { useExerciseState } from "@/stores/log";
import { send, type WorkoutView } from "../useOpenWorkout";
import { useIsTight } from "./useIsTight";

const EFFORT_LABELS: Record<Effort, string> = { easy: "Too easy", right: "Right", hard: "Too hard" };

const isLastOf = (progress: ItemProgress | undefined, set: WorkoutSet) =>
  progress !== undefined &&
  (progress.openSetNo === null || workingSets(progress.logged).length >= progress.item.sets) &&
  progress.logged.at(-1) === set;

function Question({ workout: { open, items }, set }: { workout: WorkoutView; set: WorkoutSet }) {
  const { itemId, setNo, exerciseId } = set;
  const exercise = exerciseOf(exerciseId);
  const adviceState = useExerciseState(exerciseId)?.adviceState ?? null;
  const progress = items.find(({ item }) => item.id === itemId);
  if (!asksEffort({ exercise, adviceState, deload: open.deload }, set, isLastOf(progress, set))) return null;
  const question = `How was that set of ${exercise.name}?`;
  return (
    <Stack gap="xxs" role="group" aria-label={question}>
      <Text variant="hint">{question}</Text>
      <ChipRow>
        {EFFORTS.map((effort) => (
          <Chip
            key={effort}
            title={EFFORT_LABELS[effort]}
            selected={set.effort === effort}
            onPress={() =>
              send({
                type: "corrected",
                itemId,
                setNo,
                change: { effort: set.effort === effort ? null : effort },
              })
            }
          />
        ))}
      </ChipRow>
    </Stack>
  );
}

interface Props {
  workout: WorkoutView;
  /** It shows in the footer or, where that would leave the fields no room, in the page. */
  place: "footer" | "page";
}

/** The optional word on the set just logged. It stays until the next set, since the player has moved on to its partner. */
export function EffortTap({ workout, place }: Props) {
  const set = workout.open.sets.at(-1);
  return useIsTight() === (place === "page") && set ? <Question workout={workout} set={set} /> : null;
}
