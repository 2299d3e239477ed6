import * as v from "valibot";
import { exerciseById, type Exercise } from "../catalog";
import { daysBetween, laterOf, localDateSchema, plusDays, type LocalDate } from "../dates";
import { profileSchema, type Profile } from "../profile";
import { mapItems, placedItemsOf } from "./blocks";
import { firstFreeDay } from "./calendar";
import { lineupToCarry, swappedPlaces } from "./design/week";
import { draftCycle, withSwap, type SessionDraft } from "./draft";
import { PlanError } from "./errors";
import { phaseOfCycle, WEEKS_PER_CYCLE } from "./phases";
import { leadAlike } from "./volume";
import { isPlanned, plannedId, laidOutFrom, withoutClashes, withSessions } from "./queue";
import type { Lineup, PlanContext, PlanMemory, PlanSession, Programme } from "./types";
import { defaultWeekdays, nextTrainingDay } from "./weekdays";

/** How long a new cycle waits for the weekday that opens the training week. */
const LONGEST_WAIT_DAYS = 4;

const contextSchema = v.object({ profile: profileSchema, today: localDateSchema("today") });

/** The profile alone, without whatever else its object holds. */
function checkedProfile(context: PlanContext): Profile {
  const result = v.safeParse(contextSchema, context);
  if (!result.success) throw new PlanError(result.issues[0].message);
  return result.output.profile;
}

const differ = (a: Profile, b: Profile, fields: readonly (keyof Profile)[]) =>
  fields.some((field) => String(a[field]) !== String(b[field]));

/** These decide which exercises are chosen. The others change only how much is done. */
const SELECTION_FIELDS = ["goal", "experience", "equipment", "daysPerWeek"] as const;
const PLAN_FIELDS = [
  ...SELECTION_FIELDS,
  "gear",
  "spare",
  "sessionMinutes",
  "focusAreas",
  "cardioType",
] as const;

function sessionFrom(
  { cardio, ...draft }: SessionDraft,
  { id, date }: Pick<PlanSession, "id" | "date">,
  newId: () => string,
): PlanSession {
  return {
    id,
    ...draft,
    date,
    status: "planned",
    blocks: mapItems(draft, (item) => ({ id: newId(), ...item })),
    cardio: cardio && { id: newId(), ...cardio },
  };
}

function openCycle(index: number, startDate: LocalDate, memory: PlanMemory, newId: () => string): Programme {
  const { drafts, memory: chosen } = draftCycle({ index, phase: phaseOfCycle(index) }, memory);
  const sessions = drafts.map((draft) => sessionFrom(draft, { id: newId(), date: startDate }, newId));
  return {
    cycle: {
      id: newId(),
      index,
      phase: phaseOfCycle(index),
      startDate,
      weeks: WEEKS_PER_CYCLE,
      status: "active",
      sessions: laidOutFrom(sessions, startDate, memory),
    },
    memory: chosen,
  };
}

/** The first cycle, with its first session today. */
export function startProgramme(context: PlanContext): Programme {
  const builtFor = checkedProfile(context);
  const memory: PlanMemory = {
    weekdays: defaultWeekdays(builtFor.daysPerWeek, context.today),
    away: null,
    lastTrainedOn: null,
    builtFor,
    variant: 0,
    lineup: {},
    previousLineup: {},
    focusMoves: {},
    excluded: [],
    cycleSwaps: [],
    progressions: [],
  };
  return openCycle(1, context.today, memory, context.newId);
}

/** The cycle after one whose sessions are all closed. */
export function rollOver({ cycle, memory }: Programme, context: PlanContext): Programme {
  const builtFor = checkedProfile(context);
  const yesterday = plusDays(context.today, -1);
  // A workout logged while the clock ran ahead must not hold every later cycle there.
  const after = cycle.sessions
    .filter(({ status, date }) => status !== "done" || date <= context.today)
    .reduce((last, { date }) => laterOf(last, date), yesterday);
  const weekOpens = nextTrainingDay({ ...memory, weekdays: memory.weekdays.slice(0, 1) }, after);
  const startDate =
    daysBetween(after, weekOpens) <= LONGEST_WAIT_DAYS ? weekOpens : nextTrainingDay(memory, after);
  const next: PlanMemory = {
    ...memory,
    builtFor,
    weekdays:
      builtFor.daysPerWeek === memory.weekdays.length
        ? memory.weekdays
        : defaultWeekdays(builtFor.daysPerWeek, startDate),
    variant: 0,
    lineup: {},
    previousLineup: differ(builtFor, memory.builtFor, SELECTION_FIELDS) ? {} : lineupToCarry(cycle, memory),
    focusMoves: Object.fromEntries(
      Object.entries(memory.focusMoves).map(([area, turns]) => [area, { 0: turns[cycle.weeks] ?? "" }]),
    ),
    cycleSwaps: [],
    progressions: memory.progressions.filter(({ kept }) => !kept),
  };
  return openCycle(cycle.index + 1, startDate, next, context.newId);
}

