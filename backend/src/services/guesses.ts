import { MINUTE_MS, tooManyAttempts, type RateLimitService } from "./rateLimits";

const WINDOW_MS = 15 * MINUTE_MS;
const FROM_ONE_NETWORK = 10;
/** This many tries at one account can only come from several networks. */
const SIEGE = 30;
const FROM_ONE_NETWORK_IN_SIEGE = 2;

const keyOf = (email: string, network: string) => `guesses ${email} ${network}`;

/** Limits password guesses by where they come from, so that a stranger cannot use up the owner's. */
export const guessService = (rateLimits: RateLimitService) => ({
  /** Call it before the check, so that guesses sent together cannot all slip under the limit. */
  async admit(email: string, network: string) {
    const { current, ttl } = await rateLimits.count(keyOf(email, network), WINDOW_MS);
    if (current > FROM_ONE_NETWORK) throw tooManyAttempts(ttl);
    const everywhere = await rateLimits.count(keyOf(email, "anywhere"), WINDOW_MS);
    if (everywhere.current > SIEGE && current > FROM_ONE_NETWORK_IN_SIEGE) throw tooManyAttempts(ttl);
  },

  forgive: (email: string, network: string) => rateLimits.reset(keyOf(email, network)),
});

export type GuessService = ReturnType<typeof guessService>;
