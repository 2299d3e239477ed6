import { Stack, Text } from "@/components/ui";
import { currentProfile } from "@/stores/profile";
import type { WorkoutView } from "../useOpenWorkout";
import { FinishButton } from "./FinishButton";
import { PlayerFrame } from "./PlayerFrame";
import { SetList } from "./SetList";

/** The last look at the log before it is recorded. */
export function AllSetsDone({ workout }: { workout: WorkoutView }) {
  return (
    <PlayerFrame workout={workout} footer={<FinishButton workout={workout} />}>
      <Stack gap="xs">
        <Text variant="title">That was the last set</Text>
        <Text color="muted">Tap a set to correct it before you finish.</Text>
      </Stack>
      {workout.items.map((progress) => (
        <SetList key={progress.item.id} progress={progress} unit={currentProfile().unit} />
      ))}
    </PlayerFrame>
  );
}
