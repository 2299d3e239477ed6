import { expect, it } from "vitest";
import { newEmail, PASSWORD, useDatabase } from "../testing/backend";

const world = useDatabase();

async function submit(backend, fields) {
  const { status, headers, body } = await backend.call("POST /account/delete", {
    headers: { "content-type": "application/x-www-form-urlencoded" },
    body: String(new URLSearchParams(fields)),
  });
  expect(headers["content-type"]).toContain("text/html");
  return { status, html: String(body) };
}

it("is a form that runs no script and cannot be framed", async () => {
  const { status, headers, body } = await (await world.open()).call("GET /account/delete");
  expect([status, String(body)]).toEqual([200, expect.stringContaining('<form method="post">')]);
  expect(headers["content-security-policy"]).toMatch(/^default-src 'none';.*frame-ancestors 'none'$/);
  expect(headers["content-security-policy"]).not.toContain("script");
});

it("deletes the account and its sessions, given the password and only then", async () => {
  const backend = await world.open();
  const token = await backend.signUp("o'neil&josé@example.com");
  const email = " O'Neil&José@example.com";
  const wrong = await submit(backend, { email, password: "a wrong one" });
  expect(wrong).toEqual({ status: 401, html: expect.stringContaining("Wrong email address or password.") });
  expect(wrong.html).not.toContain("a wrong one");
  expect(await backend.entitlement(token)).toMatchObject({ premium: false });

  const right = await submit(backend, { email, password: PASSWORD });
  expect(right).toEqual({ status: 200, html: expect.stringContaining("o&#39;neil&amp;josé@example.com") });
  expect(await backend.entitlement(token)).toMatchObject({ code: "unauthorized" });
  expect((await submit(backend, { email, password: PASSWORD })).status).toBe(401);
});

it("shows what was typed as text", async () => {
  const { status, html } = await submit(await world.open(), { email: '"><b>ana</b>', password: "x" });
  expect(status).toBe(400);
  expect(html).toContain('value="&quot;&gt;&lt;b&gt;ana&lt;/b&gt;"');
});

it.each([
  ["password=x", 400],
  ["email=a@example.com&email=b@example.com&password=x", 400],
  [`email=${"a".repeat(5000)}`, 413],
])("answers bad input %# with the form and the reason", async (fields, status) => {
  const answer = await submit(await world.open(), fields);
  expect(answer).toEqual({ status, html: expect.stringContaining('<p role="alert">') });
});

it("shares its limit on guesses with signing in", async () => {
  const backend = await world.open();
  const email = newEmail();
  await Promise.all(Array.from({ length: 10 }, () => backend.signIn(email)));
  expect((await submit(backend, { email, password: PASSWORD })).status).toBe(429);
});
