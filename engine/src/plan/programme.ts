import * as v from "valibot";
import { exerciseById, type Exercise } from "../catalog";
import { localDateSchema, plusDays } from "../dates";
import { profileSchema, type Profile } from "../profile";
import { itemsOf, mapItems, placedItemsOf } from "./blocks";
import { firstMemory, forNextCycle, planAlike, withoutLineup, withProfile } from "./design/memory";
import { draftCycle, withSwap, type SessionDraft } from "./draft";
import { PlanError } from "./errors";
import { phaseAfter, WEEKS_PER_CYCLE } from "./phases";
import { isPlanned, plannedId, withCalendar, withSessions } from "./queue";
import { afterCycle, withDates } from "./schedule";
import {
  PHASES,
  type Calendar,
  type Cycle,
  type Lineup,
  type Phase,
  type PlanContext,
  type PlanMemory,
  type PlanSession,
  type Programme,
} from "./types";
import { leadAlike } from "./volume";
import { defaultWeekdays, proposeWeekdays, withWeekdays } from "./weekdays";
import { stillToTrain } from "./weekSizes";

const contextSchema = v.object({ profile: profileSchema, today: localDateSchema("today") });

/** The profile alone, without whatever else its object holds. */
function checkedProfile(context: PlanContext): Profile {
  const result = v.safeParse(contextSchema, context);
  if (!result.success) throw new PlanError(result.issues[0].message);
  return result.output.profile;
}

/** It has no date until `withDates` gives it one. */
function sessionFrom({ cardio, ...draft }: SessionDraft, id: string, newId: () => string): PlanSession {
  // Without a JIT, a spread that gains a field is five times slower than `Object.assign`.
  return Object.assign(draft, {
    id,
    date: "",
    status: "planned" as const,
    blocks: mapItems(draft, (item) => Object.assign({}, item, { id: newId() })),
    cardio: cardio && Object.assign({}, cardio, { id: newId() }),
  });
}

type CycleName = Pick<Cycle, "index" | "phase">;

function openCycle(
  name: CycleName,
  { drafts, memory }: { drafts: SessionDraft[]; memory: PlanMemory },
  { today, newId }: PlanContext,
): Programme {
  const sessions = drafts.map((draft) => sessionFrom(draft, newId(), newId));
  const cycle: Cycle = {
    id: newId(),
    ...name,
    startDate: today,
    weeks: WEEKS_PER_CYCLE,
    status: "active",
    sessions,
  };
  return withDates({ cycle, memory }, today);
}

/** The calendar with as many weekdays as the profile asks for. */
const calendarFor = (calendar: Calendar, { daysPerWeek }: Profile, { today }: PlanContext): Calendar =>
  calendar.weekdays.length === daysPerWeek
    ? calendar
    : withWeekdays(calendar, proposeWeekdays(calendar, daysPerWeek), today);

/** The first cycle, with its first session today. */
export function startProgramme(context: PlanContext): Programme {
  const builtFor = checkedProfile(context);
  const memory: PlanMemory = {
    calendar: {
      weekdays: defaultWeekdays(builtFor.daysPerWeek, context.today),
      formerWeekdays: [],
      away: [],
      moves: {},
      skippedDays: [],
      usedUntil: plusDays(context.today, -1),
      lastTrainedOn: null,
    },
    weekSizes: {},
    nextPhase: null,
    repeatReason: null,
    ...firstMemory(builtFor, context.familiar),
  };
  const name = { index: 1, phase: PHASES[0] };
  return openCycle(name, draftCycle(name, memory), context);
}

export const nextPhaseOf = ({ cycle, memory }: Programme): Phase =>
  memory.nextPhase ?? phaseAfter(cycle.phase);

/** Picks the next cycle's phase. The phases then rotate on from it. */
export const choosePhase = ({ cycle, memory }: Programme, phase: Phase): Programme => ({
  cycle,
  memory: { ...memory, nextPhase: phase === phaseAfter(cycle.phase) ? null : phase },
});

/** The cycle after one whose sessions are all closed. */
export function rollOver(programme: Programme, context: PlanContext): Programme {
  const { cycle, memory } = programme;
  const builtFor = checkedProfile(context);
  const lastWeek = cycle.sessions.filter(({ weekNo }) => weekNo === cycle.weeks).flatMap(itemsOf);
  const next: PlanMemory = {
    ...withProfile(
      forNextCycle(
        memory,
        lastWeek.map(({ exerciseId }) => exerciseId),
        context.familiar,
      ),
      builtFor,
    ),
    calendar: calendarFor(afterCycle(programme, context.today), builtFor, context),
    weekSizes: {},
    nextPhase: null,
    repeatReason: null,
  };
  const name = { index: cycle.index + 1, phase: nextPhaseOf(programme) };
  return openCycle(name, draftCycle(name, next), context);
}

