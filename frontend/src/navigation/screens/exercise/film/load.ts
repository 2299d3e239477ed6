/** How far a film has loaded, and what the trainee is shown for it. */

export interface Load {
  /** Each attempt is a fresh web view. */
  attempt: number;
  stage: "requested" | "answered" | "ready" | "failed";
  /** Stays on through retries, so that the notice does not flicker. */
  isTroubled: boolean;
}

export const FIRST_LOAD: Load = { attempt: 0, stage: "requested", isTroubled: false };

type LoadEvent = "answered" | "ready" | "failed" | "overdue" | "retry" | "reset";

export function loadAfter(load: Load, event: LoadEvent): Load {
  switch (event) {
    case "answered":
      return { ...load, stage: event };
    case "ready":
    case "failed":
      return { ...load, stage: event, isTroubled: event === "failed" };
    case "overdue":
      return { ...load, isTroubled: true };
    case "retry":
    case "reset":
      return { attempt: load.attempt + 1, stage: "requested", isTroubled: event === "retry" };
  }
}

export interface Access {
  isOnline: boolean;
  isLocked: boolean;
}

export type FilmStatus = "locked" | "lockedOffline" | "offline" | "unreachable" | "loading" | "showing";

export function statusOf({ stage, isTroubled }: Load, { isOnline, isLocked }: Access): FilmStatus {
  if (isLocked) return isOnline ? "locked" : "lockedOffline";
  // A page that has answered needs no connection to play, and reports a file that it is missing.
  if (stage !== "requested" && !isTroubled) return "showing";
  if (!isOnline) return "offline";
  return isTroubled ? "unreachable" : "loading";
}

export const needsWebView = (status: FilmStatus): boolean =>
  status === "loading" || status === "showing" || status === "unreachable";
