import type { DateRange } from "@workout/engine/dates";
import { cancelAway, comeBack, previewChange, type PlanContext, type Programme } from "@workout/engine/plan";
import { Dialog } from "@/components/ui";
import { counted } from "@/constants/labels";
import { attempt } from "@/stores/attempt";
import { changePlan, currentProgramme } from "@/stores/plan";
import { useToday } from "@/stores/today";
import { rangeLabel } from "@/utils/dateLabels";
import { RecoveryWarning } from "./RecoveryWarning";

interface Props {
  /** Without one, it ends whatever time away today falls in. */
  period?: DateRange;
  onClose: () => void;
}

export function EndAwayDialog({ period, onClose }: Props) {
  const today = useToday((state) => state.today);
  const ended = (plan: Programme, day: Pick<PlanContext, "today">) =>
    period ? cancelAway(plan, period, day) : comeBack(plan, day);
  const programme = currentProgramme();
  const { moved, backToBack } = previewChange(programme, ended(programme, { today }), today);
  const isAhead = period && period.from > today;
  const effect =
    moved.length > 0 ? `${counted(moved.length, "session")} will come forward.` : "No session has to move.";

  function end() {
    onClose();
    return attempt(() => changePlan(ended));
  }

  return (
    <Dialog
      visible
      title={isAhead ? "Not going after all?" : "Back already?"}
      message={`${isAhead ? `You can train ${rangeLabel(period)} again.` : "Your plan goes on from today."} ${effect}`}
      confirmTitle={isAhead ? "Remove time away" : "End time away"}
      cancelTitle="Keep it"
      onConfirm={end}
      onCancel={onClose}
    >
      <RecoveryWarning backToBack={backToBack} />
    </Dialog>
  );
}
