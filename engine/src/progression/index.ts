export { DAYS_BEFORE_EASING } from "./adjustments";
export { advise } from "./advise";
export { countOf, doneSets, isHarder, isSameRange, maxFactor, MOST_REPS } from "./effort";
export { hasOutgrown, standingAfter, standingOf } from "./standing";
export * from "./types";
export * from "./wording";
