import { useNavigation } from "@react-navigation/native";
import { regenerate, type Programme } from "@workout/engine/plan";
import { useState } from "react";
import { MONDAY_FIRST, shortWeekday } from "@/components/plan/weekRows";
import { Dialog, Row, RowGroup } from "@/components/ui";
import { attempt } from "@/stores/attempt";
import { changePlan } from "@/stores/plan";
import { showToast } from "@/stores/toast";
import { useToday } from "@/stores/today";
import { HolidaySheet, rangeLabel } from "./HolidaySheet";

export function PlanActions({ programme }: { programme: Programme }) {
  const navigation = useNavigation();
  const [asking, setAsking] = useState<"holiday" | "regenerate" | null>(null);
  const close = () => setAsking(null);
  const { weekdays, excluded, away } = programme.memory;
  const booked = useToday(({ today }) => (away && away.until >= today ? away : null));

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
          subtitle={MONDAY_FIRST.filter((day) => weekdays.includes(day))
            .map(shortWeekday)
            .join(", ")}
          onPress={() => navigation.navigate("Weekdays")}
        />
        <Row
          icon="briefcase"
          title="Going away"
          subtitle={booked ? `Paused ${rangeLabel(booked)}` : "Pause the plan for a holiday"}
          onPress={() => setAsking("holiday")}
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
          onPress={() => setAsking("regenerate")}
        />
      </RowGroup>
      {asking === "holiday" && <HolidaySheet programme={programme} booked={booked} onClose={close} />}
      <Dialog
        visible={asking === "regenerate"}
        title="Regenerate your plan?"
        message="Planned sessions get other exercises. Your phase, your dates, your whole-cycle swaps and everything you have logged stay."
        confirmTitle="Regenerate"
        onConfirm={regeneratePlan}
        onCancel={close}
      />
    </>
  );
}
