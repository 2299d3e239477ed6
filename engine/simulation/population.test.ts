import { expect, it } from "vitest";
import { shareOf, simulateLifters } from "./population";

it("keeps sets below the range under 4% with no tap, and well under the bare suggestion's", () => {
  const [load, suggestion] = ["load", "suggestion"].map((policy) =>
    shareOf(simulateLifters("test", 4, policy), "belowRange"),
  );
  expect(load).toBeLessThan(0.04);
  expect(load).toBeLessThan(suggestion * 0.6);
});
