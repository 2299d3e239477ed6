import { Stack, Text } from "@/components/ui";
import { currentProfile } from "@/stores/profile";
import type { Workout } from "../useOpenWorkout";
import { FinishButton } from "./FinishButton";
import { PlayerFrame } from "./PlayerFrame";
import { SetList } from "./SetList";

/** The last look at the log before it is recorded. */
export function AllSetsDone({ workout }: { workout: Workout }) {
  return (
    <PlayerFrame workout={workout} footer={<FinishButton workout={workout} />}>
      <Stack gap="xs">
        <Text variant="title">That was the last set</Text>
        <Text color="muted">Tap a set to correct it before you finish.</Text>
      </Stack>
      {workout.stations.map((station) => (
        <SetList key={station.item.id} station={station} unit={currentProfile().unit} />
      ))}
    </PlayerFrame>
  );
}
