import type { PlacedItem } from "../plan";
import type { LoggedSet } from "../progression";

/** A set of the workout in hand. It keeps its exercise when its item is swapped. */
export interface WorkoutSet extends Omit<LoggedSet, "kind" | "effort"> {
  planItemId: string;
  exerciseId: string;
  /** From 1, within its item. */
  setNo: number;
  loggedAt: number;
}

/** An item with how far the trainee has got in it. */
export interface Station {
  item: PlacedItem;
  /** Planned and extra sets. */
  setCount: number;
  /** By set number. */
  logged: WorkoutSet[];
  /** The first set neither done nor skipped. */
  openSetNo: number | null;
}

export function stationsOf(
  items: readonly PlacedItem[],
  sets: readonly WorkoutSet[],
  extraSets: Readonly<Record<string, number>>,
): Station[] {
  return items.map((item) => {
    const logged = sets.filter((set) => set.planItemId === item.id).sort((a, b) => a.setNo - b.setNo);
    const setCount = Math.max(item.sets + (extraSets[item.id] ?? 0), logged[logged.length - 1]?.setNo ?? 0);
    const gap = logged.findIndex((set, index) => set.setNo !== index + 1);
    const first = (gap < 0 ? logged.length : gap) + 1;
    return { item, setCount, logged, openSetNo: first <= setCount ? first : null };
  });
}

export const blockOf = (stations: readonly Station[], blockNo: number): Station[] =>
  stations.filter(({ item }) => item.blockNo === blockNo);

const isOpen = (station: Station) => station.openSetNo !== null;

/** Whose turn it is in a block: A and B alternate, and the one with more sets finishes alone. */
function turnIn(block: readonly Station[]): Station | null {
  return block
    .filter(isOpen)
    .reduce<Station | null>(
      (turn, next) => (turn && turn.logged.length <= next.logged.length ? turn : next),
      null,
    );
}

/** Where to go after a set of `item`: its partner, itself, the next open block, or one passed over earlier. */
export function stationAfter(stations: readonly Station[], item: PlacedItem): Station | null {
  const open = stations.filter(isOpen);
  const block = blockOf(open, item.blockNo);
  if (block.length > 0) return block.find((station) => station.item.id !== item.id) ?? turnIn(block);
  const next = open.find((station) => station.item.blockNo > item.blockNo) ?? open[0];
  return next ? turnIn(blockOf(stations, next.item.blockNo)) : null;
}

/** Seconds of rest after a set of `item`: its own before its partner, and otherwise the block's full rest. */
export function restAfter(stations: readonly Station[], item: PlacedItem): number {
  const next = stationAfter(stations, item)?.item;
  if (next && next.blockNo === item.blockNo && next.id !== item.id) return item.restSec;
  return Math.max(...blockOf(stations, item.blockNo).map((station) => station.item.restSec));
}
