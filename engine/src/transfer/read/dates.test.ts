import { describe, expect, it } from "vitest";
import { strongFile } from "../testing/files";
import { historyOf, opened } from "../testing/reading";
import { datesOf } from "./dates";
import MONTHS from "./months.json";

const read = (text) => datesOf([text]).read(text, false);
const fileOn = (...dates) => strongFile(Object.fromEntries(dates.map((date) => [date, ["Squat,1,100,5"]])));

describe("dates", () => {
  it.each([
    "2027-01-14 18:30:00",
    "2027-01-14T18:30:00.000Z",
    "2027-01-14T18:30:00-08:00",
    "2027/1/14 18:30",
    "14 Jan 2027, 18:30",
    "Jan 14, 2027, 6:30\u202fPM",
    "Thursday, January 14th, 2027 at 6:30 p.m.",
    "14-Jan-27 18:30",
    "14/01/2027 18:30",
    "1/14/27 6:30 PM",
    "14.01.2027 18:30",
    "14.1.2027 18.30",
    "14 de ene. de 2027, 18:30",
    "14 janv. 2027 à 18h30",
    "14 янв. 2027 г., 18:30",
    "14 1月 2027, 18:30",
    "2027年1月14日 18:30",
    "2027. 1. 14. 오후 6:30",
    "46401.7708333333",
  ])("reads %j", (text) => expect(read(text)).toEqual({ date: "2027-01-14", sec: 18.5 * 3600 }));

  it.each(["", "soon", "2027-02-30", "2027-01-14 25:00", "14 Foo 2027", "0001-01-01", "14/01", "1e9"])(
    "finds no date in %j",
    (text) => expect(read(text)).toBeNull(),
  );

  it.each(Object.keys(MONTHS))("knows the months as Intl writes them in %s", (language) => {
    for (const month of ["short", "long"] as const) {
      const writer = new Intl.DateTimeFormat(language, {
        day: "numeric",
        month,
        year: "numeric",
        timeZone: "UTC",
      });
      const days = Array.from({ length: 12 }, (_, index) => new Date(Date.UTC(2026, index, 20)));
      const dates = datesOf(days.map((day) => writer.format(day)));
      expect(days.map((day) => dates.read(writer.format(day), true)?.date)).toEqual(
        days.map((day) => day.toISOString().slice(0, 10)),
      );
    }
  });

  it.each(["en", "de", "es", "fr", "it", "pt", "nl", "tr", "ru"])(
    "reads a file of a single month in %s",
    (language) => {
      const days = Array.from({ length: 12 }, (_, index) => new Date(Date.UTC(2026, index, 20)));
      const writer = new Intl.DateTimeFormat(language, {
        day: "numeric",
        month: "short",
        year: "numeric",
        timeZone: "UTC",
      });
      expect(days.map((day) => read(writer.format(day))?.date)).toEqual(
        days.map((day) => day.toISOString().slice(0, 10)),
      );
    },
  );

  it("does not guess a month that two languages read differently", () => {
    expect(read("14 lip 2027")).toBeNull();
    expect(datesOf(["14 lip 2027", "3 sie 2027"]).read("14 lip 2027", true).date).toBe("2027-07-14");
  });

  it("takes the order of day and month from the file's other dates", () => {
    const first = (other) => historyOf(fileOn("03/04/2026 10:00", other)).workouts[0].date;
    expect([first("25/12/2026 10:00"), first("12/25/2026 10:00")]).toEqual(["2026-04-03", "2026-03-04"]);
  });

  it("asks when nothing shows the order", () => {
    const file = fileOn("04/04/2026 10:00", "03/04/2026 10:00");
    expect(opened(file).ambiguousDate).toEqual({ line: 3, text: "03/04/2026 10:00" });
    expect(historyOf(file, { dayFirst: true }).workouts[0].date).toBe("2026-04-03");
    expect(historyOf(file, { dayFirst: false }).workouts[0].date).toBe("2026-03-04");
  });

  it("refuses a file that has both orders", () =>
    expect(() => opened(fileOn("25/12/2026 10:00", "12/26/2026 10:00"))).toThrow(/line 2 has the day first/));
});
