import { describe, expect, it } from "vitest";
import { loadAthlete } from "../athlete";
import { FILMS } from "../films";
import { block, inPlace, stepIn, STANDING } from "../films/kit";
import { withActs } from "../films/starts/start";
import { passagesOf } from "../motion/acts/act";
import { checkActs } from "./acts";
import { checkNamedProps } from "./namedProps";

const athletes = { female: await loadAthlete("female"), male: await loadAthlete("male") };
const PRESS = "barbell-overhead-press";
const lastOf = ({ acts }) => acts.stances[acts.setup.beats.at(-1).moves.at(-1)];

describe("a planted error in an act is caught", () => {
  it.each([
    ["a bar with no rack under it", "floats", (film) => (film.acts.scenery = [])],
    ["an athlete in the air", "gapUnderBody", (film) => (film.acts.stances[0].pose.footY = 0.2)],
    [
      "a walk through a post",
      "propIntoSkin",
      (film) => film.acts.scenery.push(block([0, 0.5, 0.3], [0.4, 1, 0.2])),
    ],
    [
      "a bar through a post",
      "propIntoProp",
      (film) => film.acts.scenery.push(block([0.55, 1, 0.4], [0.06, 2, 0.2])),
    ],
    ["hands that slide along the bar", "handToGrip", (film) => (lastOf(film).pose = { handOut: 0.33 })],
    ["a set-up that ends somewhere else", "seam", (film) => (lastOf(film).at = [0, 0.1])],
    ["a part that leaps", "jump", (film) => (film.acts.stances[0].parts = { hooks: [0, 6, 0] })],
  ])("%s", (_, check, plant) => {
    const film = JSON.parse(JSON.stringify(FILMS[PRESS]));
    plant(film);
    expect(checkActs(film, athletes).map((miss) => miss.check)).toContain(check);
  });
});

it("fails a cable's handle that is left in the air", () => {
  const film = withActs({
    ...FILMS["seated-cable-row"],
    start: { by: inPlace({ arms: {} }), lines: ["grip"] },
  });
  expect(checkActs(film, athletes).map(({ check }) => check)).toContain("floats");
});

it("corrects a stance on the way in and on the way out", () => {
  const start = { by: stepIn(), lines: ["stand"], amend: { 1: { neck: 9 } }, detour: { 2: { neck: 7 } } };
  const { stances, setup, finish } = withActs({ ...FILMS["bodyweight-squat"], start }).acts;
  const necks = ({ beats }) => beats[0].moves.map((move) => stances[move].pose?.neck);
  expect([necks(setup), necks(finish)]).toEqual([
    [9, 7, undefined],
    [undefined, 7, 9, undefined],
  ]);
});

it("fails a set-up line that names an absent prop", () => {
  const absent = (line) => checkNamedProps(FILMS[PRESS], [line]).length;
  expect(["Take the bar from the rack.", "Set the safety arms.", "Sit on a bench."].map(absent)).toEqual([
    0, 1, 1,
  ]);
});

it("names the beats when a line is tied to one that the start lacks", () => {
  const film = {
    ...FILMS["bodyweight-squat"],
    setup: STANDING,
    start: { by: stepIn(), lines: ["stand", "grip"] },
  };
  expect(() => withActs(film)).toThrow("stand, ready");
});

it("leaves the second cable's handle at its pulley while the first is carried", () => {
  const film = FILMS["high-cable-curl"];
  const carrying = passagesOf(film, "setup").find(({ from, to }) => from.stance.without && to.stance.without);
  const [before, after] = [0, 1].map((time) =>
    carrying.frameAt(time).shapes.filter(({ role }) => role === "handle"),
  );
  expect(after[0].from.distanceTo(before[0].from)).toBeGreaterThan(0.1);
  expect(after[1]).toEqual(before[1]);
});
