import { linesOf } from "@workout/engine/film";
import { describe, expect, it } from "vitest";
import { actFrameAt } from "../motion/acts/act";
import { frameAt, peakOf, worstMoment } from "../motion/frame";
import { allScripts } from "../page/scripts";
import { gripOf } from "../stage/grip";
import { momentAt } from "./moment";
import { progressAt, repSeconds } from "./rep";
import { sceneAt, sceneOf, timelineOf } from "./timeline";

const scripts = allScripts();
const squat = scripts.get("barbell-back-squat");
const withFilm = (change) => timelineOf({ ...squat, film: { ...squat.film, ...change } });
const chapter = (timeline, kind) => timeline.chapters.find((candidate) => candidate.kind === kind);
const every = (step, from, to) =>
  Array.from({ length: Math.floor((to - from) / step) }, (_, at) => from + at * step);

describe.each([...scripts])("the film of %s", (_, script) => {
  const timeline = timelineOf(script);

  it("lasts 45 to 99 s, and gives every line of the catalog time to be read", () => {
    expect(timeline.seconds).toBeGreaterThanOrEqual(45);
    expect(timeline.seconds).toBeLessThanOrEqual(99);
    for (const line of Object.values(linesOf(script)).flat()) {
      const scene = sceneOf(timeline, line);
      expect(sceneAt(timeline, scene.start)).toBe(scene);
      expect(scene.end - scene.start, line.text).toBeGreaterThan(scene.caption.join("").length / 25);
    }
  });

  it("never jumps, and stops each mistake where it is plainest", () => {
    const moments = every(0.02, 0, timeline.seconds).map((seconds) => momentAt(timeline, seconds));
    const steps = moments.slice(1).flatMap(({ progress, act }, at) =>
      // The camera cuts into an act and out of it.
      act === moments[at].act ? Math.abs(progress - moments[at].progress) : [],
    );
    const wraps = script.film.play === "cycle";
    expect(Math.max(...steps.map((step) => (wraps ? Math.min(step, 1 - step) : step)))).toBeLessThan(0.1);
    for (const fault of Object.keys(script.faults)) {
      const worst = worstMoment(script.film, fault);
      const held = moments.filter(
        (moment) => moment.fault === fault && Math.abs(moment.progress - worst) < 1e-6,
      );
      expect(held.length * 0.02, fault).toBeGreaterThan(1.5);
    }
  });
});

