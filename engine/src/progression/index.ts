export { DAYS_BEFORE_EASING } from "./adjustments";
export { advise } from "./advise";
export { countOf, isHarder, isSameRange, maxFactor, MOST_REPS } from "./effort";
export { adviceStateSchema, hasOutgrown, adviceStateAfter, adviceStateOf } from "./adviceState";
export * from "./performance";
export * from "./types";
export * from "./wording";
