import { daysBetween, type DateRange } from "@workout/engine/dates";
import type { Programme } from "@workout/engine/plan";
import { useState } from "react";
import { EndAwayDialog } from "@/components/plan/EndAwayDialog";
import { Row, RowGroup } from "@/components/ui";
import { counted } from "@/constants/labels";
import { useToday } from "@/stores/today";
import { rangeLabel, relativeDay } from "@/utils/dateLabels";
import { AwaySheet } from "./AwaySheet";

/** Every period away that is not over, and the way to add one. */
export function TimeAway({ programme }: { programme: Programme }) {
  const today = useToday((state) => state.today);
  const [asking, setAsking] = useState<"add" | DateRange | null>(null);
  const close = () => setAsking(null);
  const booked = programme.memory.calendar.away.filter(({ until }) => until >= today);
  return (
    <>
      <RowGroup title="Time away">
        {booked.map((period) => (
          <Row
            key={`${period.from}.${period.until}`}
            icon="briefcase"
            title={rangeLabel(period)}
            subtitle={`${counted(daysBetween(period.from, period.until) + 1, "day")} · ${period.from <= today ? "away now" : `starts ${relativeDay(period.from, today)}`}`}
            onPress={() => setAsking(period)}
          />
        ))}
        <Row
          icon="plus"
          title="Going away"
          subtitle={booked.length > 0 ? "Add another break" : "Pause the plan for a holiday"}
          onPress={() => setAsking("add")}
        />
      </RowGroup>
      {asking === "add" ? (
        <AwaySheet programme={programme} onClose={close} />
      ) : (
        asking && <EndAwayDialog period={asking} onClose={close} />
      )}
    </>
  );
}
