import rateLimit, { normalizeIP, type FastifyRateLimitStore } from "@fastify/rate-limit";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { MINUTE_MS, tooManyAttempts, type RateLimitService } from "../services/rateLimits";

/** Requests a minute from one address. Generous, since a gym or a mobile carrier puts many phones behind one. */
const PER_MINUTE = { signUps: 30, signIns: 30, proofs: 60, others: 600 };

/** The client's address, or for IPv6 its /64, all of which one subscriber holds. */
export const networkOf = (request: FastifyRequest) => normalizeIP(request.ip);

/** A route's `config`. */
export const limitedAs = (groupId: keyof typeof PER_MINUTE) => ({
  rateLimit: { groupId, max: PER_MINUTE[groupId] },
});

export async function useRateLimits(app: FastifyInstance, rateLimits: RateLimitService) {
  class DatabaseStore implements FastifyRateLimitStore {
    incr: FastifyRateLimitStore["incr"] = (key, done, windowMs) =>
      void rateLimits.count(key, windowMs).then((counted) => done(null, counted), done);
    child = () => this;
  }
  await app.register(rateLimit, {
    store: DatabaseStore,
    max: PER_MINUTE.others,
    timeWindow: MINUTE_MS,
    errorResponseBuilder: (_request, { ttl }) => tooManyAttempts(ttl),
  });
}
