import { expect, it } from "vitest";
import { shareOf, simulateLifters } from "./population";

it("keeps sets below the range under 5% with the alternatives, and well under the literal rules", () => {
  const missed = (policy) => shareOf(simulateLifters("test", 8, policy), "belowRange");
  expect(missed("alternatives")).toBeLessThan(0.05);
  expect(missed("suggested")).toBeLessThan(missed("literal") * 0.6);
});
