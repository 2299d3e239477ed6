/** The words of "Finish" and "If you get stuck". They are written with the films, and listed offline too. */
import written from "./waysOutTable.json" with { type: "json" };

export const WAYS_OUT = ["finish", "stuck"] as const;
type WayOut = (typeof WAYS_OUT)[number];

/** As `npm run films:words` writes it: each set of lines once, with the exercises that share it. */
export type WaysOutTable = Record<WayOut, { lines: string[]; exerciseIds: string[] }[]>;

const table: WaysOutTable = written;

export function waysOutOf(exerciseId: string) {
  const lines = (kind: WayOut) =>
    (table[kind].find(({ exerciseIds }) => exerciseIds.includes(exerciseId))?.lines ?? []).map((text) => ({
      kind,
      text,
    }));
  return { finish: lines("finish"), stuck: lines("stuck") };
}
