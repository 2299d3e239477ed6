// The trainee's edits for the cycle, laid over the generator's sessions. They come before any swap.
import { exerciseById } from "../catalog";
import { itemsOf, mapItems } from "./blocks";
import type { WeekDesign } from "./design/week";
import type { SessionDraft } from "./draft";
import type { CycleEdits } from "./editsSchema";
import { straightSets } from "./limits";
import { dayKindsFor } from "./muscles";
import { REP_RANGES, setsInWeek } from "./phases";

export const ADDED_EXERCISE = { sets: 3, restSec: 90 };

/** After a change of split, an added exercise moves to a day like the one that it was on. */
export function onFittingDays(edits: CycleEdits, { days }: WeekDesign): CycleEdits {
  const added = edits.added.map((addition) => {
    const kinds = dayKindsFor(exerciseById(addition.exerciseId).muscles[0]);
    const alike = days.filter(({ kind }) => kind === addition.kind);
    const choices = alike.length > 0 ? alike : days.filter(({ kind }) => kinds.includes(kind));
    const day = choices.find(({ dayNo }) => dayNo === addition.dayNo) ?? choices[0];
    return day ? { ...addition, dayNo: day.dayNo, kind: day.kind } : addition;
  });
  return { ...edits, added };
}

export function withEdits(draft: SessionDraft, edits: CycleEdits, { phase, pool }: WeekDesign): SessionDraft {
  const { changed, removed, added } = edits;
  if (removed.length + added.length + Object.keys(changed).length === 0) return draft;

  const blocks = draft.blocks.flatMap((block) => {
    const kept = block.items.filter(({ exerciseId }) => !removed.includes(exerciseId));
    return kept.length === block.items.length ? [block] : straightSets(block, kept);
  });
  for (const { exerciseId, dayNo } of added) {
    const isThere = itemsOf({ blocks }).some((item) => item.exerciseId === exerciseId);
    if (dayNo !== draft.dayNo || isThere || !pool.canSwapIn(exerciseById(exerciseId))) continue;
    const sets = setsInWeek(ADDED_EXERCISE.sets, draft.weekNo);
    const unswapped = { suggestedWeight: null, swappedFrom: null, swapScope: null };
    blocks.push({ items: [{ exerciseId, ...ADDED_EXERCISE, sets, ...REP_RANGES[phase], ...unswapped }] });
  }
  return {
    ...draft,
    // No session is left empty.
    blocks: mapItems(blocks.length > 0 ? { blocks } : draft, (item) => {
      const { sets, range, restSec = item.restSec } = changed[item.exerciseId] ?? {};
      return { ...item, ...range, restSec, sets: sets ? setsInWeek(sets, draft.weekNo) : item.sets };
    }),
  };
}
