import { setImmediate as nextTurn } from "node:timers/promises";
import { expect, it } from "vitest";
import { passwordService } from "./passwords";

it("in a rush, hashes three at a time and turns away those who have waited too long", async () => {
  let time = 0;
  let hashed = 0;
  const { hash } = passwordService(() => new Date(time));
  const rush = Array.from({ length: 20 }, () => hash("password").then(() => ++hashed));
  const outcomes = Promise.allSettled(rush);
  await nextTurn();
  time = 9_000;
  const refused = (await outcomes).filter(({ reason }) => reason?.code === "rate_limited");
  expect([hashed, refused.length]).toEqual([3, 17]);
});
