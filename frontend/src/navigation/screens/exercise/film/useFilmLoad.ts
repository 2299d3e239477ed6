import { useEffect, useReducer } from "react";

const PATIENCE_MS = 10_000;
const RETRY_MS = 5_000;
/** A page that has answered is on a slow line or a slow phone, and starting over would only set it back. */
const RETRY_SLOW_PAGE_MS = 50_000;

interface Load {
  /** Each attempt is a fresh web view. */
  attempt: number;
  stage: "requested" | "answered" | "ready" | "failed";
  /** Stays on through retries, so that the notice does not flicker. */
  isTroubled: boolean;
}

type LoadEvent = "answered" | "ready" | "failed" | "overdue" | "retry" | "reset";

function advance(load: Load, event: LoadEvent): Load {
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

/** Follows a film's loading while `isWanted`, and keeps trying until it plays. */
export function useFilmLoad(isWanted: boolean) {
  const [load, report] = useReducer(advance, { attempt: 0, stage: "requested", isTroubled: false });
  const { attempt, stage, isTroubled } = load;
  const isWaiting = isWanted && stage !== "ready";

  useEffect(() => (isWanted ? () => report("reset") : undefined), [isWanted]);

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(report, PATIENCE_MS, "overdue");
    return () => clearTimeout(timer);
  }, [isWaiting, attempt]);

  useEffect(() => {
    if (!isWaiting || !isTroubled) return;
    const wait = stage === "failed" ? RETRY_MS : stage === "answered" ? RETRY_SLOW_PAGE_MS : PATIENCE_MS;
    const timer = setTimeout(report, wait, "retry");
    return () => clearTimeout(timer);
  }, [isWaiting, isTroubled, stage, attempt]);

  return { ...load, report };
}
