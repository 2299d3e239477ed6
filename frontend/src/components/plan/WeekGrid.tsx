import { useNavigation } from "@react-navigation/native";
import type { LocalDate } from "@workout/engine/dates";
import { isAway, nextSession, weekdayOf, type PlanSession, type Programme } from "@workout/engine/plan";
import { Stack } from "@/components/ui";
import { workoutTitle } from "@/constants/labels";
import { useToday } from "@/stores/today";
import { longDate } from "@/utils/dateLabels";
import { DayCircle, DayRow, type DayTone } from "./DayCircle";
import { SESSION_STATE_LABELS, sessionStateOn } from "./sessionFacts";
import { useOpenSession } from "./useOpenSession";
import { useRecentWorkouts } from "./useRecentWorkouts";
import { dayOfMonth, sessionOn, shortWeekday, weekRows } from "./weekRows";

function toneOf(session: PlanSession | undefined, next: PlanSession): DayTone {
  if (!session) return "bare";
  if (session === next) return "solid";
  return session.status === "done" || session.status === "skipped" ? session.status : "training";
}

/** The training weeks that hold `dates`: done days tinted, today ringed, the next session solid. */
export function WeekGrid({ programme, dates }: { programme: Programme; dates: readonly LocalDate[] }) {
  const today = useToday((state) => state.today);
  const openSession = useOpenSession();
  const navigation = useNavigation();
  const workouts = useRecentWorkouts();
  const next = nextSession(programme);
  return (
    <Stack>
      {weekRows(dates, programme.memory.calendar.weekdays[0] ?? 1).map((days, row) => (
        <DayRow key={days[0]}>
          {days.map((date) => {
            const session = sessionOn(programme.cycle.sessions, date);
            // A day that was trained in the cycle before is known only to the history.
            const earlier = session ? undefined : workouts.find((workout) => workout.date === date);
            const trained = session ?? earlier;
            const kind = trained && workoutTitle(trained);
            const isAwayDay = isAway(programme.memory.calendar, date);
            const what = trained
              ? `${kind}, ${SESSION_STATE_LABELS[session ? sessionStateOn(session, today) : "done"]}`
              : isAwayDay
                ? "Away"
                : "Rest";
            return (
              <DayCircle
                key={date}
                above={row === 0 ? shortWeekday(weekdayOf(date)) : undefined}
                text={dayOfMonth(date)}
                below={kind?.split(" ")[0] ?? (isAwayDay ? "Away" : undefined)}
                label={`${longDate(date)}, ${what}`}
                tone={earlier ? "done" : isAwayDay && !session ? "away" : toneOf(session, next)}
                isToday={date === today}
                onPress={
                  earlier
                    ? () => navigation.navigate("PastWorkout", { workoutId: earlier.id })
                    : session && (() => openSession(session))
                }
              />
            );
          })}
        </DayRow>
      ))}
    </Stack>
  );
}
