import * as v from "valibot";
import { describe, expect, it } from "vitest";
import { signInSchema, signUpSchema } from "./credentials";

const firstMessage = (schema, input) => v.safeParse(schema, input).issues?.[0].message;

describe("credentials", () => {
  it.each([
    [" Ana@Example.COM ", "ana@example.com"],
    ["ana@example.com\u00a0\n", "ana@example.com"],
    ["José@Example.com", "jos\u00e9@example.com"],
    ["jose\u0301@example.com", "jos\u00e9@example.com"],
    ["ana@münchen.example", "ana@münchen.example"],
    ["用户＠例子.example", "用户@例子.example"],
    ["O'Brien+gym@mail.example.co.uk", "o'brien+gym@mail.example.co.uk"],
  ])("reads %j as %j", (typed, email) => {
    expect(v.parse(signUpSchema, { email: typed, password: "long enough" }).email).toBe(email);
  });

  it.each([
    ["", /Enter your email/],
    ["ana @example.com", /no spaces/],
    ["ana.b@example", /like name@example.com/],
    ["ana\u200b@example.com", /like name@example.com/],
    ["ana\ud800@example.com", /like name@example.com/],
    ["ana@example,com", /like name@example.com/],
    [`${"a".repeat(250)}@example.com`, /at most 254/],
  ])("names what is wrong with the address %j", (email, message) => {
    expect(firstMessage(signUpSchema, { email, password: "long enough" })).toMatch(message);
  });

  it("keeps a password exactly as typed", () => {
    expect(v.parse(signUpSchema, { email: "a@b.co", password: " Two Words " }).password).toBe(" Two Words ");
  });

  it("asks for length only of a new password", () => {
    const short = { email: "a@b.co", password: "1234567" };
    expect(firstMessage(signUpSchema, short)).toMatch(/at least 8/);
    expect(v.is(signInSchema, short)).toBe(true);
  });
});
