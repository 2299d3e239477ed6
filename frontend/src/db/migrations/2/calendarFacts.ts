import { isWithin, plusDays, startOfLocalDate, type DateRange, type LocalDate } from "@workout/engine/dates";
import { sql } from "drizzle-orm";
import type { Db } from "../../database";

interface Version1Memory {
  weekdays: number[];
  away: DateRange | null;
  lastTrainedOn: LocalDate | null;
}

type SessionRow = [place: string, date: LocalDate, status: string];

/** Version 1 let a session be moved into the time away, which now goes around it. */
function around(away: DateRange | null, dates: LocalDate[]): DateRange[] {
  if (!away) return [];
  const inside = dates.filter((date) => isWithin(away, date));
  return [away.from, ...inside.map((date) => plusDays(date, 1))]
    .map((from, at) => ({ from, until: inside[at] ? plusDays(inside[at], -1) : away.until }))
    .filter(({ from, until }) => from <= until);
}

/** Facts that give each session the date that it had. One that is off its usual day becomes a move. */
export function calendarOf({ weekdays, away: trip, lastTrainedOn }: Version1Memory, sessions: SessionRow[]) {
  const datesOf = (wanted: string) =>
    sessions.filter(([, , status]) => status === wanted).map(([, date]) => date);
  const away = around(trip, datesOf("planned"));
  const skippedDays = datesOf("skipped").filter((date) => !datesOf("planned").includes(date));
  const firstAfter = (date: LocalDate, fits: (date: LocalDate) => boolean) => {
    let next = plusDays(date, 1);
    while (!weekdays.includes(startOfLocalDate(next).getDay()) || !fits(next)) next = plusDays(next, 1);
    return next;
  };
  const isFree = (date: LocalDate) =>
    !skippedDays.includes(date) && !away.some((period) => isWithin(period, date));
  const [[, opening] = ["", ""]] = sessions;
  const usedUntil = datesOf("done").at(-1) ?? plusDays(opening, -1);

  const moves: Record<string, LocalDate> = {};
  let used = usedUntil;
  for (const [place, date, status] of sessions) {
    if (status === "done" || status === "skipped") continue;
    // The workout in progress may be on the first day away.
    const isClear = (day: LocalDate) =>
      status !== "planned" &&
      !skippedDays.includes(day) &&
      away.some((period) => isWithin(period, day) && isWithin(period, date));
    const usual = firstAfter(used, (day) => isFree(day) || isClear(day));
    if (date > usual || (date < usual && status === "planned")) moves[place] = date;
    // An early session stands for the coming training day.
    used = date < usual ? firstAfter(date, () => true) : date;
    if (date < usual && used > usual) used = usual;
  }
  return { weekdays, formerWeekdays: [], away, moves, skippedDays, usedUntil, lastTrainedOn };
}

/** Version 1 stored each session's date and shifted it. Version 2 stores the facts that the dates follow from. */
export async function calendarFacts(db: Db): Promise<void> {
  for (const [cycleId, stored] of await db.values<[string, string]>(
    sql`SELECT cycle_id, memory FROM programmes`,
  )) {
    const { weekdays, away, lastTrainedOn, ...rest } = JSON.parse(stored) as Version1Memory;
    const sessions = await db.values<SessionRow>(sql`
      SELECT week_no || '.' || day_no, date, status FROM plan_sessions WHERE cycle_id = ${cycleId} ORDER BY position`);
    const calendar = calendarOf({ weekdays, away, lastTrainedOn }, sessions);
    const memory = { ...rest, calendar, weekSizes: {}, nextPhase: null, repeatReason: null };
    await db.run(sql`UPDATE programmes SET memory = ${JSON.stringify(memory)}`);
  }
}
