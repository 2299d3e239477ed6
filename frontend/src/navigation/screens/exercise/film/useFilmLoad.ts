import { useEffect, useReducer } from "react";
import { FIRST_LOAD, loadAfter, needsWebView, statusOf, type Access } from "./load";

const PATIENCE_MS = 10_000;
const RETRY_MS = 5_000;

/** Follows a film's loading, and keeps trying until it plays. */
export function useFilmLoad(access: Access) {
  const [load, report] = useReducer(loadAfter, FIRST_LOAD);
  const { attempt, stage, isTroubled } = load;
  const status = statusOf(load, access);
  const isWanted = needsWebView(status);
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

  return { attempt, status, report };
}
