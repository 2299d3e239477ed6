import { expect, it } from "vitest";
import { FIRST_LOAD, loadAfter, needsWebView, statusOf } from "./load";

const after = (events) => events.reduce(loadAfter, FIRST_LOAD);

it.each([
  [[], "loading", "offline"],
  [["answered"], "showing", "showing"],
  [["answered", "ready"], "showing", "showing"],
  [["overdue"], "unreachable", "offline"],
  [["answered", "failed"], "unreachable", "offline"],
  [["answered", "ready", "failed"], "unreachable", "offline"],
  [["failed", "retry", "answered"], "unreachable", "offline"],
  [["failed", "retry", "answered", "ready"], "showing", "showing"],
  [["failed", "reset"], "loading", "offline"],
])(
  "after %j a film is %s online and %s offline, and never promised to a free user",
  (events, online, offline) => {
    const statuses = (isLocked) =>
      [true, false].map((isOnline) => statusOf(after(events), { isOnline, isLocked }));
    expect(statuses(false)).toEqual([online, offline]);
    expect(statuses(true)).toEqual(["locked", "lockedOffline"]);
    expect(statuses(true).some(needsWebView)).toBe(false);
  },
);
