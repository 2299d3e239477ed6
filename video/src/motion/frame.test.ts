import fc from "fast-check";
import { expect, it } from "vitest";
import { FILMS } from "../films";
import { pointOf } from "../rig/parts";
import { BONES } from "../rig/skeleton";
import { difference, frameAt, worstMoment } from "./frame";
import { blend, fill } from "./values";

it("gives the same frame whatever was asked for before", () => {
  const film = FILMS["push-up"];
  const fresh = frameAt(structuredClone(film), 0.7);
  frameAt(film, 0.1, "hipsSag");
  expect(difference(frameAt(film, 0.7), fresh)).toBe(0);
});

it("ends each cycle in its first pose, `travel` further on", () => {
  for (const film of Object.values(FILMS).filter(({ play }) => play === "cycle")) {
    for (const fault of [undefined, ...Object.keys(film.mistakes)]) {
      const [start, end] = [frameAt(film, 0, fault), frameAt(film, 1, fault)];
      for (const bone of BONES) end.bones[bone].position.z -= film.travel ?? 0;
      expect(difference(start, end)).toBeLessThan(0.001);
    }
  }
});

it("mirrors the second half of an alternating film", () => {
  const handAt = (progress) => pointOf(frameAt(FILMS["russian-twist"], progress), "hand");
  expect(handAt(0.25).x).toBeGreaterThan(0.15);
  expect(handAt(0.75).x).toBeCloseTo(-handAt(0.25).x);
});

it("finds the moment at which a mistake shows", () => {
  const deadlift = FILMS["barbell-deadlift"];
  expect(worstMoment(deadlift, "backRounds")).toBe(0);
  expect(worstMoment(deadlift, "hipsRiseFirst")).toBe(0.5);
  expect(worstMoment(FILMS["barbell-back-squat"], "heelsLift")).toBe(1);
});

it("names a mistake that the film does not have", () => {
  expect(() => frameAt(FILMS.plank, 0, "kneesCave")).toThrow('no mistake called "kneesCave"');
});

it("never blends beyond the keys on either side", () => {
  const knees = fc.array(fc.integer({ min: 0, max: 150 }), { minLength: 2, maxLength: 6 });
  const progress = fc.double({ min: 0, max: 0.999, noNaN: true });
  fc.assert(
    fc.property(knees, progress, fc.boolean(), (bends, at, cyclic) => {
      const { knee } = blend(
        bends.map((bend) => fill({ knee: bend })),
        at,
        cyclic,
      ).L;
      const around = bends.slice(Math.floor(at * (bends.length - 1))).slice(0, 2);
      expect(knee).toBeGreaterThan(Math.min(...around) - 1e-9);
      expect(knee).toBeLessThan(Math.max(...around) + 1e-9);
    }),
    { seed: 1 },
  );
});