/** A finished cycle over again, less what has been excluded, for when the generator cannot make the next. */
export function repeatCycle(programme: Programme, repeatReason: string, context: PlanContext): Programme {
  const { cycle, memory } = programme;
  const drafts = cycle.sessions.map((session) => {
    const blocks = mapItems(session, (item) => ({ ...item, suggestedWeight: null }));
    const allowed = blocks
      .map(({ items }) => ({
        items: items.filter(({ exerciseId }) => !memory.excluded.includes(exerciseId)),
      }))
      .filter(({ items }) => items.length > 0);
    const cardio = session.cardio && { ...session.cardio, completed: false };
    return { ...session, blocks: allowed.length > 0 ? allowed : blocks, cardio };
  });
  const next = { ...memory, calendar: afterCycle(programme, context.today), weekSizes: {}, repeatReason };
  return openCycle({ index: cycle.index + 1, phase: cycle.phase }, { drafts, memory: next }, context);
}

const inQueueOrder = (a: SessionDraft, b: SessionDraft) => a.weekNo - b.weekNo || a.dayNo - b.dayNo;

const contentOf = ({ kind, blocks, cardio }: SessionDraft) =>
  JSON.stringify([
    kind,
    mapItems({ blocks }, (item) => [
      item.exerciseId,
      item.sets,
      item.repLow,
      item.repHigh,
      item.restSec,
      item.swappedFrom,
      item.swapScope,
    ]),
    cardio && [cardio.type, cardio.rounds, cardio.workSec, cardio.restSec],
  ]);

/** The draft with the one-session swaps that the trainee made in the session it replaces. */
function keepingSwaps(
  draft: SessionDraft,
  old: PlanSession,
  canSwapIn: (exercise: Exercise) => boolean,
): SessionDraft {
  let kept = draft;
  for (const { swapScope, swappedFrom, exerciseId, blockNo, slot } of placedItemsOf(old)) {
    const to = exerciseById(exerciseId);
    if (swapScope !== "session" || !canSwapIn(to)) continue;
    // When the original has left the plan, the swap falls to a like move in its place.
    const items = placedItemsOf(kept);
    const target =
      items.find((item) => plannedId(item) === swappedFrom) ??
      items.find(
        (item) =>
          item.blockNo === blockNo && item.slot === slot && leadAlike(exerciseById(item.exerciseId), to),
      );
    if (target) kept = withSwap(kept, { from: plannedId(target), to: to.id }, "session");
  }
  return kept;
}

/** Drafts the planned sessions again from `memory`. All other sessions stay as they are. */
export function rebuild(
  programme: Programme,
  memory: PlanMemory,
  context: PlanContext,
  rejected: Lineup = [],
): Programme {
  const { sessions } = programme.cycle;
  const first = draftCycle(programme.cycle, memory, rejected);
  // A lineup that had to be mended is sized among spare blocks. Sized alone, it has the sets that later drafts will give it.
  const isMended =
    rejected.length === 0 && JSON.stringify(first.memory.lineup) !== JSON.stringify(memory.lineup);
  const { drafts, memory: chosen, canSwapIn } = isMended ? draftCycle(programme.cycle, first.memory) : first;
  const planned = sessions.filter(isPlanned);
  const { open, weekSizes } = stillToTrain(drafts, sessions, memory.weekSizes);
  const rebuilt = open.map((fresh) => {
    const old = planned.find((session) => inQueueOrder(session, fresh) === 0);
    if (!old) return sessionFrom(fresh, context.newId(), context.newId);
    const draft = keepingSwaps(fresh, old, canSwapIn);
    return contentOf(old) === contentOf(draft) ? old : sessionFrom(draft, old.id, context.newId);
  });
  const queue = [...sessions.filter((session) => !isPlanned(session)), ...rebuilt].sort(inQueueOrder);
  const calendar = calendarFor(memory.calendar, memory.builtFor, context);
  const { cycle } = withSessions(programme, queue);
  return withDates({ cycle, memory: { ...chosen, calendar, weekSizes, repeatReason: null } }, context.today);
}

/** Fits the planned sessions to the profile. Returns the same programme when nothing in it matters to the plan. */
export function replan(programme: Programme, context: PlanContext): Programme {
  const builtFor = checkedProfile(context);
  const { cycle, memory } = programme;
  const { familiar = memory.familiar } = context;
  // An import changes only a plan that has not begun. Later it counts when exercises are next chosen.
  const isNew = cycle.index === 1 && cycle.sessions.every(isPlanned);
  if (isNew && String(familiar) !== String(memory.familiar))
    return rebuild(programme, withoutLineup(withProfile(memory, builtFor), familiar), context);
  return planAlike(builtFor, memory.builtFor)
    ? programme
    : rebuild(programme, withProfile(memory, builtFor), context);
}

/** Other exercises for the planned sessions, under the same rules. */
export function regenerate(programme: Programme, context: PlanContext): Programme {
  const fitted = replan(programme, context);
  const { memory } = fitted;
  const afresh = { ...withoutLineup(memory, context.familiar), variant: memory.variant + 1 };
  return rebuild(fitted, afresh, context, memory.lineup);
}

/** This programme and those that would follow it if every session were trained as planned. */
export function forecast(programme: Programme, cycles: number, context: PlanContext): Programme[] {
  if (cycles <= 1) return [programme];
  const today = programme.cycle.sessions.at(-1)?.date ?? context.today;
  const trained = withCalendar(programme, { usedUntil: today });
  return [programme, ...forecast(rollOver(trained, { ...context, today }), cycles - 1, context)];
}
