import { describe, expect, it } from "vitest";
import { loadAthlete, skinAthlete } from "../athlete";
import { allScripts } from "../page/scripts";
import { vec } from "../rig/math";
import { BONES } from "../rig/skeleton";
import { opacities } from "../stage/fading";
import { cameraOf } from "../stage/stage";
import { momentAt } from "./moment";
import { shotsFor, Takes } from "./shots";
import { timelineOf } from "./timeline";

const PHONE = { x: 0, y: 0, width: 350, height: 336 };
const scripts = allScripts();
const athletes = [await loadAthlete("female"), await loadAthlete("male")];

/** The bones whose skin each close-up is about. */
const SHOWN = {
  upperBody: ({ arms }) => ["head", ...arms.flatMap((side) => [`forearm${side}`, `hand${side}`])],
  shoulders: () => ["head", "neck", "collarL", "collarR"],
  forearms: ({ arms }) => arms.map((side) => `forearmTwist${side}`),
  legs: () => ["shinL", "shinR", "footL", "footR"],
  feet: ({ legs }) => legs.flatMap((side) => [`foot${side}`, `toe${side}`]),
};

/** How far the skin of some bones reaches from the middle of its box: 1 is the edge. */
function reachOf(shot, athlete, shown = BONES) {
  const camera = cameraOf(shot);
  const { positions, bones, count } = skinAthlete(athlete, shot.take.frameAt(shot.progress));
  const included = BONES.map((bone) => shown.includes(bone));
  const point = vec();
  let reach = 0;
  for (let vertex = 0; vertex < count; vertex += 3) {
    if (!included[bones[vertex]]) continue;
    const { x, y } = point.fromArray(positions, vertex * 3).project(camera);
    reach = Math.max(reach, Math.abs(x), Math.abs(y));
  }
  return reach;
}

function isInView(point, shot) {
  const { x, y } = point.clone().project(cameraOf(shot));
  return Math.abs(x) < 1 && Math.abs(y) < 1;
}

/** The shapes that fade from a view. */
function fadedShapes(videoId, view) {
  const take = new Takes(scripts.get(videoId).film).of();
  const faded = opacities([take], view);
  return take.samples[0].shapes.filter((_, at) => faded[at] < 0.5);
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
    const shots = Array.from({ length: 30 }, (_, step) => {
      const turn = step % 3 ? [0, 0] : [step * 37, step];
      return shotsFor(takes, momentAt(timeline, (step / 30) * timeline.seconds), PHONE, turn)[0];
    });
    const reaches = shots.flatMap((shot, step) => (shot.closeUp ? [] : reachOf(shot, athletes[step % 2])));
    expect(Math.max(...reaches)).toBeLessThan(1);
    expect(Math.max(...reaches)).toBeGreaterThan(0.75);

    for (const shot of shots.filter(({ closeUp }) => closeUp)) {
      const { closeUp, take } = shot;
      const { handL, handR } = take.frameAt(shot.progress).bones;
      if (closeUp.on === "grip")
        expect([handL, handR].some(({ position }) => isInView(position, shot))).toBe(true);
      else expect(reachOf(shot, athletes[0], SHOWN[closeUp.on](take.working)), closeUp.on).toBeLessThan(1);
    }
  });

  it.each(["standing-cable-row", "cable-pull-through", "cable-crossover", "standing-landmine-press"])(
    "shows where the load of %s is anchored",
    (videoId) => {
      const { film } = scripts.get(videoId);
      const [shot] = shotsFor(new Takes(film), { progress: 0, view: film.views[0] }, PHONE);
      expect(new Set(shot.take.anchors.map(({ center }) => isInView(center, shot)))).toEqual(new Set([true]));
    },
  );

  it("fades a plate that hides the hands, but not the arms that a bar rests on", () => {
    expect(fadedShapes("chest-supported-barbell-row", [90, 4]).map(({ kind }) => kind)).toContain("plate");
    const faded = fadedShapes("rack-pull", [90, 4]);
    expect(faded.map(({ kind }) => kind)).toContain("plate");
    expect(faded.filter(({ kind, size }) => kind === "box" && size.z > 0.5 && size.x < 0.05)).toEqual([]);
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
