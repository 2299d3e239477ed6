import { accountEntitlementSchema, storeProofSchema } from "@workout/engine/account";
import type { FastifyInstance } from "fastify";
import * as v from "valibot";
import { bearerToken } from "../http/bearer";
import { limitedAs } from "../http/rateLimits";
import { BEARER, emptyAnswer, jsonAnswer, refusals, typed } from "../http/schemas";
import type { Services } from "../services";

const PROOF_BYTES = 20 * 1024;
/** A notification nests two signed values, each with a chain of three certificates. */
const NOTIFICATION_BYTES = 64 * 1024;

const SEND_PAYLOAD = "signedPayload must be the App Store's signed text.";
const notificationSchema = v.object({ signedPayload: v.string(SEND_PAYLOAD) }, SEND_PAYLOAD);

export function entitlementRoutes(app: FastifyInstance, { accounts, entitlements }: Services) {
  const entitlement = jsonAnswer("The account's entitlement", accountEntitlementSchema);
  const proofRefusals = [
    "invalid_request",
    "too_large",
    "proof_rejected",
    "rate_limited",
    "store_unavailable",
  ] as const;

  app.get(
    "/entitlement",
    {
      schema: {
        summary: "Say whether the account has premium",
        security: BEARER,
        response: { 200: entitlement, ...refusals("unauthorized", "rate_limited", "store_unavailable") },
      },
    },
    async (request) => entitlements.current(await accounts.identify(bearerToken(request))),
  );

  typed(app).post(
    "/entitlement",
    {
      bodyLimit: PROOF_BYTES,
      config: limitedAs("proofs"),
      schema: {
        summary: "Hand over a store's proof of purchase",
        security: BEARER,
        body: storeProofSchema,
        response: { 200: entitlement, ...refusals("unauthorized", "proof_outdated", ...proofRefusals) },
      },
    },
    async (request) => entitlements.claim(await accounts.identify(bearerToken(request)), request.body),
  );

  typed(app).post(
    "/app-store/notifications",
    {
      bodyLimit: NOTIFICATION_BYTES,
      schema: {
        summary: "Receive App Store Server Notifications, version 2",
        body: notificationSchema,
        response: { 204: emptyAnswer("Recorded"), ...refusals(...proofRefusals) },
      },
    },
    async (request, reply) => {
      await entitlements.applyAppStoreNotification(request.body.signedPayload);
      return reply.code(204).send();
    },
  );
}
