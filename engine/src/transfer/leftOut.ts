import type { LeftOutRow } from "./types";

const LINES_SHOWN = 5;

/** The commonest reason first. */
export function leftOutByReason(rows: readonly LeftOutRow[]): { reason: string; lines: number[] }[] {
  const groups = new Map<string, number[]>();
  for (const { line, reason } of rows) {
    if (!groups.has(reason)) groups.set(reason, []);
    groups.get(reason)!.push(line);
  }
  return [...groups]
    .map(([reason, lines]) => ({ reason, lines }))
    .sort((a, b) => b.lines.length - a.lines.length);
}

/** "line 7", or "lines 7, 9, 12, 14, 20 and 31 more". */
export function describeLines(lines: readonly number[]): string {
  const more = lines.length > LINES_SHOWN ? ` and ${lines.length - LINES_SHOWN} more` : "";
  return `${lines.length === 1 ? "line" : "lines"} ${lines.slice(0, LINES_SHOWN).join(", ")}${more}`;
}
