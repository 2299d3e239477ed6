import { localDateOf, type LocalDate } from "@workout/engine/dates";
import { limitsSchema, NO_LIMITS, type Limits, type PlanSession } from "@workout/engine/plan";
import * as v from "valibot";
import { now } from "@/services/clock";
import { definePreference } from "./preferences";

const stored = definePreference("dayLimits", v.object({ date: v.string(), limits: limitsSchema }), {
  date: "",
  limits: NO_LIMITS,
});

/** Limits lapse with the day on which they were set. */
const inForce = ({ date, limits }: ReturnType<typeof stored.get>, on: LocalDate): Limits =>
  date === on ? limits : NO_LIMITS;

export const limitsOn = (date: LocalDate): Limits => inForce(stored.get(), date);

export const useLimitsOn = (date: LocalDate): Limits => inForce(stored.useValue(), date);

/** The limits that a session under way was started within. Any other is shown whole. */
export function useLimitsStartedWith({ date, status }: Pick<PlanSession, "date" | "status">): Limits {
  const limits = useLimitsOn(date);
  return status === "in_progress" ? limits : NO_LIMITS;
}

export function limitToday(change: (limits: Limits) => Limits): Promise<void> {
  const date = localDateOf(now());
  return stored.edit((before) => ({ date, limits: change(inForce(before, date)) }));
}
