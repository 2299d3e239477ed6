import { describe, expect, it } from "vitest";
import { timelineOf } from "../film/timeline";
import { allScripts } from "../page/scripts";
import { Playback } from "./playback";
import { QualityGovernor } from "./quality";

const script = allScripts().get("barbell-back-squat");

function open(reducedMotion = false) {
  const sent = [];
  const playback = new Playback(
    timelineOf(script),
    reducedMotion,
    (message) => sent.push(message),
    () => {},
  );
  const spoken = () => sent.filter(({ type }) => type === "speak").map(({ text }) => text);
  const run = (seconds) => Array.from({ length: seconds * 10 }, () => playback.advance(0.1));
  return { playback, sent, spoken, run };
}

describe("playback", () => {
  it("tells the app each line once, stays silent unless asked, and replays from the end", () => {
    const { playback, sent, spoken, run } = open();
    run(100);
    expect(sent.flatMap(({ line }) => line?.text ?? [])).toEqual([
      ...script.setup,
      ...Object.values(script.cues),
      ...Object.values(script.faults).map(({ text }) => text),
    ]);
    expect([spoken(), playback.ended, playback.state.playing]).toEqual([[], true, false]);
    playback.togglePlaying();
    expect(playback.state).toMatchObject({ seconds: 0, playing: true });
  });

  it("speaks only while it runs", () => {
    const { playback, spoken } = open();
    const [fault] = Object.values(script.faults);
    playback.receive({ type: "settings", voice: true });
    playback.receive({ type: "seek", line: { kind: "fault", text: fault.text } });
    playback.receive({ type: "pause" });
    expect(spoken()).toEqual([script.setup[0], `Mistake: ${fault.text}. ${fault.fix}`, null]);
  });

  it("slows to half speed, and waits while out of sight", () => {
    const { playback, run } = open();
    playback.update({ halfSpeed: true });
    run(4);
    playback.update({ waiting: true });
    run(4);
    expect(playback.state.seconds).toBeCloseTo(2);
  });

  it("ignores a cue that only another version of the app has", () => {
    const { playback } = open(true);
    playback.receive({ type: "seek", line: { kind: "cue", text: "A newer cue" } });
    expect(playback.state).toMatchObject({ seconds: 0, playing: false });
  });

  it("waits to be started under reduced motion, and is not stopped by later settings", () => {
    const { playback } = open();
    playback.receive({ type: "settings", reducedMotion: true });
    expect(playback.state.playing).toBe(false);
    playback.togglePlaying();
    playback.receive({ type: "settings", reducedMotion: true, build: "female" });
    expect(playback.state).toMatchObject({ playing: true, build: "female" });
  });
});

describe("quality", () => {
  const after = (frames) => {
    const governor = new QualityGovernor(3);
    frames.forEach((ms) => governor.record(ms));
    return governor.quality;
  };

  it("stays high through a hitch, and at 30 frames a second", () => {
    expect(after([500, ...Array(100).fill(33.4)])).toEqual({ pixelRatio: 2, rough: false });
  });

  it("steps down on a slow device, as far as the lowest level", () => {
    expect(after(Array(10).fill(60))).toEqual({ pixelRatio: 1.5, rough: false });
    expect(after(Array(200).fill(60))).toEqual({ pixelRatio: 1, rough: true });
  });
});
