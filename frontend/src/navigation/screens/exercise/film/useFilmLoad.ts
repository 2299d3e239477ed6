import { useEffect, useReducer } from "react";

const PATIENCE_MS = 10_000;
const RETRY_MS = 5_000;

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
  // A page that has answered reports its own failures. Its first frame waits until it is in sight.
  const isWaiting = isWanted && (stage === "requested" || stage === "failed");

  useEffect(() => (isWanted ? () => report("reset") : undefined), [isWanted]);

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(report, PATIENCE_MS, "overdue");
    return () => clearTimeout(timer);
  }, [isWaiting, attempt]);

  useEffect(() => {
    if (!isWaiting || !isTroubled) return;
    const timer = setTimeout(report, stage === "failed" ? RETRY_MS : PATIENCE_MS, "retry");
    return () => clearTimeout(timer);
  }, [isWaiting, isTroubled, stage, attempt]);

  return { ...load, report };
}
