import { generateKeyPairSync, randomUUID } from "node:crypto";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import fastify from "fastify";
import jwt from "jsonwebtoken";
import { onTestFinished } from "vitest";

const PACKAGE_NAME = "com.example.workout";
const CLIENT_EMAIL = "billing@example.com";
const { publicKey, privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });

/** Google's token endpoint and `purchases.subscriptionsv2.get`, on loopback. Set `outage` to a status or "silence". */
export async function fakePlay(folder) {
  const accessToken = randomUUID();
  const subscriptions = new Map();
  const server = fastify({ forceCloseConnections: true, routerOptions: { maxParamLength: 2000 } });
  const play = { settings: {}, outage: undefined, lookups: 0, accessToken, set };

  function set(purchaseToken, state, ...lineItems) {
    subscriptions.set(purchaseToken, {
      kind: "androidpublisher#subscriptionPurchaseV2",
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      lineItems: lineItems.map(([productId, expiry]) => ({
        productId,
        expiryTime: expiry && new Date(expiry).toISOString(),
      })),
    });
    return { store: "play", purchaseToken };
  }

  server.addContentTypeParser(
    "application/x-www-form-urlencoded",
    { parseAs: "string" },
    async (_request, text) => Object.fromEntries(new URLSearchParams(text)),
  );
  server.post("/token", async ({ body }, reply) => {
    const { scope } = jwt.verify(body.assertion, publicKey, {
      issuer: CLIENT_EMAIL,
      audience: `${url}/token`,
    });
    const isRight =
      body.grant_type === "urn:ietf:params:oauth:grant-type:jwt-bearer" &&
      scope === "https://www.googleapis.com/auth/androidpublisher";
    return isRight ? { access_token: accessToken, expires_in: 3599 } : reply.code(400).send();
  });
  server.get(
    `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases/subscriptionsv2/tokens/:token`,
    async ({ headers, params }, reply) => {
      play.lookups += 1;
      if (play.outage === "silence") return reply.hijack();
      if (play.outage) return reply.code(play.outage).send();
      if (headers.authorization !== `Bearer ${accessToken}`) return reply.code(401).send();
      return subscriptions.get(params.token) ?? reply.code(400).send();
    },
  );
  const url = await server.listen({ host: "127.0.0.1", port: 0 });
  onTestFinished(() => server.close());

  const keyFile = join(folder, `${randomUUID()}.json`);
  const private_key = privateKey.export({ type: "pkcs8", format: "pem" });
  writeFileSync(
    keyFile,
    JSON.stringify({ client_email: CLIENT_EMAIL, private_key, token_uri: `${url}/token` }),
  );
  play.settings = { PLAY_PACKAGE_NAME: PACKAGE_NAME, PLAY_SERVICE_ACCOUNT: keyFile, PLAY_API_URL: url };
  return play;
}
