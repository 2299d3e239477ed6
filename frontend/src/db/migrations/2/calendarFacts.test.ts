import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import { isWithin, plusDays } from "@workout/engine/dates";
import { cancelAway, isAway, startProgramme, withDates } from "@workout/engine/plan";
import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { currentProgramme } from "@/stores/plan";
import { ANSWERS, freshApp } from "@/testing/app";
import { calendarOf } from "./calendarFacts";

const MONDAY = "2027-01-04";
const PLAN = startProgramme({ profile: ANSWERS, today: MONDAY, newId: () => crypto.randomUUID() });

const datesOf = ({ cycle }) => cycle.sessions.map(({ date }) => date);

/** A version 1 plan on Mondays, Wednesdays and Fridays, as it is after the migration. */
function migrated(dates, statuses, away) {
  const sessions = PLAN.cycle.sessions.map((session, at) => ({
    ...session,
    date: dates[at],
    status: statuses[at] ?? "planned",
  }));
  const lastTrainedOn = sessions.findLast(({ status }) => status === "done")?.date ?? null;
  const rows = sessions.map(({ weekNo, dayNo, date, status }) => [`${weekNo}.${dayNo}`, date, status]);
  const calendar = calendarOf({ weekdays: [1, 3, 5], away, lastTrainedOn }, rows);
  return { cycle: { ...PLAN.cycle, sessions }, memory: { ...PLAN.memory, calendar } };
}

test("the stored version 1 plan keeps its dates without a single move", async () => {
  vi.setSystemTime("2027-01-06T18:05:00Z");
  await freshApp(gunzipSync(readFileSync(new URL("../../fixtures/version-1.db.gz", import.meta.url))));
  const days = [2, 3, 6, 7, 9, 10, 13, 14, 16, 17, 20, 21, 23, 24].map((day) => plusDays("2026-12-31", day));
  expect(datesOf(currentProgramme())).toEqual(["2026-12-30", "2026-12-31", ...days]);
  expect(currentProgramme().memory.calendar.moves).toEqual({});
});

test("sessions that waited for a holiday still come forward when it is cancelled", () => {
  const trip = { from: "2027-01-07", until: "2027-01-13" };
  const dates = datesOf(PLAN).map((date) => (date < trip.from ? date : plusDays(date, 7)));
  const home = cancelAway(migrated(dates, ["done"], trip), trip, { today: MONDAY });
  expect(datesOf(home)).toEqual(datesOf(PLAN));
});

test("any version 1 plan keeps every date, and every day away that had no session", () => {
  const each = (arbitrary) => fc.array(arbitrary, { minLength: 12, maxLength: 12 });
  const keeps = fc.property(
    each(fc.constantFrom(1, 2, 2, 2, 3, 9)),
    each(fc.constantFrom(false, false, false, true)),
    fc.nat(10),
    fc.constantFrom("planned", "in_progress"),
    fc.tuple(fc.nat(30), fc.nat(14)),
    (gaps, skips, next, nextStatus, [leaves, length]) => {
      const dates = gaps.map((_, at) =>
        plusDays(
          MONDAY,
          gaps.slice(0, at).reduce((sum, gap) => sum + gap, 0),
        ),
      );
      const statuses = skips.map((isSkipped, at) =>
        at === next ? nextStatus : isSkipped ? "skipped" : at < next ? "done" : "planned",
      );
      const today = nextStatus === "planned" ? (dates[next - 1] ?? MONDAY) : dates[next];
      const trip = { from: plusDays(today, leaves), until: plusDays(today, leaves + length) };
      const plan = migrated(dates, statuses, trip);
      expect(datesOf(withDates(plan, today))).toEqual(dates);
      for (let day = plusDays(trip.from, -1); day <= plusDays(trip.until, 1); day = plusDays(day, 1))
        expect(isAway(plan.memory.calendar, day)).toBe(
          isWithin(trip, day) && statuses[dates.indexOf(day)] !== "planned",
        );
    },
  );
  fc.assert(keeps, { seed: 20270106, numRuns: 400 });
});
