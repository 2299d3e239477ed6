import type { LocalDate } from "@workout/engine/dates";
import { REP_RANGES } from "@workout/engine/plan";
import { advise, type Advice, type AdviceRequest } from "@workout/engine/progression";
import { nextOutingOf } from "@workout/engine/workout";
import { useMemo } from "react";
import { adviceRequest, ownEquipment, useExercises, type PlannedExercise } from "@/stores/exercises";
import { usePlan } from "@/stores/plan";
import { useUnit } from "@/stores/profile";
import { useToday } from "@/stores/today";

export interface Advised {
  request: AdviceRequest;
  advice: Advice;
}

/** What to lift for a planned exercise on a day, kept up to date with the log, the choices and the unit. */
export function useAdvice({ exerciseId, repLow, repHigh }: PlannedExercise, date: LocalDate): Advised {
  const state = useExercises((states) => states[exerciseId]);
  const unit = useUnit();
  const own = ownEquipment.useValue();
  return useMemo(() => {
    const request = adviceRequest({ exerciseId, repLow, repHigh }, state, { date, unit, ownEquipment: own });
    return { request, advice: advise(request) };
  }, [exerciseId, repLow, repHigh, state, date, unit, own]);
}

/** The advice for the next time that an exercise comes up. */
export function useNextAdvice(exerciseId: string): Advised {
  const programme = usePlan((plan) => plan.programme);
  const today = useToday((clock) => clock.today);
  const standing = useExercises((states) => states[exerciseId]?.track.standing ?? null);
  const outing = programme
    ? nextOutingOf(programme, exerciseId, standing, today)
    : { ...REP_RANGES.hypertrophy, date: today };
  return useAdvice({ exerciseId, ...outing }, outing.date);
}
