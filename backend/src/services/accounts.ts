import type { Credentials } from "@workout/engine/account";
import { ApiError } from "../apiError";
import type { AccountRepository } from "../repositories/accounts";
import type { SessionRepository } from "../repositories/sessions";
import { MINUTE_MS, tooManyAttempts, type RateLimitService } from "./rateLimits";
import { digest, hashPassword, newToken, passwordMatches } from "./secrets";

const SESSION_MS = 90 * 24 * 60 * MINUTE_MS;
const MOST_GUESSES = 10;
const GUESS_WINDOW_MS = 15 * MINUTE_MS;
const guessesAt = (email: string) => `guesses ${email}`;

export const emailTaken = () =>
  new ApiError("email_taken", "That email address already has an account. Sign in instead.", {
    field: "email",
  });
export const wrongCredentials = () => new ApiError("wrong_credentials", "Wrong email address or password.");
export const unauthorized = () => new ApiError("unauthorized", "You are signed out. Sign in again.");

interface Dependencies {
  accounts: AccountRepository;
  sessions: SessionRepository;
  rateLimits: RateLimitService;
  now: () => Date;
}

export function accountService({ accounts, sessions, rateLimits, now }: Dependencies) {
  async function startSession(accountId: string) {
    const token = newToken();
    const expiresAt = new Date(now().getTime() + SESSION_MS);
    await sessions.create({ tokenHash: digest(token), accountId, expiresAt });
    return { token };
  }

  return {
    async signUp({ email, password }: Credentials) {
      const accountId = await accounts.create(email, await hashPassword(password));
      if (!accountId) throw emailTaken();
      await rateLimits.reset(guessesAt(email));
      return startSession(accountId);
    },

    async signIn({ email, password }: Credentials) {
      // Counted before the check, so that guesses sent together cannot all slip under the limit.
      const guesses = await rateLimits.count(guessesAt(email), GUESS_WINDOW_MS);
      if (guesses.current > MOST_GUESSES) throw tooManyAttempts(guesses.ttl);
      const account = await accounts.findByEmail(email);
      const matches = await passwordMatches(password, account?.passwordHash);
      if (!account || !matches) throw wrongCredentials();
      await rateLimits.reset(guessesAt(email));
      return startSession(account.id);
    },

    /** The id of the account that the token signs in to. */
    async identify(token: string) {
      const accountId = await sessions.findAccountId(digest(token), now());
      if (!accountId) throw unauthorized();
      return accountId;
    },

    signOut: (token: string) => sessions.remove(digest(token)),
    remove: (accountId: string) => accounts.remove(accountId),
  };
}
