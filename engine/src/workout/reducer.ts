import type { Instant } from "../dates";
import { intervalsLengthSec } from "../plan";
import type { LoggedSet } from "../progression";
import { onCurrentClock } from "./clock";
import { heldSeconds } from "./hold";
import { intervalsProgress } from "./intervals";
import {
  workoutItem,
  workoutItems,
  type ItemTarget,
  type OpenWorkout,
  type SetDraft,
  type WorkoutItem,
} from "./openWorkout";
import { itemAfter, progressOf, restAfter } from "./progress";
import { IDLE_MS, lastActiveAt } from "./sittings";

export const MOST_SETS = 20;

export interface SetPlace {
  itemId: string;
  setNo: number;
}

/** "complete" is for intervals timed elsewhere, such as on the machine. */
export type IntervalsCommand = "run" | "pause" | "complete";

export type WorkoutEvent =
  | ({ type: "entered"; change: SetDraft } & SetPlace)
  | ({ type: "logged"; set: Omit<LoggedSet, "kind" | "effort"> & Partial<LoggedSet> } & SetPlace)
  | ({ type: "corrected"; change: Partial<LoggedSet> } & SetPlace)
  | ({ type: "undone" } & SetPlace)
  | { type: "setAdded" | "setRemoved" | "holdStarted" | "exerciseRemoved"; itemId: string }
  | { type: "exerciseAdded"; target: ItemTarget }
  | { type: "swapped"; itemId: string; exerciseId: string }
  | { type: "pairingChanged"; blockNo: number; oneAtATime: boolean }
  | { type: "shown"; itemId: string | null }
  | { type: "restLengthened"; seconds: number }
  | { type: "intervalsControlled"; command: IntervalsCommand }
  | { type: "restSkipped" | "holdStopped" | "clockChecked" };

type EventOf<Type> = WorkoutEvent & { type: Type };

const isAt = (place: SetPlace) => (set: SetPlace) => set.itemId === place.itemId && set.setNo === place.setNo;

const withItem = (
  open: OpenWorkout,
  id: string,
  change: (item: WorkoutItem) => WorkoutItem,
): OpenWorkout => ({
  ...open,
  blocks: open.blocks.map((block) => ({
    ...block,
    items: block.items.map((item) => (item.id === id ? change(item) : item)),
  })),
});

const withDraft = (open: OpenWorkout, { itemId, setNo }: SetPlace, change: SetDraft): OpenWorkout =>
  withItem(open, itemId, (item) => ({
    ...item,
    drafts: { ...item.drafts, [setNo]: { ...item.drafts[setNo], ...change } },
  }));

const withoutHoldOf = (open: OpenWorkout, itemId: string): OpenWorkout =>
  open.hold?.itemId === itemId ? { ...open, hold: null } : open;

/** Saves a done or skipped set, moves on and starts the rest. A set that is already logged stays as it is. */
function logSet(open: OpenWorkout, event: EventOf<"logged">, now: Instant): OpenWorkout {
  const { itemId, setNo } = event;
  const item = workoutItems(open).find(({ id }) => id === itemId);
  if (!item || open.sets.some(isAt(event))) return open;
  const { [setNo]: draft, ...drafts } = item.drafts;
  const isDone = event.set.status === "done";
  const set = {
    kind: (isDone && draft?.kind) || "working",
    effort: null,
    ...event.set,
    reps: (isDone ? heldSeconds(open, itemId, now) : null) ?? event.set.reps,
    itemId,
    exerciseId: item.exerciseId,
    setNo,
    loggedAt: now,
  } as const;
  const saved = {
    ...withoutHoldOf(
      withItem(open, itemId, () => ({ ...item, drafts })),
      itemId,
    ),
    sets: [...open.sets, set],
  };
  // A warm-up leads straight on to the lift that it is for.
  if (set.kind === "warm_up") return { ...saved, itemId, rest: null };
  const all = progressOf(saved);
  const from = all.find((progress) => progress.item.id === itemId)!;
  const next = itemAfter(all, from);
  const lengthSec = restAfter(all, from);
  const rest = isDone ? { endsAt: now + lengthSec * 1000, lengthSec } : open.rest;
  return { ...saved, itemId: next?.item.id ?? null, rest: next && rest };
}

/** Takes a set back and returns to it, with its numbers in the fields. */
function undoSet(open: OpenWorkout, place: SetPlace): OpenWorkout {
  const undone = open.sets.find(isAt(place));
  if (!undone) return open;
  const { itemId, exerciseId, status, reps, weightKg, unit, kind } = undone;
  const without = { ...open, sets: open.sets.filter((set) => set !== undone), itemId, rest: null };
  const isSwapped = !workoutItems(open).some((item) => item.id === itemId && item.exerciseId === exerciseId);
  if (status === "skipped" || isSwapped) return without;
  return withDraft(without, place, { reps, weight: { weightKg, unit }, kind });
}

