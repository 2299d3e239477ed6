import { expect, test } from "vitest";
import { createQueue } from "./queue";

test("work runs in turn, and a failure reaches only its own caller", async () => {
  const enqueue = createQueue();
  const events = [];
  const slow = enqueue(async () => {
    await new Promise(setImmediate);
    events.push("slow");
    throw new Error("Refused");
  });
  const quick = enqueue(async () => events.push("quick"));
  await expect(slow).rejects.toThrow("Refused");
  expect([await quick, events]).toEqual([2, ["slow", "quick"]]);
});
