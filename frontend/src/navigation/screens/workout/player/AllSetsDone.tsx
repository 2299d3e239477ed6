import { useState } from "react";
import { Button, EmptyState, Stack, Text } from "@/components/ui";
import { currentProfile } from "@/stores/profile";
import type { WorkoutView } from "../useOpenWorkout";
import { AddExercisePicker } from "./AddExercisePicker";
import { EffortTap } from "./EffortTap";
import { FinishButton } from "./FinishButton";
import { PlayerFrame } from "./PlayerFrame";
import { SetList } from "./SetList";

/** With no set left to do: the last look at the log, or the start of a workout outside the plan. */
export function AllSetsDone({ workout }: { workout: WorkoutView }) {
  const isEmpty = workout.items.length === 0;
  const [isAdding, setAdding] = useState(false);
  const footer = (
    <>
      <Button
        title="Add an exercise"
        icon="plus"
        variant={isEmpty ? "primary" : "secondary"}
        onPress={() => setAdding(true)}
      />
      <FinishButton workout={workout} variant={isEmpty ? "secondary" : undefined} />
    </>
  );
  return (
    <PlayerFrame workout={workout} footer={footer}>
      {isEmpty ? (
        <EmptyState
          icon="plus"
          title="What are you lifting?"
          message="Add each exercise as you come to it. Your plan stays as it is."
        />
      ) : (
        <Stack gap="xs">
          <Text variant="title">That was the last set</Text>
          <Text color="muted">Tap a set to correct it before you finish.</Text>
        </Stack>
      )}
      <EffortTap workout={workout} place="page" />
      {workout.items.map((progress) => (
        <SetList key={progress.item.id} progress={progress} unit={currentProfile().unit} />
      ))}
      {isAdding && <AddExercisePicker onClose={() => setAdding(false)} />}
    </PlayerFrame>
  );
}
