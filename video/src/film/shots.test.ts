import { describe, expect, it } from "vitest";
import { loadAthlete, skinAthlete } from "../athlete";
import { allScripts } from "../page/scripts";
import { vec } from "../rig/math";
import { opacities } from "../stage/fading";
import { cameraOf } from "../stage/stage";
import { momentAt } from "./moment";
import { shotsFor, Takes } from "./shots";
import { timelineOf } from "./timeline";

const PHONE = { x: 0, y: 0, width: 350, height: 336 };
const scripts = allScripts();
const athletes = [await loadAthlete("female"), await loadAthlete("male")];

/** How far the skin reaches from the middle of its box: 1 is the edge. */
function reachOf(shot, athlete) {
  const camera = cameraOf(shot);
  const { positions, count } = skinAthlete(athlete, shot.take.frameAt(shot.progress));
  const point = vec();
  let reach = 0;
  for (let vertex = 0; vertex < count; vertex += 3) {
    const { x, y } = point.fromArray(positions, vertex * 3).project(camera);
    reach = Math.max(reach, Math.abs(x), Math.abs(y));
  }
  return reach;
}

function firstComparison(videoId, view) {
  const timeline = timelineOf(scripts.get(videoId));
  const moment = momentAt(timeline, timeline.chapters[3].start);
  return shotsFor(new Takes(timeline.script.film), { ...moment, view }, PHONE);
}

describe("the camera", () => {
  it.each([...scripts])("keeps the athlete of %s in view and large, however it is turned", (_, script) => {
    const timeline = timelineOf(script);
    const takes = new Takes(script.film);
    const reaches = Array.from({ length: 30 }, (_, step) => {
      const turn = step % 3 ? [0, 0] : [step * 37, step];
      const shots = shotsFor(takes, momentAt(timeline, (step / 30) * timeline.seconds), PHONE, turn);
      return reachOf(shots[0], athletes[step % 2]);
    });
    expect(Math.max(...reaches)).toBeLessThan(1);
    expect(Math.max(...reaches)).toBeGreaterThan(0.75);
  });

  it.each([
    ["cable-crossover", [0, 6]],
    ["straight-arm-pulldown", [90, 4]],
  ])("shows the pulleys of %s", (videoId, view) => {
    const timeline = timelineOf(scripts.get(videoId));
    const [shot] = shotsFor(new Takes(timeline.script.film), { ...momentAt(timeline, 0), view }, PHONE);
    const pulleys = shot.take.samples[0].shapes.filter(({ kind }) => kind === "plate");
    const places = pulleys.map(({ from }) => from.clone().project(cameraOf(shot)));
    expect(places).not.toEqual([]);
    expect(Math.max(...places.flatMap(({ x, y }) => [Math.abs(x), Math.abs(y)]))).toBeLessThan(1);
  });

  it("sets a standing comparison side by side, and a lying one above the other", () => {
    expect(firstComparison("barbell-back-squat", [90, 4]).map(({ box }) => box.x)).toEqual([0, 175]);
    const [mistake, correct] = firstComparison("plank", [90, 4]);
    expect([mistake.box.x, correct.box.x, correct.take.fault]).toEqual([0, 0, undefined]);
    expect(mistake.box.y + mistake.box.height).toBeLessThan(correct.box.y);
  });

  it("fades the near plates from the side, and none from the front", () => {
    const take = new Takes(scripts.get("barbell-back-squat").film).of();
    const fadedPlateSides = (view) =>
      new Set(
        opacities([take], view).flatMap((opacity, at) => {
          const shape = take.samples[0].shapes[at];
          return shape.kind === "plate" && opacity < 0.5 ? Math.sign(shape.from.x) : [];
        }),
      );
    expect(
      [
        [90, 4],
        [-90, 4],
        [0, 4],
      ].map(fadedPlateSides),
    ).toEqual([new Set([1]), new Set([-1]), new Set()]);
  });
});
