import { productIdSchema } from "@workout/engine/account";
import jwt from "jsonwebtoken";
import * as v from "valibot";
import type { Config } from "../config";
import { ONLY_PERIOD, proofRejected, storeUnavailable, type Statement } from "./statement";

const SCOPE = "https://www.googleapis.com/auth/androidpublisher";
/** For both calls together, leaving time to answer before the app gives up at 10 s. */
const PATIENCE_MS = 6_000;
/** Google's answers for a token that is malformed, unknown, or more than 60 days expired. */
const REFUSALS = [400, 404, 410];
/** A cancelled subscription runs to its expiry; a refunded and revoked one is EXPIRED. */
const PAID_STATES = [
  "SUBSCRIPTION_STATE_ACTIVE",
  "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
  "SUBSCRIPTION_STATE_CANCELED",
];

const grantSchema = v.object({ access_token: v.string(), expires_in: v.number() });
const subscriptionSchema = v.object({
  subscriptionState: v.string(),
  lineItems: v.array(
    v.object({ productId: v.string(), expiryTime: v.optional(v.pipe(v.string(), v.toDate())) }),
  ),
});

function toStatement(
  purchaseToken: string,
  { subscriptionState, lineItems }: v.InferOutput<typeof subscriptionSchema>,
  statedAt: Date,
): Statement {
  // A change of plan lists both products, and the one not yet started has no expiry.
  const [longest] = lineItems
    .flatMap(({ productId, expiryTime }) =>
      v.is(productIdSchema, productId) ? [{ productId, expiry: expiryTime?.getTime() ?? 0 }] : [],
    )
    .sort((a, b) => b.expiry - a.expiry);
  if (!longest) throw proofRejected();
  const isPaid = PAID_STATES.includes(subscriptionState);
  return {
    store: "play",
    storeKey: purchaseToken,
    productId: longest.productId,
    periodStartedAt: ONLY_PERIOD,
    endsAt: new Date(isPaid ? longest.expiry : Math.min(longest.expiry, statedAt.getTime())),
    statedAt,
  };
}

/** Google Play's `purchases.subscriptionsv2.get`, signed in as a service account. */
export function playStore(
  { packageName, serviceAccount, apiUrl }: NonNullable<Config["play"]>,
  now: () => Date,
) {
  let grant: { token: string; renewAt: number } | undefined;

  async function accessToken(signal: AbortSignal) {
    if (grant && now().getTime() < grant.renewAt) return grant.token;
    const assertion = jwt.sign({ scope: SCOPE }, serviceAccount.private_key, {
      algorithm: "RS256",
      issuer: serviceAccount.client_email,
      audience: serviceAccount.token_uri,
      expiresIn: "1h",
    });
    const body = new URLSearchParams({
      grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer",
      assertion,
    });
    const response = await fetch(serviceAccount.token_uri, { method: "POST", body, signal });
    if (!response.ok)
      throw new Error(`Google answered ${response.status} to PLAY_SERVICE_ACCOUNT's sign-in.`);
    const granted = v.parse(grantSchema, await response.json());
    grant = { token: granted.access_token, renewAt: now().getTime() + (granted.expires_in * 1000) / 2 };
    return grant.token;
  }

  async function fetchSubscription(purchaseToken: string) {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    const path = `/androidpublisher/v3/applications/${packageName}/purchases/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`;
    const headers = { authorization: `Bearer ${await accessToken(signal)}` };
    const response = await fetch(new URL(path, apiUrl), { headers, signal });
    if (REFUSALS.includes(response.status)) return undefined;
    if (response.status === 401) grant = undefined;
    if (!response.ok) throw new Error(`Google Play answered ${response.status}.`);
    return v.parse(subscriptionSchema, await response.json());
  }

  return {
    async readPurchase(purchaseToken: string): Promise<Statement> {
      const askedAt = now();
      const subscription = await fetchSubscription(purchaseToken).catch((error) =>
        Promise.reject(storeUnavailable(error)),
      );
      if (!subscription) throw proofRejected();
      return toStatement(purchaseToken, subscription, askedAt);
    },
  };
}

export type PlayStore = ReturnType<typeof playStore>;
