import type { OpenWorkout, WorkoutItem, WorkoutSet } from "./openWorkout";

/** An item with how far the trainee has got in it. */
export interface ItemProgress {
  item: WorkoutItem;
  /** From 1. */
  blockNo: number;
  slot: "A" | "B";
  /** Its block is done as straight sets. */
  oneAtATime: boolean;
  /** Planned and extra sets, and any warm-ups and drop sets on top of them. */
  setCount: number;
  /** By set number. */
  logged: WorkoutSet[];
  /** The first set neither done nor skipped. */
  openSetNo: number | null;
}

const workingCount = (sets: readonly WorkoutSet[]) => sets.filter(({ kind }) => kind === "working").length;

/** Warm-ups and drop sets among the planned sets come on top of them. A later one is the extra set that was added for it. */
const countOnTop = (logged: readonly WorkoutSet[], plannedSets: number) =>
  logged.filter(({ kind }, at) => kind !== "working" && workingCount(logged.slice(0, at)) < plannedSets)
    .length;

/** Every item, in the workout's order. */
export function progressOf({ blocks, sets }: Pick<OpenWorkout, "blocks" | "sets">): ItemProgress[] {
  return blocks.flatMap(({ items, oneAtATime = false }, blockIndex) =>
    items.map((item, position): ItemProgress => {
      const logged = sets.filter((set) => set.itemId === item.id).sort((a, b) => a.setNo - b.setNo);
      const wanted = item.sets + item.extraSets + countOnTop(logged, item.sets);
      const setCount = Math.max(wanted, logged[logged.length - 1]?.setNo ?? 0);
      const gap = logged.findIndex((set, index) => set.setNo !== index + 1);
      const first = (gap < 0 ? logged.length : gap) + 1;
      return {
        item,
        blockNo: blockIndex + 1,
        slot: position === 0 ? "A" : "B",
        oneAtATime,
        setCount,
        logged,
        openSetNo: first <= setCount ? first : null,
      };
    }),
  );
}

export const blockOf = (all: readonly ItemProgress[], blockNo: number): ItemProgress[] =>
  all.filter((progress) => progress.blockNo === blockNo);

const isOpen = ({ openSetNo }: ItemProgress) => openSetNo !== null;

/** Whose turn it is in a block: A and B alternate, and the one with more sets finishes alone. */
function turnIn(block: readonly ItemProgress[]): ItemProgress | null {
  return block
    .filter(isOpen)
    .reduce<ItemProgress | null>(
      (turn, next) =>
        turn && (turn.oneAtATime || workingCount(turn.logged) <= workingCount(next.logged)) ? turn : next,
      null,
    );
}

/** Where to go after a set of `from`: its partner, itself, the next open block, or one passed over earlier. */
export function itemAfter(all: readonly ItemProgress[], from: ItemProgress): ItemProgress | null {
  const open = all.filter(isOpen);
  const block = blockOf(open, from.blockNo);
  const isWanted = ({ item }: ItemProgress) => (item.id === from.item.id) === from.oneAtATime;
  if (block.length > 0) return block.find(isWanted) ?? turnIn(block);
  const next = open.find(({ blockNo }) => blockNo > from.blockNo) ?? open[0];
  return next ? turnIn(blockOf(all, next.blockNo)) : null;
}

/** Seconds of rest after a set of `from`: its own before its partner, and otherwise the block's full rest. */
export function restAfter(all: readonly ItemProgress[], from: ItemProgress): number {
  const next = itemAfter(all, from);
  const alternates = !from.oneAtATime && next?.blockNo === from.blockNo && next.item.id !== from.item.id;
  if (alternates) return from.item.restSec;
  return Math.max(...blockOf(all, from.blockNo).map(({ item }) => item.restSec));
}
