import { NO_ENTITLEMENT } from "@workout/engine/account";
import { describe, expect, it } from "vitest";
import { readConfig } from "../config";
import { accounts, rateCounters, sessions } from "../db/schema";
import { createServices } from "../services";
import { DAY, MINUTE, newEmail, PASSWORD, useDatabase } from "../testing/backend";

const world = useDatabase();
const rowsOf = async (table) => (await world.database.ready).select().from(table);
const times = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));
const countOf = (status, answers) => answers.filter((answer) => answer.status === status).length;

describe("accounts", () => {
  it("signs in to the same account however the address is typed", async () => {
    const backend = await world.open();
    await backend.signUp(" José.Lifts@Example.com");
    const { status, body, headers } = await backend.signIn("JOSE\u0301.LIFTS@example.COM  ");
    expect(status).toBe(200);
    expect(headers["cache-control"]).toBe("no-store");
    expect(await backend.entitlement(body.token)).toEqual(NO_ENTITLEMENT);

    const again = await backend.call("POST /auth/sign-up", {
      body: { email: "josé.lifts@example.com", password: "another password" },
    });
    expect(again).toMatchObject({ status: 409, body: { code: "email_taken", field: "email" } });
  });

  it("makes one account from a double tap", async () => {
    const backend = await world.open();
    const body = { email: newEmail(), password: PASSWORD };
    const answers = await times(2, () => backend.call("POST /auth/sign-up", { body }));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it("accepts a password whose accents another keyboard encodes differently", async () => {
    const backend = await world.open();
    const email = newEmail();
    await backend.call("POST /auth/sign-up", { body: { email, password: "caf\u00e9 con leche" } });
    expect((await backend.signIn(email, "cafe\u0301 con leche")).status).toBe(200);
  });

  it("answers a wrong password and an unknown address alike", async () => {
    const backend = await world.open();
    const email = newEmail();
    await backend.signUp(email);
    const wrong = await backend.signIn(email, PASSWORD.toUpperCase());
    expect(wrong).toMatchObject({ status: 401, body: { code: "wrong_credentials" } });
    expect(await backend.signIn(newEmail())).toMatchObject({ status: 401, body: wrong.body });
  });

  it.each([
    [{ email: "ana", password: PASSWORD }, 400, { field: "email" }],
    [{ email: "a\u0000@example.com", password: PASSWORD }, 400, { field: "email" }],
    [{ email: "a@example.com", password: "short" }, 400, { message: "Use at least 8 characters." }],
    [{ email: "a@example.com", password: 12345678 }, 400, { field: "password" }],
    [{ email: "a@example.com" }, 400, { field: "password" }],
    ['{"email":', 400, { message: expect.stringContaining("JSON") }],
    ["null", 400, { code: "invalid_request" }],
    [{ email: "a@example.com", password: "x".repeat(5000) }, 413, { code: "too_large" }],
  ])("names what is wrong with bad input %#", async (body, status, error) => {
    const backend = await world.open();
    const headers = { "content-type": "application/json" };
    expect(await backend.call("POST /auth/sign-up", { body, headers })).toMatchObject({
      status,
      body: error,
    });
  });

  it("keeps passwords, tokens and addresses out of the log, and secrets out of the database", async () => {
    const backend = await world.open({ LOG_LEVEL: "debug" });
    const email = newEmail();
    const token = await backend.signUp(email);
    await backend.call(`GET /entitlement?token=${token}`, { token });
    await backend.call(`GET /${token}`);
    await backend.call("POST /auth/sign-in", {
      body: `{"password":"${PASSWORD}`,
      headers: { "content-type": "application/json" },
    });
    expect(backend.log()).toContain("/auth/sign-up");
    for (const secret of [email, PASSWORD, token]) expect(backend.log()).not.toContain(secret);

    const stored = JSON.stringify(await Promise.all([accounts, sessions, rateCounters].map(rowsOf)));
    expect(stored).toContain(email);
    for (const secret of [PASSWORD, token, "127.0.0.1"]) expect(stored).not.toContain(secret);
  });
});

describe("sessions", () => {
  it.each([undefined, "application/json", "application/x-www-form-urlencoded"])(
    "signs out one device and leaves the other, with content type %s",
    async (type) => {
      const backend = await world.open();
      const email = newEmail();
      const phone = await backend.signUp(email);
      const tablet = (await backend.signIn(email)).body.token;
      const headers = type ? { "content-type": type } : {};
      expect((await backend.call("POST /auth/sign-out", { token: phone, headers })).status).toBe(204);
      expect(await backend.entitlement(phone)).toMatchObject({ code: "unauthorized" });
      expect(await backend.entitlement(tablet)).toEqual(NO_ENTITLEMENT);
    },
  );

  it.each(["GET /entitlement", "DELETE /account", "POST /auth/sign-out"])(
    "%s needs a token",
    async (route) => {
      const backend = await world.open();
      expect(await backend.call(route)).toMatchObject({ status: 401, body: { code: "unauthorized" } });
    },
  );

  it("ends a session after 90 days, and sweeps only what has expired", async () => {
    const backend = await world.open();
    const old = await backend.signUp();
    world.time += 90 * DAY - 1;
    expect(await backend.entitlement(old)).toEqual(NO_ENTITLEMENT);
    const fresh = await backend.signUp();
    world.time += 1;
    expect(await backend.entitlement(old)).toMatchObject({ code: "unauthorized" });

    const now = () => new Date(world.time);
    await createServices({ config: readConfig({}), database: world.database, now }).removeExpiredRows();
    expect(await rowsOf(sessions)).toHaveLength(1);
    expect(await rowsOf(rateCounters)).toHaveLength(2);
    expect(await backend.entitlement(fresh)).toEqual(NO_ENTITLEMENT);
  });

  it("deletes an account with all its sessions, and frees the address", async () => {
    const backend = await world.open();
    const email = newEmail();
    const phone = await backend.signUp(email);
    const tablet = (await backend.signIn(email)).body.token;
    expect((await backend.call("DELETE /account", { token: phone })).status).toBe(204);
    expect(await backend.entitlement(tablet)).toMatchObject({ code: "unauthorized" });
    expect(JSON.stringify(await rowsOf(accounts))).not.toContain(email);
    expect(await backend.signUp(email)).toBeTypeOf("string");
  });
});

describe("rate limits", () => {
  const emptySignUp = (backend, options = {}) => backend.call("POST /auth/sign-up", { body: {}, ...options });

  const signInFrom = (backend, remoteAddress, email, password = "a guess") =>
    backend.call("POST /auth/sign-in", { body: { email, password }, remoteAddress });

  it("gives a stranger's network ten guesses in 15 minutes across copies, and lets the owner in", async () => {
    const copies = [await world.open(), await world.open()];
    const email = newEmail();
    await copies[0].signUp(email);
    const guesses = await times(13, (index) => signInFrom(copies[index % 2], `2001:db8::${index}`, email));
    expect([countOf(401, guesses), countOf(429, guesses)]).toEqual([10, 3]);
    expect((await copies[1].signIn(email)).status).toBe(200);
    expect(await signInFrom(copies[0], "2001:db8::1", email, PASSWORD)).toMatchObject({
      headers: { "retry-after": "900" },
      body: { message: "Too many attempts. Try again in 15 minutes." },
    });
    world.time += 15 * MINUTE;
    expect((await signInFrom(copies[0], "2001:db8::1", email, PASSWORD)).status).toBe(200);
  });

  it("gives each network two guesses once several are at it, and still lets the owner in", async () => {
    const backend = await world.open();
    const email = newEmail();
    await backend.signUp(email);
    await times(30, (index) => signInFrom(backend, `192.0.2.${index % 3}`, email));
    expect(countOf(401, await times(5, () => signInFrom(backend, "192.0.2.9", email)))).toBe(2);
    expect((await backend.signIn(email, "a slip")).status).toBe(401);
    expect((await backend.signIn(email)).status).toBe(200);
  });

  it("does not count sign-ins that succeed", async () => {
    const backend = await world.open();
    const email = newEmail();
    await backend.signUp(email);
    await times(10, () => backend.signIn(email));
    expect((await backend.signIn(email)).status).toBe(200);
  });

  it("limits one address across copies, and leaves other addresses and routes alone", async () => {
    const copies = [await world.open(), await world.open()];
    expect(countOf(429, await times(35, (index) => emptySignUp(copies[index % 2])))).toBe(5);
    expect((await emptySignUp(copies[0], { remoteAddress: "192.0.2.1" })).status).toBe(400);
    expect((await copies[0].signIn(newEmail())).status).toBe(401);
    world.time += MINUTE;
    expect((await emptySignUp(copies[0])).status).toBe(400);
  });

  it("believes X-Forwarded-For only from a trusted proxy", async () => {
    const refusedBy = async (backend) =>
      countOf(
        429,
        await times(31, (n) => emptySignUp(backend, { headers: { "x-forwarded-for": `192.0.2.${n}` } })),
      );
    expect(await refusedBy(await world.open())).toBe(1);
    expect(await refusedBy(await world.open({ TRUST_PROXY: "127.0.0.1" }))).toBe(0);
  });
});
