import { laterOf, plusDays, type DateRange, type LocalDate } from "@workout/engine/dates";
import { cancelAway, goAway, type Programme } from "@workout/engine/plan";
import { useState } from "react";
import { Button, Sheet, Text } from "@/components/ui";
import { counted } from "@/constants/labels";
import { attempt } from "@/stores/attempt";
import { changePlan, type PlanTransition } from "@/stores/plan";
import { useToday } from "@/stores/today";
import { dayAndMonth, longDate } from "@/utils/dateLabels";
import { MonthPicker } from "./MonthPicker";
import { movedSessions } from "./movedSessions";

const DAYS_OFFERED = 180;

/** "11 Jan – 24 Jan", or the one day. */
export const rangeLabel = ({ from, until }: DateRange): string =>
  from === until ? dayAndMonth(from) : `${dayAndMonth(from)} – ${dayAndMonth(until)}`;

function consequence(before: Programme, after: Programme, { until }: DateRange): string {
  const moved = movedSessions(before, after).length;
  const back = after.cycle.sessions.find(({ status, date }) => status === "planned" && date > until);
  const change = moved > 0 ? `${counted(moved, "session")} will move.` : "No session has to move.";
  return back ? `${change} You are back on ${longDate(back.date)}.` : change;
}

interface Props {
  programme: Programme;
  /** Time away that is not over yet. */
  booked: DateRange | null;
  onClose: () => void;
}

export function HolidaySheet({ programme, booked, onClose }: Props) {
  const today = useToday((state) => state.today);
  const [choice, setChoice] = useState<DateRange | null>(null);
  // Midnight can pass while the sheet is open.
  const away = choice && choice.from >= today ? choice : null;

  const pick = (date: LocalDate) =>
    setChoice({ from: away && away.from === away.until && date > away.from ? away.from : date, until: date });

  function save(change: PlanTransition) {
    onClose();
    void attempt(() => changePlan(change));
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
            {away
              ? consequence(programme, goAway(programme, away, { today }), away)
              : "No session is lost: the plan waits for you."}
          </Text>
          {booked && !away ? (
            <Button title="Cancel time away" variant="secondary" onPress={() => save(cancelAway)} />
          ) : (
            <Button
              title={away ? `Pause ${rangeLabel(away)}` : "Choose your days"}
              disabled={!away}
              onPress={() => away && save((plan, context) => goAway(plan, away, context))}
            />
          )}
        </>
      }
    >
      <MonthPicker
        opensOn={laterOf(booked?.from ?? today, today)}
        allowed={{ from: today, until: plusDays(today, DAYS_OFFERED) }}
        picked={away ?? booked}
        sessions={programme.cycle.sessions}
        onPick={pick}
      />
    </Sheet>
  );
}
