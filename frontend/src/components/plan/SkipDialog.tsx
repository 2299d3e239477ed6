import type { PlanSession } from "@workout/engine/plan";
import { Dialog } from "@/components/ui";
import { attempt } from "@/stores/attempt";
import { skipPlannedSession } from "@/stores/plan";
import { longDate } from "@/utils/dateLabels";

interface Props {
  /** Null while closed. */
  session: PlanSession | null;
  onClose: () => void;
  onSkipped?: () => void;
}

export function SkipDialog({ session, onClose, onSkipped }: Props) {
  if (!session) return null;
  const skip = async () => {
    onClose();
    if (await attempt(() => skipPlannedSession(session.id))) onSkipped?.();
  };
  return (
    <Dialog
      visible
      title="Skip this session?"
      message={`The session of ${longDate(session.date)} will not come back. Your weights stay where they are.`}
      confirmTitle="Skip session"
      onConfirm={skip}
      onCancel={onClose}
    />
  );
}
