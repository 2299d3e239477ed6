import { expect, test } from "vitest";
import { catalog, EQUIPMENT, JOINTS } from "../../catalog";
import { suits } from "../../profile";
import { suitsFor } from "./suitsFor";

test("agrees with `suits` without each piece of equipment, and sparing each joint", () => {
  const profiles = [
    ...EQUIPMENT.map((piece) => ({ gear: EQUIPMENT.filter((other) => other !== piece) })),
    ...JOINTS.map((joint) => ({ equipment: "free_weights", spare: [joint] })),
    { gear: [] },
  ];
  for (const profile of profiles)
    expect(catalog.filter(suitsFor(profile)).map(({ id }) => id)).toEqual(
      catalog.filter((exercise) => suits(exercise, profile)).map(({ id }) => id),
    );
});
