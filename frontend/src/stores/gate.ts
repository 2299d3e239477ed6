import type { Cycle, PlanSession } from "@workout/engine/plan";

export const PREMIUM_FEATURES = ["plan", "videos", "swaps", "focus", "cardio", "charts"] as const;
export type PremiumFeature = (typeof PREMIUM_FEATURES)[number];

/** What a workout that started with premium keeps until it is finished. */
const WORKOUT_FEATURES: PremiumFeature[] = ["videos", "swaps", "cardio"];

interface Access {
  isPremium: boolean;
  /** A workout is open, and premium was active when it started. */
  isInPremiumWorkout: boolean;
}

export const isFeatureLocked = (feature: PremiumFeature, access: Access): boolean =>
  !access.isPremium && !(access.isInPremiumWorkout && WORKOUT_FEATURES.includes(feature));

/** The first week of the first cycle is free. Regenerating keeps both numbers, so it does not come again. */
const isWeekLocked = (cycle: Pick<Cycle, "index">, weekNo: number, isPremium: boolean): boolean =>
  !isPremium && (cycle.index > 1 || weekNo > 1);

/** Outside the plan, the free week is the first seven days. */
export const isOffPlanLocked = (
  cycle: Pick<Cycle, "index">,
  daysSinceOnboarding: number,
  isPremium: boolean,
): boolean => isWeekLocked(cycle, Math.floor(daysSinceOnboarding / 7) + 1, isPremium);

/** A session that was started, finished or skipped is the trainee's own, whatever their tier is now. */
export const isSessionLocked = (
  cycle: Pick<Cycle, "index">,
  session: Pick<PlanSession, "weekNo" | "status">,
  isPremium: boolean,
): boolean => session.status === "planned" && isWeekLocked(cycle, session.weekNo, isPremium);

/** Only Premium gets a trainee past the free week. */
export const hasHadPremium = (cycle: Cycle): boolean =>
  cycle.index > 1 ||
  cycle.sessions.some(({ status, weekNo }) => status !== "planned" && isWeekLocked(cycle, weekNo, false));
