import { startOfLocalDate, type LocalDate } from "@workout/engine/dates";
import { format } from "date-fns/format";

/** "6 October", with its year unless that is this one. */
export const historyDate = (date: LocalDate, today: LocalDate): string =>
  format(startOfLocalDate(date), date.slice(0, 4) === today.slice(0, 4) ? "d MMMM" : "d MMMM yyyy");
