import { intervalPhases, workoutItems, type OpenWorkout } from "@workout/engine/workout";
import { AppState } from "react-native";
import { now } from "@/services/clock";
import { haptics } from "@/services/haptics";
import { scheduleAlerts, type TimerAlert } from "@/services/restAlert";
import { exerciseOf } from "./customExercises";
import { useWorkout } from "./workout";

/** A timer that fires later than this was asleep with the phone, and the notification has told the trainee. */
const STALE_MS = 2000;

function intervalAlerts({ intervals, cardio }: OpenWorkout): TimerAlert[] {
  if (!cardio || intervals.runningSince === null) return [];
  const origin = intervals.runningSince - intervals.bankedMs;
  return intervalPhases(cardio).map(({ endsAtSec }, index, phases) => {
    const next = phases[index + 1];
    return {
      at: origin + endsAtSec * 1000,
      title: next ? (next.kind === "work" ? "Go" : "Ease off") : "Intervals done",
      body: next ? `Round ${next.round} of ${cardio.rounds}: ${next.lengthSec} s` : "Back to your workout.",
    };
  });
}

function restAlerts(open: OpenWorkout): TimerAlert[] {
  const { rest, itemId } = open;
  if (!rest) return [];
  const item = workoutItems(open).find(({ id }) => id === itemId);
  const body = item ? `Next: ${exerciseOf(item.exerciseId).name}` : "Back to your workout.";
  return [{ at: rest.endsAt, title: "Rest is over", body }];
}

let timers: ReturnType<typeof setTimeout>[] = [];
let armed: string | undefined;

function armAlerts(): void {
  const { open } = useWorkout.getState();
  const deadlines = open ? [...restAlerts(open), ...intervalAlerts(open)] : [];
  const alerts = deadlines.filter(({ at }) => at > now());
  const wanted = JSON.stringify(alerts);
  if (wanted === armed) return;
  armed = wanted;
  timers.forEach(clearTimeout);
  timers = alerts.map(({ at }) => setTimeout(() => now() - at < STALE_MS && haptics.success(), at - now()));
  scheduleAlerts(alerts);
}

/** Keeps the haptics and notifications in step with the workout's deadlines. */
export function watchWorkoutAlerts(): void {
  useWorkout.subscribe(armAlerts);
  // Back in the app, delivered alerts are stale, and exact alarms may just have been allowed.
  AppState.addEventListener("change", (state) => {
    if (state !== "active") return;
    armed = undefined;
    armAlerts();
  });
  armAlerts();
}
