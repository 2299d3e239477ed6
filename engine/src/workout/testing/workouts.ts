import { weightOf } from "../../weights";
import { beginWorkout, workoutAfter, workoutsOf } from "..";

export const BENCH = "barbell-bench-press";
export const BIKE = { type: "bike", rounds: 2, workSec: 30, restSec: 60 };

/** "18:05" on 8 January 2027, or on another day of that month. */
export const at = (time: string, day = 8) =>
  new Date(`2027-01-${String(day).padStart(2, "0")}T${time}`).getTime();

/** Opens a workout at 18:00 on blocks such as `{ "1A": 3, "1B": 2 }`: each item's id and its sets. */
export function opened(blocks: Record<string, number>[], cardio = null) {
  const item = ([id, sets], slot) => ({
    id,
    sets,
    exerciseId: BENCH,
    repLow: 8,
    repHigh: 12,
    restSec: slot ? 90 : 30,
  });
  const session = {
    ...{ id: "session", kind: "upper", weekNo: 1, cardio },
    blocks: blocks.map((block) => ({ items: Object.entries(block).map(item) })),
  };
  return beginWorkout(session, { date: "2027-01-08", start: at("18:00"), gymId: null, premium: true });
}

export const logged = (itemId: string, setNo: number, set = {}) => ({
  ...{ type: "logged", itemId, setNo },
  set: { reps: 12, ...weightOf(60, "kg"), status: "done", ...set },
});

/** Each step is an event at 18:05, or a time and an event. */
export const after = (open, ...steps) =>
  steps.reduce(
    (state, step) =>
      Array.isArray(step) ? workoutAfter(state, step[1], step[0]) : workoutAfter(state, step, at("18:05")),
    open,
  );

export function finished(open, now: number) {
  let ids = 0;
  return workoutsOf(open, { now, bodyMassKg: 70, newId: () => String(++ids) });
}
