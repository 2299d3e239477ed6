import { chainOf, exerciseById } from "../../catalog";
import type { Cycle, FocusMoves, Lineup, PlanMemory, Replacement } from "../types";
import { bringIn } from "./arrivals";
import { applyFocus } from "./focus";
import { canLead } from "./merit";
import { isMainLift, movesOf, type Day, type Setting } from "./model";
import { poolFor, type Pool } from "./pool";
import { selectWeek, type Brief } from "./selection";
import { sizeWeek } from "./sizing";

/**
 * Points off for an exercise that should make way. The first try only trades like for like; the
 * last passes a staple over for a common move, and is still far too little for an oddity.
 */
const NUDGES = [10, 18, 28];
const SWAPPED_IN = 100;
const LEAST_CHANGE = 1 / 4;

export interface WeekDesign extends Setting {
  days: Day[];
  pool: Pool;
  lineup: Lineup;
  focusMoves: FocusMoves;
}

const holdsMainLift = (place: string, id: string) => isMainLift({ place, exercise: exerciseById(id) });

const only = (lineup: Lineup, keeps: (place: string, id: string) => boolean): Lineup =>
  Object.fromEntries(Object.entries(lineup).filter(([place, id]) => keeps(place, id)));

/** The lineup that the next cycle builds on. Main lifts that sat out the endurance phase return to it. */
export function lineupToCarry(
  { phase }: Pick<Cycle, "phase">,
  { lineup, previousLineup }: PlanMemory,
): Lineup {
  if (phase !== "endurance") return lineup;
  const satOut = (place: string, id: string) =>
    holdsMainLift(place, id) && !canLead(exerciseById(id), "endurance");
  return { ...lineup, ...only(previousLineup, satOut) };
}

/** What a regeneration must leave in place, so that the cycle's swaps still apply. */
export const swappedPlaces = ({ lineup, cycleSwaps }: PlanMemory): Lineup =>
  only(lineup, (_, id) => cycleSwaps.some(({ from }) => from === id));

function staleness(memory: PlanMemory, rejected: Lineup, nudge: number): Map<string, number> {
  const stale = new Map(Object.values(memory.previousLineup).map((id) => [id, nudge]));
  for (const id of new Set(Object.values(rejected))) stale.set(id, (stale.get(id) ?? 0) + nudge * 0.7);
  // A swapped-in exercise already has its place.
  for (const { to } of memory.cycleSwaps) stale.set(to, SWAPPED_IN);
  return stale;
}

function lineupOf(days: readonly Day[]): Lineup {
  const lineup: Lineup = {};
  for (const { place, exercise } of days.flatMap(movesOf)) lineup[place] = exercise.id;
  return lineup;
}

/** Whether enough of a lineup's accessories are new beside another. */
function isFresh(lineup: Lineup, other: Lineup): boolean {
  const old = new Set(Object.values(other));
  const mains = new Set(Object.values(only(lineup, holdsMainLift)));
  const accessories = [...new Set(Object.values(lineup))].filter((id) => !mains.has(id));
  return accessories.filter((id) => !old.has(id)).length >= accessories.length * LEAST_CHANGE;
}

const hasMovedOn = (lineup: Lineup, from: Lineup) =>
  Object.keys(from).length === 0 || (isFresh(lineup, from) && isFresh(from, lineup));

/** The lineup as it stands, with a swap made permanent wherever its original was excluded. */
function standingLineup({ lineup, cycleSwaps, excluded }: PlanMemory): Lineup {
  const standing = { ...lineup };
  for (const { from, to } of cycleSwaps.filter((swap) => excluded.includes(swap.from)))
    for (const place in lineup) if (lineup[place] === from) standing[place] = to;
  return standing;
}

const stepOnChain = (id: string) => chainOf(exerciseById(id)).findIndex((step) => step.id === id);

/** In the other order, a step that has just arrived would be taken for the move that earned the next one. */
const hardestFirst = (a: Replacement, b: Replacement) => stepOnChain(b.to) - stepOnChain(a.to);

/** The training week of cycle `index`. `rejected` is a lineup that the trainee wants changed. */
export function designWeek(
  { index, phase }: Pick<Cycle, "index" | "phase">,
  memory: PlanMemory,
  rejected: Lineup,
): WeekDesign {
  const setting = { profile: memory.builtFor, phase };
  const progressions = memory.progressions.filter(({ fromCycle }) => fromCycle <= index);
  const pool = poolFor(setting, memory.excluded, progressions);
  const arriving = progressions.filter(
    ({ fromCycle, to }) => fromCycle === index && pool.allows(exerciseById(to)),
  );
  const staying = only(
    memory.previousLineup,
    (place, id) =>
      (holdsMainLift(place, id) && canLead(exerciseById(id), setting.phase)) ||
      arriving.some(({ from }) => from === id),
  );
  const brief: Brief = { ...setting, pool, pinned: {}, stale: new Map(), variant: 0 };
  const pinned = { ...staying, ...standingLineup(memory) };

  let days: Day[] = [];
  for (const nudge of NUDGES) {
    const stale = staleness(memory, rejected, nudge);
    const selected = selectWeek({ ...brief, pinned, stale, variant: memory.variant });
    days = sizeWeek(selected, setting, new Set(Object.values(staying)));
    const lineup = lineupOf(days);
    if (hasMovedOn(lineup, memory.previousLineup) && hasMovedOn(lineup, rejected)) break;
  }
  for (const progression of arriving.sort(hardestFirst)) bringIn(progression, days, brief);
  const lineup = lineupOf(days);
  const focusMoves = applyFocus(days, brief, memory.focusMoves);
  return { ...setting, days, pool, lineup, focusMoves: { ...memory.focusMoves, ...focusMoves } };
}
