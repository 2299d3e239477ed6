import { groupedBy } from "./lists";
import type { ExportFile } from "./read/open";
import type { LeftOutRow } from "./types";

const LINES_SHOWN = 3;
const NAMES_SHOWN = 3;
const LONGEST_NAME = 40;

/** The commonest reason first. */
export function leftOutByReason(rows: readonly LeftOutRow[]): { reason: string; lines: number[] }[] {
  return [...groupedBy(rows, ({ reason }) => reason)]
    .map(([reason, group]) => ({ reason, lines: group.map(({ line }) => line) }))
    .sort((a, b) => b.lines.length - a.lines.length);
}

/** "line 7", or "lines 7, 9, 12 and 31 more". */
export function describeLines(lines: readonly number[]): string {
  const more = lines.length > LINES_SHOWN ? ` and ${lines.length - LINES_SHOWN} more` : "";
  return `${lines.length === 1 ? "line" : "lines"} ${lines.slice(0, LINES_SHOWN).join(", ")}${more}`;
}

/** The first few exercises on those lines, for someone who cannot open the file to look. */
export function namesOnLines({ rows, layout }: ExportFile, lines: readonly number[]): string {
  const wanted = new Set(lines);
  const cells = rows
    .filter(({ line }) => wanted.has(line))
    .map((row) => row.cells[layout.at.exercise]?.trim() ?? "");
  const names = [...new Set(cells)].filter((name) => name !== "" && name.length <= LONGEST_NAME);
  return names.slice(0, NAMES_SHOWN).join(", ") + (names.length > NAMES_SHOWN ? " and others" : "");
}
