import type { PlanBlock, PlanItem, Position } from "./types";

interface HasBlocks<Item> {
  blocks: readonly PlanBlock<Item>[];
}

export type PlacedItem<Item = PlanItem> = Item & Position;

/** A session's items in the order they are trained. */
export const itemsOf = <Item>({ blocks }: HasBlocks<Item>): Item[] => blocks.flatMap(({ items }) => items);

/** The same items, each with its block number and slot. */
export const placedItemsOf = <Item>({ blocks }: HasBlocks<Item>): PlacedItem<Item>[] =>
  blocks.flatMap(({ items }, blockAt) =>
    items.map((item, at) => ({ blockNo: blockAt + 1, slot: at === 0 ? "A" : "B", ...item })),
  );

/** The reverse of `placedItemsOf`, for items in training order. */
export function blocksFrom<Item extends Position>(placed: readonly Item[]) {
  const blocks: PlanBlock<Omit<Item, keyof Position>>[] = [];
  for (const { blockNo, slot: _slot, ...item } of placed)
    (blocks[blockNo - 1] ??= { items: [] }).items.push(item);
  return blocks;
}

export const mapItems = <Item, Changed>(
  { blocks }: HasBlocks<Item>,
  change: (item: Item) => Changed,
): PlanBlock<Changed>[] => blocks.map(({ items }) => ({ items: items.map((item) => change(item)) }));
