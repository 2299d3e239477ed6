import type { Unit } from "../../profile";
import type { Parsed } from "../../weights";
import { datesOf, type FileDates } from "./dates";
import { decimalMarkOf } from "./numbers";
import { weightCell } from "./rows";
import { tableOf, type Table } from "./table";

const MOST_NAMES = 2000;

/** A file that is known to be an export, with what must be asked before it can be read. */
export interface ExportFile extends Table {
  dates: FileDates;
  decimalMark: string | null;
  /** The unit of its weights. Null when it has weights and does not say. */
  unit: Unit | null;
  /** A date such as 03/04/2027, when nothing in the file shows which number is the month. */
  ambiguousDate: { line: number; text: string } | null;
}

/** Opens an export from Strong, Hevy, FitNotes or this app, or says why the file is none. */
export function openExport(bytes: Uint8Array): Parsed<ExportFile> {
  const table = tableOf(bytes);
  if (!table.ok) return table;
  const { layout, rows } = table.value;
  if (rows.length === 0) return { ok: false, error: "This export has a header, but no sets." };

  const [dateTexts, numbers, names] = [new Set<string>(), new Set<string>(), new Set<string | undefined>()];
  let [stated, hasBareWeights] = [null as Unit | null, false];
  for (const { cells } of rows) {
    dateTexts.add(cells[layout.at.date]?.trim() ?? "").add(cells[layout.at.end]?.trim() ?? "");
    const { text, unit } = weightCell(layout, cells);
    numbers.add(text).add(cells[layout.at.reps] ?? "");
    names.add(cells[layout.at.exercise]);
    stated ??= unit;
    hasBareWeights ||= unit === null && /[1-9]/.test(text);
  }
  if (names.size > MOST_NAMES)
    return {
      ok: false,
      error: `This file names over ${MOST_NAMES} exercises, so its columns are probably out of place.`,
    };

  const dates = datesOf(dateTexts);
  const lineOf = (text: string) =>
    rows.find(({ cells }) => [layout.at.date, layout.at.end].some((at) => cells[at]?.trim() === text))!.line;
  if (dates.contradiction) {
    const [dayFirst, monthFirst] = dates.contradiction;
    return {
      ok: false,
      error: `The dates are mixed: “${dayFirst}” on line ${lineOf(dayFirst)} has the day first, and “${monthFirst}” on line ${lineOf(monthFirst)} the month. Use the original export.`,
    };
  }
  return {
    ok: true,
    value: {
      layout,
      rows,
      dates,
      decimalMark: decimalMarkOf(numbers),
      unit: hasBareWeights ? null : (stated ?? "kg"),
      ambiguousDate:
        dates.ambiguous === null ? null : { line: lineOf(dates.ambiguous), text: dates.ambiguous },
    },
  };
}
