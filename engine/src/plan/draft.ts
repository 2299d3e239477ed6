import { exerciseById } from "../catalog";
import { itemsOf, mapItems } from "./blocks";
import type { DesignMemory } from "./design/memory";
import { movesOf, type TrainingDay, type Move } from "./design/model";
import { displacedBy } from "./design/replacements";
import { restsFor } from "./design/rests";
import { designWeek, type WeekDesign } from "./design/week";
import { onFittingDays, withEdits } from "./editedDraft";
import { REP_RANGES, setsInWeek, WEEKS_PER_CYCLE } from "./phases";
import { plannedId } from "./queue";
import {
  PHASES,
  type CardioBlock,
  type Cycle,
  type Lineup,
  type PlanBlock,
  type PlanItem,
  type PlanMemory,
  type PlanSession,
  type Replacement,
  type SwapScope,
} from "./types";

type ItemDraft = Omit<PlanItem, "id">;

/** A session before it has ids and a date. */
export interface SessionDraft extends Pick<PlanSession, "weekNo" | "dayNo" | "kind" | "focusWeekRefresh"> {
  blocks: PlanBlock<ItemDraft>[];
  cardio: Omit<CardioBlock, "id"> | null;
}

/** Replaces an exercise of the plan as generated, unless the session already has the new one. */
export function withSwap(draft: SessionDraft, { from, to }: Replacement, scope: SwapScope): SessionDraft {
  if (itemsOf(draft).some(({ exerciseId }) => exerciseId === to)) return draft;
  const blocks = mapItems(draft, (item) =>
    plannedId(item) === from ? { ...item, exerciseId: to, swappedFrom: from, swapScope: scope } : item,
  );
  return { ...draft, blocks };
}

function blocksOf({ blocks }: TrainingDay, weekNo: number, design: WeekDesign): SessionDraft["blocks"] {
  const { repLow, repHigh } = REP_RANGES[design.phase];
  const item = (move: Move, restSec: number, exerciseId = move.exercise.id): ItemDraft => ({
    exerciseId,
    sets: setsInWeek(move.sets, weekNo),
    repLow,
    repHigh,
    restSec,
    suggestedWeight: null,
    swappedFrom: null,
    swapScope: null,
  });
  return blocks.map((block, position) => {
    const { a, b, focus } = block;
    const turn = focus && design.chosen.focusMoves[focus]?.[weekNo - 1];
    const rests = restsFor(block.rests, position, design);
    return { items: [item(a, rests[0], turn), item(b, rests[1])] };
  });
}

function cardioOf({ profile, intervals: byWeek }: WeekDesign, weekNo: number): SessionDraft["cardio"] {
  const intervals = byWeek[weekNo - 1];
  if (!intervals || profile.cardioType === "none") return null;
  return { type: profile.cardioType, ...intervals, completed: false };
}

/** Points each swap at the exercise that it displaces in this design. */
function aimed({ cycleSwaps: swaps, edits }: PlanMemory, { days, chosen, pool }: WeekDesign): Replacement[] {
  const outsideLineup = [
    ...Object.values(chosen.focusMoves).flat(),
    ...edits.added.map(({ exerciseId }) => exerciseId),
  ];
  return swaps.map((swap) => {
    if (outsideLineup.includes(swap.from) || !pool.canSwapIn(exerciseById(swap.to))) return swap;
    const free = days
      .flatMap(movesOf)
      .filter(({ exercise }) => !swaps.some((other) => other !== swap && other.from === exercise.id));
    return { ...swap, from: displacedBy(swap, free) ?? swap.from };
  });
}

/** Every session of cycle `index`, and the memory of the choices made for it. */
export function draftCycle(
  { index, phase }: Pick<Cycle, "index" | "phase">,
  memory: PlanMemory,
  rejected: Lineup = [],
) {
  const design = designWeek({ index, phase }, memory, rejected);
  const { days, chosen, profile, pool } = design;
  const cycleSwaps = aimed(memory, design);
  const edits = onFittingDays(memory.edits, design);
  const possible = cycleSwaps.filter(({ to }) => pool.canSwapIn(exerciseById(to)));
  const drafts: SessionDraft[] = [];
  for (let weekNo = 1; weekNo <= WEEKS_PER_CYCLE; weekNo++) {
    const cardio = cardioOf(design, weekNo);
    const focusWeekRefresh = profile.focusAreas.length > 0 ? (index - 1) * WEEKS_PER_CYCLE + weekNo : 0;
    days.forEach((day, at) => {
      const blocks = blocksOf(day, weekNo, design);
      const draft = { weekNo, dayNo: at + 1, kind: day.kind, focusWeekRefresh, blocks, cardio };
      drafts.push(
        possible.reduce((swapped, swap) => withSwap(swapped, swap, "cycle"), withEdits(draft, edits, design)),
      );
    });
  }
  return { drafts, memory: { ...memory, ...chosen, cycleSwaps, edits }, canSwapIn: pool.canSwapIn, design };
}

/** Throws the PlanError that any later cycle could, so that a request is refused when it is made. */
export function checkEveryPhase(memory: DesignMemory): void {
  const afresh = { ...memory, lineup: [], previousLineup: [], liftingSeconds: null };
  for (const phase of PHASES) designWeek({ index: 1, phase }, afresh, []);
}
