import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useCallback } from "react";
import { Screen } from "@/components/ui";
import { Unreadable } from "@/components/Unreadable";
import { useLoaded } from "@/hooks/useLoaded";
import { loadForm, type EditTarget } from "@/stores/pastWorkouts";
import { WorkoutEditor } from "./WorkoutEditor";

/** Corrects a past workout, or adds one that was done but not logged. */
export function EditWorkoutScreen({ route }: StaticScreenProps<EditTarget>) {
  const navigation = useNavigation();
  const { workoutId, sessionId } = route.params;
  const { value, retry } = useLoaded(
    useCallback(() => loadForm({ workoutId, sessionId }), [workoutId, sessionId]),
  );
  if (value) return <WorkoutEditor initial={value.form} record={value.record} />;
  return <Screen onBack={navigation.goBack}>{retry && <Unreadable onRetry={retry} />}</Screen>;
}
