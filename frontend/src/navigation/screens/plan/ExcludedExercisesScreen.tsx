import { useNavigation } from "@react-navigation/native";
import { exerciseById, type Exercise } from "@workout/engine/catalog";
import { allowExercise } from "@workout/engine/plan";
import { ExerciseRow } from "@/components/plan/ExerciseRow";
import { Button, EmptyState, RowGroup, Screen, Text } from "@/components/ui";
import { muscleNames } from "@/constants/labels";
import { attempt } from "@/stores/attempt";
import { changePlan, usePlan } from "@/stores/plan";
import { showToast } from "@/stores/toast";

async function allow({ id, name }: Exercise) {
  if (await attempt(() => changePlan((plan, context) => allowExercise(plan, id, context))))
    showToast(`${name} is allowed again.`);
}

export function ExcludedExercisesScreen() {
  const navigation = useNavigation();
  const excluded = usePlan((state) => state.programme?.memory.excluded) ?? [];
  return (
    <Screen title="Excluded exercises" onBack={navigation.goBack}>
      {excluded.length === 0 ? (
        <EmptyState
          icon="slash"
          title="Nothing is excluded"
          message="To keep an exercise out of every cycle, open it in the Library and switch on “Never give me this exercise”."
        />
      ) : (
        <RowGroup footer="An exercise that you allow again gets back its place in the plan, and is offered in swaps.">
          {excluded.map(exerciseById).map((exercise) => (
            <ExerciseRow
              key={exercise.id}
              exercise={exercise}
              label={exercise.name}
              onPress={() => navigation.navigate("ExerciseDetail", { exerciseId: exercise.id })}
              action={
                <Button
                  title="Allow"
                  label={`Allow ${exercise.name}`}
                  variant="plain"
                  compact
                  onPress={() => allow(exercise)}
                />
              }
            >
              <Text variant="hint">{muscleNames(exercise.muscles)}</Text>
            </ExerciseRow>
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
