import { ApiError } from "../apiError";
import type { RateCounterRepository } from "../repositories/rateCounters";
import { digest } from "./secrets";

export const MINUTE_MS = 60_000;

export function tooManyAttempts(retryAfterMs: number) {
  const minutes = Math.ceil(retryAfterMs / MINUTE_MS);
  const wait = minutes > 1 ? `${minutes} minutes` : "a minute";
  return new ApiError("rate_limited", `Too many attempts. Try again in ${wait}.`, { retryAfterMs });
}

/** The counts live in the database, so a limit holds across every copy of the server. */
export const rateLimitService = (counters: RateCounterRepository, now: () => Date) => ({
  /** Counts one more attempt under `key`. `ttl` is what is left of its window, in milliseconds. */
  async count(key: string, windowMs: number) {
    const at = now();
    const { count, resetsAt } = await counters.increment(digest(key), at, new Date(at.getTime() + windowMs));
    return { current: count, ttl: resetsAt.getTime() - at.getTime() };
  },

  reset: (key: string) => counters.remove(digest(key)),
});

export type RateLimitService = ReturnType<typeof rateLimitService>;
