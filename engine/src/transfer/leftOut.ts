import { groupedBy } from "./lists";
import type { LeftOutRow } from "./types";

const LINES_SHOWN = 5;

/** The commonest reason first. */
export function leftOutByReason(rows: readonly LeftOutRow[]): { reason: string; lines: number[] }[] {
  return [...groupedBy(rows, ({ reason }) => reason)]
    .map(([reason, group]) => ({ reason, lines: group.map(({ line }) => line) }))
    .sort((a, b) => b.lines.length - a.lines.length);
}

/** "line 7", or "lines 7, 9, 12, 14, 20 and 31 more". */
export function describeLines(lines: readonly number[]): string {
  const more = lines.length > LINES_SHOWN ? ` and ${lines.length - LINES_SHOWN} more` : "";
  return `${lines.length === 1 ? "line" : "lines"} ${lines.slice(0, LINES_SHOWN).join(", ")}${more}`;
}
