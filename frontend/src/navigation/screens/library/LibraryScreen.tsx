import { useNavigation } from "@react-navigation/native";
import type { Exercise } from "@workout/engine/catalog";
import { useCallback } from "react";
import { ExerciseList } from "@/components/picker/ExerciseList";
import { Screen, useIsCramped } from "@/components/ui";

export function LibraryScreen() {
  const navigation = useNavigation();
  const open = useCallback(
    ({ id }: Exercise) => navigation.navigate("ExerciseDetail", { exerciseId: id }),
    [navigation],
  );
  // The title is pinned, and would leave no room for results above a keyboard.
  const isCramped = useIsCramped();
  return (
    <Screen title={isCramped ? undefined : "Library"} scroll={false}>
      <ExerciseList onPress={open} />
    </Screen>
  );
}
