export { advise } from "./advise";
export { countOf, doneSets, isHarder, isUnloaded, maxFactor, MOST_REPS } from "./effort";
export { earnedStep, standingAfter, standingOf } from "./standing";
export * from "./types";
export * from "./wording";
