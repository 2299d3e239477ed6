import { randomUUID } from "node:crypto";
import { NO_ENTITLEMENT } from "@workout/engine/account";
import { describe, expect, it } from "vitest";
import { newEmail, useDatabase } from "../testing/backend";
import { STAND_IN } from "./standIn";

const world = useDatabase();
const LOCAL = { APP_MODE: "local" };
const YEARLY = { premium: true, productId: "premium_yearly", expiresAt: "2099-01-01T00:00:00.000Z" };
const testProof = () => ({ ...YEARLY, store: "test", purchaseId: randomUUID() });
const setSwitches = (backend, body) => backend.call("PUT /local/stand-in", { body });

describe("local mode", () => {
  it("gives the stand-in a fixed token and a settable entitlement", async () => {
    const backend = await world.open(LOCAL);
    expect((await backend.signIn(STAND_IN.email, "wrong")).status).toBe(401);
    expect((await backend.signIn(STAND_IN.email, STAND_IN.password)).body).toEqual({ token: STAND_IN.token });
    expect(await backend.entitlement(STAND_IN.token)).toEqual(NO_ENTITLEMENT);
    await setSwitches(backend, { entitlement: YEARLY });
    expect(await backend.entitlement(STAND_IN.token)).toEqual(YEARLY);
    await backend.call("DELETE /account", { token: STAND_IN.token });
    expect(await backend.entitlement(STAND_IN.token)).toEqual(NO_ENTITLEMENT);
    expect((await backend.prove(STAND_IN.token, testProof())).body).toEqual(YEARLY);
  });

  it("answers 401 or nothing on demand, and recovers", async () => {
    const backend = await world.open(LOCAL);
    await setSwitches(backend, { failure: "unauthorized" });
    expect((await backend.signIn(STAND_IN.email, STAND_IN.password)).status).toBe(401);

    await setSwitches(backend, { failure: "timeout" });
    const url = await backend.app.listen({ host: "127.0.0.1", port: 0 });
    await expect(fetch(`${url}/entitlement`, { signal: AbortSignal.timeout(500) })).rejects.toThrow(
      /timeout/,
    );

    expect((await setSwitches(backend, { failure: "slow" })).body.field).toBe("failure");
    await setSwitches(backend, { failure: "none" });
    expect(await backend.entitlement(STAND_IN.token)).toEqual(NO_ENTITLEMENT);
  });

  it("restores a test purchase through a real account", async () => {
    const backend = await world.open(LOCAL);
    const email = newEmail();
    await backend.prove(await backend.signUp(email), testProof());
    expect(await backend.entitlement((await backend.signIn(email)).body.token)).toEqual(YEARLY);
  });
});

describe("release mode, the default", () => {
  it("has no stand-in", async () => {
    const backend = await world.open();
    expect((await backend.signIn(STAND_IN.email, STAND_IN.password)).status).toBe(401);
    expect(await backend.entitlement(STAND_IN.token)).toMatchObject({ code: "unauthorized" });
    expect((await setSwitches(backend, { entitlement: YEARLY })).status).toBe(404);
  });

  it("refuses test proof, and ignores test purchases that local mode left in the database", async () => {
    const local = await world.open(LOCAL);
    const token = await local.signUp();
    expect((await local.prove(token, testProof())).body).toEqual(YEARLY);

    const release = await world.open();
    expect((await release.prove(token, testProof())).body.code).toBe("proof_rejected");
    expect(await release.entitlement(token)).toEqual(NO_ENTITLEMENT);
  });
});
