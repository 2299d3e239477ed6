import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useMemo } from "react";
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
    useMemo(() => {
      // The editor keeps the form that it opened with, so saving need not read it again.
      let form: Awaited<ReturnType<typeof loadForm>> = null;
      return async () => (form ??= await loadForm({ workoutId, sessionId }));
    }, [workoutId, sessionId]),
  );
  if (value) return <WorkoutEditor initial={value.form} record={value.record} />;
  return <Screen onBack={navigation.goBack}>{retry && <Unreadable onRetry={retry} />}</Screen>;
}
