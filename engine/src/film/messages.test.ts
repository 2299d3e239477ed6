import { describe, expect, it } from "vitest";
import { readMessageToApp, readMessageToPage, writeFilmMessage } from ".";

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

  it.each([
    ["another version", '{"filmProtocol":2,"type":"pause"}'],
    ["an unknown type", '{"filmProtocol":1,"type":"dance"}'],
    ["a wrong value", '{"filmProtocol":1,"type":"settings","build":"robot"}'],
    ["the other direction", writeFilmMessage({ type: "ready" })],
    ["broken JSON", "{"],
    ["someone else's object", { type: "pause" }],
  ])("ignore %s", (_, data) => expect(readMessageToPage(data)).toBeNull());
});
