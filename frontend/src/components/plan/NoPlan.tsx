import { useNavigation } from "@react-navigation/native";
import { Button, EmptyState, Screen } from "@/components/ui";

/** What a plan screen shows before onboarding. */
export function NoPlan({ title, onBack }: { title: string; onBack?: () => void }) {
  const navigation = useNavigation();
  return (
    <Screen
      title={title}
      onBack={onBack}
      footer={<Button title="Set up my plan" onPress={() => navigation.navigate("Onboarding")} />}
    >
      <EmptyState
        icon="calendar"
        title="You have no plan yet"
        message="Answer a few questions, and four weeks are built around your goal, your time and your equipment."
      />
    </Screen>
  );
}
