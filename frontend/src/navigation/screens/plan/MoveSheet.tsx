import { isWithin, laterOf, type LocalDate } from "@workout/engine/dates";
import {
  isAway,
  movableDates,
  moveSession,
  previewChange,
  usualDate,
  type PlanSession,
  type Programme,
} from "@workout/engine/plan";
import { useState } from "react";
import { MonthPicker } from "@/components/plan/MonthPicker";
import { RecoveryWarning } from "@/components/plan/RecoveryWarning";
import { Button, Sheet, Text } from "@/components/ui";
import { counted } from "@/constants/labels";
import { attempt } from "@/stores/attempt";
import { changePlan } from "@/stores/plan";
import { useToday } from "@/stores/today";
import { longDate, shortDate } from "@/utils/dateLabels";

interface Props {
  programme: Programme;
  session: PlanSession;
  onClose: () => void;
}

function consequence(others: PlanSession[], isLater: boolean): string {
  if (others.length === 0) return "No other session moves.";
  return `${counted(others.length, "later session")} will ${isLater ? "move to make way" : "come forward"}.`;
}

export function MoveSheet({ programme, session, onClose }: Props) {
  const today = useToday((state) => state.today);
  const [choice, setChoice] = useState<LocalDate | null>(null);
  const allowed = movableDates(programme, session.id, today);
  const canPick = (day: LocalDate) => isWithin(allowed, day) && !isAway(programme.memory.calendar, day);
  // Midnight can pass while the sheet is open.
  const date = choice && canPick(choice) && choice !== session.date ? choice : null;
  const preview =
    date && previewChange(programme, moveSession(programme, session.id, date, { today }), today);
  const usual = usualDate(programme, session.id, today);

  async function move(to: LocalDate) {
    onClose();
    await attempt(() => changePlan((plan, context) => moveSession(plan, session.id, to, context)));
  }

  return (
    <Sheet
      visible
      title="Move session"
      subtitle={`Now on ${longDate(session.date)}`}
      onClose={onClose}
      footer={
        <>
          {preview ? <RecoveryWarning backToBack={preview.backToBack} /> : null}
          <Text variant="hint" centered aria-live="polite">
            {preview
              ? consequence(
                  preview.moved.filter(({ id }) => id !== session.id),
                  date > session.date,
                )
              : "Sessions keep their order."}
          </Text>
          {!date && usual && canPick(usual) ? (
            <Button title={`Back to ${shortDate(usual)}`} variant="secondary" onPress={() => move(usual)} />
          ) : (
            <Button
              title={date ? `Move to ${shortDate(date)}` : "Choose a day"}
              disabled={!date}
              onPress={() => date && move(date)}
            />
          )}
        </>
      }
    >
      <MonthPicker
        programme={programme}
        opensOn={laterOf(session.date, allowed.from)}
        allowed={allowed}
        canPick={canPick}
        picked={{ from: date ?? session.date, until: date ?? session.date }}
        onPick={setChoice}
      />
    </Sheet>
  );
}
