import { randomUUID } from "node:crypto";
import { NO_ENTITLEMENT } from "@workout/engine/account";
import { describe, expect, it } from "vitest";
import { fakeAppStore } from "../testing/appStore";
import { DAY, MINUTE, newEmail, useDatabase } from "../testing/backend";
import { temporaryFolder } from "../testing/database";
import { fakePlay } from "../testing/play";

const world = useDatabase();
const folder = temporaryFolder();
const apple = await fakeAppStore(folder);
const REJECTED = { status: 422, body: { code: "proof_rejected" } };
const moved = (direction) => ({ move: { direction, at: new Date(world.time).toISOString() } });
const premiumUntil = (time, productId = "premium_monthly") => ({
  premium: true,
  productId,
  expiresAt: new Date(time).toISOString(),
});

describe("App Store purchases", () => {
  const monthFromNow = (originalTransactionId = randomUUID()) => ({
    originalTransactionId,
    productId: "premium_monthly",
    purchaseDate: world.time,
    expiresDate: world.time + 30 * DAY,
    signedDate: world.time,
  });
  const refunded = (transaction) => ({ ...transaction, revocationDate: world.time, signedDate: world.time });

  async function subscriber() {
    const backend = await world.open(apple.settings);
    const email = newEmail();
    const token = await backend.signUp(email);
    const month = monthFromNow();
    expect((await backend.prove(token, apple.proof(month))).body).toEqual(premiumUntil(month.expiresDate));
    const notify = (...news) =>
      backend.call("POST /app-store/notifications", { body: apple.notification(...news) });
    return { backend, email, token, month, notify };
  }

  it("restores premium on another device, until it expires", async () => {
    const { backend, email, month } = await subscriber();
    const { token } = (await backend.signIn(email)).body;
    world.time = month.expiresDate - 1;
    expect(await backend.entitlement(token)).toEqual(premiumUntil(month.expiresDate));
    world.time += 1;
    expect(await backend.entitlement(token)).toEqual(NO_ENTITLEMENT);
  });

  it("refuses another root, app, environment or product, and an edited payload", async () => {
    const backend = await world.open(apple.settings);
    const token = await backend.signUp();
    const month = monthFromNow();
    const [header, , signature] = apple.proof(month).signedTransaction.split(".");
    const [, longer] = apple.proof({ ...month, expiresDate: 4e12 }).signedTransaction.split(".");
    for (const proof of [
      (await fakeAppStore(folder)).proof(month),
      apple.proof({ ...month, bundleId: "com.example.other" }),
      apple.proof({ ...month, environment: "Sandbox" }),
      apple.proof({ ...month, environment: "Xcode" }),
      apple.proof({ ...month, productId: "coins" }),
      { store: "app_store", signedTransaction: [header, longer, signature].join(".") },
      { store: "app_store", signedTransaction: "nonsense" },
    ]) {
      expect(await backend.prove(token, proof)).toMatchObject(REJECTED);
    }
    expect(await backend.entitlement(token)).toEqual(NO_ENTITLEMENT);
  });

  it("accepts sandbox purchases when told to", async () => {
    const backend = await world.open({ ...apple.settings, APP_STORE_ENVIRONMENTS: "Production, Sandbox" });
    const proof = apple.proof({ ...monthFromNow(), environment: "Sandbox" });
    expect((await backend.prove(await backend.signUp(), proof)).body.premium).toBe(true);
  });

  it("follows a renewal, which neither older proof nor a past month's refund undoes", async () => {
    const { backend, token, month, notify } = await subscriber();
    world.time = month.expiresDate;
    const next = monthFromNow(month.originalTransactionId);
    expect((await notify("DID_RENEW", next)).status).toBe(204);
    world.time += DAY;
    await notify("REFUND", refunded(month));
    expect((await backend.prove(token, apple.proof(month))).body).toEqual(premiumUntil(next.expiresDate));
  });

  it("ends on a refund, which proof from before it cannot undo even on a new account", async () => {
    const { backend, token, month, notify } = await subscriber();
    world.time += DAY;
    await notify("REFUND", refunded(month));
    expect(await backend.entitlement(token)).toEqual(NO_ENTITLEMENT);
    await backend.call("DELETE /account", { token });
    expect((await backend.prove(await backend.signUp(), apple.proof(month))).body).toEqual(NO_ENTITLEMENT);
  });

  it("comes back when Apple reverses the refund", async () => {
    const { backend, token, month, notify } = await subscriber();
    world.time += DAY;
    await notify("REFUND", refunded(month));
    world.time += DAY;
    await notify("REFUND_REVERSED", { ...month, signedDate: world.time });
    expect(await backend.entitlement(token)).toEqual(premiumUntil(month.expiresDate));
  });

  it("moves to another account on fresh proof, and not back on the old", async () => {
    const { backend, token: first, month } = await subscriber();
    const second = await backend.signUp();
    world.time += DAY;
    expect(
      (await backend.prove(second, apple.proof({ ...month, signedDate: world.time }))).body.premium,
    ).toBe(true);
    expect(await backend.entitlement(first)).toEqual({ ...NO_ENTITLEMENT, ...moved("out") });
    expect((await backend.prove(first, apple.proof(month))).body.code).toBe("proof_outdated");
    expect((await backend.entitlement(second)).premium).toBe(true);
  });

  it("takes Apple's test notification and refuses one signed by anyone else", async () => {
    const { backend, token, month, notify } = await subscriber();
    expect((await notify("TEST")).status).toBe(204);
    const body = (await fakeAppStore(folder)).notification("REFUND", refunded(month));
    expect(await backend.call("POST /app-store/notifications", { body })).toMatchObject(REJECTED);
    expect((await backend.entitlement(token)).premium).toBe(true);
  });
});

