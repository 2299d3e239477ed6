import lifters from "./lifters.json";
import type { Exercise } from "./schema";

const counts: Partial<Record<string, number>> = lifters;

/** In how many of 25 lifters' public logs the exercise appears. A count under 2 is not kept, and reads as 0. */
export const liftersOf = ({ id }: Exercise): number => counts[id] ?? 0;
