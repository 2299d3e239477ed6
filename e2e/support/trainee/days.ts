const DAY_MS = 86_400_000;

/** Days are written "2027-01-04". */
export const daysAfter = (day: string, days: number) =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from: string, to: string) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** 0 for Monday. */
export const weekdayOf = (day: string) => (new Date(day).getUTCDay() + 6) % 7;

const written = (day: string, parts: Intl.DateTimeFormatOptions) =>
  new Date(day).toLocaleDateString("en-GB", { ...parts, timeZone: "UTC" });

/** "4 January". */
export const dayAndMonth = (day: string) => written(day, { day: "numeric", month: "long" });

/** "Monday 4 January". */
export const longDay = (day: string) => `${written(day, { weekday: "long" })} ${dayAndMonth(day)}`;