describe("Google Play purchases", () => {
  async function subscriber() {
    const play = await fakePlay(folder);
    const backend = await world.open(play.settings);
    const token = await backend.signUp();
    const purchaseToken = `${randomUUID()}.AO-J1/Oz?x`;
    const expiry = world.time + 30 * DAY;
    const proof = play.set(purchaseToken, "ACTIVE", ["premium_monthly", expiry]);
    expect((await backend.prove(token, proof)).body).toEqual(premiumUntil(expiry));
    const becomes = (state, ...lineItems) => play.set(purchaseToken, state, ...lineItems);
    return { play, backend, token, proof, expiry, becomes };
  }

  it.each([
    ["IN_GRACE_PERIOD", true],
    ["CANCELED", true],
    ["PENDING", false],
    ["ON_HOLD", false],
    ["PAUSED", false],
    ["EXPIRED", false],
  ])("reads %s as premium: %s", async (state, premium) => {
    const { backend, token, expiry, becomes } = await subscriber();
    expect((await backend.prove(token, becomes(state, ["premium_monthly", expiry]))).body.premium).toBe(
      premium,
    );
  });

  it("refuses an unknown token and another product", async () => {
    const { backend, token, expiry, becomes } = await subscriber();
    expect(await backend.prove(token, { store: "play", purchaseToken: "unknown" })).toMatchObject(REJECTED);
    expect(await backend.prove(token, becomes("ACTIVE", ["coins", expiry]))).toMatchObject(REJECTED);
  });

  it("finds a renewal and a change of plan by itself, the moment the period ends", async () => {
    const { backend, token, expiry, becomes } = await subscriber();
    world.time = expiry - 1;
    await backend.entitlement(token);
    becomes("ACTIVE", ["premium_monthly", expiry], ["premium_yearly", expiry + 365 * DAY]);
    world.time = expiry;
    expect(await backend.entitlement(token)).toEqual(premiumUntil(expiry + 365 * DAY, "premium_yearly"));
  });

  it("finds a refund within the hour, asking Google no more often", async () => {
    const { play, backend, token, becomes } = await subscriber();
    becomes("EXPIRED", ["premium_monthly", world.time]);
    world.time += 59 * MINUTE;
    await backend.entitlement(token);
    world.time += MINUTE;
    expect(await backend.entitlement(token)).toEqual(NO_ENTITLEMENT);
    await backend.entitlement(token);
    expect(play.lookups).toBe(2);
  });

  it("moves to the account that last proved it, and tells both for 90 days", async () => {
    const { backend, token: first, proof, expiry } = await subscriber();
    const email = newEmail();
    const second = await backend.signUp(email);
    for (const [to, from] of [
      [second, first],
      [first, second],
    ]) {
      world.time += DAY;
      expect((await backend.prove(to, proof)).body).toEqual({ ...premiumUntil(expiry), ...moved("in") });
      expect(await backend.entitlement(from)).toEqual({ ...NO_ENTITLEMENT, ...moved("out") });
    }
    world.time += 90 * DAY;
    expect(await backend.entitlement((await backend.signIn(email)).body.token)).toEqual(NO_ENTITLEMENT);
  });

  it("forgets a move once the account buys anew", async () => {
    const { play, backend, token, proof, expiry } = await subscriber();
    await backend.prove(await backend.signUp(), proof);
    const another = play.set(randomUUID(), "ACTIVE", ["premium_monthly", expiry]);
    expect((await backend.prove(token, another)).body).toEqual(premiumUntil(expiry));
  });

  it("keeps a paid period through an outage, and will not guess beyond it", async () => {
    const { play, backend, token, proof, expiry } = await subscriber();
    for (const status of [500, 403, 404]) {
      play.outage = status;
      world.time += DAY;
      expect(await backend.entitlement(token)).toEqual(premiumUntil(expiry));
    }
    play.outage = "silence";
    world.time = expiry;
    expect(await backend.entitlement(token)).toMatchObject({ code: "store_unavailable" });
    expect(backend.log()).toContain("Google Play answered 403");
    for (const secret of [proof.purchaseToken.slice(0, 36), play.accessToken]) {
      expect(backend.log()).not.toContain(secret);
    }
  });

  it("grants nothing, and logs the setting, when the store is not set up", async () => {
    const backend = await world.open();
    const answer = await backend.prove(await backend.signUp(), { store: "play", purchaseToken: "any" });
    expect(answer.status).toBe(503);
    expect(backend.log()).toContain("PLAY_PACKAGE_NAME is not set");
  });
});
