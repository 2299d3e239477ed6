import { plusDays, type DateRange, type LocalDate } from "@workout/engine/dates";
import { goAway, previewAway, type AwayPreview, type Programme } from "@workout/engine/plan";
import { useState } from "react";
import { MonthPicker } from "@/components/plan/MonthPicker";
import { RecoveryWarning } from "@/components/plan/RecoveryWarning";
import { Button, Sheet, Text } from "@/components/ui";
import { counted } from "@/constants/labels";
import { attempt } from "@/stores/attempt";
import { changePlan } from "@/stores/plan";
import { useToday } from "@/stores/today";
import { longDate, rangeLabel } from "@/utils/dateLabels";

const DAYS_OFFERED = 365;

const consequence = ({ moved, missed, backOn }: AwayPreview): string =>
  [
    moved.length > 0 ? `${counted(moved.length, "session")} will move.` : "No session has to move.",
    missed > 0 &&
      `${counted(missed, "missed session")} will wait too, unless you make ${missed > 1 ? "them" : "it"} up first.`,
    backOn && `You are back on ${longDate(backOn)}.`,
  ]
    .filter(Boolean)
    .join(" ");

export function AwaySheet({ programme, onClose }: { programme: Programme; onClose: () => void }) {
  const today = useToday((state) => state.today);
  const [choice, setChoice] = useState<DateRange | null>(null);
  // Midnight can pass while the sheet is open.
  const away = choice && choice.from >= today ? choice : null;
  const preview = away && previewAway(programme, away, today);

  const pick = (date: LocalDate) =>
    setChoice({ from: away && away.from === away.until && date > away.from ? away.from : date, until: date });

  function save(period: DateRange) {
    onClose();
    void attempt(() => changePlan((plan, context) => goAway(plan, period, context)));
  }

  return (
    <Sheet
      visible
      title="Going away"
      subtitle="Tap your first day away, then your last."
      onClose={onClose}
      footer={
        <>
          <RecoveryWarning backToBack={preview?.backToBack ?? null} />
          <Text variant="hint" centered aria-live="polite">
            {preview ? consequence(preview) : "No session is lost: the plan waits for you."}
          </Text>
          <Button
            title={away ? `Pause ${rangeLabel(away)}` : "Choose your days"}
            disabled={!away}
            onPress={() => away && save(away)}
          />
        </>
      }
    >
      <MonthPicker
        programme={programme}
        opensOn={today}
        allowed={{ from: today, until: plusDays(today, DAYS_OFFERED) }}
        picked={away}
        onPick={pick}
      />
    </Sheet>
  );
}
