import type { LocalDate } from "@workout/engine/dates";
import { REP_RANGES } from "@workout/engine/plan";
import { advise, type Advice, type AdviceRequest } from "@workout/engine/progression";
import { nextOutingOf } from "@workout/engine/workout";
import { useMemo } from "react";
import { ownEquipment, type PlannedExercise } from "@/stores/advice";
import { useChoices } from "@/stores/choices";
import { exerciseOf } from "@/stores/customExercises";
import { useExerciseState } from "@/stores/log";
import { usePlan } from "@/stores/plan";
import { useUnit } from "@/stores/profile";
import { useToday } from "@/stores/today";

export interface Advised {
  request: AdviceRequest;
  advice: Advice;
}

/** What to lift for a planned exercise on a day, kept up to date with the log, the choices and the unit. */
export function useAdvice({ exerciseId, repLow, repHigh }: PlannedExercise, date: LocalDate): Advised {
  const adviceState = useExerciseState(exerciseId)?.adviceState ?? null;
  const choices = useChoices((all) => all[exerciseId]);
  const unit = useUnit();
  const own = ownEquipment.useValue();
  return useMemo(() => {
    const exercise = exerciseOf(exerciseId);
    const request = { exercise, adviceState, choices, repLow, repHigh, date, unit, ownEquipment: own };
    return { request, advice: advise(request) };
  }, [exerciseId, repLow, repHigh, adviceState, choices, date, unit, own]);
}

/** The advice for the next time that an exercise comes up. */
export function useNextAdvice(exerciseId: string): Advised {
  const programme = usePlan((plan) => plan.programme);
  const today = useToday((clock) => clock.today);
  const adviceState = useExerciseState(exerciseId)?.adviceState ?? null;
  const outing = programme
    ? nextOutingOf(programme, exerciseId, adviceState, today)
    : { ...REP_RANGES.hypertrophy, date: today };
  return useAdvice({ exerciseId, ...outing }, outing.date);
}
