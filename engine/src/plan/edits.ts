// The trainee's own changes to a cycle. Each is a stored fact, so it can be undone and outlasts a new draft.
import * as v from "valibot";
import { exerciseById } from "../catalog";
import { checkAllowed } from "../swaps/obstacles";
import { itemsOf } from "./blocks";
import { draftCycle } from "./draft";
import { itemChangeSchema, type CycleEdits, type ItemChange } from "./editsSchema";
import { PlanError } from "./errors";
import { isDeloadWeek } from "./phases";
import { rebuild } from "./programme";
import { findItem, isPlanned, plannedId, sessionById } from "./queue";
import type { PlanContext, PlanItem, PlanSession, Programme } from "./types";

export { ITEM_LIMITS } from "./editsSchema";
export { ADDED_EXERCISE } from "./editedDraft";

export type CycleEdit = { exerciseId: string } & (
  { type: "changed"; change: ItemChange } | { type: "removed" } | { type: "added"; dayNo: number }
);

const edited = (programme: Programme, edits: Partial<CycleEdits>, context: PlanContext): Programme =>
  rebuild(programme, { ...programme.memory, edits: { ...programme.memory.edits, ...edits } }, context);

function checkPlanned(session: PlanSession): void {
  if (!isPlanned(session)) throw new PlanError("Only a session that has not begun can be changed.");
}

const holds = (exerciseId: string) => (session: PlanSession) =>
  itemsOf(session).some((item) => plannedId(item) === exerciseId);

/** The sessions to come that a change to this item reaches: all that have its exercise. */
export const sessionsWith = ({ cycle }: Programme, item: PlanItem): PlanSession[] =>
  cycle.sessions.filter(isPlanned).filter(holds(plannedId(item)));

/** An item's sets before the deload's cut. */
export function fullSetsOf(programme: Programme, itemId: string): number {
  const { session, item } = findItem(programme, itemId);
  if (!isDeloadWeek(session.weekNo)) return item.sets;
  const { drafts } = draftCycle(programme.cycle, programme.memory);
  const inFullWeeks = drafts.filter(({ dayNo }) => dayNo === session.dayNo).flatMap(itemsOf);
  return inFullWeeks.find((other) => plannedId(other) === plannedId(item))?.sets ?? item.sets;
}

/** Changes an exercise wherever it comes in the rest of the cycle, so that it has one range to progress in. */
export function changeItem(
  programme: Programme,
  itemId: string,
  change: ItemChange,
  context: PlanContext,
): Programme {
  const { session, item } = findItem(programme, itemId);
  checkPlanned(session);
  const checked = v.safeParse(itemChangeSchema, change);
  if (!checked.success) throw new PlanError(checked.issues[0].message);
  if (Object.keys(checked.output).length === 0) return programme;
  const { changed } = programme.memory.edits;
  const id = plannedId(item);
  return edited(programme, { changed: { ...changed, [id]: { ...changed[id], ...checked.output } } }, context);
}

/** Adds an exercise, as a block of its own, to this day of every week that is left. */
export function addItem(
  programme: Programme,
  sessionId: string,
  exerciseId: string,
  context: PlanContext,
): Programme {
  const session = sessionById(programme, sessionId);
  const exercise = exerciseById(exerciseId);
  checkPlanned(session);
  checkAllowed(exercise, programme);
  if (itemsOf(session).some((item) => item.exerciseId === exerciseId))
    throw new PlanError(`${exercise.name} is already in this session.`);
  if (holds(exerciseId)(session))
    throw new PlanError(`You swapped ${exercise.name} out of this session. Swap back to have it again.`);
  const { dayNo, kind } = session;
  return edited(
    programme,
    { added: [...programme.memory.edits.added, { exerciseId, dayNo, kind }] },
    context,
  );
}

/** Takes an exercise out of the rest of the cycle. Its partner then has straight sets. */
export function removeItem(programme: Programme, itemId: string, context: PlanContext): Programme {
  const { session, item } = findItem(programme, itemId);
  checkPlanned(session);
  const exerciseId = plannedId(item);
  const { dayNo } = session;
  const isAdded = programme.memory.edits.added.some(
    (one) => one.exerciseId === exerciseId && one.dayNo === dayNo,
  );
  if ((isAdded ? [session] : sessionsWith(programme, item)).some((other) => itemsOf(other).length === 1))
    throw new PlanError("That would leave a session empty. Skip the session instead.");
  const without = isAdded ? undoEdit(programme, { type: "added", exerciseId, dayNo }, context) : programme;
  // The generator may since have planned the exercise that the trainee added.
  if (!holds(exerciseId)(sessionById(without, session.id))) return without;
  return edited(without, { removed: [...without.memory.edits.removed, exerciseId] }, context);
}

export function undoEdit(programme: Programme, edit: CycleEdit, context: PlanContext): Programme {
  const { memory } = programme;
  const { exerciseId } = edit;
  const { [exerciseId]: _undone, ...changed } = memory.edits.changed;
  if (edit.type === "changed") return edited(programme, { changed }, context);
  if (edit.type === "removed")
    return edited(programme, { removed: memory.edits.removed.filter((id) => id !== exerciseId) }, context);

  const added = memory.edits.added.filter((one) => one.exerciseId !== exerciseId || one.dayNo !== edit.dayNo);
  if ([...added, ...memory.lineup].some((other) => other.exerciseId === exerciseId))
    return edited(programme, { added }, context);
  // Its swap would otherwise fall to another exercise.
  const cycleSwaps = memory.cycleSwaps.filter(({ from }) => from !== exerciseId);
  return edited({ ...programme, memory: { ...memory, cycleSwaps } }, { added, changed }, context);
}

/** The edits that bear on the sessions to come. Others wait, in case their exercise comes back. */
export function editsOf({ cycle, memory }: Programme): CycleEdit[] {
  const { changed, removed, added } = memory.edits;
  const ahead = cycle.sessions.filter(isPlanned);
  const generated = [
    ...memory.lineup.map(({ exerciseId }) => exerciseId),
    ...Object.values(memory.focusMoves).flat(),
  ];
  return [
    ...added
      .filter(({ exerciseId, dayNo }) =>
        ahead.some((session) => session.dayNo === dayNo && holds(exerciseId)(session)),
      )
      .map(({ exerciseId, dayNo }) => ({ type: "added" as const, exerciseId, dayNo })),
    ...Object.entries(changed)
      .filter(([exerciseId]) => ahead.some(holds(exerciseId)))
      .map(([exerciseId, change]) => ({ type: "changed" as const, exerciseId, change })),
    ...removed
      .filter((id) => generated.includes(id))
      .map((exerciseId) => ({ type: "removed" as const, exerciseId })),
  ];
}
