import { sql } from "drizzle-orm";
import type { Db } from "../../database";

/** Exercise ids by a place such as "2.1A": day 2, block 1, slot A. */
type Version1Lineup = Record<string, string>;

interface Version1Memory {
  lineup: Version1Lineup;
  previousLineup: Version1Lineup;
  /** By week number. Week 0 is the previous cycle's last. */
  focusMoves: Record<string, Record<number, string>>;
}

const entriesOf = (lineup: Version1Lineup) =>
  Object.entries(lineup).map(([place, exerciseId]) => {
    const [dayNo, blockNo] = place.slice(0, -1).split(".").map(Number);
    return { dayNo, blockNo, slot: place.slice(-1), exerciseId };
  });

/** Version 2 stores a lineup as a list of places, and remembers more for the generator. */
export async function structureLineups(db: Db): Promise<void> {
  for (const [stored] of await db.values<[string]>(sql`SELECT memory FROM programmes`)) {
    const old = JSON.parse(stored) as Version1Memory;
    const areas = Object.entries(old.focusMoves);
    const memory = {
      ...old,
      lineup: entriesOf(old.lineup),
      previousLineup: entriesOf(old.previousLineup),
      liftingSeconds: null,
      focusMoves: Object.fromEntries(
        areas.map(([area, turns]) => [area, [1, 2, 3, 4].flatMap((week) => turns[week] ?? [])]),
      ),
      lastWeek: areas.flatMap(([, turns]) => turns[0] || []),
      cardioCycles: 0,
      familiar: [],
    };
    await db.run(sql`UPDATE programmes SET memory = ${JSON.stringify(memory)}`);
  }
}