const inQueueOrder = (a: SessionDraft, b: SessionDraft) => a.weekNo - b.weekNo || a.dayNo - b.dayNo;

const contentOf = ({ kind, blocks, cardio }: SessionDraft) =>
  JSON.stringify([
    kind,
    mapItems({ blocks }, (item) => [item.exerciseId, item.sets, item.restSec, item.swappedFrom]),
    cardio && [cardio.type, cardio.rounds, cardio.workSec, cardio.restSec],
  ]);

/** The drafts for the places in the cycle that are still to be trained. */
function stillToTrain(drafts: SessionDraft[], sessions: PlanSession[]): SessionDraft[] {
  const planned = sessions.filter(isPlanned);
  const [first] = planned;
  if (!first) return [];
  const open = drafts.filter(
    (draft) =>
      inQueueOrder(draft, first) >= 0 &&
      planned.some(({ weekNo }) => weekNo === draft.weekNo) &&
      !sessions.some((session) => !isPlanned(session) && inQueueOrder(session, draft) === 0),
  );
  // Fewer days a week must not end the cycle by an edit: it ends when a session is closed.
  if (open.length > 0) return open;
  const week = drafts.filter(({ weekNo }) => weekNo === first.weekNo);
  return week.slice(-1).map((last) => ({ ...last, dayNo: first.dayNo }));
}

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
  rejected: Lineup = {},
): Programme {
  const { sessions } = programme.cycle;
  const { drafts, memory: chosen, canSwapIn } = draftCycle(programme.cycle, memory, rejected);
  const planned = sessions.filter(isPlanned);
  const rebuilt = stillToTrain(drafts, sessions).map((fresh) => {
    const old = planned.find((session) => inQueueOrder(session, fresh) === 0);
    if (!old) return sessionFrom(fresh, { id: context.newId(), date: context.today }, context.newId);
    const draft = keepingSwaps(fresh, old, canSwapIn);
    return contentOf(old) === contentOf(draft) ? old : sessionFrom(draft, old, context.newId);
  });
  let queue = [...sessions.filter((session) => !isPlanned(session)), ...rebuilt].sort(inQueueOrder);
  let { weekdays } = memory;
  if (memory.builtFor.daysPerWeek !== weekdays.length) {
    const first = laterOf(planned[0]?.date ?? "", firstFreeDay(programme, context.today));
    weekdays = defaultWeekdays(memory.builtFor.daysPerWeek, first, rebuilt[0]?.dayNo);
    queue = laidOutFrom(queue, first, { ...memory, weekdays });
  }
  return withoutClashes({ ...withSessions(programme, queue), memory: { ...chosen, weekdays } });
}

/** Fits the planned sessions to the profile. Returns the same programme when nothing in it matters to the plan. */
export function replan(programme: Programme, context: PlanContext): Programme {
  const builtFor = checkedProfile(context);
  const { memory } = programme;
  if (!differ(builtFor, memory.builtFor, PLAN_FIELDS)) return programme;
  const afresh: Partial<Record<"lineup" | "previousLineup", Lineup>> = differ(
    builtFor,
    memory.builtFor,
    SELECTION_FIELDS,
  )
    ? { lineup: {}, previousLineup: {} }
    : {};
  return rebuild(programme, { ...memory, builtFor, ...afresh }, context);
}

/** Other exercises for the planned sessions, under the same rules. */
export function regenerate(programme: Programme, context: PlanContext): Programme {
  const fitted = replan(programme, context);
  const { memory } = fitted;
  const afresh = { ...memory, lineup: swappedPlaces(memory), variant: memory.variant + 1 };
  return rebuild(fitted, afresh, context, memory.lineup);
}

/** This programme and those that would follow it if every session were trained as planned. */
export function forecast(programme: Programme, cycles: number, context: PlanContext): Programme[] {
  return cycles > 1
    ? [programme, ...forecast(rollOver(programme, context), cycles - 1, context)]
    : [programme];
}
