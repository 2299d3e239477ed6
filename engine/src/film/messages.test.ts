import { describe, expect, it } from "vitest";
import { isSameLine, readMessageToApp, readMessageToPage, writeFilmMessage } from ".";

describe("film messages", () => {
  it("arrive as they were sent", () => {
    const seek = { type: "seek", line: { kind: "cue", text: 'Say "up"' } } as const;
    expect(readMessageToPage(writeFilmMessage(seek))).toEqual(seek);
    expect(readMessageToApp(writeFilmMessage({ type: "ready" }))).toEqual({ type: "ready" });
  });

  it("keep working when a newer side adds a field", () => {
    expect(readMessageToPage('{"filmProtocol":1,"type":"settings","build":"male","theme":"x"}')).toEqual({
      type: "settings",
      build: "male",
    });
  });

  it("end the line on show when a newer film plays a kind of line that is not listed", () => {
    const line = { kind: "spotting", text: "Stand behind the bench" };
    expect(readMessageToApp(writeFilmMessage({ type: "playing", line }))).toEqual({
      type: "playing",
      line: null,
    });
  });

  it("know a line by its id, or by its text when either side has none", () => {
    const line = { kind: "fault", id: "kneesCave", text: "Knees cave in" } as const;
    expect(isSameLine(line, { ...line, text: "Knees fall in" })).toBe(true);
    expect(isSameLine(line, { ...line, id: "heelsLift" })).toBe(false);
    expect(isSameLine(line, { kind: "fault", text: line.text })).toBe(true);
    expect(isSameLine(line, { ...line, kind: "cue" })).toBe(false);
  });

  it.each([
    ["another version", '{"filmProtocol":2,"type":"pause"}'],
    ["an unknown type", '{"filmProtocol":1,"type":"dance"}'],
    ["a wrong value", '{"filmProtocol":1,"type":"settings","build":"robot"}'],
    ["text of no size", '{"filmProtocol":1,"type":"settings","textScale":0}'],
    ["the other direction", writeFilmMessage({ type: "ready" })],
    ["broken JSON", "{"],
    ["someone else's object", { type: "pause" }],
  ])("ignore %s", (_, data) => expect(readMessageToPage(data)).toBeNull());
});
