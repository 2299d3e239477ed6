import type { ProductId } from "@workout/engine/account";
import type { PremiumFeature } from "@/stores/gate";

export const PLAN_LABELS: Record<ProductId, string> = {
  premium_monthly: "Monthly",
  premium_yearly: "Yearly",
};

export const FEATURE_WORDING: Record<PremiumFeature, { name: string; pitch: string }> = {
  plan: { name: "Your full plan", pitch: "Keep training past the first week, cycle after cycle." },
  videos: { name: "Technique videos", pitch: "See every exercise done right, and its common mistakes." },
  swaps: {
    name: "Exercise swaps",
    pitch: "Replace any exercise with one that suits you and your equipment.",
  },
  focus: { name: "Focus areas", pitch: "Give two body parts extra work, refreshed every week." },
  cardio: { name: "Interval cardio", pitch: "End your sessions with intervals that build week by week." },
  charts: { name: "Progress charts", pitch: "Follow each lift's estimated 1RM and your weekly volume." },
};
