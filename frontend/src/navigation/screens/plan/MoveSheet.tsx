import { laterOf, type LocalDate } from "@workout/engine/dates";
import { movableDates, moveSession, type PlanSession, type Programme } from "@workout/engine/plan";
import { useState } from "react";
import { Button, Sheet, Text } from "@/components/ui";
import { counted } from "@/constants/labels";
import { attempt } from "@/stores/attempt";
import { changePlan } from "@/stores/plan";
import { useToday } from "@/stores/today";
import { longDate, shortDate } from "@/utils/dateLabels";
import { MonthPicker } from "./MonthPicker";
import { movedSessions } from "./movedSessions";

interface Props {
  programme: Programme;
  session: PlanSession;
  onClose: () => void;
}

export function MoveSheet({ programme, session, onClose }: Props) {
  const today = useToday((state) => state.today);
  const [choice, setChoice] = useState<LocalDate | null>(null);
  const { earliest, latest } = movableDates(programme, session.id, today);
  // Midnight can pass while the sheet is open.
  const date = choice && choice >= earliest && choice !== session.date ? choice : null;
  const pushed = date
    ? movedSessions(programme, moveSession(programme, session.id, date, { today })).length - 1
    : 0;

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
          <Text variant="hint" centered aria-live="polite">
            {!date
              ? "Sessions keep their order."
              : pushed > 0
                ? `${counted(pushed, "later session")} will move to make way.`
                : "No other session moves."}
          </Text>
          <Button
            title={date ? `Move to ${shortDate(date)}` : "Choose a day"}
            disabled={!date}
            onPress={() => date && move(date)}
          />
        </>
      }
    >
      <MonthPicker
        opensOn={laterOf(session.date, earliest)}
        allowed={{ from: earliest, until: latest }}
        picked={{ from: date ?? session.date, until: date ?? session.date }}
        sessions={programme.cycle.sessions}
        onPick={setChoice}
      />
    </Sheet>
  );
}
