import { plusDays, type LocalDate } from "@workout/engine/dates";
import { goAway, type Programme } from "@workout/engine/plan";
import { useState } from "react";
import { Button, Sheet, Text } from "@/components/ui";
import { counted } from "@/constants/labels";
import { attempt } from "@/stores/attempt";
import { changePlan } from "@/stores/plan";
import { showToast } from "@/stores/toast";
import { useToday } from "@/stores/today";
import { dayAndMonth, longDate } from "@/utils/dateLabels";
import { MonthPicker, type DateRange } from "./MonthPicker";
import { movedSessions } from "./movedSessions";

const DAYS_OFFERED = 180;

export function HolidaySheet({ programme, onClose }: { programme: Programme; onClose: () => void }) {
  const today = useToday((state) => state.today);
  const [choice, setChoice] = useState<DateRange | null>(null);
  // Midnight can pass while the sheet is open.
  const away = choice && choice.from >= today ? choice : null;
  const moved = away ? movedSessions(programme, goAway(programme, away, { today })) : [];
  const [back] = moved;

  const pick = (date: LocalDate) =>
    setChoice({ from: away && away.from === away.until && date > away.from ? away.from : date, until: date });

  async function pause(range: DateRange) {
    onClose();
    const saved = await attempt(() => changePlan((plan, context) => goAway(plan, range, context)));
    if (saved && back) showToast(`Your plan carries on from ${longDate(back.date)}.`);
  }

  return (
    <Sheet
      visible
      title="Going away"
      subtitle="Tap your first day away, then your last."
      onClose={onClose}
      footer={
        <>
          <Text variant="hint" centered aria-live="polite">
            {!away
              ? "No session is lost: the plan waits for you."
              : back
                ? `${counted(moved.length, "session")} will move. You are back on ${longDate(back.date)}.`
                : "No session of this cycle falls on those days."}
          </Text>
          <Button
            title={
              away
                ? `Pause ${[...new Set([away.from, away.until])].map(dayAndMonth).join(" – ")}`
                : "Choose your days"
            }
            disabled={!back}
            onPress={() => away && void pause(away)}
          />
        </>
      }
    >
      <MonthPicker
        opensOn={today}
        allowed={{ from: today, until: plusDays(today, DAYS_OFFERED) }}
        picked={away}
        sessions={programme.cycle.sessions}
        onPick={pick}
      />
    </Sheet>
  );
}
