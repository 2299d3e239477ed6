import { exerciseById } from "../catalog";
import { itemsOf, mapItems } from "./blocks";
import { intervalsFor } from "./cardio";
import { focusPlace } from "./design/focus";
import { movesOf, type Day, type Move } from "./design/model";
import { displacedBy } from "./design/replacements";
import { restsFor } from "./design/rests";
import { designWeek, type WeekDesign } from "./design/week";
import { REP_RANGES, setsInWeek, WEEKS_PER_CYCLE } from "./phases";
import { plannedId } from "./queue";
import type {
  CardioBlock,
  Cycle,
  Lineup,
  PlanBlock,
  PlanItem,
  PlanMemory,
  PlanSession,
  Replacement,
  SwapScope,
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

function blocksOf({ blocks }: Day, weekNo: number, design: WeekDesign): SessionDraft["blocks"] {
  const { repLow, repHigh } = REP_RANGES[design.phase];
  const exerciseOf = ({ place, exercise }: Move) => {
    const area = design.profile.focusAreas.find((area) => focusPlace(area) === place);
    return (area && design.focusMoves[area]?.[weekNo]) ?? exercise.id;
  };
  const item = (move: Move, restSec: number): ItemDraft => ({
    exerciseId: exerciseOf(move),
    sets: setsInWeek(move.sets, weekNo),
    repLow,
    repHigh,
    restSec,
    suggestedWeight: null,
    swappedFrom: null,
    swapScope: null,
  });
  return blocks.map((block, position) => {
    const { a, b } = block;
    const rests = restsFor(block, position, design);
    return { items: [item(a, rests[0]), item(b, rests[1])] };
  });
}

function cardioOf({ profile }: WeekDesign, weekNo: number): SessionDraft["cardio"] {
  const intervals = intervalsFor(profile, weekNo);
  if (!intervals || profile.cardioType === "none") return null;
  return { type: profile.cardioType, ...intervals, completed: false };
}

/** Points each swap at the exercise that it displaces in this design. */
function aimed(swaps: readonly Replacement[], { days, focusMoves, pool }: WeekDesign): Replacement[] {
  const rotating = Object.values(focusMoves).flatMap((turns) => Object.values(turns));
  return swaps.map((swap) => {
    if (rotating.includes(swap.from) || !pool.canSwapIn(exerciseById(swap.to))) return swap;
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
  rejected: Lineup = {},
) {
  const design = designWeek({ index, phase }, memory, rejected);
  const { days, lineup, focusMoves, profile, pool } = design;
  const cycleSwaps = aimed(memory.cycleSwaps, design);
  const possible = cycleSwaps.filter(({ to }) => pool.canSwapIn(exerciseById(to)));
  const drafts: SessionDraft[] = [];
  for (let weekNo = 1; weekNo <= WEEKS_PER_CYCLE; weekNo++) {
    const cardio = cardioOf(design, weekNo);
    const focusWeekRefresh = profile.focusAreas.length > 0 ? (index - 1) * WEEKS_PER_CYCLE + weekNo : 0;
    days.forEach((day, at) => {
      const blocks = blocksOf(day, weekNo, design);
      const draft = { weekNo, dayNo: at + 1, kind: day.kind, focusWeekRefresh, blocks, cardio };
      drafts.push(possible.reduce((swapped, swap) => withSwap(swapped, swap, "cycle"), draft));
    });
  }
  return { drafts, memory: { ...memory, lineup, focusMoves, cycleSwaps }, canSwapIn: pool.canSwapIn };
}
