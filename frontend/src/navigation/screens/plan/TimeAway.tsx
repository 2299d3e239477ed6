import { daysBetween, type DateRange } from "@workout/engine/dates";
import { cancelAway, previewChange, type Programme } from "@workout/engine/plan";
import { useState } from "react";
import { RecoveryWarning } from "@/components/plan/RecoveryWarning";
import { Dialog, Row, RowGroup } from "@/components/ui";
import { counted } from "@/constants/labels";
import { attempt } from "@/stores/attempt";
import { changePlan } from "@/stores/plan";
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
        asking && <CancelAwayDialog programme={programme} period={asking} onClose={close} />
      )}
    </>
  );
}

interface DialogProps {
  programme: Programme;
  period: DateRange;
  onClose: () => void;
}

function CancelAwayDialog({ programme, period, onClose }: DialogProps) {
  const today = useToday((state) => state.today);
  const { moved, backToBack } = previewChange(programme, cancelAway(programme, period, { today }), today);
  const hasBegun = period.from < today;

  function cancel() {
    onClose();
    void attempt(() => changePlan((plan, context) => cancelAway(plan, period, context)));
  }

  return (
    <Dialog
      visible
      title={hasBegun ? "Back already?" : `Not going away ${rangeLabel(period)}?`}
      message={
        moved.length > 0
          ? `${counted(moved.length, "session")} will come forward.`
          : "No session has to move."
      }
      confirmTitle={hasBegun ? "End time away" : "Remove time away"}
      cancelTitle="Keep it"
      onConfirm={cancel}
      onCancel={onClose}
    >
      <RecoveryWarning backToBack={backToBack} />
    </Dialog>
  );
}
