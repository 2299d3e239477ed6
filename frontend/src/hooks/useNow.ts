import { useEffect, useState } from "react";
import { now } from "@/services/clock";

const TICK_MS = 250;

/** The time, for a timer on screen. Timers show the distance to a timestamp, so a missed tick costs nothing. */
export function useNow(isTicking = true): number {
  const [time, setTime] = useState(now);
  useEffect(() => {
    if (!isTicking) return;
    const ticking = setInterval(() => setTime(now()), TICK_MS);
    return () => clearInterval(ticking);
  }, [isTicking]);
  return time;
}
