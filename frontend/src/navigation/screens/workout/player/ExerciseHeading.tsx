import { useNavigation } from "@react-navigation/native";
import type { Exercise } from "@workout/engine/catalog";
import { useState } from "react";
import { NoteSheet } from "@/components/progression/NoteSheet";
import { SwapSheet } from "@/components/swap/SwapSheet";
import { useSwapSheet } from "@/components/swap/useSwapSheet";
import { Chip, ChipRow, Stack, Text, useIsCramped } from "@/components/ui";
import { useNotes } from "@/stores/notes";

interface Props {
  exercise: Exercise;
  itemId: string;
  position: string;
}

export function ExerciseHeading({ exercise, itemId, position }: Props) {
  const navigation = useNavigation();
  const swap = useSwapSheet();
  const note = useNotes((notes) => notes[exercise.id]);
  // The weight and the reps must stay near the top.
  const isCramped = useIsCramped();
  const [isNoting, setNoting] = useState(false);
  return (
    <Stack gap="xxs">
      <Text variant="overline">{position}</Text>
      <Text variant={isCramped ? "label" : "timer"} role="heading">
        {exercise.name}
      </Text>
      {note ? <Text color="muted">{note}</Text> : null}
      <ChipRow>
        <Chip
          icon={isCramped ? undefined : "play"}
          title="Video"
          onPress={() => navigation.navigate("ExerciseDetail", { exerciseId: exercise.id })}
        />
        <Chip icon={isCramped ? undefined : "repeat"} title="Swap" onPress={() => swap.open(itemId)} />
        <Chip icon={isCramped ? undefined : "edit-3"} title="Note" onPress={() => setNoting(true)} />
      </ChipRow>
      <SwapSheet itemId={swap.itemId} onClose={swap.close} />
      {isNoting && <NoteSheet exercise={exercise} onClose={() => setNoting(false)} />}
    </Stack>
  );
}