describe("a timeline", () => {
  it("runs set-up, two angles, each fault with its fix, the ways out and a recap", () => {
    const { chapters, scenes } = timelineOf(squat);
    expect(chapters.map(({ title }) => title)).toEqual([
      "Set-up",
      "Technique",
      "Second angle",
      ...Object.values(squat.faults).map(({ text }) => text),
      "Finish",
      "If you get stuck",
      "Recap",
    ]);
    expect(scenes.filter(({ line }) => line?.kind === "fault").flatMap(({ caption }) => caption)).toEqual(
      Object.values(squat.faults).map(({ fix }) => fix),
    );
    expect(scenes.at(-1).caption).toEqual(Object.values(squat.cues));
  });

  it("ends the set-up with a close look at the grip, unless the hands are empty or only hold on", () => {
    const closeUpAtEndOfSetup = (videoId) => {
      const timeline = timelineOf(scripts.get(videoId));
      return momentAt(timeline, chapter(timeline, "setup").end - 1.8).closeUp;
    };
    expect(["chin-up", "hammer-curl", "plank", "leg-extension"].map(closeUpAtEndOfSetup)).toEqual([
      { on: "grip", share: 1 },
      { on: "grip", share: 1 },
      undefined,
      undefined,
    ]);
  });

  it("acts each set-up line while it shows, and hands over to the lift", () => {
    const timeline = timelineOf(squat);
    const barAt = (seconds) => {
      const { act, progress } = momentAt(timeline, seconds);
      return actFrameAt(squat.film, act, progress).shapes[0].from;
    };
    const travels = linesOf(squat).setup.map((line) => {
      const { start, end } = sceneOf(timeline, line);
      return barAt(start).distanceTo(barAt(end - 0.01)) > 0.3;
    });
    expect(travels).toEqual(squat.setup.map((line) => line.includes("steps back")));
    expect(
      barAt(sceneOf(timeline, linesOf(squat).setup.at(-1)).end - 0.01).distanceTo(
        frameAt(squat.film, 0).shapes[0].from,
      ),
    ).toBeLessThan(0.003);
  });

  it("moves in on a small lift after its first cue, and on a small fault", () => {
    const regions = (videoId) => {
      const timeline = timelineOf(scripts.get(videoId));
      return [chapter(timeline, "lift"), chapter(timeline, "angle")].map(
        ({ start }) => momentAt(timeline, start).closeUp?.on,
      );
    };
    expect(
      ["standing-calf-raise", "dumbbell-wrist-curl", "barbell-shrug", "barbell-back-squat"].map(regions),
    ).toEqual([
      [undefined, "feet"],
      [undefined, "forearms"],
      [undefined, "shoulders"],
      [undefined, undefined],
    ]);
    const timeline = timelineOf(squat);
    const regionOfFault = (text) =>
      momentAt(timeline, sceneOf(timeline, { kind: "fault", text }).start).closeUp?.on;
    expect(["Heels lift", "Back rounds"].map(regionOfFault)).toEqual(["feet", undefined]);
  });

  it("shows each cue at its moment in the rep", () => {
    const timeline = withFilm({ cueMoments: [0, 0.5, 1] });
    const progressAtCue = (text) =>
      momentAt(timeline, sceneOf(timeline, { kind: "cue", text }).start).progress;
    [0, 0.5, 1].forEach((progress, cue) =>
      expect(progressAtCue(Object.values(squat.cues)[cue])).toBeCloseTo(progress),
    );
  });

  it("keeps the true tempo, and breathes out on the effort", () => {
    const timeline = withFilm({ tempo: { rest: 0.5, out: 2, pause: 0.5, back: 1 }, effort: "back" });
    const at = (seconds) => momentAt(timeline, chapter(timeline, "lift").start + seconds);
    expect([0.4, 1.5, 2.7, 3.5, 5.5].map((seconds) => at(seconds).progress.toFixed(2))).toEqual([
      "0.00",
      "0.50",
      "1.00",
      "0.50",
      "0.50",
    ]);
    expect([at(1.5).breath, at(3.5).breath]).toEqual(["in", "out"]);
  });

  it("keeps a hold in position through both angles", () => {
    const timeline = withFilm({ play: "hold", tempo: { rest: 0.5, out: 1.5, pause: 3, back: 1 } });
    const held = every(0.5, chapter(timeline, "lift").start + 2.1, chapter(timeline, "angle").end - 1);
    expect(new Set(held.map((seconds) => momentAt(timeline, seconds).progress))).toEqual(new Set([1]));
  });

  it("runs a cycle at an even pace", () => {
    const cycle = { ...squat.film, play: "cycle", tempo: { rest: 1, out: 4, pause: 1, back: 1 } };
    expect([repSeconds(cycle), progressAt(cycle, 1), progressAt(cycle, 7)]).toEqual([4, peakOf(cycle), 0.75]);
  });

  it("uses only the film's own cameras under reduced motion", () => {
    const timeline = timelineOf(squat);
    const cameras = [...squat.film.views, ...Object.values(squat.film.mistakes).map(({ view }) => view)];
    const { setup, finish, stuck } = squat.film.acts;
    cameras.push(
      gripOf(squat.film).view,
      ...[setup, finish, stuck].flatMap(({ beats }) => beats.map(({ view }) => view)),
    );
    for (const seconds of every(0.3, 0, timeline.seconds))
      expect(cameras).toContain(momentAt(timeline, seconds, true).view);
  });
});