/** Puts the stopwatch's reading in the seconds of its item's open set. */
function stopHold(open: OpenWorkout, now: Instant): OpenWorkout {
  const timed = progressOf(open).find(({ item }) => item.id === open.hold?.itemId);
  if (!timed) return open;
  const stopped = { ...open, hold: null };
  const reps = heldSeconds(open, timed.item.id, now);
  if (reps === null || timed.openSetNo === null) return stopped;
  return withDraft(stopped, { itemId: timed.item.id, setNo: timed.openSetNo }, { reps });
}

/** Only an exercise that the trainee added, and has logged nothing of. */
function removeExercise(open: OpenWorkout, itemId: string): OpenWorkout {
  const all = progressOf(open);
  const removed = all.find(({ item }) => item.id === itemId);
  if (!removed || removed.item.isPlanned || removed.logged.length > 0) return open;
  const others = all.filter((progress) => progress !== removed);
  return {
    ...withoutHoldOf(open, itemId),
    blocks: open.blocks
      .map((block) => ({ ...block, items: block.items.filter(({ id }) => id !== itemId) }))
      .filter(({ items }) => items.length > 0),
    itemId: open.itemId === itemId ? (itemAfter(others, removed)?.item.id ?? null) : open.itemId,
  };
}

function controlIntervals(open: OpenWorkout, command: IntervalsCommand, now: Instant): OpenWorkout {
  if (!open.cardio) return open;
  const { doneMs, at } = intervalsProgress(open.cardio, open.intervals, now);
  // Said long after the last set, "I timed them myself" speaks of that time and not of this.
  const lastActive = lastActiveAt(open, now) ?? now;
  const intervals = {
    run: { bankedMs: doneMs, runningSince: now, stoppedAt: now },
    pause: { bankedMs: doneMs, runningSince: null, stoppedAt: at },
    complete: {
      bankedMs: intervalsLengthSec(open.cardio) * 1000,
      runningSince: null,
      stoppedAt: now - lastActive > IDLE_MS ? lastActive : now,
    },
  }[command];
  return { ...open, rest: null, intervals };
}

/** Every change to the workout in hand. An event that changes nothing returns the same workout. */
export function workoutAfter(before: OpenWorkout, event: WorkoutEvent, now: Instant): OpenWorkout {
  const open = onCurrentClock(before, now);
  switch (event.type) {
    case "entered":
      // Seconds that are entered take over from the stopwatch.
      return withDraft(
        "reps" in event.change ? withoutHoldOf(open, event.itemId) : open,
        event,
        event.change,
      );
    case "logged":
      return logSet(open, event, now);
    case "corrected":
      return {
        ...open,
        sets: open.sets.map((set) => (isAt(event)(set) ? { ...set, ...event.change } : set)),
      };
    case "undone":
      return undoSet(open, event);
    case "setAdded":
      return withItem({ ...open, itemId: event.itemId }, event.itemId, (item) => ({
        ...item,
        extraSets: Math.min(MOST_SETS - item.sets, item.extraSets + 1),
      }));
    case "setRemoved":
      return withItem(open, event.itemId, (item) => ({
        ...item,
        extraSets: Math.max(0, item.extraSets - 1),
      }));
    case "exerciseAdded": {
      if (workoutItems(open).some(({ id }) => id === event.target.id)) return open;
      const blocks = [...open.blocks, { items: [workoutItem(event.target, false)] }];
      return { ...open, blocks, itemId: event.target.id };
    }
    case "exerciseRemoved":
      return removeExercise(open, event.itemId);
    case "swapped":
      return withItem(withoutHoldOf(open, event.itemId), event.itemId, (item) => ({
        ...item,
        exerciseId: event.exerciseId,
        drafts: {},
      }));
    case "pairingChanged": {
      const { blockNo, oneAtATime } = event;
      return {
        ...open,
        blocks: open.blocks.map((block, at) => (at === blockNo - 1 ? { ...block, oneAtATime } : block)),
      };
    }
    case "shown":
      return { ...open, itemId: event.itemId };
    case "holdStarted":
      return { ...stopHold(open, now), hold: { itemId: event.itemId, since: now }, rest: null };
    case "holdStopped":
      return stopHold(open, now);
    case "restLengthened": {
      if (!open.rest) return open;
      const endsAt = Math.max(open.rest.endsAt, now) + event.seconds * 1000;
      return { ...open, rest: { endsAt, lengthSec: open.rest.lengthSec + event.seconds } };
    }
    case "restSkipped":
      return { ...open, rest: null };
    case "intervalsControlled":
      return controlIntervals(open, event.command, now);
    case "clockChecked":
      return open;
  }
}
