import { useNavigation } from "@react-navigation/native";
import { regenerate, type Programme } from "@workout/engine/plan";
import { useState } from "react";
import { MONDAY_FIRST, shortWeekday } from "@/components/plan/weekRows";
import { Dialog, Row, RowGroup } from "@/components/ui";
import { attempt } from "@/stores/attempt";
import { changePlan } from "@/stores/plan";
import { showToast } from "@/stores/toast";

export function PlanActions({ programme }: { programme: Programme }) {
  const navigation = useNavigation();
  const [isAsking, setAsking] = useState(false);
  const close = () => setAsking(false);
  const { calendar, excluded } = programme.memory;

  async function regeneratePlan() {
    close();
    if (await attempt(() => changePlan(regenerate))) showToast("Your planned sessions have new exercises.");
  }

  return (
    <>
      <RowGroup title="Make it yours">
        <Row
          icon="calendar"
          title="Training days"
          subtitle={MONDAY_FIRST.filter((day) => calendar.weekdays.includes(day))
            .map(shortWeekday)
            .join(", ")}
          onPress={() => navigation.navigate("Weekdays")}
        />
        <Row
          icon="slash"
          title="Excluded exercises"
          value={excluded.length > 0 ? String(excluded.length) : undefined}
          onPress={() => navigation.navigate("ExcludedExercises")}
        />
        <Row
          icon="refresh-cw"
          title="Regenerate"
          subtitle="Other exercises, the same balance"
          onPress={() => setAsking(true)}
        />
      </RowGroup>
      <Dialog
        visible={isAsking}
        title="Regenerate your plan?"
        message="Planned sessions get other exercises. Your phase, your dates, your whole-cycle swaps, your edits and everything you have logged stay."
        confirmTitle="Regenerate"
        onConfirm={regeneratePlan}
        onCancel={close}
      />
    </>
  );
}
